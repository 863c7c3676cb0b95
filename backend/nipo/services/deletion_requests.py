from uuid import UUID

from sqlalchemy import select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db, insert_entity
from nipo.database.transactions import lock_school
from nipo.errors import InaccessibleIdError, InvalidInputError
from nipo.integrations.clock import get_now
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import DeletionRequest, Member
from nipo.queries.caller import Caller
from nipo.queries.entities import get_entity
from nipo.rules.enums import DeletionRequestState, Role
from nipo.schemas.deletion_requests import DeletionRequestCreate
from nipo.services.authorization import load_for_write
from nipo.services.erasure import delete_user_without_members, erase_member
from nipo.services.members import (
    appoint_admin,
    cancel_supervisor_invites,
    deactivate_member,
    is_acting_admin,
)


@bypass_row_policies()
def create_deletion_request(caller: Caller, request: DeletionRequestCreate) -> DeletionRequest:
    """Bypasses row policies because they hide a revoked member from their own user."""
    member = get_entity(Member, request.member_id)
    is_own_request = member.user_id == caller.user.id
    if not is_own_request and not caller.has_role(member.school_id, Role.ADMIN):
        raise InaccessibleIdError(Member.__tablename__, member.id)

    # An admin who leaves by choice can have given an unused code to their successor.
    removes_admin = is_acting_admin(member) and not is_own_request
    deletion_request = _open_deletion_request(member)
    if removes_admin:
        cancel_supervisor_invites(member.school_id)
    if request.successor_member_id is not None:
        caller.require_role(member.school_id, Role.ADMIN)
        _appoint_successor(member, request.successor_member_id)
    return deletion_request


@bypass_row_policies()
def request_account_deletion(caller: Caller) -> None:
    # Concurrent transactions lock the schools in the same order, so they cannot deadlock.
    statement = select(Member).filter_by(user_id=caller.user.id).order_by(Member.school_id)
    for member in db.session.scalars(statement).all():
        _open_deletion_request(member)
    delete_user_without_members(caller.user.id)


def finish_deletion_request(caller: Caller, request_id: UUID) -> DeletionRequest:
    deletion_request, _ = load_for_write(caller, DeletionRequest, request_id, Role.ADMIN)
    deletion_request.state = DeletionRequestState.DONE
    erase_member(get_entity(Member, deletion_request.member_id))
    publish_change(deletion_request.school_id, Topic.MEMBERS)
    return deletion_request


def _open_deletion_request(member: Member) -> DeletionRequest:
    """End the member's access. Return their request, which is the existing one on a retry."""
    lock_school(member.school_id)
    db.session.refresh(member)
    deactivate_member(member)
    existing_request = db.session.scalar(select(DeletionRequest).filter_by(member_id=member.id))
    return existing_request or insert_entity(
        DeletionRequest(school_id=member.school_id, member_id=member.id, created_at=get_now())
    )


def _appoint_successor(member: Member, successor_id: UUID) -> None:
    successor = get_entity(Member, successor_id, school_id=member.school_id)
    if not successor.active or successor.user_id is None or successor.user_id == member.user_id:
        message = f"successor_member_id={successor_id} is not another user's active member"
        raise InvalidInputError("successor_invalid", message, field="successor_member_id")
    appoint_admin(member.school_id, successor.user_id, successor.display_name)
