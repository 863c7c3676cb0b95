"""Removes personal data. The member row stays, anonymous, for the slots that reference it."""

from collections.abc import Collection, Set
from uuid import UUID

from sqlalchemy import delete, exists, select, update

from nipo.database.access import bypass_row_policies
from nipo.database.purging import purge_after_commit
from nipo.database.session import db
from nipo.features.members.parent_links.services import list_linked_pupil_ids
from nipo.features.members.phones.services import (
    erase_unused_opt_outs,
    filter_active_parent_phones,
    resume_sms,
)
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import (
    Alert,
    AlertNote,
    Base,
    Excuse,
    Invite,
    Member,
    Notification,
    ParentLink,
    Pupil,
    RollSubmission,
    School,
    SignInCode,
    User,
)
from nipo.rules.enums import Role

_AUTHOR_COLUMNS = (
    (RollSubmission, RollSubmission.author_member_id),
    (RollSubmission, RollSubmission.decided_by),
    (Alert, Alert.resolved_by),
    (AlertNote, AlertNote.author_member_id),
)


@bypass_row_policies()
def erase_members(school_id: UUID, members: Collection[Member]) -> None:
    """Erase the records of one person."""
    phones = {phone for member in members for phone in member.phones}
    for member in members:
        _erase_member(member, phones)
    # A parent who stays active with one of the numbers is another person.
    resume_sms(school_id, filter_active_parent_phones(school_id, phones))
    erase_unused_opt_outs(school_id, phones)
    purge_after_commit()


def _erase_member(member: Member, phones: Set[str]) -> None:
    school_id, user_id = member.school_id, member.user_id
    statements = (
        update(Pupil)
        .where(Pupil.id.in_(list_linked_pupil_ids(member)), Pupil.parent_phone.in_(phones))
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
    member.previous_phones = []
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


@bypass_row_policies()
def erase_school(school: School) -> None:
    """Delete each row of the school, and each account that is a member of no other school."""
    user_ids = db.session.scalars(select(Member.user_id).filter_by(school_id=school.id)).all()
    publish_change(school.id, Topic.MEMBERS, roles=list(Role))
    for table in reversed(Base.metadata.sorted_tables):
        if "school_id" in table.columns:
            db.session.execute(delete(table).filter_by(school_id=school.id))
    db.session.delete(school)
    for user_id in filter(None, user_ids):
        delete_user_without_members(user_id)
    purge_after_commit()
