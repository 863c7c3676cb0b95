"""The production notifier, which posts each message to the operator's gateway."""

from http import HTTPStatus

import httpx

from nipo.integrations.notifier import NotifierError, PushTokenRejectedError

TIMEOUT_SECONDS = 10.0


class WebhookNotifier:
    def __init__(
        self, url: str, token: str | None, timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self._url = url
        self._client = httpx.Client(
            headers={"Authorization": f"Bearer {token}"} if token else {}, timeout=timeout_seconds
        )

    def send_push(self, token: str, title: str, body: str) -> None:
        self._post_message({"channel": "push", "token": token, "title": title, "body": body})

    def send_sms(self, phone: str, body: str) -> None:
        self._post_message({"channel": "sms", "phone": phone, "body": body})

    def _post_message(self, payload: dict[str, str]) -> None:
        try:
            # Streaming skips the response body, whose failure would cause a second send.
            with self._client.stream("POST", self._url, json=payload) as response:
                status = response.status_code
        except httpx.RequestError as error:
            raise NotifierError(f"the gateway request failed: {type(error).__name__}") from error
        if status == HTTPStatus.GONE and payload["channel"] == "push":
            raise PushTokenRejectedError
        if not response.is_success:
            raise NotifierError(f"the gateway returned status={status}")
