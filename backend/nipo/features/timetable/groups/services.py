"""Changes a group without changing the pupils of its past lessons."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import select

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entities, get_entity
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db, has_row, insert_entity
from nipo.errors import ConflictError, InaccessibleIdError, InvalidInputError
from nipo.features.timetable.groups.queries import (
    fetch_group_pupil_ids,
    fetch_unavailable_pupils,
    has_group_roll,
)
from nipo.features.timetable.groups.schemas import PupilGroupCreate, PupilGroupUpdate
from nipo.features.timetable.services import publish_timetable_change
from nipo.integrations.clock import get_today
from nipo.models import ClassGroup, Pupil, PupilGroup, PupilGroupMember, School, TimetableSlot
from nipo.rules.names import build_sort_key
from nipo.rules.periods import ONE_DAY


def create_group(caller: Caller, payload: PupilGroupCreate) -> PupilGroup:
    class_group, admin = load_for_write(
        caller, ClassGroup, payload.class_id, Permission.MANAGE_TIMETABLE
    )
    if group := find_created_entity(PupilGroup, payload.id, school_id=admin.school_id):
        return group
    class_group.require_active()
    group = PupilGroup(**payload.model_dump(exclude={"pupil_ids"}), school_id=admin.school_id)
    _reject_duplicate_name(group)
    insert_entity(group)
    _replace_pupils(admin.school, group, payload.pupil_ids)
    publish_timetable_change(group.school_id, {group.class_id})
    return group


def update_group(caller: Caller, group_id: UUID, payload: PupilGroupUpdate) -> PupilGroup:
    group, admin = load_for_write(caller, PupilGroup, group_id, Permission.MANAGE_TIMETABLE)
    if group.is_deleted:
        raise InaccessibleIdError(PupilGroup.__tablename__, group_id)
    if payload.name:
        group.name = payload.name
        _reject_duplicate_name(group)
    if payload.pupil_ids is not None:
        _replace_pupils(admin.school, group, payload.pupil_ids)
    publish_timetable_change(group.school_id, {group.class_id})
    return group


def delete_group(caller: Caller, group_id: UUID) -> None:
    group, _ = load_for_write(caller, PupilGroup, group_id, Permission.MANAGE_TIMETABLE)
    if has_row(TimetableSlot.group_id == group_id, TimetableSlot.valid_until.is_(None)):
        raise ConflictError("group_has_slots", f"group_id={group_id} has a slot on the timetable")
    group.is_deleted = True
    publish_timetable_change(group.school_id, {group.class_id})


# The author can be a teacher, who has no other write access to a group.
@bypass_row_policies()
def fill_empty_group(group_id: UUID, roll_date: date, pupil_ids: set[UUID]) -> None:
    """Call it before the roll is saved. pupil_ids are among fetch_group_candidate_ids."""
    group = get_entity(PupilGroup, group_id)
    # A group that has been filled since roll_date keeps its current pupils.
    end_date = roll_date + ONE_DAY if fetch_group_pupil_ids([group_id]) else None
    _add_members(group, pupil_ids, roll_date if has_group_roll(group) else None, end_date)
    publish_timetable_change(group.school_id, {group.class_id})


def _replace_pupils(school: School, group: PupilGroup, pupil_ids: Collection[UUID]) -> None:
    """The change applies from today, or to every date while the group has no roll."""
    _validate_pupils(group, pupil_ids)
    change_date = get_today(school.timezone) if has_group_roll(group) else None
    members = db.session.scalars(
        select(PupilGroupMember).filter_by(group_id=group.id, end_date=None)
    ).all()
    # A pupil on leave is not listed in the group, and returns to it.
    withdrawn_ids = select(Pupil.id).filter_by(class_id=group.class_id, withdrawn=True)
    retained_pupil_ids = {*pupil_ids, *db.session.scalars(withdrawn_ids)}
    for member in members:
        if member.pupil_id in retained_pupil_ids:
            continue
        if change_date in (None, member.start_date):
            db.session.delete(member)
        else:
            member.end_date = change_date
    _add_members(group, set(pupil_ids) - {member.pupil_id for member in members}, change_date)


def _add_members(
    group: PupilGroup, pupil_ids: set[UUID], start_date: date | None, end_date: date | None = None
) -> None:
    db.session.add_all(
        PupilGroupMember(
            school_id=group.school_id,
            group_id=group.id,
            pupil_id=pupil_id,
            start_date=start_date,
            end_date=end_date,
        )
        for pupil_id in pupil_ids
    )


def _validate_pupils(group: PupilGroup, pupil_ids: Collection[UUID]) -> None:
    unavailable_pupils = fetch_unavailable_pupils(group.id)
    for pupil in get_entities(Pupil, pupil_ids, school_id=group.school_id):
        details = {"first_name": pupil.first_name, "last_name": pupil.last_name}
        if pupil.class_id != group.class_id:
            message = f"pupil_id={pupil.id} is not in class_id={group.class_id}"
            raise InvalidInputError(
                "pupil_not_in_class", message, field="pupil_ids", details=details
            )
        if other_group_id := unavailable_pupils.get(pupil.id):
            message = f"pupil_id={pupil.id} has a simultaneous slot in group_id={other_group_id}"
            details["group_name"] = get_entity(PupilGroup, other_group_id).name
            raise InvalidInputError("group_overlap", message, field="pupil_ids", details=details)


def _reject_duplicate_name(group: PupilGroup) -> None:
    other_names = db.session.scalars(
        select(PupilGroup.name)
        .filter_by(class_id=group.class_id, is_deleted=False)
        .where(PupilGroup.id != group.id)
    ).all()
    if build_sort_key(group.name) in map(build_sort_key, other_names):
        message = f"another group of class_id={group.class_id} has this name"
        raise ConflictError("group_name_taken", message, field="name")
