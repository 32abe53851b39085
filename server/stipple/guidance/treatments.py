"""The rule table of the report and the planner: what treats each concern, and when."""

from dataclasses import dataclass

from stipple.domain.schedule import EVERY_DAY, Weekday
from stipple.domain.skin import Concern
from stipple.ingredients.families import Slot, find_clashes

# The three sets are disjoint, so that an acid, a retinoid and one other irritant fit in a week.
ACID_DAYS = (Weekday.MON, Weekday.THU)
RETINOID_DAYS = (Weekday.TUE, Weekday.SAT)
REMAINING_DAYS = (Weekday.WED, Weekday.FRI, Weekday.SUN)

EXFOLIANT_FAMILY_IDS = frozenset({"aha", "bha", "pha"})
ACID_AND_RETINOID_FAMILY_IDS = EXFOLIANT_FAMILY_IDS | {"azelaic_acid", "retinoid"}


@dataclass(frozen=True)
class Treatment:
    product_type: str
    short_name: str
    """Names the treatment inside a sentence."""
    instruction: str
    """Says how to apply it. `slots` and `weekdays` say when."""
    ingredients: tuple[str, ...] = ()
    """The INCI name of every ingredient that the texts mention."""
    family_id: str | None = None
    """The ingredient family, any member of which a product of this type can hold."""
    slots: tuple[Slot, ...] = ("am", "pm")
    """It is used in each of them."""
    weekdays: tuple[Weekday, ...] = EVERY_DAY
    intro_weekdays: tuple[Weekday, ...] = ()
    """Replaces `weekdays` for the first `INTRO_WEEK_COUNT` weeks, unless empty."""
    may_irritate: bool = False
    is_drying: bool = False

    @property
    def needs_sunscreen(self) -> bool:
        return self.family_id in ACID_AND_RETINOID_FAMILY_IDS


SALICYLIC_ACID = Treatment(
    "Salicylic acid exfoliant",
    "salicylic acid",
    "Salicylic acid helps keep pores clear. Smooth it on after cleansing, then moisturise.",
    ("Salicylic Acid",),
    "bha",
    slots=("pm",),
    weekdays=ACID_DAYS,
    intro_weekdays=(Weekday.MON,),
    may_irritate=True,
)
LACTIC_ACID = Treatment(
    "Lactic acid exfoliant",
    "lactic acid",
    "Lactic acid smooths the surface. Apply it after cleansing, then moisturise.",
    ("Lactic Acid",),
    "aha",
    slots=("pm",),
    weekdays=ACID_DAYS,
    intro_weekdays=(Weekday.MON,),
    may_irritate=True,
)
PHA = Treatment(
    "PHA exfoliant",
    "a mild PHA",
    "A mild PHA gently clears the surface. Apply it after cleansing, then moisturise.",
    ("Gluconolactone",),
    "pha",
    slots=("pm",),
    weekdays=ACID_DAYS,
    intro_weekdays=(Weekday.MON,),
)
RETINOID = Treatment(
    "Retinoid serum",
    "a retinoid",
    "A retinoid helps skin look firmer. Use a pea-sized amount on dry skin, then moisturise.",
    ("Retinol",),
    "retinoid",
    slots=("pm",),
    weekdays=RETINOID_DAYS,
    intro_weekdays=(Weekday.SAT,),
    may_irritate=True,
)
BENZOYL_PEROXIDE = Treatment(
    "Benzoyl peroxide spot gel",
    "benzoyl peroxide",
    "Benzoyl peroxide helps blemishes clear. Dab a little on the spots only.",
    ("Benzoyl Peroxide",),
    "benzoyl_peroxide",
    slots=("am",),
    weekdays=REMAINING_DAYS,
    intro_weekdays=(Weekday.WED, Weekday.SUN),
    may_irritate=True,
    is_drying=True,
)
SULFUR = Treatment(
    "Sulphur spot gel",
    "sulphur",
    "Sulphur helps dry the look of blemishes. Dab a little on the spots only.",
    ("Sulfur",),
    "sulfur",
    slots=("pm",),
    weekdays=REMAINING_DAYS,
    intro_weekdays=(Weekday.WED, Weekday.SUN),
    may_irritate=True,
    is_drying=True,
)
VITAMIN_C = Treatment(
    "Vitamin C serum",
    "vitamin C",
    "Vitamin C helps your skin tone look more even. Use a few drops under your sunscreen.",
    ("Ascorbic Acid",),
    "vitamin_c",
    slots=("am",),
    weekdays=REMAINING_DAYS,
    intro_weekdays=(Weekday.WED, Weekday.SUN),
    may_irritate=True,
)
AZELAIC_ACID = Treatment(
    "Azelaic acid cream",
    "azelaic acid",
    "Azelaic acid helps skin look calmer and clearer. Use a thin layer, then moisturise.",
    ("Azelaic Acid",),
    "azelaic_acid",
    slots=("am",),
    intro_weekdays=REMAINING_DAYS,
)
CLAY = Treatment(
    "Clay mask",
    "a clay mask",
    "A clay mask soaks up extra oil. Rinse it off before it has fully dried.",
    ("Kaolin",),
    "clay",
    slots=("pm",),
    weekdays=(Weekday.SUN,),
    is_drying=True,
)
NIACINAMIDE = Treatment(
    "Niacinamide serum",
    "niacinamide",
    "Niacinamide helps skin look balanced and even. Use a few drops before your moisturiser.",
    ("Niacinamide",),
    "niacinamide",
)
ZINC = Treatment(
    "Zinc toner",
    "a zinc toner",
    "A toner with zinc helps keep shine in check. Pat it on after cleansing.",
    ("Zinc PCA",),
    "zinc_salt",
)
PEPTIDES = Treatment(
    "Peptide serum",
    "peptides",
    "Peptides are a gentle way to help skin look firmer. Use a few drops before your moisturiser.",
    ("Palmitoyl Tripeptide-1",),
    "peptide",
)
HYALURONIC_ACID = Treatment(
    "Hydrating serum",
    "hyaluronic acid",
    "Hyaluronic acid plumps the surface, so pores show less. Apply it to damp skin.",
    ("Hyaluronic Acid", "Sodium Hyaluronate"),
    "hyaluronic_acid",
)
CENTELLA = Treatment(
    "Soothing serum",
    "centella",
    "A serum with centella helps skin look calmer. Press it in gently, without rubbing.",
    ("Centella Asiatica Extract",),
    "soothing",
)
CERAMIDES = Treatment(
    "Barrier cream",
    "a ceramide cream",
    "A plain cream with ceramides keeps skin comfortable.",
    ("Ceramide NP",),
    "ceramide",
)
SUNSCREEN = Treatment(
    "Sunscreen", "sunscreen", "Sunscreen keeps spots from deepening. Apply it last.", slots=("am",)
)
CLEANSER = Treatment("Gentle cleanser", "a gentle cleanser", "Cleanse gently, with lukewarm water.")
MOISTURIZER = Treatment(
    "Light moisturiser", "a light moisturiser", "A light moisturiser keeps skin comfortable."
)

TREATMENTS_BY_CONCERN = {
    Concern.OIL_PRONE_PORES: (SALICYLIC_ACID, NIACINAMIDE, CLAY, PHA, CLEANSER),
    Concern.FIRMNESS_RELATED_PORES: (RETINOID, PEPTIDES, HYALURONIC_ACID, LACTIC_ACID, MOISTURIZER),
    Concern.OIL: (NIACINAMIDE, CLAY, ZINC, CLEANSER),
    Concern.REDNESS: (CENTELLA, AZELAIC_ACID, CERAMIDES, NIACINAMIDE, MOISTURIZER),
    Concern.DARK_SPOTS: (VITAMIN_C, AZELAIC_ACID, NIACINAMIDE, SUNSCREEN, MOISTURIZER),
    Concern.BREAKOUTS: (BENZOYL_PEROXIDE, AZELAIC_ACID, SALICYLIC_ACID, SULFUR, CLEANSER),
    Concern.BLACKHEADS: (SALICYLIC_ACID, CLAY, PHA, CLEANSER),
}
"""In order of preference. Each row ends with a treatment that nothing excludes."""

TREATMENTS_BY_FAMILY = {
    treatment.family_id: treatment
    for treatments in TREATMENTS_BY_CONCERN.values()
    for treatment in treatments
    if treatment.family_id
}

SUN_SENSITIVE_CONCERNS = {Concern.FIRMNESS_RELATED_PORES, Concern.DARK_SPOTS}


def can_combine(first: Treatment, second: Treatment) -> bool:
    """False for two irritants or two exfoliants on a day, or a clashing pair in a slot."""
    if first == second or set(first.weekdays).isdisjoint(second.weekdays):
        return True
    if first.may_irritate and second.may_irritate:
        return False
    if {first.family_id, second.family_id} <= EXFOLIANT_FAMILY_IDS:
        return False
    shares_slot = not set(first.slots).isdisjoint(second.slots)
    return not (shares_slot and find_clashes(first.ingredients, second.ingredients))
