"""Finds and recognizes the lines of text in an upright view of a photo."""

import math
from dataclasses import dataclass

from stipple.labels.ctc import Recognition
from stipple.labels.geometry import LineShape, resize_image
from stipple.labels.glare import is_followed_by_glare
from stipple.labels.inference import ModelSize
from stipple.labels.ocr_models import OcrModels
from stipple.labels.recognition import recognize_lines
from stipple.labels.tracing import trace_upright_lines
from stipple.labels.upright_view import UprightView

# Line heights in the detector's input: it separates tightly set lines best at the target, and
# starts to lose them below the minimum.
TARGET_LINE_HEIGHT = 42
MIN_LINE_HEIGHT = 18
# The input grows beyond the preferred pixel count only to reach `MIN_LINE_HEIGHT`.
PREFERRED_PIXEL_COUNT = 1_300_000
MAX_PIXEL_COUNT = 4_000_000
# The detector follows condensed type better when its letters are less tall.
VERTICAL_SCALE_RATIO = 0.8
MAX_LINE_COUNT = 120


@dataclass(frozen=True)
class ReadingOptions:
    detector_size: ModelSize
    max_refined_width: int
    """The strip columns that the small recognizer may read, which bounds its time."""


FIRST_READING = ReadingOptions("tiny", max_refined_width=6000)
SECOND_READING = ReadingOptions("small", max_refined_width=20_000)


@dataclass(frozen=True, eq=False)
class TextLine:
    """`shape` is in coordinates in which the text is upright.

    `is_clipped` means that the line runs out of the view, and `is_at_bottom` that the view has
    no room for another line below it.
    """

    text: str
    confidence: float
    shape: LineShape
    is_clipped: bool = False
    is_at_bottom: bool = False
    is_followed_by_glare: bool = False


def read_text_lines(
    models: OcrModels, view: UprightView, options: ReadingOptions, widening: float = 1
) -> list[TextLine]:
    """Return the horizontal lines of `view`, unreadable ones included.

    Both models see `view` widened by the factor `widening`.
    """
    shapes = sorted(
        _detect_lines(models, view, options.detector_size, widening),
        key=lambda shape: -shape.length,
    )[:MAX_LINE_COUNT]
    recognitions = recognize_lines(models, view.image, shapes, widening, options.max_refined_width)
    return [
        _build_line(view, shape, recognition)
        for shape, recognition in zip(shapes, recognitions, strict=True)
    ]


def _detect_lines(
    models: OcrModels, view: UprightView, detector_size: ModelSize, widening: float
) -> list[LineShape]:
    scale_x = _choose_scale(view)
    scale_y = scale_x * VERTICAL_SCALE_RATIO
    scale_x *= widening
    probability_map = models.detect_text(resize_image(view.image, scale_x, scale_y), detector_size)
    shapes = trace_upright_lines(probability_map, line_height=view.small_print_height * scale_y)
    return [shape.scale(1 / scale_x, 1 / scale_y) for shape in shapes]


def _choose_scale(view: UprightView) -> float:
    pixel_count = view.image.shape[0] * view.image.shape[1]
    preferred_scale = math.sqrt(PREFERRED_PIXEL_COUNT / pixel_count)
    return min(
        max(preferred_scale, MIN_LINE_HEIGHT / view.small_print_height),
        TARGET_LINE_HEIGHT / view.small_print_height,
        math.sqrt(MAX_PIXEL_COUNT / pixel_count),
    )


def _build_line(view: UprightView, shape: LineShape, recognition: Recognition) -> TextLine:
    middle_x = (shape.left + shape.right) / 2
    # A shape extends beyond its first and last character.
    inner_xs = (shape.left + shape.height / 4, shape.right - shape.height / 4)
    return TextLine(
        recognition.text,
        recognition.confidence,
        shape,
        is_clipped=not all(view.shows_point(x, shape.get_y(x)) for x in inner_xs),
        is_at_bottom=not view.shows_point(middle_x, shape.get_y(middle_x) + shape.height),
        is_followed_by_glare=is_followed_by_glare(view.image, shape),
    )
