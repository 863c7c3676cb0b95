"""Derives the counts that are stored on each pupil."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Executable, exists, tuple_, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import get_flushed_connection
from nipo.database.sql_functions import bind_ids
from nipo.features.aggregates.pupil_counts.queries import (
    TERM_COUNTS,
    WINDOW_COUNTS,
    build_period_parameters,
    select_period_counts,
)
from nipo.features.aggregates.pupil_counts.rules import PupilAttendance, PupilCounts
from nipo.features.aggregates.queries import list_term_ranges
from nipo.features.aggregates.recent_days.queries import (
    HAS_ATTENDED_LESSON,
    HAS_UNEXCUSED_ABSENCE,
    build_today_parameters,
    select_consecutive_absent_day_count,
    select_consecutive_attended_day_count,
    select_latest_date,
    select_missed_day_count,
)
from nipo.integrations.clock import get_today
from nipo.models import IS_UNRESOLVED_ALERT, Alert, Pupil, School
from nipo.rules.periods import find_current_term, get_window_range

_RECOUNT_PERIODS = update(Pupil).values(
    {
        tuple_(*TERM_COUNTS): select_period_counts(TERM_COUNTS, "term").scalar_subquery(),
        tuple_(*WINDOW_COUNTS): select_period_counts(WINDOW_COUNTS, "window").scalar_subquery(),
    }
)
_RECOUNT_PUPILS = _RECOUNT_PERIODS.values(
    {
        Pupil.consecutive_absent_day_count: select_consecutive_absent_day_count(),
        Pupil.consecutive_attended_day_count: select_consecutive_attended_day_count(),
        Pupil.missed_day_count: select_missed_day_count(),
        Pupil.last_unexcused_date: select_latest_date(HAS_UNEXCUSED_ABSENCE),
        Pupil.last_attended_date: select_latest_date(HAS_ATTENDED_LESSON),
    }
).returning(
    Pupil.id,
    Pupil.withdrawn,
    Pupil.has_unresolved_alert,
    Pupil.missed_day_count,
    Pupil.consecutive_attended_day_count,
    Pupil.last_unexcused_date,
    *TERM_COUNTS,
    *WINDOW_COUNTS,
)
_RECOUNT_PUPILS_BY_ID = _RECOUNT_PUPILS.where(Pupil.id.in_(bind_ids("pupil_ids")))

_REFRESH_ALERT_FLAGS = update(Pupil).values(
    has_unresolved_alert=exists().where(Alert.pupil_id == Pupil.id, IS_UNRESOLVED_ALERT)
)
_REFRESH_ALERT_FLAGS_BY_ID = _REFRESH_ALERT_FLAGS.where(Pupil.id.in_(bind_ids("pupil_ids")))


def refresh_pupil_counts(
    school: School, pupil_ids: Collection[UUID]
) -> dict[UUID, PupilAttendance]:
    """Return each pupil's counts over the current term and today's alert window."""
    return _recount_pupils(school, _RECOUNT_PUPILS_BY_ID, pupil_ids=pupil_ids)


@bypass_row_policies()
def refresh_alert_flags(pupil_ids: Collection[UUID]) -> None:
    """Call after the pupils' alerts have opened or been resolved."""
    get_flushed_connection().execute(_REFRESH_ALERT_FLAGS_BY_ID, {"pupil_ids": pupil_ids})


@bypass_row_policies()
def refresh_school_counts(school: School) -> dict[UUID, PupilAttendance]:
    """Select today's term and alert unit, and recount every pupil. school is in the session."""
    previous_period = school.current_roll_mode_period
    school.counts_as_of_date = get_today(school.timezone)
    school.update_alert_count_unit(previous_period)
    _set_current_term(school)
    get_flushed_connection().execute(_REFRESH_ALERT_FLAGS.where(Pupil.school_id == school.id))
    return _recount_pupils(school, _RECOUNT_PUPILS.where(Pupil.school_id == school.id))


@bypass_row_policies()
def refresh_period_counts(school: School) -> None:
    """Recount only what a change of the terms or of the alert window affects."""
    _set_current_term(school)
    statement = _RECOUNT_PERIODS.where(Pupil.school_id == school.id)
    get_flushed_connection().execute(statement, _build_parameters(school))


def _set_current_term(school: School) -> None:
    term = find_current_term(list_term_ranges(school.id), school.counts_as_of_date)
    school.term_start, school.term_end = term.start_date, term.end_date


def has_stale_counts(school: School) -> bool:
    return school.counts_as_of_date != get_today(school.timezone)


@bypass_row_policies()
def _recount_pupils(
    school: School, statement: Executable, **parameters: object
) -> dict[UUID, PupilAttendance]:
    rows = get_flushed_connection().execute(statement, parameters | _build_parameters(school)).all()
    return {
        pupil_id: PupilAttendance(withdrawn, has_alert, missed, attended, day, PupilCounts(*counts))
        for pupil_id, withdrawn, has_alert, missed, attended, day, *counts in rows
    }


def _build_parameters(school: School) -> dict[str, object]:
    today = get_today(school.timezone)
    window = get_window_range(today, school.alert_window_days)
    periods = build_period_parameters(term=school.term_dates, window=window)
    return periods | build_today_parameters(today)
