"""Three invented schools with six weeks of history up to now, and a test login for each role."""

from datetime import timedelta
from random import Random
from uuid import UUID

from sqlalchemy import select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db, insert_entity
from nipo.database.transactions import open_write_transaction
from nipo.features.aggregates.pupil_counts.services import refresh_school_counts
from nipo.integrations.clock import get_today
from nipo.models import Member, School, SchoolClosure, User
from nipo.rules.enums import Gender, Language, Role
from nipo.rules.names import build_sort_key
from nipo.rules.periods import DateRange, get_week_range
from nipo_dev.demo import families
from nipo_dev.demo.attendance_history import AbsencePattern, simulate_attendance
from nipo_dev.demo.cases import insert_case_work, insert_supervisors
from nipo_dev.demo.conversations import insert_conversations
from nipo_dev.demo.school_generator import (
    TIMEZONE,
    GeneratedSchool,
    SchoolPlan,
    generate_school,
    insert_member,
)

TEST_LOGINS = {role: f"{role}@example.org" for role in Role}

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
_NO_GAP_PLAN = SchoolPlan(
    "Collège des Dunes", "Louga", ("6e A", "5e A", "4e A"), range(30, 40), _HOURS_BY_WEEKDAY
)

_DECLINING_PATTERN = AbsencePattern(0, 0.4)
_STEEP_DECLINE_PATTERN = AbsencePattern(0.1, 0.8)
_DROPOUT_PATTERN = AbsencePattern(0.05, 0.5, final_absent_day_count=5)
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
    main_school, wide_gap_school, no_gap_school = (
        generate_school(plan, term, random) for plan in (_MAIN_PLAN, _WIDE_GAP_PLAN, _NO_GAP_PLAN)
    )
    user_ids = {
        role: insert_entity(User(email=email, language=Language.FRENCH)).id
        for role, email in TEST_LOGINS.items()
    }

    _seed_main_school(main_school, user_ids, random)
    for generated, gap_class_count, roll_probability in (
        (wide_gap_school, 3, 0.72),
        (no_gap_school, 0, 0.96),
    ):
        families.insert_sms_parents(generated, generated.pupils, random)
        patterns = _assign_absence_patterns(generated, gap_class_count, random)
        simulate_attendance(generated, patterns, roll_probability, random)

    for generated in (main_school, wide_gap_school, no_gap_school):
        official = insert_member(generated.school, Role.OFFICIAL, "Rokhaya Thiam")
        official.user_id = user_ids[Role.OFFICIAL]
        families.insert_call_notes(generated, random)
        refresh_school_counts(generated.school)
    families.mark_notifications_sent()
    insert_conversations(main_school)


def _seed_main_school(
    generated: GeneratedSchool, user_ids: dict[Role, UUID], random: Random
) -> None:
    school = generated.school
    _assign_account(generated.admin, user_ids[Role.ADMIN], "Abdou Sarr")
    _assign_account(generated.teachers[0], user_ids[Role.TEACHER], "Mariama Ndiaye")
    parent = insert_member(school, Role.PARENT, "Aminata Diallo", "+221771234567")
    parent.user_id = user_ids[Role.PARENT]

    daughter, *other_pupils, son = generated.pupils
    for child, first_name, gender in (
        (daughter, "Fatou", Gender.FEMALE),
        (son, "Omar", Gender.MALE),
    ):
        child.first_name, child.last_name, child.gender = first_name, "Diallo", gender
        child.sort_key = build_sort_key(child.last_name, child.first_name)
        child.parent_phone = parent.phone
    families.link_parent(parent, [daughter, son])
    families.insert_sms_parents(generated, other_pupils[8:], random)

    patterns = _assign_absence_patterns(generated, 1, random) | {
        daughter.id: _DROPOUT_PATTERN,
        son.id: AbsencePattern(0, 0),
    }
    girls = [pupil for pupil in other_pupils if pupil.gender is Gender.FEMALE]
    patterns |= {pupil.id: _STEEP_DECLINE_PATTERN for pupil in girls[10::30]}
    insert_supervisors(generated)
    simulate_attendance(generated, patterns, 0.97, random)
    families.insert_follow_up(daughter, generated.admin, parent)
    insert_case_work(generated)
    holiday_start = school.term_start + timedelta(weeks=8)
    insert_entity(
        SchoolClosure(
            school_id=school.id,
            name="Congés de mi-trimestre",
            start_date=holiday_start,
            end_date=holiday_start + timedelta(days=5),
        )
    )


def _assign_account(member: Member, user_id: UUID, display_name: str) -> None:
    member.user_id = user_id
    member.display_name = display_name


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
