"""Log format: one JSON object per line."""

import structlog


def configure_logging() -> None:
    # format_exc_info prints no local variables, which can hold tokens, addresses or photos.
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
            structlog.processors.JSONRenderer(),
        ]
    )
