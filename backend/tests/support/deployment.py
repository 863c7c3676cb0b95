"""The production server and worker, as child processes on a database of their own."""

import subprocess
from contextlib import ExitStack, contextmanager

import httpx

from nipo.database.session import db
from nipo.integrations.clock import read_system_clock
from nipo_dev.local_settings import build_local_settings
from nipo_dev.processes import (
    build_environment,
    kill_process_group,
    open_listener,
    spawn_gunicorn,
    spawn_module,
)
from tests.support.application import (
    application_under_test,
    create_migrated_app,
    create_temporary_database,
)
from tests.support.timeouts import TIMEOUT_SECONDS

WORKER_COMMAND = ("celery", "--quiet", "-A", "nipo.worker", "worker")


class Deployment:
    def __init__(self, settings, exit_stack):
        self.settings = settings
        self.log_path = settings.data_directory / "processes.log"
        self._log_file = exit_stack.enter_context(self.log_path.open("a"))
        self._exit_stack = exit_stack

    def start_server(self, **variables):
        """Start gunicorn, and return its URL once it answers."""
        listener, url = self.open_listener()
        with listener:
            self.spawn_server(listener, **variables)
        httpx.get(f"{url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
        return url

    def open_listener(self):
        listener, url = open_listener()
        return self._exit_stack.enter_context(listener), url

    def spawn_server(self, listener, **variables):
        """Start gunicorn on listener, and return its process without waiting."""
        environment = build_environment(self.settings) | variables
        return self._register_process(spawn_gunicorn(listener, environment, self._log_file))

    def start_worker(self, *arguments, **variables):
        self._spawn_module([*WORKER_COMMAND, *arguments], variables, self._log_file)

    def run_command(self, *arguments, **variables):
        """Run a module until it exits, and return its exit status and output."""
        process = self._spawn_module(arguments, variables, subprocess.PIPE)
        output, _ = process.communicate(timeout=TIMEOUT_SECONDS)
        return process.returncode, output

    def _spawn_module(self, arguments, variables, output):
        environment = build_environment(self.settings) | variables
        return self._register_process(spawn_module(arguments, environment, output))

    def _register_process(self, process):
        self._exit_stack.callback(kill_process_group, process)
        return process


@contextmanager
def create_deployment(data_directory, **overrides):
    """Yield a Deployment with no process yet. Factories write to its database, in real time."""
    with create_temporary_database() as database_url, ExitStack() as exit_stack:
        settings = build_local_settings(data_directory, database_url=database_url, **overrides)
        app = create_migrated_app(settings)
        app.extensions["clock"] = read_system_clock
        application_under_test.set(app)
        with app.app_context():
            exit_stack.callback(db.engine.dispose)
        yield Deployment(settings, exit_stack)
