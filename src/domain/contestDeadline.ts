import { isInHolidayRange, MAX_YEAR, MIN_YEAR } from './holidays';
import type { IsoDate } from './isoDate';
import { type ContestRule, findStatePlan } from './statePlans';
import { addCountedDays } from './workingDays';

export const FEDERAL = 'federal';

export interface DeadlineInput {
  issuedOn: IsoDate;
  receivedOn: IsoDate;
  /** `FEDERAL`, or the code of a state that has a plan. */
  issuingAuthority: string;
}

/** 29 USC 659(a) and 29 CFR 1903.22(c). */
const FEDERAL_RULE: ContestRule = { dayCount: 15, unit: 'working_days', startEvent: 'receipt' };

export function getContestRule(issuingAuthority: string): ContestRule {
  if (issuingAuthority === FEDERAL) return FEDERAL_RULE;
  const plan = findStatePlan(issuingAuthority);
  if (plan === undefined) throw new RangeError(`issuingAuthority ${issuingAuthority} has no state plan`);
  return plan.contestRule;
}

/** Returns the date that the contest period is counted from. That date itself is not counted. */
export function getContestStartDate({ issuedOn, receivedOn, issuingAuthority }: DeadlineInput): IsoDate {
  return getContestRule(issuingAuthority).startEvent === 'issuance' ? issuedOn : receivedOn;
}

/** Returns the last day to contest. For a state plan this is the earliest date that its rule allows. */
export function computeContestDeadline(input: DeadlineInput): IsoDate {
  if (!isInHolidayRange(input.receivedOn)) {
    throw new RangeError(
      `receivedOn ${input.receivedOn} is outside the holiday range ${MIN_YEAR}-${MAX_YEAR}`,
    );
  }
  const { dayCount, unit } = getContestRule(input.issuingAuthority);
  return addCountedDays(getContestStartDate(input), dayCount, unit);
}
