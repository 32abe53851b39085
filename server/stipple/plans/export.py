"""Exports and deletes all plans of a user."""

from uuid import UUID

from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.plans import schemas
from stipple.plans.models import Plan
from stipple.plans.responses import build_plan
from stipple.plans.service import delete_plans, select_plans


def export_plans(session: Session, profile: Profile) -> list[schemas.Plan]:
    return [build_plan(plan) for plan in session.scalars(select_plans(profile.id))]


def delete_user_plans(session: Session, user_id: UUID) -> None:
    delete_plans(session, Plan.user_id == user_id)
