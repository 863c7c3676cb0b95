"""The production notifier, which sends the requests that the operator's templates describe."""

from collections.abc import Set
from contextlib import suppress
from dataclasses import dataclass
from functools import partial
from http import HTTPStatus
from time import monotonic
from urllib.parse import quote

import httpx

from nipo.integrations.gateway.config import GatewayConfig, GatewayResult, RequestTemplate
from nipo.integrations.gateway.placeholders import (
    Variables,
    render_fields,
    render_json,
    render_text,
)
from nipo.integrations.notifier import (
    MessageRejectedError,
    NotifierError,
    NotifierTimeoutError,
    PushMessage,
    PushTokenRejectedError,
    SmsMessage,
)
from nipo.rules.enums import NotificationChannel
from nipo.settings import Settings

TIMEOUT_SECONDS = 10.0
PROBE_TIMEOUT = httpx.Timeout(5.0, read=0.5)
MAX_RESPONSE_LENGTH = 65_536

# These precede the first byte of the request.
_CONNECTION_ERRORS = (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout, httpx.ProxyError)
_OUTAGE_STATUSES = (
    HTTPStatus.BAD_GATEWAY,
    HTTPStatus.SERVICE_UNAVAILABLE,
    HTTPStatus.GATEWAY_TIMEOUT,
)
_ERRORS_BY_RESULT = {
    GatewayResult.RETRY: NotifierError,
    GatewayResult.REJECTED: MessageRejectedError,
    GatewayResult.INVALID_TOKEN: PushTokenRejectedError,
}


@dataclass(frozen=True)
class GatewayResponse:
    status: int
    # Can quote the message, so it must not be logged.
    body: str
    result: GatewayResult

    def require_accepted(self) -> None:
        message = f"the gateway returned status={self.status}"
        if self.result is GatewayResult.RETRY and self.status == HTTPStatus.GATEWAY_TIMEOUT:
            raise NotifierTimeoutError(message)
        if self.result is not GatewayResult.ACCEPTED:
            raise _ERRORS_BY_RESULT[self.result](message)


class GatewayNotifier:
    def __init__(
        self, config: GatewayConfig, settings: Settings, timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self._config = config
        self._settings = settings
        self._timeout_seconds = timeout_seconds
        # A reused connection that the gateway has closed would fail like a lost response.
        limits = httpx.Limits(max_keepalive_connections=0)
        self._client = httpx.Client(timeout=timeout_seconds, limits=limits)

    @property
    def channels(self) -> Set[NotificationChannel]:
        tables = {
            NotificationChannel.SMS: self._config.sms,
            NotificationChannel.PUSH: self._config.push,
        }
        return {channel for channel, table in tables.items() if table}

    def send_push(self, message: PushMessage) -> None:
        template = self._config.push.get(message.platform)
        if template is None:
            raise MessageRejectedError(f"the configuration has no [push.{message.platform}] table")
        variables: Variables = {
            **self._build_common_variables(message),
            "title": message.title,
            "push_token": message.token,
            "platform": message.platform.value,
            "data": dict(message.data),
        }
        self._send_request(template, variables).require_accepted()

    def send_sms(self, message: SmsMessage) -> None:
        self.request_sms(message).require_accepted()

    def can_reach_sms_gateway(self) -> bool:
        if self._config.sms is None:
            return False
        send_url = httpx.URL(self._config.sms.url).copy_with(query=None)
        try:
            # A proxy can have no upstream for the root, so the send path confirms an outage.
            return any(
                self._client.head(url, timeout=PROBE_TIMEOUT).status_code not in _OUTAGE_STATUSES
                for url in (send_url.copy_with(path="/"), send_url)
            )
        except httpx.RequestError as error:
            # A gateway need not answer a HEAD request.
            return not isinstance(error, _CONNECTION_ERRORS)

    def request_sms(self, message: SmsMessage) -> GatewayResponse:
        """Return the gateway's response, whatever its result."""
        if self._config.sms is None:
            raise MessageRejectedError("neither NOTIFIER_URL nor an [sms] table is configured")
        variables: Variables = {
            **self._build_common_variables(message),
            "phone": message.phone,
            "phone_digits": message.phone.removeprefix("+"),
            "coding": 0 if message.is_gsm else 2,
        }
        return self._send_request(self._config.sms, variables)

    def _build_common_variables(self, message: SmsMessage | PushMessage) -> Variables:
        return {
            "message_id": str(message.id),
            "school_id": str(message.school_id or ""),
            "text": message.body,
            "token": self._settings.notifier_token or "",
            "callback_token": self._settings.notifier_callback_token or "",
        }

    def _send_request(self, template: RequestTemplate, variables: Variables) -> GatewayResponse:
        url = httpx.URL(render_text(template.url, variables, partial(quote, safe="")))
        if template.query:
            # The params argument would discard a query that is part of url.
            url = url.copy_merge_params(render_fields(template.query, variables))
        credentials = [render_text(part, variables) for part in template.basic_auth or ()]
        try:
            with self._client.stream(
                template.method,
                url,
                headers=render_fields(template.headers, variables),
                auth=httpx.BasicAuth(*credentials) if credentials else None,
                data=render_fields(template.form, variables) or None,
                json=render_json(template.json_body, variables),
            ) as response:
                body = self._read_body(response)
        except httpx.RequestError as error:
            is_unsent = isinstance(error, _CONNECTION_ERRORS)
            error_type = NotifierError if is_unsent else NotifierTimeoutError
            raise error_type(f"the gateway request failed: {type(error).__name__}") from error
        return GatewayResponse(
            response.status_code, body, _classify_response(template, response, body)
        )

    def _read_body(self, response: httpx.Response) -> str:
        """Return the part that arrives in time. Raising would send an accepted message again."""
        body = ""
        deadline = monotonic() + self._timeout_seconds
        with suppress(httpx.RequestError):
            for chunk in response.iter_text():
                body += chunk
                if len(body) >= MAX_RESPONSE_LENGTH or monotonic() > deadline:
                    break
        return body


def _classify_response(
    template: RequestTemplate, response: httpx.Response, body: str
) -> GatewayResult:
    for rule in template.responses:
        if rule.matches_response(response.status_code, body):
            return rule.result
    return GatewayResult.ACCEPTED if response.is_success else GatewayResult.RETRY
