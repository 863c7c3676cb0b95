"""Ends and restores a member's access."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete

from nipo.database.session import db
from nipo.errors import ConflictError
from nipo.features.members.parent_links.queries import list_linked_pupil_ids
from nipo.features.members.phones.services import (
    filter_active_parent_phones,
    insert_opt_outs,
    resume_sms,
)
from nipo.features.notifications.queries import list_admin_ids
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Invite, Member
from nipo.rules.enums import OptOutReason, Role


def revoke_members(members: Iterable[Member]) -> None:
    for member in members:
        if list_admin_ids(member.school_id) == [member.id]:
            message = f"member_id={member.id} is the school's last active admin with an account"
            raise ConflictError("last_admin", message, field="active")
        deactivate_member(member)
        if member.is_parent:
            # A record that stays active with one of the numbers is another person's.
            phones = member.phones - filter_active_parent_phones(member.school_id, member.phones)
            insert_opt_outs(member.school_id, phones, OptOutReason.ACCESS_ENDED)


def deactivate_member(member: Member) -> None:
    # Published while the member is active, so that their open app drops the school's data.
    publish_member_change(member)
    admin_ids = list_admin_ids(member.school_id)
    if member.id in admin_ids:
        _cancel_unused_invites(member.school_id, preserve_admin_invites=len(admin_ids) == 1)
    db.session.execute(delete(Invite).where(Invite.member_id == member.id))
    # This parent can know the code of a printed invite for one of their children.
    db.session.execute(
        delete(Invite)
        .filter_by(used_at=None)
        .where(Invite.pupil_id.in_(list_linked_pupil_ids(member)))
    )
    member.active = False


def restore_member(member: Member) -> None:
    if not member.active and member.is_parent:
        resume_sms(member.school_id, member.phones)
    member.active = True


def publish_member_change(member: Member) -> None:
    publish_change(member.school_id, Topic.MEMBERS, pupil_ids=list_linked_pupil_ids(member))


def _cancel_unused_invites(school_id: UUID, *, preserve_admin_invites: bool) -> None:
    """An admin has seen every unused code. The last one can have given a code to a successor."""
    statement = delete(Invite).filter_by(school_id=school_id, used_at=None)
    if preserve_admin_invites:
        statement = statement.where(Invite.role != Role.ADMIN)
    db.session.execute(statement)
