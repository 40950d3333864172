import { getAbatementStatus } from './abatement';
import { addCalendarDays, compareDates, type IsoDate } from './isoDate';
import type { Abatement } from './model';
import type { AbatementWithRecord, Records } from './records';

export const ABATEMENT_GROUPS = ['overdue', 'due_soon', 'open', 'done'] as const;

export type AbatementGroup = (typeof ABATEMENT_GROUPS)[number];

export type GroupedAbatements = Record<AbatementGroup, AbatementWithRecord[]>;

const DUE_SOON_DAY_COUNT = 7;

const LATEST_DATE = '9999-12-31';

/** Returns the date by which `abatement` must be corrected, or null when it has none or is on hold. */
function getActiveDueDate({ dueOn, isSuspended }: Abatement): IsoDate | null {
  return isSuspended ? null : dueOn;
}

/** Returns a classifier for `today`, so that a long list does its date arithmetic once. */
export function createGroupClassifier(today: IsoDate): (abatement: Abatement) => AbatementGroup {
  const lastDueSoonDate = addCalendarDays(today, DUE_SOON_DAY_COUNT);
  return (abatement) => {
    const status = getAbatementStatus(abatement, today);
    if (status !== 'open') return status;
    const dueOn = getActiveDueDate(abatement);
    return dueOn !== null && dueOn <= lastDueSoonDate ? 'due_soon' : 'open';
  };
}

function compareByDueDate(left: AbatementWithRecord, right: AbatementWithRecord): number {
  return (
    compareDates(
      getActiveDueDate(left.abatement) ?? LATEST_DATE,
      getActiveDueDate(right.abatement) ?? LATEST_DATE,
    ) || compareDates(left.abatement.createdAt, right.abatement.createdAt)
  );
}

function compareByLatestCompletion(left: AbatementWithRecord, right: AbatementWithRecord): number {
  return (
    compareDates(right.abatement.completedOn ?? '', left.abatement.completedOn ?? '') ||
    compareDates(left.abatement.createdAt, right.abatement.createdAt)
  );
}

/** Groups every abatement. Done items are sorted by latest completion, and the others by earliest due date. */
export function groupAbatements(records: Records, today: IsoDate): GroupedAbatements {
  const getGroup = createGroupClassifier(today);
  const groups: GroupedAbatements = { overdue: [], due_soon: [], open: [], done: [] };
  for (const record of records.citationRecords.values()) {
    for (const abatement of record.abatements) groups[getGroup(abatement)].push({ abatement, record });
  }
  for (const group of ABATEMENT_GROUPS) {
    groups[group].sort(group === 'done' ? compareByLatestCompletion : compareByDueDate);
  }
  return groups;
}

/** Returns the earliest due date in `groups` that has not passed, or null. */
export function findNextAbatementDate(groups: GroupedAbatements): IsoDate | null {
  const next = groups.due_soon[0] ?? groups.open[0];
  return next === undefined ? null : getActiveDueDate(next.abatement);
}
