from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.orm import aliased

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.excuses.schemas import ExcusePage, ExcuseQuery, ExcuseResponse
from nipo.features.timetable.lessons.queries import DateOperand, IdOperand
from nipo.integrations.clock import get_now
from nipo.models import ClassGroup, Excuse, Member, Pupil, TimetableSlot
from nipo.rules.enums import ExcuseState
from nipo.rules.periods import DateRange

DECLINED_EXCUSE_MAX_AGE = timedelta(days=7)


def build_coverage_condition(
    pupil_id: IdOperand, day: DateOperand, slot_id: IdOperand
) -> ColumnElement[bool]:
    """Return the condition that an Excuse row, in any state, is for the pupil's lesson."""
    return and_(
        Excuse.pupil_id == pupil_id,
        Excuse.start_date <= day,
        Excuse.end_date >= day,
        or_(Excuse.slot_id.is_(None), Excuse.slot_id == slot_id),
    )


def build_excused_condition(
    pupil_id: IdOperand, day: DateOperand, slot_id: IdOperand
) -> ColumnElement[bool]:
    """Return the condition that an accepted excuse covers the pupil's lesson.

    Only an admin reads every excuse: for another role, execute it in bypass_row_policies().
    """
    return (
        exists()
        .where(
            Excuse.state == ExcuseState.ACCEPTED, build_coverage_condition(pupil_id, day, slot_id)
        )
        .correlate_except(Excuse)
    )


# Whoever reads a pupil may know that a date is excused, but not the excuse's note.
@bypass_row_policies()
def list_excused_dates(pupil_id: UUID, dates: DateRange) -> list[date]:
    """Return those of dates on which an accepted excuse covers one lesson or all."""
    excuses = db.session.execute(
        select(Excuse.start_date, Excuse.end_date, TimetableSlot.weekday)
        .outerjoin(TimetableSlot, TimetableSlot.id == Excuse.slot_id)
        .where(Excuse.pupil_id == pupil_id, Excuse.end_date >= dates.start_date)
        .where(Excuse.state == ExcuseState.ACCEPTED)
    ).all()
    days = (dates.start_date + timedelta(days=index) for index in range(dates.day_count))
    return [
        day
        for day in days
        if any(
            start_date <= day <= end_date and weekday in (None, day.isoweekday())
            for start_date, end_date, weekday in excuses
        )
    ]


@bypass_row_policies()
def find_last_excused_date(pupil_id: UUID) -> date | None:
    statement = select(func.max(Excuse.end_date)).where(
        Excuse.pupil_id == pupil_id, Excuse.state == ExcuseState.ACCEPTED
    )
    return db.session.scalar(statement)


_SELECT_EXCUSE_DETAILS = (
    select(
        *Excuse.__table__.columns,
        Pupil.first_name.label("pupil_first_name"),
        Pupil.last_name.label("pupil_last_name"),
        ClassGroup.name.label("class_name"),
        TimetableSlot.subject.label("slot_subject"),
        TimetableSlot.start.label("slot_start"),
        Member.display_name.label("author_name"),
        Member.role.label("author_role"),
    )
    .select_from(Excuse)
    .join(Pupil, Pupil.id == Excuse.pupil_id)
    .join(ClassGroup, ClassGroup.id == Pupil.class_id)
    .outerjoin(TimetableSlot, TimetableSlot.id == Excuse.slot_id)
    .outerjoin(Member, Member.id == Excuse.author_member_id)
    .order_by(Excuse.created_at.desc(), Excuse.id.desc())
)


# A parent cannot read the slots of their child's former class.
@bypass_row_policies()
def fetch_excuse_details(excuse_ids: Sequence[UUID]) -> list[ExcuseResponse]:
    """Return the excuses, newest first. The caller may read each of excuse_ids."""
    rows = db.session.execute(_SELECT_EXCUSE_DETAILS.where(Excuse.id.in_(excuse_ids)))
    return [ExcuseResponse.model_validate(row) for row in rows]


def list_excuses(caller: Caller, query: ExcuseQuery) -> ExcusePage:
    statement = select(Excuse.id).where(
        caller.build_school_filter(Excuse.school_id, query.school_id, Permission.SUBMIT_EXCUSE)
    )
    if query.pupil_id:
        pupil = get_entity(Pupil, query.pupil_id, school_id=query.school_id)
        statement = statement.where(Excuse.pupil_id == pupil.id)
    if query.state:
        statement = statement.where(Excuse.state == query.state)
    if query.decided:
        statement = statement.where(Excuse.state != ExcuseState.PENDING)

    order_by = [Excuse.created_at, Excuse.id]
    rows, next_cursor = fetch_page(statement, query, order_by, descending=True)
    items = fetch_excuse_details([excuse_id for (excuse_id,) in rows])
    return ExcusePage(items=items, next_cursor=next_cursor)


def list_declined_excuses(author_member_ids: Sequence[UUID]) -> list[ExcuseResponse]:
    """Return the authors' recently declined excuses whose dates no later excuse overlaps."""
    later_excuse = aliased(Excuse)
    is_replaced = exists().where(
        later_excuse.pupil_id == Excuse.pupil_id,
        later_excuse.created_at > Excuse.created_at,
        later_excuse.start_date <= Excuse.end_date,
        later_excuse.end_date >= Excuse.start_date,
    )
    statement = select(Excuse.id).where(
        Excuse.author_member_id.in_(author_member_ids),
        Excuse.state == ExcuseState.DECLINED,
        Excuse.decided_at >= get_now() - DECLINED_EXCUSE_MAX_AGE,
        ~is_replaced,
    )
    return fetch_excuse_details(db.session.scalars(statement).all())
