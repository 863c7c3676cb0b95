from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.rolls import queries, services
from nipo.features.rolls.deletions import services as deletion_services
from nipo.features.rolls.deletions.schemas import RollDeletion
from nipo.features.rolls.schemas import RollPage, RollQuery, RollUpload, RollUploadResultResponse
from nipo.features.rolls.summaries import queries as summary_queries
from nipo.features.rolls.summaries.schemas import (
    ClassRollPage,
    ClassRollQuery,
    RecentRollPage,
    RecentRollQuery,
)
from nipo.integrations.roll_priority import roll_tracker

blueprint = APIBlueprint("rolls", __name__)


@blueprint.put("/rolls")
@blueprint.input(RollUpload)
@blueprint.output(RollUploadResultResponse)
@roll_tracker.track_roll()
@open_write_transaction()
def submit_roll(json_data: RollUpload) -> RollUploadResultResponse:
    return services.submit_roll(get_caller(), json_data)


@blueprint.delete("/rolls")
@blueprint.input(RollDeletion, location="query")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def delete_roll(query_data: RollDeletion) -> str:
    """Delete the lesson's records, if it has any. Its history stays."""
    deletion_services.delete_roll(get_caller(), query_data)
    return ""


@blueprint.get("/rolls")
@blueprint.input(RollQuery, location="query")
@blueprint.output(RollPage)
def list_rolls(query_data: RollQuery) -> RollPage:
    return queries.list_rolls(get_caller(), query_data)


@blueprint.get("/rolls/recent")
@blueprint.input(RecentRollQuery, location="query")
@blueprint.output(RecentRollPage)
def list_recent_rolls(query_data: RecentRollQuery) -> RecentRollPage:
    """List today's rolls, and those of the caller's own slots in the 7 days before."""
    return summary_queries.list_recent_rolls(get_caller(), query_data)


@blueprint.get("/classes/<uuid:class_id>/rolls")
@blueprint.input(ClassRollQuery, location="query")
@blueprint.output(ClassRollPage)
def list_class_rolls(class_id: UUID, query_data: ClassRollQuery) -> ClassRollPage:
    """List the class's rolls on a date, preceded by its last roll before that date."""
    return summary_queries.list_class_rolls(get_caller(), class_id, query_data)
