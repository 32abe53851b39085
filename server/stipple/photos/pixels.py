"""Decodes the pixels of each supported format to RGB, within the memory limit."""

import re

import cv2
import numpy as np
from PIL import Image
from PIL.JpegImagePlugin import JpegImageFile

from stipple.photos.limits import is_plain_webp, open_photo

MAX_FULL_SCALE_PIXEL_COUNT = 33_000_000
BAND_HEIGHT = 256

JPEG_END_MARKER = b"\xff\xd9"
# After the first scan header, only tables, scan headers and restart markers belong to the image.
JPEG_FOREIGN_MARKER = re.compile(rb"\xff[^\x00\xc4\xd0-\xd7\xda\xdb\xdd\xff]")
JPEG_PADDING = bytes(range(255)) * 4


def decode_pixels(image: Image.Image, photo: bytes) -> Image.Image:
    """Decode `image`, which is `open_photo(photo)`, or raise one of `DECODE_ERRORS`.

    A photo over `MAX_FULL_SCALE_PIXEL_COUNT` is decoded at half scale.
    """
    if is_plain_webp(image):
        return _decode_webp(photo, is_halved=_is_oversized(image))
    if isinstance(image, JpegImageFile):
        image = _load_jpeg(image, photo)
    if image.mode == "RGB" and not _is_oversized(image):
        image.load()
        return image
    return _convert_in_bands(image, reduction_factor=2 if _is_oversized(image) else 1)


def _is_oversized(image: Image.Image) -> bool:
    return image.width * image.height > MAX_FULL_SCALE_PIXEL_COUNT


def _decode_webp(photo: bytes, *, is_halved: bool) -> Image.Image:
    """OpenCV needs half the memory of Pillow, which decodes every WebP as an animation."""
    flags = cv2.IMREAD_REDUCED_COLOR_2 if is_halved else cv2.IMREAD_COLOR
    bgr = cv2.imdecode(np.frombuffer(photo, np.uint8), flags | cv2.IMREAD_IGNORE_ORIENTATION)
    if bgr is None:
        raise OSError("The WebP data is damaged.")
    return Image.frombuffer("RGB", (bgr.shape[1], bgr.shape[0]), bgr, "raw", "BGR", 0, 1)


def _load_jpeg(image: JpegImageFile, photo: bytes) -> Image.Image:
    """Some phones omit the end marker, and append a motion photo directly to the pixel data."""
    scan_offset = image.fp.tell() if image.fp else 0
    try:
        return _load_scaled_jpeg(image)
    except OSError:
        image.close()
    marker = JPEG_FOREIGN_MARKER.search(photo, scan_offset)
    data = photo[: marker.start()] if marker else photo
    # Padding changes the pixels only if the decoder still expects data.
    padded_histogram = _load_scaled_jpeg(
        open_photo(data + JPEG_PADDING + JPEG_END_MARKER)
    ).histogram()
    repaired_image = _load_scaled_jpeg(open_photo(data + JPEG_END_MARKER))
    if repaired_image.histogram() != padded_histogram:
        raise OSError("The JPEG data is truncated.")
    return repaired_image


def _load_scaled_jpeg(image: Image.Image) -> Image.Image:
    if _is_oversized(image):
        image.draft(None, (image.width // 2, image.height // 2))
    image.load()
    return image


def _convert_in_bands(image: Image.Image, reduction_factor: int) -> Image.Image:
    """Convert `BAND_HEIGHT` rows at a time, so that no intermediate copy has the full size."""
    image.load()
    width, height = image.size
    rgb_image = Image.new(
        "RGB", (max(width // reduction_factor, 1), max(height // reduction_factor, 1))
    )
    for top in range(0, height, BAND_HEIGHT):
        band = _convert_to_rgb(image.crop((0, top, width, min(top + BAND_HEIGHT, height))))
        rgb_image.paste(band.reduce(reduction_factor), (0, top // reduction_factor))
    return rgb_image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    if image.has_transparency_data:
        rgba = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(rgba, mask=rgba)
        return background
    return image.convert("RGB")
