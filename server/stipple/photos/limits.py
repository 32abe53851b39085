"""The limits on an uploaded photo."""

MAX_PHOTO_BYTES = 25 * 1024 * 1024
