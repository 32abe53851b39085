import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import create_alembic_config, create_temporary_database, migrate_database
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
