from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.imports.undo import queries, services
from nipo.features.imports.undo.schemas import ImportUndoResponse, UndoableImportPage

blueprint = APIBlueprint("pupil_imports", __name__)


@blueprint.get("/schools/<uuid:school_id>/pupil-imports")
@blueprint.output(UndoableImportPage)
def list_undoable_imports(school_id: UUID) -> UndoableImportPage:
    """List those of the five latest pupil imports that an undo would change."""
    return queries.list_undoable_imports(get_caller(), school_id)


@blueprint.delete("/schools/<uuid:school_id>/pupil-imports/<uuid:import_id>")
@blueprint.output(ImportUndoResponse)
@open_write_transaction()
def undo_import(school_id: UUID, import_id: UUID) -> ImportUndoResponse:
    """Delete the pupils whom the import created, except those who have a history.

    A history is an attendance record, an excuse, a note, a case or a conversation.
    """
    return services.undo_import(get_caller(), school_id, import_id)
