from uuid import UUID

from apiflask import APIBlueprint

from nipo.database.transactions import open_write_transaction
from nipo.queries import classes as class_queries
from nipo.schemas.classes import (
    ClassGroupCreate,
    ClassGroupPage,
    ClassGroupQuery,
    ClassGroupResponse,
    ClassGroupUpdate,
)
from nipo.services import classes as class_service
from nipo.views.authentication import get_caller

blueprint = APIBlueprint("classes", __name__)


@blueprint.get("/classes")
@blueprint.input(ClassGroupQuery, location="query")
@blueprint.output(ClassGroupPage)
def list_classes(query_data: ClassGroupQuery) -> ClassGroupPage:
    return class_queries.list_classes(get_caller(), query_data)


@blueprint.post("/classes")
@blueprint.input(ClassGroupCreate)
@blueprint.output(ClassGroupResponse, status_code=201)
@open_write_transaction()
def create_class(json_data: ClassGroupCreate) -> ClassGroupResponse:
    return ClassGroupResponse.model_validate(class_service.create_class(get_caller(), json_data))


@blueprint.patch("/classes/<uuid:class_id>")
@blueprint.input(ClassGroupUpdate)
@blueprint.output(ClassGroupResponse)
@open_write_transaction()
def update_class(class_id: UUID, json_data: ClassGroupUpdate) -> ClassGroupResponse:
    class_group = class_service.update_class(get_caller(), class_id, json_data)
    return ClassGroupResponse.model_validate(class_group)
