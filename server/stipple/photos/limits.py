"""The limits on an uploaded photo, which its header suffices to check."""

import io
import struct

from PIL import Image
from pillow_heif import register_heif_opener

from stipple.photos.errors import PhotoRejectedError, RejectionCode

# Otherwise the first photo waits for Pillow to import its format plugins.
Image.init()
register_heif_opener()

SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_PHOTO_BYTES = 25 * 1024 * 1024
"""Fits a 64 MP JPEG of 3 bits a pixel, which is about what phones write."""
# Sensors sold as 64 megapixels write up to 9280 x 6944 pixels, which is 64.4 million.
MAX_PIXEL_COUNT = 9280 * 6944
MAX_SIDE_LENGTH = 0xFFFF
"""Pixels. The most that a JPEG header can state."""
MAX_DECODING_BYTES = 520_000_000
"""Fits `MAX_PIXEL_COUNT` in the encodings of cameras, and keeps the process under 1 GB."""
DECODE_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError, struct.error)


def open_photo(photo: bytes) -> Image.Image:
    """Read the header, or raise `PhotoRejectedError` if it is unreadable or exceeds a limit."""
    try:
        image = Image.open(io.BytesIO(photo), formats=SUPPORTED_FORMATS)
    except Image.DecompressionBombError as error:
        raise PhotoRejectedError(RejectionCode.TOO_MANY_PIXELS) from error
    except DECODE_ERRORS as error:
        raise PhotoRejectedError(RejectionCode.UNREADABLE_FILE) from error
    if (
        image.width * image.height > MAX_PIXEL_COUNT
        or max(image.size) > MAX_SIDE_LENGTH
        or estimate_decoding_bytes(image) > MAX_DECODING_BYTES
    ):
        raise PhotoRejectedError(RejectionCode.TOO_MANY_PIXELS)
    return image


def estimate_decoding_bytes(image: Image.Image) -> int:
    """Return the peak memory of `decode_photo`. `benchmarks.memory` checks the estimate."""
    return image.width * image.height * _get_peak_bytes_per_pixel(image)


def is_plain_webp(image: Image.Image) -> bool:
    """Return whether `image` is a WebP with neither transparency nor animation."""
    is_animated = getattr(image, "is_animated", False)
    return image.format == "WEBP" and image.mode == "RGB" and not is_animated


def _get_peak_bytes_per_pixel(image: Image.Image) -> int:
    if image.format == "WEBP":
        return 8 if is_plain_webp(image) else 16
    if image.format == "HEIF":
        if image.mode != "RGB" or image.info.get("chroma") != 420:
            return 21
        return 8 if image.info["bit_depth"] == 8 or "tiling" in image.info else 10
    if image.info.get("progressive"):
        return 10 if image.mode == "CMYK" else 8
    return 6 if image.format in ("JPEG", "MPO") and image.mode == "RGB" else 8
