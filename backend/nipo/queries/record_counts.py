"""Conditions and aggregates over attendance records."""

from sqlalchemy import func

from nipo.models import AttendanceRecord
from nipo.rules.enums import AttendanceStatus

IS_ABSENT = AttendanceRecord.status == AttendanceStatus.ABSENT
IS_ABSENT_OR_LATE = AttendanceRecord.status.in_([AttendanceStatus.ABSENT, AttendanceStatus.LATE])
_IS_LATE = AttendanceRecord.status == AttendanceStatus.LATE

RECORD_COUNT = func.count().label("record_count")
ABSENT_COUNT = func.count().filter(IS_ABSENT).label("absent_count")
EXCUSED_COUNT = func.count().filter(IS_ABSENT, AttendanceRecord.excused).label("excused_count")
UNEXCUSED_COUNT = func.count().filter(IS_ABSENT, ~AttendanceRecord.excused).label("unexcused_count")
LATE_COUNT = func.count().filter(_IS_LATE).label("late_count")
