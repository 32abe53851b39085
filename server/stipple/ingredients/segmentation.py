"""Parser stage: uses the reference to repair missing and stray separators."""

import re
from dataclasses import dataclass
from functools import cache, lru_cache
from itertools import pairwise

from stipple.ingredients.brackets import mask_brackets, remove_bracketed_text
from stipple.ingredients.lexicon import list_words, load_lexicon
from stipple.ingredients.normalization import make_lookup_key, normalize_name
from stipple.ingredients.reference import find_reference_ingredient
from stipple.ingredients.reference_table import (
    ReferenceIngredient,
    get_reference_ingredient,
    is_reference_prefix,
    load_reference,
)
from stipple.ingredients.spelling import correct_spelling

MAX_NAME_TOKEN_COUNT = 10
MAX_NAME_PART_COUNT = 3
# This many different reference names in one entry show that it is a list, whatever is between them.
MIN_LIST_NAME_COUNT = 3
BOTANICAL_ENDINGS = ("butter", "extract", "juice", "oil", "powder", "water")

# A word, with the brackets and the percentage that follow it.
_TOKEN = re.compile(r"[^\s/\x00-]+(?: ?\x00+| [\d.,]+ ?%)*")
_PERCENTAGE = re.compile(r"[\d.,]{1,8} ?%")
_COMPOUND_ENDING = re.compile(r"(polymer|ferment|filtrate|esters?)$", re.IGNORECASE)


@dataclass(frozen=True)
class _Segment:
    start: int
    end: int
    reference: ReferenceIngredient | None


def split_run_on_entry(entry: str) -> list[str]:
    """Split "Parfum Limonene" in two. An entry that may be a single name is returned whole."""
    if get_reference_ingredient(entry) or load_lexicon().isdisjoint(list_words(entry)):
        return [entry]
    segments = _find_segments(entry)
    if len(segments) < 2:
        return [entry]
    references = {segment.reference for segment in segments}
    are_distinct = all(_is_boundary(entry, *pair) for pair in pairwise(segments))
    is_list = len(references - {None}) >= MIN_LIST_NAME_COUNT and not _COMPOUND_ENDING.search(entry)
    if not (are_distinct or is_list):
        return [entry]
    is_slash_separated = is_list and entry.count("/") >= len(segments) - 1
    names = [entry[: segments[0].end]]
    for previous, segment in pairwise(segments):
        name = entry[segment.start : segment.end]
        follows_slash = "/" in entry[previous.end : segment.start]
        if segment.reference == previous.reference or (follows_slash and not is_slash_separated):
            names[-1] += (entry[previous.end : segment.start] if follows_slash else "/") + name
        else:
            names.append(name)
    return names


def rejoin_split_names(entries: list[str]) -> list[str]:
    """Undo stray separators inside a reference name, as in "Coco - Glucoside"."""
    names: list[str] = []
    for entry in entries:
        names.append(entry)
        for part_count in range(2, min(len(names), MAX_NAME_PART_COUNT) + 1):
            parts = names[-part_count:]
            if not all(map(find_reference_ingredient, parts)) and _is_one_name(" ".join(parts)):
                names[-part_count:] = [" ".join(parts)]
                break
    return names


def _is_one_name(text: str) -> bool:
    name = remove_bracketed_text(text)
    words = list_words(name)
    # Only an unknown word is corrected.
    if 0 < sum(map(load_lexicon().__contains__, words)) == len(words) - 1:
        name = correct_spelling(name)
    return get_reference_ingredient(name) is not None


def _is_boundary(entry: str, first: _Segment, second: _Segment) -> bool:
    """Return whether `first` is a whole name and `second` cannot be its continuation."""
    first_words, second_words = (
        normalize_name(entry[segment.start : segment.end]).split() for segment in (first, second)
    )
    if first.reference and second.reference:
        # "PEG-8 Beeswax" is one substance.
        return first_words[:-1] not in (["peg"], ["ppg"])
    is_first_whole = len(first_words) > 2 and first_words[-1] in BOTANICAL_ENDINGS
    is_second_whole = second.reference is not None or len(second_words) > 1
    return is_first_whole and is_second_whole and not _COMPOUND_ENDING.search(entry)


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
    segment = _Segment(*tokens[0], None)
    key = ""
    for start, end in tokens:
        key += _make_token_key(entry[start:end])
        if not is_reference_prefix(key):
            break
        if reference := get_reference_ingredient(key):
            segment = _Segment(segment.start, end, reference)
    return segment


@lru_cache(maxsize=8192)
def _make_token_key(token: str) -> str:
    return make_lookup_key(_PERCENTAGE.sub("", remove_bracketed_text(token)))


@cache
def _load_last_words() -> frozenset[str]:
    """Return the words that end longer names, such as "water" and "alcohol"."""
    names = (normalize_name(ingredient.inci_name).split() for ingredient in load_reference())
    return frozenset(words[-1] for words in names if len(words) > 1)
