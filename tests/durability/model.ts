import assert from 'node:assert/strict';

import { DEFAULT_SETTINGS } from '../../src/domain/model';
import { EMPTY_RECORDS } from '../../src/domain/records';
import type { UserData } from './appProcess';

/** Each site, citation, abatement, photo and event by its id, and the user's settings. */
export type Entities = Map<string, string>;

export function toEntities({ records, settings }: UserData): Entities {
  const children = [...records.citationRecords.values()].flatMap(({ citation, abatements, photos }) => [
    citation,
    ...abatements,
    ...photos,
  ]);
  const items = [...records.sites, ...children, ...records.caseEvents];
  const entities: Entities = new Map(items.map((item) => [item.id, serializeItem(item)]));
  assert.equal(entities.size, items.length, 'An id occurs in two records');
  return entities.set('contestLeadDays', settings.contestLeadDays.join());
}

function serializeItem(item: object): string {
  return JSON.stringify(item, Object.keys(item).sort());
}

/** What the user has been told is stored. */
export class Model {
  confirmed = toEntities({ records: EMPTY_RECORDS, settings: DEFAULT_SETTINGS });
  /** The results of changes that were killed or could not be rolled back. The disk may hold any of them. */
  unconfirmed: Entities[] = [];
  /** The ids that only such a change created. The app may have released their photo files. */
  readonly unconfirmedIds = new Set<string>();

  confirmChange(entities: Entities): void {
    this.confirmed = entities;
    this.unconfirmed = [];
  }

  allowChange(entities: Entities): void {
    this.unconfirmed.push(entities);
    for (const id of entities.keys()) {
      if (!this.confirmed.has(id)) this.unconfirmedIds.add(id);
    }
  }

  /** Asserts that each entity in `loaded` has its confirmed value, which is absence after a deletion. */
  assertLoaded(loaded: Entities): void {
    for (const id of new Set([...this.confirmed.keys(), ...loaded.keys()])) {
      const allowedValues = [this.confirmed, ...this.unconfirmed].map((entities) => entities.get(id));
      assert.ok(
        allowedValues.includes(loaded.get(id)),
        `Entity ${id} loaded as ${loaded.get(id)}; allowed: ${allowedValues.map(String).join(' or ')}`,
      );
    }
  }
}
