from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from nipo.access.authorization import authorize_write, load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity
from nipo.access.permissions import Permission
from nipo.database.session import db, has_row, insert_entity
from nipo.errors import ConflictError
from nipo.features.cases.lifecycle.services import assign_open_cases
from nipo.features.members.supervisors.schemas import SupervisorsUpdate
from nipo.features.pupils.classes.rules import build_class_sort_key
from nipo.features.pupils.classes.schemas import ClassGroupCreate, ClassGroupUpdate
from nipo.features.timetable.lessons.services import record_class_reassignment
from nipo.features.timetable.registers.services import sync_register_slots
from nipo.features.timetable.services import end_class_slots, validate_teacher
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import ClassGroup, ClassSupervisor, Pupil, Roll, School, TimetableSlot
from nipo.rules.names import build_sort_key


def create_class(caller: Caller, payload: ClassGroupCreate) -> ClassGroup:
    admin = authorize_write(caller, payload.school_id, Permission.MANAGE_PUPILS)
    if class_group := find_created_entity(ClassGroup, payload.id, school_id=payload.school_id):
        return class_group
    publish_change(payload.school_id, Topic.CLASSES)
    class_group = ClassGroup(**payload.model_dump(), sort_key=build_class_sort_key(payload.name))
    class_group.level = _resolve_level_spelling(payload.school_id, payload.level)
    reject_duplicate_name(class_group)
    sync_register_slots(admin.school, [insert_entity(class_group)])
    return class_group


def update_class(caller: Caller, class_id: UUID, payload: ClassGroupUpdate) -> None:
    class_group, admin = load_for_write(caller, ClassGroup, class_id, Permission.MANAGE_PUPILS)
    if payload.archived:
        archive_class(admin.school, class_group)
    previous_identity = (class_group.name, class_group.year, class_group.archived)
    payload.apply_changes(class_group, exclude={"level"})
    # An earlier release stored duplicate names, and those classes stay editable.
    if (class_group.name, class_group.year, class_group.archived) != previous_identity:
        reject_duplicate_name(class_group)
    if payload.level:
        _change_level(class_group, payload.level)
    class_group.sort_key = build_class_sort_key(class_group.name)
    if payload.archived is False:
        sync_register_slots(admin.school, [class_group])
    publish_change(class_group.school_id, Topic.CLASSES, Permission.READ_SCHOOL)


def replace_supervisors(caller: Caller, class_id: UUID, payload: SupervisorsUpdate) -> None:
    class_group, _ = load_for_write(caller, ClassGroup, class_id, Permission.MANAGE_MEMBERS)
    class_group.require_active()
    class_key = {"school_id": class_group.school_id, "class_id": class_id}
    previous_member_ids = db.session.scalars(
        delete(ClassSupervisor).filter_by(**class_key).returning(ClassSupervisor.member_id)
    )
    for member_id in set(previous_member_ids).difference(payload.member_ids):
        record_class_reassignment(class_group, member_id)
    for position, member_id in enumerate(dict.fromkeys(payload.member_ids)):
        validate_teacher(member_id, class_group.school_id, field="member_ids")
        insert_entity(ClassSupervisor(**class_key, member_id=member_id, position=position))
    assign_open_cases(Pupil.class_id == class_id)
    publish_change(class_group.school_id, Topic.CLASSES, Permission.READ_SCHOOL)


def archive_class(school: School, class_group: ClassGroup) -> Sequence[TimetableSlot]:
    """Return the slots that this ends."""
    class_group.archived = True
    sync_register_slots(school, [class_group])
    return end_class_slots(school, class_group.id)


def delete_class(caller: Caller, class_id: UUID) -> None:
    class_group, _ = load_for_write(caller, ClassGroup, class_id, Permission.MANAGE_PUPILS)
    has_records = Roll.girls_record_count + Roll.boys_record_count > 0
    if has_row(Roll.school_id == class_group.school_id, Roll.class_id == class_id, has_records):
        raise ConflictError("class_has_records", f"class_id={class_id} has attendance records")
    if has_row(Pupil.class_id == class_id):
        message = f"class_id={class_id} has enrolled or withdrawn pupils"
        raise ConflictError("class_has_pupils", message)
    db.session.delete(class_group)
    publish_change(class_group.school_id, Topic.CLASSES)


def reject_duplicate_name(class_group: ClassGroup) -> None:
    """Raise if two active classes of one year would differ only by letter case or accents."""
    other_names = db.session.scalars(
        select(ClassGroup.name)
        .filter_by(school_id=class_group.school_id, year=class_group.year, archived=False)
        .where(ClassGroup.id != class_group.id)
    ).all()
    if not class_group.archived and build_sort_key(class_group.name) in map(
        build_sort_key, other_names
    ):
        message = f"another active class of year={class_group.year} has this name"
        details = {"name": class_group.name}
        raise ConflictError("class_name_taken", message, field="name", details=details)


def _change_level(class_group: ClassGroup, level: str) -> None:
    """Another spelling of the class's own level corrects every class of that level."""
    if build_sort_key(level) != build_sort_key(class_group.level):
        class_group.level = _resolve_level_spelling(class_group.school_id, level)
        return
    for level_class in _list_level_classes(class_group.school_id, level):
        level_class.level = level


def _resolve_level_spelling(school_id: UUID, level: str) -> str:
    return next((other.level for other in _list_level_classes(school_id, level)), level)


def _list_level_classes(school_id: UUID, level: str) -> list[ClassGroup]:
    classes = db.session.scalars(select(ClassGroup).filter_by(school_id=school_id))
    return [other for other in classes if build_sort_key(other.level) == build_sort_key(level)]
