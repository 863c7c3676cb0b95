"""The push and the SMS that carry what a person wrote."""

from nipo.features.notifications.rules import NotificationContent
from nipo.features.notifications.sms.rules import minimize_sms_segments

# APNs and FCM refuse a payload above 4 KB. The app shows the whole text.
MAX_PUSH_BODY_LENGTH = 300


def build_written_content(school_name: str, context: str | None, body: str) -> NotificationContent:
    """context names the pupil or the author, for a recipient who has several conversations."""
    push_body = f"{context}: {body}" if context else body
    if len(push_body) > MAX_PUSH_BODY_LENGTH:
        push_body = push_body[: MAX_PUSH_BODY_LENGTH - 1] + "…"
    sender = f"{school_name} ({context})" if context else school_name
    return NotificationContent(school_name, push_body, build_written_sms(sender, body))


def build_written_sms(sender: str, body: str) -> str:
    return minimize_sms_segments(f"{sender}: {body}")
