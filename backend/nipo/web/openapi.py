"""Adjusts APIFlask's OpenAPI document so that the generated client has plain names."""

import json
import re

from apiflask import APIFlask
from pydantic import TypeAdapter

from nipo.integrations.live_events import Topic
from nipo.schemas.base import ErrorBodyResponse
from nipo.web.authentication import PUBLIC_OPERATIONS

_SCHEMA_REFERENCE = re.compile(r"(?<=#/components/schemas/)[\w.]+")
_ERROR_RESPONSE = {
    "description": "An error; `code` identifies it.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}},
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_OPERATION_ID=True,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"session_token": {"type": "http", "scheme": "bearer"}},
    )

    @app.spec_processor
    def process_document(source_document: object) -> dict[str, object]:
        document = json.loads(
            _SCHEMA_REFERENCE.sub(
                lambda match: _simplify_schema_name(match[0]), json.dumps(source_document)
            )
        )
        document["components"]["schemas"] = _rename_schemas(
            document["components"]["schemas"]
            | {"ErrorBodyResponse": ErrorBodyResponse.model_json_schema()}
            | {"Topic": TypeAdapter(Topic).json_schema()}
        )
        view_names = _map_operation_ids_to_view_names(app)
        for path, operations in document["paths"].items():
            for method, operation in operations.items():
                operation["operationId"] = view_names[operation["operationId"]]
                operation["responses"]["default"] = _ERROR_RESPONSE
                if (method.upper(), path) not in PUBLIC_OPERATIONS:
                    operation["security"] = [{"session_token": []}]
        return dict(document)


def _simplify_schema_name(name: str) -> str:
    """APIFlask names a nested model `Parent.Child`."""
    return name.rpartition(".")[2].removesuffix("Response")


def _rename_schemas(schemas: dict[str, object]) -> dict[str, object]:
    renamed_schemas: dict[str, object] = {}
    for name, schema in schemas.items():
        simple_name = _simplify_schema_name(name)
        if renamed_schemas.setdefault(simple_name, schema) != schema:
            raise ValueError(f"two different models have the OpenAPI name {simple_name!r}")
    return dict(sorted(renamed_schemas.items()))


def _map_operation_ids_to_view_names(app: APIFlask) -> dict[str, str]:
    return {
        f"{method.lower()}_{rule.endpoint.replace('.', '_')}": rule.endpoint.rpartition(".")[2]
        for rule in app.url_map.iter_rules()
        for method in rule.methods or ()
    }
