"""Infers from a product's name what it can be used as."""

import re

from stipple.ingredients.normalization import normalize_name
from stipple.plans.types import ProductType

NOT_FOR_THE_FACE = re.compile(
    r"\b(?:body|hands?|foot|feet|hair|scalp|shampoo|conditioner|shower|deodorant)\b"
)
NOT_A_STEP = re.compile(
    r"\b(?:eyes?|lips?|set|kit|bundle|duo|trio|sample|mini|travel|refill|supplements?|tablets"
    r"|gummies|foundation|concealer|after ?sun|best|vs)\b"
)
# The first pattern that matches decides: a "Salicylic Acid Cleanser" is no exfoliant.
TYPE_PATTERNS = {
    ProductType.CLEANSER: r"cleans\w+|wash|soap|scrub|micellar|nettoyante?|reinigungs\w+|waschgel",
    ProductType.MASK: r"\w*maske?|masque",
    ProductType.SUNSCREEN: r"(?:spf|lsf) (?:[3-9]\d|100)|sun ?(?:screen|cream|block)(?!.* spf)",
    ProductType.RETINOID: r"retin(?:ol|al|oid)",
    ProductType.EXFOLIANT: r"exfolia\w+|peel(?:ing)?|[abp]ha|salicylic|glycolic|lactic|mandelic",
    ProductType.TONER: r"toner|tonic|tonique|essence|gesichtswasser",
    ProductType.SPOT_TREATMENT: r"(?<!dark )spot|benzoyl|azelaic|sulfur",
    ProductType.SERUM: r"\w*serum|ampoule|booster|concentrate|drops",
    ProductType.MOISTURIZER: r"moisturi[sz]\w+|\w*cream|\w*creme|lotion|emulsion|hydrator",
}


def is_routine_product(name: str) -> bool:
    """Return False for sets, trial sizes, make-up and products for other parts of the body."""
    text = normalize_name(name)
    is_for_the_face = "face" in text.split() or not NOT_FOR_THE_FACE.search(text)
    return is_for_the_face and not NOT_A_STEP.search(text)


def infer_product_type(name: str) -> ProductType | None:
    text = normalize_name(name)
    return next(
        (
            item
            for item, pattern in TYPE_PATTERNS.items()
            if re.search(rf"\b(?:{pattern})s?\b", text)
        ),
        None,
    )
