"""Derives the rate, risk and counts that are stored on each pupil."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, exists, select, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.database.transactions import lock_school
from nipo.integrations.clock import get_today
from nipo.models import IS_UNRESOLVED_ALERT, Alert, Pupil, School
from nipo.queries.parameters import PUPIL_IDS
from nipo.queries.pupil_counts import count_pupil_attendance, select_consecutive_absent_day_count
from nipo.queries.terms import list_term_ranges
from nipo.rules.periods import get_window_range, select_current_term
from nipo.rules.pupil_counts import PupilCounts
from nipo.rules.risk import calculate_risk

_SELECT_PUPIL_STATES = select(
    Pupil.id,
    exists().where(Alert.pupil_id == Pupil.id, IS_UNRESOLVED_ALERT),
    select_consecutive_absent_day_count(),
).where(Pupil.id.in_(PUPIL_IDS))
# "core_only" skips the ORM's processing of each row, which takes longer than the update.
_UPDATE_FIGURES = (
    update(Pupil)
    .where(Pupil.id == bindparam("pupil_id"))
    .execution_options(dml_strategy="core_only")
)


@bypass_row_policies()
def count_current_attendance(
    school: School, pupil_ids: Collection[UUID]
) -> dict[UUID, PupilCounts]:
    """Return each pupil's counts over the current term and today's alert window."""
    window = get_window_range(get_today(school.timezone), school.alert_window_days)
    return count_pupil_attendance(pupil_ids, school.term_dates, window)


@bypass_row_policies()
def store_pupil_figures(counts_by_pupil_id: dict[UUID, PupilCounts]) -> None:
    pupil_states = db.session.execute(_SELECT_PUPIL_STATES, {"pupil_ids": list(counts_by_pupil_id)})
    figures = []
    for pupil_id, has_unresolved_alert, consecutive_absent_day_count in pupil_states:
        counts = counts_by_pupil_id[pupil_id]
        rate = counts.term_rate
        figures.append(
            {
                "pupil_id": pupil_id,
                "attendance_rate": rate,
                "risk": calculate_risk(rate, has_unresolved_alert=has_unresolved_alert),
                "term_record_count": counts.term_record_count,
                "term_absent_count": counts.term_absent_count,
                "window_record_count": counts.window_record_count,
                "window_absent_count": counts.window_absent_count,
                "consecutive_absent_day_count": consecutive_absent_day_count,
            }
        )
    if figures:
        db.session.execute(_UPDATE_FIGURES, figures)


def refresh_pupil_figures(school: School, pupil_ids: Collection[UUID]) -> None:
    store_pupil_figures(count_current_attendance(school, pupil_ids))


@bypass_row_policies()
def refresh_school_figures(school: School) -> None:
    """Select today's term and derive every pupil's figures. school is attached to the session."""
    school.figures_date = get_today(school.timezone)
    term = select_current_term(list_term_ranges(school.id), school.figures_date)
    school.term_start, school.term_end = term.start_date, term.end_date
    pupil_ids = db.session.scalars(select(Pupil.id).where(Pupil.school_id == school.id)).all()
    refresh_pupil_figures(school, pupil_ids)


def has_stale_figures(school: School) -> bool:
    return school.figures_date != get_today(school.timezone)


@bypass_row_policies()
def refresh_stale_figures(school_id: UUID) -> None:
    """Refresh the school's figures, unless a concurrent transaction has just done so."""
    lock_school(school_id)
    school = db.session.get_one(School, school_id)
    if has_stale_figures(school):
        refresh_school_figures(school)
