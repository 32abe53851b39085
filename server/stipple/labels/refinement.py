"""Runs the small recognizer on the words that the tiny one may have misread."""

from bisect import bisect
from itertools import accumulate
from typing import NamedTuple

from stipple.labels.ctc import Recognition
from stipple.labels.ocr_models import OcrModels
from stipple.labels.word_spans import Span, find_uncertain_spans, replace_span
from stipple.photos.arrays import ByteImage

# The columns on each side of a span that the recognizer also sees.
CONTEXT_WIDTH = 40
# A line below this confidence is more often a barcode or a logo than text.
MIN_TEXT_CONFIDENCE = 0.7


class Candidate(NamedTuple):
    line_index: int
    span: Span

    @property
    def columns(self) -> slice:
        left, right = round(self.span.left), round(self.span.right)
        return slice(max(left - CONTEXT_WIDTH, 0), right + CONTEXT_WIDTH)


def refine_recognitions(
    models: OcrModels,
    strips: list[ByteImage],
    recognitions: list[Recognition],
    max_total_width: int,
) -> list[Recognition]:
    """Return the `recognitions` of `strips`, with their most uncertain spans recognized again.

    Spans beyond `max_total_width` columns keep their text and their low confidence.
    """
    candidates = _rank_candidates(strips, recognitions)
    crops = [strips[candidate.line_index][:, candidate.columns] for candidate in candidates]
    crop_count = bisect(list(accumulate(crop.shape[1] for crop in crops)), max_total_width)
    results = models.recognize_strips(crops[:crop_count], "small")
    refined = list(recognitions)
    for candidate, result in zip(candidates[:crop_count], results, strict=True):
        line_index, span = candidate
        offset = candidate.columns.start
        characters = [character._replace(x=character.x + offset) for character in result.characters]
        refined[line_index] = replace_span(refined[line_index], span, characters)
    return refined


def _rank_candidates(strips: list[ByteImage], recognitions: list[Recognition]) -> list[Candidate]:
    candidates = (
        Candidate(line_index, span)
        for line_index, recognition in enumerate(recognitions)
        for span in find_uncertain_spans(recognition, strips[line_index].shape[1])
    )
    return sorted(
        candidates,
        key=lambda candidate: (
            recognitions[candidate.line_index].confidence < MIN_TEXT_CONFIDENCE,
            -candidate.span.error_score,
        ),
    )
