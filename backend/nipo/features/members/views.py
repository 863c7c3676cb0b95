from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.members import queries, services
from nipo.features.members.queries import count_members
from nipo.features.members.revocation import queries as revocation_queries
from nipo.features.members.schemas import (
    MemberCountsResponse,
    MemberCreate,
    MemberPage,
    MemberQuery,
    MemberResponse,
    MemberUpdate,
    ParentLinksUpdate,
    RelatedMemberPage,
)
from nipo.schemas.base import SchoolQuery

blueprint = APIBlueprint("members", __name__)


@blueprint.get("/members")
@blueprint.input(MemberQuery, location="query")
@blueprint.output(MemberPage)
def list_members(query_data: MemberQuery) -> MemberPage:
    """List all members for an admin; for other roles, the teachers' names and themselves."""
    return queries.list_members(get_caller(), query_data)


@blueprint.post("/members")
@blueprint.input(MemberCreate)
@blueprint.output(MemberResponse, status_code=201)
@open_write_transaction()
def create_member(json_data: MemberCreate) -> MemberResponse:
    """Create a member without an account."""
    member = services.create_member(get_caller(), json_data)
    return queries.build_member_response(get_caller(), member)


@blueprint.get("/members/counts")
@blueprint.input(SchoolQuery, location="query")
@blueprint.output(MemberCountsResponse)
def get_member_counts(query_data: SchoolQuery) -> MemberCountsResponse:
    """Count the active members, and the pupils for whom an alert would reach no parent."""
    return count_members(get_caller(), query_data.school_id)


@blueprint.get("/members/<uuid:member_id>")
@blueprint.output(MemberResponse)
def get_member(member_id: UUID) -> MemberResponse:
    return queries.get_member(get_caller(), member_id)


@blueprint.get("/members/<uuid:member_id>/related")
@blueprint.output(RelatedMemberPage)
def list_related_members(member_id: UUID) -> RelatedMemberPage:
    """List the account's other roles in the school, and the parents with one of its numbers."""
    return revocation_queries.list_related_members(get_caller(), member_id)


@blueprint.patch("/members/<uuid:member_id>")
@blueprint.input(MemberUpdate)
@blueprint.output(MemberResponse)
@open_write_transaction()
def update_member(member_id: UUID, json_data: MemberUpdate) -> MemberResponse:
    """Update the caller's own profile or, as an admin, any member. Only an admin sets active."""
    member = services.update_member(get_caller(), member_id, json_data)
    return queries.build_member_response(get_caller(), member)


@blueprint.put("/members/<uuid:member_id>/pupils")
@blueprint.input(ParentLinksUpdate)
@blueprint.output(MemberResponse)
@open_write_transaction()
def update_parent_links(member_id: UUID, json_data: ParentLinksUpdate) -> MemberResponse:
    """Replace a parent's linked pupils."""
    member = services.update_parent_links(get_caller(), member_id, json_data)
    return queries.build_member_response(get_caller(), member)
