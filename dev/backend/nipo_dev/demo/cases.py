"""The demo's class supervisors, and their work on the cases that absence opened."""

from datetime import UTC, datetime, time, timedelta

from sqlalchemy import select

from nipo.database.session import db, insert_entity
from nipo.features.alerts.lifecycle.services import resolve_pupil_alerts
from nipo.features.cases.lifecycle.services import open_cases
from nipo.features.cases.withdrawals.services import open_leave_case
from nipo.features.pupils.enrollments.queries import get_latest_enrollment
from nipo.features.pupils.enrollments.services import end_enrollment
from nipo.integrations.clock import get_now, get_today
from nipo.models import IS_OPEN_CASE, Case, ClassSupervisor, Member, Pupil, PupilNote
from nipo.rules.enums import AbsenceCause, CaseTrigger, ExitReason, FollowUpAction, Gender
from nipo.rules.periods import get_week_range
from nipo_dev.demo.attendance_history import AbsencePattern, list_ended_lessons
from nipo_dev.demo.calendar import get_follow_up_date
from nipo_dev.demo.school_generator import GeneratedSchool

# The action, its cause and text, the next action, and the number of days until that.
_FOLLOW_UPS = (
    (
        FollowUpAction.CALL,
        AbsenceCause.DISTANCE,
        "La famille a déménagé à 7 km du collège.",
        FollowUpAction.HOME_VISIT,
        0,
    ),
    (
        FollowUpAction.HOME_VISIT,
        AbsenceCause.WORK,
        "Sa tante promet un retour après la récolte.",
        FollowUpAction.CALL,
        4,
    ),
)

_ATTENDED_DAY_COUNT = 4
# Enough absences to open a case, then one attended day fewer than would close it.
RETURN_PATTERN = AbsencePattern(0, 0, (1, 0, 1, 1, 0, 1, 1, 1, 1) + (0,) * _ATTENDED_DAY_COUNT)


def insert_supervisors(generated: GeneratedSchool) -> None:
    for class_group, teacher in zip(generated.classes, generated.teachers, strict=False):
        generated.supervisor_ids_by_class_id[class_group.id] = teacher.id
        key = {"class_id": class_group.id, "member_id": teacher.id}
        insert_entity(ClassSupervisor(school_id=generated.school.id, position=0, **key))


def insert_case_work(generated: GeneratedSchool, returning_pupil: Pupil) -> None:
    """returning_pupil has RETURN_PATTERN."""
    _insert_home_visit(generated, returning_pupil)
    insert_follow_ups(generated)
    girls = db.session.scalars(
        select(Pupil)
        .filter_by(class_id=generated.classes[-2].id, gender=Gender.FEMALE)
        .order_by(Pupil.missed_day_count, Pupil.sort_key)
    ).all()
    _insert_concern(generated, girls[0])
    _insert_leave(generated, girls[1])


def insert_follow_ups(generated: GeneratedSchool) -> None:
    cases = db.session.execute(
        select(Case, Member)
        .join(Member, Member.id == Case.assignee_member_id)
        .join(Pupil, Pupil.id == Case.pupil_id)
        .where(Case.school_id == generated.school.id, IS_OPEN_CASE)
        .where(Case.pupil_id.not_in(select(PupilNote.pupil_id)))
        .order_by(Case.opened_date, Pupil.sort_key)
    ).all()
    for (case, assignee), follow_up in zip(cases, _FOLLOW_UPS, strict=False):
        action, cause, text, next_action, day_count = follow_up
        note = PupilNote(
            pupil_id=case.pupil_id,
            action=action,
            cause=cause,
            text=text,
            next_action=next_action,
            next_follow_up_date=get_follow_up_date(day_count),
            is_step_pending=True,
            is_confidential=False,
        )
        _insert_note(assignee, note)
        note.created_at = min(note.created_at, case.created_at + timedelta(hours=3))


def _insert_home_visit(generated: GeneratedSchool, pupil: Pupil) -> None:
    last_absent_day = list(list_ended_lessons(generated))[-_ATTENDED_DAY_COUNT - 1]
    note = PupilNote(
        pupil_id=pupil.id,
        action=FollowUpAction.HOME_VISIT,
        cause=AbsenceCause.FEES,
        text="Les frais sont maintenant étalés sur le trimestre.",
        is_confidential=False,
    )
    _insert_note(generated.teachers[0], note)
    note.created_at = datetime.combine(last_absent_day, time(17, 30), UTC)


def _insert_concern(generated: GeneratedSchool, pupil: Pupil) -> None:
    open_cases(generated.school, [pupil.id], CaseTrigger.CONCERN)
    text = "Elle dit à ses camarades qu’elle ne reviendra pas après les congés."
    _insert_note(generated.teachers[0], PupilNote(pupil_id=pupil.id, text=text, is_concern=True))


def _insert_leave(generated: GeneratedSchool, pupil: Pupil) -> None:
    today = get_today(generated.school.timezone)
    return_date = get_week_range(today).start_date + timedelta(weeks=6)
    enrollment = get_latest_enrollment(pupil.id)
    # From tomorrow, because today's rolls already list the pupil.
    end_enrollment(pupil, enrollment, today + timedelta(days=1), ExitReason.LEAVE)
    enrollment.expected_return_date = return_date
    resolve_pupil_alerts(generated.school, [pupil.id])
    _insert_note(generated.admin, PupilNote(pupil_id=pupil.id, cause=AbsenceCause.ILLNESS))
    open_leave_case(generated.school, pupil.id, return_date)


def _insert_note(author: Member, note: PupilNote) -> None:
    note.school_id, note.author_member_id, note.created_at = author.school_id, author.id, get_now()
    insert_entity(note)
