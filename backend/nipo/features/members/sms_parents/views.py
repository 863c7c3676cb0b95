from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.members.sms_parents import queries, services
from nipo.features.members.sms_parents.schemas import (
    SmsParentPreviewResponse,
    SmsParentScope,
    SmsParentsCreate,
    SmsParentsResultResponse,
    UnreachablePupilPage,
    UnreachablePupilQuery,
)

blueprint = APIBlueprint("sms_parents", __name__)


@blueprint.get("/unreachable-pupils")
@blueprint.input(UnreachablePupilQuery, location="query")
@blueprint.output(UnreachablePupilPage)
def list_unreachable_pupils(query_data: UnreachablePupilQuery) -> UnreachablePupilPage:
    """List the enrolled pupils for whom an alert would reach no parent."""
    return queries.list_unreachable_pupils(get_caller(), query_data)


@blueprint.get("/sms-parents/preview")
@blueprint.input(SmsParentScope, location="query")
@blueprint.output(SmsParentPreviewResponse)
def preview_sms_parents(query_data: SmsParentScope) -> SmsParentPreviewResponse:
    """Count the pupils that POST /sms-parents would link, and list the phones to confirm."""
    return queries.preview_sms_parents(get_caller(), query_data)


@blueprint.post("/sms-parents")
@blueprint.input(SmsParentsCreate)
@blueprint.output(SmsParentsResultResponse)
@open_write_transaction()
def create_sms_parents(json_data: SmsParentsCreate) -> SmsParentsResultResponse:
    """Create parents without an account from the pupils' parent_phone, and link them."""
    pupil_count = services.create_sms_parents(get_caller(), json_data)
    return SmsParentsResultResponse(linked_pupil_count=pupil_count)
