from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.features.schools.schedules import queries
from nipo.features.schools.schedules.schemas import ScheduleQuery, VersionedScheduleResponse

blueprint = APIBlueprint("schedules", __name__)


@blueprint.get("/me/schedule")
@blueprint.input(ScheduleQuery, location="query")
@blueprint.output(VersionedScheduleResponse)
def get_schedule(query_data: ScheduleQuery) -> VersionedScheduleResponse:
    """Get the school's terms and closures, and the calling teacher's slots and substitutions."""
    return queries.get_schedule(get_caller(), query_data)
