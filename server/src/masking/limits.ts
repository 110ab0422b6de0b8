export const MAX_FILE_MEGABYTES = 25;
/** For the files of one upload together: ten photos from a phone. */
export const MAX_UPLOAD_MEGABYTES = 50;
export const MAX_PAGE_COUNT = 10;
export const MAX_MEGAPIXELS = 110;

/** The longer side of a stored page, in pixels. */
export const MAX_PAGE_SIDE = 2400;
