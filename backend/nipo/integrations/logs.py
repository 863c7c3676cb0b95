"""JSON logs without personal data, for the server, the worker and their libraries.

Exception messages, warning texts and the arguments of library messages can quote user input, so
none of them is written.
"""

import logging
import re
import threading
import traceback
import warnings
from logging.config import dictConfig

import structlog
from structlog.typing import EventDict

# Gunicorn formats the malformed request line or header into this message itself.
_INVALID_REQUEST_DETAILS = re.compile(r"(?<=\AInvalid request) from .*", re.DOTALL)
_ERROR_CODE_ATTRIBUTES = ("sqlstate", "sqlite_errorname", "errno")

logger = logging.getLogger(__name__)


def configure_logging() -> None:
    """Send this process's records, warnings and uncaught thread exceptions to standard error."""
    dictConfig(build_logging_config())
    threading.excepthook = _log_thread_exception
    warnings.showwarning = _log_warning


def build_logging_config() -> dict[str, object]:
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"json": {"()": _build_formatter}},
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
        "root": {"level": "WARNING", "handlers": ["stderr"]},
        "loggers": {
            "nipo": {"level": "INFO"},
            "gunicorn.error": {"level": "INFO", "propagate": True},
            # Its records hold the query string.
            "gunicorn.access": {"level": "WARNING"},
            # Both add a plain-text handler unless they have a level.
            "socketio.server": {"level": "ERROR"},
            # Its records without an exception quote the query string of a bad handshake.
            "engineio.server": {"level": "ERROR", "filters": [_has_exception_info]},
        },
    }


def _build_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            _redact_message,
            _redact_exception,
        ],
        processor=structlog.processors.JSONRenderer(),
    )


def _redact_message(_logger: object, _level: str, event: EventDict) -> EventDict:
    record: logging.LogRecord = event["_record"]
    # Gunicorn passes a request's URI as an argument only together with an exception.
    is_lifecycle_message = record.name == "gunicorn.error" and not record.exc_info
    if not (record.name.startswith("nipo.") or is_lifecycle_message):
        event["event"] = record.msg if isinstance(record.msg, str) else type(record.msg).__name__
    event["event"] = _INVALID_REQUEST_DETAILS.sub("", event["event"])
    return event


def _redact_exception(_logger: object, _level: str, event: EventDict) -> EventDict:
    if exception_info := event.pop("exc_info", None):
        event["exceptions"] = [
            _describe_exception(error) for error in _list_exception_chain(exception_info[1])
        ]
    return event


def _list_exception_chain(error: BaseException | None) -> list[BaseException]:
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return chain


def _describe_exception(error: BaseException) -> dict[str, object]:
    codes = {name: code for name in _ERROR_CODE_ATTRIBUTES if (code := getattr(error, name, None))}
    frames = [
        f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]
    return {"type": type(error).__name__, **codes, "frames": frames}


def _has_exception_info(record: logging.LogRecord) -> bool:
    return bool(record.exc_info)


def _log_thread_exception(arguments: threading.ExceptHookArgs) -> None:
    logger.error("uncaught exception in a thread", exc_info=arguments.exc_value)


def _log_warning(
    message: Warning | str,
    category: type[Warning],
    filename: str,
    lineno: int,
    file: object = None,
    line: str | None = None,
) -> None:
    logger.warning("%s at %s:%d", category.__name__, filename, lineno)
