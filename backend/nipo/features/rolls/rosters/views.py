from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.features.rolls.rosters import queries
from nipo.features.rolls.rosters.schemas import ClassRosterResponse, RosterVersionPage
from nipo.schemas.base import SchoolQuery

blueprint = APIBlueprint("rosters", __name__)


@blueprint.get("/classes/<uuid:class_id>/roster")
@blueprint.output(ClassRosterResponse)
def get_class_roster(class_id: UUID) -> ClassRosterResponse:
    return queries.get_class_roster(get_caller(), class_id)


@blueprint.get("/roster-versions")
@blueprint.input(SchoolQuery, location="query")
@blueprint.output(RosterVersionPage)
def list_roster_versions(query_data: SchoolQuery) -> RosterVersionPage:
    """List the roster version of each class in which the caller takes rolls."""
    return queries.list_roster_versions(get_caller(), query_data)
