import { getResizeTarget, parseExifDateTime } from './photos';

describe('getResizeTarget', () => {
  test.each([
    [{ width: 4032, height: 3024 }, { width: 2048 }],
    [{ width: 3024, height: 4032 }, { height: 2048 }],
    [{ width: 2049, height: 2049 }, { width: 2048 }],
  ])('constrains only the longer edge of %j', (size, expected) => {
    expect(getResizeTarget(size, 2048)).toEqual(expected);
  });

  test.each([
    { width: 2048, height: 1536 },
    { width: 640, height: 480 },
  ])('does not enlarge %j', (size) => {
    expect(getResizeTarget(size, 2048)).toBeNull();
  });
});

describe('parseExifDateTime', () => {
  test('reads the value as local time', () => {
    expect(parseExifDateTime('2025:06:30 23:45:10')).toBe(new Date(2025, 5, 30, 23, 45, 10).toISOString());
  });

  test.each([
    undefined,
    20250630,
    '',
    '0000:00:00 00:00:00',
    '    :  :     :  :  ',
    '2025:02:31 10:00:00',
    '2025:13:01 10:00:00',
  ])('returns null for %j', (value) => {
    expect(parseExifDateTime(value)).toBeNull();
  });
});
