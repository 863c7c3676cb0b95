"""How an announcement reaches its audience, once per person or number."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class Addressee:
    member_id: UUID
    user_id: UUID | None
    has_push_token: bool
    # None when the announcement cannot go to this member by SMS.
    sms_phone: str | None


@dataclass(frozen=True)
class DeliveryPlan:
    push_member_ids: list[UUID]
    sms_member_ids: list[UUID]
    # The accounts, and the numbers that belong to none of them.
    recipient_count: int
    unreachable_count: int


def plan_announcement(addressees: Sequence[Addressee]) -> DeliveryPlan:
    users = {addressee.user_id: addressee for addressee in addressees if addressee.user_id}.values()
    contacts = [addressee for addressee in addressees if addressee.user_id is None]
    push_phones = {user.sms_phone for user in users if user.has_push_token}
    # Keyed by number, so that a user replaces a contact with the same one.
    sms_addressees = {
        addressee.sms_phone: addressee
        for addressee in (*contacts, *users)
        if addressee.sms_phone and addressee.sms_phone not in push_phones
    }.values()
    return DeliveryPlan(
        push_member_ids=[user.member_id for user in users if user.has_push_token],
        sms_member_ids=[addressee.member_id for addressee in sms_addressees],
        recipient_count=len(users) + sum(addressee.user_id is None for addressee in sms_addressees),
        unreachable_count=sum(contact.sms_phone is None for contact in contacts),
    )
