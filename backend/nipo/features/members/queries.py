import re
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, exists, func, or_, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.errors import InaccessibleIdError
from nipo.features.members.parent_links.queries import fetch_linked_pupils
from nipo.features.members.schemas import (
    MemberCountsResponse,
    MemberPage,
    MemberQuery,
    MemberResponse,
)
from nipo.features.members.sms_parents.queries import build_unreachable_filter
from nipo.features.notifications.queries import build_channel_expression
from nipo.models import DeletionRequest, Member, ParentLink, Pupil, TimetableSlot, User
from nipo.rules.enums import DeletionRequestState, Role
from nipo.rules.names import build_sort_key

_PHONE_SEARCH = re.compile(r"[+\d\s.()-]+")


_IS_ERASED = exists().where(
    DeletionRequest.member_id == Member.id, DeletionRequest.state == DeletionRequestState.DONE
)
_FIRST_CHILD_SORT_KEY = (
    select(func.coalesce(func.min(Pupil.sort_key), ""))
    .join(ParentLink, ParentLink.pupil_id == Pupil.id)
    .where(ParentLink.parent_member_id == Member.id)
    .scalar_subquery()
)
# Parents without a name follow the others, in the order of their children.
_SORT_KEY = case(
    (Member.display_name.is_not(None), Member.sort_key), else_="~" + _FIRST_CHILD_SORT_KEY
)
_ADMIN_COLUMNS = (
    select(User.email).where(User.id == Member.user_id, Member.active).label("account_email"),
    select(User.phone).where(User.id == Member.user_id, Member.active).label("account_phone"),
    exists().where(DeletionRequest.member_id == Member.id).label("has_deletion_request"),
    select(func.count(TimetableSlot.class_id.distinct()))
    .where(TimetableSlot.teacher_member_id == Member.id, TimetableSlot.valid_until.is_(None))
    .label("class_count"),
)
_PUBLIC_FIELDS = ("id", "school_id", "role", "display_name", "active")
_OWN_FIELDS = (*_PUBLIC_FIELDS, "user_id", "phone", "sms_enabled")


def list_members(caller: Caller, query: MemberQuery) -> MemberPage:
    statement = select(Member).where(
        caller.build_school_filter(Member.school_id, query.school_id, Permission.READ_SCHOOL),
        ~_IS_ERASED,
    )
    if query.role is not None:
        statement = statement.where(Member.role == query.role)
    if query.is_staff is not None:
        statement = statement.where(~Member.is_parent if query.is_staff else Member.is_parent)
    if query.active is not None:
        statement = statement.where(Member.active == query.active)
    if query.pupil_id is not None:
        pupil = get_entity(Pupil, query.pupil_id, school_id=query.school_id)
        statement = statement.where(_build_parent_condition(Pupil.id == pupil.id))
    if query.search:
        statement = statement.where(_build_search_filter(caller, query.school_id, query.search))

    rows, next_cursor = fetch_page(statement, query, [_SORT_KEY, Member.id])
    items = build_member_responses(caller, [member for (member,) in rows])
    return MemberPage(items=items, next_cursor=next_cursor)


def get_member(caller: Caller, member_id: UUID) -> MemberResponse:
    member = db.session.scalar(select(Member).where(Member.id == member_id, ~_IS_ERASED))
    if member is None:
        raise InaccessibleIdError(Member.__tablename__, member_id)
    return build_member_response(caller, member)


def find_user_member(school_id: UUID, user_id: UUID, role: Role) -> Member | None:
    """Return the user's member with role in the school, active or not."""
    return db.session.scalar(
        select(Member).filter_by(school_id=school_id, user_id=user_id, role=role)
    )


# A teacher reads no admin's row, but cases, notes and roll histories name their authors.
@bypass_row_policies()
def fetch_member_names(member_ids: Collection[UUID | None]) -> dict[UUID | None, str | None]:
    statement = select(Member.id, Member.display_name).where(Member.id.in_(member_ids))
    return dict(db.session.execute(statement).all())


def build_member_response(caller: Caller, member: Member) -> MemberResponse:
    return build_member_responses(caller, [member])[0]


def build_member_responses(caller: Caller, members: Sequence[Member]) -> list[MemberResponse]:
    admin_school_ids = caller.list_school_ids(Permission.MANAGE_MEMBERS)
    admin_fields = _fetch_admin_fields(
        [member.id for member in members if member.school_id in admin_school_ids]
    )
    hidden_fields = dict.fromkeys(MemberResponse.model_fields)
    responses = []
    for member in members:
        is_private = member.id not in admin_fields and member.user_id != caller.user.id
        field_names = _PUBLIC_FIELDS if is_private else _OWN_FIELDS
        fields = {name: getattr(member, name) for name in field_names}
        responses.append(
            MemberResponse.model_validate(hidden_fields | fields | admin_fields.get(member.id, {}))
        )
    return responses


@bypass_row_policies()
def _fetch_admin_fields(member_ids: Collection[UUID]) -> dict[UUID, dict[str, object]]:
    pupils = fetch_linked_pupils(member_ids)
    channel = build_channel_expression().label("notification_channel")
    rows = db.session.execute(
        select(Member.id, channel, *_ADMIN_COLUMNS).where(Member.id.in_(member_ids))
    )
    return {row.id: row._asdict() | {"pupils": pupils[row.id]} for row in rows}


def _build_parent_condition(*pupil_conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return Member.id.in_(
        select(ParentLink.parent_member_id)
        .join(Pupil, Pupil.id == ParentLink.pupil_id)
        .where(*pupil_conditions)
    )


def _build_search_filter(
    caller: Caller, school_id: UUID | None, search: str
) -> ColumnElement[bool]:
    if _PHONE_SEARCH.fullmatch(search):
        # E.164 omits the leading zero of a national number.
        digits = re.sub(r"\D", "", search).lstrip("0")
        can_read_phone = Member.school_id.in_(caller.list_school_ids(Permission.MANAGE_MEMBERS))
        return and_(can_read_phone, Member.phone.contains(digits))

    words = build_sort_key(search).split(" ")
    return or_(
        and_(*(Member.sort_key.contains(word, autoescape=True) for word in words)),
        _build_parent_condition(
            caller.build_school_filter(Pupil.school_id, school_id, Permission.READ_SCHOOL),
            *(Pupil.sort_key.contains(word, autoescape=True) for word in words),
        ),
    )


def count_members(caller: Caller, school_id: UUID) -> MemberCountsResponse:
    caller.require_member(school_id, Permission.MANAGE_MEMBERS)
    member_count = select(func.count()).where(Member.school_id == school_id, Member.active)
    unreachable_count = select(func.count(Pupil.id)).where(build_unreachable_filter([school_id]))
    statement = select(
        member_count.where(~Member.is_parent).label("staff_count"),
        member_count.where(Member.is_parent).label("parent_count"),
        unreachable_count.label("unreachable_pupil_count"),
    )
    with bypass_row_policies():
        return MemberCountsResponse.model_validate(db.session.execute(statement).one())
