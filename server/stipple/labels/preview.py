"""Locates the text in a reduced copy of a photo, and finds the directions in which it runs."""

import math
from collections.abc import Iterator

import cv2
import numpy as np

from stipple.labels.geometry import LineShape, cut_sample, estimate_small_print_height
from stipple.labels.ocr_models import OcrModels
from stipple.labels.tracing import trace_lines
from stipple.photos.arrays import ByteImage

PREVIEW_SCALE = 0.4
MIN_PIXEL_COUNT = 250_000
COARSE_PIXEL_COUNT = 700_000
FINE_PIXEL_COUNT = 1_600_000
MAX_PREVIEW_SIDE = 2400
# The detector misses or merges lines that are less high than this in the preview.
MIN_COARSE_LINE_HEIGHT = 9
# A mark across the main direction is a symbol or a part of a barcode if it is shorter than a word,
# or if all such marks together are shorter than a line.
MIN_WORD_CHARACTER_COUNT = 5
MIN_LINE_CHARACTER_COUNT = 12
ORIENTATION_SAMPLE_COUNT = 3


def detect_previews(models: OcrModels, bgr_image: ByteImage) -> Iterator[list[LineShape]]:
    """Yield the lines of a coarse preview if its print is large enough, then of a fine one."""
    coarse_scale = _choose_scale(bgr_image, COARSE_PIXEL_COUNT)
    fine_scale = _choose_scale(bgr_image, FINE_PIXEL_COUNT)
    if coarse_scale < fine_scale:
        shapes = _detect_lines(models, bgr_image, coarse_scale)
        if shapes and estimate_small_print_height(shapes) * coarse_scale >= MIN_COARSE_LINE_HEIGHT:
            yield shapes
    yield _detect_lines(models, bgr_image, fine_scale)


def _choose_scale(image: ByteImage, max_pixel_count: int) -> float:
    pixel_count = image.shape[0] * image.shape[1]
    preview_pixel_count = np.clip(pixel_count * PREVIEW_SCALE**2, MIN_PIXEL_COUNT, max_pixel_count)
    return min(math.sqrt(preview_pixel_count / pixel_count), MAX_PREVIEW_SIDE / max(image.shape))


def _detect_lines(models: OcrModels, image: ByteImage, scale: float) -> list[LineShape]:
    shapes = trace_lines(models.detect_text(image, scale, scale))
    return [shape.scale(1 / scale, 1 / scale) for shape in shapes]


def group_by_direction(shapes: list[LineShape]) -> list[list[LineShape]]:
    """Return the main text, then any lines that are printed across it, as on a pack's side."""
    axis = _find_axis(shapes)
    crosswise_shapes = [
        shape
        for shape in shapes
        if math.cos(2 * (shape.angle - axis)) < 0
        and shape.character_count >= MIN_WORD_CHARACTER_COUNT
    ]
    if sum(shape.character_count for shape in crosswise_shapes) < MIN_LINE_CHARACTER_COUNT:
        crosswise_shapes = []
    main_shapes = [shape for shape in shapes if shape not in crosswise_shapes]
    return [group for group in (main_shapes, crosswise_shapes) if group]


def _find_axis(shapes: list[LineShape]) -> float:
    # Doubling the angles makes opposite directions add up instead of cancelling.
    vectors = (shape.character_count**2 * np.exp(2j * shape.angle) for shape in shapes)
    return float(np.angle(sum(vectors))) / 2


def find_reading_direction(models: OcrModels, image: ByteImage, shapes: list[LineShape]) -> float:
    """Read samples both ways along the lines' mean axis, and return the more legible angle."""
    axis = _find_axis(shapes)
    samples = sorted(
        shapes, key=lambda shape: shape.character_count * math.cos(shape.angle - axis) ** 2
    )[-ORIENTATION_SAMPLE_COUNT:]
    strips = [
        cut_sample(image, shape if math.cos(shape.angle - axis) > 0 else shape.reverse())
        for shape in samples
    ]
    rotated_strips = [cv2.rotate(strip, cv2.ROTATE_180) for strip in strips]
    legibility_scores = [
        len(text) * confidence**4
        for text, confidence in models.recognize_strips([*strips, *rotated_strips])
    ]
    is_forward = sum(legibility_scores[: len(strips)]) >= sum(legibility_scores[len(strips) :])
    return axis if is_forward else axis + math.pi
