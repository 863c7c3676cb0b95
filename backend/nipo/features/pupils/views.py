from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.members.parent_links.queries import list_siblings
from nipo.features.members.schemas import SiblingPage
from nipo.features.pupils import queries, services
from nipo.features.pupils.deletions import services as deletion_services
from nipo.features.pupils.enrollments.queries import list_conflicting_days
from nipo.features.pupils.enrollments.schemas import ConflictingDayPage, ConflictingRecordQuery
from nipo.features.pupils.schemas import (
    PupilCreate,
    PupilPage,
    PupilQuery,
    PupilResponse,
    PupilUpdate,
    ReenrollmentCreate,
    WithdrawalCreate,
)
from nipo.features.pupils.withdrawals import services as withdrawal_services

blueprint = APIBlueprint("pupils", __name__)


@blueprint.get("/pupils")
@blueprint.input(PupilQuery, location="query")
@blueprint.output(PupilPage)
def list_pupils(query_data: PupilQuery) -> PupilPage:
    return queries.list_pupils(get_caller(), query_data)


@blueprint.get("/pupils/<uuid:pupil_id>")
@blueprint.output(PupilResponse)
def get_pupil(pupil_id: UUID) -> PupilResponse:
    return queries.get_pupil(get_caller(), pupil_id)


@blueprint.get("/pupils/<uuid:pupil_id>/siblings")
@blueprint.output(SiblingPage)
def list_pupil_siblings(pupil_id: UUID) -> SiblingPage:
    """List the school's other pupils who have the same parent_phone."""
    return list_siblings(get_caller(), pupil_id)


@blueprint.get("/pupils/<uuid:pupil_id>/conflicting-records")
@blueprint.input(ConflictingRecordQuery, location="query")
@blueprint.output(ConflictingDayPage)
def list_conflicting_records(
    pupil_id: UUID, query_data: ConflictingRecordQuery
) -> ConflictingDayPage:
    """List by day the records that a move, withdrawal or corrected arrival would contradict."""
    return list_conflicting_days(get_caller(), pupil_id, query_data)


@blueprint.post("/pupils")
@blueprint.input(PupilCreate)
@blueprint.output(PupilResponse, status_code=201)
@open_write_transaction()
def create_pupil(json_data: PupilCreate) -> PupilResponse:
    pupil = services.create_pupil(get_caller(), json_data)
    return queries.get_pupil(get_caller(), pupil.id)


@blueprint.patch("/pupils/<uuid:pupil_id>")
@blueprint.input(PupilUpdate)
@blueprint.output(PupilResponse)
@open_write_transaction()
def update_pupil(pupil_id: UUID, json_data: PupilUpdate) -> PupilResponse:
    services.update_pupil(get_caller(), pupil_id, json_data)
    return queries.get_pupil(get_caller(), pupil_id)


@blueprint.post("/pupils/<uuid:pupil_id>/withdrawal")
@blueprint.input(WithdrawalCreate)
@blueprint.output(PupilResponse)
@open_write_transaction()
def withdraw_pupil(pupil_id: UUID, json_data: WithdrawalCreate) -> PupilResponse:
    withdrawal_services.withdraw_pupil(get_caller(), pupil_id, json_data)
    return queries.get_pupil(get_caller(), pupil_id)


@blueprint.post("/pupils/<uuid:pupil_id>/reenrollment")
@blueprint.input(ReenrollmentCreate)
@blueprint.output(PupilResponse)
@open_write_transaction()
def reenroll_pupil(pupil_id: UUID, json_data: ReenrollmentCreate) -> PupilResponse:
    withdrawal_services.reenroll_pupil(get_caller(), pupil_id, json_data)
    return queries.get_pupil(get_caller(), pupil_id)


@blueprint.delete("/pupils/<uuid:pupil_id>")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def delete_pupil(pupil_id: UUID) -> str:
    deletion_services.delete_pupil(get_caller(), pupil_id)
    return ""
