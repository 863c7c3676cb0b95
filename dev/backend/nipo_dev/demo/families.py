"""The demo's parents, their messages and one pupil's follow-up."""

from collections.abc import Iterable
from datetime import UTC, datetime, time, timedelta
from random import Random

from sqlalchemy import delete, select, update

from nipo.database.session import db
from nipo.integrations.clock import get_now
from nipo.models import Alert, Excuse, Member, Notification, ParentLink, Pupil, PupilNote
from nipo.rules.enums import (
    AbsenceCause,
    AlertState,
    ExcuseState,
    FollowUpAction,
    Gender,
    NotificationChannel,
    NotificationKind,
    NotificationState,
    ReportStatus,
    Role,
)
from nipo_dev.demo.attendance_history import list_ended_lessons
from nipo_dev.demo.calendar import get_follow_up_date
from nipo_dev.demo.names import FIRST_NAMES
from nipo_dev.demo.school_generator import GeneratedSchool


def link_parent(parent: Member, pupils: Iterable[Pupil]) -> None:
    db.session.add_all(
        ParentLink(school_id=parent.school_id, parent_member_id=parent.id, pupil_id=pupil.id)
        for pupil in pupils
    )


def insert_sms_parents(generated: GeneratedSchool, pupils: Iterable[Pupil], random: Random) -> None:
    parents_by_pupil = {
        pupil: Member(
            school_id=generated.school.id,
            role=Role.PARENT,
            display_name=f"{random.choice(FIRST_NAMES[Gender.FEMALE])} {pupil.last_name}",
            phone=pupil.parent_phone,
        )
        for pupil in pupils
        if pupil.parent_phone
    }
    db.session.add_all(parents_by_pupil.values())
    db.session.flush()
    for pupil, parent in parents_by_pupil.items():
        link_parent(parent, [pupil])


def mark_notifications_sent() -> None:
    """Record the simulated past's messages as delivered, so that the worker sends none."""
    db.session.execute(delete(Notification).filter_by(kind=NotificationKind.STAFF_SUMMARY))
    recipient_phone = select(Member.phone).where(Member.id == Notification.recipient_member_id)
    db.session.execute(
        update(Notification).values(
            state=NotificationState.SENT,
            channel=NotificationChannel.SMS,
            attempt_count=1,
            sent_at=Notification.created_at,
            phone=recipient_phone.scalar_subquery(),
            report_status=ReportStatus.DELIVERED,
        )
    )


def insert_follow_up(generated: GeneratedSchool, pupil: Pupil, parent: Member) -> None:
    """Add an admin's notes to the pupil's first open alert, and a parent's note to review."""
    alert = db.session.scalars(
        select(Alert)
        .where(Alert.pupil_id == pupil.id, Alert.state == AlertState.OPEN)
        .order_by(Alert.created_at, Alert.kind.desc())
        .limit(1)
    ).one()
    now = get_now()
    *_, first_excused_day, last_excused_day, _ = list_ended_lessons(generated)
    alert.state = AlertState.ACKNOWLEDGED
    alert.acknowledged_at = alert.created_at + timedelta(hours=2)
    note_key = {
        "school_id": pupil.school_id,
        "pupil_id": pupil.id,
        "alert_id": alert.id,
        "author_member_id": generated.admin.id,
        "is_confidential": False,
    }
    call_note = PupilNote(
        **note_key,
        created_at=alert.created_at + timedelta(hours=3),
        action=FollowUpAction.CALL,
        cause=AbsenceCause.WORK,
        text="Elle aide au marché cette semaine. Sa mère accepte un rendez-vous.",
    )
    visit_note = PupilNote(
        **note_key,
        created_at=datetime.combine(last_excused_day, time(16, 30), UTC),
        action=FollowUpAction.CALL,
        text="Sa mère n’a pas pu venir au rendez-vous.",
        next_action=FollowUpAction.HOME_VISIT,
        next_follow_up_date=get_follow_up_date(1),
        is_step_pending=True,
    )
    excuse = Excuse(
        school_id=pupil.school_id,
        pupil_id=pupil.id,
        start_date=first_excused_day,
        end_date=last_excused_day,
        note=f"{pupil.first_name} a dû m’aider au marché.",
        author_member_id=parent.id,
        state=ExcuseState.PENDING,
        created_at=now - timedelta(hours=2),
    )
    db.session.add_all([call_note, visit_note, excuse])


def insert_call_notes(generated: GeneratedSchool, random: Random) -> None:
    """Record a call and its cause on each resolved alert."""
    causes = [AbsenceCause.WORK, AbsenceCause.ILLNESS, AbsenceCause.FEES, AbsenceCause.DISTANCE]
    alerts = db.session.scalars(
        select(Alert).where(
            Alert.school_id == generated.school.id, Alert.state == AlertState.RESOLVED
        )
    )
    db.session.add_all(
        PupilNote(
            school_id=alert.school_id,
            pupil_id=alert.pupil_id,
            alert_id=alert.id,
            author_member_id=generated.admin.id,
            created_at=alert.created_at + timedelta(hours=3),
            action=FollowUpAction.CALL,
            cause=random.choices(causes, weights=[5, 3, 2, 1])[0],
            is_confidential=False,
        )
        for alert in alerts.all()
    )
