from apiflask import APIBlueprint
from flask import request

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.imports.pupils import services as pupil_services
from nipo.features.imports.pupils.preview import services as pupil_preview
from nipo.features.imports.pupils.reading.services import read_pupil_list
from nipo.features.imports.pupils.schemas import PupilImportCreate, PupilImportResponse
from nipo.features.imports.slots import services as slot_services
from nipo.features.imports.slots.preview import services as slot_preview
from nipo.features.imports.slots.schemas import TimetableImportCreate, TimetableImportResponse
from nipo.features.imports.staff import services as staff_services
from nipo.features.imports.staff.schemas import StaffImportCreate, StaffImportResponse
from nipo.integrations.spreadsheets import MAX_FILE_BYTES

_MAX_FORM_BYTES = 512 * 1024

blueprint = APIBlueprint("imports", __name__)


@blueprint.before_request
def increase_request_size_limit() -> None:
    request.max_content_length = MAX_FILE_BYTES + _MAX_FORM_BYTES


@blueprint.post("/pupils/import")
@blueprint.input(PupilImportCreate, location="files")
@blueprint.output(PupilImportResponse)
def import_pupils(files_data: PupilImportCreate) -> PupilImportResponse:
    """Check a CSV or workbook pupil list and, unless dry_run is set, save its valid rows."""
    pupil_list = read_pupil_list(get_caller(), files_data)
    if files_data.dry_run:
        state = pupil_preview.fetch_school_state(pupil_list)
        return pupil_preview.preview_import(pupil_list, state)
    plan = pupil_services.plan_import(pupil_list)
    with open_write_transaction():
        return pupil_services.save_import(get_caller(), files_data, pupil_list, plan)


@blueprint.post("/members/import")
@blueprint.input(StaffImportCreate, location="files")
@blueprint.output(StaffImportResponse)
def import_staff(files_data: StaffImportCreate) -> StaffImportResponse:
    """Check a list of names and phones and, unless dry_run is set, save them as teachers."""
    staff_list = staff_services.read_staff_list(get_caller(), files_data)
    if files_data.dry_run:
        return staff_services.preview_import(staff_list)
    with open_write_transaction():
        return staff_services.save_import(get_caller(), files_data, staff_list)


@blueprint.post("/slots/import")
@blueprint.input(TimetableImportCreate, location="files")
@blueprint.output(TimetableImportResponse)
def import_timetable(files_data: TimetableImportCreate) -> TimetableImportResponse:
    """Check a timetable and, unless dry_run is set, replace that of the classes that it names."""
    file = slot_preview.read_timetable(get_caller(), files_data)
    if files_data.dry_run:
        return slot_preview.preview_import(files_data, file).response
    with open_write_transaction():
        return slot_services.save_import(get_caller(), files_data, file)
