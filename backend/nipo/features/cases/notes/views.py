from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.cases.notes import queries, services
from nipo.features.cases.notes.schemas import PupilNoteCreate, PupilNotePage, PupilNoteResponse
from nipo.schemas.base import ListQuery

blueprint = APIBlueprint("notes", __name__)


@blueprint.get("/pupils/<uuid:pupil_id>/notes")
@blueprint.input(ListQuery, location="query")
@blueprint.output(PupilNotePage)
def list_pupil_notes(pupil_id: UUID, query_data: ListQuery) -> PupilNotePage:
    """List the notes that the caller may read, newest first."""
    return queries.list_notes(get_caller(), pupil_id, query_data)


@blueprint.post("/pupils/<uuid:pupil_id>/notes")
@blueprint.input(PupilNoteCreate)
@blueprint.output(PupilNoteResponse, status_code=201)
@open_write_transaction()
def create_pupil_note(pupil_id: UUID, json_data: PupilNoteCreate) -> PupilNoteResponse:
    note = services.create_note(get_caller(), pupil_id, json_data)
    return queries.build_note_responses(get_caller(), [note])[0]


@blueprint.delete("/notes/<uuid:note_id>")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def delete_pupil_note(note_id: UUID) -> str:
    services.delete_note(get_caller(), note_id)
    return ""
