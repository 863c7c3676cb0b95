"""Session tokens. A token is a JWT whose subject is the id of a revocable UserSession."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, update

from nipo.access.caller import Caller, find_caller
from nipo.database.access import bypass_row_policies, set_database_user
from nipo.database.session import db, insert_entity
from nipo.database.transactions import open_write_transaction
from nipo.errors import UnauthorizedError
from nipo.features.aggregates.pupil_counts.services import has_stale_counts
from nipo.features.alerts.evaluation.services import end_school_day
from nipo.features.operations.services import validate_clock_advance
from nipo.integrations.clock import get_now
from nipo.models import UserSession

# Longer than any school holiday.
SESSION_IDLE_TIMEOUT = timedelta(days=180)
SESSION_RENEWAL_INTERVAL = timedelta(days=7)


@bypass_row_policies()
def create_session_token(user_id: UUID) -> str:
    expires_at = get_now() + SESSION_IDLE_TIMEOUT
    session = insert_entity(UserSession(user_id=user_id, expires_at=expires_at))
    token: str = create_access_token(str(session.id), expires_delta=False)
    return token


def authenticate_session(token: str) -> Caller:
    """Return the session's caller, with current school counts, and apply their row policies."""
    session_id = _decode_session_id(token)
    caller = _get_caller(session_id)
    set_database_user(caller.user.id)
    _renew_session(caller.session)

    stale_school_ids = {
        member.school_id for member in caller.members if has_stale_counts(member.school)
    }
    for school_id in stale_school_ids:
        with open_write_transaction():
            end_school_day(school_id)
    return _get_caller(session_id) if stale_school_ids else caller


def end_session(caller: Caller) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == caller.session.id))


def end_other_sessions(caller: Caller) -> None:
    db.session.execute(
        delete(UserSession).where(
            UserSession.user_id == caller.user.id, UserSession.id != caller.session.id
        )
    )


def _decode_session_id(token: str) -> UUID:
    """A token has no expiry: each request checks its session instead."""
    try:
        return UUID(decode_token(token)["sub"])
    except (JWTExtendedException, PyJWTError, UnicodeEncodeError) as error:
        message = f"the session token is not valid: {type(error).__name__}"
        raise UnauthorizedError(message) from error


def _get_caller(session_id: UUID) -> Caller:
    caller = find_caller(session_id)
    if caller is None:
        raise UnauthorizedError(f"session_id={session_id} has ended")
    if caller.session.expires_at <= get_now():
        # The app deletes its token after a 401.
        validate_clock_advance()
        raise UnauthorizedError(f"session_id={session_id} has expired")
    return caller


def _renew_session(session: UserSession) -> None:
    expires_at = get_now() + SESSION_IDLE_TIMEOUT
    if expires_at - session.expires_at >= SESSION_RENEWAL_INTERVAL:
        with open_write_transaction():
            db.session.execute(
                update(UserSession)
                .where(UserSession.id == session.id)
                .values(expires_at=expires_at)
            )
