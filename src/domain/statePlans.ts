import statePlanData from '../../assets/data/state-plans.json';
import stateData from '../../assets/data/states.json';
import type { DayUnit } from './workingDays';

export interface ContestRule {
  dayCount: number;
  unit: DayUnit;
  /** Counting starts on the day after this event. */
  startEvent: 'receipt' | 'issuance';
}

export interface StatePlan {
  stateCode: string;
  name: string;
  /** The agency that issues citations and holds informal conferences. */
  agency: string;
  coverage: 'private_and_public' | 'public_only';
  contestRule: ContestRule;
  /** The complete addressee of a notice of contest. It is not always part of `agency`. */
  contestRecipient: string;
  /** What the plan requires of a notice of contest beyond a plain letter, as sentences for the user. */
  letterRequirements: string[];
}

export interface UsState {
  stateCode: string;
  name: string;
}

export const STATE_PLANS = statePlanData as readonly StatePlan[];

/** States, the District of Columbia and the inhabited territories, by name. */
export const US_STATES: readonly UsState[] = stateData;

export function findStatePlan(stateCode: string | null): StatePlan | undefined {
  return STATE_PLANS.find((plan) => plan.stateCode === stateCode);
}

export function findStateName(stateCode: string | null): string | undefined {
  return US_STATES.find((state) => state.stateCode === stateCode)?.name;
}
