import { applyPan, applyZoom, fitSize, IDENTITY_TRANSFORM } from './zoomTransform';

const pageSize = { width: 400, height: 600 };
const bounds = { pageSize, contentSize: fitSize({ width: 2048, height: 1536 }, pageSize) };
const center = { x: 200, y: 300 };

test('zooming keeps the content under the focal point fixed', () => {
  expect(applyZoom(IDENTITY_TRANSFORM, 3, { x: 250, y: 280 }, bounds)).toEqual({ x: -100, y: 40, scale: 3 });
});

test('zooming in stops at the maximum scale', () => {
  expect(applyZoom(IDENTITY_TRANSFORM, 100, center, bounds).scale).toBe(5);
});

test('zooming out stops at the fitted, centred photo', () => {
  expect(applyZoom({ x: -100, y: 40, scale: 3 }, 0.1, center, bounds)).toEqual(IDENTITY_TRANSFORM);
});

test('panning stops at the edges of the photo', () => {
  expect(applyPan({ x: 0, y: 0, scale: 3 }, { x: 9000, y: -9000 }, bounds)).toEqual({
    x: 400,
    y: -150,
    scale: 3,
  });
});

test('an axis on which the photo fits the page does not pan', () => {
  expect(applyPan({ x: 0, y: 0, scale: 1.5 }, { x: 10, y: 10 }, bounds)).toEqual({ x: 10, y: 0, scale: 1.5 });
});
