"""HTTP routes. A module of this package exposes its routes as `blueprint`."""

from apiflask import APIFlask
from werkzeug.utils import find_modules, import_string

from nipo.views.authentication import authenticate_request
from nipo.views.errors import register_error_handlers
from nipo.views.json_provider import DepthLimitedJsonProvider
from nipo.views.openapi import configure_openapi


def register_views(app: APIFlask) -> None:
    app.json = DepthLimitedJsonProvider(app)
    configure_openapi(app)
    register_error_handlers(app)
    app.before_request(authenticate_request)
    for module in map(import_string, find_modules(__name__)):
        if hasattr(module, "blueprint"):
            app.register_blueprint(module.blueprint)
