"""Socket.IO events that tell open apps which data changed. They carry no pupil data."""

from collections.abc import Collection
from enum import StrEnum, auto
from uuid import UUID

from flask import current_app
from sqlalchemy import select, union_all

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.database.transactions import run_after_commit
from nipo.models import Member, ParentLink, UserSession
from nipo.rules.enums import STAFF_ROLES, Role


class Topic(StrEnum):
    SCHOOL = auto()
    CALENDAR = auto()
    MEMBERS = auto()
    CLASSES = auto()
    PUPILS = auto()
    TIMETABLE = auto()
    ROLLS = auto()
    EXCUSES = auto()
    ALERTS = auto()


def publish_change(
    school_id: UUID,
    topic: Topic,
    *,
    roles: Collection[Role] = STAFF_ROLES,
    pupil_ids: Collection[UUID] = (),
) -> None:
    """After the commit, send a `change` event to the roles and to the parents of pupil_ids.

    Each socket is in the room named after its session id. Recipients are selected for each
    event, so a revoked member or a closed session receives nothing further.
    """
    user_ids = union_all(
        select(Member.user_id).where(
            Member.school_id == school_id, Member.role.in_(roles), Member.active
        ),
        select(Member.user_id)
        .join(ParentLink, ParentLink.parent_member_id == Member.id)
        .where(ParentLink.pupil_id.in_(pupil_ids), Member.active),
    )
    with bypass_row_policies():
        session_ids = db.session.scalars(
            select(UserSession.id).where(UserSession.user_id.in_(user_ids))
        )
        rooms = [str(session_id) for session_id in session_ids]

    # An empty recipient list would broadcast to every socket.
    if rooms:
        socketio = current_app.extensions["socketio"]
        payload = {"school_id": str(school_id), "topic": topic.value}
        run_after_commit(lambda: socketio.emit("change", payload, to=rooms))
