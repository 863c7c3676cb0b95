import json
import subprocess
import sys

import pytest

# configure_logging changes process-wide state, so each case runs in a child process.
SCRIPT_PREFIX = """
import logging, sys, threading, warnings
from nipo.integrations.logs import configure_logging
configure_logging()
name = sys.argv[1]
logger = logging.getLogger("library")
"""


@pytest.mark.parametrize(
    ("statement", "expected_event"),
    [
        ("logger.error('row %d: %r', 3, name)", "row %d: %r"),
        ("logger.error('%(error)s', {'error': KeyError(name)})", "%(error)s"),
        ("logger.error(KeyError(name))", "KeyError"),
        ("logging.getLogger('gunicorn.error').error('%s', name, exc_info=OSError())", "%s"),
        ("warnings.warn(name)", "UserWarning at <string>:7"),
        ("threading.Thread(target=int, args=[name]).start()", "uncaught exception in a thread"),
    ],
)
def test_log_entry_omits_the_value(statement, expected_event):
    command = [sys.executable, "-c", SCRIPT_PREFIX + statement, "Fatou"]

    output = subprocess.run(command, capture_output=True, text=True, check=True).stderr

    assert json.loads(output)["event"] == expected_event
    assert "Fatou" not in output
