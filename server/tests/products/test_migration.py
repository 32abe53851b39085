import json
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.orm import Session

from dev.databases import create_alembic_config, create_temporary_database, migrate_database
from stipple.accounts.models import Profile
from stipple.core.database import parse_database_url
from stipple.products.service import export_products, fetch_history_page

USER_ID = uuid4()
NAMES = ["Aqua", "Glycerin", "Zyxwort"]
VERSION_0002_ROWS = (
    """
    INSERT INTO profiles (id, auth_uid, birth_year, goals, budget_monthly, currency,
        avoid_ingredients, consent_ai_guidance, consent_deep_research, voice_prompts,
        is_onboarded, created_at)
    VALUES (:user_id, 'kim', 1990, '{}', 30, 'USD', '{}', false, false, true, true, now())
    """,
    """
    INSERT INTO product_reports (id, user_id, status, lease_id, lease_expires_at, was_resumed,
        created_at, is_saved, input, query, brand, product_name, ingredient_rows, ingredient_source,
        uncertain_names, is_partial, safety_status, safety_notices, sources, candidates, checked_at,
        search_text, remaining_corrections, remaining_renames, reservation_id, is_refresh)
    VALUES (gen_random_uuid(), :user_id, 'ready', gen_random_uuid(), now(), false,
        now(), true, 'text', '', 'L''Éclat', 'Cream', CAST(:rows AS jsonb), 'user',
        '{}', false, 'none_found', '[]', '[]', '[]', now(),
        'l eclat cream aqua glycerin zyxwort', 3, 3, gen_random_uuid(), false)
    """,
)


@pytest.fixture(scope="module")
def upgraded_session():
    rows = json.dumps([{"printed_name": name, "name": name} for name in NAMES])
    with create_temporary_database() as database_url:
        command.upgrade(create_alembic_config(database_url), "0002")
        engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
        with engine.begin() as connection:
            for statement in VERSION_0002_ROWS:
                connection.execute(text(statement), {"user_id": USER_ID, "rows": rows})
        migrate_database(database_url)
        with Session(engine) as session:
            yield session


def test_old_report_with_an_unrecognized_name_is_not_cleared(upgraded_session):
    (report,) = export_products(upgraded_session, upgraded_session.get(Profile, USER_ID))

    assert (report.ingredients, report.incomplete_causes) == (NAMES, ["uncertain_names"])


def test_old_report_is_found_without_its_apostrophe(upgraded_session):
    reports, _ = fetch_history_page(upgraded_session, USER_ID, "leclat", offset=0)

    assert [report.brand for report in reports] == ["L'Éclat"]
