"""`${name}` placeholders in the string leaves of a JSON value."""

import json
import re
from collections.abc import Callable, Mapping

from pydantic import JsonValue

Variables = Mapping[str, JsonValue]

_PLACEHOLDER = re.compile(r"\$\{([^{}]*)\}")


def list_placeholders(template: object) -> set[str]:
    return set(_PLACEHOLDER.findall(json.dumps(template)))


def render_text(template: str, variables: Variables, escape: Callable[[str], str] = str) -> str:
    """Substitute in one pass, so that a placeholder inside a variable's value stays text."""

    def format_variable(match: re.Match[str]) -> str:
        value = variables[match[1]]
        return escape(value if isinstance(value, str) else json.dumps(value))

    return _PLACEHOLDER.sub(format_variable, template)


def render_fields(templates: Mapping[str, str], variables: Variables) -> dict[str, str]:
    return {name: render_text(template, variables) for name, template in templates.items()}


def render_json(template: JsonValue, variables: Variables) -> JsonValue:
    """A string that is only a placeholder takes the variable's JSON type."""
    if isinstance(template, dict):
        return {key: render_json(value, variables) for key, value in template.items()}
    if isinstance(template, list):
        return [render_json(item, variables) for item in template]
    if not isinstance(template, str):
        return template
    match = _PLACEHOLDER.fullmatch(template)
    return variables[match[1]] if match else render_text(template, variables)
