"""Sends a valid request to any operation of the OpenAPI document."""

from dataclasses import dataclass
from io import BytesIO

from tests.support.imports import ANY_IMPORT_FILE
from tests.support.responses import read_text_or_refusal

# Fields whose valid value depends on the route.
_BODY_OVERRIDES = {
    "POST /auth/session": {"code": "000000"},
    "PUT /me/address": {"code": "000000"},
    "POST /lesson-cancellations": {"reason": "exam"},
    "PATCH /deletion-requests/{request_id}": {"state": "done"},
    "PATCH /excuses/{excuse_id}": {"state": "accepted"},
}
# Fields that a request needs although its schema lets it omit them.
_EXTRA_REQUIRED_FIELDS = {
    "/auth/code": {"email"},
    "/auth/session": {"email"},
    "/me/address-code": {"email"},
    "/me/address": {"email"},
    "/pupils/{pupil_id}/notes": {"action"},
    "/messages": {"pupil_id"},
    "/gateway/reports": {"token"},
    "/gateway/inbound": {"token"},
}


@dataclass(frozen=True)
class Operation:
    route: str
    query_fields: set[str]
    body_fields: set[str]
    required_fields: set[str]

    @property
    def is_read(self):
        return self.route.startswith("GET")

    @property
    def id_fields(self):
        """The fields that must name a resource. A roll skips an unknown pupil instead."""
        fields = self.required_fields | self.query_fields | self.body_fields
        id_fields = {name for name in fields if name.endswith(("_id", "_ids"))}
        return id_fields - {"client_id", "socket_id", "present_pupil_ids"}

    def send_request(self, client, values, optional_fields=()):
        """Send the required fields, and those of optional_fields that the operation has."""
        method, path = self.route.split()
        upload = (BytesIO(ANY_IMPORT_FILE), "list.csv")
        values = values | {"file": upload} | _BODY_OVERRIDES.get(self.route, {})
        fields = self.required_fields.union(optional_fields)
        body = {name: values[name] for name in self.body_fields & fields}
        body_argument = "data" if "file" in body else "json"
        return client.open(
            path.format_map(values),
            method=method,
            query_string={name: values[name] for name in self.query_fields & fields},
            buffered=True,
            **{body_argument: body} if self.body_fields else {},
        )


def read_every_route(operations, client, values):
    """Return the text of each read by its route, without any optional filter."""
    return {
        route: read_text_or_refusal(operation.send_request(client, values))
        for route, operation in operations.items()
        if operation.is_read
    }


def map_operations(document):
    """Return each Operation by its route, such as "GET /pupils/{pupil_id}"."""
    operations = [
        _build_operation(f"{method.upper()} {path}", definition, document["components"]["schemas"])
        for path, definitions in document["paths"].items()
        for method, definition in definitions.items()
    ]
    return {operation.route: operation for operation in operations}


def _build_operation(route, definition, schemas):
    parameters = definition["parameters"]
    body = {}
    if "requestBody" in definition:
        [content] = definition["requestBody"]["content"].values()
        body = schemas[content["schema"]["$ref"].rpartition("/")[2]]
    required_parameters = {parameter["name"] for parameter in parameters if parameter["required"]}
    return Operation(
        route,
        query_fields={parameter["name"] for parameter in parameters if parameter["in"] == "query"},
        body_fields=set(body.get("properties", [])),
        required_fields=required_parameters.union(
            body.get("required", []), _EXTRA_REQUIRED_FIELDS.get(route.split()[1], [])
        ),
    )
