from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.excuses import queries, services
from nipo.features.excuses.schemas import (
    ExcuseCreate,
    ExcusePage,
    ExcuseQuery,
    ExcuseResponse,
    ExcuseUpdate,
)

blueprint = APIBlueprint("excuses", __name__)


@blueprint.get("/excuses")
@blueprint.input(ExcuseQuery, location="query")
@blueprint.output(ExcusePage)
def list_excuses(query_data: ExcuseQuery) -> ExcusePage:
    return queries.list_excuses(get_caller(), query_data)


@blueprint.post("/excuses")
@blueprint.input(ExcuseCreate)
@blueprint.output(ExcuseResponse, status_code=201)
@open_write_transaction()
def create_excuse(json_data: ExcuseCreate) -> ExcuseResponse:
    excuse = services.create_excuse(get_caller(), json_data)
    return queries.fetch_excuse_details([excuse.id])[0]


@blueprint.patch("/excuses/<uuid:excuse_id>")
@blueprint.input(ExcuseUpdate)
@blueprint.output(ExcuseResponse)
@open_write_transaction()
def update_excuse(excuse_id: UUID, json_data: ExcuseUpdate) -> ExcuseResponse:
    excuse = services.update_excuse(get_caller(), excuse_id, json_data)
    return queries.fetch_excuse_details([excuse.id])[0]
