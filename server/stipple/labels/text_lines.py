"""Finds and recognizes the lines of text in an upright view of a photo."""

import math
from dataclasses import dataclass

import cv2

from stipple.labels.geometry import LineShape, straighten_line
from stipple.labels.ocr_models import OcrModels
from stipple.labels.tracing import trace_upright_lines
from stipple.labels.upright_view import UprightView

# The line height, in pixels, at which the detector separates tightly set lines best.
TARGET_LINE_HEIGHT = 42
MAX_DETECTION_PIXEL_COUNT = 1_300_000
COARSE_SCALE_RATIO = 0.55
MAX_LINE_COUNT = 120


@dataclass(frozen=True, eq=False)
class TextLine:
    """`shape` is in coordinates in which the text is upright.

    `is_clipped` means that the line runs out of the photo, and `is_at_bottom` that the photo has
    no room for another line below it.
    """

    text: str
    confidence: float
    shape: LineShape
    is_clipped: bool = False
    is_at_bottom: bool = False


def read_text_lines(models: OcrModels, view: UprightView) -> list[TextLine]:
    """Return the horizontal lines of `view`, unreadable ones included."""
    shapes = sorted(_detect_lines(models, view), key=lambda shape: -shape.length)
    return [_recognize_line(models, view, shape) for shape in shapes[:MAX_LINE_COUNT]]


def _detect_lines(models: OcrModels, view: UprightView) -> list[LineShape]:
    """Average two scales, because the detector leaves gaps in curved lines at any single one."""
    scale = min(
        TARGET_LINE_HEIGHT / view.small_print_height,
        math.sqrt(MAX_DETECTION_PIXEL_COUNT / (view.image.shape[0] * view.image.shape[1])),
    )
    fine_map = models.detect_text(view.image, scale)
    coarse_map = models.detect_text(view.image, scale * COARSE_SCALE_RATIO)
    mean_map = (fine_map + cv2.resize(coarse_map, fine_map.shape[::-1])) / 2
    return [shape.scale(1 / scale) for shape in trace_upright_lines(mean_map)]


def _recognize_line(models: OcrModels, view: UprightView, shape: LineShape) -> TextLine:
    text, confidence = models.recognize_strip(straighten_line(view.image, shape))
    middle_x = (shape.left + shape.right) / 2
    # A shape extends beyond its first and last character.
    inner_xs = (shape.left + shape.height / 4, shape.right - shape.height / 4)
    return TextLine(
        text,
        confidence,
        shape,
        is_clipped=not all(view.is_in_photo(x, shape.get_y(x)) for x in inner_xs),
        is_at_bottom=not view.is_in_photo(middle_x, shape.get_y(middle_x) + shape.height),
    )
