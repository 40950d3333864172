import type { ScreenState } from '../support/screenStates';

export const states: ScreenState[] = [
  { name: 'lock', url: '/?scenario=sample&lock=on&authentication=pending' },
  { name: 'lock-failed', url: '/?scenario=sample&lock=on&authentication=failing' },
  { name: 'lock-no-passcode', url: '/?scenario=sample&lock=on&authentication=no-passcode' },
];
