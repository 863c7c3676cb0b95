"""Socket.IO events that tell open apps which data changed. They carry no pupil data."""

from collections.abc import Collection, Sequence
from enum import StrEnum, auto
from functools import cache, partial
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO
from sqlalchemy import Select, Uuid, bindparam, false, or_, select, union_all

from nipo.access.permissions import Permission, Scope, list_roles
from nipo.database.access import bypass_row_policies
from nipo.database.scopes import supervised_class, teacher_class
from nipo.database.session import db
from nipo.database.sql_functions import bind_ids
from nipo.integrations.background_queue import BackgroundQueue
from nipo.models import Member, ParentLink, Pupil, UserSession
from nipo.settings import Settings

# Under the 60 s after which common proxies close an idle connection.
PING_INTERVAL_SECONDS = 45
PING_TIMEOUT_SECONDS = 20
# A client sends only its token and heartbeats.
MAX_CLIENT_MESSAGE_BYTES = 4096

_SCHOOL_ID = bindparam("school_id", type_=Uuid())
# For a subquery instead of this list, PostgreSQL would read every row of teacher_class.
_CLASS_IDS = bindparam("class_ids", type_=Uuid(), expanding=True)
_PUPIL_IDS = bind_ids("pupil_ids")
_SELECT_PUPIL_CLASS_IDS = select(Pupil.class_id).where(Pupil.id.in_(_PUPIL_IDS))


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
    CASES = auto()
    DELIVERIES = auto()
    MESSAGES = auto()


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


@bypass_row_policies()
def publish_change(
    school_id: UUID,
    topic: Topic,
    permission: Permission = Permission.READ_PUPILS,
    *,
    pupil_ids: Collection[UUID] = (),
    class_id: UUID | None = None,
    excluded_socket_id: str | None = None,
) -> None:
    """After the commit, send a `change` event to the members who hold permission.

    pupil_ids selects the parents whose scope is their children, and class_id the teachers. Either
    one narrows the supervisors. An alert concerns only the teachers of its pupil's current class.

    Each socket is in the room named after its session id. Recipients are selected for each
    event, so a revoked member or a closed session receives nothing further.
    """
    class_ids = [class_id] if class_id else []
    if topic is Topic.ALERTS and pupil_ids:
        class_ids += db.session.scalars(_SELECT_PUPIL_CLASS_IDS, {"pupil_ids": pupil_ids}).unique()
    statement = _select_session_ids(
        permission, has_pupils=bool(pupil_ids), has_classes=bool(class_ids)
    )
    parameters = {"school_id": school_id, "pupil_ids": pupil_ids, "class_ids": class_ids}
    session_ids = db.session.scalars(statement, parameters).all()
    _publish_to_sessions(school_id, topic, session_ids, excluded_socket_id)


@bypass_row_policies()
def publish_change_to_members(school_id: UUID, topic: Topic, member_ids: Collection[UUID]) -> None:
    user_ids = select(Member.user_id).where(Member.id.in_(member_ids), Member.active)
    statement = select(UserSession.id).where(UserSession.user_id.in_(user_ids))
    _publish_to_sessions(school_id, topic, db.session.scalars(statement).all())


def _publish_to_sessions(
    school_id: UUID,
    topic: Topic,
    session_ids: Sequence[UUID],
    excluded_socket_id: str | None = None,
) -> None:
    # An empty room list would broadcast to every socket.
    if session_ids:
        socketio = current_app.extensions["socketio"]
        publisher: BackgroundQueue = current_app.extensions["event_publisher"]
        payload = {"school_id": str(school_id), "topic": topic.value}
        rooms = [str(session_id) for session_id in session_ids]
        publisher.submit_after_commit(
            partial(socketio.emit, "change", payload, to=rooms, skip_sid=excluded_socket_id)
        )


@cache
def _select_session_ids(
    permission: Permission, *, has_pupils: bool, has_classes: bool
) -> Select[UUID]:
    """The parameters are school_id, pupil_ids and class_ids."""
    members = select(Member.user_id).where(Member.active)
    class_roles = list_roles(permission, Scope.OWN_CLASSES)
    roles = [*list_roles(permission, Scope.SCHOOL), *(() if has_classes else class_roles)]
    has_role = or_(false(), *(Member.role == role for role in roles))
    user_ids = [members.where(Member.school_id == _SCHOOL_ID, has_role)]
    if has_classes and class_roles:
        teachers = select(teacher_class.c.user_id)
        user_ids.append(teachers.where(teacher_class.c.class_id.in_(_CLASS_IDS)))
    if list_roles(permission, Scope.SUPERVISED_CLASSES):
        supervisors = select(supervised_class.c.user_id).filter_by(school_id=_SCHOOL_ID)
        if has_classes or has_pupils:
            class_ids = _CLASS_IDS if has_classes else _SELECT_PUPIL_CLASS_IDS
            supervisors = supervisors.where(supervised_class.c.class_id.in_(class_ids))
        user_ids.append(supervisors)
    if has_pupils and list_roles(permission, Scope.OWN_CHILDREN):
        parent_ids = select(ParentLink.parent_member_id).where(ParentLink.pupil_id.in_(_PUPIL_IDS))
        user_ids.append(members.where(Member.id.in_(parent_ids)))
    return select(UserSession.id).where(UserSession.user_id.in_(union_all(*user_ids)))
