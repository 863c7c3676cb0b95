from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.timetable.groups import queries, services
from nipo.features.timetable.groups.schemas import (
    PupilGroupCreate,
    PupilGroupPage,
    PupilGroupQuery,
    PupilGroupResponse,
    PupilGroupUpdate,
)

blueprint = APIBlueprint("pupil_groups", __name__)


@blueprint.get("/pupil-groups")
@blueprint.input(PupilGroupQuery, location="query")
@blueprint.output(PupilGroupPage)
def list_pupil_groups(query_data: PupilGroupQuery) -> PupilGroupPage:
    return queries.list_groups(get_caller(), query_data)


@blueprint.post("/pupil-groups")
@blueprint.input(PupilGroupCreate)
@blueprint.output(PupilGroupResponse, status_code=201)
@open_write_transaction()
def create_pupil_group(json_data: PupilGroupCreate) -> PupilGroupResponse:
    return queries.build_group_responses([services.create_group(get_caller(), json_data)])[0]


@blueprint.patch("/pupil-groups/<uuid:group_id>")
@blueprint.input(PupilGroupUpdate)
@blueprint.output(PupilGroupResponse)
@open_write_transaction()
def update_pupil_group(group_id: UUID, json_data: PupilGroupUpdate) -> PupilGroupResponse:
    """Edit a group. Once it has a roll, a change of pupils applies from today."""
    group = services.update_group(get_caller(), group_id, json_data)
    return queries.build_group_responses([group])[0]


@blueprint.delete("/pupil-groups/<uuid:group_id>")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def delete_pupil_group(group_id: UUID) -> str:
    """Delete a group that has no slot on the timetable. Its past lessons keep their pupils."""
    services.delete_group(get_caller(), group_id)
    return ""
