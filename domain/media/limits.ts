export const MAX_PHOTO_SIDE_PX = 2048;
export const MAX_THUMBNAIL_SIDE_PX = 640;
export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_SOURCE_MEGABYTES = 500;
export const DAILY_UPLOAD_MEGABYTES = 1000;

export const MEGABYTE = 1_000_000;
