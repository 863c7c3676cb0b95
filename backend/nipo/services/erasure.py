"""Removes personal data. The member row stays, anonymous, for the slots that reference it."""

from uuid import UUID

from sqlalchemy import delete, exists, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.models import (
    Alert,
    AlertNote,
    Excuse,
    Invite,
    Member,
    Notification,
    ParentLink,
    Pupil,
    RollSubmission,
    SignInCode,
    User,
)
from nipo.services.parent_links import list_linked_pupil_ids

_AUTHOR_COLUMNS = (
    (RollSubmission, RollSubmission.author_member_id),
    (RollSubmission, RollSubmission.decided_by),
    (Alert, Alert.resolved_by),
    (AlertNote, AlertNote.author_member_id),
)


@bypass_row_policies()
def erase_member(member: Member) -> None:
    school_id, user_id = member.school_id, member.user_id
    statements = (
        update(Pupil)
        .where(Pupil.id.in_(list_linked_pupil_ids(member)), Pupil.parent_phone == member.phone)
        .values(parent_phone=None),
        delete(ParentLink).filter_by(parent_member_id=member.id),
        delete(Notification).filter_by(school_id=school_id, recipient_member_id=member.id),
        update(Excuse)
        .filter_by(school_id=school_id, author_member_id=member.id)
        .values(note=None, author_member_id=None),
        *(
            update(model)
            .where(model.school_id == school_id, column == member.id)
            .values({column: None})
            for model, column in _AUTHOR_COLUMNS
        ),
    )
    for statement in statements:
        db.session.execute(statement)

    member.display_name = member.phone = member.user_id = None
    if user_id is not None:
        db.session.execute(
            delete(Invite).filter_by(school_id=school_id, role=member.role, used_by=user_id)
        )
        delete_user_without_members(user_id)


@bypass_row_policies()
def delete_user_without_members(user_id: UUID) -> None:
    """Delete the user, with their sessions and push token, unless a member references them."""
    email = db.session.scalar(
        delete(User)
        .where(User.id == user_id, ~exists().where(Member.user_id == user_id))
        .returning(User.email)
    )
    if email is not None:
        db.session.execute(delete(SignInCode).filter_by(email=email))
