import re
from uuid import uuid4

import pytest

from nipo.web.rate_limits import limiter
from tests.contract.operations import read_every_route
from tests.contract.route_access import COLUMNS, EXPECTED_STATUSES, ROLES, list_permitted_roles
from tests.contract.sample_school import create_sample_school
from tests.support.factories import create_client, create_member, create_school
from tests.support.responses import CODE_INVALID, FORBIDDEN, get_error
from tests.support.snapshots import delete_all_rows

# The errors in route_access.txt whose code is not "forbidden".
SPECIFIC_ERRORS = {
    "POST /auth/session": CODE_INVALID,
    "PUT /me/address": CODE_INVALID,
    "POST /schools": (403, "school_creation_disabled"),
    "POST /invites/redeem": (409, "already_member"),
    "DELETE /classes/{class_id}": (409, "class_has_records"),
    "DELETE /classes/{class_id}/promotion": (409, "class_not_promoted"),
}


def test_table_lists_every_route(app):
    routes = {
        f"{method} " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if rule.endpoint not in ("static", "invite_page.get_invite_page")
    }

    assert set(EXPECTED_STATUSES) == routes


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
def test_route_returns_the_expected_status_for_each_caller(app, operations, sample_snapshot, route):
    operation = operations[route]
    statuses, errors = {}, set()
    needs_restore = True

    # In reverse, most writes succeed only in the last column and need no second restore.
    for membership, role in reversed(COLUMNS):
        if needs_restore:
            delete_all_rows()
            sample, other_school = sample_snapshot.restore(), create_school()
        if membership == "own_school":
            member = sample.members[role]
        elif membership == "other_school":
            member = create_member(other_school, role)
        else:
            member = create_member(sample.school, role, active=False)
        limiter.reset()
        response = operation.send_request(
            create_client(member.user_id), sample.values, ["school_id", "display_name"]
        )
        statuses[membership, role] = response.status_code
        errors.add(get_error(response))
        needs_restore = response.status_code < 300 and not operation.is_read

    assert statuses == EXPECTED_STATUSES[route]
    assert errors <= {None, FORBIDDEN, SPECIFIC_ERRORS.get(route)}


@pytest.mark.parametrize("role", ROLES)
def test_unfiltered_reads_hold_no_id_of_another_school(operations, sample, role):
    client = sample.create_client(role)
    other_ids = create_sample_school().ids.values()

    routes = [
        route
        for route, text in read_every_route(operations, client, sample.values).items()
        if any(other_id in text for other_id in other_ids)
    ]

    assert routes == []


def test_missing_id_returns_403_in_every_field(operations, sample):
    clients = {role: sample.create_client(role) for role in ROLES}
    errors = {}

    for route, operation in operations.items():
        client = clients[list_permitted_roles(route)[0]]
        for field in operation.id_fields:
            missing_id = [str(uuid4())] if field.endswith("_ids") else str(uuid4())
            values = sample.values | {"role": "parent", field: missing_id}
            errors[route, field] = get_error(operation.send_request(client, values, [field]))

    assert errors == dict.fromkeys(errors, FORBIDDEN)


def test_admin_of_two_schools_gets_403_for_a_request_that_mixes_their_ids(operations, sample):
    other_sample = create_sample_school()
    create_member(other_sample.school, "admin", user_id=sample.members["admin"].user_id)
    client = sample.create_client("admin")
    errors = {}

    for route, operation in operations.items():
        sent_id_fields = operation.id_fields & (operation.required_fields | {"school_id"})
        for field in operation.id_fields:
            if sent_id_fields - {field}:
                values = sample.values | {"role": "parent", field: other_sample.values[field]}
                response = operation.send_request(client, values, ["school_id", field])
                errors[route, field] = get_error(response)

    assert errors == dict.fromkeys(errors, FORBIDDEN)
