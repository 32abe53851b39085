"""Reads the product name and the brand from the prominent lines of a label."""

import re
from statistics import median
from typing import NamedTuple

from stipple.ingredients.lexicon import list_words
from stipple.ingredients.normalization import normalize_name
from stipple.labels.layout import arrange_rows
from stipple.labels.text_lines import TextLine

MIN_CONFIDENCE = 0.85
MAX_TITLE_WORD_COUNT = 7
MAX_NAME_LINE_COUNT = 4
# Heights relative to the list's lines, to the tallest line, and to another line of the same title.
MIN_HEIGHT_OVER_LIST = 1.1
MIN_HEIGHT_OF_TALLEST = 0.3
MIN_HEIGHT_WITHIN_TITLE = 0.85
MAX_TITLE_LINE_SPACING = 1.25

_PRODUCT_TYPE = re.compile(
    r"\b(ampoule|balm|baume|butter|cleanser|cleansing|concentrate|conditioner|\w*cream|\w*creme"
    r"|crema|deodorant|drops|emulsion|essence|exfoliant|exfoliator|fluide?|foam|foundation|\w*gel"
    r"|huile|lait|\w*lotion|maske?|masque|milk|mist|moisturi[sz]er|mousse|oil|ointment|pads|peel"
    r"|peeling|primer|scrub|serum|shampoo|soap|solution|spray|sunscreen|toner|tonic|treatment|wash"
    r"|water)\b"
)
_NOT_A_TITLE = re.compile(
    r"\d ?(ml|g|oz|fl)\b|www\.|[,:]|\w{4}\.$"
    r"|^(for|with|new|directions?|warnings?|caution|how to use|drug facts|made in)\b",
    re.IGNORECASE,
)


class ProductIdentity(NamedTuple):
    product_name: str | None
    brand: str | None


def find_product_identity(lines: list[TextLine], list_lines: list[TextLine]) -> ProductIdentity:
    """Take the title that names a product type as the name, and the topmost other as the brand.

    `list_lines` are the lines of the ingredient list, if the photo shows one.
    """
    titles = _group_titles(_select_prominent_lines(lines, list_lines))
    typed_titles = [title for title in titles if _PRODUCT_TYPE.search(normalize_name(_join(title)))]
    if typed_titles:
        name = max(typed_titles, key=_get_height)
    elif titles and not list_lines:
        name = max(titles[1:] or titles, key=_get_height)
    else:
        return ProductIdentity(None, None)
    name_index = titles.index(name)
    if name_index == 0:
        taller_titles = [title for title in titles if _get_height(title) > _get_height(name)]
        return ProductIdentity(_join(name), _join(taller_titles[0]) if taller_titles else None)
    # A range name between the brand and the product type belongs to the product name.
    name_lines = [line for title in titles[1 : name_index + 1] for line in title]
    return ProductIdentity(_join(name_lines[-MAX_NAME_LINE_COUNT:]), _join(titles[0]))


def _select_prominent_lines(lines: list[TextLine], list_lines: list[TextLine]) -> list[TextLine]:
    candidates = [
        line
        for line in lines
        if line not in list_lines
        and line.confidence >= MIN_CONFIDENCE
        and 0 < len(list_words(line.text)) <= MAX_TITLE_WORD_COUNT
        and not _NOT_A_TITLE.search(line.text)
    ]
    if not candidates:
        return []
    min_height = MIN_HEIGHT_OF_TALLEST * _get_height(candidates)
    if list_lines:
        list_height = median(line.shape.height for line in list_lines)
        min_height = max(min_height, MIN_HEIGHT_OVER_LIST * list_height)
    return [line for line in candidates if line.shape.height >= min_height]


def _group_titles(lines: list[TextLine]) -> list[list[TextLine]]:
    """Group consecutive lines that are close together and of similar height."""
    titles: list[list[TextLine]] = []
    for row in arrange_rows(lines):
        if titles and _continues_title(titles[-1][-1], row[0]):
            titles[-1].extend(row)
        else:
            titles.append(row)
    return titles


def _continues_title(previous: TextLine, line: TextLine) -> bool:
    smaller_height, larger_height = sorted((previous.shape.height, line.shape.height))
    return (
        smaller_height >= MIN_HEIGHT_WITHIN_TITLE * larger_height
        and previous.shape.measure_offset(line.shape) <= MAX_TITLE_LINE_SPACING * larger_height
    )


def _get_height(lines: list[TextLine]) -> float:
    return max(line.shape.height for line in lines)


def _join(lines: list[TextLine]) -> str:
    return " ".join(line.text.strip("®™ ") for line in lines)
