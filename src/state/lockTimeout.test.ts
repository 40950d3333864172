import { hasLockTimedOut } from './lockTimeout';

const START = { wallTime: 1_000_000, monotonicTime: 5_000 };

test.each([
  { condition: 'no time has passed', wallDelta: 0, monotonicDelta: 0, expected: false },
  { condition: 'exactly 60 s have passed', wallDelta: 60_000, monotonicDelta: 60_000, expected: false },
  { condition: '60.001 s have passed', wallDelta: 60_001, monotonicDelta: 60_001, expected: true },
  { condition: 'the device slept', wallDelta: 60_001, monotonicDelta: 2_000, expected: true },
  { condition: 'the wall clock hides the delay', wallDelta: 2_000, monotonicDelta: 60_001, expected: true },
  { condition: 'the wall clock is before the start', wallDelta: -1, monotonicDelta: 2_000, expected: true },
])('returns $expected when $condition', ({ wallDelta, monotonicDelta, expected }) => {
  const end = { wallTime: START.wallTime + wallDelta, monotonicTime: START.monotonicTime + monotonicDelta };

  expect(hasLockTimedOut(START, end)).toBe(expected);
});
