"""The changes by which a file's lessons replace the timetable of their classes."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace
from typing import NamedTuple
from uuid import UUID

from nipo.features.imports.rules.columns import ImportField
from nipo.features.imports.rules.values import ImportErrorCode, ImportRowStatus, RowErrors
from nipo.features.imports.slots.rules.lessons import ClassRef, LessonIndex, WeeklyLesson
from nipo.features.imports.slots.rules.rows import Activity


class ExistingSlot(NamedTuple):
    id: UUID
    lesson: WeeklyLesson
    is_combined: bool


class PlannedSlot(NamedTuple):
    lesson: WeeklyLesson
    is_combined: bool
    # The slot of the same class and group that starts at the same time.
    existing_slot: ExistingSlot | None

    @property
    def status(self) -> ImportRowStatus:
        slot = self.existing_slot
        if slot is None:
            return ImportRowStatus.VALID
        is_unchanged = slot.lesson == self.lesson and (slot.is_combined or not self.is_combined)
        return ImportRowStatus.DUPLICATE if is_unchanged else ImportRowStatus.UPDATE


@dataclass(frozen=True)
class ActivityResult:
    activity: Activity
    errors: RowErrors
    conflicting_lesson: WeeklyLesson | None = None
    # Omits a lesson that an earlier row has.
    accepted_lessons: list[WeeklyLesson] = field(default_factory=list)


@dataclass(frozen=True)
class TimetablePlan:
    results: list[ActivityResult]
    slots_by_lesson: Mapping[WeeklyLesson, PlannedSlot]
    removed_slot_ids: list[UUID]
    # Slots of other classes, with which a lesson of the file is combined.
    newly_combined_slot_ids: list[UUID]

    def get_status(self, result: ActivityResult) -> ImportRowStatus:
        if result.errors:
            return ImportRowStatus.INVALID
        if not result.activity.lessons:
            return ImportRowStatus.SKIPPED
        statuses = (self.slots_by_lesson[lesson].status for lesson in result.accepted_lessons)
        changes = (status for status in statuses if status is not ImportRowStatus.DUPLICATE)
        return next(changes, ImportRowStatus.DUPLICATE)


def build_plan(activities: Sequence[Activity], slots: Sequence[ExistingSlot]) -> TimetablePlan:
    """slots is the whole school's timetable. Of two rows in conflict, the later is refused."""
    classes = {lesson.class_group for activity in activities for lesson in activity.lessons}
    classes &= {slot.lesson.class_group for slot in slots}
    return _plan_replacement(activities, slots, classes)


def _plan_replacement(
    activities: Sequence[Activity], slots: Sequence[ExistingSlot], classes: set[ClassRef]
) -> TimetablePlan:
    other_slots = [slot for slot in slots if slot.lesson.class_group not in classes]
    results = _check_conflicts(activities, [slot.lesson for slot in other_slots])
    lessons = [lesson for result in results for lesson in result.accepted_lessons]
    # A class whose every row is refused keeps its slots, which the other rows must then avoid.
    if refused_classes := classes - {lesson.class_group for lesson in lessons}:
        return _plan_replacement(activities, slots, classes - refused_classes)

    replaced_slots = {
        _build_cell_key(slot.lesson): slot for slot in slots if slot.lesson.class_group in classes
    }
    lesson_counts = Counter(lesson.teaching_key for lesson in lessons)
    partner_slots = [slot for slot in other_slots if slot.lesson.teaching_key in lesson_counts]
    lesson_counts.update(slot.lesson.teaching_key for slot in partner_slots)

    slots_by_lesson = {}
    for lesson in lessons:
        slot = replaced_slots.pop(_build_cell_key(lesson), None)
        room = _choose_room(lesson.room, slot.lesson.room if slot else None)
        is_combined = lesson_counts[lesson.teaching_key] > 1
        slots_by_lesson[lesson] = PlannedSlot(replace(lesson, room=room), is_combined, slot)
    return TimetablePlan(
        results=results,
        slots_by_lesson=slots_by_lesson,
        removed_slot_ids=[slot.id for slot in replaced_slots.values()],
        newly_combined_slot_ids=[slot.id for slot in partner_slots if not slot.is_combined],
    )


def _check_conflicts(
    activities: Sequence[Activity], kept_lessons: Sequence[WeeklyLesson]
) -> list[ActivityResult]:
    index, accepted_lessons = LessonIndex(kept_lessons), set(kept_lessons)
    results = []
    for activity in activities:
        lessons = [lesson for lesson in activity.lessons if lesson not in accepted_lessons]
        result = _check_activity(activity, lessons, index)
        for lesson in result.accepted_lessons:
            index.add_lesson(lesson)
            accepted_lessons.add(lesson)
        results.append(result)
    return results


def _check_activity(
    activity: Activity, lessons: list[WeeklyLesson], index: LessonIndex
) -> ActivityResult:
    activity_index = LessonIndex([])
    for lesson in lessons:
        if other := index.find_conflict(lesson) or activity_index.find_conflict(lesson):
            if lesson.shares_pupils(other):
                errors = {ImportField.CLASS_NAME: ImportErrorCode.CLASS_OVERLAP}
            else:
                errors = {ImportField.TEACHER_NAME: ImportErrorCode.TEACHER_OVERLAP}
            return ActivityResult(activity, errors, other)
        activity_index.add_lesson(lesson)
    return ActivityResult(activity, activity.errors, accepted_lessons=lessons)


def _build_cell_key(lesson: WeeklyLesson) -> object:
    return lesson.class_group, lesson.group, lesson.weekday, lesson.start


def _choose_room(room: str | None, stored_room: str | None) -> str | None:
    """A file without rooms keeps those that were entered in the app."""
    return room if room and room.casefold() != (stored_room or "").casefold() else stored_room
