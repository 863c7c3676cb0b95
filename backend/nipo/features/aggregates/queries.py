"""Conditions and aggregates over attendance records."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, func, select

from nipo.database.parameters import END_DATE, PUPIL_IDS, SCHOOL_IDS, START_DATE
from nipo.database.session import execute_core
from nipo.models import AttendanceRecord, RecordedClass, Term
from nipo.rules.enums import AttendanceStatus
from nipo.rules.periods import DateRange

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


_SELECT_TERMS = select(Term.school_id, Term.start_date, Term.end_date).where(
    Term.school_id.in_(SCHOOL_IDS)
)


def fetch_terms_by_school_id(school_ids: Sequence[UUID]) -> defaultdict[UUID, list[DateRange]]:
    terms = defaultdict(list)
    for school_id, *dates in execute_core(_SELECT_TERMS, {"school_ids": school_ids}):
        terms[school_id].append(DateRange(*dates))
    return terms


def list_term_ranges(school_id: UUID) -> list[DateRange]:
    return fetch_terms_by_school_id([school_id])[school_id]
