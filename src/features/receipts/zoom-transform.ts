// The functions are worklets because gestures call them on the UI thread. A worklet is not hoisted,
// so each is declared before its callers.

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** At scale 1 the image fits the viewport. x and y offset its centre from the viewport's. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewportSize: Size;
  imageSize: Size;
}

export const INITIAL_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (imageLength - viewportLength) / 2;
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0;
}

/** Moves the image by delta, stopping where its edge meets the viewport's. */
export function applyPan(
  { scale, x, y }: ZoomTransform,
  delta: Point,
  { viewportSize, imageSize }: ZoomLayout,
): ZoomTransform {
  'worklet';
  const pixelSize =
    scale * Math.min(viewportSize.width / imageSize.width, viewportSize.height / imageSize.height);
  return {
    scale,
    x: clampOffset(x + delta.x, imageSize.width * pixelSize, viewportSize.width),
    y: clampOffset(y + delta.y, imageSize.height * pixelSize, viewportSize.height),
  };
}

/** Multiplies the scale by factor around focalPoint, which is in the viewport's coordinates. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const centerX = layout.viewportSize.width / 2 + transform.x;
  const centerY = layout.viewportSize.height / 2 + transform.y;
  const delta = { x: (centerX - focalPoint.x) * growth, y: (centerY - focalPoint.y) * growth };
  return applyPan({ ...transform, scale }, delta, layout);
}

/** Zooms in around focalPoint, or back out when the image is already zoomed. */
export function toggleZoom(
  transform: ZoomTransform,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  if (transform.scale > 1) return INITIAL_TRANSFORM;
  return applyZoom(transform, DOUBLE_TAP_SCALE, focalPoint, layout);
}
