"""Looks for signs that a photo shows only a part of an ingredient list."""

from itertools import pairwise
from statistics import median

from stipple.ingredients.sections import has_heading
from stipple.labels.layout import Row

MIN_RELIABLE_CONFIDENCE = 0.85
# Rows this many times as far apart as usual have an undetected row between them.
MISSING_ROW_SPACING_RATIO = 1.75


def is_list_complete(rows: list[Row], text: str) -> bool:
    """Return whether `rows`, which read as `text`, hold a start, an end and all between."""
    lines = [line for row in rows for line in row]
    is_cut_off = text.endswith((",", "-", "/", "•")) or (
        lines[-1].is_at_bottom and "." not in text.splitlines()[-1]
    )
    return (
        has_heading(text)
        and not is_cut_off
        and not _has_missing_row(rows)
        and all(
            line.confidence >= MIN_RELIABLE_CONFIDENCE and not line.is_clipped for line in lines
        )
    )


def _has_missing_row(rows: list[Row]) -> bool:
    spacings = [upper[0].shape.measure_offset(lower[0].shape) for upper, lower in pairwise(rows)]
    return bool(spacings) and max(spacings) > MISSING_ROW_SPACING_RATIO * median(spacings)
