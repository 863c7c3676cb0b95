"""The caller's conversations. Row policies decide which ones they read."""

from collections.abc import Collection
from itertools import dropwhile, takewhile
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, and_, case, exists, func, or_, select, true

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission, Scope, find_scope
from nipo.access.scopes import has_pupil_permission
from nipo.database.access import bypass_row_policies
from nipo.database.pagination import fetch_page
from nipo.database.scopes import teacher_class
from nipo.database.session import db, has_row
from nipo.errors import InaccessibleIdError
from nipo.features.messages.announcements.queries import count_unread_announcements
from nipo.features.messages.announcements.schemas import AnnouncementQuery
from nipo.features.messages.history.queries import HAS_READABLE_MESSAGE, fetch_message_details
from nipo.features.messages.recipients.queries import (
    fetch_party_details,
    find_writable_parties,
    select_parties,
)
from nipo.features.messages.schemas import (
    ConversationDetailResponse,
    ConversationPage,
    ConversationQuery,
    ConversationResponse,
    ConversationSide,
    ExcusableDatesResponse,
    UnreadCountsResponse,
)
from nipo.models import AttendanceDay, Conversation, Member, Message, Pupil, ReadMarker, School
from nipo.rules.enums import MessageSource
from nipo.rules.periods import get_local_date

# The recorded days in which a reply can explain an absence.
EXCUSABLE_DAY_COUNT = 20

_LAST_MESSAGE_ID = (
    select(Message.id)
    .where(Message.conversation_id == Conversation.id)
    .order_by(Message.created_at.desc())
    .limit(1)
    .scalar_subquery()
)


_IS_READ_BY_TEACHER = exists().where(
    ReadMarker.conversation_id == Conversation.id,
    ReadMarker.member_id == Conversation.teacher_member_id,
    ReadMarker.read_until >= Message.created_at,
)
_TEACHES_PUPIL = exists().where(
    Member.id == Conversation.teacher_member_id,
    Pupil.id == Conversation.pupil_id,
    teacher_class.c.user_id == Member.user_id,
    teacher_class.c.class_id == Pupil.class_id,
)
# CASE fixes the order of evaluation: few messages are unread, and only those need the join.
_IS_MISSED_BY_TEACHER = case(
    (_IS_READ_BY_TEACHER.correlate(Conversation, Message), False),
    else_=~_TEACHES_PUPIL.correlate(Conversation),
)


def list_conversations(caller: Caller, query: ConversationQuery) -> ConversationPage:
    statement = select(Conversation.id).where(
        _build_conversation_filter(caller, query), HAS_READABLE_MESSAGE
    )
    if query.pupil_id:
        pupil = get_entity(Pupil, query.pupil_id, school_id=query.school_id)
        statement = statement.where(Conversation.pupil_id == pupil.id)
    if query.unread_only:
        statement = statement.where(exists().where(_build_unread_condition(caller)))
    order_by = [Conversation.last_message_at, Conversation.id]
    rows, next_cursor = fetch_page(statement, query, order_by, descending=True)
    items = _fetch_conversations(caller, [conversation_id for (conversation_id,) in rows])
    return ConversationPage(items=items, next_cursor=next_cursor)


def get_conversation_detail(caller: Caller, conversation_id: UUID) -> ConversationDetailResponse:
    conversation = get_entity(Conversation, conversation_id)
    if not has_row(Message.conversation_id == conversation.id):
        raise InaccessibleIdError(Conversation.__tablename__, conversation.id)
    pupil = get_entity(Pupil, conversation.pupil_id)
    [summary] = _fetch_conversations(caller, [conversation.id])
    details = fetch_party_details(
        caller, pupil, conversation.parent_member_id, conversation.teacher_member_id
    )
    can_excuse = has_pupil_permission(caller, Permission.EXCUSE_ABSENCE, pupil.id)
    return ConversationDetailResponse(
        **dict(summary),
        **dict(details),
        can_write=find_writable_parties(caller, pupil, conversation) is not None,
        excusable_dates=_find_excusable_dates(conversation) if can_excuse else None,
    )


def list_unread_counts(caller: Caller) -> list[UnreadCountsResponse]:
    """Return the counts of each of the caller's members that has something unread."""
    counts = [
        _fetch_unread_counts(caller, member, scope)
        for member in caller.members
        if (scope := find_scope(member.role, Permission.EXCHANGE_MESSAGES))
    ]
    return [item for item in counts if item.message_count or item.announcement_count]


def _fetch_unread_counts(caller: Caller, member: Member, scope: Scope) -> UnreadCountsResponse:
    side = ConversationSide.PARENT if scope is Scope.OWN_CHILDREN else ConversationSide.STAFF
    query = ConversationQuery(school_id=member.school_id, side=side)
    count_messages = select(func.count(Message.id)).where(
        _build_conversation_filter(caller, query), _build_unread_condition(caller)
    )
    return UnreadCountsResponse(
        member_id=member.id,
        message_count=db.session.scalars(count_messages).one(),
        announcement_count=count_unread_announcements(
            caller, AnnouncementQuery(school_id=member.school_id, side=side)
        ),
    )


def _build_side_expression(caller: Caller) -> ColumnElement[str]:
    return case(
        (Conversation.parent_member_id.in_(caller.member_ids), ConversationSide.PARENT.value),
        else_=ConversationSide.STAFF.value,
    )


def _build_conversation_filter(caller: Caller, query: ConversationQuery) -> ColumnElement[bool]:
    return and_(
        caller.build_school_filter(
            Conversation.school_id, query.school_id, Permission.EXCHANGE_MESSAGES
        ),
        _build_side_expression(caller) == query.side.value if query.side else true(),
    )


def _build_unread_condition(caller: Caller) -> ColumnElement[bool]:
    """Match a Conversation's unread messages that a person addressed to the caller.

    An admin is the addressee in a teacher's conversation only once that teacher has lost it.
    """
    is_parent = Conversation.parent_member_id.in_(caller.member_ids)
    is_staff_addressee = or_(
        Conversation.teacher_member_id.is_(None),
        Conversation.teacher_member_id.in_(caller.member_ids),
        _IS_MISSED_BY_TEACHER,
    )
    is_read = exists().where(
        ReadMarker.conversation_id == Message.conversation_id,
        ReadMarker.member_id.in_(caller.member_ids),
        ReadMarker.read_until >= Message.created_at,
    )
    return and_(
        Message.conversation_id == Conversation.id,
        or_(
            and_(is_parent, Message.source == MessageSource.STAFF),
            and_(~is_parent, is_staff_addressee, Message.source == MessageSource.PARENT),
        ),
        ~is_read,
    )


def _fetch_conversations(
    caller: Caller, conversation_ids: Collection[UUID]
) -> list[ConversationResponse]:
    """The unread count and the last message cover only the messages that the caller reads."""
    unread_count = select(func.count(Message.id)).where(_build_unread_condition(caller))
    rows = db.session.execute(
        select(
            Conversation.id,
            unread_count.scalar_subquery().label("unread_count"),
            _LAST_MESSAGE_ID.label("last_message_id"),
        )
        .where(Conversation.id.in_(conversation_ids))
        .order_by(Conversation.last_message_at.desc(), Conversation.id.desc())
    ).all()
    parties = _fetch_parties(caller, conversation_ids)
    messages = fetch_message_details([row.last_message_id for row in rows])
    last_messages = {message.conversation_id: message for message in messages}
    return [
        ConversationResponse.model_validate(
            {
                **parties[row.id],
                "unread_count": row.unread_count,
                "last_message": last_messages[row.id],
            }
        )
        for row in rows
    ]


# A teacher cannot read a parent's member row.
@bypass_row_policies()
def _fetch_parties(caller: Caller, conversation_ids: Collection[UUID]) -> dict[UUID, RowMapping]:
    """Return the fields of PartiesResponse by conversation id."""
    rows = db.session.execute(
        select_parties(
            Conversation.pupil_id, Conversation.parent_member_id, Conversation.teacher_member_id
        )
        .add_columns(Conversation.id, Conversation.teacher_member_id)
        .add_columns(_build_side_expression(caller).label("side"))
        .where(Conversation.id.in_(conversation_ids))
    )
    return {row["id"]: row for row in rows.mappings()}


def _find_excusable_dates(conversation: Conversation) -> ExcusableDatesResponse | None:
    """Return the unexcused part of the last run of absences up to the parent's latest message."""
    reply = db.session.scalar(
        select(Message)
        .filter_by(conversation_id=conversation.id, source=MessageSource.PARENT)
        .order_by(Message.created_at.desc())
        .limit(1)
    )
    if reply is None:
        return None
    timezone = db.session.get_one(School, conversation.school_id).timezone
    days = db.session.scalars(
        select(AttendanceDay)
        .filter_by(pupil_id=conversation.pupil_id)
        .where(AttendanceDay.date <= get_local_date(reply.created_at, timezone))
        .order_by(AttendanceDay.date.desc())
        .limit(EXCUSABLE_DAY_COUNT)
    ).all()
    earlier_days = dropwhile(lambda day: day.absent_count == 0, days)
    absent_days = takewhile(lambda day: day.absent_count > 0, earlier_days)
    dates = [day.date for day in absent_days if day.unexcused_count > 0]
    if not dates:
        return None
    return ExcusableDatesResponse(message_id=reply.id, start_date=dates[-1], end_date=dates[0])
