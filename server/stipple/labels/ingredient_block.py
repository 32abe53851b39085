"""Picks the rows of the ingredient list out of all the text on a label."""

import re
from dataclasses import dataclass
from functools import lru_cache

from stipple.ingredients.lexicon import is_lexicon_word, list_words
from stipple.ingredients.parser import parse_ingredient_list
from stipple.ingredients.prose import has_prose_word
from stipple.ingredients.reference import resolve_names
from stipple.ingredients.sections import has_heading
from stipple.ingredients.spelling import correct_words
from stipple.labels.completeness import is_list_complete
from stipple.labels.geometry import LineShape
from stipple.labels.layout import Row, arrange_rows, group_blocks
from stipple.labels.text_lines import TextLine
from stipple.labels.text_repair import COLORANT, repair_color_numbers, repair_hyphens, repair_line

MIN_READABLE_CONFIDENCE = 0.6
# Without a heading, fewer reference names than this are claims such as "Retinol + Niacinamide".
MIN_UNTITLED_NAME_COUNT = 4
MIN_INGREDIENT_WORD_LENGTH = 3

LIST_SEPARATOR = re.compile(r"[,•·]| - ")
_LIST_END = re.compile(r"(?<!\bno)(?<!\bext)(?<!denat)\.$", re.IGNORECASE)


@dataclass(frozen=True)
class IngredientBlock:
    """`is_complete` means that nothing in the layout suggests unread text."""

    text: str
    lines: list[TextLine]
    is_complete: bool


def find_ingredient_block(lines: list[TextLine]) -> IngredientBlock | None:
    """Return the list, joining its parts if a barcode, columns, folds or glare divide it."""
    text_lines = [line for line in lines if not line.text or repair_line(line.text)]
    candidates = list(filter(None, map(_select_list_rows, group_blocks(text_lines))))
    candidates.sort(key=lambda rows: (not has_heading(_join_rows(rows)), _get_position(rows)))
    parts: list[list[Row]] = []
    for candidate in candidates:
        text = _join_rows(candidate)
        if _is_list(text) or (parts and _is_short_part(_join_rows(parts[-1]), text)):
            parts.append(candidate)
    if not parts:
        return None
    rows = [row for part in parts for row in part]
    return IngredientBlock(
        text=_join_rows(rows),
        lines=[line for row in rows for line in row],
        is_complete=all(is_list_complete(part, _join_rows(part)) for part in parts),
    )


def _get_position(rows: list[Row]) -> float:
    return float(rows[0][0].shape.centerline[0].sum())


def _join_rows(rows: list[Row]) -> str:
    row_texts = (
        " ".join(line.text for line in row if line.confidence >= MIN_READABLE_CONFIDENCE)
        for row in rows
    )
    text = "\n".join(filter(None, map(repair_line, row_texts)))
    return repair_hyphens(repair_color_numbers(text))


def _is_short_part(previous_text: str, text: str) -> bool:
    """Return whether a few names continue a list that has no end yet."""
    is_separated = LIST_SEPARATOR.search(previous_text[-1:] + text) or COLORANT.search(text)
    return bool(is_separated) and not _LIST_END.search(previous_text) and not _is_prose(text)


def _is_prose(text: str) -> bool:
    return has_prose_word(COLORANT.sub("", text))


def _is_list(text: str) -> bool:
    name_count = sum(
        any(entry.roles for entry in resolve_names(ingredient.printed_name))
        for ingredient in parse_ingredient_list(text)
    )
    return name_count >= (1 if has_heading(text) else MIN_UNTITLED_NAME_COUNT)


@lru_cache(maxsize=512)
def has_ingredient_words(text: str) -> bool:
    """Return whether at least half of the letters in `text` form ingredient words."""
    if COLORANT.search(text):
        return True
    words = list_words(correct_words(text))
    letter_count = sum(
        len(word)
        for word in words
        if word == "ci" or (len(word) >= MIN_INGREDIENT_WORD_LENGTH and is_lexicon_word(word))
    )
    return 2 * letter_count >= sum(map(len, words)) > 0


def _is_list_text(text: str) -> bool:
    return has_heading(text) or has_ingredient_words(text)


def _select_list_rows(block: list[TextLine]) -> list[Row]:
    """Return the rows from the heading, or the first ingredient, to the end of the list."""
    rows = arrange_rows(_drop_other_columns(block))
    texts = [_join_rows([row]) for row in rows]
    list_indices = [index for index, text in enumerate(texts) if _is_list_text(text)]
    if not list_indices:
        return []
    start = _find_list_start(texts, list_indices)
    end = list_indices[-1] + 1
    while end < len(rows) and _continues_list(texts[end - 1], texts[end]):
        end += 1
    return [_drop_side_text(row) for row in rows[start:end]]


def _find_list_start(texts: list[str], list_indices: list[int]) -> int:
    """Skip prose that mentions ingredients, but not a list whose own heading is out of sight."""
    first_index = next(
        (index for index in list_indices if not any(map(_is_prose, texts[index : index + 2]))),
        list_indices[0],
    )
    heading_index = next((index for index in list_indices if has_heading(texts[index])), None)
    if heading_index is None or _is_list("\n".join(texts[first_index:heading_index])):
        return first_index
    return heading_index


def _continues_list(previous_text: str, text: str) -> bool:
    """Return whether an unfamiliar or unreadable row follows a list that has no end yet."""
    first_entry = re.split(r"[.,*]", text)[0]
    may_be_ingredient = bool(list_words(first_entry)) and not _is_prose(first_entry)
    # The number of a color, as in "Yellow No. 5" or "CI 77491, 77492", can fill the last row.
    is_number = bool(re.match(r"(?i:no\.? ?)?(?:\d{1,2}|\d{5})(?:[.,)]| ?\(|$)", text))
    return not _LIST_END.search(previous_text) and (may_be_ingredient or is_number or not text)


def _drop_other_columns(block: list[TextLine]) -> list[TextLine]:
    """Drop a neighboring column that a line across both has tied to the list's block."""
    list_lines = [line for line in block if _is_list_text(_join_rows([[line]]))]
    if not list_lines:
        return []
    longest_shape = max(list_lines, key=lambda line: len(line.text)).shape
    column = [line.shape for line in list_lines if _shares_column(line.shape, longest_shape)]
    return [
        line
        for line in block
        if has_heading(line.text) or any(_shares_column(line.shape, shape) for shape in column)
    ]


def _shares_column(first: LineShape, second: LineShape) -> bool:
    return first.measure_overlap(second) > min(first.length, second.length) / 3


def _drop_side_text(row: Row) -> Row:
    """Drop the barcode digits and captions that the list flows around."""
    if has_heading(_join_rows([row])):
        return row
    list_lines = [
        line
        for line in row
        if has_ingredient_words(repair_line(line.text))
        or (re.search(r"[,•·-]", line.text) and not has_prose_word(line.text))
    ]
    return list_lines or row
