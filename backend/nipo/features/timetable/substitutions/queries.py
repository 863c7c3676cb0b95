from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.timetable.queries import (
    SELECT_SLOTS,
    build_recent_date_condition,
    build_slot_response,
)
from nipo.features.timetable.substitutions.schemas import (
    SubstitutionPage,
    SubstitutionQuery,
    SubstitutionResponse,
)
from nipo.models import Member, Substitution, TimetableSlot

_SELECT_SUBSTITUTIONS = select(Substitution, Member.display_name).join(
    Member, Member.id == Substitution.teacher_member_id
)


def get_substitution(substitution_id: UUID) -> SubstitutionResponse:
    row = db.session.execute(_SELECT_SUBSTITUTIONS.where(Substitution.id == substitution_id)).one()
    return _build_responses([row])[0]


def list_substitutions(caller: Caller, query: SubstitutionQuery) -> SubstitutionPage:
    statement = _SELECT_SUBSTITUTIONS.where(
        caller.build_school_filter(
            Substitution.school_id, query.school_id, Permission.READ_SUBSTITUTIONS
        )
    )
    if query.slot_id:
        get_entity(TimetableSlot, query.slot_id, school_id=query.school_id)
        statement = statement.where(Substitution.slot_id == query.slot_id)
    if query.teacher_member_id:
        get_entity(Member, query.teacher_member_id, school_id=query.school_id)
        statement = statement.where(Substitution.teacher_member_id == query.teacher_member_id)
    if member_id := query.involved_member_id:
        get_entity(Member, member_id, school_id=query.school_id)
        own_slot_ids = select(TimetableSlot.id).filter_by(teacher_member_id=member_id)
        statement = statement.where(
            (Substitution.teacher_member_id == member_id) | Substitution.slot_id.in_(own_slot_ids)
        )
    if query.recent:
        statement = statement.where(
            build_recent_date_condition(Substitution.date, Substitution.school_id)
        )

    rows, next_cursor = fetch_page(statement, query, [Substitution.date, Substitution.slot_id])
    return SubstitutionPage(items=_build_responses(rows), next_cursor=next_cursor)


def _build_responses(rows: Sequence[Row[Substitution, str | None]]) -> list[SubstitutionResponse]:
    slot_ids = {substitution.slot_id for substitution, _ in rows}
    slot_rows = db.session.execute(SELECT_SLOTS.where(TimetableSlot.id.in_(slot_ids)))
    slots_by_id = {row.id: build_slot_response(row) for row in slot_rows}
    return [
        SubstitutionResponse.from_entity(
            substitution, teacher_name=teacher_name, slot=slots_by_id[substitution.slot_id]
        )
        for substitution, teacher_name in rows
    ]
