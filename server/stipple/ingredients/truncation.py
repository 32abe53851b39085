"""Detects the signs that an ingredient list lacks its start or its end."""

import re

from stipple.ingredients.normalization import make_lookup_key, normalize_name
from stipple.ingredients.reference import find_reference_ingredient
from stipple.ingredients.reference_table import is_reference_prefix
from stipple.ingredients.sources import find_sources

# A link such as "Show more" counts on the next line too, unless it goes on: "View all reviews".
_CONTINUATION = re.compile(
    r"""[\s,(]* (?: \.{2} | etc\b | more\W*$
        | (?:and|&|\+)\ ?(?:\d+\ )?(?:more|others?)\b )
    | [\ ,(]* (?: (?:read|show|see|view)\ (?:more|all|full) | (?:lire|voir|mehr|ver|leggi)\b )
    | \s* (?: (?:read|show|see|view)\ (?:more|all|(?:the\ )?(?:full|complete))
        (?:\ ingredients?)? (?:\ list)? | (?:voir|lire)\ (?:plus|la\ suite)
        | mehr\ anzeigen | (?:ver|leer|ler)\ m[aá]i?s | leggi\ (?:tutto|di\ più) ) \W*$""",
    re.IGNORECASE | re.VERBOSE | re.MULTILINE,
)
_REFERRAL = re.compile(
    r"""\b(?: for\ (?:the\ |a\ )?(?:full|complete)\ (?:ingredient|inci|list\ of\ ingredient)
    | (?:and|among|\d+)\ (?:other|more)\ ingredients(?!\ ?:) | continued\ (?:on|inside|overleaf)
    | (?:full|complete)\ (?:ingredients?\ )?list\ (?:on|at|see|available)\b
    | (?:not\ (?:an?|the)\ (?:full|complete|exhaustive)|incomplete|partial)\ (?:ingredient|list)
    | non\ exhaustive | (?:\bu\.\ ?a\.|more\])\s*$ | peel\ (?:here|back) )""",
    re.IGNORECASE | re.VERBOSE,
)
_OPEN_START = re.compile(r"\s*(?:[,;…]|\.{3})")
# "(1/2)" numbers the parts of a list that was sent in several messages.
_OPEN_ENDING = re.compile(r"(?:[,/-]|\([^()]{0,30}|\band|\(1(?:/| of )\d\))$", re.IGNORECASE)


def is_truncated(last_name: str, following_text: str, text: str) -> bool:
    """Return whether the list in `text` lacks its start, or goes on after its entry `last_name`.

    `following_text` is the parsed text after that entry. It cannot show an open ending, because a
    removed claim or formula code also leaves a comma.
    """
    if _OPEN_START.match(text) or _CONTINUATION.match(following_text) or _REFERRAL.search(text):
        return True
    last_line = _find_last_line(last_name, text)
    return bool(_OPEN_ENDING.search(last_line)) or (
        last_line[-1:].isalnum() and _is_partial_name(last_name)
    )


def _find_last_line(name: str, text: str) -> str:
    """Return the last line of `text` that ends with `name`, or "" if other words follow it."""
    key = make_lookup_key(name)
    last_line = preceding_key = ""
    for line in text.splitlines():
        line_key = make_lookup_key(line)
        # `name` may be wrapped over two lines.
        if line_key and (preceding_key + line_key).endswith((key, f"{key}and")):
            last_line = line.rstrip()
        preceding_key = line_key
    return last_line


def _is_partial_name(name: str) -> bool:
    """Recognize "Sodium Laureth". A plant without its part, as older labels print it, is whole."""
    is_whole = (
        find_reference_ingredient(name)
        or find_reference_ingredient(f"{name}s")
        or find_sources(normalize_name(name))
    )
    return not is_whole and is_reference_prefix(make_lookup_key(name))
