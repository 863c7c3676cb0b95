from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.timetable.substitutions import queries, services
from nipo.features.timetable.substitutions.schemas import (
    SubstitutionCreate,
    SubstitutionPage,
    SubstitutionQuery,
    SubstitutionResponse,
)

blueprint = APIBlueprint("substitutions", __name__)


@blueprint.get("/substitutions")
@blueprint.input(SubstitutionQuery, location="query")
@blueprint.output(SubstitutionPage)
def list_substitutions(query_data: SubstitutionQuery) -> SubstitutionPage:
    return queries.list_substitutions(get_caller(), query_data)


@blueprint.post("/substitutions")
@blueprint.input(SubstitutionCreate)
@blueprint.output(SubstitutionResponse, status_code=201)
@open_write_transaction()
def create_substitution(json_data: SubstitutionCreate) -> SubstitutionResponse:
    """Assign a substitute to one lesson, in place of any earlier substitute."""
    substitution = services.assign_substitute(get_caller(), json_data)
    return queries.get_substitution(substitution.id)


@blueprint.delete("/substitutions/<uuid:substitution_id>")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def delete_substitution(substitution_id: UUID) -> str:
    services.delete_substitution(get_caller(), substitution_id)
    return ""
