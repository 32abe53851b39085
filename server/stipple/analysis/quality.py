"""Measures the properties of a photo that the quality gate judges."""

import math
from typing import NamedTuple

import cv2
import numpy as np

from stipple.analysis.face_image import MM_GRID, DetailPatch, FaceImage
from stipple.analysis.imaging import (
    average_blocks,
    compute_median,
    compute_percentile,
    convert_to_linear,
)
from stipple.analysis.lighting import Lighting
from stipple.analysis.subject import Subject
from stipple.analysis.zones import CORE_INDICES
from stipple.domain.skin import Zone
from stipple.photos.arrays import ByteImage, FloatArray
from stipple.photos.srgb import LINEAR_LEVELS

CLIPPED_SRGB_LEVEL = 250
"""JPEG noise spreads a saturated 255 down to about this level."""
THUMBNAIL_SIDE = 64
"""Pixels. Enough for statistics of color, and it averages out noise."""
MIN_BACKLIGHT_FRACTION = 0.06
"""Of the photo that is clipped: a window, and not only a lamp."""
STOPS_PER_HAZE = 8
"""Light from behind does its harm by flare, so the haze at its limit counts as about one stop."""
COLOR_AXES = np.array([(1, 0, -1), (1, -2, 1)])
"""On log R, G and B: blue to orange, and green to magenta."""
TYPICAL_COLOR = (0.95, 0.35)
MAX_COLOR_CAST = (1.12, 0.85)
"""On those axes, the center and the radii of an ellipse around the real photos in white light."""
COLOR_OFFSET = 0.003
"""Linear light that keeps the logarithm of an empty channel finite."""
SCLERA_PERCENTILE = 80
"""Of the green in the eye openings. The brighter pixels are the whites."""
NOISE_BLOCK_PX = 16
"""The largest JPEG block."""
MAX_NOISY_SRGB_LEVEL = 235
"""Above it, clipping removes noise."""
NOISE_PERCENTILE = 1
"""Sensor noise is what the smoothest blocks still have."""
REFERENCE_PIXELS_PER_MM = 7
"""Of the median selfie."""


class Grain(NamedTuple):
    """Standard deviations of pixel-level detail, in 8-bit levels."""

    noise_sigma: float
    skin_sigma: float


def measure_frame_margin(subject: Subject) -> float:
    """Return the least distance in mm from a core to the photo's edge; negative past the edge."""
    photo, face = subject.photo, subject.face
    points = face.landmarks[np.concatenate(list(CORE_INDICES.values())), :2]
    margins = np.minimum(points, (photo.bounds.width, photo.bounds.height) - points)
    return float(margins.min()) / face.pixels_per_mm


def measure_chroma_spread(image: FaceImage) -> float:
    """Return the RMS chroma that luma does not predict across the face, over the mean luma.

    It is near 0 in a gray photo, and also in a tinted one such as sepia.
    """
    thumbnail = cv2.resize(image.rgb, (THUMBNAIL_SIDE,) * 2)
    denoised = cv2.pyrDown(thumbnail.astype(np.float32))
    pixels = cv2.cvtColor(denoised, cv2.COLOR_RGB2YCrCb).reshape(-1, 3).astype(float)
    luma_powers, chroma = np.vander(pixels[:, 0] / 255, 5), pixels[:, 1:]
    residuals = chroma - luma_powers @ np.linalg.lstsq(luma_powers, chroma)[0]
    return math.sqrt(np.square(residuals).sum(axis=1).mean()) / float(pixels[:, 0].mean())


def measure_light_level(lighting: Lighting) -> float:
    """Return the white level as an 8-bit level."""
    return float(np.searchsorted(LINEAR_LEVELS, lighting.white_level))


def measure_clipped_fraction(image: FaceImage) -> float:
    """Return the fraction of the cores' color samples that are saturated."""
    return float(np.mean(image.select_colors(image.core_mask[MM_GRID]) >= CLIPPED_SRGB_LEVEL))


def measure_haze(lighting: Lighting) -> float:
    """Return the black level as a fraction of the white level."""
    return lighting.black_level / lighting.white_level


def measure_backlight(subject: Subject, lighting: Lighting) -> float:
    """Return the stops by which a clipped background outshines the face, or 0 without one."""
    bounds = subject.photo.bounds
    # Below the chin, a clipped area is more often a white shirt.
    upper_box = bounds._replace(bottom=min(subject.face.box.bottom, bounds.bottom))
    thumbnail = subject.photo.read_thumbnail(upper_box, THUMBNAIL_SIDE)
    if np.mean(thumbnail[..., 1] >= CLIPPED_SRGB_LEVEL) < MIN_BACKLIGHT_FRACTION:
        return 0
    return STOPS_PER_HAZE * measure_haze(lighting) - math.log2(lighting.white_level)


def measure_color_cast(image: FaceImage) -> float:
    """Return the light's distance from white, where `MAX_COLOR_CAST` is 1.

    The whites of the eyes count as much as the skin, so that no skin tone passes for a cast.
    """
    eye_colors = image.select_colors(image.draw_eye_mask()[MM_GRID])
    is_sclera = eye_colors[:, 1] >= compute_percentile(eye_colors[:, 1], SCLERA_PERCENTILE)
    skin_color = _compute_log_color(image.select_colors(image.core_mask[MM_GRID]))
    color = COLOR_AXES @ (skin_color + _compute_log_color(eye_colors[is_sclera])) / 2
    return math.hypot(*(color - TYPICAL_COLOR) / MAX_COLOR_CAST)


def compare_cheeks(image: FaceImage) -> FloatArray:
    """Return the left cheek's log R, G and B minus the right cheek's."""
    is_core = image.core_mask[MM_GRID]
    left, right = (
        _compute_log_color(image.select_colors(image.coarse_zone_masks[cheek] & is_core))
        for cheek in (Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK)
    )
    return np.asarray(left - right)


def measure_color_imbalance(cheek_difference: FloatArray) -> float:
    """Return the difference between the cheeks from green to magenta, in natural log units."""
    return abs(float(COLOR_AXES[1] @ cheek_difference))


def measure_light_imbalance(cheek_difference: FloatArray) -> float:
    """Return the difference between the cheeks' light, in stops."""
    red, green, _ = cheek_difference
    return abs(float(red + green)) / 2 / math.log(2)


def measure_grain(image: FaceImage) -> Grain:
    skin_blocks = np.vstack([_measure_blocks(patch) for patch in image.zone_patches.values()])
    levels, sigmas = np.vstack([skin_blocks, *map(_measure_blocks, image.eye_patches)]).T
    skin_level, skin_sigma = compute_median(skin_blocks)
    # Clipping and a tone curve's toe remove the noise of the brightest and the darkest blocks.
    is_mid_tone = (levels >= skin_level / 2) & (levels <= max(MAX_NOISY_SRGB_LEVEL, skin_level))
    noise_sigma = compute_percentile(sigmas[is_mid_tone], NOISE_PERCENTILE)
    return Grain(float(noise_sigma), float(skin_sigma))


def measure_noise(image: FaceImage, lighting: Lighting, grain: Grain) -> float:
    """Return the noise as a fraction of the 8-bit white level, at the reference resolution.

    At a lower resolution the skin's own texture is pixel-level detail too, and is discounted.
    """
    pixels_per_mm = image.eye_patches[0].pixels_per_mm
    ratio = pixels_per_mm / REFERENCE_PIXELS_PER_MM
    return grain.noise_sigma * min(ratio, 1 / ratio) / measure_light_level(lighting)


def _measure_blocks(patch: DetailPatch) -> FloatArray:
    """Return each block's mean level and sigma. The mixed derivative ignores shading and lines."""
    detail = np.abs(cv2.Sobel(patch.luma, cv2.CV_32F, 1, 1, scale=math.sqrt(math.pi / 2) / 2))
    return np.column_stack(
        [average_blocks(values, NOISE_BLOCK_PX).ravel() for values in (patch.luma, detail)]
    )


def _compute_log_color(colors: ByteImage) -> FloatArray:
    return np.asarray(np.log(compute_median(convert_to_linear(colors)) + COLOR_OFFSET))
