"""Who is in charge of a case. A supervisor reads no admin's row, so these bypass the policies."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import and_, case, exists, or_, select

from nipo.access.permissions import Permission, Scope, list_roles
from nipo.database.access import bypass_row_policies
from nipo.database.scopes import supervised_class
from nipo.database.session import db, has_row
from nipo.errors import InaccessibleIdError
from nipo.features.cases.assignment.schemas import AssigneeResponse
from nipo.features.timetable.lessons.queries import select_first_supervisor_id
from nipo.models import IS_OPEN_CASE, Case, Member, Pupil

# Each expression is correlated with the enclosing statement's Pupil.
_SELECT_SUPERVISOR_IDS = (
    select(supervised_class.c.member_id)
    .where(supervised_class.c.class_id == Pupil.class_id)
    .correlate(Pupil)
)
FIRST_SUPERVISOR_ID = select_first_supervisor_id(Pupil.class_id)
_CAN_BE_ASSIGNED = and_(
    Member.school_id == Pupil.school_id,
    Member.active,
    or_(
        Member.role.in_(list_roles(Permission.WORK_ON_CASES, Scope.SCHOOL)),
        Member.id.in_(_SELECT_SUPERVISOR_IDS),
    ),
)
_HAS_VALID_ASSIGNEE = (
    exists().where(Member.id == Case.assignee_member_id, _CAN_BE_ASSIGNED).correlate(Case, Pupil)
)
# When its assignee loses access to the pupil, an open case passes to the class's first supervisor.
ASSIGNEE_ID = case(
    (
        and_(IS_OPEN_CASE, Case.assignee_member_id.is_not(None), ~_HAS_VALID_ASSIGNEE),
        FIRST_SUPERVISOR_ID,
    ),
    else_=Case.assignee_member_id,
)
_SELECT_CASE_IDS = select(Case.id).join(Pupil, Pupil.id == Case.pupil_id)


@bypass_row_policies()
def list_assignees(pupil_id: UUID) -> list[AssigneeResponse]:
    """Return the members to whom the pupil's case can be assigned."""
    rows = db.session.execute(
        select(Member.id, Member.display_name, Member.role)
        .join(Pupil, _CAN_BE_ASSIGNED)
        .where(Pupil.id == pupil_id)
        .order_by(Member.sort_key, Member.id)
    )
    return [AssigneeResponse.model_validate(row) for row in rows]


@bypass_row_policies()
def fetch_assignee_ids(case_ids: Collection[UUID]) -> dict[UUID, UUID | None]:
    statement = _SELECT_CASE_IDS.add_columns(ASSIGNEE_ID.label("assignee_id"))
    rows = db.session.execute(statement.where(Case.id.in_(case_ids)))
    return {row.id: row.assignee_id for row in rows}


def list_assigned_case_ids(member_id: UUID, school_ids: Collection[UUID]) -> Sequence[UUID]:
    require_school_member(member_id, school_ids)
    statement = _SELECT_CASE_IDS.where(Case.school_id.in_(school_ids), ASSIGNEE_ID.in_([member_id]))
    with bypass_row_policies():
        return db.session.scalars(statement).all()


def require_school_member(member_id: UUID, school_ids: Collection[UUID]) -> None:
    with bypass_row_policies():
        is_member = has_row(Member.id == member_id, Member.school_id.in_(school_ids))
    if not is_member:
        raise InaccessibleIdError(Member.__tablename__, member_id)
