"""Finds the uncertain words of a recognized line, and replaces them with a second recognition."""

from itertools import groupby, pairwise
from typing import NamedTuple

from stipple.ingredients.lexicon import is_common_word, is_lexicon_word, list_words
from stipple.ingredients.spelling import resembles_lexicon_word
from stipple.labels.ctc import Character, Recognition

BULLETS = "·•"
# An alternative above this probability makes a word uncertain.
MAX_ALTERNATIVE_PROBABILITY = 0.1
# An alternative counts this many times as much in a word that no vocabulary confirms.
UNKNOWN_WORD_WEIGHT = 5
# Widths in columns of a strip. A wider gap may hold characters that were dropped.
MAX_GAP_WIDTH = 56
MAX_BOUNDARY_SHIFT = 20
END_MARGIN = 12
# A second recognition that drops more letters may have lost a name such as "BHT".
MAX_DROPPED_LETTER_COUNT = 2


class Span(NamedTuple):
    """The `characters` between the columns `left` and `right`, without spaces at their ends."""

    left: float
    right: float
    characters: list[Character]

    @property
    def words(self) -> list[str]:
        return list_words(Recognition(self.characters).text)

    @property
    def letter_count(self) -> int:
        return sum(character.text.isalpha() for character in self.characters)

    @property
    def is_known(self) -> bool:
        return not any(character.text.isdigit() for character in self.characters) and all(
            is_lexicon_word(word) or is_common_word(word) for word in self.words
        )

    @property
    def error_score(self) -> float:
        """Above 1, the span is uncertain."""
        # Both bullets separate entries, so it does not matter which one is printed.
        probability = max(
            (item.alternative_probability for item in self.characters if item.text not in BULLETS),
            default=0,
        )
        weight = 1 if self.is_known else UNKNOWN_WORD_WEIGHT
        columns = [self.left, *(character.x for character in self.characters), self.right]
        gap_width = max(right - left for left, right in pairwise(columns))
        return max(weight * probability / MAX_ALTERNATIVE_PROBABILITY, gap_width / MAX_GAP_WIDTH)

    @property
    def is_uncertain(self) -> bool:
        """The tiny recognizer can be confident of a misspelling such as "Alcohal"."""
        return self.error_score > 1 or (
            not self.is_known and any(map(resembles_lexicon_word, self.words))
        )


def find_uncertain_spans(recognition: Recognition, strip_width: int) -> list[Span]:
    """Return each run of consecutive uncertain words."""
    characters = recognition.characters
    # A short strip is padded, and its last character can be recognized in the padding.
    end = max([strip_width, *(character.x + 1 for character in characters)])
    edges = [0, *_find_word_boundaries(characters), end]
    words = (_cut_span(characters, left, right) for left, right in pairwise(edges))
    groups = groupby(words, lambda word: word.is_uncertain)
    runs = [list(run) for is_uncertain, run in groups if is_uncertain]
    return [_cut_span(characters, run[0].left, run[-1].right) for run in runs]


def replace_span(recognition: Recognition, span: Span, characters: list[Character]) -> Recognition:
    """Replace `span` with its part of `characters`, which also cover some text around it.

    `span` is kept if that part is empty, drops a word, or would turn known words into unknown ones.
    """
    if not characters:
        return recognition
    left, right = (_snap_to_boundary(x, characters) for x in (span.left, span.right))
    replacement = _cut_span(characters, left, right)
    drops_word = span.letter_count - replacement.letter_count > MAX_DROPPED_LETTER_COUNT
    is_less_known = bool(span.words) and span.is_known and not replacement.is_known
    if not replacement.characters or drops_word or is_less_known:
        return recognition
    line = recognition.characters
    start = line.index(span.characters[0]) if span.characters else 0
    stop = start + len(span.characters)
    return Recognition([*line[:start], *replacement.characters, *line[stop:]])


def _find_word_boundaries(characters: list[Character]) -> list[float]:
    """Return the column midway between each two words."""
    printed = [(index, item) for index, item in enumerate(characters) if item.text != " "]
    return [
        (first.x + second.x) / 2
        for (first_index, first), (second_index, second) in pairwise(printed)
        if second_index > first_index + 1 or first.text in f",{BULLETS}"
    ]


def _snap_to_boundary(x: float, characters: list[Character]) -> float:
    """Return a word boundary near `x`, or else an end of `characters` near it, or else `x`.

    The two recognizers place the same character up to two steps apart.
    """
    boundaries = sorted(_find_word_boundaries(characters), key=lambda boundary: abs(boundary - x))
    ends = (characters[0].x - END_MARGIN, characters[-1].x + END_MARGIN)
    return next((edge for edge in (*boundaries, *ends) if abs(edge - x) <= MAX_BOUNDARY_SHIFT), x)


def _cut_span(characters: list[Character], left: float, right: float) -> Span:
    indices = [
        index
        for index, character in enumerate(characters)
        if left <= character.x < right and character.text != " "
    ]
    return Span(left, right, characters[indices[0] : indices[-1] + 1] if indices else [])
