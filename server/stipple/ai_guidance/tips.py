"""Asks the language model for tips."""

from collections.abc import Sequence
from dataclasses import asdict

from pydantic import BaseModel, Field

from stipple.ai_guidance.schemas import AiTip
from stipple.ai_guidance.screening import is_cosmetic_tip
from stipple.domain.skin import Zone
from stipple.research.language_model import LanguageModel
from stipple.scans.models import ZoneResult

INSTRUCTIONS = """You write cosmetic skincare tips in kind, plain British English. `zones` holds \
measurements of facial zones from a selfie. Scores run from 0 to 100, and higher means more \
visible. Write a tip of one or two sentences for each of the two or three zones that would gain \
most from care. Suggest habits and ingredient types. Do not diagnose, name a disease, a medicine \
or a brand, quote a score or include a link. Write "breakouts", never "acne"."""


class TipsReply(BaseModel):
    tips: list[AiTip] = Field(min_length=1, max_length=len(Zone))


def generate_tips(model: LanguageModel, zone_results: Sequence[ZoneResult]) -> list[AiTip]:
    """Send only the values of the visible zones, and keep only cosmetic tips about them."""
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
    return [tip for tip in reply.tips if tip.zone in zones and is_cosmetic_tip(tip.text)]
