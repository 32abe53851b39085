"""Decodes the pixels of each supported format to RGB, within the memory limit."""

from contextlib import closing, suppress

import cv2
import numpy as np
import simplejpeg
from PIL import Image
from PIL.JpegImagePlugin import JpegImageFile

from stipple.photos.arrays import ByteImage
from stipple.photos.jpeg import extract_intact_jpeg, repair_scan_header
from stipple.photos.limits import is_plain_webp, open_photo

MAX_FULL_SCALE_PIXEL_COUNT = 33_000_000
"""The largest selfie cameras have 32 MP. Larger sensors resolve no more skin than at half scale."""
BAND_HEIGHT = 256
"""Rows. A band of a 12 MP photo takes 4 MB."""


def decode_pixels(image: Image.Image, photo: bytes) -> ByteImage:
    """Decode `image`, which is `open_photo(photo)`, or raise one of `DECODE_ERRORS`.

    The result is (height, width, 3), at half scale for a photo over `MAX_FULL_SCALE_PIXEL_COUNT`.
    """
    if is_plain_webp(image):
        return _decode_webp(photo, is_halved=_is_oversized(image))
    if isinstance(image, JpegImageFile):
        return _decode_jpeg(image, photo)
    return _convert_in_bands(image)


def _is_oversized(image: Image.Image) -> bool:
    return image.width * image.height > MAX_FULL_SCALE_PIXEL_COUNT


def _get_decoded_size(image: Image.Image) -> tuple[int, int]:
    return (image.width // 2, image.height // 2) if _is_oversized(image) else image.size


def _decode_webp(photo: bytes, *, is_halved: bool) -> ByteImage:
    """OpenCV needs half the memory of Pillow, which decodes every WebP as an animation."""
    flags = cv2.IMREAD_REDUCED_COLOR_2 if is_halved else cv2.IMREAD_COLOR
    bgr = cv2.imdecode(np.frombuffer(photo, np.uint8), flags | cv2.IMREAD_IGNORE_ORIENTATION)
    if bgr is None:
        raise OSError("The WebP data is damaged.")
    return cv2.cvtColor(bgr, cv2.COLOR_BGR2RGB, dst=bgr)


def _decode_jpeg(image: JpegImageFile, photo: bytes) -> ByteImage:
    """`simplejpeg` decodes straight into an array. Pillow decodes the files that it cannot."""
    scan_offset = image.fp.tell() if image.fp else 0
    is_progressive = "progressive" in image.info
    data = photo if is_progressive else repair_scan_header(photo, scan_offset)
    width, height = _get_decoded_size(image)
    if image.mode == "RGB":
        with suppress(ValueError):
            # Without `strict`, a damaged file yields uninitialized memory instead of an error.
            rgb = simplejpeg.decode_jpeg(data, min_height=height, min_width=width, strict=True)
            return np.asarray(rgb)
    # Pillow ignores libjpeg's warnings, and fills in the pixels of a damaged file.
    data = extract_intact_jpeg(data, scan_offset, is_progressive=is_progressive)
    with closing(open_photo(data)) as intact_image:
        intact_image.draft(None, (width, height))
        return _convert_in_bands(intact_image)


def _convert_in_bands(image: Image.Image) -> ByteImage:
    """Convert `BAND_HEIGHT` rows at a time, so that no intermediate copy has the full size."""
    image.load()
    width, height = _get_decoded_size(image)
    factor = image.width // width
    rgb = np.empty((height, width, 3), np.uint8)
    for top in range(0, height, BAND_HEIGHT):
        bottom = min(top + BAND_HEIGHT, height)
        band = image.crop((0, top * factor, width * factor, bottom * factor))
        rgb[top:bottom] = np.asarray(_convert_to_rgb(band).reduce(factor))
    return rgb


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    if image.has_transparency_data:
        rgba = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(rgba, mask=rgba)
        return background
    return image.convert("RGB")
