from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.members.supervisors.schemas import SupervisorsUpdate
from nipo.features.pupils.classes import queries, services
from nipo.features.pupils.classes.schemas import (
    ClassGroupCreate,
    ClassGroupPage,
    ClassGroupQuery,
    ClassGroupUpdate,
    ClassSummaryPage,
    ClassSummaryResponse,
)
from nipo.features.pupils.promotions import services as promotion_services
from nipo.features.pupils.promotions.queries import get_promotion_status
from nipo.features.pupils.promotions.schemas import (
    PromotionCreate,
    PromotionStatusResponse,
    PromotionUndoResponse,
)

blueprint = APIBlueprint("classes", __name__)


@blueprint.get("/classes")
@blueprint.input(ClassGroupQuery, location="query")
@blueprint.output(ClassGroupPage)
def list_classes(query_data: ClassGroupQuery) -> ClassGroupPage:
    return queries.list_classes(get_caller(), query_data)


@blueprint.get("/classes/summaries")
@blueprint.input(ClassGroupQuery, location="query")
@blueprint.output(ClassSummaryPage)
def list_class_summaries(query_data: ClassGroupQuery) -> ClassSummaryPage:
    return queries.list_class_summaries(get_caller(), query_data)


@blueprint.get("/classes/<uuid:class_id>")
@blueprint.output(ClassSummaryResponse)
def get_class(class_id: UUID) -> ClassSummaryResponse:
    return queries.get_class_summary(get_caller(), class_id)


@blueprint.post("/classes")
@blueprint.input(ClassGroupCreate)
@blueprint.output(ClassSummaryResponse, status_code=201)
@open_write_transaction()
def create_class(json_data: ClassGroupCreate) -> ClassSummaryResponse:
    class_group = services.create_class(get_caller(), json_data)
    return queries.get_class_summary(get_caller(), class_group.id)


@blueprint.patch("/classes/<uuid:class_id>")
@blueprint.input(ClassGroupUpdate)
@blueprint.output(ClassSummaryResponse)
@open_write_transaction()
def update_class(class_id: UUID, json_data: ClassGroupUpdate) -> ClassSummaryResponse:
    services.update_class(get_caller(), class_id, json_data)
    return queries.get_class_summary(get_caller(), class_id)


@blueprint.get("/classes/<uuid:class_id>/promotion")
@blueprint.output(PromotionStatusResponse)
def get_promotion(class_id: UUID) -> PromotionStatusResponse:
    return get_promotion_status(get_caller(), class_id)


@blueprint.post("/classes/<uuid:class_id>/promotion")
@blueprint.input(PromotionCreate)
@blueprint.output(ClassSummaryResponse)
@open_write_transaction()
def promote_class(class_id: UUID, json_data: PromotionCreate) -> ClassSummaryResponse:
    """Move or withdraw every pupil for the new school year, and archive the class."""
    promotion_services.promote_class(get_caller(), class_id, json_data)
    return queries.get_class_summary(get_caller(), class_id)


@blueprint.put("/classes/<uuid:class_id>/supervisors")
@blueprint.input(SupervisorsUpdate)
@blueprint.output(ClassSummaryResponse)
@open_write_transaction()
def replace_supervisors(class_id: UUID, json_data: SupervisorsUpdate) -> ClassSummaryResponse:
    services.replace_supervisors(get_caller(), class_id, json_data)
    return queries.get_class_summary(get_caller(), class_id)


@blueprint.delete("/classes/<uuid:class_id>/promotion")
@blueprint.output(PromotionUndoResponse)
@open_write_transaction()
def undo_promotion(class_id: UUID) -> PromotionUndoResponse:
    """Restore the class, its pupils and its slots, unless one of their new classes has a roll."""
    return promotion_services.undo_promotion(get_caller(), class_id)


@blueprint.delete("/classes/<uuid:class_id>")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def delete_class(class_id: UUID) -> str:
    services.delete_class(get_caller(), class_id)
    return ""
