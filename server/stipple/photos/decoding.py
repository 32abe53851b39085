"""Decodes an uploaded photo and reads upright sRGB regions from it."""

from dataclasses import dataclass, replace
from typing import NamedTuple, Self

import cv2
import numpy as np
from PIL import ExifTags, Image

from stipple.photos.arrays import ByteImage
from stipple.photos.color_profile import ColorConverter, select_srgb_converter
from stipple.photos.errors import PhotoRejectedError, RejectionCode
from stipple.photos.heap import MAX_FREE_HEAP_BYTES, release_free_heap
from stipple.photos.limits import DECODE_ERRORS, estimate_decoding_bytes, open_photo
from stipple.photos.pixels import decode_pixels

THUMBNAIL_OVERSAMPLING = 3
"""Samples along each side of a thumbnail's pixel, to average out noise and aliasing."""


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

    stored_pixels: ByteImage
    orientation: Orientation
    convert_to_srgb: ColorConverter | None

    @property
    def bounds(self) -> Box:
        height, width = self.stored_pixels.shape[:2]
        return Box(0, 0, height, width) if self.orientation.transposes else Box(0, 0, width, height)

    def flip_horizontally(self) -> Self:
        transposes, flips_x, flips_y = self.orientation
        return replace(self, orientation=Orientation(transposes, not flips_x, flips_y))

    def rotate_clockwise(self) -> Self:
        transposes, flips_x, flips_y = self.orientation
        return replace(self, orientation=Orientation(not transposes, not flips_y, flips_x))

    def read_region(self, box: Box, scale: float = 1.0) -> ByteImage:
        """Return `box` as (height, width, 3) sRGB, resized by `scale`."""
        factor = max(int(1 / scale), 1)
        # Upright first, so that the resampling grid does not depend on the stored orientation.
        rgb = self._make_upright(_reduce_pixels(self._crop_blocks(box, factor), factor))
        scale *= factor
        # Below a factor of 2, cubic interpolation keeps pore contrast and barely aliases.
        rgb = cv2.resize(rgb, None, None, scale, scale, cv2.INTER_CUBIC)
        return self.convert_to_srgb(rgb) if self.convert_to_srgb else rgb

    def read_luma(self, box: Box, reduction_factor: int = 1) -> ByteImage:
        """Return `box` as (height, width) luma, which a color profile barely changes."""
        luma = cv2.cvtColor(self._crop_blocks(box, reduction_factor), cv2.COLOR_RGB2GRAY)
        return self._make_upright(_reduce_pixels(luma, reduction_factor))

    def read_thumbnail(self, box: Box, longest_side: int) -> ByteImage:
        """Return `box` resampled from a subset of its pixels, without color conversion."""
        pixels = self._crop_blocks(box, block_size=1)
        scale = longest_side / max(box.width, box.height)
        height, width = (
            max(round(length * scale), 1) * THUMBNAIL_OVERSAMPLING for length in pixels.shape[:2]
        )
        samples = cv2.resize(pixels, (width, height), interpolation=cv2.INTER_NEAREST_EXACT)
        thumbnail = Image.fromarray(samples).reduce(THUMBNAIL_OVERSAMPLING)
        return self._make_upright(np.asarray(thumbnail))

    def _crop_blocks(self, box: Box, block_size: int) -> ByteImage:
        """Return a view of the stored pixels in `box`, less its partial blocks."""
        left, top, right, bottom = box
        right -= box.width % block_size
        bottom -= box.height % block_size
        if self.orientation.flips_x:
            left, right = self.bounds.width - right, self.bounds.width - left
        if self.orientation.flips_y:
            top, bottom = self.bounds.height - bottom, self.bounds.height - top
        if self.orientation.transposes:
            return self.stored_pixels[left:right, top:bottom]
        return self.stored_pixels[top:bottom, left:right]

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
    is_large = estimate_decoding_bytes(image) > MAX_FREE_HEAP_BYTES
    try:
        stored_pixels = decode_pixels(image, photo)
    except DECODE_ERRORS as error:
        raise PhotoRejectedError(RejectionCode.UNREADABLE_FILE) from error
    decoded_photo = DecodedPhoto(
        stored_pixels=stored_pixels,
        orientation=_read_orientation(image),
        convert_to_srgb=select_srgb_converter(image),
    )
    image.close()
    # Otherwise the decoder's freed buffers stay resident while the photo is measured.
    if is_large:
        release_free_heap()
    return decoded_photo


def _read_orientation(image: Image.Image) -> Orientation:
    """Ignore damaged EXIF data, because the face search also finds a rotated face."""
    try:
        exif_orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except DECODE_ERRORS:
        return Orientation()
    return EXIF_ORIENTATIONS.get(exif_orientation, Orientation())


def _reduce_pixels(pixels: ByteImage, factor: int) -> ByteImage:
    """Average square blocks of `factor` pixels. OpenCV vectorizes only a factor of 2."""
    while factor > 1:
        step = factor if factor % 2 else 2
        pixels = cv2.resize(pixels, None, None, 1 / step, 1 / step, cv2.INTER_AREA)
        factor //= step
    return pixels
