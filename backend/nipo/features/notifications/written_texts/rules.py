"""The push and the SMS that carry what a person wrote."""

from nipo.features.notifications.rules import NotificationContent
from nipo.features.notifications.sms.rules import minimize_sms_segments

# APNs and FCM refuse a payload above 4 KB. The app shows the whole text.
MAX_PUSH_BODY_LENGTH = 300


def format_written_content(
    body: str, *, school_name: str, school_phone: str | None, context: str | None
) -> NotificationContent:
    """context names the pupil or the author, for a recipient who has several conversations."""
    push_body = f"{context}: {body}" if context else body
    if len(push_body) > MAX_PUSH_BODY_LENGTH:
        push_body = push_body[: MAX_PUSH_BODY_LENGTH - 1] + "…"
    sender = f"{school_name} ({context})" if context else school_name
    sms_body = f"{sender}: {body}\nTel. {school_phone}" if school_phone else f"{sender}: {body}"
    return NotificationContent(school_name, push_body, minimize_sms_segments(sms_body))
