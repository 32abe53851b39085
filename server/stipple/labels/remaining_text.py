"""Accounts for the lines of a photo that the ingredient list does not include."""

import re
from typing import NamedTuple

from stipple.ingredients.prose import has_prose_word
from stipple.labels.ingredient_block import (
    LIST_SEPARATOR,
    MIN_READABLE_CONFIDENCE,
    IngredientBlock,
    has_ingredient_words,
)
from stipple.labels.layout import are_stacked, is_above
from stipple.labels.text_lines import TextLine
from stipple.labels.text_repair import repair_line

# The detector also marks symbols and the bars of a barcode, which read as a character or two.
_WORD = re.compile(r"[^\W\d_]{3,}")
# The number of an address, a batch or an amount. Those of "PEG-100" and "Red 4" do not match.
_CODE_OR_AMOUNT = re.compile(r"(?<![\d-])\d{3}|(?:^| )\d+ ?[^\W\d_]")


class RemainingText(NamedTuple):
    unread_texts: list[str]
    """Lines that may belong to the list."""
    other_texts: list[str]


def collect_remaining_text(lines: list[TextLine], block: IngredientBlock) -> RemainingText:
    remaining = RemainingText([], [])
    for line in _sort_downwards(lines):
        text = repair_line(line.text)
        is_in_list = line in block.lines and line.confidence >= MIN_READABLE_CONFIDENCE
        if is_in_list or not _WORD.search(text):
            continue
        is_unread = (
            line in block.lines
            or _is_within_list(line, block)
            or (not has_prose_word(text) and (_resembles_list(text) or _may_end_list(line, block)))
        )
        (remaining.unread_texts if is_unread else remaining.other_texts).append(text)
    return remaining


def collect_crosswise_text(lines: list[TextLine]) -> RemainingText:
    """Account for `lines` that run across the list, which may continue on a pack's side."""
    remaining = RemainingText([], [])
    for text in filter(_WORD.search, (repair_line(line.text) for line in _sort_downwards(lines))):
        is_unread = not has_prose_word(text) and _resembles_list(text)
        (remaining.unread_texts if is_unread else remaining.other_texts).append(text)
    return remaining


def _sort_downwards(lines: list[TextLine]) -> list[TextLine]:
    return sorted(lines, key=lambda line: line.shape.centerline[:, 1].mean())


def _resembles_list(text: str) -> bool:
    return bool(LIST_SEPARATOR.search(text)) and has_ingredient_words(text)


def _may_end_list(line: TextLine, block: IngredientBlock) -> bool:
    """A comma or a bullet that is misread as a full stop ends the list a row early."""
    last_line = block.lines[-1]
    is_next_row = are_stacked(last_line.shape, line.shape) and is_above([last_line], [line])
    return is_next_row and not line.text.startswith("*") and not _CODE_OR_AMOUNT.search(line.text)


def _is_within_list(line: TextLine, block: IngredientBlock) -> bool:
    return is_above(block.lines, [line]) and is_above([line], block.lines)
