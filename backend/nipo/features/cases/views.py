from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.cases import queries, services
from nipo.features.cases.schemas import (
    CaseCountsResponse,
    CaseCreate,
    CasePage,
    CaseQuery,
    CaseResponse,
    CaseUpdate,
)
from nipo.features.cases.timeline.queries import get_timeline
from nipo.features.cases.timeline.schemas import PupilTimelineResponse
from nipo.schemas.base import SchoolQuery

blueprint = APIBlueprint("cases", __name__)


@blueprint.get("/cases")
@blueprint.input(CaseQuery, location="query")
@blueprint.output(CasePage)
def list_cases(query_data: CaseQuery) -> CasePage:
    """List cases, newest first. GET /analysis/follow-up-priority ranks their pupils."""
    return queries.list_cases(get_caller(), query_data)


@blueprint.get("/cases/counts")
@blueprint.input(SchoolQuery, location="query")
@blueprint.output(CaseCountsResponse)
def get_case_counts(query_data: SchoolQuery) -> CaseCountsResponse:
    return queries.count_cases(get_caller(), query_data.school_id)


@blueprint.post("/cases")
@blueprint.input(CaseCreate)
@blueprint.output(CaseResponse, status_code=201)
@open_write_transaction()
def create_case(json_data: CaseCreate) -> CaseResponse:
    """Open a case or report a concern. If the pupil has an open case, the note joins it."""
    return queries.build_case_responses([services.create_case(get_caller(), json_data)])[0]


@blueprint.patch("/cases/<uuid:case_id>")
@blueprint.input(CaseUpdate)
@blueprint.output(CaseResponse)
@open_write_transaction()
def update_case(case_id: UUID, json_data: CaseUpdate) -> CaseResponse:
    case = services.update_case(get_caller(), case_id, json_data)
    return queries.build_case_responses([case])[0]


@blueprint.get("/pupils/<uuid:pupil_id>/timeline")
@blueprint.output(PupilTimelineResponse)
def get_pupil_timeline(pupil_id: UUID) -> PupilTimelineResponse:
    """Return the pupil's whole follow-up in one response, which the app stores for offline use."""
    return get_timeline(get_caller(), pupil_id)
