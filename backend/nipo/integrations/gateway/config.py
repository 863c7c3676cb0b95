"""The gateway's configuration: request templates, and the fields of its callbacks."""

import re
import tomllib
from collections.abc import Set
from enum import StrEnum, auto
from typing import Annotated, ClassVar, Literal, Self

import phonenumbers
from flask import current_app
from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    HttpUrl,
    JsonValue,
    field_validator,
    model_validator,
)

from nipo.integrations.gateway.placeholders import list_placeholders
from nipo.rules.enums import PushPlatform, ReportStatus
from nipo.settings import Settings

# Their values are always printable ASCII, which a header requires.
_ASCII_VARIABLES = {"message_id", "school_id", "token", "callback_token"}

HeaderName = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]+$")]
HeaderValue = Annotated[str, Field(pattern=r"^[!-~]([ -~]*[!-~])?$")]


class GatewayResult(StrEnum):
    ACCEPTED = auto()
    RETRY = auto()
    REJECTED = auto()
    INVALID_TOKEN = auto()


class _Section(BaseModel):
    model_config = ConfigDict(
        extra="forbid", frozen=True, hide_input_in_errors=True, coerce_numbers_to_str=True
    )


class ResponseRule(_Section):
    """An omitted condition matches every response."""

    status: list[Annotated[int, Field(ge=100, le=599)]] | None = None
    body_pattern: re.Pattern[str] | None = None
    result: GatewayResult

    def matches_response(self, status: int, body: str) -> bool:
        has_status = self.status is None or status in self.status
        return has_status and (self.body_pattern is None or bool(self.body_pattern.search(body)))


def _require_known_placeholders(template: object, variable_names: Set[str]) -> None:
    if unknown_names := list_placeholders(template) - variable_names:
        raise ValueError(
            f"placeholder ${{{min(unknown_names)}}} is not one of {sorted(variable_names)}"
        )


class RequestTemplate(_Section):
    variable_names: ClassVar[Set[str]]

    method: Literal["GET", "POST", "PUT"] = "POST"
    url: str
    headers: dict[HeaderName, HeaderValue] = {}
    basic_auth: tuple[str, str] | None = None
    query: dict[str, str] = {}
    form: dict[str, str] = {}
    json_body: JsonValue = Field(default=None, alias="json")
    responses: list[ResponseRule] = []

    @field_validator("url")
    @classmethod
    def check_url(cls, url: str) -> str:
        try:
            HttpUrl(url)
        except ValueError:
            raise ValueError("value is not an http or https URL") from None
        return url

    @field_validator("url", "basic_auth", "query", "form", "json_body")
    @classmethod
    def check_placeholders(cls, template: object) -> object:
        _require_known_placeholders(template, cls.variable_names)
        return template

    @field_validator("headers")
    @classmethod
    def check_header_placeholders(cls, headers: object) -> object:
        _require_known_placeholders(headers, _ASCII_VARIABLES)
        return headers

    @model_validator(mode="after")
    def check_single_body(self) -> Self:
        if self.form and self.json_body is not None:
            raise ValueError("form and json are mutually exclusive")
        return self


class SmsTemplate(RequestTemplate):
    variable_names = _ASCII_VARIABLES | {"text", "phone", "phone_digits", "coding"}


class PushTemplate(RequestTemplate):
    variable_names = _ASCII_VARIABLES | {"text", "title", "push_token", "platform", "data"}


class ReportFields(_Section):
    """The dotted paths of a delivery report's values, and the meaning of each status."""

    id: str = "id"
    status: str = "status"
    statuses: dict[str, ReportStatus] = {status.value: status for status in ReportStatus}


class InboundFields(_Section):
    """The dotted paths of an inbound SMS's values."""

    id: str = "id"
    phone: str = "phone"
    body: str = "body"
    # The country of numbers in national format.
    country: str = phonenumbers.UNKNOWN_REGION

    @field_validator("country")
    @classmethod
    def check_country(cls, country: str) -> str:
        if country not in phonenumbers.SUPPORTED_REGIONS:
            raise ValueError("value is not an ISO 3166 code, such as SN")
        return country


class GatewayConfig(_Section):
    sms: SmsTemplate | None = None
    push: dict[PushPlatform, PushTemplate] = {}
    reports: ReportFields = ReportFields()
    inbound: InboundFields = InboundFields()


def read_gateway_config(settings: Settings) -> GatewayConfig:
    """A top-level table of NOTIFIER_CONFIG replaces the default one that NOTIFIER_URL selects."""
    tables = _build_default_tables(settings) if settings.notifier_url else {}
    if settings.notifier_config:
        tables |= tomllib.loads(settings.notifier_config.read_text(encoding="utf-8"))
    return GatewayConfig.model_validate(tables)


def _build_default_tables(settings: Settings) -> dict[str, object]:
    request = {
        "url": str(settings.notifier_url),
        "headers": {"Authorization": "Bearer ${token}"} if settings.notifier_token else {},
    }
    sms_body = {"id": "${message_id}", "channel": "sms", "phone": "${phone}", "body": "${text}"}
    push_body = {
        "id": "${message_id}",
        "channel": "push",
        "token": "${push_token}",
        "platform": "${platform}",
        "title": "${title}",
        "body": "${text}",
        "data": "${data}",
    }
    push_responses = [ResponseRule(status=[410], result=GatewayResult.INVALID_TOKEN)]
    push = {**request, "json": push_body, "responses": push_responses}
    return {"sms": {**request, "json": sms_body}, "push": dict.fromkeys(PushPlatform, push)}


def get_gateway_config() -> GatewayConfig:
    config: GatewayConfig = current_app.extensions["gateway_config"]
    return config
