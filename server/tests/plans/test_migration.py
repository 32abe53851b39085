import json
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import text
from sqlalchemy.orm import Session

from dev.databases import create_alembic_config, create_temporary_database, migrate_database
from stipple.accounts.models import Profile
from stipple.core.database import create_database_engine
from stipple.plans.models import Plan
from stipple.plans.responses import build_plan

# As version 1.1.0 stored it.
STORED_STEP = {
    "slot": "pm",
    "order": 1,
    "product_id": "retinol_serum",
    "product_type": "retinoid",
    "zones": ["left_cheek"],
    "frequency": "2–3 times a week",
    "instruction": "Smooth a pea-sized amount over dry skin.",
    "reason": "You asked for this step.",
    "caution": None,
    "suggestions": [
        {
            "name": "0.2% retinol serum",
            "est_price": 12.0,
            "is_estimate": True,
            "ingredients": ["Retinol"],
            "helpful_ingredients": [],
            "aggravating_ingredients": [],
            "sources": [],
            "safety_status": None,
        }
    ],
}
STORED_STEPS_BY_PLAN_ID = {uuid4(): [STORED_STEP], uuid4(): []}


@pytest.fixture(scope="module")
def upgraded_plans():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        engine = create_database_engine(database_url)
        with Session(engine) as session, session.begin():
            profile = Profile(auth_uid="kim", birth_year=1990)
            session.add(profile)
            session.flush()
            fields = {"kind": "full", "slots": "pm", "budget": 20, "currency": "USD"}
            for plan_id in STORED_STEPS_BY_PLAN_ID:
                session.add(Plan(id=plan_id, user_id=profile.id, **fields))
        command.downgrade(create_alembic_config(database_url), "0002")
        with engine.begin() as connection:
            for plan_id, steps in STORED_STEPS_BY_PLAN_ID.items():
                connection.execute(
                    text("UPDATE plans SET routine_json = :routine WHERE id = :id"),
                    {"id": plan_id, "routine": json.dumps({"steps": steps})},
                )

        migrate_database(database_url)

        with Session(engine) as session:
            return [build_plan(session.get_one(Plan, key)) for key in STORED_STEPS_BY_PLAN_ID]


def test_stored_plan_opens_with_its_product_and_weekdays(upgraded_plans):
    (step,) = upgraded_plans[0].steps

    assert step.suggestions[0].name == "0.2% retinol serum"
    assert (step.family_id, step.weekdays) == ("retinoid", ["tue", "sat"])


def test_only_the_stored_plan_without_steps_is_unsaved(upgraded_plans):
    assert [plan.is_saved for plan in upgraded_plans] == [True, False]
