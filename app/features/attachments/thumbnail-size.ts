export interface Size {
  width: number;
  height: number;
}

const MAX_SIDE = 240;
const MIN_SIDE = 56;
const TILE_SIDE = 112;

/** Known before the picture loads, so that loading never moves the timeline. */
export function getThumbnailSize(image: Size, pictureCount: number): Size {
  if (pictureCount > 1) return { width: TILE_SIDE, height: TILE_SIDE };
  const scale = Math.min(1, MAX_SIDE / Math.max(image.width, image.height));
  return {
    width: Math.max(MIN_SIDE, Math.round(image.width * scale)),
    height: Math.max(MIN_SIDE, Math.round(image.height * scale)),
  };
}
