"""Interprets an avoid term as people type it: "Sulphates!", "no perfume", "AHA/BHA"."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cache, lru_cache

from stipple.ingredients.avoid_vocabulary import (
    AvoidRule,
    Rules,
    find_rules,
    is_chemical_word,
    is_name_fragment,
    is_plant_word,
    load_fillers,
    make_literal_rule,
    split_terms,
)
from stipple.ingredients.brackets import find_bracket_spans, remove_bracketed_text
from stipple.ingredients.cleaning import normalize_characters, remove_annotations
from stipple.ingredients.data_files import read_toml_file
from stipple.ingredients.families import find_text_family_ids
from stipple.ingredients.lexicon import is_plausible_word, list_words, load_lexicon, load_words
from stipple.ingredients.normalization import singularize_name
from stipple.ingredients.recognition import is_recognized_name
from stipple.ingredients.sources import find_sources
from stipple.ingredients.term_spelling import correct_term
from stipple.ingredients.translation import find_cognate, translate_name

_SEPARATOR = re.compile(r"[,;/&+•]|\.\s|\s(?:and|or|-)\s", re.IGNORECASE)


class TermStatus(StrEnum):
    KNOWN = "known"
    MISSPELLED = "misspelled"
    """It is matched as its likely correction, which the user has not confirmed."""
    UNKNOWN = "unknown"
    AS_TYPED = "as_typed"
    """It is unknown, and the user chose a literal match by putting it in double quotes."""


@dataclass(frozen=True)
class ResolvedTerm:
    status: TermStatus
    rules: Rules
    """What the understood parts of the term exclude."""
    literal_rules: Rules = ()
    """The words as typed, wherever they are not exactly a known term."""
    is_pregnancy: bool = False

    @property
    def label(self) -> str:
        """The understood parts, as a term that has the same rules."""
        return " and ".join(dict.fromkeys(rule.label for rule in self.rules))


@lru_cache(maxsize=8192)
def resolve_avoid_term(avoid_term: str) -> ResolvedTerm:
    is_quoted = len(avoid_term) > 2 and avoid_term[0] == avoid_term[-1] == '"'
    text = remove_annotations(normalize_characters(avoid_term))
    parts = [_resolve_name(name, allows_correction=not is_quoted) for name in _split_names(text)]
    # A part made of filler words adds nothing: the second of "Lanolin (allergy)".
    parts = [part for part in parts if part.rules or part.literal_rules]
    statuses = {part.status for part in parts}
    if TermStatus.UNKNOWN in statuses or not parts:
        status = TermStatus.AS_TYPED if is_quoted else TermStatus.UNKNOWN
        parts.append(ResolvedTerm(status, (), _make_literal_rules(text)))
    else:
        status = TermStatus.MISSPELLED if TermStatus.MISSPELLED in statuses else TermStatus.KNOWN
    return ResolvedTerm(
        status,
        _merge_rules(part.rules for part in parts),
        _merge_rules(part.literal_rules for part in parts),
        any(part.is_pregnancy for part in parts),
    )


def _merge_rules(rule_groups: Iterable[Rules]) -> Rules:
    return tuple(dict.fromkeys(rule for rules in rule_groups for rule in rules))


def _is_group(rule: AvoidRule) -> bool:
    return bool(rule.family_id or rule.source)


def _make_literal_rules(text: str) -> Rules:
    return (make_literal_rule(text),) if singularize_name(text) else ()


def _split_names(text: str) -> list[str]:
    """Split at brackets and separators, except those inside a known name."""
    if find_rules(singularize_name(text)):
        return [text]
    if spans := find_bracket_spans(text):
        parts = [remove_bracketed_text(text), *(text[start + 1 : end - 1] for start, end in spans)]
        return [name for part in parts for name in _split_names(part)]
    if find_rules(_strip_fillers(singularize_name(text))):
        return [text]
    return _SEPARATOR.split(text)


def _resolve_name(name: str, *, allows_correction: bool) -> ResolvedTerm:
    # Only its capitals tell this abbreviation from the plant.
    name = "Triethanolamine" if name.strip() == "TEA" else name
    phrase, pregnancy_rules = _extract_pregnancy(singularize_name(name))
    # The first word of "Synthetic Wax" is no filler.
    literal_rules = _make_literal_rules(phrase if find_rules(phrase) else _strip_fillers(phrase))
    status = TermStatus.KNOWN
    rules = _interpret_phrase(phrase) or _interpret_foreign_name(name) or _interpret_inci_name(name)
    if not rules and literal_rules:
        corrected_phrase, corrected_pregnancy_rules = _extract_pregnancy(correct_term(phrase))
        if allows_correction:
            rules = _interpret_phrase(corrected_phrase) or corrected_pregnancy_rules
        status = TermStatus.MISSPELLED if rules else TermStatus.UNKNOWN
        rules = rules or _find_embedded_rules(phrase)
    # A group's name is not matched literally, so "no alcohol" does not catch Cetearyl Alcohol.
    if status is TermStatus.KNOWN and any(map(_is_group, rules)):
        literal_rules = ()
    return ResolvedTerm(status, (*pregnancy_rules, *rules), literal_rules, bool(pregnancy_rules))


@cache
def load_pregnancy_terms() -> tuple[str, ...]:
    return tuple(read_toml_file("word_classes.toml")["pregnancy_terms"])


@cache
def _load_pregnancy() -> tuple[re.Pattern[str], Rules]:
    words = read_toml_file("word_classes.toml")
    phrases = (
        " ?".join(singularize_name(text).replace(" ", "")) for text in words["pregnancy_phrases"]
    )
    rules = _merge_rules(find_rules(singularize_name(term)) for term in load_pregnancy_terms())
    return re.compile(rf"\b(?:{'|'.join(phrases)})\b"), rules


def _extract_pregnancy(phrase: str) -> tuple[str, Rules]:
    """Return `phrase` without words such as "pregnant", and the rules that they stand for."""
    pattern, rules = _load_pregnancy()
    remainder, match_count = pattern.subn("", phrase)
    return " ".join(remainder.split()), rules if match_count else ()


def _is_filler(word: str) -> bool:
    return word in load_fillers()


def _strip_fillers(phrase: str) -> str:
    words = phrase.split()
    indices = [index for index, word in enumerate(words) if not _is_filler(word)]
    has_word = any(not words[index].isdigit() or len(words[index]) > 3 for index in indices)
    return " ".join(words[indices[0] : indices[-1] + 1]) if has_word else ""


def _interpret_phrase(phrase: str) -> Rules:
    """Return the rules of "no parabens sulfates", or nothing if a word is not understood."""
    if rules := find_rules(phrase):
        return rules
    terms = list(split_terms(phrase))
    other_words = [text for text, rules in terms if not rules and not _is_filler(text)]
    rules = _merge_rules(rules for _, rules in terms)
    if not other_words or _are_grades(other_words, terms[0]):
        return rules
    fragment = _strip_fillers(phrase)
    if not is_name_fragment(fragment) or _is_unprinted_class(fragment):
        return find_rules(fragment)
    # "Arachis hypogaea" is a genus and its species, and means the plant.
    source_rules = [rule for rule in terms[0][1] if rule.source and len(fragment.split()) == 2]
    return (*source_rules, make_literal_rule(fragment.capitalize()))


def _is_unprinted_class(phrase: str) -> bool:
    """Recognize "proteins" and "seed oils", whose words would miss Keratin and Canola Oil."""
    first_word, *other_words = phrase.removesuffix(" acid").split()
    is_class = first_word in load_words("plant_parts", "substance_classes")
    return is_class and all(map(is_plant_word, other_words))


def _are_grades(words: Sequence[str], first_term: tuple[str, Rules]) -> bool:
    """Return whether `words` are the short codes after a trade name: "Kathon CG", "Tween 80"."""
    text, rules = first_term
    is_trade_name = bool(rules) and text not in load_lexicon() and " " not in text
    return is_trade_name and all(word.isdigit() or len(word) <= 2 for word in words)


def _interpret_foreign_name(name: str) -> Rules:
    translated_phrase = singularize_name(translate_name(name) or "")
    cognate = find_cognate(" ".join(word for word in name.split() if not _is_filler(word.lower())))
    # The cognate may be of a synonym that means more than the INCI name: "huile minérale".
    cognate_names = cognate.names if cognate else ()
    all_rules = _merge_rules(find_rules(singularize_name(item)) for item in cognate_names)
    cognate_rules = tuple(filter(_is_group, all_rules)) or all_rules
    return find_rules(translated_phrase) or cognate_rules or _interpret_phrase(translated_phrase)


def _interpret_inci_name(name: str) -> Rules:
    """Understand an INCI name that the reference lacks, if its family or its source is known."""
    words = list_words(name)
    if not words or not all(map(is_plausible_word, words)) or not is_recognized_name(name):
        return ()
    # "Retinoides" fits a family's pattern, but is that family's name and no member.
    if len(words) == 1 and any(map(_is_group, find_rules(correct_term(singularize_name(name))))):
        return ()
    sources = sorted(find_sources(" ".join(words))) if is_plant_word(words[-1]) else []
    if not sources and not find_text_family_ids(" ".join(words)):
        return ()
    return (
        *(AvoidRule(source.capitalize(), source=source) for source in sources),
        *(
            rule
            for _, rules in split_terms(singularize_name(name))
            for rule in rules
            if rule.family_id
        ),
        make_literal_rule(name),
    )


def _find_embedded_rules(phrase: str) -> Rules:
    """Return the known terms among other words, unless together they are one chemical name."""
    terms = list(split_terms(phrase))
    if any(is_chemical_word(text) for text, rules in terms if not rules):
        return ()
    return _merge_rules(rules for _, rules in terms)
