"""Sign-in with an emailed code."""

import hmac
import secrets
from datetime import timedelta

from flask import current_app
from sqlalchemy import delete

from nipo.database.access import bypass_row_policies
from nipo.database.session import build_upsert, db
from nipo.database.transactions import run_after_commit
from nipo.features.accounts.services import find_or_create_user
from nipo.features.accounts.sessions.services import create_session_token
from nipo.features.accounts.sign_in.schemas import (
    SIGN_IN_CODE_LENGTH,
    SessionCreate,
    SignInCodeCreate,
)
from nipo.features.operations.services import MAX_CLOCK_LAG
from nipo.integrations.clock import get_now
from nipo.integrations.mail import send_mail
from nipo.models import SignInCode
from nipo.rules.enums import DEFAULT_LANGUAGE, Language

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

_MAIL_TEMPLATES = {
    Language.ENGLISH: (
        "Your Nipo code: {code}",
        "Your code to sign in to Nipo is {code}. It works once, for {minutes} minutes.\n\n"
        "If you did not ask for it, ignore this message.\n",
    ),
    Language.FRENCH: (
        "Votre code Nipo : {code}",
        "Votre code de connexion à Nipo est {code}. "
        "Il est valable une fois, pendant {minutes} minutes.\n\n"
        "Si vous ne l’avez pas demandé, ignorez ce message.\n",
    ),
}


@bypass_row_policies()
def send_sign_in_code(payload: SignInCodeCreate) -> None:
    code = str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH)
    values = {
        "code_hash": _hash_code(payload.email, code),
        "expires_at": get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_now()))
    db.session.execute(build_upsert(SignInCode, values).values(email=payload.email, **values))
    subject, body = (
        template.format(code=code, minutes=CODE_LIFETIME_MINUTES)
        for template in _MAIL_TEMPLATES[payload.language or DEFAULT_LANGUAGE]
    )
    run_after_commit(lambda: send_mail(payload.email, subject, body))


@bypass_row_policies()
def redeem_sign_in_code(payload: SessionCreate) -> str | None:
    """Return a session token, or None for an invalid code: its attempt must still be committed."""
    stored_code = db.session.get(SignInCode, payload.email, with_for_update=True)
    if (
        stored_code is None
        # The upper bound ends a code that was created while the clock was ahead.
        or not timedelta() < stored_code.expires_at - get_now() < MAX_CLOCK_LAG
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        return None
    unused_hash = _hash_code(payload.email, payload.code)
    used_hash = _hash_code(payload.email, f"{payload.code}:{payload.id}")
    if not any(
        hmac.compare_digest(stored_code.code_hash, item) for item in (unused_hash, used_hash)
    ):
        stored_code.attempt_count += 1
        return None

    if payload.id is None:
        db.session.delete(stored_code)
    else:
        stored_code.code_hash = used_hash
    return create_session_token(find_or_create_user(payload.email, payload.language).id)


def _hash_code(email: str, code: str) -> str:
    # A keyed hash: an unkeyed one is reversed by trying the million possible codes.
    secret_key: str = current_app.config["SECRET_KEY"]
    return hmac.new(secret_key.encode(), f"{email}:{code}".encode(), "sha256").hexdigest()
