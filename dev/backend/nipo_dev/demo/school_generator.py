"""Generates a school with its terms, classes, pupils, teachers and timetable."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, time, timedelta
from itertools import product
from random import Random
from uuid import UUID, uuid4

from nipo.database.session import db, insert_entity
from nipo.features.pupils.classes.rules import build_class_sort_key
from nipo.models import (
    ClassGroup,
    Enrollment,
    Member,
    Pupil,
    RecordedClass,
    School,
    Term,
    TimetableSlot,
)
from nipo.rules.enums import Gender, Language, Role
from nipo.rules.names import build_sort_key
from nipo.rules.periods import DateRange
from nipo_dev.demo.names import FIRST_NAMES, LAST_NAMES

TIMEZONE = "Africa/Dakar"
SUBJECTS = ("Mathématiques", "Français", "Anglais", "SVT", "Histoire-Géo", "Physique", "EPS")
AGES_BY_LEVEL = {"6e": 12, "5e": 13, "4e": 14, "3e": 15, "2de": 16, "1re": 17, "Tle": 18}


@dataclass(frozen=True)
class SchoolPlan:
    name: str
    city: str
    # Each starts with a key of AGES_BY_LEVEL.
    class_names: Sequence[str]
    class_sizes: range
    # Start and end hours, by ISO weekday.
    lesson_hours: Mapping[int, Sequence[tuple[int, int]]]


@dataclass
class GeneratedSchool:
    school: School
    admin: Member
    classes: list[ClassGroup] = field(default_factory=list)
    pupils: list[Pupil] = field(default_factory=list)
    teachers: list[Member] = field(default_factory=list)
    # The slots that expect a roll.
    slots: list[TimetableSlot] = field(default_factory=list)
    closures: list[DateRange] = field(default_factory=list)
    pupils_by_group_id: dict[UUID, list[Pupil]] = field(default_factory=dict)
    supervisor_ids_by_class_id: dict[UUID, UUID] = field(default_factory=dict)

    def get_roll_author_id(self, slot: TimetableSlot) -> UUID:
        return slot.teacher_member_id or self.supervisor_ids_by_class_id[slot.class_id]


def generate_school(plan: SchoolPlan, term: DateRange, random: Random) -> GeneratedSchool:
    school = _insert_school(plan, term)
    generated = GeneratedSchool(school, insert_member(school, Role.ADMIN, generate_name(random)))
    for class_index, class_name in enumerate(plan.class_names):
        class_group = _insert_class(school, class_name)
        generated.classes.append(class_group)
        generated.pupils += _insert_pupils(school, class_group, plan.class_sizes, random)

        # One teacher per subject serves len(SUBJECTS) classes.
        if class_index % len(SUBJECTS) == 0:
            generated.teachers += [
                insert_member(school, Role.TEACHER, generate_name(random)) for _ in SUBJECTS
            ]
        generated.slots += _build_slots(generated, plan, class_index)
    db.session.add_all(generated.slots)
    db.session.flush()
    return generated


def generate_name(random: Random) -> str:
    return f"{random.choice(FIRST_NAMES[random.choice(list(Gender))])} {random.choice(LAST_NAMES)}"


def insert_member(school: School, role: Role, name: str, phone: str | None = None) -> Member:
    return insert_entity(Member(school_id=school.id, role=role, display_name=name, phone=phone))


def _insert_school(plan: SchoolPlan, term: DateRange) -> School:
    school = insert_entity(
        School(
            name=plan.name,
            country="SN",
            city=plan.city,
            phone="+221339510000",
            timezone=TIMEZONE,
            language=Language.FRENCH,
            counts_as_of_date=term.start_date,
            term_start=term.start_date,
            term_end=term.end_date,
        )
    )
    insert_entity(
        Term(
            school_id=school.id,
            name=f"Trimestre {_get_term_number(term)}",
            start_date=term.start_date,
            end_date=term.end_date,
        )
    )
    return school


def _insert_class(school: School, name: str) -> ClassGroup:
    return insert_entity(
        ClassGroup(
            school_id=school.id,
            name=name,
            sort_key=build_class_sort_key(name),
            level=name.split()[0],
            year=_get_school_year(school.term_start),
        )
    )


def _build_slots(
    generated: GeneratedSchool, plan: SchoolPlan, class_index: int
) -> Iterator[TimetableSlot]:
    teachers = generated.teachers[-len(SUBJECTS) :]
    for weekday, hours in plan.lesson_hours.items():
        for lesson_index, (start_hour, end_hour) in enumerate(hours):
            # Adding class_index keeps a teacher out of two classes at once.
            subject_index = (class_index + lesson_index + 3 * weekday) % len(SUBJECTS)
            yield TimetableSlot(
                school_id=generated.school.id,
                class_id=generated.classes[class_index].id,
                teacher_member_id=teachers[subject_index].id,
                subject=SUBJECTS[subject_index],
                weekday=weekday,
                start=time(start_hour),
                end=time(end_hour),
                room=f"S{class_index + 1}",
                created_date=generated.school.term_start,
            )


def _get_term_number(term: DateRange) -> int:
    middle_month = (term.start_date + (term.end_date - term.start_date) / 2).month
    if middle_month >= 9:
        return 1
    return 2 if middle_month <= 3 else 3


def _get_school_year(day: date) -> int:
    return day.year if day.month >= 9 else day.year - 1


def _insert_pupils(
    school: School, class_group: ClassGroup, class_sizes: range, random: Random
) -> list[Pupil]:
    identities = [
        (gender, first_name, last_name)
        for gender, first_names in FIRST_NAMES.items()
        for first_name, last_name in product(first_names, LAST_NAMES)
    ]
    class_key = {"school_id": school.id, "class_id": class_group.id}
    pupils = []
    for gender, first_name, last_name in random.sample(identities, random.choice(class_sizes)):
        age_years = AGES_BY_LEVEL[class_group.level] + random.triangular(-0.6, 2.6, -0.2)
        has_phone = random.random() < 0.9
        pupil = Pupil(
            **class_key,
            id=uuid4(),
            first_name=first_name,
            last_name=last_name,
            sort_key=build_sort_key(last_name, first_name),
            gender=gender,
            birth_date=school.term_start - timedelta(days=365.25 * age_years),
            parent_phone=f"+22177{random.randrange(1_000_000, 9_000_000)}" if has_phone else None,
        )
        pupils.append(pupil)
    db.session.add_all(pupils)
    db.session.flush()
    db.session.add_all(Enrollment(**class_key, pupil_id=pupil.id) for pupil in pupils)
    db.session.add_all(RecordedClass(**class_key, pupil_id=pupil.id) for pupil in pupils)
    return pupils
