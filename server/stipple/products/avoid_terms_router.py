"""The routes that tell the app what each avoid term catches."""

from fastapi import APIRouter, Depends
from pydantic import Field

from stipple.accounts.dependencies import CurrentProfile, get_current_user_session
from stipple.accounts.schemas import AvoidTerms
from stipple.core.schemas import ApiModel
from stipple.ingredients.avoid import list_caught_names
from stipple.ingredients.avoid_terms import TermStatus, resolve_avoid_term
from stipple.ingredients.sources import WILDCARD, load_sources
from stipple.products.avoid_filters import AvoidFilter, build_avoid_filters

EXAMPLE_COUNT = 3

router = APIRouter(prefix="/avoid-terms", dependencies=[Depends(get_current_user_session)])


class AvoidTermList(ApiModel):
    terms: AvoidTerms


class AvoidTermResolution(ApiModel):
    term: str
    status: TermStatus
    meaning: str = Field(description="What is understood. For `misspelled`, the term to offer.")
    examples: list[str] = Field(description="A few of the ingredients that the term catches.")
    has_more: bool = Field(description="Whether it catches more than `examples`.")


@router.post("/resolve")
def resolve_avoid_terms(body: AvoidTermList) -> list[AvoidTermResolution]:
    """Changes nothing. It is a POST so that the terms stay out of URLs and their logs."""
    return [_describe_term(term, names) for term, names in list_caught_names(body.terms).items()]


@router.get("/filters", tags=["profile"])
def list_avoid_filters(profile: CurrentProfile) -> list[AvoidFilter]:
    """The app stores these, and checks its shelf against them offline."""
    return build_avoid_filters(profile.avoid_ingredients)


def _describe_term(term: str, caught_names: list[str]) -> AvoidTermResolution:
    resolved_term = resolve_avoid_term(term)
    sources = [rule.source for rule in resolved_term.rules if rule.source]
    source_names = [
        name.title()
        for source in sources
        for name in load_sources()[source]
        if WILDCARD not in name
    ]
    return AvoidTermResolution(
        term=term,
        status=resolved_term.status,
        meaning=resolved_term.label,
        examples=(caught_names or source_names)[:EXAMPLE_COUNT],
        has_more=len(caught_names) > EXAMPLE_COUNT or bool(sources),
    )
