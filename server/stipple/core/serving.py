"""The Uvicorn configuration that the production and dev entry points share."""

import sys
import traceback
from contextlib import suppress
from functools import partial
from pkgutil import resolve_name

import uvicorn
from starlette.types import ASGIApp
from uvicorn.config import STARTUP_FAILURE
from uvicorn.supervisors import Multiprocess

# Uvicorn's default of 5 seconds resets idle connections just as a client or proxy reuses them.
KEEP_ALIVE_SECONDS = 900
REQUEST_DRAIN_SECONDS = 2
"""How long open requests delay a shutdown. The app retries those that are cut off."""


def run_server(app: ASGIApp | str, host: str, port: int, process_count: int = 1) -> None:
    """Serve `app`, or the application of the factory that it names, until SIGTERM or SIGINT.

    Exits with a failing code if any process cannot start, which `uvicorn.run` does only for one.
    """
    config = uvicorn.Config(
        partial(create_app_or_exit, app) if isinstance(app, str) else app,
        factory=isinstance(app, str),
        host=host,
        port=port,
        workers=process_count,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=REQUEST_DRAIN_SECONDS,
        log_level="warning",
    )
    if process_count > 1:
        supervisor = Multiprocess(config, [config.bind_socket()])
        supervisor.run()
        has_started = all(process.exitcode != STARTUP_FAILURE for process in supervisor.processes)
    else:
        server = uvicorn.Server(config)
        with suppress(KeyboardInterrupt):
            server.run()
        has_started = server.started
    if not has_started:
        sys.exit(STARTUP_FAILURE)


def create_app_or_exit(factory_name: str) -> ASGIApp:
    try:
        app: ASGIApp = resolve_name(factory_name)()
    except Exception:
        # After any other exit code, Uvicorn would start this process again without end.
        traceback.print_exc()
        sys.exit(STARTUP_FAILURE)
    return app
