"""Saves an imported timetable, with the classes, groups and teachers that it names."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from nipo.access.authorization import authorize_write
from nipo.access.caller import Caller
from nipo.access.entities import get_entities
from nipo.access.permissions import Permission
from nipo.database.session import insert_entity
from nipo.features.imports.rules.values import ImportRowStatus
from nipo.features.imports.services import ImportedFile, create_classes
from nipo.features.imports.slots.preview.services import preview_import
from nipo.features.imports.slots.rules.lessons import ClassRef, GroupRef, TeacherRef, WeeklyLesson
from nipo.features.imports.slots.rules.plans import PlannedSlot, TimetablePlan
from nipo.features.imports.slots.schemas import TimetableImportCreate, TimetableImportResponse
from nipo.features.timetable.services import publish_timetable_change
from nipo.features.timetable.slots.services import (
    SlotValues,
    add_slot,
    end_slots,
    replace_slot,
    schedule_slots,
)
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Member, PupilGroup, School, TimetableSlot
from nipo.rules.enums import Role


@dataclass(frozen=True)
class _ReferenceIds:
    class_ids: dict[ClassRef, UUID]
    group_ids: dict[tuple[ClassRef, GroupRef | None], UUID]
    teacher_ids: dict[TeacherRef, UUID]

    def build_slot_values(self, slot: PlannedSlot) -> SlotValues:
        lesson = slot.lesson
        return {
            "class_id": self.class_ids[lesson.class_group],
            "group_id": self.group_ids.get((lesson.class_group, lesson.group)),
            "teacher_member_id": self.teacher_ids[lesson.teacher],
            "subject": lesson.subject,
            "weekday": lesson.weekday,
            "start": lesson.start,
            "end": lesson.end,
            "room": lesson.room,
            "is_combined": slot.is_combined,
        }


def save_import(
    caller: Caller, payload: TimetableImportCreate, file: ImportedFile
) -> TimetableImportResponse:
    school = authorize_write(caller, payload.school_id, Permission.MANAGE_TIMETABLE).school
    preview = preview_import(payload, file)
    response = preview.response
    new_classes = create_classes(caller, school, response.new_class_names, payload.class_year)
    new_class_ids = {class_group.name: class_group.id for class_group in new_classes}
    ids = _insert_references(school.id, preview.plan.slots_by_lesson, new_class_ids)
    _apply_plan(school, preview.plan, ids)
    if response.new_teacher_names:
        publish_change(school.id, Topic.MEMBERS)

    statuses = [slot.status for slot in response.slots]
    response.created_count = statuses.count(ImportRowStatus.VALID)
    response.updated_count = statuses.count(ImportRowStatus.UPDATE)
    return response


def _insert_references(
    school_id: UUID, lessons: Collection[WeeklyLesson], new_class_ids: dict[str, UUID]
) -> _ReferenceIds:
    """Insert the lessons' new groups and teachers. A group's teacher later picks its pupils."""
    ids = _ReferenceIds({}, {}, {})
    for class_group in {lesson.class_group for lesson in lessons}:
        ids.class_ids[class_group] = class_group.id or new_class_ids[class_group.name]
    for class_group, group in {(item.class_group, item.group) for item in lessons if item.group}:
        class_id = ids.class_ids[class_group]
        ids.group_ids[class_group, group] = group.id or _insert_group(
            school_id, class_id, group.name
        )
    for teacher in {lesson.teacher for lesson in lessons}:
        ids.teacher_ids[teacher] = teacher.id or _insert_teacher(school_id, teacher.name)
    return ids


def _insert_group(school_id: UUID, class_id: UUID, name: str) -> UUID:
    return insert_entity(PupilGroup(school_id=school_id, class_id=class_id, name=name)).id


def _insert_teacher(school_id: UUID, name: str) -> UUID:
    return insert_entity(Member(school_id=school_id, role=Role.TEACHER, display_name=name)).id


def _apply_plan(school: School, plan: TimetablePlan, ids: _ReferenceIds) -> None:
    planned_slots = plan.slots_by_lesson.values()
    changes: dict[UUID, SlotValues] = {
        slot.existing_slot.id: ids.build_slot_values(slot)
        for slot in planned_slots
        if slot.existing_slot and slot.status is ImportRowStatus.UPDATE
    }
    changes |= {slot_id: {"is_combined": True} for slot_id in plan.newly_combined_slot_ids}

    removed_slots = get_entities(TimetableSlot, plan.removed_slot_ids, school_id=school.id)
    end_slots(school, removed_slots)
    slots = [
        replace_slot(school, slot, changes[slot.id])
        for slot in get_entities(TimetableSlot, changes, school_id=school.id)
    ]
    slots += [
        add_slot(school, ids.build_slot_values(slot))
        for slot in planned_slots
        if slot.status is ImportRowStatus.VALID
    ]
    schedule_slots(school, slots, may_start_tomorrow=True)
    if class_ids := {slot.class_id for slot in (*removed_slots, *slots)}:
        publish_timetable_change(school.id, class_ids)
