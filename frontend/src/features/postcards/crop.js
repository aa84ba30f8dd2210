import { clamp } from '../../common/clamp';
import { POSTCARD_ASPECT_RATIO } from './postcardFormat';

export const MAX_CROP_SCALE = 4;

/** scale zooms the image, and the offsets move it by a fraction of the frame's width. */
export const CENTERED_CROP = { scale: 1, offsetX: 0, offsetY: 0 };

/** The 3:2 rectangle that crop shows, in whole pixels and inside the image: the manipulator checks neither. */
export function getCropRectangle(imageSize, { scale, offsetX, offsetY }) {
  const frameWidth = Math.min(imageSize.width, imageSize.height * POSTCARD_ASPECT_RATIO) / scale;
  const width = Math.max(Math.floor(frameWidth), 1);
  const height = Math.max(Math.floor(frameWidth / POSTCARD_ASPECT_RATIO), 1);
  const getOrigin = (freePixels, offset) => Math.floor(clamp(freePixels / 2 - offset * frameWidth, 0, freePixels));
  return {
    originX: getOrigin(imageSize.width - width, offsetX),
    originY: getOrigin(imageSize.height - height, offsetY),
    width,
    height,
  };
}
