"""What a notification says."""

from collections.abc import Mapping
from dataclasses import dataclass, field


@dataclass(frozen=True)
class NotificationContent:
    push_title: str
    push_body: str
    # None for a notification that is never sent by SMS.
    sms_body: str | None
    # Added to the push's kind, school_id and pupil_id. The app routes a tap by them.
    push_data: Mapping[str, str] = field(default_factory=dict)
