"""Parser stage: separates names that were printed or read with no separator between them."""

import re
from dataclasses import dataclass
from functools import cache

from stipple.ingredients.brackets import mask_brackets, remove_bracketed_text
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.reference_table import (
    ReferenceIngredient,
    get_reference_ingredient,
    load_reference,
)

MAX_NAME_TOKEN_COUNT = 10
# This many different reference names in one entry show that it is a list, whatever is between them.
MIN_LIST_NAME_COUNT = 3

# A word, with the brackets and the percentage that follow it.
_TOKEN = re.compile(r"[^\s/\x00-]+(?: ?\x00+| [\d.,]+ ?%)*")
_PERCENTAGE = re.compile(r"[\d.,]+ ?%")
_COMPOUND_ENDING = re.compile(r"(polymer|ferment|filtrate|esters?)$", re.IGNORECASE)


@dataclass(frozen=True)
class _Segment:
    start: int
    end: int
    reference: ReferenceIngredient | None


def split_run_on_entry(entry: str) -> list[str]:
    """Split "Parfum Limonene" in two. An entry that may be a single name is returned whole."""
    segments = _find_segments(entry)
    references = {segment.reference for segment in segments}
    is_fully_known = None not in references
    is_list = len(references - {None}) >= MIN_LIST_NAME_COUNT and not _COMPOUND_ENDING.search(entry)
    if len(segments) < 2 or not (is_fully_known or is_list):
        return [entry]
    is_slash_separated = is_list and entry.count("/") >= len(segments) - 1
    names = [entry[: segments[0].end]]
    for previous, segment in zip(segments, segments[1:], strict=False):
        name = entry[segment.start : segment.end]
        follows_slash = "/" in entry[previous.end : segment.start]
        if segment.reference == previous.reference or (follows_slash and not is_slash_separated):
            names[-1] += (entry[previous.end : segment.start] if follows_slash else "/") + name
        else:
            names.append(name)
    return names


def _find_segments(entry: str) -> list[_Segment]:
    """Cover `entry` from the left with the longest reference names and the gaps between them."""
    tokens = [token.span() for token in _TOKEN.finditer(mask_brackets(entry))]
    segments: list[_Segment] = []
    for index, (start, end) in enumerate(tokens):
        if segments and start < segments[-1].end:
            continue
        segment = _match_longest_name(entry, tokens[index : index + MAX_NAME_TOKEN_COUNT])
        is_generic = segment.end == end and normalize_name(entry[start:end]) in _load_last_words()
        if segments and not segments[-1].reference and (is_generic or not segment.reference):
            segments[-1] = _Segment(segments[-1].start, end, None)
        else:
            segments.append(segment)
    return segments


def _match_longest_name(entry: str, tokens: list[tuple[int, int]]) -> _Segment:
    start = tokens[0][0]
    for _, end in reversed(tokens):
        name = _PERCENTAGE.sub("", remove_bracketed_text(entry[start:end]))
        if reference := get_reference_ingredient(name):
            return _Segment(start, end, reference)
    return _Segment(*tokens[0], None)


@cache
def _load_last_words() -> frozenset[str]:
    """Return the words that end longer names, such as "water" and "alcohol"."""
    names = (normalize_name(ingredient.inci_name).split() for ingredient in load_reference())
    return frozenset(words[-1] for words in names if len(words) > 1)
