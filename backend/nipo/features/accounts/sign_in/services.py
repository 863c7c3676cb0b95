"""Sign-in with a code that is sent by email or SMS."""

from functools import partial

from nipo.features.accounts.codes.rules import build_code_mail, is_email
from nipo.features.accounts.codes.services import issue_code, redeem_code
from nipo.features.accounts.services import find_or_create_user
from nipo.features.accounts.sessions.services import create_session_token
from nipo.features.accounts.sign_in.queries import list_code_school_ids
from nipo.features.accounts.sign_in.schemas import SessionCreate, SignInCodeCreate
from nipo.features.accounts.sms_codes.services import send_sms_code
from nipo.integrations.mail import send_mail
from nipo.rules.enums import DEFAULT_LANGUAGE


def send_sign_in_code(payload: SignInCodeCreate) -> None:
    address, language = payload.address, payload.language or DEFAULT_LANGUAGE
    if is_email(address):
        send_mail(address, *build_code_mail(issue_code(address, address), language))
    else:
        list_school_ids = partial(list_code_school_ids, address, payload.invite_code)
        send_sms_code(address, address, language, list_school_ids)


def redeem_sign_in_code(payload: SessionCreate) -> str | None:
    """Return a session token, or None for an invalid code."""
    if not redeem_code(payload.address, payload):
        return None
    return create_session_token(find_or_create_user(payload.address, payload.language).id)
