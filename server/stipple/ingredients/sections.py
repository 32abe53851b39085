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


_TITLE = r"""(?: ingr[eé]di[eë]n(?:ts?|tes|ti|ten|ser|te)(?:\ list)? | inhaltsstoffe | bestandteile
    | zutaten | inci | composi(?:tion|ci[oó]n|zione) | sk[lł]ad(?:niki)? | slo[zž]en[ií] | sastojci
    | ainesosat | i[cç]indekiler | состав | 전성분 | 全?成分 )"""

_HEADING = re.compile(
    rf"""
    (?P<untitled> \b(?:key|hero|organic|natural)\s{_TITLE}\ ?: )
    | (?P<main>
        (?P<continued> \b(?:inactive|other|non-?\ ?medicinal)\s{_TITLE}\b\ ?:? | \binactives?\ ?: )
        | \b{_TITLE} (?:\ ?/\ ?\w+){{0,8}} (?:\ ?\(\w+\))? \s?:
        | ^(?:full\ )?{_TITLE} (?:\ ?/\ ?{_TITLE}){{0,8}} \b (?!\ (?:from|of|are|issus?|d[e'u])\b)
    )
    | (?P<active> \b(?:active|medicinal)\s{_TITLE}\b(?:\(s\))?(?:\ purpose)?\ ?:? | \bactives?\ ?: )
    | (?P<may_contain>
        (?: \+\ ?/\ ?-? | \+\ ?- | ± | \bmay\s(?:also\s)?contain | \bpeut\scontenir
        | \bpuede\scontener | \bkann\senthalten | \bpu[oò]\scontenere ) [\s):/]*
    )
    """,
    re.IGNORECASE | re.VERBOSE | re.MULTILINE,
)


def split_sections(text: str) -> list[Section]:
    """Split `text` at each heading.

    Text before the first, or after "Key ingredients", is `UNTITLED`, unless a heading such as
    "Other ingredients" continues it.
    """
    sections = []
    kind, start = SectionKind.UNTITLED, 0
    for heading in _HEADING.finditer(text):
        if kind is SectionKind.UNTITLED and heading["continued"]:
            kind = SectionKind.MAIN
        sections.append(Section(kind, text[start : heading.start()].strip()))
        kind, start = SectionKind(str(heading.lastgroup)), heading.end()
    return [*sections, Section(kind, text[start:].strip())]


def has_heading(text: str) -> bool:
    kinds = {section.kind for section in split_sections(text)}
    return not kinds.isdisjoint({SectionKind.MAIN, SectionKind.ACTIVE})
