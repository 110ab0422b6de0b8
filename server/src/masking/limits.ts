export const MAX_FILE_MEGABYTES = 25;
export const MAX_PAGE_COUNT = 10;
export const MAX_MEGAPIXELS = 110;

/** The longer side of a stored page, in pixels. */
export const MAX_PAGE_SIDE = 2400;
