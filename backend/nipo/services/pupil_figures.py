"""Derives the rate, risk and counts that are stored on each pupil."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Update, bindparam, exists, select, tuple_, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import db, execute_core
from nipo.database.transactions import lock_school
from nipo.integrations.clock import get_today
from nipo.models import IS_UNRESOLVED_ALERT, Alert, Pupil, Roll, School
from nipo.queries.parameters import PUPIL_IDS, SCHOOL_IDS
from nipo.queries.pupil_counts import (
    TERM_COUNTS,
    WINDOW_COUNTS,
    select_consecutive_absent_day_count,
    select_period_counts,
)
from nipo.queries.terms import list_term_ranges
from nipo.rules.periods import (
    DateRange,
    get_window_range,
    list_unshared_ranges,
    select_current_term,
)
from nipo.rules.pupil_counts import PupilCounts
from nipo.rules.risk import calculate_risk

_TERM_VALUES = {tuple_(*TERM_COUNTS): select_period_counts(TERM_COUNTS, "term")}
_WINDOW_VALUES = {tuple_(*WINDOW_COUNTS): select_period_counts(WINDOW_COUNTS, "window")}

_UPDATE_TERM_COUNTS = (
    update(Pupil)
    .values(_TERM_VALUES)
    .returning(*TERM_COUNTS, *WINDOW_COUNTS)
    .returning(Pupil.id, Pupil.attendance_rate, Pupil.risk, Pupil.has_unresolved_alert)
)
_UPDATE_COUNTS = _UPDATE_TERM_COUNTS.values(_WINDOW_VALUES).values(
    consecutive_absent_day_count=select_consecutive_absent_day_count(),
    has_unresolved_alert=exists().where(Alert.pupil_id == Pupil.id, IS_UNRESOLVED_ALERT),
)

_IS_IN_SCHOOL = Pupil.school_id.in_(SCHOOL_IDS)
_RECOUNT_PUPILS = _UPDATE_COUNTS.where(Pupil.id.in_(PUPIL_IDS))
_RECOUNT_SCHOOL = _UPDATE_COUNTS.where(_IS_IN_SCHOOL)
_RECOUNT_SCHOOL_TERM = _UPDATE_TERM_COUNTS.where(_IS_IN_SCHOOL)
_RECOUNT_SCHOOL_WINDOW = update(Pupil).values(_WINDOW_VALUES).where(_IS_IN_SCHOOL)
_UPDATE_PUPIL = update(Pupil).where(Pupil.id == bindparam("pupil_id"))


def refresh_pupil_figures(school: School, pupil_ids: Collection[UUID]) -> dict[UUID, PupilCounts]:
    """Return each pupil's counts over the current term and today's alert window."""
    return _store_figures(_RECOUNT_PUPILS, _build_parameters(school, pupil_ids=list(pupil_ids)))


@bypass_row_policies()
def refresh_school_figures(school: School) -> None:
    """Select today's term and derive every pupil's figures. school is attached to the session."""
    school.figures_date = get_today(school.timezone)
    _store_current_term(school)
    _store_figures(_RECOUNT_SCHOOL, _build_parameters(school, school_ids=[school.id]))


def refresh_term_figures(school: School) -> None:
    """Follow a change of the school's terms. Dates that have no roll affect no pupil."""
    previous_term = school.term_dates
    _store_current_term(school)
    changed_ranges = list_unshared_ranges(previous_term, school.term_dates)
    if any(_has_roll(school, dates) for dates in changed_ranges):
        _store_figures(_RECOUNT_SCHOOL_TERM, _build_parameters(school, school_ids=[school.id]))


@bypass_row_policies()
def refresh_window_figures(school: School) -> None:
    """Follow a change of alert_window_days, on which no rate or risk depends."""
    execute_core(_RECOUNT_SCHOOL_WINDOW, _build_parameters(school, school_ids=[school.id]))


def has_stale_figures(school: School) -> bool:
    return school.figures_date != get_today(school.timezone)


@bypass_row_policies()
def refresh_stale_figures(school_id: UUID) -> None:
    """Refresh the school's figures, unless a concurrent transaction has just done so."""
    lock_school(school_id)
    school = db.session.get_one(School, school_id)
    if has_stale_figures(school):
        refresh_school_figures(school)


def _store_current_term(school: School) -> None:
    term = select_current_term(list_term_ranges(school.id), school.figures_date)
    school.term_start, school.term_end = term.start_date, term.end_date


def _has_roll(school: School, dates: DateRange) -> bool:
    has_roll = exists().where(
        Roll.school_id == school.id, Roll.date.between(dates.start_date, dates.end_date)
    )
    return execute_core(select(has_roll)).scalar_one()


def _build_parameters(school: School, **id_lists: list[UUID]) -> dict[str, object]:
    window = get_window_range(get_today(school.timezone), school.alert_window_days)
    return {
        "term_start": school.term_start,
        "term_end": school.term_end,
        "window_start": window.start_date,
        "window_end": window.end_date,
        **id_lists,
    }


@bypass_row_policies()
def _store_figures(recount: Update, parameters: dict[str, object]) -> dict[UUID, PupilCounts]:
    """Execute recount, then store each rate and risk that its counts change."""
    counts_by_pupil_id, changes = {}, []
    for pupil in execute_core(recount, parameters).all():
        counts = PupilCounts._make(pupil[: len(PupilCounts._fields)])
        counts_by_pupil_id[pupil.id] = counts
        rate = counts.term_rate
        risk = calculate_risk(rate, has_unresolved_alert=pupil.has_unresolved_alert)
        if (rate, risk) != (pupil.attendance_rate, pupil.risk):
            changes.append({"pupil_id": pupil.id, "attendance_rate": rate, "risk": risk})
    if changes:
        execute_core(_UPDATE_PUPIL, changes)
    return counts_by_pupil_id
