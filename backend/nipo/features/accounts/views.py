from datetime import UTC, timedelta

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.accounts import services
from nipo.features.accounts.schemas import (
    AccountResponse,
    AccountUpdate,
    MembershipResponse,
    PushTokenUpdate,
    UtcOffsetResponse,
)
from nipo.features.members.deletion_requests.services import request_account_deletion
from nipo.features.members.parent_links.queries import fetch_linked_pupils
from nipo.features.members.supervisors.queries import fetch_supervised_class_ids
from nipo.features.messages.queries import list_unread_counts
from nipo.features.schools.services import can_create_school
from nipo.integrations.clock import get_local_now
from nipo.models import User

blueprint = APIBlueprint("accounts", __name__)


@blueprint.get("/me")
@blueprint.output(AccountResponse)
def get_account() -> AccountResponse:
    """Get the signed-in user and their active memberships."""
    return _build_account_response(get_caller().user)


@blueprint.patch("/me")
@blueprint.input(AccountUpdate)
@blueprint.output(AccountResponse)
@open_write_transaction()
def update_account(json_data: AccountUpdate) -> AccountResponse:
    return _build_account_response(services.update_account(get_caller(), json_data))


@blueprint.delete("/me")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def delete_account() -> str:
    """Open a deletion request for each membership, revoked ones included.

    The account is deleted when the last request is finished, or at once if it has no membership.
    """
    request_account_deletion(get_caller())
    return ""


@blueprint.put("/me/push-token")
@blueprint.input(PushTokenUpdate)
@blueprint.output({}, status_code=204)
@open_write_transaction()
def set_push_token(json_data: PushTokenUpdate) -> str:
    """Register this session's push token and remove it from any other session. null clears it."""
    services.set_push_token(get_caller(), json_data)
    return ""


def _build_utc_offset(timezone: str) -> UtcOffsetResponse:
    # A fixed time keeps the response the same all day.
    noon = get_local_now(timezone).replace(hour=12, minute=0, second=0, microsecond=0)
    offset = noon.replace(tzinfo=UTC) - noon
    return UtcOffsetResponse(minutes=offset // timedelta(minutes=1), instant=noon.astimezone(UTC))


def _build_account_response(user: User) -> AccountResponse:
    memberships = [MembershipResponse.model_validate(member) for member in get_caller().members]
    supervised_class_ids = fetch_supervised_class_ids(get_caller())
    children = fetch_linked_pupils([membership.id for membership in memberships])
    for membership in memberships:
        membership.utc_offset = _build_utc_offset(membership.school.timezone)
        membership.child_ids = [child.id for child in children[membership.id]]
        membership.supervised_class_ids = supervised_class_ids[membership.id]
    return AccountResponse(
        id=user.id,
        email=user.email,
        phone=user.phone,
        language=user.language or get_caller().language,
        has_push_token=get_caller().session.push_token is not None,
        can_create_school=can_create_school(user),
        memberships=memberships,
        unread_counts=list_unread_counts(get_caller()),
    )
