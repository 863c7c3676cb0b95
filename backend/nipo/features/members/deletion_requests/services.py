from collections.abc import Collection, Set
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select, update

from nipo.access.authorization import load_for_write, lock_school_for_caller
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entity
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.purging import purge_after_commit
from nipo.database.session import db, insert_entity
from nipo.database.transactions import lock_school
from nipo.errors import InaccessibleIdError, InvalidInputError
from nipo.features.conversations.services import erase_messages
from nipo.features.members.deletion_requests.schemas import (
    DeletionRequestCreate,
    DeletionRequestUpdate,
)
from nipo.features.members.parent_links.services import list_linked_pupil_ids
from nipo.features.members.phones.services import (
    erase_unused_opt_outs,
    filter_active_parent_phones,
    insert_opt_outs,
    resume_sms,
)
from nipo.features.members.revocation.queries import list_included_members
from nipo.features.members.revocation.services import deactivate_member, revoke_members
from nipo.features.members.services import appoint_member
from nipo.features.timetable.lessons.queries import select_first_supervisor_id
from nipo.integrations.clock import get_now
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import (
    IS_OPEN_CASE,
    Alert,
    Base,
    Case,
    ClassSupervisor,
    DeletionRequest,
    Excuse,
    Invite,
    Member,
    Notification,
    ParentLink,
    Pupil,
    PupilNote,
    RollSubmission,
    School,
    SignInCode,
    User,
)
from nipo.rules.enums import DeletionRequestState, OptOutReason, Role


@bypass_row_policies()
def create_deletion_request(caller: Caller, payload: DeletionRequestCreate) -> DeletionRequest:
    """Bypasses row policies because they hide a revoked member from their own user."""
    member = get_entity(Member, payload.member_id)
    lock_school_for_caller(caller, member.school_id)
    db.session.refresh(member)
    if member.user_id != caller.user.id and not caller.has_school_permission(
        member.school_id, Permission.MANAGE_MEMBERS
    ):
        raise InaccessibleIdError(Member.__tablename__, member.id)
    if deletion_request := find_created_entity(DeletionRequest, payload.id, member_id=member.id):
        return deletion_request

    if payload.successor_member_id is not None:
        caller.require_member(member.school_id, Permission.MANAGE_MEMBERS)
        _appoint_successor(member, payload.successor_member_id)
    return _open_deletion_request(member, payload.id)


@bypass_row_policies()
def request_account_deletion(caller: Caller) -> None:
    # Concurrent transactions lock the schools in the same order, so they cannot deadlock.
    statement = select(Member).filter_by(user_id=caller.user.id).order_by(Member.school_id)
    for member in db.session.scalars(statement).all():
        lock_school(member.school_id)
        db.session.refresh(member)
        _open_deletion_request(member)
    delete_user_without_members(caller.user.id)
    purge_after_commit()


def finish_deletion_request(
    caller: Caller, request_id: UUID, payload: DeletionRequestUpdate
) -> DeletionRequest:
    deletion_request, _ = load_for_write(
        caller, DeletionRequest, request_id, Permission.MANAGE_MEMBERS
    )
    if deletion_request.state == DeletionRequestState.DONE:
        return deletion_request

    requester = get_entity(Member, deletion_request.member_id)
    members = [requester, *list_included_members(requester, payload.related_member_ids)]
    with bypass_row_policies():
        revoke_members(members)
        for member in members:
            _open_deletion_request(member).state = DeletionRequestState.DONE
        erase_members(requester.school_id, members)
    return deletion_request


def _open_deletion_request(member: Member, request_id: UUID | None = None) -> DeletionRequest:
    """End the member's access. Return their request, which is the existing one on a retry."""
    if member.active:
        deactivate_member(member)
    if member.role == Role.PARENT:
        insert_opt_outs(member.school_id, member.phones, OptOutReason.ACCESS_ENDED)
    existing_request = db.session.scalar(select(DeletionRequest).filter_by(member_id=member.id))
    return existing_request or insert_entity(
        DeletionRequest(
            id=request_id or uuid4(),
            school_id=member.school_id,
            member_id=member.id,
            created_at=get_now(),
        )
    )


def _appoint_successor(member: Member, successor_id: UUID) -> None:
    successor = get_entity(Member, successor_id, school_id=member.school_id)
    if not successor.active or successor.user_id is None or successor.user_id == member.user_id:
        message = f"successor_member_id={successor_id} is not another user's active member"
        raise InvalidInputError("successor_invalid", message, field="successor_member_id")
    appoint_member(member.school_id, successor.user_id, Role.ADMIN, successor.display_name)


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
    erase_messages(member)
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


@bypass_row_policies()
def erase_school(school: School) -> None:
    """Delete each row of the school, and each account that is a member of no other school."""
    user_ids = db.session.scalars(select(Member.user_id).filter_by(school_id=school.id)).all()
    publish_change(school.id, Topic.MEMBERS, Permission.READ_SCHOOL)
    for table in reversed(Base.metadata.sorted_tables):
        if "school_id" in table.columns:
            db.session.execute(delete(table).filter_by(school_id=school.id))
    db.session.delete(school)
    for user_id in filter(None, user_ids):
        delete_user_without_members(user_id)
    purge_after_commit()
