"""Splits one printed ingredient into its name and the synonyms printed with it."""

import re
from functools import lru_cache

from stipple.ingredients.brackets import (
    MASK_CHARACTER,
    find_bracket_spans,
    mask_brackets,
    remove_bracketed_text,
)
from stipple.ingredients.cleaning import is_plain_name, normalize_characters, remove_annotations
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.reference_table import get_reference_ingredient

# In these names a slash joins the components of one substance.
_COMPOUND_NAME = re.compile(r"polymer|ferment|resin\b|esters\b|/\s*\w+ate$", re.IGNORECASE)
# Canadian labels end a name with its French translation.
_FRENCH_NAME = re.compile(r"^\w+ (?:d[eu][ -]|d')", re.IGNORECASE)
# Bracketed text that describes the ingredient instead of naming it.
_NOTE = re.compile(
    r"\b(nano|organic|bio|origine?|derived|from|source|based|certified|agent|alternative"
    r"|preservative|emulsifier|plant|vegetable|natural)\b"
)


@lru_cache(maxsize=8192)
def split_printed_name(printed_name: str) -> tuple[str, ...]:
    """Return the main name of `printed_name`, followed by its printed synonyms.

    "Aqua/Water (Eau)" has three names. "Caprylic/Capric Triglyceride" has one, and so has
    "Butyrospermum Parkii (Shea) Butter", whose bracket translates only a part of the name.
    """
    if is_plain_name(printed_name):
        return (remove_annotations(printed_name),)
    text = remove_annotations(normalize_characters(printed_name))
    names = [*_split_at_slashes(remove_bracketed_text(text)), *_list_bracketed_synonyms(text)]
    return tuple(dict.fromkeys(name for name in names if normalize_name(name))) or (text,)


def _split_at_slashes(name: str) -> list[str]:
    if "/" not in name or get_reference_ingredient(name):
        return [name]
    parts = [part.strip() for part in name.split("/") if part.strip()]
    is_known = [get_reference_ingredient(part) is not None for part in parts]
    if all(is_known) or _FRENCH_NAME.search(parts[-1]):
        return parts
    if _COMPOUND_NAME.search(name):
        return [name]
    has_common_last_word = len({part.split()[-1].casefold() for part in parts}) == 1
    return parts if is_known[0] or has_common_last_word else [name]


def _list_bracketed_synonyms(text: str) -> list[str]:
    synonyms = []
    name_length = len(mask_brackets(text).rstrip(f"{MASK_CHARACTER} /."))
    for start, end in find_bracket_spans(text):
        is_trailing = start >= name_length
        for part in re.split(r"(?<!\d),|,(?!\d)|[/;()]", text[start:end]):
            is_name = is_trailing and not _NOTE.search(normalize_name(part))
            if is_name or get_reference_ingredient(part):
                synonyms.append(part.strip())
    return synonyms
