"""The identity that row policies see. It lasts as long as the application context."""

from dataclasses import dataclass
from uuid import UUID

from flask import g


@dataclass
class DatabaseIdentity:
    """The default identity reads and writes nothing."""

    user_id: UUID | None = None
    bypasses_policies: bool = False


def get_database_identity() -> DatabaseIdentity:
    identity: DatabaseIdentity = g.setdefault("database_identity", DatabaseIdentity())
    return identity
