"""Alembic environment. Migrates the database at `DATABASE_URL`."""

from alembic import context

import stipple.app  # noqa: F401  Imports every feature's models into Base.metadata.
from stipple.core.database import Base, create_database_engine
from stipple.core.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()

engine.dispose()
