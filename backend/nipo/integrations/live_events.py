"""Socket.IO events that tell open apps which data changed. They carry no pupil data."""

from collections.abc import Collection, Sequence
from enum import StrEnum, auto
from functools import partial
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO
from sqlalchemy import bindparam, select, union_all

from nipo.database.access import bypass_row_policies
from nipo.database.parameters import PUPIL_IDS
from nipo.database.scopes import select_teacher_classes
from nipo.database.session import execute_core
from nipo.integrations.background_queue import BackgroundQueue
from nipo.models import Member, ParentLink, UserSession
from nipo.rules.enums import STAFF_ROLES, Role
from nipo.settings import Settings

# Under the 60 s after which common proxies close an idle connection.
PING_INTERVAL_SECONDS = 45
PING_TIMEOUT_SECONDS = 20
# A client sends only its token and heartbeats.
MAX_CLIENT_MESSAGE_BYTES = 4096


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
    DELIVERIES = auto()


def init_live_events(app: Flask, settings: Settings) -> SocketIO:
    # The Redis manager logs its own failures, but it blocks while Redis hangs.
    app.extensions["event_publisher"] = BackgroundQueue("event_publisher")
    return SocketIO(
        app,
        async_mode="threading",
        message_queue=settings.redis_url,
        # The credential is a token and never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        manage_session=False,
        ping_interval=PING_INTERVAL_SECONDS,
        ping_timeout=PING_TIMEOUT_SECONDS,
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )


def publish_change(
    school_id: UUID,
    topic: Topic,
    *,
    roles: Collection[Role] = STAFF_ROLES,
    pupil_ids: Collection[UUID] = (),
    class_id: UUID | None = None,
    excluded_socket_id: str | None = None,
) -> None:
    """After the commit, send a `change` event to the roles and to the parents of pupil_ids.

    class_id limits teachers to those who teach that class or substitute in it.

    Each socket is in the room named after its session id. Recipients are selected for each
    event, so a revoked member or a closed session receives nothing further.
    """
    session_ids = list_recipient_session_ids(school_id, roles, pupil_ids, class_id)
    # An empty room list would broadcast to every socket.
    if session_ids:
        socketio = current_app.extensions["socketio"]
        publisher: BackgroundQueue = current_app.extensions["event_publisher"]
        payload = {"school_id": str(school_id), "topic": topic.value}
        rooms = [str(session_id) for session_id in session_ids]
        publisher.submit_after_commit(
            partial(socketio.emit, "change", payload, to=rooms, skip_sid=excluded_socket_id)
        )


_teacher_class = select_teacher_classes(
    select(Member.id).filter_by(school_id=bindparam("school_id"), role=Role.TEACHER)
)
_SELECT_CLASS_TEACHER_IDS = select(_teacher_class.c.member_id).where(
    _teacher_class.c.class_id == bindparam("class_id")
)
_SELECT_PARENT_IDS = select(ParentLink.parent_member_id).where(ParentLink.pupil_id.in_(PUPIL_IDS))
_SELECT_USER_IDS = select(Member.user_id).where(Member.active)
_SELECT_SESSION_IDS = select(UserSession.id).where(
    UserSession.user_id.in_(
        union_all(
            _SELECT_USER_IDS.where(
                Member.school_id == bindparam("school_id"),
                Member.role.in_(bindparam("roles", expanding=True)),
            ),
            _SELECT_USER_IDS.where(Member.id.in_(_SELECT_PARENT_IDS)),
            _SELECT_USER_IDS.where(Member.id.in_(_SELECT_CLASS_TEACHER_IDS)),
        )
    )
)


@bypass_row_policies()
def list_recipient_session_ids(
    school_id: UUID, roles: Collection[Role], pupil_ids: Collection[UUID], class_id: UUID | None
) -> Sequence[UUID]:
    parameters = {
        "school_id": school_id,
        "roles": [role for role in roles if role != Role.TEACHER or class_id is None],
        "pupil_ids": list(pupil_ids),
        "class_id": class_id if Role.TEACHER in roles else None,
    }
    return execute_core(_SELECT_SESSION_IDS, parameters).scalars().all()
