from uuid import uuid4

import pytest

from tests.contract.route_access import EXPECTED_STATUSES, list_permitted_roles
from tests.contract.sample_school import create_sample_school
from tests.support.responses import FORBIDDEN, get_error

CREATE_ROUTES = [route for route, statuses in EXPECTED_STATUSES.items() if 201 in statuses.values()]


def send_create(operation, sample, resource_id):
    client = sample.create_client(list_permitted_roles(operation.route)[0])
    values = sample.values | {"id": resource_id}
    return operation.send_request(client, values, ["id", "school_id", "display_name"])


@pytest.mark.parametrize("route", CREATE_ROUTES)
def test_repeated_id_returns_the_first_result(operations, sample, route):
    resource_id = str(uuid4())
    first_response = send_create(operations[route], sample, resource_id)

    response = send_create(operations[route], sample, resource_id)

    assert (response.status_code, response.json) == (201, first_response.json)


@pytest.mark.parametrize("route", CREATE_ROUTES)
def test_id_of_another_schools_resource_returns_403(operations, sample, route):
    other_response = send_create(operations[route], create_sample_school(), str(uuid4()))

    response = send_create(operations[route], sample, other_response.json["id"])

    assert get_error(response) == FORBIDDEN
