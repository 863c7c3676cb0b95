from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.rolls.submissions.queries import fetch_submissions, list_submissions
from nipo.features.rolls.submissions.schemas import (
    RollSubmissionBatchUpdate,
    RollSubmissionPage,
    RollSubmissionQuery,
    RollSubmissionResponse,
    RollSubmissionUpdate,
)
from nipo.features.rolls.submissions.services import decide_submission, decide_submissions

blueprint = APIBlueprint("roll_submissions", __name__)


@blueprint.get("/roll-submissions")
@blueprint.input(RollSubmissionQuery, location="query")
@blueprint.output(RollSubmissionPage)
def list_roll_submissions(query_data: RollSubmissionQuery) -> RollSubmissionPage:
    """List submissions, oldest first. `slot_id` with `date` gives a roll's history."""
    return list_submissions(get_caller(), query_data)


@blueprint.patch("/roll-submissions/<uuid:submission_id>")
@blueprint.input(RollSubmissionUpdate)
@blueprint.output(RollSubmissionResponse)
@open_write_transaction()
def update_roll_submission(
    submission_id: UUID, json_data: RollSubmissionUpdate
) -> RollSubmissionResponse:
    decide_submission(get_caller(), submission_id, json_data)
    return fetch_submissions([submission_id])[0]


@blueprint.patch("/roll-submissions")
@blueprint.input(RollSubmissionBatchUpdate)
@blueprint.output(RollSubmissionPage)
@open_write_transaction()
def update_roll_submissions(json_data: RollSubmissionBatchUpdate) -> RollSubmissionPage:
    """Decide several submissions in order of arrival. One already decided is left unchanged."""
    decide_submissions(get_caller(), json_data)
    return RollSubmissionPage(items=fetch_submissions(json_data.submission_ids), next_cursor=None)
