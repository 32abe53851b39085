"""Asks the language model for tips, and checks their text against ingredient terms."""

from collections.abc import Sequence
from dataclasses import asdict

from pydantic import BaseModel, Field

from stipple.ai_guidance.schemas import AiTip
from stipple.domain.skin import Zone
from stipple.ingredients.avoid import find_avoid_matches
from stipple.ingredients.avoid_terms import parse_avoid_term
from stipple.ingredients.avoid_vocabulary import find_family, singularize_name
from stipple.ingredients.normalization import normalize_name
from stipple.research.language_model import LanguageModel
from stipple.scans.models import ZoneResult

MAX_PHRASE_WORD_COUNT = 3

INSTRUCTIONS = """You write cosmetic skincare tips in kind, plain British English. `zones` holds \
measurements of facial zones from a selfie. Scores run from 0 to 100, and higher means more \
visible. Write a tip of one or two sentences for each of the two or three zones that would gain \
most from care. Suggest habits and ingredient types. Do not diagnose, name a disease, a medicine \
or a brand, quote a score or include a link."""


class TipsReply(BaseModel):
    tips: list[AiTip] = Field(min_length=1, max_length=len(Zone))


def generate_tips(model: LanguageModel, zone_results: Sequence[ZoneResult]) -> list[AiTip]:
    """Send only the values of the visible zones, and keep only the tips about those zones."""
    zones = {
        result.zone: {
            **asdict(result.scores),
            "pore_shape": result.pore_shape,
            "pore_type": result.pore_type,
        }
        for result in zone_results
        if result.scores
    }
    reply = model.generate_reply(INSTRUCTIONS, {"zones": zones}, TipsReply)
    return [tip for tip in reply.tips if tip.zone in zones]


def mentions_ingredient(text: str, ingredient_terms: Sequence[str]) -> bool:
    """Return whether a phrase of `text` names an ingredient or family in `ingredient_terms`."""
    words = normalize_name(text).split()
    phrases = [
        " ".join(words[start : start + word_count])
        for start in range(len(words))
        for word_count in range(1, MAX_PHRASE_WORD_COUNT + 1)
        # "Fragrance-free" names what a product lacks.
        if "free" not in words[start : start + word_count + 1]
    ]
    # A tip, unlike a label, names an active family as a whole: "a retinoid", "alpha hydroxy acids".
    families = [rule.family for term in ingredient_terms for rule in parse_avoid_term(term)]
    active_families = [family for family in families if family and family.is_active]
    return bool(find_avoid_matches(phrases, ingredient_terms)) or any(
        find_family(singularize_name(phrase)) in active_families for phrase in phrases
    )
