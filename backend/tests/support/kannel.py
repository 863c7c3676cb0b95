"""A Kannel of the test's own, with the shipped configuration and fakesmsc as its network."""

import re
import subprocess
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple
from urllib.parse import quote, unquote_to_bytes

import pytest

from nipo_dev.local_settings import CALLBACK_TOKEN
from tests.support.gateway_configs import read_shipped_file
from tests.support.network import reserve_server_port
from tests.support.timeouts import wait_until

FAKESMSC_PATH = Path("/usr/lib/kannel/test/fakesmsc")
PASSWORD = "sendsms-password"
SENDER_NUMBER = "2121"

_SMSC_GROUP = """
group = smsc
smsc = fake
smsc-id = fake
port = {port}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1
"""
_RECEIVED_SEGMENT = re.compile(r"Got message \d+: <\S+ \S+ (?:udh \S+ )?(\S+) (.*)>")


class _Ports(NamedTuple):
    admin: int
    box: int
    sendsms: int
    smsc: int


@dataclass
class Kannel:
    url: str
    fakesmsc: subprocess.Popen
    log_path: Path

    def receive_segments(self, segment_count):
        """Return the bytes of each segment that has reached the network."""
        wait_until(lambda: len(self._list_segments()) >= segment_count)
        return self._list_segments()

    def send_text(self, phone, text):
        self._send_line(f"{phone} {SENDER_NUMBER} text {text}")

    def send_ucs2_text(self, phone, text):
        self._send_line(f"{phone} {SENDER_NUMBER} ucs2 {quote(text, encoding='utf-16-be')}")

    def _send_line(self, line):
        print(line, file=self.fakesmsc.stdin, flush=True)

    def _list_segments(self):
        return [
            data.encode() if data_type == "text" else unquote_to_bytes(data.replace("+", " "))
            for data_type, data in _RECEIVED_SEGMENT.findall(self.log_path.read_text())
        ]


@contextmanager
def serve_kannel(directory, server_url):
    if not FAKESMSC_PATH.exists():
        pytest.skip("kannel and kannel-extras are not installed")
    with ExitStack() as exit_stack:
        ports = _Ports(*(exit_stack.enter_context(reserve_server_port()) for _ in _Ports._fields))
        config_path = _write_config(directory, server_url, ports)

        def start_process(command, ready_text):
            return exit_stack.enter_context(_run_process(command, directory, ready_text))

        start_process(["/usr/sbin/bearerbox", config_path], "Start-up done")
        start_process(["/usr/sbin/smsbox", config_path], "Connected to bearerbox")
        fakesmsc = start_process(
            [FAKESMSC_PATH, "-H", "127.0.0.1", "-r", str(ports.smsc)], "fakesmsc starting"
        )
        yield Kannel(f"http://127.0.0.1:{ports.sendsms}", fakesmsc, directory / "fakesmsc.log")


def _write_config(directory, server_url, ports):
    (directory / "spool").mkdir()
    replacements = {
        "= 13000": f"= {ports.admin}",
        "= 13001": f"= {ports.box}",
        "= 13013": f"= {ports.sendsms}",
        "http://127.0.0.1:8000": server_url,
        "/var/spool/kannel": str(directory / "spool"),
        "SENDER_NUMBER": SENDER_NUMBER,
        "NOTIFIER_TOKEN": PASSWORD,
        "NOTIFIER_CALLBACK_TOKEN": CALLBACK_TOKEN,
    }
    config_path = directory / "kannel.conf"
    config_path.write_text(
        read_shipped_file("kannel.conf", replacements) + _SMSC_GROUP.format(port=ports.smsc)
    )
    return config_path


@contextmanager
def _run_process(command, directory, ready_text):
    log_path = directory / f"{Path(command[0]).name}.log"
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            command, stdin=subprocess.PIPE, stdout=log_file, stderr=log_file, encoding="utf-8"
        ) as process,
    ):
        try:
            wait_until(lambda: ready_text in log_path.read_text() or process.poll() is not None)
            assert process.poll() is None, log_path.read_text()
            yield process
        finally:
            process.kill()
