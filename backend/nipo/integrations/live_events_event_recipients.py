"""The sessions that a live event goes to."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select, union_all

from nipo.database.access import bypass_row_policies
from nipo.database.parameters import PUPIL_IDS
from nipo.database.scopes import select_teacher_classes
from nipo.database.session import execute_core
from nipo.models import Member, ParentLink, UserSession
from nipo.rules.enums import Role

_teacher_class = select_teacher_classes(
    select(Member.id).filter_by(school_id=bindparam("school_id"), role=Role.TEACHER)
)
_SELECT_CLASS_TEACHER_IDS = select(_teacher_class.c.member_id).where(
    _teacher_class.c.class_id == bindparam("class_id")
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
