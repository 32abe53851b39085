"""Decodes an uploaded photo and reads upright sRGB regions from it."""

import io
import struct
from dataclasses import dataclass, replace
from typing import NamedTuple, Self

import cv2
import numpy as np
from PIL import ExifTags, Image
from PIL.JpegImagePlugin import JpegImageFile
from pillow_heif import register_heif_opener

from stipple.photos.arrays import ByteImage
from stipple.photos.color_profile import ColorConverter, build_srgb_converter
from stipple.photos.errors import PhotoRejectedError, RejectionCode

register_heif_opener()

SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
# Sensors sold as 64 megapixels write up to 9280 x 6944 pixels, which is 64.4 million.
MAX_PIXEL_COUNT = 9280 * 6944
MAX_FULL_SCALE_PIXEL_COUNT = 33_000_000
THUMBNAIL_OVERSAMPLING = 3
JPEG_BLOCK_SIZE = 8
DECODE_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError, struct.error)


class Box(NamedTuple):
    """A rectangle in pixels. `right` and `bottom` are exclusive."""

    left: int
    top: int
    right: int
    bottom: int

    @property
    def width(self) -> int:
        return self.right - self.left

    @property
    def height(self) -> int:
        return self.bottom - self.top

    def contains_center(self, other: "Box") -> bool:
        x, y = other.left + other.width / 2, other.top + other.height / 2
        return self.left <= x < self.right and self.top <= y < self.bottom

    def intersect(self, other: "Box") -> "Box":
        return Box(
            max(self.left, other.left),
            max(self.top, other.top),
            min(self.right, other.right),
            min(self.bottom, other.bottom),
        )


class Orientation(NamedTuple):
    """The steps, in order, that make the stored pixels upright."""

    transposes: bool = False
    flips_x: bool = False
    flips_y: bool = False


EXIF_ORIENTATIONS = {
    2: Orientation(flips_x=True),
    3: Orientation(flips_x=True, flips_y=True),
    4: Orientation(flips_y=True),
    5: Orientation(transposes=True),
    6: Orientation(transposes=True, flips_x=True),
    7: Orientation(transposes=True, flips_x=True, flips_y=True),
    8: Orientation(transposes=True, flips_y=True),
}


@dataclass(frozen=True)
class DecodedPhoto:
    """A photo in upright coordinates.

    Orientation and color profile are applied to each region that is read, because applying either
    to the whole photo takes longer than measuring it.
    """

    stored_image: Image.Image
    orientation: Orientation
    convert_to_srgb: ColorConverter | None
    quantization_step: float
    """The 8-bit levels by which JPEG rounds the mean color of a block. 0 for other formats."""

    @property
    def bounds(self) -> Box:
        width, height = self.stored_image.size
        return Box(0, 0, height, width) if self.orientation.transposes else Box(0, 0, width, height)

    def flip_horizontally(self) -> Self:
        transposes, flips_x, flips_y = self.orientation
        return replace(self, orientation=Orientation(transposes, not flips_x, flips_y))

    def rotate_clockwise(self) -> Self:
        transposes, flips_x, flips_y = self.orientation
        return replace(self, orientation=Orientation(not transposes, not flips_y, flips_x))

    def read_region(self, box: Box, scale: float = 1.0) -> ByteImage:
        """Return `box` as (height, width, 3) sRGB, resized by `scale`."""
        region = self.stored_image.crop(self._get_stored_box(box))
        if (integer_factor := int(1 / scale)) > 1:
            region = region.reduce(integer_factor)
            scale *= integer_factor
        # Below a factor of 2, cubic interpolation keeps pore contrast and barely aliases.
        rgbx = cv2.resize(_read_rgbx(region), None, None, scale, scale, cv2.INTER_CUBIC)
        rgb = self._convert_to_upright_rgb(rgbx)
        return self.convert_to_srgb(rgb) if self.convert_to_srgb else rgb

    def read_luma(self, box: Box, reduction_factor: int = 1) -> ByteImage:
        """Return `box` as (height, width) luma, which a color profile barely changes."""
        region = self.stored_image.crop(self._get_stored_box(box)).convert("L")
        return self._make_upright(np.asarray(region.reduce(reduction_factor)))

    def read_thumbnail(self, box: Box, longest_side: int) -> ByteImage:
        """Return `box` resampled from a subset of its pixels, without color conversion."""
        stored_box = self._get_stored_box(box)
        scale = longest_side / max(box.width, box.height)
        sample_size = (
            max(round(stored_box.width * scale), 1) * THUMBNAIL_OVERSAMPLING,
            max(round(stored_box.height * scale), 1) * THUMBNAIL_OVERSAMPLING,
        )
        samples = self.stored_image.resize(sample_size, Image.Resampling.NEAREST, stored_box)
        return self._convert_to_upright_rgb(_read_rgbx(samples.reduce(THUMBNAIL_OVERSAMPLING)))

    def _get_stored_box(self, box: Box) -> Box:
        left, top, right, bottom = box
        if self.orientation.flips_x:
            left, right = self.bounds.width - right, self.bounds.width - left
        if self.orientation.flips_y:
            top, bottom = self.bounds.height - bottom, self.bounds.height - top
        if self.orientation.transposes:
            return Box(top, left, bottom, right)
        return Box(left, top, right, bottom)

    def _convert_to_upright_rgb(self, rgbx: ByteImage) -> ByteImage:
        return cv2.cvtColor(self._make_upright(rgbx), cv2.COLOR_RGBA2RGB)

    def _make_upright(self, pixels: ByteImage) -> ByteImage:
        if self.orientation.transposes:
            pixels = cv2.transpose(pixels)
        if self.orientation.flips_x:
            pixels = cv2.flip(pixels, 1)
        if self.orientation.flips_y:
            pixels = cv2.flip(pixels, 0)
        return pixels


def validate_photo_header(photo: bytes) -> None:
    """Raise `PhotoRejectedError` if the header is unreadable or declares too many pixels."""
    _open_image(photo)


def decode_photo(photo: bytes) -> DecodedPhoto:
    """Decode a JPEG, PNG, WebP or HEIC file, or raise `PhotoRejectedError`.

    A JPEG over `MAX_FULL_SCALE_PIXEL_COUNT` is decoded at half scale to bound memory.
    """
    image = _open_image(photo)
    if image.width * image.height > MAX_FULL_SCALE_PIXEL_COUNT:
        image.draft(None, (image.width // 2, image.height // 2))
    try:
        image.load()
    except DECODE_ERRORS as error:
        raise PhotoRejectedError(RejectionCode.UNREADABLE_FILE) from error
    return DecodedPhoto(
        stored_image=_convert_to_rgb(image),
        orientation=_read_orientation(image),
        convert_to_srgb=build_srgb_converter(image.info.get("icc_profile")),
        quantization_step=_read_quantization_step(image),
    )


def _open_image(photo: bytes) -> Image.Image:
    try:
        image = Image.open(io.BytesIO(photo), formats=SUPPORTED_FORMATS)
    except Image.DecompressionBombError as error:
        raise PhotoRejectedError(RejectionCode.TOO_MANY_PIXELS) from error
    except DECODE_ERRORS as error:
        raise PhotoRejectedError(RejectionCode.UNREADABLE_FILE) from error
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise PhotoRejectedError(RejectionCode.TOO_MANY_PIXELS)
    return image


def _read_orientation(image: Image.Image) -> Orientation:
    """Ignore damaged EXIF data, because the face search also finds a rotated face."""
    try:
        exif_orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except DECODE_ERRORS:
        return Orientation()
    return EXIF_ORIENTATIONS.get(exif_orientation, Orientation())


def _read_quantization_step(image: Image.Image) -> float:
    if not isinstance(image, JpegImageFile):
        return 0.0
    return max(table[0] for table in image.quantization.values()) / JPEG_BLOCK_SIZE


def _read_rgbx(image: Image.Image) -> ByteImage:
    """Return (height, width, 4). Padded pixels are faster to copy, resize and transpose."""
    pixels = np.frombuffer(image.tobytes("raw", "RGBX"), np.uint8)
    return pixels.reshape(image.height, image.width, 4)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "RGB":
        return image
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    if image.has_transparency_data:
        rgba = image if image.mode == "RGBA" else image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(rgba, mask=rgba)
        return background
    return image.convert("RGB")
