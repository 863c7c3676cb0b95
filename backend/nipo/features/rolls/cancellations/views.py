from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.rolls.cancellations.queries import list_cancelled_lessons
from nipo.features.rolls.cancellations.schemas import (
    CancelledLessonPage,
    LessonCancellationCreate,
    LessonCancellationQuery,
    LessonCancellationResponse,
)
from nipo.features.rolls.cancellations.services import cancel_lesson, restore_lesson

blueprint = APIBlueprint("lesson_cancellations", __name__)


@blueprint.get("/lesson-cancellations")
@blueprint.input(LessonCancellationQuery, location="query")
@blueprint.output(CancelledLessonPage)
def list_lesson_cancellations(query_data: LessonCancellationQuery) -> CancelledLessonPage:
    """List the lessons that were not held, latest first, and count them by reason."""
    return list_cancelled_lessons(get_caller(), query_data)


@blueprint.post("/lesson-cancellations")
@blueprint.input(LessonCancellationCreate)
@blueprint.output(LessonCancellationResponse, status_code=201)
@open_write_transaction()
def create_lesson_cancellation(json_data: LessonCancellationCreate) -> LessonCancellationResponse:
    """Mark a past or future lesson as not held, or change its reason. Its roll is deleted."""
    return LessonCancellationResponse.model_validate(cancel_lesson(get_caller(), json_data))


@blueprint.delete("/lesson-cancellations/<uuid:cancellation_id>")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def delete_lesson_cancellation(cancellation_id: UUID) -> str:
    """Restore the roll that the cancellation deleted, or expect one again."""
    restore_lesson(get_caller(), cancellation_id)
    return ""
