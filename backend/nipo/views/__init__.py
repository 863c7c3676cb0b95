"""HTTP routes. A module of this package exposes its routes as `blueprint`."""

from http import HTTPStatus

from apiflask import APIFlask
from flask import Response
from werkzeug.utils import find_modules, import_string

from nipo.database.transactions import end_read_transaction
from nipo.views.authentication import authenticate_request
from nipo.views.errors import register_error_handlers
from nipo.views.json_provider import PydanticJsonProvider
from nipo.views.openapi import configure_openapi


def register_views(app: APIFlask) -> None:
    app.json = PydanticJsonProvider(app)
    configure_openapi(app)
    register_error_handlers(app)
    app.before_request(authenticate_request)
    app.after_request(_end_transaction)
    app.after_request(_disable_caching)
    for module in map(import_string, find_modules(__name__)):
        if hasattr(module, "blueprint"):
            app.register_blueprint(module.blueprint)


def _end_transaction(response: Response) -> Response:
    """After an error, the transaction is left to be rolled back. A stream still reads from it."""
    if response.status_code < HTTPStatus.BAD_REQUEST and not response.is_streamed:
        end_read_transaction()
    return response


def _disable_caching(response: Response) -> Response:
    """A phone's HTTP client would otherwise keep pupil data on disk after a sign-out."""
    response.cache_control.no_store = True
    return response
