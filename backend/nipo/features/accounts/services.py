from sqlalchemy import select, update

from nipo.access.caller import Caller
from nipo.database.access import bypass_row_policies
from nipo.database.session import db, insert_entity
from nipo.features.accounts.codes.rules import is_email
from nipo.features.accounts.schemas import AccountUpdate, PushTokenUpdate
from nipo.features.notifications.services import delete_push_tokens
from nipo.models import User, UserSession
from nipo.rules.enums import Language


@bypass_row_policies()
def find_user(address: str) -> User | None:
    column = User.email if is_email(address) else User.phone
    return db.session.scalar(select(User).where(column == address))


@bypass_row_policies()
def find_or_create_user(address: str, language: Language | None) -> User:
    email, phone = (address, None) if is_email(address) else (None, address)
    return find_user(address) or insert_entity(User(email=email, phone=phone, language=language))


def update_account(caller: Caller, payload: AccountUpdate) -> User:
    user = db.session.get_one(User, caller.user.id)
    payload.apply_changes(user)
    return user


@bypass_row_policies()
def set_push_token(caller: Caller, payload: PushTokenUpdate) -> None:
    if payload.push_token is not None:
        delete_push_tokens([payload.push_token])
    db.session.execute(
        update(UserSession)
        .filter_by(id=caller.session.id)
        .values(push_token=payload.push_token, push_platform=payload.platform)
    )
