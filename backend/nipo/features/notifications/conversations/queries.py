"""Who takes part in a pupil's conversations. Callers bypass row policies."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import SQLColumnExpression, bindparam, select, union_all

from nipo.database.scopes import supervised_class, teacher_class
from nipo.database.session import db
from nipo.models import Conversation, Member, ParentLink, Pupil
from nipo.models.members import IS_ACTIVE_ADMIN

_OFFICE_STAFF_IDS = union_all(
    select(Member.id).filter_by(school_id=bindparam("school_id")).where(IS_ACTIVE_ADMIN),
    select(supervised_class.c.member_id)
    .join(Pupil, Pupil.class_id == supervised_class.c.class_id)
    .where(Pupil.id == bindparam("pupil_id")),
)
_PARENT_USER_ID = select(Member.user_id).filter_by(id=bindparam("parent_id")).scalar_subquery()
# Admins come last, so that a user who has both roles is addressed as an admin.
_SELECT_OFFICE_STAFF = (
    select(Member.user_id, Member.id, IS_ACTIVE_ADMIN)
    .where(Member.id.in_(_OFFICE_STAFF_IDS))
    .where(Member.user_id.is_not(None), Member.user_id.is_distinct_from(_PARENT_USER_ID))
    .order_by(IS_ACTIVE_ADMIN)
)


def find_conversation(
    pupil: Pupil, parent_member_id: UUID, teacher_member_id: UUID | None
) -> Conversation | None:
    return db.session.scalar(
        select(Conversation).filter_by(
            pupil_id=pupil.id,
            parent_member_id=parent_member_id,
            teacher_member_id=teacher_member_id,
        )
    )


def list_parents(pupil: Pupil) -> Sequence[Member]:
    parent_ids = select(ParentLink.parent_member_id).filter_by(pupil_id=pupil.id)
    return _list_active_members(Member.id.in_(parent_ids))


def list_teachers(pupil: Pupil) -> Sequence[Member]:
    """Return the teachers of the pupil's class who have an account."""
    user_ids = select(teacher_class.c.user_id).filter_by(class_id=pupil.class_id)
    return _list_active_members(
        Member.user_id.in_(user_ids),
        Member.school_id == pupil.school_id,
        Member.is_teacher,
    )


def list_supervisors(pupil: Pupil) -> Sequence[Member]:
    member_ids = select(supervised_class.c.member_id).filter_by(class_id=pupil.class_id)
    return _list_active_members(Member.id.in_(member_ids))


def list_staff_ids(conversation: Conversation, *, is_confidential: bool = False) -> list[UUID]:
    """Return a member of each other user to whom the parent's messages are addressed."""
    if conversation.teacher_member_id:
        return [conversation.teacher_member_id]
    parameters = {
        "school_id": conversation.school_id,
        "pupil_id": conversation.pupil_id,
        "parent_id": conversation.parent_member_id,
    }
    rows = db.session.execute(_SELECT_OFFICE_STAFF, parameters)
    member_ids_by_user_id = {
        user_id: member_id
        for user_id, member_id, is_admin in rows
        if is_admin or not is_confidential
    }
    return list(member_ids_by_user_id.values())


def _list_active_members(*conditions: SQLColumnExpression[bool]) -> Sequence[Member]:
    return db.session.scalars(
        select(Member).where(Member.active, *conditions).order_by(Member.sort_key, Member.id)
    ).all()
