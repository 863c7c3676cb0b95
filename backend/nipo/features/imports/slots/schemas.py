from typing import Annotated
from uuid import UUID

from pydantic import Field, Json

from nipo.features.imports.rules.values import ImportRowStatus
from nipo.features.imports.schemas import BaseImportResponse, BaseRowResponse, ImportCreate
from nipo.features.pupils.classes.schemas import SchoolYear
from nipo.features.timetable.schemas import Weekday
from nipo.schemas.base import RequestModel, ResponseModel
from nipo.schemas.fields import NORMALIZED_NAME, TimeOfDay

# The rows that use a name report its errors.
_MappedName = Annotated[str, NORMALIZED_NAME]


class PeriodSelection(RequestModel):
    day: str
    hour: str
    weekday: Weekday | None = None
    start: TimeOfDay | None = None
    end: TimeOfDay | None = None


class StudentSetSelection(RequestModel):
    """A name can be repeated, for a set of several classes. A null class_name skips it."""

    name: _MappedName
    class_name: _MappedName | None
    group_name: _MappedName | None = None


class MappingSelection(RequestModel):
    periods: list[PeriodSelection] = Field(default=[])
    student_sets: list[StudentSetSelection] = Field(default=[])


class TimetableImportCreate(ImportCreate):
    school_id: UUID
    class_year: SchoolYear | None = Field(default=None, description="The year of new classes.")
    mapping: Json[MappingSelection] | None = Field(
        default=None, description="What it omits is proposed from the file's texts."
    )


class ImportedPeriodResponse(ResponseModel):
    day: str
    hour: str
    weekday: int | None
    start: TimeOfDay | None
    end: TimeOfDay | None
    is_afternoon: bool = Field(description="The file's day is only the afternoon of a weekday.")


class ImportedStudentSetResponse(ResponseModel):
    name: str
    class_name: str | None
    group_name: str | None


class TimetableMappingResponse(ResponseModel):
    periods: list[ImportedPeriodResponse]
    student_sets: list[ImportedStudentSetResponse]


class ImportedLessonResponse(ResponseModel):
    class_name: str
    group_name: str | None
    teacher_name: str
    subject: str
    weekday: int
    start: TimeOfDay
    end: TimeOfDay
    room: str | None


class ImportedSlotResponse(ImportedLessonResponse):
    status: ImportRowStatus
    is_combined: bool


class TimetableRowResponse(BaseRowResponse):
    """The row's texts. A row with no class or no teacher is skipped."""

    class_name: str
    group_name: str
    day: str
    hour: str
    subject: str
    teacher_name: str
    room: str
    conflicting_lesson: ImportedLessonResponse | None


class TimetableImportResponse(BaseImportResponse):
    mapping: TimetableMappingResponse
    rows: list[TimetableRowResponse]
    slots: list[ImportedSlotResponse] = Field(description="The file's classes after the import.")
    removed_count: int = Field(description="The slots that saving ends, also in a dry run.")
    co_taught_count: int = Field(description="The lessons given to the first of several teachers.")
    new_class_names: list[str]
    new_group_names: list[str]
    new_teacher_names: list[str]
