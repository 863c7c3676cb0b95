"""Runs `python -m` commands in forks of a process that has already imported the application.

Those imports are most of the start-up time of a server or a worker.
"""

import gc
import multiprocessing
import os
import runpy
import signal
import sys
from contextlib import suppress

from werkzeug.utils import find_modules

from nipo_dev.processes import BACKEND_DIRECTORY

_context = multiprocessing.get_context("forkserver")
_context.set_forkserver_preload(
    [
        "nipo.app",
        *find_modules("nipo.features", recursive=True),
        "nipo.gunicorn_config",
        "nipo.integrations.gateway.notifier",
        "celery.bin.celery",
        "celery.worker",
    ]
)


def fork_module(arguments, environment, log_path, listener=None):
    """Start the module in a process group of its own. listener becomes its --bind argument."""
    process = _context.Process(
        target=_run_module, args=(arguments, environment, log_path, listener)
    )
    process.start()
    return process


def kill_forked_process(process):
    """Send SIGKILL to the process and its children."""
    if process.is_alive():
        # The group does not exist until the process has called setsid().
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.kill()
        process.join()


def _run_module(arguments, environment, log_path, listener):
    gc.freeze()
    os.setsid()
    os.chdir(BACKEND_DIRECTORY)
    os.environ.update({name: str(value) for name, value in environment.items()})
    with log_path.open("a") as log_file:
        for stream in (sys.stdout, sys.stderr):
            os.dup2(log_file.fileno(), stream.fileno())
    sys.argv = [str(argument) for argument in arguments]
    if listener:
        sys.argv += ["--bind", f"fd://{listener.detach()}"]
    runpy.run_module(arguments[0], run_name="__main__", alter_sys=True)
