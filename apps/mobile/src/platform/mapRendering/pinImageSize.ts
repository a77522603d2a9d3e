/** The width and height of a pin image in points, including its shadow and badge. */
export const PIN_IMAGE_SIZE = 44;

/** Pixels per point in the pin images. */
export const PIN_IMAGE_SCALE = 3;
