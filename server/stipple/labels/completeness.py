"""Looks for signs that a photo shows only a part of an ingredient list."""

import math
import re
from itertools import pairwise
from statistics import median

from stipple.ingredients.sections import has_heading
from stipple.labels.layout import Row
from stipple.labels.text_lines import TextLine

MIN_RELIABLE_CONFIDENCE = 0.85
# Rows this many times as far apart as usual have an undetected row between them.
MISSING_ROW_SPACING_RATIO = 1.75
# In line heights: a wider blank can hold a name that glare or a finger hides.
MAX_BLANK_WIDTH = 1.5
# Fewer rows can end at the same width by chance.
MIN_JUSTIFIED_ROW_COUNT = 3
ENTRY_SEPARATORS = (",", "•", "·")


def is_list_complete(rows: list[Row], text: str) -> bool:
    """Return whether `rows`, which read as `text`, hold a start, an end and all between."""
    lines = [line for row in rows for line in row]
    is_cut_off = text.endswith((",", "-", "/", "•")) or (
        lines[-1].is_at_bottom and "." not in text.splitlines()[-1]
    )
    return (
        has_heading(text)
        and not is_cut_off
        and not has_missing_row(rows)
        and not any(_has_blank(rows, index) for index in range(len(rows)))
        and all(
            line.confidence >= MIN_RELIABLE_CONFIDENCE and not line.is_clipped for line in lines
        )
    )


def has_missing_row(rows: list[Row]) -> bool:
    spacings = [upper[0].shape.measure_offset(lower[0].shape) for upper, lower in pairwise(rows)]
    return bool(spacings) and max(spacings) > MISSING_ROW_SPACING_RATIO * median(spacings)


def _has_blank(rows: list[Row], index: int) -> bool:
    """Return whether the row is blank where all adjacent rows have text.

    The blank that a barcode leaves is several rows high, and those of centered text are symmetric.
    """
    row, neighbors = rows[index], rows[max(index - 1, 0) : index] + rows[index + 1 : index + 2]
    if not neighbors:
        return False
    max_width = MAX_BLANK_WIDTH * max(line.shape.height for line in row)
    if any(
        _measure_blank(neighbors, first.shape.right, second.shape.left) > max_width
        for first, second in pairwise(row)
    ):
        return True
    end_blank = _measure_blank(neighbors, row[-1].shape.right, math.inf)
    if row[-1].is_followed_by_glare and not row[-1].text.endswith(".") and end_blank > max_width:
        return True
    if all(abs(_get_center(row) - _get_center(other)) < max_width / 2 for other in neighbors):
        return False
    if index > 0 and _measure_blank(neighbors, -math.inf, row[0].shape.left) > max_width:
        return True
    if index + 1 == len(rows) or end_blank <= max_width or not _is_wrapped(row):
        return False
    # Unless the text is justified, a row ends early if the next word is too long for it.
    next_width = _measure_unbreakable_start(rows, rows[index + 1][0])
    return end_blank > next_width or _is_justified(rows[:index] + rows[index + 1 : -1])


def _is_wrapped(row: Row) -> bool:
    """A heading, a sentence's end and a list with one name on each row end at any width."""
    text = " ".join(line.text for line in row)
    return any(separator in text for separator in ENTRY_SEPARATORS) and not text.endswith(
        (".", ":")
    )


def _is_justified(rows: list[Row]) -> bool:
    ends = [row[-1].shape.right for row in rows]
    return (
        len(rows) >= MIN_JUSTIFIED_ROW_COUNT
        and max(ends) - min(ends) < rows[0][-1].shape.height / 2
    )


def _measure_blank(neighbors: list[Row], left: float, right: float) -> float:
    """Return the least width that a row of `neighbors` covers between `left` and `right`."""
    return min(
        sum(max(min(line.shape.right, right) - max(line.shape.left, left), 0) for line in row)
        for row in neighbors
    )


def _get_center(row: Row) -> float:
    return (row[0].shape.left + row[-1].shape.right) / 2


def _measure_unbreakable_start(rows: list[Row], line: TextLine) -> float:
    """Return the width of the first word in `line`, with a separator and a space.

    Measures the whole first entry if none of `rows` breaks within an entry.
    """
    breaks_entries = any(row[-1].text[-1:].isalpha() for row in rows[1:-1])
    delimiters = "".join(ENTRY_SEPARATORS) + (" " if breaks_entries else "")
    # The comma of "1,2-Hexanediol" is no delimiter.
    start = re.split(rf"(?!(?<=\d),\d)[{delimiters}]", line.text)[0]
    return line.shape.length * (len(start) + 2) / max(len(line.text), 1)
