"""The product types that suit each concern."""

from dataclasses import dataclass

from stipple.domain.skin import Concern


@dataclass(frozen=True)
class Treatment:
    product_type: str
    instruction: str
    ingredients: tuple[str, ...] = ()
    """The INCI name of every ingredient that `product_type` or `instruction` mentions."""
    may_irritate: bool = False
    family_id: str | None = None
    """Set if `product_type` stands for any member of an ingredient family."""


SALICYLIC_ACID = Treatment(
    "Salicylic acid exfoliant",
    "Salicylic acid, two or three evenings a week, helps keep pores clear.",
    ("Salicylic Acid",),
    may_irritate=True,
)
RETINOID = Treatment(
    "Retinoid serum",
    "A gentle retinoid helps skin look firmer. Use it on its own, a few evenings a week.",
    ("Retinol",),
    may_irritate=True,
    family_id="retinoid",
)
BENZOYL_PEROXIDE = Treatment(
    "Benzoyl peroxide spot gel",
    "Dab a little benzoyl peroxide on the spots only, and try not to squeeze them.",
    ("Benzoyl Peroxide",),
    may_irritate=True,
)
VITAMIN_C = Treatment(
    "Vitamin C serum",
    "Vitamin C in the morning helps even out the look of your skin tone.",
    ("Ascorbic Acid",),
    may_irritate=True,
    family_id="vitamin_c",
)
NIACINAMIDE = Treatment(
    "Niacinamide serum",
    "A light niacinamide serum each day helps skin look balanced and even.",
    ("Niacinamide",),
)
AZELAIC_ACID = Treatment(
    "Azelaic acid cream",
    "A thin layer of azelaic acid once a day helps skin look calmer and clearer.",
    ("Azelaic Acid",),
)
CLAY = Treatment(
    "Clay mask", "A clay mask once a week soaks up extra oil.", ("Kaolin",), family_id="clay"
)
PHA = Treatment(
    "PHA toner",
    "A mild PHA toner, a few evenings a week, gently clears the surface.",
    ("Gluconolactone",),
    family_id="pha",
)
PEPTIDES = Treatment(
    "Peptide serum",
    "A daily peptide serum is a gentle way to help skin look firmer.",
    ("Palmitoyl Tripeptide-1",),
    family_id="peptide",
)
HYALURONIC_ACID = Treatment(
    "Hydrating serum",
    "Hyaluronic acid on damp skin plumps the surface, so pores show less.",
    ("Hyaluronic Acid", "Sodium Hyaluronate"),
    family_id="hyaluronic_acid",
)
CENTELLA = Treatment(
    "Soothing serum",
    "Wash with lukewarm water, then smooth on a soothing serum with centella.",
    ("Centella Asiatica Extract",),
    family_id="soothing",
)
CERAMIDES = Treatment(
    "Barrier cream",
    "A plain cream with ceramides keeps skin comfortable.",
    ("Ceramide NP",),
    family_id="ceramide",
)
SUNSCREEN = Treatment("Sunscreen", "Sunscreen every morning protects your progress.")
CLEANSER = Treatment("Gentle cleanser", "Cleanse gently, morning and evening.")
MOISTURIZER = Treatment("Light moisturiser", "A light moisturiser keeps this zone comfortable.")

# In order of preference. Each list ends with a treatment that names no ingredient.
TREATMENTS_BY_CONCERN = {
    Concern.OIL_PRONE_PORES: (SALICYLIC_ACID, NIACINAMIDE, CLAY, CLEANSER),
    Concern.FIRMNESS_RELATED_PORES: (RETINOID, PEPTIDES, HYALURONIC_ACID, MOISTURIZER),
    Concern.OIL: (NIACINAMIDE, CLAY, CLEANSER),
    Concern.REDNESS: (CENTELLA, AZELAIC_ACID, CERAMIDES, MOISTURIZER),
    Concern.DARK_SPOTS: (VITAMIN_C, AZELAIC_ACID, NIACINAMIDE, SUNSCREEN),
    Concern.BREAKOUTS: (BENZOYL_PEROXIDE, AZELAIC_ACID, SALICYLIC_ACID, CLEANSER),
    Concern.BLACKHEADS: (SALICYLIC_ACID, CLAY, PHA, CLEANSER),
}

SUN_SENSITIVE_CONCERNS = {Concern.FIRMNESS_RELATED_PORES, Concern.DARK_SPOTS}
