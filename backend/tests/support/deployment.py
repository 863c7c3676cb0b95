"""The production server and worker, as child processes on a database of their own."""

from contextlib import ExitStack, contextmanager
from uuid import uuid4

import httpx
from kombu import Connection

from nipo.integrations.clock import read_system_clock
from nipo_dev.processes import build_environment, open_listener
from tests.support.forked_processes import fork_module, kill_forked_process
from tests.support.snapshots import reset_app
from tests.support.timeouts import TIMEOUT_SECONDS

WORKER_COMMAND = ("celery", "--quiet", "-A", "nipo.worker", "worker")


class Deployment:
    def __init__(self, settings, exit_stack):
        self.settings = settings
        self.log_path = settings.data_directory / "processes.log"
        self.log_path.write_text("")
        self._exit_stack = exit_stack

    def start_server(self, **variables):
        """Start gunicorn, and return its URL once it responds."""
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
        return self._fork_module(["gunicorn"], variables, self.log_path, listener)

    def start_worker(self, *arguments, **variables):
        return self._fork_module([*WORKER_COMMAND, *arguments], variables, self.log_path)

    def run_command(self, *arguments, **variables):
        """Run a module, and return its exit status and output."""
        output_path = self.settings.data_directory / "command.log"
        output_path.write_text("")
        process = self._fork_module(arguments, variables, output_path)
        process.join(TIMEOUT_SECONDS)
        return process.exitcode, output_path.read_text()

    def _fork_module(self, arguments, variables, log_path, listener=None):
        environment = build_environment(self.settings) | variables
        process = fork_module(arguments, environment, log_path, listener)
        self._exit_stack.callback(kill_forked_process, process)
        return process


@contextmanager
def create_deployment(app, **overrides):
    """Yield a Deployment with no process yet, on app's emptied database and in real time."""
    settings = app.extensions["settings"].model_copy(update=overrides)
    _replace_broker(settings.broker_path)
    reset_app(app, read_system_clock, notifier=None)
    with ExitStack() as exit_stack:
        deployment = Deployment(settings, exit_stack)
        yield deployment
        # pytest shows it when the test has failed.
        print(deployment.log_path.read_text())


def _replace_broker(path):
    """Create an empty queue in advance: Kombu fails when two processes create it at once."""
    # A killed process can leave a rollback journal beside the file.
    for stale_path in path.parent.glob(f"{path.name}*"):
        stale_path.unlink()
    # Kombu creates its tables only at a process's first connection to a URL.
    unique_path = path.with_name(uuid4().hex)
    with Connection(f"sqla+sqlite:///{unique_path}") as connection:
        connection.default_channel.queue_declare("celery")
    unique_path.rename(path)
