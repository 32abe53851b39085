import io
import struct

import cv2
import numpy as np
import pytest
from PIL import Image, ImageCms

from stipple.photos.color_profile import build_srgb_converter, convert_display_p3

SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB"))
DISPLAY_P3_COLORANTS = {
    b"rXYZ": (0.51512, 0.24120, -0.00105),
    b"gXYZ": (0.29198, 0.69225, 0.04189),
    b"bXYZ": (0.15710, 0.06657, 0.78407),
}


@pytest.fixture
def display_p3_profile():
    profile = bytearray(SRGB_PROFILE.tobytes())
    for tag, colorant in DISPLAY_P3_COLORANTS.items():
        _, tag_offset = struct.unpack_from(">4sI", profile, profile.index(tag))
        fixed_point_values = (round(value * 0x10000) for value in colorant)
        struct.pack_into(">4s4x3i", profile, tag_offset, b"XYZ ", *fixed_point_values)
    return bytes(profile)


def test_an_srgb_profile_needs_no_converter():
    assert build_srgb_converter(SRGB_PROFILE.tobytes()) is None


def test_a_display_p3_profile_gets_the_matrix_converter(display_p3_profile):
    assert build_srgb_converter(display_p3_profile) is convert_display_p3


def test_the_matrix_converter_matches_the_icc_transform(display_p3_profile):
    pixels = np.random.default_rng(0).integers(256, size=(100, 100, 3), dtype=np.uint8)
    expected = ImageCms.profileToProfile(
        Image.fromarray(pixels), io.BytesIO(display_p3_profile), SRGB_PROFILE
    )

    assert cv2.absdiff(convert_display_p3(pixels), np.asarray(expected)).max() <= 1
