"""Adds or replaces the email or the phone with which an account signs in."""

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.errors import ConflictError, ForbiddenError
from nipo.features.accounts.codes.rules import build_code_mail, is_email
from nipo.features.accounts.codes.schemas import AddressRequest, CodeRedemption
from nipo.features.accounts.codes.services import issue_code, redeem_code
from nipo.features.accounts.services import find_user
from nipo.features.accounts.sessions.services import end_other_sessions
from nipo.features.accounts.sms_codes.services import send_sms_code
from nipo.features.members.erasure.services import delete_user_without_members
from nipo.features.members.phones.services import change_phone, record_account_phone
from nipo.features.members.services import lock_user_members
from nipo.integrations.live_events import Topic, publish_change
from nipo.integrations.mail import send_mail
from nipo.models import User


def send_verification_code(caller: Caller, payload: AddressRequest) -> None:
    subject, address = str(caller.user.id), payload.address
    if is_email(address):
        send_mail(address, *build_code_mail(issue_code(subject, address), caller.language))
    elif caller.members:
        school_ids = [member.school_id for member in caller.members]
        send_sms_code(subject, address, caller.language, lambda: school_ids)
    else:
        # Anyone can create an account, and would send SMS at the operator's cost.
        raise ForbiddenError("only an account with an active membership can add a phone")


@bypass_row_policies()
def change_address(caller: Caller, payload: CodeRedemption) -> bool:
    """Return False for an invalid code."""
    if not redeem_code(str(caller.user.id), payload):
        return False
    user = db.session.get_one(User, caller.user.id)
    _release_address(payload.address, user)
    previous_address = user.phone if payload.phone else user.email
    if previous_address not in (None, payload.address):
        # The holder of a lost or recycled address can have signed in with it.
        end_other_sessions(caller)

    for member in lock_user_members(user.id):
        if payload.phone:
            if member.active and user.phone and member.phone == user.phone:
                change_phone(member, payload.phone)
            record_account_phone(member, payload.phone)
        publish_change(member.school_id, Topic.MEMBERS, Permission.MANAGE_MEMBERS)
    user.email = payload.email or user.email
    user.phone = payload.phone or user.phone
    return True


def _release_address(address: str, user: User) -> None:
    """A sign-in with address may have created an account, which is deleted if it joined nothing."""
    holder = find_user(address)
    if holder is None or holder.id == user.id:
        return
    user.is_allowed_school_creator |= holder.is_allowed_school_creator
    delete_user_without_members(holder.id)
    if find_user(address) is not None:
        raise ConflictError("address_taken", "another account with a membership has the address")
