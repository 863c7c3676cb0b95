"""The demo's announcements, to the recipients that the server would select."""

from datetime import UTC, datetime, time, timedelta

from babel.dates import format_date

from nipo.database.session import db, insert_entity
from nipo.features.messages.announcements.queries import list_addressees
from nipo.features.messages.announcements.rules import plan_announcement
from nipo.features.messages.announcements.schemas import AnnouncementCreate
from nipo.integrations.clock import get_today
from nipo.models import Announcement, AnnouncementRecipient, Member, Notification
from nipo.rules.enums import Audience, NotificationKind
from nipo.rules.periods import get_week_range
from nipo_dev.demo.attendance_history import list_ended_lessons
from nipo_dev.demo.school_generator import GeneratedSchool

# The audience, the text, and the days from this week's Monday to its date.
_ANNOUNCEMENTS = (
    (Audience.STAFF, "Conseil des professeurs\n{date} à 15 h, salle 1.", 9),
    (Audience.PARENTS, "Réunion des parents\n{date} à 11 h, salle 4.", 12),
)


def insert_announcements(generated: GeneratedSchool) -> None:
    """Insert one on each of the latest school days."""
    monday = get_week_range(get_today(generated.school.timezone)).start_date
    school_days = list(list_ended_lessons(generated))[-len(_ANNOUNCEMENTS) :]
    for (audience, text, day_count), day in zip(_ANNOUNCEMENTS, school_days, strict=True):
        event_date = format_date(monday + timedelta(days=day_count), "EEEE d MMMM", "fr")
        payload = AnnouncementCreate(
            school_id=generated.school.id,
            audience=audience,
            body=text.format(date=event_date.capitalize()),
            is_app_only=audience is Audience.STAFF,
        )
        _insert_announcement(generated.admin, payload, datetime.combine(day, time(8, 20), UTC))


def _insert_announcement(author: Member, payload: AnnouncementCreate, created_at: datetime) -> None:
    addressees = list_addressees(author, payload, allows_sms=not payload.is_app_only)
    plan = plan_announcement(addressees)
    announcement = insert_entity(
        Announcement(
            **payload.model_dump(include={"school_id", "audience", "body", "is_app_only"}),
            author_member_id=author.id,
            class_names=[],
            created_at=created_at,
            recipient_count=plan.recipient_count,
            unreachable_count=plan.unreachable_count,
            sms_recipient_count=len(plan.sms_member_ids),
            sms_segment_count=len(plan.sms_member_ids),
        )
    )
    key = {"school_id": author.school_id, "announcement_id": announcement.id}
    db.session.add_all(
        AnnouncementRecipient(**key, member_id=addressee.member_id) for addressee in addressees
    )
    db.session.add_all(
        Notification(
            **key,
            kind=NotificationKind.ANNOUNCEMENT,
            recipient_member_id=member_id,
            created_at=created_at,
            next_attempt_at=created_at,
        )
        for member_id in plan.sms_member_ids
    )
