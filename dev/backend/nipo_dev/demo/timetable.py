"""The demo's pupil groups and daily registers."""

from collections.abc import Iterable
from datetime import time

from sqlalchemy import select

from nipo.database.session import db, insert_entity
from nipo.features.timetable.registers.services import sync_register_slots
from nipo.models import Member, Pupil, PupilGroup, PupilGroupMember, TimetableSlot
from nipo.rules.enums import AlertCountUnit, Role
from nipo.rules.roll_modes import RegisterKind, RegisterTimes, RollMode, RollModePeriod
from nipo_dev.demo.school_generator import GeneratedSchool, insert_member

_TUTORING_PUPIL_COUNT = 12
# The group's name and subject, its teacher and its room.
_LANGUAGE_GROUPS = (("Espagnol", "Hélène Badji", "S6"), ("Arabe", "Oumar Kane", "S7"))


def insert_groups(generated: GeneratedSchool) -> None:
    """Give the first class a tutoring group, and split the last two by second language."""
    _insert_group(
        generated,
        "Soutien",
        generated.pupils[:_TUTORING_PUPIL_COUNT],
        subject="Mathématiques",
        teacher=generated.teachers[0],
        weekdays=(2, 4, 6),
        room="S1",
    )
    for group_index, (name, teacher_name, room) in enumerate(_LANGUAGE_GROUPS):
        teacher = insert_member(generated.school, Role.TEACHER, teacher_name)
        generated.teachers.append(teacher)
        for class_group, weekdays in zip(generated.classes[-2:], [(2,), (1, 4)], strict=True):
            pupils = [pupil for pupil in generated.pupils if pupil.class_id == class_group.id]
            _insert_group(
                generated,
                name,
                pupils[group_index :: len(_LANGUAGE_GROUPS)],
                subject=name,
                teacher=teacher,
                weekdays=weekdays,
                room=room,
            )


def _insert_group(
    generated: GeneratedSchool,
    name: str,
    pupils: list[Pupil],
    *,
    subject: str,
    teacher: Member,
    weekdays: Iterable[int],
    room: str,
) -> None:
    """Insert the group, and its lesson from 12:00 to 13:00 on each of weekdays."""
    class_key = {"school_id": generated.school.id, "class_id": pupils[0].class_id}
    group = insert_entity(PupilGroup(**class_key, name=name))
    generated.pupils_by_group_id[group.id] = pupils
    db.session.add_all(
        PupilGroupMember(school_id=group.school_id, group_id=group.id, pupil_id=pupil.id)
        for pupil in pupils
    )
    for weekday in weekdays:
        slot = TimetableSlot(
            **class_key,
            group_id=group.id,
            teacher_member_id=teacher.id,
            subject=subject,
            weekday=weekday,
            start=time(12),
            end=time(13),
            room=room,
            created_date=generated.school.term_start,
        )
        generated.slots.append(insert_entity(slot))


def insert_daily_registers(generated: GeneratedSchool) -> None:
    """Give each class a register from Monday to Saturday. Lessons then expect no roll."""
    school = generated.school
    register_times = RegisterTimes(morning_weekdays=(1, 2, 3, 4, 5, 6))
    school.roll_mode_periods = [RollModePeriod(RollMode.DAILY, register_times)]
    school.alert_count_unit = AlertCountUnit.DAY
    sync_register_slots(school, generated.classes)
    statement = select(TimetableSlot).filter_by(
        school_id=school.id, register_kind=RegisterKind.DAILY
    )
    generated.slots = list(db.session.scalars(statement))
    # Ids are random, so only this order gives each class the same attendance at each seeding.
    class_ids = [class_group.id for class_group in generated.classes]
    generated.slots.sort(key=lambda slot: class_ids.index(slot.class_id))
    for slot in generated.slots:
        slot.created_date = school.term_start
