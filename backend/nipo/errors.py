"""Errors that the API reports to its caller."""

from collections.abc import Mapping
from http import HTTPStatus
from uuid import UUID


class ApiError(Exception):
    """The app translates `code`, with `details` as its parameters; `message` is for programmers."""

    status: HTTPStatus

    def __init__(
        self,
        code: str,
        message: str,
        *,
        field: str | None = None,
        details: Mapping[str, str | int] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = {field: code} if field else {}
        self.details = dict(details or {})


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self, message: str) -> None:
        super().__init__("unauthorized", message)


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN

    def __init__(self, message: str, *, code: str = "forbidden") -> None:
        super().__init__(code, message)


class InaccessibleIdError(ForbiddenError):
    """Also raised for a missing id, so that a response does not reveal which ids exist."""

    def __init__(self, table_name: str, entity_id: UUID) -> None:
        super().__init__(f"{table_name} id={entity_id} is missing or not accessible")


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class UpgradeRequiredError(ApiError):
    status = HTTPStatus.UPGRADE_REQUIRED


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
