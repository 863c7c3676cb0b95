from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import aliased

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.pagination import fetch_page
from nipo.database.session import db, has_row
from nipo.features.timetable.groups.schemas import (
    PupilGroupPage,
    PupilGroupQuery,
    PupilGroupResponse,
)
from nipo.features.timetable.lessons.queries import (
    build_group_condition,
    build_overlap_condition,
    select_class_pupil_ids,
)
from nipo.models import (
    AttendanceRecord,
    ClassGroup,
    Pupil,
    PupilGroup,
    PupilGroupMember,
    Roll,
    TimetableSlot,
)
from nipo.rules.grouping import group_by_key

# group_id and pupil_id, for each pupil who is in a group and in its class.
_SELECT_CURRENT_MEMBERS = (
    select(PupilGroupMember.group_id, PupilGroupMember.pupil_id)
    .join(PupilGroup, PupilGroup.id == PupilGroupMember.group_id)
    .join(Pupil, Pupil.id == PupilGroupMember.pupil_id)
    .where(
        PupilGroupMember.end_date.is_(None), Pupil.class_id == PupilGroup.class_id, ~Pupil.withdrawn
    )
)


def list_groups(caller: Caller, query: PupilGroupQuery) -> PupilGroupPage:
    statement = select(PupilGroup).where(
        caller.build_school_filter(
            PupilGroup.school_id, query.school_id, Permission.READ_TIMETABLE
        ),
        ~PupilGroup.is_deleted,
    )
    if query.class_id:
        get_entity(ClassGroup, query.class_id, school_id=query.school_id)
        statement = statement.where(PupilGroup.class_id == query.class_id)
    rows, next_cursor = fetch_page(statement, query, [PupilGroup.name, PupilGroup.id])
    items = build_group_responses([row.PupilGroup for row in rows])
    return PupilGroupPage(items=items, next_cursor=next_cursor)


def build_group_responses(groups: Sequence[PupilGroup]) -> list[PupilGroupResponse]:
    group_ids = [group.id for group in groups]
    pupil_ids = fetch_group_pupil_ids(group_ids)
    overlapping_group_ids = fetch_overlapping_group_ids(group_ids)
    return [
        PupilGroupResponse.from_entity(
            group,
            pupil_ids=pupil_ids[group.id],
            overlapping_group_ids=overlapping_group_ids[group.id],
        )
        for group in groups
    ]


def fetch_group_pupil_ids(group_ids: Collection[UUID]) -> defaultdict[UUID, list[UUID]]:
    statement = _SELECT_CURRENT_MEMBERS.where(PupilGroup.id.in_(group_ids))
    return group_by_key(db.session.execute(statement.order_by(Pupil.sort_key, Pupil.id)))


def fetch_overlapping_group_ids(group_ids: Collection[UUID]) -> defaultdict[UUID, list[UUID]]:
    """Return, for each group, the other groups of its class that have a simultaneous slot."""
    other_slot = aliased(TimetableSlot)
    other_group = aliased(PupilGroup)
    statement = (
        select(PupilGroup.id, other_group.id)
        .join_from(PupilGroup, TimetableSlot, TimetableSlot.group_id == PupilGroup.id)
        .join(other_slot, other_slot.class_id == TimetableSlot.class_id)
        .join(other_group, other_group.id == other_slot.group_id)
        .where(
            PupilGroup.id.in_(group_ids),
            other_group.id != PupilGroup.id,
            TimetableSlot.valid_until.is_(None),
            other_slot.valid_until.is_(None),
            build_overlap_condition(other_slot),
        )
        .distinct()
        .order_by(other_group.id)
    )
    return group_by_key(db.session.execute(statement))


def fetch_unavailable_pupils(group_id: UUID) -> dict[UUID, UUID]:
    """Return the id of the overlapping group that holds each pupil, by pupil id."""
    pupil_ids_by_group = fetch_group_pupil_ids(fetch_overlapping_group_ids([group_id])[group_id])
    return {
        pupil_id: other_group_id
        for other_group_id, pupil_ids in pupil_ids_by_group.items()
        for pupil_id in pupil_ids
    }


# A former teacher reads no enrollment of the class.
@bypass_row_policies()
def fetch_group_candidate_ids(group_id: UUID, roll_date: date) -> set[UUID]:
    """Return the pupils who can join the group through its roll: none unless it is empty then."""
    group = get_entity(PupilGroup, group_id)
    class_pupil_ids = select_class_pupil_ids(group.class_id, roll_date)
    group_pupil_ids = class_pupil_ids.where(build_group_condition(group_id, roll_date))
    if db.session.scalar(group_pupil_ids.limit(1)):
        return set()
    statement = class_pupil_ids.except_(_select_simultaneous_pupil_ids(group, roll_date))
    return set(db.session.scalars(statement)) - fetch_unavailable_pupils(group_id).keys()


def _select_simultaneous_pupil_ids(group: PupilGroup, roll_date: date) -> Select[UUID]:
    """Select the pupils whom another group's roll records during a lesson of group on roll_date.

    Their class, their group or that group's slot can have changed since.
    """
    other_slot = aliased(TimetableSlot)
    return (
        select(AttendanceRecord.pupil_id)
        .filter_by(class_id=group.class_id, date=roll_date)
        .join(other_slot, other_slot.id == AttendanceRecord.slot_id)
        .join(TimetableSlot, build_overlap_condition(other_slot))
        .where(
            TimetableSlot.group_id == group.id,
            other_slot.group_id != group.id,
            func.coalesce(TimetableSlot.valid_from, roll_date) <= roll_date,
            func.coalesce(TimetableSlot.valid_until, roll_date) >= roll_date,
        )
    )


def select_intersecting_group_ids(group_id: UUID) -> Select[UUID]:
    """Select the groups that share a pupil with group_id."""
    member = _SELECT_CURRENT_MEMBERS.where(PupilGroup.id == group_id).subquery()
    return select(PupilGroupMember.group_id).where(
        PupilGroupMember.pupil_id.in_(select(member.c.pupil_id)),
        PupilGroupMember.end_date.is_(None),
    )


# A parent's policies hide the other pupils of a group.
@bypass_row_policies()
def list_other_group_ids(pupil: Pupil) -> list[UUID]:
    """Return the groups of the pupil's class that have pupils, and not this one."""
    statement = _SELECT_CURRENT_MEMBERS.where(PupilGroup.class_id == pupil.class_id)
    pupil_ids = group_by_key(db.session.execute(statement))
    return [group_id for group_id in pupil_ids if pupil.id not in pupil_ids[group_id]]


def has_group_roll(group: PupilGroup) -> bool:
    slot_ids = select(TimetableSlot.id).filter_by(group_id=group.id)
    return has_row(
        Roll.school_id == group.school_id,
        Roll.class_id == group.class_id,
        Roll.slot_id.in_(slot_ids),
    )
