"""The attendance records that were taken in one class."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Row, Select, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.database.parameters import END_DATE, START_DATE
from nipo.database.session import ColumnTypes
from nipo.errors import ForbiddenError
from nipo.features.reports.queries import fetch_report_rows, list_reported_class_ids
from nipo.models import AttendanceRecord, ClassDay, ClassGroup, School
from nipo.rules.enums import STAFF_ROLES
from nipo.rules.periods import DateRange


def get_reported_class(
    caller: Caller, class_id: UUID, school_id: UUID | None = None
) -> tuple[ClassGroup, School]:
    """Return the class and its school if the caller may read the class's figures."""
    class_group = get_entity(ClassGroup, class_id, school_id=school_id)
    school = caller.require_role(class_group.school_id, *STAFF_ROLES).school
    if class_id not in list_reported_class_ids([school]):
        raise ForbiddenError(f"class_id={class_id} is not one of the teacher's classes")
    return class_group, school


def fetch_class_records(
    statement: Select[*ColumnTypes], class_group: ClassGroup, dates: DateRange
) -> Sequence[Row[*ColumnTypes]]:
    """Execute statement, which selects from AttendanceRecord, over the class's records in dates."""
    statement = statement.where(
        AttendanceRecord.class_id == class_group.id,
        AttendanceRecord.date.between(START_DATE, END_DATE),
    )
    return list(fetch_report_rows(statement, {class_group.school_id: dates}))


def list_roll_dates(class_group: ClassGroup, dates: DateRange) -> list[date]:
    statement = (
        select(ClassDay.date)
        .where(ClassDay.class_id == class_group.id, ClassDay.date.between(START_DATE, END_DATE))
        .order_by(ClassDay.date)
    )
    return [day for (day,) in fetch_report_rows(statement, {class_group.school_id: dates})]
