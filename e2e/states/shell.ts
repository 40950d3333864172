import type { ScreenState } from '../support/screenStates';

export const states: ScreenState[] = [
  { name: 'launch-failed', url: '/?storage=unavailable' },
  { name: 'launch-newer-format', url: '/?storage=newer' },
  { name: 'page-not-found', url: '/nowhere' },
];
