"""The terms that avoid matching understands: families, sources, reference names and aliases."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from stipple.ingredients.data_files import read_toml_file
from stipple.ingredients.families import find_family_ids, load_families
from stipple.ingredients.lexicon import is_plausible_word, load_words
from stipple.ingredients.normalization import (
    collect_phrase_words,
    match_longest_phrases,
    singularize_name,
)
from stipple.ingredients.reference_table import ReferenceIngredient, load_reference
from stipple.ingredients.sources import index_sources

# A synonym this short, such as "MIT" or "Salt", is also a word of unrelated text.
MAX_AMBIGUOUS_LENGTH = 5

# After a chemical word, these end a longer name instead of being a term: "ellagic acid".
_GENERIC_WORDS = frozenset(("acid", "alcohol", "glucoside", "sulfate", "water", "salt"))
_CHEMICAL_ENDINGS = ("ic", "yl", "ium", "fatty")


@dataclass(frozen=True)
class AvoidRule:
    """Excludes a family, everything made from a source, or each name that holds a phrase.

    A phrase is text in the form that `singularize_name` returns.
    """

    label: str
    family_id: str | None = None
    source: str | None = None
    phrases: tuple[str, ...] = ()


Rules = tuple[AvoidRule, ...]


def make_literal_rule(text: str) -> AvoidRule:
    return AvoidRule(text, phrases=(singularize_name(text),))


def _list_keys(phrase: str) -> tuple[str, str]:
    """One key ignores spacing. The other ignores word order: "balsam of Peru", "Peru balsam"."""
    words = phrase.split()
    # A number or a letter keeps its position: "a vitamin" is not vitamin A.
    has_code = any(word.isdigit() or len(word) == 1 for word in words)
    is_ordered = has_code or "of" in (words[0], words[-1])
    sorted_words = words if is_ordered else sorted(word for word in words if word != "of")
    return "".join(words), " ".join(sorted_words)


@cache
def load_vocabulary() -> dict[str, Rules]:
    """Return the rules of every known term, by its phrase."""
    rules_by_phrase: dict[str, Rules] = {}
    for name, (source, *_) in index_sources().items():
        rules_by_phrase[singularize_name(name)] = (AvoidRule(source.capitalize(), source=source),)
    for entry in load_reference():
        for phrase in map(singularize_name, entry.names):
            rules_by_phrase[phrase] = _list_reference_rules(phrase, entry, rules_by_phrase)
    for family in load_families().values():
        for term in (family.label, *family.terms):
            phrase = singularize_name(term)
            # "BHA" is also the INCI name of an antioxidant, which is no member of that family.
            other_rules = [
                rule
                for rule in rules_by_phrase.get(phrase, ())
                if rule.phrases and family.id not in find_family_ids(rule.label)
            ]
            rules_by_phrase[phrase] = (AvoidRule(family.label, family.id), *other_rules)
    for entry in load_reference():
        rules_by_phrase |= _extend_family_to_synonyms(entry, rules_by_phrase)
    for phrase, rules in list(rules_by_phrase.items()):
        if phrase.endswith("ic acid"):
            rules_by_phrase.setdefault(phrase.removesuffix(" acid"), rules)
    for alias, targets in read_toml_file("aliases.toml").items():
        rules = rules_by_phrase.get(singularize_name(alias), ())
        for target in targets:
            rules += rules_by_phrase.get(singularize_name(target), (make_literal_rule(target),))
        rules_by_phrase[singularize_name(alias)] = rules
    return rules_by_phrase


def _extend_family_to_synonyms(
    entry: ReferenceIngredient, rules_by_phrase: dict[str, Rules]
) -> dict[str, Rules]:
    """If one name of `entry` means its family, so do its synonyms: "Parfum" and "Fragancia"."""
    phrases = list(map(singularize_name, entry.names))
    for rule in (rules_by_phrase[phrase][0] for phrase in phrases):
        if rule.family_id and rule.family_id in find_family_ids(entry.inci_name):
            return {item: (rule,) for item in phrases[1:] if not rules_by_phrase[item][0].family_id}
    return {}


def _list_reference_rules(
    phrase: str, entry: ReferenceIngredient, rules_by_phrase: dict[str, Rules]
) -> Rules:
    """An everyday name, such as "almond oil", means its source, and an INCI name its species."""
    source_rules = tuple(rule for rule in rules_by_phrase.get(phrase, ()) if rule.source)
    if any(rule.source == phrase for rule in source_rules):
        return source_rules
    inci_phrase, *synonyms = map(singularize_name, entry.names)
    long_synonyms = (synonym for synonym in synonyms if len(synonym) > MAX_AMBIGUOUS_LENGTH)
    phrases = (_remove_plant_part(inci_phrase), *long_synonyms)
    reference_rule = AvoidRule(entry.inci_name, phrases=phrases)
    if phrase == inci_phrase:
        return (reference_rule,)
    plant_name = " ".join(word for word in phrase.split() if not is_plant_word(word))
    plant_rules = (rule for rule in rules_by_phrase.get(plant_name, ()) if rule.source)
    return (*(source_rules or plant_rules), reference_rule)


def _remove_plant_part(phrase: str) -> str:
    """Reduce "rosa canina fruit oil" to its species, as labels name the part in several ways."""
    words = phrase.split()
    while len(words) > 2 and is_plant_word(words[-1]):
        words.pop()
    return " ".join(words)


@cache
def load_fillers() -> frozenset[str]:
    """Return the words of an avoid term that name no ingredient."""
    words = load_words("fillers", "descriptors", "product_qualifiers", "product_types")
    return frozenset(map(singularize_name, words))


def is_plant_word(word: str) -> bool:
    return word in load_words("plant_parts", "plant_forms")


@cache
def _index_vocabulary() -> dict[str, Rules]:
    return {key: rules for phrase, rules in load_vocabulary().items() for key in _list_keys(phrase)}


@cache
def _load_phrase_words() -> frozenset[str]:
    return collect_phrase_words(load_vocabulary())


def find_rules(phrase: str) -> Rules:
    """Return the rules of `phrase` if the whole of it is a known term."""
    if rules := load_vocabulary().get(phrase):
        return rules
    if " " not in phrase:
        return _index_vocabulary().get(phrase, ())
    return next(filter(None, map(_index_vocabulary().get, _list_keys(phrase))), ())


def split_terms(phrase: str) -> Iterator[tuple[str, Rules]]:
    """Yield the known terms of `phrase` with their rules, and each other word with none."""
    previous_word = ""
    follows_source = follows_family = False
    for text, rules in match_longest_phrases(phrase.split(), find_rules, _load_phrase_words()):
        may_be_form = follows_source or (follows_family and not rules)
        if may_be_form and all(map(is_plant_word, text.split())):
            continue
        ends_name = text in _GENERIC_WORDS and is_chemical_word(previous_word)
        yield text, rules if rules and not ends_name else ()
        if rules:
            # The "acid" of "acrylic acid" is no term, although "acrylic" is one.
            previous_word = text if text.endswith("ic") else ""
            follows_source = any(rule.source or rule.family_id == "coconut" for rule in rules)
            follows_family = any(rule.family_id for rule in rules)
        else:
            previous_word, follows_source, follows_family = text, False, False


def is_chemical_word(word: str) -> bool:
    if word in load_words("fillers", "descriptors", "product_types"):
        return False
    return word.endswith(_CHEMICAL_ENDINGS) or (len(word) > 3 and is_plausible_word(word))


@cache
def _load_name_fragments() -> frozenset[str]:
    names = (singularize_name(name).split() for entry in load_reference() for name in entry.names)
    return frozenset(
        "".join(words[start:end])
        for words in names
        for start in range(len(words))
        for end in range(start + 1, len(words) + 1)
    )


def is_name_fragment(phrase: str) -> bool:
    """Return whether reference names hold `phrase`, as they hold "glycol" and "EDTA"."""
    key = phrase.replace(" ", "")
    return len(key) > 2 and key in _load_name_fragments()
