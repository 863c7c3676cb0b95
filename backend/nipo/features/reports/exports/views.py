from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, stream_with_context

from nipo.access.caller import get_caller
from nipo.features.reports.district_return import queries as district_return_queries
from nipo.features.reports.exports import queries
from nipo.features.reports.exports.rules import CsvFile
from nipo.features.reports.exports.schemas import (
    AttendanceExportQuery,
    ClassRegisterQuery,
    ClassRegisterResponse,
    ExportQuery,
)
from nipo.features.reports.register import queries as register_queries

blueprint = APIBlueprint("exports", __name__)


@blueprint.get("/exports/attendance")
@blueprint.input(AttendanceExportQuery, location="query")
@blueprint.output(FileSchema, content_type="text/csv")
def export_attendance(query_data: AttendanceExportQuery) -> Response:
    return _build_csv_response(queries.export_attendance(get_caller(), query_data))


@blueprint.get("/exports/schools")
@blueprint.input(ExportQuery, location="query")
@blueprint.output(FileSchema, content_type="text/csv")
def export_district_return(query_data: ExportQuery) -> Response:
    return _build_csv_response(
        district_return_queries.export_district_return(get_caller(), query_data)
    )


@blueprint.get("/classes/<uuid:class_id>/register")
@blueprint.input(ClassRegisterQuery, location="query")
@blueprint.output(ClassRegisterResponse)
def get_class_register(class_id: UUID, query_data: ClassRegisterQuery) -> ClassRegisterResponse:
    return register_queries.get_class_register(get_caller(), class_id, query_data)


def _build_csv_response(csv_file: CsvFile) -> Response:
    return Response(
        stream_with_context(csv_file.chunks),
        mimetype="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{csv_file.name}"'},
    )
