"""Invite codes."""

import secrets
from datetime import timedelta

INVITE_LIFETIME = timedelta(days=7)
INVITE_CODE_LENGTH = 6
# Without 0, O, 1 and I, which are confused in handwriting.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalize_invite_code(text: str) -> str:
    """Return text in upper case, without separators."""
    return "".join(filter(str.isalnum, text)).upper()


def build_invite_link(server_url: str, code: str) -> str:
    """A browser does not send the fragment, so code reaches no access log and no link preview."""
    return f"{server_url.rstrip('/')}/join#{code}"
