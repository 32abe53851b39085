"""Runs the small convolutional network that finds pimples. `npm run train:pimples` creates it."""

from functools import cache
from pathlib import Path

import cv2
import numpy as np
from onnxruntime import InferenceSession, SessionOptions

from stipple.analysis.face_image import PIXELS_PER_MM
from stipple.analysis.imaging import EPSILON, compute_local_mean, sample_map
from stipple.analysis.skin import Skin
from stipple.photos.arrays import FloatArray, Mask

MODEL_PATH = Path(__file__).with_suffix(".onnx")
INPUT_NAME = "features"
CELL_SIZE_PX = 4
CELL_CENTER_PX = 1
CELL_GRID = np.s_[CELL_CENTER_PX::CELL_SIZE_PX, CELL_CENTER_PX::CELL_SIZE_PX]
"""Selects the pixel of the color image at the center of each cell of the network's output."""
INPUT_SIZE_MULTIPLE = 4
"""The network halves the resolution twice."""
BASELINE_WINDOW_MM = 10
"""Twice the widest pimple."""
MIN_BASELINE_COVERAGE = 0.3
"""Where less of that window lies in a zone, the features fade to 0."""
FEATURE_WEIGHTS = np.array([(0, 10, 0), (30, -25, 0), (0, -27, 25)], np.float32)
"""On log R, G and B: lightness, redness and blueness, scaled so that a pimple gives about 3."""


def map_severities(skin: Skin) -> FloatArray:
    """Return a map on `CELL_GRID` that peaks on each pimple, and nears 1 on a clear, large one."""
    features = compute_features(skin)
    padding = [(0, -length % INPUT_SIZE_MULTIPLE) for length in features.shape[1:]]
    batch = np.pad(features, [(0, 0), *padding])[np.newaxis]
    (severities,) = load_pimple_network().run(None, {INPUT_NAME: batch})
    height, width = skin.bare_mask[CELL_GRID].shape
    return np.ascontiguousarray(severities[0, 0, :height, :width])


def sample_severities(severity_map: FloatArray, points: FloatArray) -> FloatArray:
    """Return the highest severity within one cell of each (x, y) of the color image."""
    nearby_maxima = cv2.dilate(severity_map, np.ones((3, 3), np.uint8))
    return sample_map(nearby_maxima, (points - CELL_CENTER_PX) / CELL_SIZE_PX + 0.5)


def compute_features(skin: Skin) -> FloatArray:
    """Return (3, height, width) contrasts to the nearby skin, at half the image's resolution."""
    is_in_zone = skin.image.zone_labels[::2, ::2] > 0
    weights = is_in_zone.astype(np.float32)
    window = BASELINE_WINDOW_MM * PIXELS_PER_MM / 2
    coverage = compute_local_mean(weights, window)
    features: FloatArray = np.tensordot(FEATURE_WEIGHTS, skin.log_color, axes=(1, 2))
    for feature in features:
        baseline = compute_local_mean(feature * weights, window)
        feature *= coverage
        feature -= baseline
    features /= np.maximum(coverage, MIN_BASELINE_COVERAGE)
    for index, slope in enumerate(_fit_color_slopes(features, is_in_zone), start=1):
        features[index] -= slope * features[0]
    return features


def _fit_color_slopes(features: FloatArray, mask: Mask) -> FloatArray:
    """Return the redness and the blueness that come with each unit of lightness in this photo.

    A tone curve that compresses red makes every freckle and shadow look inflamed.
    """
    samples = features[:, ::2, ::2].reshape(3, -1)
    # Cauchy weights keep hair and glints from deciding the fit.
    weighted_lightness = mask[::2, ::2].ravel() * samples[0] / (1 + samples[0] ** 2)
    return np.asarray(
        samples[1:] @ weighted_lightness / (samples[0] @ weighted_lightness + EPSILON)
    )


@cache
def load_pimple_network() -> InferenceSession:
    """Return a session that runs on the calling thread, and that threads can share."""
    options = SessionOptions()
    options.intra_op_num_threads = 1
    # The runtime would otherwise keep a memory plan for each input size.
    options.enable_mem_pattern = False
    return InferenceSession(MODEL_PATH, options, providers=["CPUExecutionProvider"])
