"""The gateway configurations that the repository ships."""

import tomllib

from nipo.integrations.gateway.config import GatewayConfig
from nipo_dev.processes import BACKEND_DIRECTORY


def read_shipped_file(name, replacements):
    text = (BACKEND_DIRECTORY / "gateways" / name).read_text()
    for old_text, new_text in replacements.items():
        assert old_text in text
        text = text.replace(old_text, new_text)
    return text


def read_shipped_config(name, replacements):
    return GatewayConfig.model_validate(tomllib.loads(read_shipped_file(name, replacements)))
