export const VEHICLE_CATEGORIES = ["car", "moto"];
export const MAX_VEHICLE_COUNT = 50;
export const MAX_PHOTO_COUNT = 10;
export const MAX_MAKE_LENGTH = 40;
export const MAX_MODEL_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 1000;
