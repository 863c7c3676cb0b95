"""The recipients, content and timing of a staff summary. Callers bypass row policies."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, exists, func, select
from sqlalchemy.orm import aliased

from nipo.access.permissions import Permission, Scope, list_roles
from nipo.database.scopes import supervised_class
from nipo.database.session import db, has_row
from nipo.database.sql_functions import bind_ids
from nipo.features.notifications.texts.queries import (
    get_member_language,
    list_reported_alerts,
    list_unexcused_dates,
)
from nipo.features.notifications.texts.rules import (
    NotificationContent,
    choose_text_kind,
    describe_absences,
    describe_counts,
)
from nipo.integrations.clock import get_now
from nipo.models import (
    IS_OPEN_CASE,
    Case,
    ClassSupervisor,
    Member,
    Notification,
    ParentLink,
    Pupil,
    PupilNote,
    School,
)
from nipo.rules.enums import CaseTrigger, NotificationKind, NotificationState
from nipo.rules.grouping import group_by_key

SUMMARY_INTERVAL = timedelta(minutes=30)

_RECEIVES_ALL_ALERTS = Member.role.in_(list_roles(Permission.RECEIVE_ALERTS, Scope.SCHOOL))
_READS_ALL_NOTES = Member.role.in_(list_roles(Permission.FOLLOW_UP, Scope.SCHOOL))
_parent = aliased(Member)
_IS_PARENT_OF_PUPIL = exists().where(
    ParentLink.pupil_id == Pupil.id,
    ParentLink.parent_member_id == _parent.id,
    _parent.user_id == Member.user_id,
    # Implied, but PostgreSQL would otherwise join every parent, of whom few have an account.
    _parent.user_id.is_not(None),
    _parent.active,
)
_SUPERVISES_PUPIL = exists().where(
    supervised_class.c.class_id == Pupil.class_id, supervised_class.c.member_id == Member.id
)
# A member of staff who is the pupil's parent gets the parent's message instead.
_IS_RECIPIENT_FOR_PUPIL = and_(
    Member.school_id == Pupil.school_id,
    Member.active,
    _RECEIVES_ALL_ALERTS | _SUPERVISES_PUPIL,
    ~_IS_PARENT_OF_PUPIL,
)
_CLASS_IDS = select(Pupil.class_id).where(Pupil.id.in_(bind_ids("pupil_ids"))).correlate(None)
# Most of a school's members are parents, whom this list keeps out of the join.
_STAFF_IDS = (
    select(Member.id)
    .where(Member.school_id == bindparam("school_id"), _RECEIVES_ALL_ALERTS)
    .correlate(None)
    .union_all(select(ClassSupervisor.member_id).where(ClassSupervisor.class_id.in_(_CLASS_IDS)))
)
_SELECT_RECIPIENTS = (
    select(Member.id, Pupil.id)
    .join_from(Pupil, Member, _IS_RECIPIENT_FOR_PUPIL)
    .where(Pupil.id.in_(bind_ids("pupil_ids")), Member.id.in_(_STAFF_IDS))
)


def fetch_pupil_ids_by_recipient_id(
    school_id: UUID, pupil_ids: Collection[UUID]
) -> dict[UUID, list[UUID]]:
    rows = db.session.execute(_SELECT_RECIPIENTS, {"school_id": school_id, "pupil_ids": pupil_ids})
    return group_by_key(rows)


def find_summary_send_time(notification: Notification) -> datetime | None:
    """Return the end of the interval that follows the recipient's previous summary."""
    is_previous = and_(
        Notification.recipient_member_id == notification.recipient_member_id,
        Notification.kind == NotificationKind.STAFF_SUMMARY,
        Notification.id != notification.id,
    )
    if has_row(
        is_previous, Notification.state == NotificationState.PENDING, Notification.attempt_count > 0
    ):
        return get_now() + SUMMARY_INTERVAL
    sent_at = db.session.scalar(select(func.max(Notification.sent_at)).where(is_previous))
    return sent_at and sent_at + SUMMARY_INTERVAL


def find_summary_content(notification: Notification) -> NotificationContent | None:
    """Name a single pupil, or count several. Return None when nothing remains to report."""
    alerts = list_reported_alerts(notification)
    alerted_pupil_ids = _filter_recipients_pupil_ids(
        notification, [alert.pupil_id for alert in alerts]
    )
    # Staff open the other cases themselves.
    absent_pupil_ids = _list_new_case_pupil_ids(notification, CaseTrigger.ABSENCE)
    concern_case_pupil_ids = _list_new_case_pupil_ids(notification, CaseTrigger.CONCERN)
    concern_pupil_ids = {*concern_case_pupil_ids, *_list_new_concern_pupil_ids(notification)}
    pupil_ids = {*alerted_pupil_ids, *absent_pupil_ids}
    if not pupil_ids and not concern_pupil_ids:
        return None

    school = db.session.get_one(School, notification.school_id)
    language = get_member_language(notification.recipient_member_id)
    # A lock screen never names the pupil of a concern.
    if len(pupil_ids) != 1 or concern_pupil_ids:
        body = describe_counts(
            language,
            alerted_pupil_count=len(alerted_pupil_ids),
            case_count=len(absent_pupil_ids) + len(concern_case_pupil_ids),
            concern_pupil_count=len(concern_pupil_ids) - len(concern_case_pupil_ids),
        )
        return NotificationContent(school.name, body, sms_body=None)

    pupil = db.session.get_one(Pupil, pupil_ids.pop())
    alert_kinds = [alert.kind for alert in alerts if alert.pupil_id == pupil.id]
    text_kind = choose_text_kind(alert_kinds, has_case=bool(absent_pupil_ids))
    dates = list_unexcused_dates(school, pupil.id, notification, text_kind)
    roll_mode = school.current_roll_mode_period.roll_mode
    body = describe_absences(text_kind, language, pupil.first_name, dates, roll_mode)
    return NotificationContent(
        school.name, body, sms_body=None, push_data={"pupil_id": str(pupil.id)}
    )


def _list_new_case_pupil_ids(notification: Notification, trigger: CaseTrigger) -> Sequence[UUID]:
    pupil_ids = select(Case.pupil_id).where(
        Case.school_id == notification.school_id,
        IS_OPEN_CASE,
        Case.created_at >= notification.created_at,
        Case.trigger == trigger,
    )
    return _filter_recipients_pupil_ids(notification, pupil_ids)


def _list_new_concern_pupil_ids(notification: Notification) -> Sequence[UUID]:
    """A concern is confidential, so a supervisor is notified only of the case that it opens."""
    if not has_row(Member.id == notification.recipient_member_id, _READS_ALL_NOTES):
        return []
    pupil_ids = select(PupilNote.pupil_id).where(
        PupilNote.school_id == notification.school_id,
        PupilNote.created_at >= notification.created_at,
        PupilNote.is_concern,
    )
    return _filter_recipients_pupil_ids(notification, pupil_ids)


def _filter_recipients_pupil_ids(
    notification: Notification, pupil_ids: Collection[UUID] | Select[UUID]
) -> Sequence[UUID]:
    return db.session.scalars(
        select(Pupil.id)
        .join(Member, _IS_RECIPIENT_FOR_PUPIL)
        .where(Pupil.id.in_(pupil_ids), Member.id == notification.recipient_member_id)
    ).all()
