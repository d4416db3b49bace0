// Offsets and points are measured from the centre of the viewport.

export const MIN_SCALE = 1;
const DEFAULT_DOUBLE_TAP_SCALE = 2.5;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Zoom = { scale: number; x: number; y: number };

export const NO_ZOOM: Zoom = { scale: MIN_SCALE, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Returns the size at which `image` is drawn with `contentFit="contain"`. */
export function getContainedSize(image: Size, viewport: Size): Size {
  const ratio = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * ratio, height: image.height * ratio };
}

/** Enlarges at least until `content` covers the viewport, so that a long screenshot is legible. */
export function getDoubleTapScale(content: Size, viewport: Size): number {
  const coverScale = Math.max(viewport.width / content.width, viewport.height / content.height);
  return Math.max(DEFAULT_DOUBLE_TAP_SCALE, coverScale);
}

/** Multiplies the scale by `factor`, keeping the part of the image under `focalPoint` there. */
export function scaleAroundPoint(
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  maxScale: number,
): Zoom {
  "worklet";
  const scale = clampValue(zoom.scale * factor, MIN_SCALE, maxScale);
  const appliedFactor = scale / zoom.scale;
  return {
    scale,
    x: focalPoint.x - (focalPoint.x - zoom.x) * appliedFactor,
    y: focalPoint.y - (focalPoint.y - zoom.y) * appliedFactor,
  };
}

/** Limits the offset on each axis to the length by which the scaled `content` overflows. */
export function clampOffset(zoom: Zoom, content: Size, viewport: Size): Zoom {
  "worklet";
  const maxX = Math.max(0, content.width * zoom.scale - viewport.width) / 2;
  const maxY = Math.max(0, content.height * zoom.scale - viewport.height) / 2;
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x, -maxX, maxX),
    y: clampValue(zoom.y, -maxY, maxY),
  };
}
