"""The production server and worker, as child processes on a database of their own."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path

import httpx

from nipo.integrations.clock import read_system_clock
from tests.support.application import (
    application_under_test,
    build_settings,
    create_migrated_app,
    create_temporary_database,
)
from tests.support.network import TIMEOUT_SECONDS

BACKEND_DIRECTORY = Path(__file__).parents[2]


class Deployment:
    def __init__(self, settings, exit_stack):
        self.settings = settings
        self._exit_stack = exit_stack

    def start_server(self, **environment):
        """Start gunicorn, and return its URL once it answers."""
        with socket.create_server(("127.0.0.1", 0)) as listener:
            arguments = ["gunicorn", "--bind", f"fd://{listener.fileno()}"]
            self._start_process(arguments, environment, pass_fds=[listener.fileno()])
            url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        httpx.get(f"{url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
        return url

    def start_worker(self, *arguments, **environment):
        self._start_process(["celery", "-A", "nipo.worker", "worker", *arguments], environment)

    def _start_process(self, arguments, environment, **options):
        variables = {
            name.upper(): "" if value is None else str(value) for name, value in self.settings
        }
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=BACKEND_DIRECTORY,
            env=os.environ | variables | environment,
            start_new_session=True,
            **options,
        )
        self._exit_stack.callback(process.wait)
        self._exit_stack.callback(os.killpg, process.pid, signal.SIGKILL)


@contextmanager
def create_deployment(data_directory, **overrides):
    """Yield a Deployment with no process yet. Factories write to its database, in real time."""
    with create_temporary_database() as database_url, ExitStack() as exit_stack:
        settings = build_settings(data_directory, database_url=database_url, **overrides)
        app = create_migrated_app(settings)
        app.extensions["clock"] = read_system_clock
        application_under_test.set(app)
        yield Deployment(settings, exit_stack)
