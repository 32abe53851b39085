"""Recognizes lines in the narrowest strips that keep their letters. Time grows with width."""

from functools import partial
from heapq import nlargest
from statistics import fmean

from stipple.labels.ctc import Recognition
from stipple.labels.geometry import SAMPLE_STRETCH, LineShape, cut_sample, straighten_line
from stipple.labels.ocr_models import OcrModels
from stipple.labels.refinement import refine_recognitions
from stipple.photos.arrays import ByteImage

# Mean character widths in a strip. The recognizer drops narrow letters below the minimum.
CHARACTER_WIDTH = 17
MIN_CHARACTER_WIDTH = 12
WIDTH_SAMPLE_COUNT = 3
MIN_SAMPLE_CONFIDENCE = 0.85
MIN_STRETCH = 0.5
# In line heights. The detector often ends a line before its last comma or bullet.
END_EXTENSION = 0.3


def recognize_lines(
    models: OcrModels,
    image: ByteImage,
    shapes: list[LineShape],
    widening: float,
    max_refined_width: int,
) -> list[Recognition]:
    """Recognize `shapes` at one stretch, then widen and repeat those set in narrower type."""
    stretch = widening * _choose_stretch(models, image, shapes)
    extended_shapes = (shape.extend(END_EXTENSION * shape.height) for shape in shapes)
    strips = _straighten_lines(models, image, dict.fromkeys(extended_shapes, stretch))
    recognitions = dict(zip(strips, models.recognize_strips(strips.values()), strict=True))
    wider_stretches = {
        shape: stretch * CHARACTER_WIDTH / width
        for shape, recognition in recognitions.items()
        if recognition.text
        and (width := strips[shape].shape[1] / len(recognition.text)) < MIN_CHARACTER_WIDTH
    }
    wider_strips = _straighten_lines(models, image, wider_stretches)
    strips.update(wider_strips)
    corrections = models.recognize_strips(wider_strips.values())
    recognitions.update(zip(wider_strips, corrections, strict=True))
    return refine_recognitions(
        models, list(strips.values()), list(recognitions.values()), max_refined_width
    )


def _straighten_lines(
    models: OcrModels, image: ByteImage, stretches: dict[LineShape, float]
) -> dict[LineShape, ByteImage]:
    strips = models.executor.map(partial(straighten_line, image), stretches, stretches.values())
    return dict(zip(stretches, strips, strict=True))


def _choose_stretch(models: OcrModels, image: ByteImage, shapes: list[LineShape]) -> float:
    """Return the factor that gives the longest lines' characters `CHARACTER_WIDTH` pixels."""
    longest_shapes = nlargest(WIDTH_SAMPLE_COUNT, shapes, lambda shape: shape.character_count)
    samples = [cut_sample(image, shape) for shape in longest_shapes]
    recognitions = models.recognize_strips(samples)
    character_widths = [
        sample.shape[1] / len(recognition.text)
        for sample, recognition in zip(samples, recognitions, strict=True)
        if recognition.text and recognition.confidence >= MIN_SAMPLE_CONFIDENCE
    ]
    character_width = fmean(character_widths or [CHARACTER_WIDTH])
    return max(SAMPLE_STRETCH * CHARACTER_WIDTH / character_width, MIN_STRETCH)
