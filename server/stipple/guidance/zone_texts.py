"""The fixed sentences of zone guidance. None names an ingredient."""

from collections.abc import Iterable

from stipple.domain.measurements import HiddenReason
from stipple.domain.skin import Metric, Zone

BALANCED_ZONE = "Nothing stands out on your {zone}, so your daily basics are enough."
ORDINARY_ZONE = "Your {zone} shows {findings}, as most do. Your daily basics are enough."
SAME_CHEEK_CARE = "Give it the same care as your left cheek."

HIDDEN_ZONE = {
    HiddenReason.HAIR: "Hair covered your {zone}. Tie or clip it back for your next scan.",
    HiddenReason.BEARD: "Facial hair covers your {zone}, so the skin under it can't be measured.",
    HiddenReason.GLARE: "Glare washed out your {zone}. Try softer light, such as a shaded window.",
    HiddenReason.COVERED: "Something covered your {zone}, so it wasn't measured this time.",
}

METRIC_NOUNS = {
    Metric.PORE_SIZE: "pores",
    Metric.OIL: "shine",
    Metric.REDNESS: "redness",
    Metric.DARK_SPOTS: "dark spots",
    Metric.BREAKOUTS: "breakouts",
    Metric.BLACKHEADS: "blackheads",
}

_CHEEK_HABITS = {
    Metric.PORE_SIZE: "Pores on the cheeks show less when the skin is well moisturised.",
    Metric.OIL: "If a rich cream leaves your cheeks shiny, try a gel instead.",
    Metric.REDNESS: "Hot water and cold wind make cheeks flush, so wash with lukewarm water.",
    Metric.DARK_SPOTS: "Cheekbones catch the most sun, so top up your sunscreen there.",
    Metric.BREAKOUTS: "Wipe your phone and change your pillowcase often.",
    Metric.BLACKHEADS: "Take off make-up and sunscreen fully before bed.",
}

HABITS = {
    Zone.FOREHEAD: {
        Metric.PORE_SIZE: "Cleanse right up to your hairline, and rinse well.",
        Metric.OIL: "Blot during the day instead of washing again.",
        Metric.REDNESS: "Keep hot shower water and hairdryer heat off your forehead.",
        Metric.DARK_SPOTS: "A hat with a brim shades this zone well.",
        Metric.BREAKOUTS: "Keep hair products off your forehead, and wash hats often.",
        Metric.BLACKHEADS: "Wash your face after you rinse out conditioner.",
    },
    Zone.NOSE: {
        Metric.PORE_SIZE: "Nearly everyone's pores are largest here, and scrubbing won't help.",
        Metric.OIL: "Your nose needs less moisturiser than the rest of your face.",
        Metric.REDNESS: "Keep strong products out of the creases beside your nostrils.",
        Metric.DARK_SPOTS: "Sunscreen rubs off the nose first, so top it up outdoors.",
        Metric.BREAKOUTS: "If you wear glasses, wipe the nose pads each day.",
        Metric.BLACKHEADS: "Skip squeezing and pore strips, as pores soon fill again.",
    },
    Zone.LEFT_CHEEK: _CHEEK_HABITS,
    Zone.RIGHT_CHEEK: _CHEEK_HABITS,
    Zone.CHIN: {
        Metric.PORE_SIZE: "The crease under your lip is easy to miss when you cleanse.",
        Metric.OIL: "A thin layer of moisturiser is enough on your chin.",
        Metric.REDNESS: "Rinse off toothpaste well, and go gently if you shave here.",
        Metric.DARK_SPOTS: "Marks fade sooner when blemishes are left alone.",
        Metric.BREAKOUTS: "Try not to pick, or to rest your chin on your hands.",
        Metric.BLACKHEADS: "Keep lip balm to your lips, as it can clog the pores below.",
    },
}


def format_zone(zone: Zone) -> str:
    return zone.replace("_", " ")


def join_phrases(phrases: Iterable[str]) -> str:
    """Return "a", "a, b and c" or "a and b, and c". `phrases` must not be empty."""
    *leading, last = phrases
    comma = "," if any(" and " in phrase for phrase in (*leading, last)) else ""
    return f"{', '.join(leading)}{comma} and {last}" if leading else last
