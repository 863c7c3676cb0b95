"""Erases a person's data from a school, and an account that has no membership left."""

from collections.abc import Collection, Set
from uuid import UUID

from sqlalchemy import delete, exists, or_, select, update

from nipo.database.access import bypass_row_policies
from nipo.database.purging import purge_after_commit
from nipo.database.session import db
from nipo.features.members.parent_links.queries import list_linked_pupil_ids
from nipo.features.members.phones.services import (
    erase_unused_opt_outs,
    filter_active_parent_phones,
    resume_sms,
)
from nipo.features.timetable.lessons.queries import select_first_supervisor_id
from nipo.models import (
    IS_OPEN_CASE,
    Alert,
    Announcement,
    AnnouncementRecipient,
    Case,
    ClassSupervisor,
    Conversation,
    Excuse,
    Invite,
    Member,
    Message,
    Notification,
    ParentLink,
    Pupil,
    PupilNote,
    ReadMarker,
    RollSubmission,
    SignInCode,
    User,
)

_AUTHOR_COLUMNS = (
    (RollSubmission, RollSubmission.author_member_id),
    (RollSubmission, RollSubmission.decided_by),
    (Alert, Alert.resolved_by),
    (PupilNote, PupilNote.author_member_id),
    (Case, Case.assignee_member_id),
)


_CASE_SUPERVISOR_ID = select_first_supervisor_id(
    select(Pupil.class_id).where(Pupil.id == Case.pupil_id).correlate(Case).scalar_subquery()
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
    db.session.execute(delete(SignInCode).where(SignInCode.subject.in_(phones)))
    purge_after_commit()


def _erase_member(member: Member, phones: Set[str]) -> None:
    school_id, user_id = member.school_id, member.user_id
    _erase_messages(member)
    statements = (
        update(Pupil)
        .where(Pupil.id.in_(list_linked_pupil_ids(member)), Pupil.parent_phone.in_(phones))
        .values(parent_phone=None),
        delete(ParentLink).filter_by(parent_member_id=member.id),
        delete(ClassSupervisor).filter_by(member_id=member.id),
        update(Case)
        .where(Case.assignee_member_id == member.id, IS_OPEN_CASE)
        .values(assignee_member_id=_CASE_SUPERVISOR_ID),
        delete(Notification).filter_by(school_id=school_id, recipient_member_id=member.id),
        update(Notification)
        .filter_by(school_id=school_id)
        .where(Notification.phone.in_(phones))
        .values(phone=None),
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
def _erase_messages(member: Member) -> None:
    """Delete the member's conversations, and everything that they wrote elsewhere."""
    statements = (
        delete(Message).filter_by(author_member_id=member.id),
        delete(Announcement).filter_by(author_member_id=member.id),
        delete(AnnouncementRecipient).filter_by(member_id=member.id),
        delete(ReadMarker).filter_by(member_id=member.id),
        delete(Conversation).where(
            Conversation.school_id == member.school_id,
            or_(
                Conversation.parent_member_id == member.id,
                Conversation.teacher_member_id == member.id,
                ~exists().where(Message.conversation_id == Conversation.id),
            ),
        ),
    )
    for statement in statements:
        db.session.execute(statement)


@bypass_row_policies()
def delete_user_without_members(user_id: UUID) -> None:
    """Delete the user, with their sessions and codes, unless a member references them."""
    addresses = db.session.execute(
        delete(User)
        .where(User.id == user_id, ~exists().where(Member.user_id == user_id))
        .returning(User.email, User.phone)
    ).first()
    if addresses is not None:
        subjects = [str(user_id), *filter(None, addresses)]
        db.session.execute(delete(SignInCode).where(SignInCode.subject.in_(subjects)))
