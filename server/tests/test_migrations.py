import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text
from sqlalchemy.orm import Session

from dev.databases import create_alembic_config, create_temporary_database, migrate_database
from dev.products.seed import seed_products
from stipple.accounts.models import Profile
from stipple.core.database import Base, create_database_engine


@pytest.fixture
def migrated_database_url():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        yield database_url


def test_migrations_produce_the_schema_of_the_models(migrated_database_url):
    with create_database_engine(migrated_database_url).connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_downgrade_removes_every_table(migrated_database_url):
    command.downgrade(create_alembic_config(migrated_database_url), "base")

    table_names = inspect(create_database_engine(migrated_database_url)).get_table_names()
    assert table_names == ["alembic_version"]


def test_upgrade_from_0001_keeps_product_reports(migrated_database_url, product_services):
    engine = create_database_engine(migrated_database_url)
    query = text("SELECT id, search_text, ingredient_rows FROM product_reports ORDER BY id")
    with Session(engine) as session, session.begin():
        profile = Profile(auth_uid="kim", birth_year=1990)
        session.add(profile)
        session.flush()
        seed_products(session, product_services, profile)
    command.downgrade(create_alembic_config(migrated_database_url), "0001")
    with engine.connect() as connection:
        expected_rows = connection.execute(query).all()

    migrate_database(migrated_database_url)

    with engine.connect() as connection:
        assert connection.execute(query).all() == expected_rows != []
