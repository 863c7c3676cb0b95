from uuid import UUID, uuid4

from sqlalchemy import select

from nipo.access.authorization import load_for_write, lock_school_for_caller
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entity
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.purging import purge_after_commit
from nipo.database.session import db, insert_entity
from nipo.errors import InaccessibleIdError, InvalidInputError
from nipo.features.members.deletion_requests.schemas import (
    DeletionRequestCreate,
    DeletionRequestUpdate,
)
from nipo.features.members.erasure.services import delete_user_without_members, erase_members
from nipo.features.members.phones.services import insert_opt_outs
from nipo.features.members.revocation.queries import list_included_members
from nipo.features.members.revocation.services import deactivate_member, revoke_members
from nipo.features.members.services import appoint_member, lock_user_members
from nipo.integrations.clock import get_now
from nipo.models import DeletionRequest, Member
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
    for member in lock_user_members(caller.user.id):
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
    if member.is_parent:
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
