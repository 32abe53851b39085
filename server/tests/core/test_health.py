from unittest.mock import Mock

import pytest
from alembic import command
from sqlalchemy import text

from dev.databases import create_alembic_config, create_temporary_database
from stipple.core.database import create_database_engine, create_session_factory
from stipple.core.runtime import Runtime


def test_ready_server_answers_200_and_leaves_no_file(client, photo_store):
    assert (client.get("/health").status_code, list(photo_store.list_photos())) == (200, [])


def test_unusable_photo_store_answers_503(client, photo_store):
    photo_store.save_photo = Mock(side_effect=PermissionError)

    response = client.get("/health")

    assert (response.status_code, "photo store" in response.text) == (503, True)


def test_hung_database_answers_503(client, engine):
    with engine.begin() as connection:
        connection.execute(text("SET LOCAL idle_in_transaction_session_timeout = '20s'"))
        connection.execute(text("LOCK TABLE alembic_version"))

        assert client.get("/health").status_code == 503


def test_schema_of_a_later_release_answers_200(client, monkeypatch):
    monkeypatch.setattr("stipple.core.health.load_head_revision", lambda: "0002")

    assert client.get("/health").status_code == 200


class TestUnmigratedDatabase:
    @pytest.fixture(params=["base", "0002"])
    def runtime(self, request):
        with create_temporary_database() as url:
            command.upgrade(create_alembic_config(url), request.param)
            yield Runtime(create_session_factory(create_database_engine(url)))

    def test_answers_503(self, client):
        response = client.get("/health")

        assert (response.status_code, "database" in response.text) == (503, True)
