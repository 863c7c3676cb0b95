"""The sessions that a live event goes to."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select, union_all

from nipo.database.access import bypass_row_policies
from nipo.database.session import execute_core
from nipo.database.sql_functions import SubtractDays
from nipo.models import Member, ParentLink, School, Substitution, TimetableSlot, UserSession
from nipo.queries.parameters import PUPIL_IDS
from nipo.rules.enums import Role
from nipo.rules.periods import TEACHER_ROLL_MAX_AGE_DAYS

_IS_CLASS_SLOT = TimetableSlot.class_id == bindparam("class_id")
_SELECT_CLASS_TEACHER_IDS = union_all(
    select(TimetableSlot.teacher_member_id).where(_IS_CLASS_SLOT),
    select(Substitution.teacher_member_id)
    .join(TimetableSlot, TimetableSlot.id == Substitution.slot_id)
    .join(School, School.id == Substitution.school_id)
    .where(
        _IS_CLASS_SLOT,
        Substitution.school_id == bindparam("school_id"),
        Substitution.date >= SubtractDays(School.figures_date, TEACHER_ROLL_MAX_AGE_DAYS),
    ),
)
_SELECT_PARENT_IDS = select(ParentLink.parent_member_id).where(ParentLink.pupil_id.in_(PUPIL_IDS))
_SELECT_USER_IDS = select(Member.user_id).where(Member.active)
_SELECT_SESSION_IDS = select(UserSession.id).where(
    UserSession.user_id.in_(
        union_all(
            _SELECT_USER_IDS.where(
                Member.school_id == bindparam("school_id"),
                Member.role.in_(bindparam("roles", expanding=True)),
            ),
            _SELECT_USER_IDS.where(Member.id.in_(_SELECT_PARENT_IDS)),
            _SELECT_USER_IDS.where(Member.id.in_(_SELECT_CLASS_TEACHER_IDS)),
        )
    )
)


@bypass_row_policies()
def list_recipient_session_ids(
    school_id: UUID, roles: Collection[Role], pupil_ids: Collection[UUID], class_id: UUID | None
) -> Sequence[UUID]:
    parameters = {
        "school_id": school_id,
        "roles": [role for role in roles if role != Role.TEACHER or class_id is None],
        "pupil_ids": list(pupil_ids),
        "class_id": class_id if Role.TEACHER in roles else None,
    }
    return execute_core(_SELECT_SESSION_IDS, parameters).scalars().all()
