"""Reports which of the features that need a language model or web search this server has."""

from fastapi import APIRouter

from stipple.core.schemas import ApiModel

router = APIRouter(tags=["capabilities"])


class Capabilities(ApiModel):
    name_lookup: bool
    ai_guidance: bool
    deep_research: bool


@router.get("/capabilities")
def get_capabilities() -> Capabilities:
    return Capabilities(name_lookup=False, ai_guidance=False, deep_research=False)
