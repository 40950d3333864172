import type { IsoDate } from '../src/domain/isoDate';
import { EMPTY_RECORDS, type Records } from '../src/domain/records';
import { buildGeneratedRecords } from './generatedRecords';
import {
  buildContestedRecords,
  buildLongRecords,
  buildSampleRecords,
  buildStateRecords,
} from './sampleRecords';

const SCENARIOS: Record<string, (today: IsoDate) => Records> = {
  empty: () => EMPTY_RECORDS,
  sample: buildSampleRecords,
  contested: buildContestedRecords,
  state: buildStateRecords,
  long: buildLongRecords,
  full: (today) => buildGeneratedRecords(today, { citationCount: 10, siteCount: 1 }),
  medium: (today) => buildGeneratedRecords(today, { citationCount: 100, siteCount: 20 }),
  large: (today) => buildGeneratedRecords(today, { citationCount: 1000, siteCount: 20 }),
};

/** Returns whether the scenario is too large to keep in the browser's storage. */
export function isLargeScenario(name: string | null): boolean {
  return name === 'medium' || name === 'large';
}

export function buildScenario(name: string, today: IsoDate): Records {
  const buildRecords = SCENARIOS[name];
  if (buildRecords === undefined)
    throw new RangeError(`scenario=${name} is not one of ${Object.keys(SCENARIOS).join(', ')}`);
  return buildRecords(today);
}
