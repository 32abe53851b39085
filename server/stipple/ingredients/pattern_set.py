"""Searches a text for many regular expressions at once."""

import re
from collections.abc import Iterable

_BOUNDARY = r"\b"
_INLINE_FLAGS = re.compile(r"^\(\?([a-z]+)\)\s*")
# An escape, a character class, a repeat count, or any other character.
_TOKEN = re.compile(r"\\.|\[(?:\\.|[^\]])+\]|\{[\d,]+\}|.", re.DOTALL)
_MASK = "#"
_REQUIRED_LETTERS = re.compile(r"[a-z]+(?!\s*[?*{])")


class PatternSet:
    """Gives the result of one search for each case-sensitive pattern, in a fraction of the time.

    A top-level alternative with required letters is searched for only in a text that holds them.
    The remaining ones that start with `\\b`, the start of a word, share one pass over the text.
    """

    def __init__(self, patterns: Iterable[re.Pattern[str]]) -> None:
        self._alternatives_by_cue: dict[str, list[tuple[re.Pattern[str], re.Pattern[str]]]] = {}
        self._word_patterns: set[re.Pattern[str]] = set()
        word_alternatives = []
        for pattern in patterns:
            flags = "".join(_INLINE_FLAGS.findall(pattern.pattern))
            for source in _split_alternatives(_INLINE_FLAGS.sub("", pattern.pattern)):
                cue = _find_required_letters(source)
                if not cue and source.startswith(_BOUNDARY):
                    word_alternatives.append(f"(?{flags}:{source.removeprefix(_BOUNDARY)})")
                    self._word_patterns.add(pattern)
                else:
                    alternative = re.compile(source, pattern.flags)
                    self._alternatives_by_cue.setdefault(cue, []).append((alternative, pattern))
        self._word_start = re.compile(rf"\b(?=\w)(?={'|'.join(word_alternatives)})")

    def find_patterns(self, text: str) -> set[re.Pattern[str]]:
        """Return the patterns that match somewhere in `text`."""
        patterns = {
            pattern
            for cue in filter(text.__contains__, self._alternatives_by_cue)
            for alternative, pattern in self._alternatives_by_cue[cue]
            if alternative.search(text)
        }
        for match in self._word_start.finditer(text):
            patterns.update(item for item in self._word_patterns if item.match(text, match.start()))
        return patterns


def _mask_groups(source: str) -> str:
    """Overwrite the groups, escapes and character classes of `source`, keeping its length."""
    parts = []
    depth = 0
    for token in _TOKEN.findall(source):
        depth += token == "("
        parts.append(_MASK * len(token) if depth or token[0] in "\\[" else token)
        depth -= token == ")"
    return "".join(parts)


def _split_alternatives(source: str) -> list[str]:
    alternatives = []
    start = 0
    for masked_alternative in _mask_groups(source).split("|"):
        alternatives.append(source[start : start + len(masked_alternative)])
        start += len(masked_alternative) + 1
    return alternatives


def _find_required_letters(alternative: str) -> str:
    """Return letters that every match holds: "sulfate" for "(lauryl|coco) ?sulfates?"."""
    return max(_REQUIRED_LETTERS.findall(_mask_groups(alternative)), key=len, default="")
