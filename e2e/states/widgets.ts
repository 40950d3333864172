import { tap } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const ROUTE = '/settings/widgets';
const PRO_ROUTE = `${ROUTE}?entitlement=pro`;

export const states: ScreenState[] = [
  { name: 'widgets-home', url: `${PRO_ROUTE}&scenario=sample` },
  {
    name: 'widgets-lock-screen',
    url: `${PRO_ROUTE}&scenario=sample`,
    prepare: (page) => tap(page, 'Lock Screen'),
  },
  { name: 'widgets-free', url: `${ROUTE}?scenario=sample` },
  { name: 'widgets-nothing-due', url: PRO_ROUTE },
  { name: 'widgets-unreadable', url: `${PRO_ROUTE}&storage=corrupt` },
  { name: 'widgets-contested', url: `${PRO_ROUTE}&scenario=contested` },
  { name: 'widgets-state-plan', url: `${PRO_ROUTE}&scenario=state` },
  { name: 'widgets-long', url: `${PRO_ROUTE}&scenario=long` },
];
