"""Parser stage: decides whether a line break separates two entries, two words or two syllables."""

import re
from itertools import pairwise

from stipple.ingredients.lexicon import is_lexicon_word
from stipple.ingredients.prose import has_prose_word, resembles_ingredient
from stipple.ingredients.recognition import is_recognized_name
from stipple.ingredients.splitting import split_entries

_LIST_MARKER = re.compile(r"^(?:[-*•] ?|\d{1,3}[.)] )", re.MULTILINE)
_BROKEN_WORD = re.compile(r"\b([^\W_]+)(-\n+|- |\n)(?=([^\W_]+))")


def join_lines(text: str) -> str:
    """Return `text` as one line, with a separator wherever a line break stood for one."""
    lines = [line for line in _BROKEN_WORD.sub(_repair_word, text).splitlines() if line]
    entries_by_line = [split_entries(line) for line in lines]
    is_one_per_line = _has_one_entry_per_line(lines, entries_by_line)
    joined_lines = []
    for line, (entries, next_entries) in zip(lines, pairwise([*entries_by_line, []]), strict=True):
        if _is_prose_line(line, entries):
            joined_lines.append(f". {line}. ")
        elif is_one_per_line:
            joined_lines.append(f"{_LIST_MARKER.sub('', line)},")
        else:
            is_boundary = entries and next_entries and _is_boundary(entries[-1], next_entries[0])
            joined_lines.append(f"{line}," if is_boundary and _is_balanced(line) else line)
    return " ".join(joined_lines)


def _is_boundary(last_entry: str, next_entry: str) -> bool:
    """Return whether a whole name meets other text at a line break: "Parfum" and "Bestseller"."""
    return any(
        is_recognized_name(name) and not resembles_ingredient(other)
        for name, other in ((last_entry, next_entry), (next_entry, last_entry))
    ) and not is_recognized_name(f"{last_entry} {next_entry}")


def _is_balanced(line: str) -> bool:
    return line.count("(") == line.count(")")


def _has_one_entry_per_line(lines: list[str], entries_by_line: list[list[str]]) -> bool:
    separated_line_count = sum(
        len(entries) > 1 or line.endswith((",", ";", "•"))
        for line, entries in zip(lines, entries_by_line, strict=True)
        if not _LIST_MARKER.match(line) or len(entries) > 2
    )
    return 3 * separated_line_count < len(lines)


def _is_prose_line(line: str, entries: list[str]) -> bool:
    return (
        has_prose_word(line)
        and _is_balanced(line)
        and not any(map(resembles_ingredient, (*entries, line.split(".")[0])))
    )


def _repair_word(match: re.Match[str]) -> str:
    head, gap, tail = match.groups()
    are_both_words = is_lexicon_word(head) and is_lexicon_word(tail)
    if is_lexicon_word(head + tail) and not (gap == "\n" and are_both_words):
        return head
    if gap.startswith("-\n"):
        is_hyphenated_name = are_both_words or head[-1].isdigit() or tail[0].isdigit()
        return f"{head}-" if is_hyphenated_name else head
    return match[0]
