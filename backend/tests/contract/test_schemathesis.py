"""Sends generated requests to every operation, in process."""

import json
import os
from random import Random

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode, checks
from werkzeug import Response
from werkzeug.middleware.dispatcher import DispatcherMiddleware

from nipo.web.rate_limits import limiter
from tests.contract.route_access import EXPECTED_STATUSES, list_permitted_roles
from tests.support.responses import unchecked_errors

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))
# A generated id would always stop at 403, and a generated date mostly at 422.
REAL_ID_PROBABILITY = 0.95
VALID_VALUE_PROBABILITY = 0.6

# The WSGI transport does not decompress responses.
HEADERS = {"Accept-Encoding": "identity"}
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture(scope="module")
def api_schema(migrated_app, openapi_document):
    document_response = Response(json.dumps(openapi_document), mimetype="application/json")
    wsgi_app = DispatcherMiddleware(migrated_app, {"/openapi.json": document_response})
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    return schemathesis.openapi.from_wsgi("/openapi.json", wsgi_app, config=config)


def insert_sample_values(case, sample, random):
    for fields in (case.path_parameters, case.query, case.body):
        if isinstance(fields, dict):
            for name in sorted(fields.keys() & sample.values.keys()):
                is_id = name.endswith(("_id", "_ids"))
                if random.random() < (REAL_ID_PROBABILITY if is_id else VALID_VALUE_PROBABILITY):
                    fields[name] = sample.values[name]


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
def test_generated_requests_get_documented_responses(api_schema, sample, route):
    method, path = route.split()
    clients = [sample.create_client(role) for role in list_permitted_roles(route)]
    random = Random(route)
    statuses = set()
    operation = api_schema[path][method]

    # Requests change the database, so a failing case cannot be shrunk by repeating it.
    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(strategies.one_of([operation.as_strategy(mode) for mode in GenerationMode]))
    def send_case(case):
        insert_sample_values(case, sample, random)
        limiter.reset()
        response = case.call_and_validate(
            session=random.choice(clients), headers=HEADERS, checks=CHECKS
        )
        statuses.add(response.status_code)

    send_case()
    # CHECKS has compared each error with the OpenAPI document.
    unchecked_errors.clear()

    assert statuses - {401, 403, 404}


def test_valid_reads_match_their_schema_for_every_role(api_schema, operations, sample):
    for route, operation in operations.items():
        method, path = route.split()
        for role in list_permitted_roles(route) if operation.is_read else []:
            response = operation.send_request(sample.create_client(role), sample.values)

            assert api_schema[path][method].is_valid_response(response), (route, role)
