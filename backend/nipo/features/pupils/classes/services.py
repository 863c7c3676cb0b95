from uuid import UUID

from sqlalchemy import exists, select

from nipo.access.authorization import authorize_write, load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity
from nipo.access.permissions import Permission
from nipo.database.session import db, insert_entity
from nipo.errors import ConflictError
from nipo.features.pupils.classes.rules import build_class_sort_key
from nipo.features.pupils.classes.schemas import ClassGroupCreate, ClassGroupUpdate
from nipo.features.timetable.services import end_class_slots
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import ClassGroup, Pupil, Roll, School


def create_class(caller: Caller, payload: ClassGroupCreate) -> ClassGroup:
    authorize_write(caller, payload.school_id, Permission.MANAGE_PUPILS)
    if class_group := find_created_entity(ClassGroup, payload.id, school_id=payload.school_id):
        return class_group
    publish_change(payload.school_id, Topic.CLASSES)
    sort_key = build_class_sort_key(payload.name)
    return insert_entity(ClassGroup(**payload.model_dump(), sort_key=sort_key))


def update_class(caller: Caller, class_id: UUID, payload: ClassGroupUpdate) -> None:
    class_group, admin = load_for_write(caller, ClassGroup, class_id, Permission.MANAGE_PUPILS)
    if payload.archived:
        archive_class(admin.school, class_group)
    payload.apply_changes(class_group)
    class_group.sort_key = build_class_sort_key(class_group.name)
    publish_change(class_group.school_id, Topic.CLASSES, Permission.READ_SCHOOL)


def archive_class(school: School, class_group: ClassGroup) -> None:
    class_group.archived = True
    end_class_slots(school, class_group.id)


def delete_class(caller: Caller, class_id: UUID) -> None:
    class_group, _ = load_for_write(caller, ClassGroup, class_id, Permission.MANAGE_PUPILS)
    has_records = exists().where(
        Roll.school_id == class_group.school_id,
        Roll.class_id == class_id,
        Roll.girls_record_count + Roll.boys_record_count > 0,
    )
    if db.session.scalar(select(has_records)):
        raise ConflictError("class_has_records", f"class_id={class_id} has attendance records")
    if db.session.scalar(select(exists().where(Pupil.class_id == class_id))):
        message = f"class_id={class_id} has enrolled or withdrawn pupils"
        raise ConflictError("class_has_pupils", message)
    db.session.delete(class_group)
    publish_change(class_group.school_id, Topic.CLASSES)
