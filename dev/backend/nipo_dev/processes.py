"""Starts the production entry points as child processes, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import IO

from nipo.settings import Settings

BACKEND_DIRECTORY = Path(__file__).resolve().parents[3] / "backend"


def build_environment(settings: Settings) -> dict[str, str]:
    """Return this process's environment, with the variables that select settings."""
    variables = {name.upper(): "" if value is None else str(value) for name, value in settings}
    return os.environ | variables


def open_listener() -> tuple[socket.socket, str]:
    """Return a listening loopback socket, which can outlive a server, and its URL."""
    listener = socket.create_server(("127.0.0.1", 0))
    # Gunicorn sets this too, but after the first connection has been queued. Without it, each
    # response on that connection waits 40 ms for a delayed acknowledgment.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener, f"http://127.0.0.1:{listener.getsockname()[1]}"


def spawn_module(
    arguments: Sequence[str],
    environment: Mapping[str, str],
    output: IO[str] | int,
    inherited_descriptors: Sequence[int] = (),
) -> subprocess.Popen[str]:
    """Start `python -m` with arguments, in a process group of its own."""
    return subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=BACKEND_DIRECTORY,
        env=environment,
        stdout=output,
        stderr=subprocess.STDOUT,
        text=True,
        pass_fds=inherited_descriptors,
        start_new_session=True,
    )


def spawn_gunicorn(
    listener: socket.socket, environment: Mapping[str, str], output: IO[str]
) -> subprocess.Popen[str]:
    descriptor = listener.fileno()
    arguments = ["gunicorn", "--bind", f"fd://{descriptor}"]
    return spawn_module(arguments, environment, output, [descriptor])


def kill_process_group(process: subprocess.Popen[str]) -> None:
    if process.returncode is None:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()
