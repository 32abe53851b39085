"""Reports which of the features that need a language model or web search this server has."""

from fastapi import APIRouter

from stipple.ai_guidance.dependencies import InjectedAiGuidanceRunner
from stipple.core.schemas import ApiModel
from stipple.plans.dependencies import InjectedPlanServices
from stipple.products.dependencies import InjectedProductServices

router = APIRouter(tags=["capabilities"])


class Capabilities(ApiModel):
    name_lookup: bool
    ai_guidance: bool
    deep_research: bool


@router.get("/capabilities")
def get_capabilities(
    products: InjectedProductServices,
    plans: InjectedPlanServices,
    ai_guidance_runner: InjectedAiGuidanceRunner,
) -> Capabilities:
    return Capabilities(
        name_lookup=products.lookup is not None,
        ai_guidance=ai_guidance_runner is not None,
        deep_research=plans.is_deep_research_available,
    )
