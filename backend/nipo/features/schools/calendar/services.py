"""Terms and closures. Each function takes the model, Term or SchoolClosure."""

from uuid import UUID

from sqlalchemy import delete, select

from nipo.access.authorization import authorize_write, load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entities
from nipo.access.permissions import Permission
from nipo.database.session import db, insert_entity
from nipo.errors import ConflictError, InvalidInputError
from nipo.features.aggregates.pupil_counts.services import refresh_period_counts
from nipo.features.aggregates.queries import list_term_ranges
from nipo.features.rolls.deletions.services import delete_rolls
from nipo.features.rolls.submissions.services import close_pending_submissions
from nipo.features.schools.calendar.schemas import (
    CalendarPeriodCreate,
    CalendarPeriodUpdate,
    ClosureOptions,
)
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import (
    CalendarPeriod,
    ClassGroup,
    ClosureClass,
    Member,
    Roll,
    RollSubmission,
    School,
    SchoolClosure,
    Term,
    TimetableSlot,
)
from nipo.rules.periods import find_current_term
from nipo.schemas.base import RequestModel

_CLOSURE_OPTIONS = set(ClosureOptions.model_fields)


def create_period(
    caller: Caller, model: type[CalendarPeriod], payload: CalendarPeriodCreate
) -> CalendarPeriod:
    admin = authorize_write(caller, payload.school_id, Permission.MANAGE_SCHOOL)
    if period := find_created_entity(model, payload.id, school_id=payload.school_id):
        return period
    period = insert_entity(model(**payload.model_dump(exclude=_CLOSURE_OPTIONS)))
    _validate_period(period)
    _apply_closure_options(admin, period, payload)
    _handle_calendar_change(period.school_id)
    return period


def update_period(
    caller: Caller, model: type[CalendarPeriod], period_id: UUID, payload: CalendarPeriodUpdate
) -> CalendarPeriod:
    period, admin = load_for_write(caller, model, period_id, Permission.MANAGE_SCHOOL)
    payload.apply_changes(period, exclude=_CLOSURE_OPTIONS)
    _validate_period(period)
    _apply_closure_options(admin, period, payload)
    _handle_calendar_change(period.school_id)
    return period


def delete_period(caller: Caller, model: type[CalendarPeriod], period_id: UUID) -> None:
    period, _ = load_for_write(caller, model, period_id, Permission.MANAGE_SCHOOL)
    if isinstance(period, Term) and len(list_term_ranges(period.school_id)) == 1:
        raise ConflictError("last_term", f"term_id={period_id} is the school's only term")
    db.session.delete(period)
    _handle_calendar_change(period.school_id)


def _apply_closure_options(admin: Member, period: CalendarPeriod, payload: RequestModel) -> None:
    if isinstance(period, SchoolClosure) and isinstance(payload, ClosureOptions):
        if "class_ids" in payload.model_fields_set:
            _set_closed_classes(period, payload.class_ids)
        if payload.delete_rolls:
            _delete_covered_rolls(admin, period)


def _set_closed_classes(closure: SchoolClosure, class_ids: list[UUID] | None) -> None:
    classes = get_entities(ClassGroup, class_ids or [], school_id=closure.school_id)
    closure.is_school_wide = class_ids is None
    db.session.execute(delete(ClosureClass).filter_by(closure_id=closure.id))
    db.session.add_all(
        ClosureClass(school_id=closure.school_id, closure_id=closure.id, class_id=class_group.id)
        for class_group in classes
    )
    db.session.flush()


def _delete_covered_rolls(admin: Member, closure: SchoolClosure) -> None:
    dates = closure.start_date, closure.end_date
    class_ids = select(ClassGroup.id).filter_by(school_id=closure.school_id)
    if closure.class_ids is not None:
        class_ids = class_ids.where(ClassGroup.id.in_(closure.class_ids))
    close_pending_submissions(
        admin, RollSubmission.date.between(*dates), TimetableSlot.class_id.in_(class_ids)
    )
    delete_rolls(admin, Roll.date.between(*dates), Roll.class_id.in_(class_ids))


def _validate_period(period: CalendarPeriod) -> None:
    if period.end_date < period.start_date:
        message = f"end_date={period.end_date} precedes start_date={period.start_date}"
        raise InvalidInputError("period_dates_invalid", message, field="end_date")
    if isinstance(period, Term):
        _reject_term_overlap(period)


def _reject_term_overlap(term: Term) -> None:
    other_term = db.session.scalar(
        select(Term)
        .where(Term.school_id == term.school_id, Term.id != term.id)
        .where(Term.start_date <= term.end_date, Term.end_date >= term.start_date)
        .order_by(Term.start_date)
    )
    if other_term:
        start_date, end_date = str(other_term.start_date), str(other_term.end_date)
        raise InvalidInputError(
            "term_overlap",
            f"term overlaps term_id={other_term.id} ({start_date} to {end_date})",
            field="start_date" if other_term.start_date <= term.start_date else "end_date",
            details={"name": other_term.name, "start_date": start_date, "end_date": end_date},
        )


def _handle_calendar_change(school_id: UUID) -> None:
    school = db.session.get_one(School, school_id)
    if (
        find_current_term(list_term_ranges(school_id), school.counts_as_of_date)
        != school.term_dates
    ):
        refresh_period_counts(school)
    publish_change(school_id, Topic.CALENDAR, Permission.READ_SCHOOL)
