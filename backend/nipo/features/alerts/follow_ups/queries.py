"""When a pupil was last followed up, and when the next follow-up is planned."""

from collections.abc import Collection, Mapping
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, func, or_, select

from nipo.database.session import db
from nipo.features.alerts.priority.schemas import FollowUpStatusResponse
from nipo.features.alerts.schemas import NextFollowUpResponse
from nipo.features.cases.next_steps.schemas import NextStepResponse
from nipo.integrations.clock import get_today
from nipo.models import IS_UNRESOLVED_ALERT, Alert, Pupil, PupilNote, School
from nipo.rules.periods import get_day_start

_LAST_NOTE_AT = (
    select(func.max(PupilNote.created_at))
    .where(PupilNote.alert_id == Alert.id)
    .label("last_note_at")
)

# The pupil's earliest pending step, for an unresolved alert.
NEXT_FOLLOW_UP_DATE = (
    select(func.min(PupilNote.next_follow_up_date))
    .where(PupilNote.pupil_id == Alert.pupil_id, PupilNote.is_step_pending, IS_UNRESOLVED_ALERT)
    .label("next_follow_up_date")
)

# The alert on which a follow-up is under way.
_FOLLOWED_ALERT_ID = (
    select(Alert.id)
    .where(Alert.pupil_id == Pupil.id)
    .order_by(
        IS_UNRESOLVED_ALERT.desc(),
        _LAST_NOTE_AT.desc().nulls_last(),
        Alert.created_at.desc(),
        Alert.id.desc(),
    )
    .limit(1)
    .scalar_subquery()
)
_LAST_FOLLOW_UP_AT = (
    select(func.max(PupilNote.created_at))
    .where(PupilNote.pupil_id == Pupil.id, ~PupilNote.is_concern)
    .scalar_subquery()
)


def fetch_follow_up_statuses(
    schools_by_pupil_id: Mapping[UUID, School], next_steps: Mapping[UUID, NextStepResponse]
) -> dict[UUID, FollowUpStatusResponse]:
    rows = db.session.execute(
        select(Pupil.id, _FOLLOWED_ALERT_ID, _LAST_FOLLOW_UP_AT).where(
            Pupil.id.in_(schools_by_pupil_id)
        )
    )
    statuses = {}
    for pupil_id, alert_id, last_note_at in rows:
        school = schools_by_pupil_id[pupil_id]
        term_start_time = get_day_start(school.term_start, school.timezone)
        step = next_steps.get(pupil_id)
        statuses[pupil_id] = FollowUpStatusResponse(
            alert_id=alert_id,
            last_note_at=last_note_at if last_note_at and last_note_at >= term_start_time else None,
            next_follow_up=NextFollowUpResponse.model_validate(step) if step else None,
        )
    return statuses


def fetch_next_follow_up_dates(alert_ids: Collection[UUID]) -> dict[UUID, date | None]:
    statement = select(Alert.id, NEXT_FOLLOW_UP_DATE).where(Alert.id.in_(alert_ids))
    return {row.id: row.next_follow_up_date for row in db.session.execute(statement)}


def build_next_follow_up(planned_date: date | None, school: School) -> NextFollowUpResponse | None:
    if planned_date is None:
        return None
    is_due = planned_date <= get_today(school.timezone)
    return NextFollowUpResponse(date=planned_date, is_due=is_due)


def build_due_follow_up_condition(schools: Collection[School]) -> ColumnElement[bool]:
    """Return a condition on Alert, for today in each school's time zone."""
    return or_(
        false(),
        *(
            and_(
                Alert.school_id == school.id,
                get_today(school.timezone) >= NEXT_FOLLOW_UP_DATE,
            )
            for school in schools
        ),
    )


def build_term_note_condition(school: School) -> ColumnElement[bool]:
    """Return a condition on the enclosing query's Pupil, who belongs to school."""
    return (
        select(PupilNote.id)
        .where(PupilNote.pupil_id == Pupil.id, ~PupilNote.is_concern)
        .where(PupilNote.created_at >= get_day_start(school.term_start, school.timezone))
        .exists()
    )
