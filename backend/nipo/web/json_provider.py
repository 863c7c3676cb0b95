from flask.json.provider import JSONProvider
from pydantic_core import from_json, to_json


class PydanticJsonProvider(JSONProvider):
    def dumps(self, obj: object, **_options: object) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **_options: object) -> object:
        """Raise ValueError for deeply nested JSON, where the json module raises RecursionError."""
        return from_json(s, allow_inf_nan=False)
