"""Converts pixels from the color space that a photo declares to sRGB."""

import io
import itertools
from collections.abc import Callable
from functools import lru_cache, partial
from typing import TypeAlias

import cv2
import numpy as np
from PIL import Image, ImageCms

from stipple.photos.arrays import ByteImage, FloatArray
from stipple.photos.errors import PhotoRejectedError, RejectionCode
from stipple.photos.srgb import LINEAR_LEVELS

ColorConverter: TypeAlias = Callable[[ByteImage], ByteImage]

DISPLAY_P3_TO_SRGB = np.array(
    [(1.22494, -0.22494, 0), (-0.04206, 1.04206, 0), (-0.01964, -0.07864, 1.09828)]
)
"""For linear light. Display P3 has the transfer curve and the white point of sRGB."""
BT2020_TO_SRGB = np.array(
    [(1.66049, -0.58764, -0.07285), (-0.12455, 1.1329, -0.00835), (-0.01815, -0.10058, 1.11873)]
)
# A HEIC file's nclx box holds code points of ITU-T H.273.
MATRIX_BY_NCLX_PRIMARIES = {9: BT2020_TO_SRGB, 12: DISPLAY_P3_TO_SRGB}
NCLX_HDR_TRANSFER_FUNCTIONS = (16, 18)
LINEAR_16_BIT_LEVELS = np.round(LINEAR_LEVELS * 0xFFFF).astype(np.uint16)
ENCODED_LEVELS = np.round(np.interp(range(0x10000), LINEAR_16_BIT_LEVELS, range(256))).astype(
    np.uint8
)
PROBE_COLORS = np.array([list(itertools.product((30, 110, 150, 240), repeat=3))], np.uint8)
MAX_PROBE_ERROR = 1
"""In 8-bit levels, which allows for rounding."""


def select_srgb_converter(image: Image.Image) -> ColorConverter | None:
    """Use the ICC profile, or else the nclx box. Return None if `image` needs no conversion.

    Raises `PhotoRejectedError` for PQ and HLG levels, which have no one equivalent in sRGB.
    """
    if icc_profile := image.info.get("icc_profile"):
        return build_srgb_converter(icc_profile)
    nclx = image.info.get("nclx_profile", {})
    if nclx.get("transfer_characteristics") in NCLX_HDR_TRANSFER_FUNCTIONS:
        raise PhotoRejectedError(RejectionCode.UNREADABLE_FILE)
    matrix = MATRIX_BY_NCLX_PRIMARIES.get(nclx.get("color_primaries"))
    return None if matrix is None else partial(_apply_matrix, matrix)


@lru_cache(maxsize=4)
def build_srgb_converter(icc_profile: bytes) -> ColorConverter | None:
    """Return None if `icc_profile` is damaged, not for RGB, or equivalent to sRGB.

    A profile is identified by its effect on `PROBE_COLORS`, because vendors name theirs freely.
    """
    try:
        transform = ImageCms.buildTransform(
            io.BytesIO(icc_profile), ImageCms.createProfile("sRGB"), "RGB", "RGB"
        )
    except ImageCms.PyCMSError:
        return None
    expected_colors = _apply_transform(transform, PROBE_COLORS)
    if cv2.absdiff(PROBE_COLORS, expected_colors).max() <= MAX_PROBE_ERROR:
        return None
    if cv2.absdiff(convert_display_p3(PROBE_COLORS), expected_colors).max() <= MAX_PROBE_ERROR:
        return convert_display_p3
    return partial(_apply_transform, transform)


def convert_display_p3(rgb: ByteImage) -> ByteImage:
    """Convert the color space of most phones to sRGB, several times faster than `ImageCms`."""
    return _apply_matrix(DISPLAY_P3_TO_SRGB, rgb)


def _apply_matrix(matrix: FloatArray, rgb: ByteImage) -> ByteImage:
    linear_srgb = cv2.transform(cv2.LUT(rgb, LINEAR_16_BIT_LEVELS), matrix)
    return cv2.LUT(linear_srgb, ENCODED_LEVELS)


def _apply_transform(transform: ImageCms.ImageCmsTransform, rgb: ByteImage) -> ByteImage:
    return np.asarray(transform.apply(Image.fromarray(rgb)))
