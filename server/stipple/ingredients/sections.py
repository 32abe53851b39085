"""Parser stage: divides text at its headings."""

import re
from dataclasses import dataclass
from enum import StrEnum


class SectionKind(StrEnum):
    UNTITLED = "untitled"
    MAIN = "main"
    ACTIVE = "active"
    MAY_CONTAIN = "may_contain"


@dataclass(frozen=True)
class Section:
    kind: SectionKind
    text: str
    is_highlights: bool = False
    """True after a heading such as "Key ingredients"."""
    is_unread: bool = False
    """True for text that the parser skipped to bound its time."""


_TITLE = r"""(?: ingr[eé]di[eë]n(?:ts?|tes|ti|ten|ser|te)(?:\ list|\ overview)? | inhaltsstoffe
    | bestandteile | zutaten | inci | composi(?:tion|ci[oó]n|zione|[cç][aã]o) | sk[lł]ad(?:niki)?
    | slo[zž]en[ií] | sastojci | ainesosat | i[cç]indekiler | состав | 전성분 | 全?成分 )"""

_HEADING = re.compile(
    rf"""
    (?=\b\w|[+±]) (?:  # The lookahead only saves time.
    (?P<untitled>
        \b(?:organic|natural)\s{_TITLE}\ ?:
        | (?P<highlights>
            \b(?:key|hero|star|main|featured|highlighted)\s(?:actives?\s?)?{_TITLE}?
            | \b(?: special | signature | notable | power | core | principa\w+ | wichtigste
                | (?:top|first)(?:\ \d+|\ few|\ three|\ five|\ ten)? | selected
                | (?:some|a\ few)(?:\ of\ (?:the|its|our))? | algun[oa]?s | alcuni | quelques
              )\ {_TITLE}
            | \bhaupt(?:{_TITLE}|wirkstoffe) | \b{_TITLE}\ \((?:partial|selection|excerpt|auszug)\)
            | \b{_TITLE}\s(?:cl[eé]s?|phares?|claves?|chiave|principa\w+|destacados|includes?)
        ) \ ?(?::|$)
    )
    | (?P<main>
        (?P<continued> \b(?:inactive|other|non-?\ ?medicinal)\s{_TITLE}\b\ ?:?
            | \b(?:inactives?|excipiente?s|{_TITLE}\ (?:ina[ct]+i[fv]\w*|non\ m[eé]dicinaux))\ ?: )
        | (?<!these\ )(?<!following\ )\b{_TITLE} (?:\ ?/\ ?\w+){{0,8}} (?:\ ?\(\w+\))? \s?:
        | ^(?: (?:view|see|show)\ (?:the\ )? (?=.*\n.*,.*,) )?  # A link that has been opened
          (?:(?:full|complete)\ )? (?:list\ of\ )? {_TITLE} (?:\ ?/\ ?{_TITLE}){{0,8}} \b
          (?!\ (?:from|of|are|issus?|d[e'u]|a[ct]+i[fv]\w*)\b)
    )
    | (?P<active> \b(?:active|medicinal)\s{_TITLE}\b(?:\(s\))?(?:\ purpose)?\ ?:?
        | \b(?:actives?|wirkstoffe?|(?:{_TITLE}|princ[ií]p\w+)\ a[ct]+i[fv]\w*)\ ?: )
    | (?P<may_contain>
        (?: \+\ ?/\ ?-? | \+\ ?- | ± | \bmay\s(?:also\s)?contain | \bpeut\scontenir
        | \bpuede\scontener | \bkann\senthalten | \bpu[oò]\scontenere | \bpode\sconter ) [\s):/]*
    ))
    """,
    re.IGNORECASE | re.VERBOSE | re.MULTILINE,
)
_OTHER_PRODUCTS_HEADING = re.compile(
    r"""\b(?: you(?:\ may|\ might|'ll)\ (?:also\ )?(?:like|love)(?!\ (?:it|how|the)\b)
    | (?:customers|people|others|shoppers)\ also | customers\ who | we\ also\ recommend
    | (?:related|similar|recommended)\ (?:products|items) | (?:frequently|often)\ bought
    | recently\ viewed | complete\ (?:your|the)\ (?:routine|look)
    | (?:pairs?|goes)\ (?:it|well)\ with | vous\ aimerez | kunden\ kauften
    | k[oö]nnte\ (?:ihnen|dir)\ auch | [aä]hnliche\ (?:produkte|artikel) | tambi[eé]n\ te\ puede
    | potrebbe\ (?:piacerti|interessarti) | voc[eê]\ tamb[eé]m
    | prod(?:uits|uctos|otti|utos)\ (?:simil|relacionad|correlat|associ)\w+ )\b""",
    re.IGNORECASE | re.VERBOSE,
)


def split_other_products(text: str) -> tuple[str, str]:
    """Return the text before a shop's heading for other products, and the text from it on."""
    heading = _OTHER_PRODUCTS_HEADING.search(text)
    index = heading.start() if heading else len(text)
    return text[:index], text[index:]


def split_sections(text: str) -> list[Section]:
    """Split `text` at each heading.

    Text before the first, or after "Key ingredients", is `UNTITLED`, unless a heading such as
    "Other ingredients" continues it.
    """
    sections = []
    kind, start, is_highlights = SectionKind.UNTITLED, 0, False
    for heading in _HEADING.finditer(text):
        if kind is SectionKind.UNTITLED and heading["continued"]:
            kind, is_highlights = SectionKind.MAIN, False
        sections.append(Section(kind, text[start : heading.start()].strip(), is_highlights))
        kind, start = SectionKind(str(heading.lastgroup)), heading.end()
        is_highlights = bool(heading["highlights"])
    return [*sections, Section(kind, text[start:].strip(), is_highlights)]


def has_heading(text: str) -> bool:
    kinds = {section.kind for section in split_sections(text)}
    return not kinds.isdisjoint({SectionKind.MAIN, SectionKind.ACTIVE})
