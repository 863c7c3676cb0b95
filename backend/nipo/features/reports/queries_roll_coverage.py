"""Rolls taken of rolls expected, in the classes that a report covers."""

from collections.abc import Collection, Mapping
from uuid import UUID

from nipo.access.caller import Caller
from nipo.features.reports.queries import group_school_ids_by_dates, list_reported_class_ids
from nipo.features.timetable.expected_rolls.queries import RollCoverage, count_expected_rolls
from nipo.models import School
from nipo.rules.enums import SUPERVISOR_ROLES
from nipo.rules.periods import DateRange


def count_reported_rolls(
    caller: Caller, schools: Collection[School], dates_by_school_id: Mapping[UUID, DateRange]
) -> dict[UUID, RollCoverage]:
    is_supervisor = all(caller.has_role(school.id, *SUPERVISOR_ROLES) for school in schools)
    class_ids = None if is_supervisor else list_reported_class_ids(schools)
    counts: dict[UUID, RollCoverage] = {}
    for dates, school_ids in group_school_ids_by_dates(dates_by_school_id).items():
        group = [school for school in schools if school.id in school_ids]
        counts |= count_expected_rolls(group, dates, class_ids)
    return counts
