"""Canonical forms of ingredient names, so that equal names compare equal."""

import re
import unicodedata

# British spellings and their INCI equivalents.
SPELLING_VARIANTS = {
    "sulph": "sulf",
    "aluminium": "aluminum",
    "hydrolysed": "hydrolyzed",
    "colour": "color",
    "flavour": "flavor",
}

_TOKEN = re.compile(r"[^\W\d_]+|\d+")
_ABSENCE_CLAIM = re.compile(
    r"\b\w+( oils?| acid)? (free|frei|alternative)\b|\b(no|without|sans|ohne|sin|senza) (?!\d).*"
)


def normalize_name(text: str) -> str:
    """Return the words and numbers of `text` in lower case, unaccented and space-separated."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    unaccented_text = "".join(char for char in decomposed_text if not unicodedata.combining(char))
    for variant, spelling in SPELLING_VARIANTS.items():
        unaccented_text = unaccented_text.replace(variant, spelling)
    return " ".join(_TOKEN.findall(unaccented_text))


def make_lookup_key(text: str) -> str:
    """Return a key that also ignores spacing: "Methyl paraben" equals "METHYLPARABEN"."""
    return normalize_name(text).replace(" ", "")


def remove_absence_claims(normalized_name: str) -> str:
    """Remove "fragrance free" and "no parabens", which name what a product lacks."""
    return _ABSENCE_CLAIM.sub("", normalized_name).strip()
