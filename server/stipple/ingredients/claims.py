"""Parser stage: removes claims about what a product lacks.

Text that is removed here is never matched against an avoid list, so a claim extends only as far as
its wording proves. A lookahead that starts a pattern only saves time.
"""

import re

from stipple.ingredients.lexicon import is_plausible_word, list_words, load_prose_words, load_words
from stipple.ingredients.normalization import normalize_name, singularize_name
from stipple.ingredients.reference import find_reference_ingredient
from stipple.ingredients.translation import translate_words

_SUBSTANCE = (
    r"(?:(?:essential|mineral|palm|nut|coconut) oils?|\w+ic acids?|benzoyl peroxide|vitamin \w"
    r"|\w+ylene glycol|(?:sodium )?laur\w+ sul\w+|huiles? (?:de )?\w+|(?:shea|cocoa) butter"
    r"|(?:\w+/){0,2}\w+)"
)
_QUALIFIER = r"(?:added|any|artificial|synthetic|harsh|drying)"
_NEGATION = r"(?:no|without|sans|ohne|sin|senza|sem|zero)"
_PRODUCT_TYPE = "|".join(sorted(load_words("product_types", "product_qualifiers")))

# The app uses this pattern too, so it has no syntax that JavaScript lacks. Without a hyphen, "free"
# can start a caption instead of ending a claim: "Parfum Free shipping".
SINGLE_CLAIM_PATTERN = (
    rf"\b{_SUBSTANCE}(?:-(?:free|like)\b|[ -]alternatives?\b"
    rf"| free\b(?! (?!(?:and|or|{_PRODUCT_TYPE}|\w+[ -]free)s?\b)\w))"
    rf"|\b{_NEGATION} (?!\d)(?:{_QUALIFIER} )?{_SUBSTANCE}"
    r"|\b(?:phyto|bio|non)[ -]?retino\w+|\bnon[ -]comedogenic|\bun(?:scent|fragranc|perfum)ed"
    r"|\b\w+-?frei\b|\b(?:non?|n[aã]o|nicht) (?:parf[uü]m|profum|perfum)\w+"
)
_SINGLE_CLAIM = re.compile(rf"\b(?=\w)(?:{SINGLE_CLAIM_PATTERN})", re.IGNORECASE)
# Every single claim holds one of these, which are much faster to search for.
_SINGLE_CLAIM_CUE = re.compile(
    rf"fre[ei]|like|alternative|retino|\b(?:{_NEGATION} |non|n[aã]o |nicht |un[sfp])"
)

_OPENING = re.compile(
    rf"""(?=\b\w|0) (?: (?P<explicit>
        \b(?: free[ -](?:from|of) | (?:formulated|made)\ without | contains\ no | frei\ von
        | (?P<verb>do(?:es)?(?:\ not|n't)|never)\ (?:contains?|include)
        | we\ (?:do\ not|don't|never)\ use | what's\ not\ in(?:side|\ it) | formul[eé]e?\ sans
        | enth[aä]lt\ keine? | isent[oa]\ de
        | exempte?\ de | ne\ contient\ pas\ de | no\ contiene | n[aã]o\ cont[eé]m
        | non\ contiene | li[bv]re\ de | priv[oa]\ di )\b
        (?: [\w ]{{0,40}}? (?:,\ )? \b(?:including|such\ as|(?:these|following)\ \w+) )?
    ) (?P<colon>\ ?:|(?<=\bit)\?|(?<=side)\?)?
    | (?: \b{_NEGATION} | (?<![\d.,<])0\ ?% )
    (?: (?P<bare_colon>\ ?:)(?!\ ?\d) | (?=\ [^\W\d]) ) )""",
    re.IGNORECASE | re.VERBOSE,
)
_FIRST_ITEM = re.compile(rf" ?(?:{_QUALIFIER} )?{_SUBSTANCE}|", re.IGNORECASE)
# The rest of the sentence. It continues on the next line only after a comma.
_INLINE_ITEMS = re.compile(r"(?:[^.!:()\n]|(?<=,)\n|\([^()\n]{1,40}\)){0,600}")
# Lines that all have the same bullet, or else lines without separators, or else one line.
_ITEM_LINES = re.compile(
    r"\n*(?:\n(?P<bullet>[^\w\s]).*(?:\n(?P=bullet).*){0,40}|(?:\n[\w '/-]+$){1,40}|\n[^.:\n]*)",
    re.MULTILINE,
)
_WORD = re.compile(r"[^\W\d]+")
_ITEM_END = re.compile(r"(?! \w)| (?:and|n?or|et|ni|ou|und|oder|[eoy])\b", re.IGNORECASE)
_ENTRY_SEPARATOR = re.compile(r"[,;•]")
_CONJUNCTION = re.compile(r"\b(?:or|nor|ni|ou|oder)\b", re.IGNORECASE)
_ADDITIVE_CONJUNCTION = re.compile(r" (?:and|&|et|und|y|e) ", re.IGNORECASE)
# "Not fragrance-free", "We cannot guarantee that it is free from nuts", "Fragrance-free: no"
_DENIED_CLAIM = re.compile(
    rf"""(?=[nu]|\b\w)
    ( (?: n't | \b(?:not|nicht|no\ longer|almost|nearly|virtually|mostly) )
        \ (?:(?:an?|\w+ly|100%|certified|considered)\ )?
        (?: (?-x:{_SUBSTANCE})[ -]?fre[ei]\b | fre[ei]\ (?:from|of|von)\b )
    | (?:not|n't|unable\ to)\ (?:be\ )?(?:guarantee|confirm|certify|promise)[^.!\n]*
    | \b(?:go|complete|live)\ without\b[^.!\n]*
    | \bno\ \w+[ -]free\b
    | \b(?:\w+[ -]free|unscented) [\s.:?•-]{{1,3}} (?:no|false)(?=\.(?!\ ?\d)|$|\ •) )""",
    re.IGNORECASE | re.VERBOSE | re.MULTILINE,
)
# "Paraben, sulfate and fragrance free", as a sentence of its own.
_TRAILING_CLAIM = re.compile(
    r"(?:^|(?<=\. ))(?<!,\n)(?:\w+-?, ){0,4}\w+-?,? (?:and|&) \w+[ -]free(?=(?: formula)?(?:\.|$))",
    re.IGNORECASE | re.MULTILINE,
)
# A row of a shop's attribute table
_ATTRIBUTE_CLAIM = re.compile(r"^\w+ ?: ?(?:none|unscented)$", re.IGNORECASE | re.MULTILINE)


def remove_single_claims(text: str) -> str:
    """Remove "fragrance-free", "no parabens" and "retinol alternative"."""
    return _SINGLE_CLAIM.sub("", text) if _SINGLE_CLAIM_CUE.search(text.casefold()) else text


def remove_claims(text: str) -> str:
    """Remove single claims, and enumerations such as "Free from parabens, SLS and talc"."""
    # The parts at odd indices are denied claims, which stay.
    parts = _DENIED_CLAIM.split(text)
    parts[::2] = map(_remove_asserted_claims, parts[::2])
    return "".join(parts)


def _remove_asserted_claims(text: str) -> str:
    text = _TRAILING_CLAIM.sub(lambda claim: claim[0] if _has_staple(claim[0]) else "", text)
    text = _ATTRIBUTE_CLAIM.sub("", text)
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
        or (_follows_prose(opening) and _ADDITIVE_CONJUNCTION.search(items))
    )
    return max(items, first_item, key=len) if is_enumeration else first_item


def _match_after(pattern: re.Pattern[str], opening: re.Match[str]) -> str:
    match = pattern.match(opening.string, opening.end())
    return match[0] if match else ""


def _has_staple(text: str) -> bool:
    return not load_words("staples").isdisjoint(list_words(text))


def _cut_at_prose(items: str) -> str:
    """End `items` before a word that starts another statement, and before that word's clause."""
    match = next(filter(_starts_statement, _WORD.finditer(items)), None)
    if match is None:
        return items
    text = items[: match.start()]
    clause_start = max(map(text.rfind, ",;\n"))
    is_last_item = clause_start < 0 or _CONJUNCTION.search(text, clause_start)
    return text if is_last_item else text[:clause_start]


def _starts_statement(match: re.Match[str]) -> bool:
    """An unfamiliar word can end an item ("nasties"), but not lead one ("rich almond oil")."""
    word = normalize_name(match[0])
    if word in load_words("claim_words", "conjunctions"):
        return False
    if word in load_words("contrasts") or word in load_prose_words():
        return True
    is_familiar = is_plausible_word(singularize_name(word)) or translate_words(word) != [word]
    return not is_familiar and not _ITEM_END.match(match.string, match.end())


def _follows_prose(opening: re.Match[str]) -> bool:
    """Recognize "This cream is free from" and "A light lotion without"."""
    preceding_words = opening.string[: opening.start()].rsplit(maxsplit=2)[-2:]
    return not load_prose_words().isdisjoint(map(str.casefold, preceding_words))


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
