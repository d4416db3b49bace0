import {
  clampOffset,
  getContainedSize,
  getDoubleTapScale,
  MIN_SCALE,
  NO_ZOOM,
  scaleAroundPoint,
} from "./zoomMath";

const MAX_SCALE = 5;
const VIEWPORT = { width: 400, height: 800 };
const CONTENT = { width: 400, height: 300 };

it.each([
  [
    { width: 4000, height: 3000 },
    { width: 400, height: 300 },
  ],
  [
    { width: 100, height: 400 },
    { width: 200, height: 800 },
  ],
])("fits an image of %j into the viewport", (image, expectedSize) => {
  expect(getContainedSize(image, VIEWPORT)).toEqual(expectedSize);
});

it("keeps the focal point fixed while scaling", () => {
  expect(scaleAroundPoint(NO_ZOOM, 2, { x: 100, y: -50 }, MAX_SCALE)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

it.each([
  [0.5, MIN_SCALE],
  [20, MAX_SCALE],
])("limits a scale factor of %d", (factor, expectedScale) => {
  expect(scaleAroundPoint(NO_ZOOM, factor, { x: 0, y: 0 }, MAX_SCALE).scale).toBe(expectedScale);
});

it("stops panning at the edge of the picture", () => {
  expect(clampOffset({ scale: 2, x: -900, y: 0 }, CONTENT, VIEWPORT).x).toBe(-200);
});

it("centres the picture on an axis that does not overflow", () => {
  expect(clampOffset({ scale: 2, x: 0, y: 90 }, CONTENT, VIEWPORT).y).toBe(0);
});

it("enlarges a long screenshot to the viewport's width on a double tap", () => {
  const content = getContainedSize({ width: 1080, height: 12_000 }, VIEWPORT);

  expect(content.width * getDoubleTapScale(content, VIEWPORT)).toBeCloseTo(VIEWPORT.width);
});
