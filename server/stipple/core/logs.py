"""Log format: one JSON object per line, and exceptions without their messages."""

import logging
import traceback

import structlog


def list_exception_chain(error: BaseException) -> list[BaseException]:
    """Return `error` and its causes, outermost first."""
    chain: list[BaseException] = []
    cause: BaseException | None = error
    while cause is not None and cause not in chain:
        chain.append(cause)
        cause = cause.__cause__ or cause.__context__
    return chain


def format_exception_types(error: BaseException) -> str:
    """Return the type names of `error` and of its causes, such as `ResearchError < ReadTimeout`."""
    return " < ".join(type(item).__name__ for item in list_exception_chain(error))


def format_exception(error: BaseException) -> str:
    """Return the stack and type of `error` and of its causes, innermost first.

    Messages and local variables are omitted, because they can hold a token, address or photo.
    """
    return "\n".join(
        "".join(traceback.format_tb(item.__traceback__))
        + f"{type(item).__module__}.{type(item).__qualname__}"
        for item in reversed(list_exception_chain(error))
    )


def remove_exception_message(record: logging.LogRecord) -> bool:
    """A logging filter that keeps every record."""
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_info, record.exc_text = None, format_exception(error)
    return True


def configure_logging(level: int = logging.INFO) -> None:
    structlog.configure(
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.ExceptionRenderer(lambda exc_info: format_exception(exc_info[1])),
            structlog.processors.JSONRenderer(),
        ],
    )
    # Uvicorn logs each exception that a route does not handle.
    logging.getLogger("uvicorn.error").addFilter(remove_exception_message)
