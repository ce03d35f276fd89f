import { applyPan, applyZoom, INITIAL_TRANSFORM, toggleZoom } from './zoom-transform';

// The image fits the viewport at 200 × 600.
const LAYOUT = {
  viewportSize: { width: 400, height: 600 },
  imageSize: { width: 400, height: 1200 },
};
const CENTER = { x: 200, y: 300 };

test('zooming keeps the content under the focal point', () => {
  const focalPoint = { x: 250, y: 100 };

  expect(applyZoom(INITIAL_TRANSFORM, 4, focalPoint, LAYOUT)).toEqual({
    scale: 4,
    x: -150,
    y: 600,
  });
});

test.each([
  { factor: 0.2, expectedScale: 1 },
  { factor: 50, expectedScale: 6 },
])('a factor of $factor stops at scale $expectedScale', ({ factor, expectedScale }) => {
  expect(applyZoom(INITIAL_TRANSFORM, factor, CENTER, LAYOUT).scale).toBe(expectedScale);
});

test("panning stops at the image's edge", () => {
  expect(applyPan({ scale: 2, x: 0, y: 0 }, { x: 0, y: -900 }, LAYOUT).y).toBe(-300);
});

test('an image narrower than the viewport stays centred', () => {
  expect(applyPan({ scale: 1.5, x: 0, y: 0 }, { x: 80, y: 0 }, LAYOUT).x).toBe(0);
});

test('toggling a zoomed image fits it again', () => {
  expect(toggleZoom({ scale: 3, x: 40, y: 90 }, CENTER, LAYOUT)).toEqual({ scale: 1, x: 0, y: 0 });
});
