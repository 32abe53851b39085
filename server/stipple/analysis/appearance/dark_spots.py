"""Dark spots: freckles, moles and marks from about 1 to 12 mm wide."""

import cv2
import numpy as np

from stipple.analysis.appearance.channel import Channel, fill_blobs
from stipple.analysis.appearance.filters import (
    compute_blob_depth,
    compute_local_max,
    compute_local_mean,
    compute_ramp,
)
from stipple.analysis.appearance.reflection import SkinLayers
from stipple.analysis.appearance.skin_color import MELANIN_ABSORBANCE
from stipple.analysis.appearance.skin_image import MM_GRID, PIXELS_PER_MM, get_window_px
from stipple.analysis.scoring import ScoreScale
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray

DARK_SPOT_SCALE = ScoreScale(midpoint=0.028, steepness=1.45)

DEPTH_RAMP = (0.005, 0.33)
STEEP_SHADING = 0.3
"""The contrast per mm at which a blob's depth counts half."""
SALIENCE_RAMP = (1.0, 3.0)
"""Salience is a blob's depth over a threshold, which rises with each source of false blobs."""

MIN_BRIGHTNESS_THRESHOLD = 0.005
THRESHOLD_PER_GRAIN = 3.1
THRESHOLD_PER_MOTTLE = 3.5
THRESHOLD_PER_STUBBLE = 0.4
STUBBLE_WINDOW_MM = 9.0
CHIN_THRESHOLD_FACTOR = 1.3
"""Beard shadow and dimples mottle the chin."""

COLOR_WEIGHTS = (1, 0, -1)
COLOR_RESOLUTION_RAMP = (4.0, 6.0)
"""In px/mm. Below it, JPEG stores color in blocks that are wider than a spot."""
MIN_COLOR_THRESHOLD = 0.003
COLOR_THRESHOLD_PER_GRAIN = 3.3
COLOR_THRESHOLD_PER_MOTTLE = 5.8
COLOR_THRESHOLD_PER_DOT = 0.1
COLOR_THRESHOLD_PER_SHADING = 0.25
DOT_WINDOW_MM = 1.7
HIDDEN_DEPTH_PER_MOTTLE = 5.5
GLINT_PENALTY = 2.5

FLAT_ZONES = (Zone.FOREHEAD, Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK)
"""The nose and the chin have hollows of the size and depth of a large spot."""
MAX_LARGE_SPOT_WIDTH_MM = 15
LARGE_DEPTH_RAMP = (0.08, 0.16)
SHINE_RAMP = (0.35, 0.55)


def map_dark_spots(zone: Zone, skin: SkinLayers, clear_weight: FloatArray) -> FloatArray:
    """Return from 0 to 1 how visibly each pixel belongs to a dark spot."""
    spots = _find_small_spots(zone, skin, clear_weight)
    if zone in FLAT_ZONES:
        spots = np.maximum(spots, clear_weight * _find_large_spots(skin))
    return spots


def _find_small_spots(zone: Zone, skin: SkinLayers, clear_weight: FloatArray) -> FloatArray:
    """Measure each blob in the channel where it stands out more.

    That is brightness on matte skin. Under glints it is red minus blue, where they cancel. Blood
    is not dark in that channel either, so it also shows a spot that touches a pimple.
    """
    shading = _compute_shading_gradient(skin)
    depth = clear_weight * skin.brightness.depth
    salience = depth / _compute_brightness_threshold(zone, skin)
    color_weight = float(np.interp(skin.image.source_pixels_per_mm, COLOR_RESOLUTION_RAMP, (0, 1)))
    if color_weight > 0:
        # With color to rely on, brightness is trusted less wherever there is reflection.
        salience /= 1 + color_weight * skin.reflection_share
        color = skin.mix_channel(COLOR_WEIGHTS, MELANIN_ABSORBANCE)
        color_depth = np.minimum(color.depth, _compute_max_pigment_depth(skin.brightness))
        color_salience = color_weight * color_depth / _compute_color_threshold(color, shading)
        depth = np.where(color_salience > salience, color_depth, depth)
        salience = np.maximum(salience, color_salience)
    visibility = compute_ramp(depth / (1 + shading / STEEP_SHADING), *DEPTH_RAMP)
    return fill_blobs(np.minimum(visibility, compute_ramp(salience, *SALIENCE_RAMP)), salience)


def _compute_max_pigment_depth(brightness: Channel) -> FloatArray:
    """Return the deepest spot that agrees with `brightness`, given how much glints can hide.

    Red minus blue exaggerates shading, and it is also low on a glint if the light is blue.
    """
    hidden_depth = HIDDEN_DEPTH_PER_MOTTLE * brightness.mottle
    return np.asarray(brightness.depth + hidden_depth - GLINT_PENALTY * brightness.height)


def _compute_brightness_threshold(zone: Zone, skin: SkinLayers) -> FloatArray:
    brightness = skin.brightness
    stubble = compute_local_mean(brightness.dot_depth, get_window_px(STUBBLE_WINDOW_MM))
    threshold: FloatArray = (
        MIN_BRIGHTNESS_THRESHOLD
        + THRESHOLD_PER_GRAIN * brightness.grain
        + THRESHOLD_PER_MOTTLE * brightness.mottle
        + THRESHOLD_PER_STUBBLE * stubble
    )
    return CHIN_THRESHOLD_FACTOR * threshold if zone is Zone.CHIN else threshold


def _compute_color_threshold(color: Channel, shading: FloatArray) -> FloatArray:
    dot_depth = compute_local_max(color.dot_depth, get_window_px(DOT_WINDOW_MM))
    threshold: FloatArray = (
        MIN_COLOR_THRESHOLD
        + COLOR_THRESHOLD_PER_GRAIN * color.grain
        + COLOR_THRESHOLD_PER_MOTTLE * color.mottle
        + COLOR_THRESHOLD_PER_DOT * dot_depth
        + COLOR_THRESHOLD_PER_SHADING * shading
    )
    return threshold


def _compute_shading_gradient(skin: SkinLayers) -> FloatArray:
    """Return contrast per mm. Where it is steep, as beside the nose, a hollow looks like a spot."""
    level = np.log(skin.diffuse_red)
    x_gradient = cv2.Sobel(level, -1, 1, 0, ksize=1, scale=PIXELS_PER_MM / 2)
    y_gradient = cv2.Sobel(level, -1, 0, 1, ksize=1, scale=PIXELS_PER_MM / 2)
    return cv2.magnitude(x_gradient, y_gradient)


def _find_large_spots(skin: SkinLayers) -> FloatArray:
    """Search the red channel, in which a flush barely shows, at 1 px/mm and away from shine."""
    red = compute_local_mean(skin.image.linear_rgb[..., 0], PIXELS_PER_MM)[MM_GRID]
    depth = compute_blob_depth(cv2.medianBlur(np.log(red), 5), MAX_LARGE_SPOT_WIDTH_MM)
    shine = compute_local_max(skin.reflection_share[MM_GRID], MAX_LARGE_SPOT_WIDTH_MM)
    spots = compute_ramp(depth, *LARGE_DEPTH_RAMP)
    spots *= 1 - compute_ramp(shine, *SHINE_RAMP)
    return cv2.resize(spots, skin.image.mask.shape[::-1])
