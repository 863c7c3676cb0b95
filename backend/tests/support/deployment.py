"""The production server and worker, as child processes on a database of their own."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path

import httpx

from nipo.database.session import db
from nipo.integrations.clock import read_system_clock
from tests.support.application import (
    application_under_test,
    build_settings,
    create_migrated_app,
    create_temporary_database,
)
from tests.support.network import TIMEOUT_SECONDS

BACKEND_DIRECTORY = Path(__file__).parents[2]
WORKER_COMMAND = ("celery", "--quiet", "-A", "nipo.worker", "worker")


class Deployment:
    def __init__(self, settings, exit_stack):
        self.settings = settings
        self.log_path = settings.data_directory / "processes.log"
        self._log_file = exit_stack.enter_context(self.log_path.open("a"))
        self._exit_stack = exit_stack

    def start_server(self, **environment):
        """Start gunicorn, and return its URL once it answers."""
        listener, url = self.open_listener()
        with listener:
            self.spawn_server(listener, **environment)
        httpx.get(f"{url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
        return url

    def open_listener(self):
        """Return a listening socket, which can outlive a server, and its URL."""
        listener = self._exit_stack.enter_context(socket.create_server(("127.0.0.1", 0)))
        return listener, f"http://127.0.0.1:{listener.getsockname()[1]}"

    def spawn_server(self, listener, **environment):
        """Start gunicorn on listener, and return its process without waiting."""
        arguments = ["gunicorn", "--bind", f"fd://{listener.fileno()}"]
        return self._start_process(arguments, environment, pass_fds=[listener.fileno()])

    def start_worker(self, *arguments, **environment):
        self._start_process([*WORKER_COMMAND, *arguments], environment)

    def run_command(self, *arguments, **environment):
        """Run a module until it exits, and return its exit status and output."""
        process = self._start_process(arguments, environment, stdout=subprocess.PIPE, text=True)
        output, _ = process.communicate(timeout=TIMEOUT_SECONDS)
        return process.returncode, output

    def _start_process(self, arguments, environment, stdout=None, **options):
        variables = {
            name.upper(): "" if value is None else str(value) for name, value in self.settings
        }
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=BACKEND_DIRECTORY,
            env=os.environ | variables | environment,
            stdout=stdout or self._log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
            **options,
        )
        self._exit_stack.callback(kill_process_group, process)
        return process


def kill_process_group(process):
    if process.returncode is None:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def create_deployment(data_directory, **overrides):
    """Yield a Deployment with no process yet. Factories write to its database, in real time."""
    with create_temporary_database() as database_url, ExitStack() as exit_stack:
        settings = build_settings(data_directory, database_url=database_url, **overrides)
        app = create_migrated_app(settings)
        app.extensions["clock"] = read_system_clock
        application_under_test.set(app)
        with app.app_context():
            exit_stack.callback(db.engine.dispose)
        yield Deployment(settings, exit_stack)
