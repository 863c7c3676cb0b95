from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.excuses.schemas import ExcusePage, ExcuseQuery, ExcuseResponse
from nipo.features.timetable.lessons.queries import DateOperand
from nipo.models import ClassGroup, Excuse, Member, Pupil, TimetableSlot
from nipo.rules.enums import ExcuseState

UuidOperand = UUID | SQLColumnExpression[UUID]


def build_coverage_condition(
    pupil_id: UuidOperand, day: DateOperand, slot_id: UuidOperand
) -> ColumnElement[bool]:
    """Return the condition that an Excuse row, in any state, is for the pupil's lesson."""
    return and_(
        Excuse.pupil_id == pupil_id,
        Excuse.start_date <= day,
        Excuse.end_date >= day,
        or_(Excuse.slot_id.is_(None), Excuse.slot_id == slot_id),
    )


def build_excused_condition(
    pupil_id: UuidOperand, day: DateOperand, slot_id: UuidOperand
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
