export const LISTING_CONDITIONS = ["new", "excellent", "good", "fair", "project"];
export const MAX_LISTING_DESCRIPTION_LENGTH = 3000;
export const MAX_EXTRA_PHOTO_COUNT = 10;
