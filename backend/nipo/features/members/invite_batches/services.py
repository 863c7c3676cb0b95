from nipo.access.authorization import authorize_write
from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.features.members.invite_batches.queries import count_invite_segments, plan_invite_batch
from nipo.features.members.invite_batches.schemas import InviteBatchCreate
from nipo.features.members.invites.rules import build_invite_link
from nipo.features.members.invites.services import issue_invite
from nipo.features.notifications.services import enqueue_notifications
from nipo.features.notifications.sms.services import reserve_sms_segments
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Invite, Notification, School
from nipo.rules.enums import NotificationKind, Role


def create_invite_batch(
    caller: Caller, payload: InviteBatchCreate, server_url: str
) -> list[Invite]:
    school = authorize_write(caller, payload.school_id, Permission.MANAGE_MEMBERS).school
    batch = plan_invite_batch(payload)
    invites = [
        batch.invites.get(member.id)
        or issue_invite(Invite(school_id=school.id, role=member.role, member_id=member.id))
        for member in (batch.sms_members if payload.send_sms else batch.members)
    ]
    if payload.send_sms:
        _send_invites(school, invites, server_url)
    else:
        invites += [
            batch.invites.get(pupil_id)
            or issue_invite(Invite(school_id=school.id, role=Role.PARENT, pupil_id=pupil_id))
            for pupil_id in batch.pupil_ids
        ]
    publish_change(school.id, Topic.MEMBERS, Permission.MANAGE_MEMBERS)
    return invites


@bypass_row_policies()
def _send_invites(school: School, invites: list[Invite], server_url: str) -> None:
    segments_per_sms = count_invite_segments(school, server_url)
    reserve_sms_segments(school, segments_per_sms * len(invites), is_automatic=False)
    for invite in invites:
        invite.sms_link = build_invite_link(server_url, invite.code)
    enqueue_notifications(
        [
            Notification(
                school_id=school.id,
                kind=NotificationKind.INVITE,
                recipient_member_id=invite.member_id,
                sms_segment_count=segments_per_sms,
            )
            for invite in invites
        ]
    )
