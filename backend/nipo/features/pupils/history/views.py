from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.features.pupils.history import queries
from nipo.features.pupils.history.schemas import (
    PupilAbsencePage,
    PupilAbsenceQuery,
    PupilAttendanceSummaryResponse,
    PupilCalendarQuery,
    PupilCalendarResponse,
    PupilSummaryQuery,
)

blueprint = APIBlueprint("history", __name__)


@blueprint.get("/pupils/<uuid:pupil_id>/absences")
@blueprint.input(PupilAbsenceQuery, location="query")
@blueprint.output(PupilAbsencePage)
def list_pupil_absences(pupil_id: UUID, query_data: PupilAbsenceQuery) -> PupilAbsencePage:
    return queries.list_pupil_absences(pupil_id, query_data)


@blueprint.get("/pupils/<uuid:pupil_id>/calendar")
@blueprint.input(PupilCalendarQuery, location="query")
@blueprint.output(PupilCalendarResponse)
def get_pupil_calendar(pupil_id: UUID, query_data: PupilCalendarQuery) -> PupilCalendarResponse:
    return queries.get_pupil_calendar(get_caller(), pupil_id, query_data)


@blueprint.get("/pupils/<uuid:pupil_id>/summary")
@blueprint.input(PupilSummaryQuery, location="query")
@blueprint.output(PupilAttendanceSummaryResponse)
def get_pupil_summary(
    pupil_id: UUID, query_data: PupilSummaryQuery
) -> PupilAttendanceSummaryResponse:
    return queries.get_pupil_summary(get_caller(), pupil_id, query_data)
