export const MAX_FILE_MEGABYTES = 10;
export const MAX_PAGES = 60;
export const MAX_CHARACTERS = 300000;

export const isTooLarge = (bytes) => bytes > MAX_FILE_MEGABYTES * 1024 * 1024;
