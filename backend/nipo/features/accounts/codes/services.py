"""Stores and checks one-time codes. Each subject has at most one."""

import hmac
import secrets
from datetime import timedelta

from flask import current_app
from sqlalchemy import delete, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import build_upsert, db
from nipo.database.transactions import open_system_transaction
from nipo.errors import InvalidInputError
from nipo.features.accounts.codes.rules import (
    CODE_LIFETIME_MINUTES,
    MAX_ATTEMPT_COUNT,
    generate_code,
)
from nipo.features.accounts.codes.schemas import CodeRedemption
from nipo.features.operations.services import MAX_CLOCK_LAG
from nipo.integrations.clock import get_now
from nipo.models import SignInCode


class InvalidCodeError(InvalidInputError):
    def __init__(self) -> None:
        message = "code is incorrect, expired, used or over its attempt limit"
        super().__init__("code_invalid", message, field="code")


@open_system_transaction()
def issue_code(subject: str, address: str) -> str:
    """Commit and return a code that only subject can redeem, and only for address."""
    code = generate_code()
    values = {
        "code_hash": _hash_code(address, code),
        "expires_at": get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_now()))
    db.session.execute(build_upsert(SignInCode, values).values(subject=subject, **values))
    return code


@open_system_transaction()
def revoke_code(subject: str, address: str, code: str) -> None:
    """Make code unredeemable. The row stays, so that an attempt runs the same statements."""
    db.session.execute(
        update(SignInCode)
        .filter_by(subject=subject, code_hash=_hash_code(address, code))
        .values(code_hash=secrets.token_hex())
    )


@bypass_row_policies()
def redeem_code(subject: str, payload: CodeRedemption) -> bool:
    """Return False for an invalid code: its attempt must still be committed."""
    stored_code = db.session.get(SignInCode, subject, with_for_update=True)
    if (
        stored_code is None
        # The upper bound ends a code that was created while the clock was ahead.
        or not timedelta() < stored_code.expires_at - get_now() < MAX_CLOCK_LAG
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        return False
    unused_hash = _hash_code(payload.address, payload.code)
    used_hash = _hash_code(payload.address, f"{payload.code}:{payload.id}")
    if not any(
        hmac.compare_digest(stored_code.code_hash, item) for item in (unused_hash, used_hash)
    ):
        stored_code.attempt_count += 1
        return False

    if payload.id is None:
        db.session.delete(stored_code)
    else:
        stored_code.code_hash = used_hash
    return True


def _hash_code(address: str, code: str) -> str:
    # A keyed hash: an unkeyed one is reversed by trying the million possible codes.
    secret_key: str = current_app.config["SECRET_KEY"]
    return hmac.new(secret_key.encode(), f"{address}:{code}".encode(), "sha256").hexdigest()
