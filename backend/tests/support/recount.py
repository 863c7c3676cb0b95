"""Recounts rates and counts from records, without the server's rules or derived tables."""

import math
from collections import defaultdict
from fractions import Fraction

from sqlalchemy import select

from nipo.models import AttendanceRecord, Pupil
from tests.support.application import open_system_session


def list_records(school):
    """Return the school's records, each with its pupil's gender."""
    statement = (
        select(*AttendanceRecord.__table__.columns, Pupil.gender)
        .join_from(AttendanceRecord, Pupil, Pupil.id == AttendanceRecord.pupil_id)
        .where(AttendanceRecord.school_id == school.id)
    )
    with open_system_session() as session:
        return session.execute(statement).all()


def filter_records(records, **values):
    return [
        record
        for record in records
        if all(getattr(record, name) == value for name, value in values.items())
    ]


def filter_by_dates(records, start_date, end_date):
    return [record for record in records if start_date <= record.date <= end_date]


def count_records(records, **values):
    return len(filter_records(records, **values))


def count_absent_pupils(records):
    return len({record.pupil_id for record in filter_records(records, status="absent")})


def recount_groups(records, get_key, recount):
    """Return recount's result for the records of each key."""
    groups = defaultdict(list)
    for record in records:
        groups[get_key(record)].append(record)
    return {key: recount(group) for key, group in groups.items()}


def recount_rate(records):
    if not records:
        return None
    attended_count = len(records) - count_records(records, status="absent")
    return math.floor(Fraction(1000 * attended_count, len(records)) + Fraction(1, 2)) / 10


def recount_gender_rates(records):
    girls_rate = recount_rate(filter_records(records, gender="F"))
    boys_rate = recount_rate(filter_records(records, gender="M"))
    gender_gap = None if None in (girls_rate, boys_rate) else round(girls_rate - boys_rate, 1)
    return {
        "attendance_rate": recount_rate(records),
        "girls_rate": girls_rate,
        "boys_rate": boys_rate,
        "gender_gap": gender_gap,
        "is_flagged": abs(gender_gap or 0) >= 5,
    }


def recount_absences(records):
    return {
        "absent_count": count_records(records, status="absent"),
        "excused_count": count_records(records, status="absent", excused=True),
        "late_count": count_records(records, status="late"),
    }
