from uuid import UUID

from sqlalchemy import select

from nipo.database.session import db
from nipo.features.imports.queries import fetch_classes_by_key, list_teachers
from nipo.features.imports.rules.teacher_names import TeacherIndex
from nipo.features.imports.slots.rules.lessons import ClassRef, GroupRef, TeacherRef, WeeklyLesson
from nipo.features.imports.slots.rules.plans import ExistingSlot
from nipo.features.imports.slots.rules.references import NameResolver
from nipo.features.timetable.groups.queries import fetch_group_pupil_ids
from nipo.models import ClassGroup, PupilGroup, TimetableSlot
from nipo.rules.names import build_sort_key


def fetch_school_timetable(school_id: UUID) -> tuple[NameResolver, list[ExistingSlot]]:
    """Return a resolver of the school's names, and the lessons on its timetable."""
    classes = {
        class_group.id: ClassRef(class_group.name, class_group.id)
        for class_group in db.session.scalars(select(ClassGroup).filter_by(school_id=school_id))
    }
    teachers = {
        member.id: TeacherRef(member.display_name or "", member.id, member.active)
        for member in list_teachers(school_id)
    }
    groups_by_key = {
        (classes[class_id], build_sort_key(group.name)): group
        for class_id, group in _list_groups(school_id)
    }
    groups = {group.id: group for group in groups_by_key.values()}
    resolver = NameResolver(
        classes_by_key={
            key: classes[item.id] for key, item in fetch_classes_by_key(school_id).items()
        },
        groups_by_key=groups_by_key,
        teachers=TeacherIndex((teacher.name, teacher) for teacher in teachers.values()),
        subjects_by_key={},
    )

    slots = []
    statement = select(TimetableSlot).filter_by(school_id=school_id, valid_until=None)
    for slot in db.session.scalars(statement.order_by(TimetableSlot.id)):
        # A register slot has no teacher, and overlaps nothing.
        if slot.teacher_member_id is None:
            continue
        lesson = WeeklyLesson(
            class_group=classes[slot.class_id],
            group=groups.get(slot.group_id),
            teacher=teachers[slot.teacher_member_id],
            subject=resolver.resolve_subject(slot.subject),
            weekday=slot.weekday,
            start=slot.start,
            end=slot.end,
            room=slot.room,
        )
        slots.append(ExistingSlot(slot.id, lesson, slot.is_combined))
    return resolver, slots


def _list_groups(school_id: UUID) -> list[tuple[UUID, GroupRef]]:
    """Return each group after the id of its class."""
    statement = select(PupilGroup).filter_by(school_id=school_id, is_deleted=False)
    groups = db.session.scalars(statement).all()
    pupil_ids = fetch_group_pupil_ids([group.id for group in groups])
    return [
        (group.class_id, GroupRef(group.name, group.id, frozenset(pupil_ids[group.id])))
        for group in groups
    ]
