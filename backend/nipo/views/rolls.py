from apiflask import APIBlueprint

from nipo.database.transactions import open_write_transaction
from nipo.queries import rolls as roll_queries
from nipo.schemas.rolls import RollPage, RollQuery, RollUpload, RollUploadResultResponse
from nipo.services import rolls as roll_service
from nipo.views.authentication import get_caller

blueprint = APIBlueprint("rolls", __name__)


@blueprint.put("/rolls")
@blueprint.input(RollUpload)
@blueprint.output(RollUploadResultResponse)
@open_write_transaction()
def submit_roll(json_data: RollUpload) -> RollUploadResultResponse:
    return roll_service.submit_roll(get_caller(), json_data)


@blueprint.get("/rolls")
@blueprint.input(RollQuery, location="query")
@blueprint.output(RollPage)
def list_rolls(query_data: RollQuery) -> RollPage:
    return roll_queries.list_rolls(get_caller(), query_data)
