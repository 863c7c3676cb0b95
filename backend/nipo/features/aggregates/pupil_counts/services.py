"""Derives the counts that are stored on each pupil."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Integer, Update, bindparam, exists, select, tuple_, update

from nipo.database.access import bypass_row_policies
from nipo.database.parameters import PUPIL_IDS, SCHOOL_IDS
from nipo.database.session import db, execute_core
from nipo.database.transactions import lock_school
from nipo.features.aggregates.pupil_counts.queries import (
    TERM_COUNTS,
    WINDOW_COUNTS,
    CountAggregates,
    build_period_parameters,
    select_consecutive_absent_day_count,
    select_period_counts,
)
from nipo.features.aggregates.pupil_counts.rules import PupilCounts
from nipo.features.aggregates.queries import list_term_ranges
from nipo.integrations.clock import get_today
from nipo.models import IS_UNRESOLVED_ALERT, Alert, Pupil, Roll, School
from nipo.rules.periods import (
    DateRange,
    get_window_range,
    list_unshared_ranges,
    select_current_term,
)

_IS_IN_SCHOOL = Pupil.school_id.in_(SCHOOL_IDS)
_IS_LISTED_PUPIL = Pupil.id.in_(PUPIL_IDS)


def _build_count_adjustment(counts: CountAggregates) -> Update:
    """Return an UPDATE that adds the days of the period `changed`, times the parameter sign."""
    changed_counts = select_period_counts(counts, "changed")
    sign = bindparam("sign", type_=Integer)
    totals = changed_counts.with_only_columns(
        *(
            stored_count + sign * changed_count
            for stored_count, changed_count in zip(
                counts, changed_counts.selected_columns, strict=True
            )
        )
    )
    return update(Pupil).values({tuple_(*counts): totals.scalar_subquery()}).where(_IS_IN_SCHOOL)


_ADJUST_TERM_COUNTS = _build_count_adjustment(TERM_COUNTS)
_ADJUST_WINDOW_COUNTS = _build_count_adjustment(WINDOW_COUNTS)

_UPDATE_COUNTS = update(Pupil).values(
    {
        tuple_(*TERM_COUNTS): select_period_counts(TERM_COUNTS, "term").scalar_subquery(),
        tuple_(*WINDOW_COUNTS): select_period_counts(WINDOW_COUNTS, "window").scalar_subquery(),
        Pupil.consecutive_absent_day_count: select_consecutive_absent_day_count(),
    }
)
_ALERT_FLAG_VALUES = {
    Pupil.has_unresolved_alert: exists().where(Alert.pupil_id == Pupil.id, IS_UNRESOLVED_ALERT)
}
_RECOUNT_PUPILS = _UPDATE_COUNTS.where(_IS_LISTED_PUPIL).returning(
    Pupil.id, *TERM_COUNTS, *WINDOW_COUNTS
)
_RECOUNT_SCHOOL = _UPDATE_COUNTS.values(_ALERT_FLAG_VALUES).where(_IS_IN_SCHOOL)
_UPDATE_ALERT_FLAGS = update(Pupil).values(_ALERT_FLAG_VALUES).where(_IS_LISTED_PUPIL)


@bypass_row_policies()
def refresh_pupil_counts(school: School, pupil_ids: Collection[UUID]) -> dict[UUID, PupilCounts]:
    """Return each pupil's counts over the current term and today's alert window."""
    rows = execute_core(
        _RECOUNT_PUPILS, {"pupil_ids": list(pupil_ids)} | _build_recount_periods(school)
    )
    return {pupil_id: PupilCounts(*counts) for pupil_id, *counts in rows.all()}


@bypass_row_policies()
def refresh_alert_flags(pupil_ids: Collection[UUID]) -> None:
    """Follow the opening or the resolution of the pupils' alerts."""
    execute_core(_UPDATE_ALERT_FLAGS, {"pupil_ids": list(pupil_ids)})


@bypass_row_policies()
def refresh_school_figures(school: School) -> None:
    """Select today's term and derive every pupil's figures. school is attached to the session."""
    school.figures_date = get_today(school.timezone)
    _store_current_term(school)
    execute_core(_RECOUNT_SCHOOL, {"school_ids": [school.id]} | _build_recount_periods(school))


def refresh_term_figures(school: School) -> None:
    """Follow a change of the school's terms."""
    previous_term = school.term_dates
    _store_current_term(school)
    _adjust_counts(_ADJUST_TERM_COUNTS, school, previous_term, school.term_dates)


def refresh_window_figures(school: School, previous_day_count: int) -> None:
    """Follow a change of alert_window_days from previous_day_count."""
    previous_window = get_window_range(school.figures_date, previous_day_count)
    window = get_window_range(school.figures_date, school.alert_window_days)
    _adjust_counts(_ADJUST_WINDOW_COUNTS, school, previous_window, window)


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


@bypass_row_policies()
def _adjust_counts(
    adjustment: Update, school: School, previous_period: DateRange, period: DateRange
) -> None:
    """Add the dates that the period has gained, and subtract those that it has lost."""
    for dates in list_unshared_ranges(previous_period, period):
        if _has_roll(school, dates):
            sign = 1 if dates.start_date in period else -1
            parameters = {"school_ids": [school.id], "sign": sign}
            execute_core(adjustment, parameters | build_period_parameters(changed=dates))


def _has_roll(school: School, dates: DateRange) -> bool:
    has_roll = exists().where(
        Roll.school_id == school.id, Roll.date.between(dates.start_date, dates.end_date)
    )
    return execute_core(select(has_roll)).scalar_one()


def _build_recount_periods(school: School) -> dict[str, object]:
    window = get_window_range(get_today(school.timezone), school.alert_window_days)
    return build_period_parameters(term=school.term_dates, window=window)
