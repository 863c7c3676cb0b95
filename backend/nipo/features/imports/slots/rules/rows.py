"""Parsing of a timetable's rows into weekly lessons."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field, replace

from nipo.features.imports.rules.columns import ImportField
from nipo.features.imports.rules.tables import TableRow
from nipo.features.imports.rules.values import (
    ImportErrorCode,
    RowErrors,
    is_blank,
    validate_labels,
    validate_names,
)
from nipo.features.imports.slots.rules.lessons import WeeklyLesson
from nipo.features.imports.slots.rules.periods import Period
from nipo.features.imports.slots.rules.references import NameResolver
from nipo.features.imports.slots.rules.student_sets import StudentSet

_TEACHER_SEPARATOR = re.compile(r"[+/&]| et | and ", re.IGNORECASE)


@dataclass(frozen=True)
class Activity:
    """A row, or FET's rows for the periods of one lesson. A skipped one has no lesson or error."""

    rows: list[TableRow]
    # One for each class or group that attends.
    lessons: list[WeeklyLesson] = field(default_factory=list)
    errors: RowErrors = field(default_factory=dict)


def list_teacher_names(row: TableRow) -> list[str]:
    text = row.texts[ImportField.TEACHER_NAME]
    names = [] if is_blank(text) else _TEACHER_SEPARATOR.split(text)
    return list(filter(None, map(str.strip, names)))


def parse_row(
    row: TableRow, period: Period, student_sets: Sequence[StudentSet], resolver: NameResolver
) -> Activity:
    """Of several teachers, the first takes the lesson."""
    group_text, room = (
        None if is_blank(row.texts[name]) else row.texts[name]
        for name in (ImportField.GROUP_NAME, ImportField.ROOM)
    )
    attendees = [
        (item.class_name, group_text or item.group_name) for item in student_sets if item.class_name
    ]
    teacher_names = list_teacher_names(row)
    if not attendees or not teacher_names:
        return Activity([row])

    errors = validate_names({ImportField.TEACHER_NAME: teacher_names[0]})
    errors |= validate_labels({ImportField.SUBJECT: row.texts[ImportField.SUBJECT]})
    for class_name, group_name in attendees:
        labels = {
            ImportField.CLASS_NAME: class_name,
            ImportField.GROUP_NAME: group_name,
            ImportField.ROOM: room,
        }
        errors |= validate_labels({name: text for name, text in labels.items() if text})
    teachers = resolver.resolve_teachers(teacher_names[0])
    if len(teachers) > 1:
        errors[ImportField.TEACHER_NAME] = ImportErrorCode.TEACHER_AMBIGUOUS
    elif not teachers:
        errors[ImportField.TEACHER_NAME] = ImportErrorCode.TEACHER_REVOKED
    errors |= _validate_period(period)
    if errors or not (period.weekday and period.start and period.end):
        return Activity([row], errors=errors)

    subject = resolver.resolve_subject(row.texts[ImportField.SUBJECT])
    lessons = []
    for class_name, group_name in attendees:
        class_group = resolver.resolve_class(class_name)
        lesson = WeeklyLesson(
            class_group=class_group,
            group=resolver.resolve_group(class_group, group_name) if group_name else None,
            teacher=teachers[0],
            subject=subject,
            weekday=period.weekday,
            start=period.start,
            end=period.end,
            room=room,
        )
        lessons.append(lesson)
    return Activity([row], list(dict.fromkeys(lessons)))


def merge_periods(activities: Iterable[Activity]) -> list[Activity]:
    """Merge the rows that have one activity id and differ only in their hour."""
    parts_by_key: dict[object, list[Activity]] = defaultdict(list)
    for activity in activities:
        [row] = activity.rows
        shared_texts = [text for name, text in row.texts.items() if name is not ImportField.HOUR]
        is_mergeable = activity.lessons and row.texts[ImportField.ACTIVITY_ID]
        parts_by_key[(row.sheet_name, *shared_texts) if is_mergeable else row.key].append(activity)
    return [_merge_parts(parts) if parts[1:] else parts[0] for parts in parts_by_key.values()]


def _merge_parts(parts: Sequence[Activity]) -> Activity:
    start = min(part.lessons[0].start for part in parts)
    end = max(part.lessons[0].end for part in parts)
    lessons = [replace(lesson, start=start, end=end) for lesson in parts[0].lessons]
    return Activity([row for part in parts for row in part.rows], lessons)


def _validate_period(period: Period) -> RowErrors:
    errors = {}
    if period.weekday is None:
        errors[ImportField.DAY] = (
            ImportErrorCode.DAY_UNMAPPED if period.day else ImportErrorCode.VALUE_MISSING
        )
    if not (period.start and period.end and period.start < period.end):
        errors[ImportField.HOUR] = (
            ImportErrorCode.HOUR_UNMAPPED if period.hour else ImportErrorCode.VALUE_MISSING
        )
    return errors
