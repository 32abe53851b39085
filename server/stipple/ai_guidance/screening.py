"""Decides which of the model's tips may be shown. The prompt alone guarantees nothing."""

import re
from collections.abc import Sequence

from stipple.ingredients.avoid import find_avoid_matches, find_mentioned_terms
from stipple.ingredients.claims import remove_claims
from stipple.ingredients.lexicon import remove_idioms
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.relatives import has_related_mention
from stipple.ingredients.sources import find_sources

LINK = re.compile(
    r"://|\]\(|<a\b|\w@\w|\w\w\.(?:[a-z]{2,}|COM|ORG|NET)\b|(?:\bdot|\.) com\b|\b(?:www|WWW)\b"
)
# These two patterns match normalized text.
DIAGNOSIS = re.compile(
    r"""\b(?:
        \w+(?:itis|osis|atoses|iasis|ectasias?) | (?:melan|carcin|angi|syring|chloas|melas)o?mas?
        | acne\w* | rosacea | eczema\w* | couperose | erythema\w* | lupus | impetigo | herpes
        | vitiligo | urticaria | hives | tinea | ringworm | seborrh\w+ | milia | lentig\w+ | pcos
        | cold\ sores? | cyst(?:s|ic)? | (?:pre)?cancer\w* | tumou?rs? | lesions? | infect\w+
        | fungal | demodex | diagnos\w+ | diseases? | disorders? | syndromes? | symptoms?
        | deficienc\w+ | hormonal | allerg(?:y|ies|ic\ reactions?) | rash(?:es)? | warts? | moles?
        | scabies | shingles | (?:pap|pust|nod)ules? | overgrowth | biops\w+ | inflammatory\ skin
    )\b""",
    re.VERBOSE,
)
MEDICINE = re.compile(
    r"""\b(?:
        \w*(?:tretinoin|mycin|cycline|cillin|conazole|nidazole|crolimus|cortisone|steroids?)
        | \w+(?:asone|isone|solone|nolone|etasol|ciclovir|cyclovir|trimazole|afine|oxacin)
        | \w+(?:tirizine|tadine|hydramine|asteride|umab|itinib) | metformin | minoxidil | permethrin
        | anti\ ?(?:biotic|histamine|viral|fungal)s? | adapalene | tazarotene | trifarotene
        | spironolactone | ivermectin | dapsone | brimonidine | oxymetazoline | clascoterone
        | hydroquinone | mupirocin | fusidic | ibuprofen | aspirin | botulinum
        | (?:ro)?accutane | differin | epiduo | retin\ a | tret | botox | tazorac | aklief
        | winlevi | soolantra | finacea | skinoren | duac | benadryl | neosporin | supplements
        | prescri\w+ | medicines? | medicat\w+ | drugs? | pills? | tablets? | contracepti\w+
        | birth\ control | injections?
    )\b""",
    re.VERBOSE,
)


def is_cosmetic_tip(text: str) -> bool:
    """Return False if `text` holds a link, a diagnosis or a medicine."""
    words = normalize_name(text)
    return not (LINK.search(text) or DIAGNOSIS.search(words) or MEDICINE.search(words))


def is_suitable_tip(text: str, avoid_terms: Sequence[str]) -> bool:
    return is_cosmetic_tip(text) and not (
        find_mentioned_terms(text, avoid_terms)
        or has_related_mention(text, avoid_terms)
        or _names_plant_with_avoided_oil(text, avoid_terms)
    )


def _names_plant_with_avoided_oil(text: str, avoid_terms: Sequence[str]) -> bool:
    """A product named after a plant, such as "tea-tree gel", may hold that plant's oil."""
    sources = find_sources(remove_idioms(normalize_name(remove_claims(text))))
    return bool(find_avoid_matches((f"{source} oil" for source in sources), avoid_terms))
