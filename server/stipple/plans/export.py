"""Exports all plans of a user."""

from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.plans import schemas
from stipple.plans.responses import build_plan
from stipple.plans.service import select_plans


def export_plans(session: Session, profile: Profile) -> list[schemas.Plan]:
    return [build_plan(plan) for plan in session.scalars(select_plans(profile.id))]
