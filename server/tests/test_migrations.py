from pathlib import Path

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import MetaData, Row, inspect, select

from dev.databases import create_alembic_config, create_temporary_database, migrate_database
from stipple.core.database import Base, create_database_engine, create_session_factory

RELEASE_DUMP_PATH = Path(__file__).with_name("database_1_1_0.sql")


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


def read_rows(engine, tables):
    with engine.connect() as connection:
        return {
            table.name: connection.execute(select(table).order_by(*table.primary_key)).all()
            for table in tables
        }


def list_values(value, path=()):
    """Yields each scalar with its path, so that a migration may add keys to a JSON column."""
    if isinstance(value, dict | list | Row):
        for key, item in value.items() if isinstance(value, dict) else enumerate(value):
            yield from list_values(item, (*path, key))
    else:
        yield path, value


class TestDatabaseOfRelease110:
    @pytest.fixture
    def release_url(self):
        with create_temporary_database() as url:
            command.upgrade(create_alembic_config(url), "0002")
            with create_database_engine(url).begin() as connection:
                connection.connection.execute(RELEASE_DUMP_PATH.read_text())
            yield url

    @pytest.fixture
    def session_factory(self, release_url):
        migrate_database(release_url)
        return create_session_factory(create_database_engine(release_url))

    @pytest.fixture
    def user_client(self, client, create_client):
        token = client.post("/dev/sessions", json={"email": "kim@example.com"}).json()["token"]
        return create_client({"Authorization": f"Bearer {token}"})

    def test_upgrade_keeps_every_value_of_every_table(self, release_url):
        engine, metadata = create_database_engine(release_url), MetaData()
        metadata.reflect(engine, only=lambda name, _: name != "alembic_version")
        expected_rows = read_rows(engine, metadata.sorted_tables)

        migrate_database(release_url)

        rows = read_rows(engine, metadata.sorted_tables)
        assert set(list_values(expected_rows)) - set(list_values(rows)) == set()
        assert all(expected_rows.values())

    @pytest.mark.parametrize(
        ("path", "expected_count"), [("/scans", 1), ("/product-reports", 4), ("/plans", 1)]
    )
    def test_every_listed_item_opens(self, user_client, path, expected_count):
        items = user_client.get(path).json()["items"]

        statuses = [user_client.get(f"{path}/{item['id']}").status_code for item in items]

        assert statuses == [200] * expected_count

    def test_account_opens(self, user_client):
        paths = ("/profile", "/entitlement", "/progress", "/account/export")

        assert {user_client.get(path).status_code for path in paths} == {200}
