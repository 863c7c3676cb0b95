from uuid import UUID

from nipo.database.session import insert_entity
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import ClassGroup
from nipo.queries.caller import Caller
from nipo.rules.enums import Role
from nipo.rules.names import build_sort_key
from nipo.schemas.classes import ClassGroupCreate, ClassGroupUpdate
from nipo.services.authorization import authorize_write, load_for_write


def create_class(caller: Caller, request: ClassGroupCreate) -> ClassGroup:
    authorize_write(caller, request.school_id, Role.ADMIN)
    publish_change(request.school_id, Topic.CLASSES)
    return insert_entity(ClassGroup(**request.model_dump(), sort_key=build_sort_key(request.name)))


def update_class(caller: Caller, class_id: UUID, request: ClassGroupUpdate) -> ClassGroup:
    class_group, _ = load_for_write(caller, ClassGroup, class_id, Role.ADMIN)
    request.apply_changes(class_group)
    class_group.sort_key = build_sort_key(class_group.name)
    publish_change(class_group.school_id, Topic.CLASSES)
    return class_group
