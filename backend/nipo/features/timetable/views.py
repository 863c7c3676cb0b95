from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.timetable import queries, services
from nipo.features.timetable.schemas import (
    SubjectPage,
    SubjectQuery,
    SubjectUpdate,
    TimetableSlotCreate,
    TimetableSlotPage,
    TimetableSlotQuery,
    TimetableSlotResponse,
    TimetableSlotUpdate,
)

blueprint = APIBlueprint("slots", __name__)


@blueprint.get("/slots")
@blueprint.input(TimetableSlotQuery, location="query")
@blueprint.output(TimetableSlotPage)
def list_slots(query_data: TimetableSlotQuery) -> TimetableSlotPage:
    return queries.list_slots(get_caller(), query_data)


@blueprint.get("/slots/<uuid:slot_id>")
@blueprint.output(TimetableSlotResponse)
def get_slot(slot_id: UUID) -> TimetableSlotResponse:
    """Return a slot, also after it has ended."""
    return queries.get_slot(slot_id)


@blueprint.post("/slots")
@blueprint.input(TimetableSlotCreate)
@blueprint.output(TimetableSlotResponse, status_code=201)
@open_write_transaction()
def create_slot(json_data: TimetableSlotCreate) -> TimetableSlotResponse:
    return queries.get_slot(services.create_slots(get_caller(), json_data).id)


@blueprint.patch("/slots/<uuid:slot_id>")
@blueprint.input(TimetableSlotUpdate)
@blueprint.output(TimetableSlotResponse)
@open_write_transaction()
def update_slot(slot_id: UUID, json_data: TimetableSlotUpdate) -> TimetableSlotResponse:
    """Edit a slot. If it has a past lesson, any change but the room returns its successor."""
    return queries.get_slot(services.update_slot(get_caller(), slot_id, json_data).id)


@blueprint.delete("/slots/<uuid:slot_id>")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def delete_slot(slot_id: UUID) -> str:
    """End a slot today. It keeps its rolls and still accepts dates up to today."""
    services.delete_slot(get_caller(), slot_id)
    return ""


@blueprint.get("/subjects")
@blueprint.input(SubjectQuery, location="query")
@blueprint.output(SubjectPage)
def list_subjects(query_data: SubjectQuery) -> SubjectPage:
    """List the subjects on the current timetable."""
    return queries.list_subjects(get_caller(), query_data)


@blueprint.patch("/subjects")
@blueprint.input(SubjectUpdate)
@blueprint.output({}, status_code=204)
@open_write_transaction()
def rename_subject(json_data: SubjectUpdate) -> str:
    """Correct a subject's spelling in every slot of the school, past lessons included."""
    services.rename_subject(get_caller(), json_data)
    return ""
