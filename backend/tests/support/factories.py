"""Functions that insert test data and return detached entities."""

from dataclasses import replace
from datetime import date, time
from itertools import count
from uuid import uuid4

from sqlalchemy import select

from nipo import models
from nipo.database.session import insert_entity
from nipo.features.accounts.sessions.services import create_session_token
from nipo.features.aggregates.pupil_counts.services import refresh_alert_flags, refresh_pupil_counts
from nipo.features.members.invites.rules import INVITE_LIFETIME, generate_invite_code
from nipo.features.pupils.classes.rules import build_class_sort_key
from nipo.features.rolls.records.queries import load_lesson
from nipo.features.rolls.records.services import (
    LessonChanges,
    insert_recorded_classes,
    recount_lessons,
    write_statuses,
)
from nipo.features.rolls.rules import Proposal
from nipo.rules.enums import AlertKind, AttendanceStatus, Gender, Language, Role
from nipo.rules.names import build_sort_key
from tests.support.application import application_under_test, open_system_session
from tests.support.dates import NOW, TERM_END, TERM_START, TODAY

_sequence = count(1)


def insert_row(entity):
    with open_system_session():
        return insert_entity(entity)


def list_rows(model, *conditions):
    with open_system_session() as session:
        return session.scalars(select(model).where(*conditions)).all()


def execute_statement(statement):
    with open_system_session() as session:
        session.execute(statement)


def create_user(**overrides):
    values = {"email": f"user{next(_sequence)}@example.org", "language": Language.ENGLISH}
    return insert_row(models.User(**values | overrides))


def create_client(user_id):
    """Return an HTTP test client that is signed in as the user."""
    with open_system_session():
        token = create_session_token(user_id)
    client = application_under_test.get().test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


@open_system_session()
def create_school(**overrides):
    values = {
        "name": "Collège Baobab",
        "country": "SN",
        "city": "Thiès",
        "timezone": "Africa/Dakar",
        "language": Language.FRENCH,
        "counts_as_of_date": TODAY,
        "term_start": TERM_START,
        "term_end": TERM_END,
    }
    school = insert_row(models.School(**values | overrides))
    create_term(school, school.term_start, school.term_end)
    return school


def create_term(school, start_date, end_date, name="Term"):
    return insert_row(
        models.Term(school_id=school.id, name=name, start_date=start_date, end_date=end_date)
    )


def create_closure(school, start_date, end_date, name="Holiday"):
    return insert_row(
        models.SchoolClosure(
            school_id=school.id, name=name, start_date=start_date, end_date=end_date
        )
    )


@open_system_session()
def create_member(school, role, display_name="Abdou Sarr", **overrides):
    """Pass user_id=None for a member without an account."""
    if "user_id" not in overrides:
        overrides["user_id"] = create_user().id
    values = {"school_id": school.id, "role": Role(role), "display_name": display_name}
    return insert_row(models.Member(**values | overrides))


def create_parent_link(parent, pupil):
    return insert_row(
        models.ParentLink(school_id=parent.school_id, parent_member_id=parent.id, pupil_id=pupil.id)
    )


def create_invite(school):
    values = {"code": generate_invite_code(), "role": Role.TEACHER}
    return insert_row(
        models.Invite(**values, school_id=school.id, expires_at=NOW + INVITE_LIFETIME)
    )


def create_deletion_request(member, state="pending"):
    values = {"school_id": member.school_id, "member_id": member.id, "created_at": NOW}
    return insert_row(models.DeletionRequest(**values, state=state))


def create_class(school, name="6e A", **overrides):
    values = {"name": name, "sort_key": build_class_sort_key(name), "level": "6e", "year": 2026}
    return insert_row(models.ClassGroup(school_id=school.id, **values | overrides))


def create_pupil(class_group, first_name="Awa", last_name=None, start_date=None, **overrides):
    last_name = last_name or f"Diallo {next(_sequence):05}"
    class_key = {"school_id": class_group.school_id, "class_id": class_group.id}
    values = {
        "first_name": first_name,
        "last_name": last_name,
        "sort_key": build_sort_key(last_name, first_name),
        "gender": Gender.FEMALE,
        "birth_date": date(2014, 4, 3),
    }
    with open_system_session():
        pupil = insert_entity(models.Pupil(**class_key | values | overrides))
        insert_entity(models.Enrollment(**class_key, pupil_id=pupil.id, start_date=start_date))
    return pupil


@open_system_session()
def create_pupils(class_group, pupil_count, **overrides):
    return [create_pupil(class_group, **overrides) for _ in range(pupil_count)]


def create_slot(class_group, teacher, **overrides):
    values = {
        "school_id": class_group.school_id,
        "class_id": class_group.id,
        "teacher_member_id": teacher.id,
        "subject": "Mathematics",
        "weekday": TODAY.isoweekday(),
        "start": time(8),
        "end": time(9),
        "created_date": TERM_START,
    }
    return insert_row(models.TimetableSlot(**values | overrides))


@open_system_session()
def create_taught_class(school, name="6e A"):
    """Return a class and its slot, which has a teacher of its own."""
    class_group = create_class(school, name)
    return class_group, create_slot(class_group, create_member(school, "teacher", user_id=None))


def create_substitution(slot, substitute, lesson_date=TODAY):
    lesson_key = {"school_id": slot.school_id, "slot_id": slot.id, "date": lesson_date}
    return insert_row(models.Substitution(**lesson_key, teacher_member_id=substitute.id))


def create_cancellation(slot, lesson_date):
    lesson_key = {"school_id": slot.school_id, "slot_id": slot.id, "date": lesson_date}
    return insert_row(models.LessonCancellation(**lesson_key, reason="exam"))


def create_submission(slot, outcome):
    return insert_row(
        models.RollSubmission(
            school_id=slot.school_id,
            client_id=uuid4(),
            slot_id=slot.id,
            date=TODAY,
            author_member_id=slot.teacher_member_id,
            created_at=NOW,
            outcome=outcome,
        )
    )


def create_roll(slot, roll_date, absent=(), late=(), excused=()):
    """Save a roll of the enrolled pupils, without a submission or alerts.

    The pupils in `excused` are absent with an excuse.
    """
    with open_system_session() as session:
        lesson = load_lesson(session.get_one(models.School, slot.school_id), slot, roll_date)
        lesson = replace(lesson, excused_pupil_ids={pupil.id for pupil in excused})
        statuses = dict.fromkeys(lesson.enrolled_pupil_ids, AttendanceStatus.PRESENT)
        statuses |= {pupil.id: AttendanceStatus.ABSENT for pupil in (*absent, *excused)}
        statuses |= {pupil.id: AttendanceStatus.LATE for pupil in late}
        insert_recorded_classes(lesson, statuses)
        changes = write_statuses(
            lesson, Proposal(statuses, {}), client_id=uuid4(), taken_by=slot.teacher_member_id
        )
        refresh_pupil_counts(
            lesson.school, recount_lessons(lesson.school, [LessonChanges(lesson, changes)])
        )


def create_alert(pupil, **overrides):
    """Insert an alert and derive the pupil's risk."""
    values = {
        "school_id": pupil.school_id,
        "pupil_id": pupil.id,
        "kind": AlertKind.REPEATED_ABSENCE,
        "created_at": NOW,
        "opened_date": TODAY,
        "absence_count": 3,
        "threshold_absence_count": 3,
        "threshold_rate_pct": 85,
        "count_unit": "lesson",
        "window_days": 14,
    }
    with open_system_session():
        alert = insert_entity(models.Alert(**values | overrides))
        refresh_alert_flags([pupil.id])
    return alert


def create_alert_note(alert, **overrides):
    values = {"school_id": alert.school_id, "pupil_id": alert.pupil_id, "created_at": NOW}
    return insert_row(models.PupilNote(alert_id=alert.id, **values | overrides))


def create_case(pupil, **overrides):
    values = {
        "school_id": pupil.school_id,
        "pupil_id": pupil.id,
        "trigger": "manual",
        "created_at": NOW,
        "opened_date": TODAY,
    }
    return insert_row(models.Case(**values | overrides))


def create_excuse(pupil, state, **overrides):
    """Insert an excuse for today. It changes no existing record."""
    values = {
        "school_id": pupil.school_id,
        "pupil_id": pupil.id,
        "start_date": TODAY,
        "end_date": TODAY,
        "state": state,
        "created_at": NOW,
    }
    return insert_row(models.Excuse(**values | overrides))
