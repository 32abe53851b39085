"""Parser stage: removes claims about what a product lacks.

Text that is removed here is never matched against an avoid list, so a claim extends only as far as
its wording proves.
"""

import re

from stipple.ingredients.lexicon import list_words, load_prose_words, load_words
from stipple.ingredients.reference import find_reference_ingredient

_SUBSTANCE = (
    r"(?:(?:essential|mineral|palm|nut|coconut) oils?|\w+ic acids?|benzoyl peroxide|vitamin \w"
    r"|\w+ylene glycol|(?:sodium )?laur\w+ sul\w+|huiles? (?:de )?\w+|\w+)"
)
_QUALIFIER = r"(?:added|any|artificial|synthetic|harsh|drying)"
_NEGATION = r"(?:no|without|sans|ohne|sin|senza|sem|zero)"
_PRODUCT_TYPE = "|".join(sorted({*load_words("product_types"), "day", "night", "eye", "face"}))

# The app uses this pattern too, so it has no syntax that JavaScript lacks. Without a hyphen, "free"
# can start a caption instead of ending a claim: "Parfum Free shipping".
SINGLE_CLAIM_PATTERN = (
    rf"\b{_SUBSTANCE}(?:-(?:free|like)\b|[ -]alternatives?\b"
    rf"| free\b(?! (?!(?:and|or|{_PRODUCT_TYPE}|\w+[ -]free)s?\b)\w))"
    rf"|\b{_NEGATION} (?!\d)(?:{_QUALIFIER} )?{_SUBSTANCE}"
    r"|\b(?:phyto|bio|non)[ -]?retino\w+|\bnon[ -]comedogenic|\bun(?:scent|fragranc|perfum)ed"
    r"|\b\w+-?frei\b"
)
_SINGLE_CLAIM = re.compile(SINGLE_CLAIM_PATTERN, re.IGNORECASE)

_OPENING = re.compile(
    rf"""(?P<explicit>
        \b(?: free[ -](?:from|of) | (?:formulated|made)\ without | contains\ no | frei\ von
        | (?P<verb>do(?:es)?(?:\ not|n't)|never)\ (?:contains?|include|use)
        | exempte?\ de | ne\ contient\ pas\ de | no\ contiene | n[aã]o\ cont[eé]m
        | non\ contiene | li[bv]re\ de | priv[oa]\ di )\b
        (?: [\w ]{{0,30}}? \b(?:including|such\ as|(?:these|following)\ \w+) )?
    ) (?P<colon>\ ?:)?
    | (?: \b{_NEGATION} | (?<![\d.,<])0\ ?% )
    (?: (?P<bare_colon>\ ?:)(?!\ ?\d) | (?=\ [^\W\d]) )""",
    re.IGNORECASE | re.VERBOSE,
)
_FIRST_ITEM = re.compile(rf" ?(?:{_QUALIFIER} )?{_SUBSTANCE}|", re.IGNORECASE)
# The rest of the sentence. It continues on the next line only after a comma.
_INLINE_ITEMS = re.compile(r"(?:[^.!:()\n]|(?<=,)\n){0,600}")
# Lines that all have the same bullet, or else lines without separators, or else one line.
_ITEM_LINES = re.compile(
    r"\n*(?:\n(?P<bullet>[^\w\s]).*(?:\n(?P=bullet).*){0,40}|(?:\n[\w '/-]+$){1,40}|\n[^.:\n]*)",
    re.MULTILINE,
)
_WORD = re.compile(r"[^\W\d]+")
_ENTRY_SEPARATOR = re.compile(r"[,;•]")
_CONJUNCTION = re.compile(r"\b(?:or|nor|ni|ou|oder)\b", re.IGNORECASE)
# "Paraben, sulfate and fragrance free", as a sentence of its own.
_TRAILING_CLAIM = re.compile(
    r"(?:^|(?<=\. ))(?<!,\n)(?:\w+-?, ){0,4}\w+-?,? (?:and|&) \w+[ -]free(?=\.|$)",
    re.IGNORECASE | re.MULTILINE,
)

_CONTRAST_WORDS = frozenset(("but", "just", "then", "plus", "mais", "aber", "pero"))
_ENUMERATION_WORDS = frozenset(("and", "based", "derived", "ingredients", "oder", "und"))
# No product is advertised as lacking these, so an enumeration with one is an ingredient list.
_STAPLE_WORDS = frozenset(("aqua", "water", "eau", "glycerin", "xanthan", "tocopherol", "carbomer"))


def remove_single_claims(text: str) -> str:
    """Remove "fragrance-free", "no parabens" and "retinol alternative"."""
    return _SINGLE_CLAIM.sub("", text)


def remove_claims(text: str) -> str:
    """Remove single claims, and enumerations such as "Free from parabens, SLS and talc"."""
    text = _TRAILING_CLAIM.sub(lambda claim: claim[0] if _has_staple(claim[0]) else "", text)
    kept_parts = []
    start = 0
    while opening := _OPENING.search(text, start):
        kept_parts.append(text[start : opening.start()])
        start = opening.end() + len(_find_claimed_items(opening))
    return remove_single_claims(",".join([*kept_parts, text[start:]]))


def _find_claimed_items(opening: re.Match[str]) -> str:
    """Return the text after `opening` that names what the product lacks."""
    first_item = _match_after(_FIRST_ITEM, opening)
    items = _cut_at_prose(
        _match_after(_ITEM_LINES, opening) or _match_after(_INLINE_ITEMS, opening)
    )
    is_enumeration = not _has_staple(items) and (
        opening["colon"]
        or opening["bare_colon"]
        or _CONJUNCTION.search(items)
        or not _is_inside_list(opening)
    )
    return max(items, first_item, key=len) if is_enumeration else first_item


def _match_after(pattern: re.Pattern[str], opening: re.Match[str]) -> str:
    match = pattern.match(opening.string, opening.end())
    return match[0] if match else ""


def _has_staple(text: str) -> bool:
    return not _STAPLE_WORDS.isdisjoint(list_words(text))


def _cut_at_prose(items: str) -> str:
    """End `items` before a word that starts another statement, and before that word's clause."""
    for match in _WORD.finditer(items):
        word = match[0].casefold()
        if word in _CONTRAST_WORDS or (
            word in load_prose_words() and word not in _ENUMERATION_WORDS
        ):
            text = items[: match.start()]
            clause_start = max(text.rfind(","), text.rfind("\n"))
            is_last_item = clause_start < 0 or _CONJUNCTION.search(text, clause_start)
            return text if is_last_item else text[:clause_start]
    return items


def _is_inside_list(opening: re.Match[str]) -> bool:
    """Recognize "Talc free from asbestos, Parfum" and "Urea, no parabens, Parfum"."""
    preceding_text = opening.string[: opening.start()].rstrip("•*- ")
    if preceding_text.rstrip().endswith((",", ";")):
        *earlier_entries, last_entry = _ENTRY_SEPARATOR.split(preceding_text.rstrip(",;\n ")[-200:])
        return bool(earlier_entries) or find_reference_ingredient(last_entry) is not None
    starts_sentence = preceding_text[-1:] in ".!(\n" or (
        opening["explicit"] and opening[0] == opening[0].capitalize()
    )
    return not starts_sentence and not opening["verb"]
