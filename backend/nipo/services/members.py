from uuid import UUID

from sqlalchemy import delete, exists, select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db, insert_entity
from nipo.errors import ConflictError, InvalidInputError
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import DeletionRequest, Invite, Member
from nipo.queries.caller import Caller
from nipo.queries.members import IS_ACTING_ADMIN
from nipo.rules.enums import SUPERVISOR_ROLES, Role
from nipo.rules.phones import validate_optional_phone
from nipo.schemas.members import MemberCreate, MemberUpdate, ParentLinksUpdate
from nipo.services.authorization import authorize_write, load_for_write
from nipo.services.parent_links import list_linked_pupil_ids, replace_parent_links


def create_member(caller: Caller, request: MemberCreate) -> Member:
    school = authorize_write(caller, request.school_id, Role.ADMIN).school
    if request.display_name is None and not request.pupil_ids:
        message = "display_name is required without pupil_ids"
        raise InvalidInputError("validation_failed", message, field="display_name")
    member = insert_entity(
        Member(
            school_id=school.id,
            role=request.role,
            display_name=request.display_name,
            phone=validate_optional_phone(request.phone, school.country, field="phone"),
        )
    )
    if request.pupil_ids:
        replace_parent_links(member, request.pupil_ids)
    publish_change(school.id, Topic.MEMBERS)
    return member


def update_member(caller: Caller, member_id: UUID, request: MemberUpdate) -> Member:
    member, caller_member = load_for_write(caller, Member, member_id, *Role)
    if member.user_id != caller.user.id or request.active is not None:
        caller.require_role(member.school_id, Role.ADMIN)
    require_no_deletion_request(member)
    if request.phone is not None:
        country = caller_member.school.country
        request.phone = validate_optional_phone(request.phone, country, field="phone")

    # The row policy lets only an admin write a member, since it cannot restrict columns.
    with bypass_row_policies():
        is_revocation = member.active and request.active is False
        if is_revocation:
            _revoke_member(member)
        request.apply_changes(member)
        if not is_revocation:
            _publish_member_change(member)
    return member


def update_parent_links(caller: Caller, member_id: UUID, request: ParentLinksUpdate) -> Member:
    member, _ = load_for_write(caller, Member, member_id, Role.ADMIN)
    require_no_deletion_request(member)
    replace_parent_links(member, request.pupil_ids)
    return member


def find_user_member(school_id: UUID, user_id: UUID, role: Role) -> Member | None:
    """Return the user's member with role in the school, active or not."""
    return db.session.scalar(
        select(Member).filter_by(school_id=school_id, user_id=user_id, role=role)
    )


@bypass_row_policies()
def appoint_admin(school_id: UUID, user_id: UUID, display_name: str | None) -> None:
    """Give the user an active admin membership. Their other memberships do not change."""
    member = find_user_member(school_id, user_id, Role.ADMIN) or insert_entity(
        Member(school_id=school_id, user_id=user_id, role=Role.ADMIN, display_name=display_name)
    )
    require_no_deletion_request(member)
    member.active = True
    _publish_member_change(member)


def deactivate_member(member: Member) -> None:
    # Published while the member is active, so that their open app drops the school's data.
    _publish_member_change(member)
    db.session.execute(delete(Invite).where(Invite.member_id == member.id))
    member.active = False


def is_acting_admin(member: Member) -> bool:
    return member.role == Role.ADMIN and member.active and member.user_id is not None


def cancel_supervisor_invites(school_id: UUID) -> None:
    """A removed admin has seen every unused code, and these would restore their access."""
    db.session.execute(
        delete(Invite).where(
            Invite.school_id == school_id,
            Invite.role.in_(SUPERVISOR_ROLES),
            Invite.used_at.is_(None),
        )
    )


def require_no_deletion_request(member: Member) -> None:
    if db.session.scalar(select(exists().where(DeletionRequest.member_id == member.id))):
        raise ConflictError("deletion_requested", f"member_id={member.id} has a deletion request")


def _publish_member_change(member: Member) -> None:
    publish_change(member.school_id, Topic.MEMBERS, pupil_ids=list_linked_pupil_ids(member))


def _revoke_member(member: Member) -> None:
    if is_acting_admin(member):
        _require_another_admin(member)
        cancel_supervisor_invites(member.school_id)
    deactivate_member(member)


def _require_another_admin(admin: Member) -> None:
    has_another_admin = exists().where(
        Member.school_id == admin.school_id, Member.id != admin.id, IS_ACTING_ADMIN
    )
    if not db.session.scalar(select(has_another_admin)):
        message = f"member_id={admin.id} is the school's last active admin with an account"
        raise ConflictError("last_admin", message, field="active")
