from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class DepthLimitedJsonProvider(DefaultJSONProvider):
    """Raises ValueError for deeply nested JSON, where the json module raises RecursionError."""

    def loads(self, s: str | bytes, **_options: object) -> object:
        return from_json(s, allow_inf_nan=False)
