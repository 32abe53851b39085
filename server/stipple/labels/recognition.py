"""Recognizes lines in the narrowest strips that keep their letters. Time grows with width."""

from heapq import nlargest
from statistics import fmean

from stipple.labels.geometry import SAMPLE_STRETCH, LineShape, cut_sample, straighten_line
from stipple.labels.ocr_models import OcrModels, Recognition
from stipple.photos.arrays import ByteImage

# Mean character widths in a strip. The recognizer drops narrow letters below the minimum.
CHARACTER_WIDTH = 17
MIN_CHARACTER_WIDTH = 12
WIDTH_SAMPLE_COUNT = 3
MIN_SAMPLE_CONFIDENCE = 0.85
MIN_STRETCH = 0.5


def recognize_lines(
    models: OcrModels, image: ByteImage, shapes: list[LineShape], widening: float
) -> list[Recognition]:
    """Recognize `shapes` at one stretch, then widen and repeat those set in narrower type."""
    stretch = widening * _choose_stretch(models, image, shapes)
    strips = (straighten_line(image, shape, stretch) for shape in shapes)
    recognitions = dict(zip(shapes, models.recognize_strips(strips), strict=True))
    wider_strips = {
        shape: straighten_line(image, shape, stretch * CHARACTER_WIDTH / width)
        for shape, (text, _) in recognitions.items()
        if text and (width := shape.measure_strip_width(stretch) / len(text)) < MIN_CHARACTER_WIDTH
    }
    corrections = models.recognize_strips(wider_strips.values())
    recognitions.update(zip(wider_strips, corrections, strict=True))
    return list(recognitions.values())


def _choose_stretch(models: OcrModels, image: ByteImage, shapes: list[LineShape]) -> float:
    """Return the factor that gives the longest lines' characters `CHARACTER_WIDTH` pixels."""
    longest_shapes = nlargest(WIDTH_SAMPLE_COUNT, shapes, lambda shape: shape.character_count)
    samples = [cut_sample(image, shape) for shape in longest_shapes]
    recognitions = models.recognize_strips(samples)
    character_widths = [
        sample.shape[1] / len(text)
        for sample, (text, confidence) in zip(samples, recognitions, strict=True)
        if text and confidence >= MIN_SAMPLE_CONFIDENCE
    ]
    character_width = fmean(character_widths or [CHARACTER_WIDTH])
    return max(SAMPLE_STRETCH * CHARACTER_WIDTH / character_width, MIN_STRETCH)
