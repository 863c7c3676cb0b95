from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.messages.announcements import queries, services
from nipo.features.messages.announcements.schemas import (
    AnnouncementCreate,
    AnnouncementPage,
    AnnouncementQuery,
    AnnouncementResponse,
    AnnouncementResultResponse,
)

blueprint = APIBlueprint("announcements", __name__)

_RESULT_SCHEMA = {"$ref": "#/components/schemas/AnnouncementResultResponse"}
_DRY_RUN_RESPONSES: dict[int | str, dict[str, str | dict[str, dict[str, object]]]] = {
    200: {"description": "A dry run.", "content": {"application/json": {"schema": _RESULT_SCHEMA}}}
}


@blueprint.get("/announcements")
@blueprint.input(AnnouncementQuery, location="query")
@blueprint.output(AnnouncementPage)
def list_announcements(query_data: AnnouncementQuery) -> AnnouncementPage:
    return queries.list_announcements(get_caller(), query_data)


@blueprint.post("/announcements")
@blueprint.input(AnnouncementCreate)
@blueprint.output(AnnouncementResultResponse, status_code=201)
@blueprint.doc(responses=_DRY_RUN_RESPONSES)
@open_write_transaction()
def create_announcement(json_data: AnnouncementCreate) -> tuple[AnnouncementResultResponse, int]:
    result = services.create_announcement(get_caller(), json_data)
    return result, HTTPStatus.OK if json_data.dry_run else HTTPStatus.CREATED


@blueprint.get("/announcements/<uuid:announcement_id>")
@blueprint.output(AnnouncementResponse)
def get_announcement(announcement_id: UUID) -> AnnouncementResponse:
    return queries.get_announcement(get_caller(), announcement_id)


@blueprint.put("/announcements/<uuid:announcement_id>/read-marker")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def mark_announcement_read(announcement_id: UUID) -> str:
    services.mark_announcement_read(get_caller(), announcement_id)
    return ""
