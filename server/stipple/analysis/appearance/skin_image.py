"""A zone at fixed resolutions, so that no metric depends on the camera's."""

from dataclasses import dataclass

import cv2
import numpy as np

from stipple.analysis.appearance.reflection import estimate_reflection
from stipple.analysis.arrays import ByteImage, FloatArray, Mask
from stipple.analysis.imaging import blur_image, convert_to_linear
from stipple.analysis.patch import ZonePatch

DETAIL_PIXELS_PER_MM = 6
PIXELS_PER_MM = 3
DOT_KERNEL = np.ones((5, 5), np.uint8)
BLACK_OFFSET = 0.002


@dataclass(frozen=True)
class SkinImage:
    detail_rgb: ByteImage
    detail_mask: Mask
    linear_rgb: FloatArray
    mask: Mask
    reflection: FloatArray
    diffuse_rgb: FloatArray


def create_skin_image(patch: ZonePatch) -> SkinImage:
    scale = PIXELS_PER_MM / patch.pixels_per_mm
    height, width = (round(size * scale) for size in patch.skin_mask.shape)
    detail_size = (2 * width, 2 * height)
    detail_rgb = cv2.resize(
        patch.rgb,
        detail_size,
        interpolation=cv2.INTER_LINEAR if patch.pixels_per_mm > 6 else cv2.INTER_CUBIC,
    )
    detail_mask = cv2.resize(patch.skin_mask.view(np.uint8), detail_size)
    without_dots = cv2.morphologyEx(detail_rgb, cv2.MORPH_CLOSE, DOT_KERNEL)
    linear_rgb = cv2.resize(convert_to_linear(without_dots), (width, height)) + BLACK_OFFSET
    mask = detail_mask[::2, ::2].astype(bool)
    smooth = blur_image(linear_rgb, 1.0 * PIXELS_PER_MM)
    reflection = estimate_reflection(smooth, mask)
    return SkinImage(
        detail_rgb,
        detail_mask.view(bool),
        linear_rgb,
        mask,
        reflection,
        smooth - reflection[..., None],
    )
