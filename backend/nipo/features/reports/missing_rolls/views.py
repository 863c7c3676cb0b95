from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.features.reports.missing_rolls import queries
from nipo.features.reports.missing_rolls.schemas import (
    MissingRollPage,
    MissingRollQuery,
    MissingRollRangeQuery,
    TeacherMissingRollCountPage,
)

blueprint = APIBlueprint("missing_rolls", __name__)


@blueprint.get("/analysis/missing-rolls")
@blueprint.input(MissingRollQuery, location="query")
@blueprint.output(MissingRollPage)
def list_missing_rolls(query_data: MissingRollQuery) -> MissingRollPage:
    """List the lessons that expect a roll and have none, latest first."""
    return queries.list_missing_rolls(get_caller(), query_data)


@blueprint.get("/analysis/missing-rolls/teachers")
@blueprint.input(MissingRollRangeQuery, location="query")
@blueprint.output(TeacherMissingRollCountPage)
def count_missing_rolls_by_teacher(
    query_data: MissingRollRangeQuery,
) -> TeacherMissingRollCountPage:
    """List the teachers who have missing rolls, highest count first."""
    return queries.count_missing_rolls_by_teacher(get_caller(), query_data)
