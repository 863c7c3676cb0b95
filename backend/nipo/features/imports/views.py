from apiflask import APIBlueprint
from flask import request

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.imports import services
from nipo.features.imports.schemas import PupilImportCreate, PupilImportResponse
from nipo.integrations.spreadsheets import MAX_FILE_BYTES

_MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = APIBlueprint("pupil_imports", __name__)


@blueprint.before_request
def increase_request_size_limit() -> None:
    request.max_content_length = MAX_FILE_BYTES + _MULTIPART_OVERHEAD_BYTES


@blueprint.post("/pupils/import")
@blueprint.input(PupilImportCreate, location="files")
@blueprint.output(PupilImportResponse)
def import_pupils(files_data: PupilImportCreate) -> PupilImportResponse:
    """Check a CSV or workbook pupil list and, unless dry_run is set, save its valid rows."""
    pupil_list = services.read_pupil_list(get_caller(), files_data)
    if files_data.dry_run:
        return services.preview_import(files_data.class_id, pupil_list)
    with open_write_transaction():
        return services.save_import(get_caller(), files_data.class_id, pupil_list)
