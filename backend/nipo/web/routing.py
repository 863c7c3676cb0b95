"""Registers the request hooks, and the `blueprint` of each feature's views module."""

from http import HTTPStatus

from apiflask import APIFlask
from flask import Response, request
from werkzeug.utils import find_modules, import_string

from nipo.database.transactions import end_read_transaction
from nipo.features.operations.server_info.rules import validate_client_version
from nipo.integrations.roll_priority import MAX_START_DELAY_SECONDS, roll_tracker
from nipo.web.authentication import authenticate_request
from nipo.web.error_handlers import register_error_handlers
from nipo.web.json_provider import PydanticJsonProvider
from nipo.web.openapi import configure_openapi

_BULK_BLUEPRINT_NAMES = frozenset({"analysis", "exports", "imports", "missing_rolls"})


def register_views(app: APIFlask) -> None:
    app.json = PydanticJsonProvider(app)
    configure_openapi(app)
    register_error_handlers(app)
    app.before_request(_validate_api_version)
    app.before_request(_delay_bulk_request)
    app.before_request(authenticate_request)
    app.after_request(_end_transaction)
    app.after_request(_disable_caching)
    module_names = find_modules("nipo.features", recursive=True)
    blueprints = [
        import_string(f"{name}.blueprint") for name in module_names if name.endswith(".views")
    ]
    for blueprint in sorted(blueprints, key=lambda blueprint: blueprint.name):
        app.register_blueprint(blueprint)


def _validate_api_version() -> None:
    """A client of version 1 sends no header."""
    validate_client_version(request.headers.get("Nipo-API", default=1, type=int))


def _delay_bulk_request() -> None:
    """Runs before authentication, which takes a database connection."""
    if request.blueprint in _BULK_BLUEPRINT_NAMES:
        roll_tracker.wait_for_rolls(MAX_START_DELAY_SECONDS)


def _end_transaction(response: Response) -> Response:
    """After an error, the transaction is left to be rolled back. A stream still reads from it."""
    if response.status_code < HTTPStatus.BAD_REQUEST and not response.is_streamed:
        end_read_transaction()
    return response


def _disable_caching(response: Response) -> Response:
    """A phone's HTTP client would otherwise keep pupil data on disk after a sign-out."""
    response.cache_control.no_store = True
    return response
