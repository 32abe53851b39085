from alembic import command
from sqlalchemy import select, text
from sqlalchemy.orm import Session

from dev.databases import create_alembic_config, create_temporary_database, migrate_database
from stipple.accounts.models import Profile
from stipple.accounts.schemas import UserProfile
from stipple.core.database import create_database_engine

INSERT_PROFILE_AT_0002 = """
    INSERT INTO profiles (
        id, auth_uid, birth_year, goals, budget_monthly, currency, avoid_ingredients,
        consent_ai_guidance, consent_deep_research, voice_prompts, is_onboarded, created_at
    )
    VALUES (
        gen_random_uuid(), 'kim', 1990, '{pores}', 40, 'EUR', '{Lanolin}',
        true, false, true, true, now()
    )
"""


def test_profile_from_0002_keeps_its_avoid_list_and_has_no_skin_context():
    with create_temporary_database() as database_url:
        command.upgrade(create_alembic_config(database_url), "0002")
        engine = create_database_engine(database_url)
        with engine.begin() as connection:
            connection.execute(text(INSERT_PROFILE_AT_0002))

        migrate_database(database_url)

        with Session(engine) as session:
            profile = UserProfile.model_validate(session.scalars(select(Profile)).one())
        engine.dispose()

    assert profile.avoid_ingredients == ["Lanolin"]
    assert (profile.has_sensitive_skin, profile.has_dry_skin) == (False, False)
