import type { Size } from '../../domain/photos';

type Point = { x: number; y: number };

/** A scale about the centre of the page, followed by a translation. */
export type ZoomTransform = Point & { scale: number };

interface ZoomBounds {
  pageSize: Size;
  /** The size of the photo at scale 1. */
  contentSize: Size;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: 1 };

const MAX_SCALE = 5;

/** Returns `size` scaled to fit inside `pageSize`. */
export function fitSize(size: Size, pageSize: Size): Size {
  const scale = Math.min(pageSize.width / size.width, pageSize.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

function clampOffset(offset: number, contentLength: number, pageLength: number): number {
  'worklet';
  const maxOffset = (contentLength - pageLength) / 2;
  return maxOffset <= 0 ? 0 : Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Moves the photo by `change`, but no edge of it further inside the page. */
export function applyPan(
  { x, y, scale }: ZoomTransform,
  change: Point,
  { pageSize, contentSize }: ZoomBounds,
): ZoomTransform {
  'worklet';
  return {
    x: clampOffset(x + change.x, contentSize.width * scale, pageSize.width),
    y: clampOffset(y + change.y, contentSize.height * scale, pageSize.height),
    scale,
  };
}

/** Multiplies the scale by `scaleChange`, keeping the content under `focalPoint`, in page coordinates, fixed. */
export function applyZoom(
  { x, y, scale }: ZoomTransform,
  scaleChange: number,
  focalPoint: Point,
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const nextScale = Math.min(MAX_SCALE, Math.max(1, scale * scaleChange));
  const growth = nextScale / scale - 1;
  const change = {
    x: (x - (focalPoint.x - bounds.pageSize.width / 2)) * growth,
    y: (y - (focalPoint.y - bounds.pageSize.height / 2)) * growth,
  };
  return applyPan({ x, y, scale: nextScale }, change, bounds);
}
