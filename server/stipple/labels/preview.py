"""Locates the text in a reduced copy of a photo."""

import math
from collections.abc import Iterator

import cv2
import numpy as np

from stipple.labels.geometry import LineShape, estimate_small_print_height, resize_image
from stipple.labels.ocr_models import OcrModels
from stipple.labels.tracing import TEXT_PROBABILITY_THRESHOLD, trace_lines
from stipple.photos.arrays import ByteImage, FloatArray, Mask

PREVIEW_SCALE = 0.4
MIN_PIXEL_COUNT = 250_000
COARSE_PIXEL_COUNT = 700_000
FINE_PIXEL_COUNT = 1_600_000
MAX_PREVIEW_SIDE = 2400
# The detector misses or merges lines that are less high than this in the preview.
MIN_COARSE_LINE_HEIGHT = 9
# Over 45 degrees, so that a diagonal line is taken from both maps and never from neither.
MAX_AXIS_DEVIATION = math.radians(50)
# The range of levels, from 0 to 255, that even faint print has within the window.
MIN_CONTRAST = 8
CONTRAST_WINDOW = np.ones((15, 15), np.uint8)


def detect_previews(models: OcrModels, image: ByteImage) -> Iterator[list[LineShape]]:
    """Yield the lines of a coarse preview if its print is large enough, then of a fine one."""
    coarse_scale = _choose_scale(image, COARSE_PIXEL_COUNT)
    fine_scale = _choose_scale(image, FINE_PIXEL_COUNT)
    if coarse_scale < fine_scale:
        shapes = _detect_lines(models, image, coarse_scale)
        if shapes and estimate_small_print_height(shapes) * coarse_scale >= MIN_COARSE_LINE_HEIGHT:
            yield shapes
    yield _detect_lines(models, image, fine_scale)


def _choose_scale(image: ByteImage, max_pixel_count: int) -> float:
    pixel_count = image.shape[0] * image.shape[1]
    preview_pixel_count = np.clip(pixel_count * PREVIEW_SCALE**2, MIN_PIXEL_COUNT, max_pixel_count)
    return min(math.sqrt(preview_pixel_count / pixel_count), MAX_PREVIEW_SIDE / max(image.shape))


def _detect_lines(models: OcrModels, image: ByteImage, scale: float) -> list[LineShape]:
    """The detector misses vertical lines, so it also sees the preview after a quarter turn."""
    preview = resize_image(image, scale, scale)
    rotated_preview = cv2.rotate(preview, cv2.ROTATE_90_CLOCKWISE)
    has_contrast = _mask_contrast(preview)
    horizontal_map = has_contrast * models.detect_text(preview)
    vertical_map = has_contrast * np.rot90(models.detect_text(rotated_preview))
    shapes = [
        *_select_lines(horizontal_map, vertical_map, axis=0),
        *_select_lines(vertical_map, horizontal_map, axis=math.pi / 2),
    ]
    return [shape.scale(1 / scale, 1 / scale) for shape in shapes]


def _mask_contrast(image: ByteImage) -> Mask:
    """Exclude the plain areas, in which the detector marks lines that do not exist."""
    level_ranges = cv2.morphologyEx(image, cv2.MORPH_GRADIENT, CONTRAST_WINDOW)
    return np.asarray(cv2.cvtColor(level_ranges, cv2.COLOR_RGB2GRAY) >= MIN_CONTRAST)


def _select_lines(
    probability_map: FloatArray, other_map: FloatArray, axis: float
) -> Iterator[LineShape]:
    """Yield the lines that run along the angle `axis`, and those that `other_map` lacks."""
    height, width = other_map.shape
    for shape in trace_lines(probability_map):
        x, y = np.clip(shape.centerline, 0, (width - 1, height - 1)).astype(int).T
        is_in_other_map = other_map[y, x].max() > TEXT_PROBABILITY_THRESHOLD
        if abs(math.cos(shape.angle - axis)) > math.cos(MAX_AXIS_DEVIATION) or not is_in_other_map:
            yield shape
