"""The Uvicorn configuration that the production and dev entry points share."""

import uvicorn
from starlette.types import ASGIApp

# Uvicorn's default of 5 seconds resets idle connections just as a client or proxy reuses them.
KEEP_ALIVE_SECONDS = 900
REQUEST_DRAIN_SECONDS = 2
"""How long open requests delay a shutdown. The app retries those that are cut off."""


def run_server(app: ASGIApp | str, host: str, port: int, process_count: int = 1) -> None:
    """Serve `app`, or the application of the factory that it names, until SIGTERM or SIGINT."""
    uvicorn.run(
        app,
        factory=isinstance(app, str),
        host=host,
        port=port,
        workers=process_count,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=REQUEST_DRAIN_SECONDS,
        log_level="warning",
    )
