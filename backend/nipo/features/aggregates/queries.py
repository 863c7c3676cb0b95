"""Conditions and aggregates over attendance records."""

from sqlalchemy import and_, func, select

from nipo.database.parameters import END_DATE, PUPIL_IDS, START_DATE
from nipo.models import AttendanceRecord, RecordedClass
from nipo.rules.enums import AttendanceStatus

# The classes lead to the records' primary key.
IS_PUPIL_RECORD_IN_DATES = and_(
    AttendanceRecord.class_id.in_(
        select(RecordedClass.class_id).where(RecordedClass.pupil_id.in_(PUPIL_IDS))
    ),
    AttendanceRecord.date.between(START_DATE, END_DATE),
    AttendanceRecord.pupil_id.in_(PUPIL_IDS),
)
IS_ABSENT = AttendanceRecord.status == AttendanceStatus.ABSENT
_IS_LATE = AttendanceRecord.status == AttendanceStatus.LATE

RECORD_COUNT = func.count().label("record_count")
ABSENT_COUNT = func.count().filter(IS_ABSENT).label("absent_count")
EXCUSED_COUNT = func.count().filter(IS_ABSENT, AttendanceRecord.excused).label("excused_count")
UNEXCUSED_COUNT = func.count().filter(IS_ABSENT, ~AttendanceRecord.excused).label("unexcused_count")
LATE_COUNT = func.count().filter(_IS_LATE).label("late_count")
