from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.orm import Session

from dev.databases import create_alembic_config, create_temporary_database, migrate_database
from stipple.accounts.models import Profile
from stipple.core.database import parse_database_url
from stipple.scans.export import export_scans

VERSION_0002_ROWS = (
    """
    INSERT INTO profiles (id, auth_uid, birth_year, goals, budget_monthly, currency,
        avoid_ingredients, consent_ai_guidance, consent_deep_research, voice_prompts,
        is_onboarded, created_at)
    VALUES (:user_id, 'kim', 1990, '{}', 30, 'USD', '{}', false, false, true, true, now())
    """,
    """
    INSERT INTO scans (id, user_id, status, captured_at, scan_day, is_mirrored, pixels_per_mm,
        analyzer_version, lease_id, lease_expires_at, was_resumed, created_at)
    SELECT gen_random_uuid(), :user_id, 'ready', day, day, false, pixels_per_mm,
        '1.1', gen_random_uuid(), now(), false, now()
    FROM (VALUES (date '2026-01-01', 5.9), (date '2026-01-02', 6.0)) AS scan (day, pixels_per_mm)
    """,
    """
    INSERT INTO zone_results (scan_id, zone, pore_size, oil, redness, dark_spots, breakouts,
        blackheads, pore_shape, shape_confidence, grid_rows)
    SELECT id, 'nose', 64, 74, 26, 8, 10, 42, 'round', 0.99, '[[0, -6, 64]]' FROM scans
    """,
)


@pytest.fixture(scope="module")
def upgraded_reports():
    user_id = uuid4()
    with create_temporary_database() as database_url:
        command.upgrade(create_alembic_config(database_url), "0002")
        engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
        with engine.begin() as connection:
            for statement in VERSION_0002_ROWS:
                connection.execute(text(statement), {"user_id": user_id})
        migrate_database(database_url)
        with Session(engine) as session:
            return export_scans(session, session.get(Profile, user_id))


def test_old_scans_have_limited_detail_under_6_pixels_per_mm(upgraded_reports):
    assert [report.has_limited_detail for report in upgraded_reports] == [True, False]


def test_old_grid_has_pores_only(upgraded_reports):
    [cell] = upgraded_reports[0].zones[0].model_dump(exclude_none=True)["grid"]

    assert cell == {"x": 0, "y": -6, "pore_size": 64}


def test_old_zone_keeps_its_pore_type_without_a_clear_reading(upgraded_reports):
    nose = upgraded_reports[0].zones[0]

    assert (nose.pore_type, nose.is_shape_clear, nose.uncertainty) == ("oil_prone", False, None)
