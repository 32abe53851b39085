"""Picks the rows of the ingredient list out of all the text on a label."""

import re
from dataclasses import dataclass
from itertools import pairwise
from statistics import median

from stipple.ingredients.cleaning import clean_text
from stipple.ingredients.lexicon import is_lexicon_word, list_words
from stipple.ingredients.parser import parse_ingredient_list
from stipple.ingredients.prose import has_prose_word
from stipple.ingredients.reference import resolve_names
from stipple.ingredients.spelling import correct_words
from stipple.labels.headings import has_heading, repair_heading
from stipple.labels.layout import Row, arrange_rows, group_blocks
from stipple.labels.text_lines import TextLine

MIN_READABLE_CONFIDENCE = 0.6
MIN_RELIABLE_CONFIDENCE = 0.85
# Without a heading, fewer reference names than this are claims such as "Retinol + Niacinamide".
MIN_UNTITLED_NAME_COUNT = 4
MIN_INGREDIENT_WORD_LENGTH = 3
# Rows this many times as far apart as usual have an undetected row between them.
MISSING_ROW_SPACING_RATIO = 1.75


@dataclass(frozen=True)
class IngredientBlock:
    """`is_complete` means that nothing in the layout suggests unread text."""

    text: str
    lines: list[TextLine]
    is_complete: bool


def find_ingredient_block(lines: list[TextLine]) -> IngredientBlock | None:
    """Return the list, joining its parts if columns, folds or glare divide it."""
    candidates = (_select_list_rows(block) for block in group_blocks(lines))
    parts = [rows for rows in candidates if _is_list(_join_rows(rows))]
    if not parts:
        return None
    parts.sort(key=lambda rows: (not has_heading(_join_rows(rows)), _get_position(rows)))
    rows = [row for part in parts for row in part]
    return IngredientBlock(
        text=_join_rows(rows),
        lines=[line for row in rows for line in row],
        is_complete=all(map(_is_complete, parts)),
    )


def _get_position(rows: list[Row]) -> float:
    return float(rows[0][0].shape.centerline[0].sum())


def _join_rows(rows: list[Row]) -> str:
    row_texts = (
        " ".join(line.text for line in row if line.confidence >= MIN_READABLE_CONFIDENCE)
        for row in rows
    )
    return "\n".join(repair_heading(clean_text(text)) for text in row_texts if text)


def _is_list(text: str) -> bool:
    name_count = sum(
        any(entry.roles for entry in resolve_names(ingredient.printed_name))
        for ingredient in parse_ingredient_list(text)
    )
    return name_count >= (1 if has_heading(text) else MIN_UNTITLED_NAME_COUNT)


def _has_ingredient_words(text: str) -> bool:
    """Return whether at least half of the letters in `text` form ingredient words."""
    words = list_words(correct_words(text))
    letter_count = sum(
        len(word)
        for word in words
        if len(word) >= MIN_INGREDIENT_WORD_LENGTH and is_lexicon_word(word)
    )
    return 2 * letter_count >= sum(map(len, words)) > 0


def _select_list_rows(block: list[TextLine]) -> list[Row]:
    """Return the rows from the heading, or the first ingredient, to the end of the list."""
    rows = arrange_rows(_drop_other_columns(block))
    texts = [_join_rows([row]) for row in rows]
    list_indices = [
        index
        for index, text in enumerate(texts)
        if has_heading(text) or _has_ingredient_words(text)
    ]
    if not list_indices:
        return []
    start = next((index for index in list_indices if has_heading(texts[index])), list_indices[0])
    if _is_list("\n".join(texts[:start])):
        start = list_indices[0]
    end = list_indices[-1] + 1
    while end < len(rows) and _continues_list(texts[end - 1], texts[end]):
        end += 1
    return [_drop_side_text(row) for row in rows[start:end]]


def _continues_list(previous_text: str, text: str) -> bool:
    first_entry = re.split(r"[.,*]", text)[0]
    return (
        not previous_text.endswith(".")
        and not has_prose_word(first_entry)
        and (bool(list_words(first_entry)) or not text)
    )


def _drop_other_columns(block: list[TextLine]) -> list[TextLine]:
    """Drop a neighboring column that a line across both has tied to the list's block."""
    list_shapes = [line.shape for line in block if _has_ingredient_words(line.text)]
    return [
        line
        for line in block
        if has_heading(_join_rows([[line]]))
        or any(line.shape.measure_overlap(shape) > 0 for shape in list_shapes)
    ]


def _drop_side_text(row: Row) -> Row:
    """Drop the barcode digits and captions that the list flows around."""
    return [
        line
        for line in row
        if len(row) == 1
        or (has_heading(_join_rows([[line]])) and line is row[0])
        or _has_ingredient_words(line.text)
        or (re.search(r"[,•·-]", line.text) and not has_prose_word(line.text))
    ] or row


def _is_complete(rows: list[Row]) -> bool:
    text = _join_rows(rows)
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
