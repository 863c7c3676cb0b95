"""Three invented schools with six weeks of history up to now, and a test login for each role."""

from datetime import date, timedelta
from random import Random
from uuid import UUID

from sqlalchemy import select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db, insert_entity
from nipo.database.transactions import open_write_transaction
from nipo.features.aggregates.pupil_counts.services import refresh_school_counts
from nipo.integrations.clock import get_today
from nipo.models import Member, Pupil, School, TimetableSlot, User
from nipo.rules.enums import Gender, Language, Role
from nipo.rules.names import build_sort_key
from nipo.rules.periods import DateRange, get_week_range
from nipo_dev.demo import cases, families
from nipo_dev.demo.announcements import insert_announcements
from nipo_dev.demo.attendance_history import AbsencePattern, list_ended_lessons, simulate_attendance
from nipo_dev.demo.calendar import insert_holidays
from nipo_dev.demo.conversations import insert_conversations
from nipo_dev.demo.roll_generator import insert_roll_history
from nipo_dev.demo.school_generator import (
    TIMEZONE,
    GeneratedSchool,
    SchoolPlan,
    generate_school,
    insert_member,
)
from nipo_dev.demo.timetable import insert_daily_registers, insert_groups

TEST_LOGINS = {name: f"{name}@example.org" for name in (*Role, "supervisor")}

_FULL_DAY_HOURS = ((8, 9), (9, 10), (10, 11), (11, 12), (15, 17))
_MORNING_HOURS = ((8, 10), (10, 11), (11, 13))
_HOURS_BY_WEEKDAY = {
    1: _FULL_DAY_HOURS,
    2: _FULL_DAY_HOURS,
    3: _MORNING_HOURS,
    4: _FULL_DAY_HOURS,
    5: _MORNING_HOURS,
    6: _MORNING_HOURS[:2],
}

_MAIN_PLAN = SchoolPlan(
    "Collège Baobab",
    "Thiès",
    ("6e A", "6e B", "5e A", "4e A", "3e C"),
    range(42, 63),
    _HOURS_BY_WEEKDAY,
)
_WIDE_GAP_PLAN = SchoolPlan(
    "Lycée du Fleuve", "Matam", ("2de A", "1re L", "Tle S"), range(30, 40), _HOURS_BY_WEEKDAY
)
_REGISTER_PLAN = SchoolPlan(
    "Collège des Dunes", "Louga", ("6e A", "5e A", "4e A"), range(30, 40), _HOURS_BY_WEEKDAY
)

_DECLINING_PATTERN = AbsencePattern(0, 0.4)
_STEEP_DECLINE_PATTERN = AbsencePattern(0.1, 0.8)
_DROPOUT_PATTERN = AbsencePattern(0.05, 0.5, latest_probabilities=(1,) * 6)
_CHRONIC_ABSENCE_PATTERN = AbsencePattern(0.28, 0.28)


@open_write_transaction()
@bypass_row_policies()
def seed_demo() -> None:
    """Insert the demo, unless the database already has a school."""
    if db.session.scalar(select(School.id).limit(1)):
        return
    random = Random(1)
    monday = get_week_range(get_today(TIMEZONE)).start_date
    term = DateRange(monday - timedelta(weeks=5), monday + timedelta(weeks=7, days=5))
    schools = [
        generate_school(plan, term, random) for plan in (_MAIN_PLAN, _WIDE_GAP_PLAN, _REGISTER_PLAN)
    ]
    official_user_id = _insert_user(TEST_LOGINS[Role.OFFICIAL])
    for generated in schools:
        insert_member(generated.school, Role.OFFICIAL, "Rokhaya Thiam").user_id = official_user_id
        insert_holidays(generated)
        cases.insert_supervisors(generated)

    main_school, wide_gap_school, register_school = schools
    _seed_main_school(main_school, random)
    _seed_wide_gap_school(wide_gap_school, random)
    _seed_register_school(register_school, random)

    for generated in schools:
        families.insert_call_notes(generated, random)
        insert_roll_history(generated.school.id)
        refresh_school_counts(generated.school)
    insert_announcements(main_school)
    families.mark_notifications_sent()
    insert_conversations(main_school)
    insert_conversations(register_school)


def _seed_main_school(generated: GeneratedSchool, random: Random) -> None:
    insert_groups(generated)
    teacher, *other_teachers = generated.teachers
    _assign_account(generated.admin, TEST_LOGINS[Role.ADMIN], "Abdou Sarr")
    _assign_account(teacher, TEST_LOGINS[Role.TEACHER], "Mariama Ndiaye")
    for other_teacher in other_teachers:
        other_teacher.user_id = _insert_user(f"{other_teacher.id}@example.org")
    parent = insert_member(generated.school, Role.PARENT, "Aminata Diallo", "+221771234567")
    parent.user_id = _insert_user(TEST_LOGINS[Role.PARENT])

    daughter, *other_pupils, son = generated.pupils
    returning_pupil = other_pupils[0]
    _set_identity(daughter, "Fatou", "Diallo", Gender.FEMALE)
    _set_identity(son, "Omar", "Diallo", Gender.MALE)
    _set_identity(returning_pupil, "Binta", "Cissé", Gender.FEMALE)
    daughter.parent_phone = son.parent_phone = parent.phone
    families.link_parent(parent, [daughter, son])
    families.insert_sms_parents(generated, other_pupils[:-8], random)

    girls = [pupil for pupil in other_pupils if pupil.gender is Gender.FEMALE]
    patterns = _assign_absence_patterns(generated, 1, random) | {
        **{pupil.id: _STEEP_DECLINE_PATTERN for pupil in girls[10::30]},
        daughter.id: _DROPOUT_PATTERN,
        son.id: AbsencePattern(0, 0),
        returning_pupil.id: cases.RETURN_PATTERN,
    }
    simulate_attendance(generated, patterns, 0.97, random, _find_latest_lesson(generated, teacher))
    families.insert_follow_up(generated, daughter, parent)
    cases.insert_case_work(generated, returning_pupil)


def _seed_wide_gap_school(generated: GeneratedSchool, random: Random) -> None:
    families.insert_sms_parents(generated, generated.pupils, random)
    simulate_attendance(generated, _assign_absence_patterns(generated, 3, random), 0.72, random)


def _seed_register_school(generated: GeneratedSchool, random: Random) -> None:
    supervisor = generated.teachers[0]
    _assign_account(supervisor, TEST_LOGINS["supervisor"], "Paul Mendy")
    insert_daily_registers(generated)
    families.insert_sms_parents(generated, generated.pupils, random)
    dropout = next(pupil for pupil in generated.pupils if pupil.parent_phone)
    patterns = {pupil.id: _DECLINING_PATTERN for pupil in generated.pupils[::12]}
    patterns[dropout.id] = _DROPOUT_PATTERN
    simulate_attendance(generated, patterns, 1, random, _find_latest_lesson(generated, supervisor))
    cases.insert_follow_ups(generated)


def _insert_user(email: str) -> UUID:
    return insert_entity(User(email=email, language=Language.FRENCH)).id


def _assign_account(member: Member, email: str, display_name: str) -> None:
    member.user_id = _insert_user(email)
    member.display_name = display_name


def _set_identity(pupil: Pupil, first_name: str, last_name: str, gender: Gender) -> None:
    pupil.first_name, pupil.last_name, pupil.gender = first_name, last_name, gender
    pupil.sort_key = build_sort_key(last_name, first_name)


def _find_latest_lesson(generated: GeneratedSchool, teacher: Member) -> tuple[date, TimetableSlot]:
    """Its roll is left pending, so that teacher has one to take at any hour."""
    lessons = [
        (day, slot)
        for day, slots in list_ended_lessons(generated).items()
        for slot in sorted(slots, key=lambda slot: slot.end)
        if generated.get_roll_author_id(slot) == teacher.id
    ]
    return lessons[-1]


def _assign_absence_patterns(
    generated: GeneratedSchool, gap_class_count: int, random: Random
) -> dict[UUID, AbsencePattern]:
    """In the last gap_class_count classes, a third of the girls are often absent."""
    gap_class_ids = [class_group.id for class_group in generated.classes[::-1][:gap_class_count]]
    gap_girls = [
        pupil
        for pupil in generated.pupils
        if pupil.class_id in gap_class_ids and pupil.gender is Gender.FEMALE
    ]
    declining_pupils = random.sample(generated.pupils, len(generated.pupils) // 50)
    patterns = {pupil.id: _CHRONIC_ABSENCE_PATTERN for pupil in gap_girls[::3]}
    return patterns | {pupil.id: _DECLINING_PATTERN for pupil in declining_pupils}
