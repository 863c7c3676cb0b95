from collections.abc import Sequence

from sqlalchemy import select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.members.deletion_requests.rules import calculate_due_date
from nipo.features.members.deletion_requests.schemas import (
    DeletionRequestPage,
    DeletionRequestQuery,
    DeletionRequestResponse,
)
from nipo.features.members.parent_links.queries import fetch_linked_pupils
from nipo.models import DeletionRequest, Member, School


def list_deletion_requests(caller: Caller, query: DeletionRequestQuery) -> DeletionRequestPage:
    statement = select(DeletionRequest).where(
        caller.build_school_filter(
            DeletionRequest.school_id, query.school_id, Permission.MANAGE_MEMBERS
        )
    )
    if query.state is not None:
        statement = statement.where(DeletionRequest.state == query.state)

    order_by = [DeletionRequest.created_at, DeletionRequest.id]
    rows, next_cursor = fetch_page(statement, query, order_by)
    items = build_deletion_request_responses([request for (request,) in rows])
    return DeletionRequestPage(items=items, next_cursor=next_cursor)


def build_deletion_request_responses(
    requests: Sequence[DeletionRequest],
) -> list[DeletionRequestResponse]:
    member_ids = [request.member_id for request in requests]
    # A requester has already lost access to their own member.
    with bypass_row_policies():
        rows = db.session.execute(
            select(Member.id, Member.display_name, Member.role, School.timezone)
            .join(School, School.id == Member.school_id)
            .where(Member.id.in_(member_ids))
        )
        members = {row.id: row for row in rows}
    pupils = fetch_linked_pupils(member_ids)
    return [
        DeletionRequestResponse.from_entity(
            request,
            due_date=calculate_due_date(request.created_at, members[request.member_id].timezone),
            display_name=members[request.member_id].display_name,
            role=members[request.member_id].role,
            pupils=pupils[request.member_id],
        )
        for request in requests
    ]
