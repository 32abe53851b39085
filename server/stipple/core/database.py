"""SQLAlchemy base class, engine and the per-request session."""

from collections.abc import AsyncIterator
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from pydantic_core import from_json
from sqlalchemy import URL, DateTime, Engine, Enum, MetaData, Numeric, Text, create_engine, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

from stipple.core.settings import DEFAULT_POOL_SIZE

# Each session needs one of the 40 threads that run routes, and routes without one need the rest.
MAX_REQUEST_SESSIONS = 20

# Without these libpq timeouts, a connection to a host that vanished hangs for many minutes.
CONNECTION_PARAMETERS = {
    "connect_timeout": 10,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 20_000,
    "options": "-c timezone=UTC",
}
DATABASE_UNAVAILABLE_ERRORS = (OperationalError, PoolTimeoutError)

SessionFactory = sessionmaker[Session]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        Decimal: Numeric(12, 2),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver for a plain `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int = DEFAULT_POOL_SIZE) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Reuses the connection whose prepared statements and caches are warm.
        pool_use_lifo=True,
        hide_parameters=True,
        # Twice as fast as `json.loads`.
        json_deserializer=from_json,
        connect_args=CONNECTION_PARAMETERS,
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


def discard_connection_after_use(session: Session) -> None:
    """Call before transferring a large value, because libpq never shrinks its buffers."""
    session.connection().detach()


async def open_request_session(request: Request) -> AsyncIterator[Session]:
    """Commit before the response is sent, or roll back if the route raises.

    Waits on the event loop until a connection is free. Waiting in a worker thread instead would
    deadlock under load: requests that hold a connection need a worker thread to finish.
    """
    async with request.app.state.session_semaphore:
        with request.app.state.session_factory() as session:
            try:
                yield session
                await run_in_threadpool(session.commit)
            except BaseException:
                await run_in_threadpool(session.close)
                raise


DatabaseSession = Annotated[Session, Depends(open_request_session, scope="function")]
