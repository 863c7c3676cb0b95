"""Writes the server's OpenAPI document to the path given as the first argument."""

import json
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

from nipo.app import AppDependencies, create_app
from nipo.integrations.clock import read_system_clock
from nipo_dev.local_settings import build_local_settings


def export_openapi(output_path: Path) -> None:
    with TemporaryDirectory() as data_directory:
        settings = build_local_settings(Path(data_directory))
        app = create_app(settings, AppDependencies(clock=read_system_clock, notifier=None))
        output_path.write_text(json.dumps(app.spec, indent=2) + "\n")


if __name__ == "__main__":
    export_openapi(Path(sys.argv[1]))
