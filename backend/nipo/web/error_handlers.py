"""Converts exceptions to the API's error body."""

import errno
from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from filelock import Timeout as LockTimeoutError
from flask import Response, current_app, make_response
from psycopg import OperationalError
from psycopg.errors import DiskFull, ReadOnlySqlTransaction
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from nipo.database.access import is_policy_violation
from nipo.errors import ApiError, ForbiddenError, InvalidInputError, ServiceUnavailableError
from nipo.schemas.base import ErrorBodyResponse

_CODES_BY_STATUS: dict[int, str] = {
    HTTPStatus.NOT_FOUND: "route_not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "request_too_large",
    HTTPStatus.TOO_MANY_REQUESTS: "rate_limited",
}


_STORAGE_ERROR_NUMBERS = {
    errno.ENOSPC,
    errno.EDQUOT,
    errno.EROFS,
    errno.EACCES,
    errno.EPERM,
    errno.EIO,
    errno.EFBIG,
}
_SQLITE_STORAGE_ERRORS = ("SQLITE_FULL", "SQLITE_READONLY", "SQLITE_IOERR", "SQLITE_CANTOPEN")
_SQLITE_OUTAGE_ERRORS = ("SQLITE_BUSY", "SQLITE_CORRUPT", "SQLITE_NOTADB")


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(DBAPIError, _handle_database_error)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)
    app.register_error_handler(LockTimeoutError, _handle_database_outage)
    app.register_error_handler(OSError, _handle_os_error)
    app.error_processor(_handle_http_error)


def _handle_api_error(error: ApiError) -> Response:
    return make_response(ErrorBodyResponse.model_validate(error).model_dump(), error.status)


def _handle_database_error(error: DBAPIError) -> Response:
    cause = error.orig
    sqlite_code = getattr(cause, "sqlite_errorname", "")
    if sqlite_code.startswith(_SQLITE_STORAGE_ERRORS) or isinstance(
        cause, DiskFull | ReadOnlySqlTransaction
    ):
        return _report_outage(
            "storage_unavailable", f"the database accepts no write: {cause}", error
        )
    if sqlite_code.startswith(_SQLITE_OUTAGE_ERRORS) or isinstance(cause, OperationalError):
        return _handle_database_outage(error)
    if not is_policy_violation(error):
        raise error
    return _handle_api_error(ForbiddenError("a row policy rejected the write"))


def _handle_database_outage(error: Exception) -> Response:
    return _report_outage(
        "database_unavailable", "the database is unreachable or overloaded", error
    )


def _handle_os_error(error: OSError) -> Response:
    if error.errno not in _STORAGE_ERROR_NUMBERS:
        raise error
    return _report_outage(
        "storage_unavailable", f"a file cannot be written: {error.strerror}", error
    )


def _report_outage(code: str, message: str, cause: Exception) -> Response:
    current_app.logger.error(code, exc_info=cause)
    return _handle_api_error(ServiceUnavailableError(code, message))


def _handle_http_error(error: HTTPError) -> Response:
    if isinstance(error.__cause__, ValidationError):
        return _handle_validation_error(error.__cause__)
    if error.status_code == HTTPStatus.BAD_REQUEST:
        return _handle_api_error(InvalidInputError("body_invalid", "the request body is malformed"))
    code = _CODES_BY_STATUS.get(error.status_code, "server_error")
    body = ErrorBodyResponse(code=code, message=str(error.message), fields={}, details={})
    return make_response(body.model_dump(), error.status_code, error.headers)


def _handle_validation_error(error: ValidationError) -> Response:
    errors_by_field = {".".join(map(str, item["loc"])) or "body": item for item in error.errors()}
    body = ErrorBodyResponse(
        code="validation_failed",
        message="; ".join(f"{field}: {item['msg']}" for field, item in errors_by_field.items()),
        fields={field: item["type"] for field, item in errors_by_field.items()},
        details={},
    )
    return make_response(body.model_dump(), HTTPStatus.UNPROCESSABLE_ENTITY)
