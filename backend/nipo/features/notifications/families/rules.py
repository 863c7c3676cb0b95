"""When a family is notified of absences."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from nipo.rules.enums import NotificationKind

FAMILY_KINDS = (NotificationKind.ALERT, NotificationKind.REMINDER)


@dataclass(frozen=True)
class AbsenceReport:
    """A pupil's new alerts, due reminder or both, for each of the pupil's parents."""

    pupil_id: UUID
    last_absence_date: date
    alert_ids: Sequence[UUID]
    is_reminder: bool
