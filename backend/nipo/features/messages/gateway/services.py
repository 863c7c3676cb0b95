"""Files an inbound SMS in a conversation, and applies STOP and START."""

from uuid import UUID, uuid4, uuid5

from nipo.access.permissions import Permission
from nipo.database.session import db, has_row
from nipo.database.transactions import lock_school, open_system_transaction
from nipo.features.members.phones.services import set_phone_sms_enabled
from nipo.features.messages.gateway.queries import (
    find_last_sms,
    find_reply_target,
    list_parents_by_phone,
)
from nipo.features.messages.gateway.rules import Keyword, find_keyword
from nipo.features.messages.services import send_message
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Message, SmsOptOut
from nipo.rules.enums import OptOutReason


@open_system_transaction()
def receive_sms(gateway_id: str, phone: str, body: str) -> None:
    """Ignore a repeated gateway_id, and a number that is no active parent's."""
    last_sms = find_last_sms(phone)
    keyword = find_keyword(body)
    school_ids = (
        {last_sms.school_id}
        if last_sms
        else {parent.school_id for parent in list_parents_by_phone(phone)}
    )
    # Nothing shows which school the text is for, and the others must not read it.
    if len(school_ids) > 1 and keyword is None:
        return
    for school_id in sorted(school_ids):
        lock_school(school_id)
        parents = list_parents_by_phone(phone, school_id)
        message_id = uuid5(school_id, f"{phone} {gateway_id}") if gateway_id else uuid4()
        if not parents or has_row(Message.id == message_id):
            continue
        if keyword:
            _apply_keyword(school_id, phone, keyword)
        if target := find_reply_target(parents, last_sms):
            send_message(message_id, body, *target)


def _apply_keyword(school_id: UUID, phone: str, keyword: Keyword) -> None:
    opt_out = db.session.get(SmsOptOut, (school_id, phone))
    # Only the school lifts the opt-out that a revocation added.
    if opt_out is None or opt_out.reason == OptOutReason.REQUESTED:
        set_phone_sms_enabled(school_id, phone, is_enabled=keyword is Keyword.START)
        publish_change(school_id, Topic.MEMBERS, Permission.MANAGE_MEMBERS)
