"""Decodes an uploaded photo and reads upright sRGB regions from it."""

from dataclasses import dataclass, replace
from typing import NamedTuple, Self

import cv2
import numpy as np
from PIL import ExifTags, Image

from stipple.photos.arrays import ByteImage
from stipple.photos.color_profile import ColorConverter, select_srgb_converter
from stipple.photos.errors import PhotoRejectedError, RejectionCode
from stipple.photos.limits import DECODE_ERRORS, open_photo
from stipple.photos.pixels import decode_pixels

THUMBNAIL_OVERSAMPLING = 3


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
        rgbx = _read_rgbx(region)
        region.close()
        # Upright first, so that the resampling grid does not depend on the stored orientation.
        rgb = self._convert_to_upright_rgb(rgbx)
        # Below a factor of 2, cubic interpolation keeps pore contrast and barely aliases.
        rgb = cv2.resize(rgb, None, None, scale, scale, cv2.INTER_CUBIC)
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


def decode_photo(photo: bytes) -> DecodedPhoto:
    """Decode a JPEG, PNG, WebP or HEIC file, or raise `PhotoRejectedError`."""
    image = open_photo(photo)
    try:
        stored_image = decode_pixels(image, photo)
    except DECODE_ERRORS as error:
        raise PhotoRejectedError(RejectionCode.UNREADABLE_FILE) from error
    return DecodedPhoto(
        stored_image=stored_image,
        orientation=_read_orientation(image),
        convert_to_srgb=select_srgb_converter(image),
    )


def _read_orientation(image: Image.Image) -> Orientation:
    """Ignore damaged EXIF data, because the face search also finds a rotated face."""
    try:
        exif_orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except DECODE_ERRORS:
        return Orientation()
    return EXIF_ORIENTATIONS.get(exif_orientation, Orientation())


def _read_rgbx(image: Image.Image) -> ByteImage:
    """Return (height, width, 4). Padded pixels are faster to copy, resize and transpose."""
    pixels = np.frombuffer(image.tobytes("raw", "RGBX"), np.uint8)
    return pixels.reshape(image.height, image.width, 4)
