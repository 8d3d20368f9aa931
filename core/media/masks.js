// A mask is `{ x, y, width, height }`, and a delta `{ x, y }`, in fractions of the upright photo.
const MIN_MASK_SIZE = 0.03;
const NEW_MASK_OFFSET = 0.14;

function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** Returns a plate-shaped mask, offset so that it does not cover the `existingCount` masks created before it. */
export function createMask(existingCount) {
  return { x: 0.35, y: 0.6 - existingCount * NEW_MASK_OFFSET, width: 0.3, height: 0.12 };
}

export function moveMask(mask, delta) {
  return {
    ...mask,
    x: clampValue(mask.x + delta.x, 0, 1 - mask.width),
    y: clampValue(mask.y + delta.y, 0, 1 - mask.height),
  };
}

/** Moves the bottom right corner of `mask`. */
export function resizeMask(mask, delta) {
  return {
    ...mask,
    width: clampValue(mask.width + delta.x, MIN_MASK_SIZE, 1 - mask.x),
    height: clampValue(mask.height + delta.y, MIN_MASK_SIZE, 1 - mask.y),
  };
}
