"""Maps a timetable file onto the school, and describes what saving it would change."""

from dataclasses import dataclass

from nipo.access.caller import Caller, reload_memberships
from nipo.access.permissions import Permission
from nipo.features.imports.rules.columns import ImportField
from nipo.features.imports.rules.tables import TableRow, check_row_count
from nipo.features.imports.services import ImportedFile, read_file, report_missing_class
from nipo.features.imports.slots.queries import fetch_school_timetable
from nipo.features.imports.slots.rules.layout import TIMETABLE_LAYOUT
from nipo.features.imports.slots.rules.lessons import WeeklyLesson
from nipo.features.imports.slots.rules.periods import Period, build_period_key, map_periods
from nipo.features.imports.slots.rules.plans import TimetablePlan, build_plan
from nipo.features.imports.slots.rules.rows import list_teacher_names, merge_periods, parse_row
from nipo.features.imports.slots.rules.student_sets import (
    StudentSet,
    map_student_sets,
    split_set_names,
)
from nipo.features.imports.slots.schemas import (
    ImportedLessonResponse,
    ImportedSlotResponse,
    MappingSelection,
    TimetableImportCreate,
    TimetableImportResponse,
    TimetableMappingResponse,
    TimetableRowResponse,
)
from nipo.rules.names import build_sort_key


@dataclass(frozen=True)
class TimetablePreview:
    plan: TimetablePlan
    response: TimetableImportResponse


def read_timetable(caller: Caller, payload: TimetableImportCreate) -> ImportedFile:
    reload_memberships(caller)
    caller.require_member(payload.school_id, Permission.MANAGE_TIMETABLE)
    file = read_file(payload, TIMETABLE_LAYOUT)
    if file.rows and not any(map(_get_class_text, file.rows)):
        return report_missing_class(payload, file)
    return file


def preview_import(payload: TimetableImportCreate, file: ImportedFile) -> TimetablePreview:
    plan, mapping = _plan_import(payload, file.rows)
    lessons = plan.slots_by_lesson
    response = TimetableImportResponse(
        created_count=0,
        updated_count=0,
        removed_count=len(plan.removed_slot_ids),
        co_taught_count=sum(
            len(list_teacher_names(result.activity.rows[0])) > 1
            for result in plan.results
            if result.accepted_lessons
        ),
        table=file.table,
        mapping=mapping,
        rows=_build_row_responses(plan),
        slots=[
            ImportedSlotResponse(
                **vars(_describe_lesson(slot.lesson)),
                status=slot.status,
                is_combined=slot.is_combined,
            )
            for slot in lessons.values()
        ],
        new_class_names=sorted(
            {item.class_group.name for item in lessons if not item.class_group.id}
        ),
        new_group_names=sorted(
            {
                f"{item.class_group.name} {item.group.name}"
                for item in lessons
                if item.group and not item.group.id
            }
        ),
        new_teacher_names=sorted({item.teacher.name for item in lessons if not item.teacher.id}),
    )
    return TimetablePreview(plan, response)


def _plan_import(
    payload: TimetableImportCreate, rows: list[TableRow]
) -> tuple[TimetablePlan, TimetableMappingResponse]:
    resolver, existing_slots = fetch_school_timetable(payload.school_id)
    resolver.separate_namesakes(name for row in rows for name in list_teacher_names(row))
    selection = payload.mapping or MappingSelection()
    class_names = {key: class_group.name for key, class_group in resolver.classes_by_key.items()}
    set_names_by_text = {
        text: split_set_names(text, class_names)
        for text in dict.fromkeys(map(_get_class_text, rows))
    }
    student_sets = map_student_sets(
        (name for names in set_names_by_text.values() for name in names),
        class_names,
        (StudentSet(**vars(item)) for item in selection.student_sets),
    )
    periods = map_periods(
        map(_get_period_texts, rows), (Period(**vars(item)) for item in selection.periods)
    )

    activities, lesson_count = [], 0
    for row in rows:
        names = set_names_by_text[_get_class_text(row)]
        row_sets = [item for name in names for item in student_sets[build_sort_key(name)]]
        # A row counts once for each of its classes.
        lesson_count += len(row_sets)
        check_row_count(lesson_count)
        period = periods[build_period_key(*_get_period_texts(row))]
        activities.append(parse_row(row, period, row_sets, resolver))

    mapping = {
        "periods": [period for period in periods.values() if period.day and period.hour],
        "student_sets": [item for items in student_sets.values() for item in items],
    }
    plan = build_plan(merge_periods(activities), existing_slots)
    return plan, TimetableMappingResponse.model_validate(mapping)


def _get_class_text(row: TableRow) -> str:
    return row.texts[ImportField.CLASS_NAME] or row.sheet_class_name


def _get_period_texts(row: TableRow) -> tuple[str, str]:
    return row.texts[ImportField.DAY], row.texts[ImportField.HOUR]


def _build_row_responses(plan: TimetablePlan) -> list[TimetableRowResponse]:
    responses = []
    for result in plan.results:
        conflict = result.conflicting_lesson
        for row in result.activity.rows:
            texts = {**row.texts, ImportField.CLASS_NAME: _get_class_text(row)}
            values = {
                **{str(name): text for name, text in texts.items()},
                "sheet_name": row.sheet_name,
                "line_number": row.line_number,
                "status": plan.get_status(result),
                "errors": result.errors,
                "invalid_values": {name: texts[name] for name in result.errors},
                "conflicting_lesson": conflict and _describe_lesson(conflict),
            }
            responses.append(TimetableRowResponse.model_validate(values))
    return responses


def _describe_lesson(lesson: WeeklyLesson) -> ImportedLessonResponse:
    return ImportedLessonResponse(
        class_name=lesson.class_group.name,
        group_name=lesson.group.name if lesson.group else None,
        teacher_name=lesson.teacher.name,
        subject=lesson.subject,
        weekday=lesson.weekday,
        start=lesson.start,
        end=lesson.end,
        room=lesson.room,
    )
