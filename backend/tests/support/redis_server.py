"""A Redis server of the test's own."""

import shutil
import socket
import subprocess
from contextlib import contextmanager
from dataclasses import dataclass

import pytest
from redis import Redis

from tests.support.network import reserve_server_port
from tests.support.timeouts import wait_until


@dataclass
class RedisServer:
    url: str
    process: subprocess.Popen
    client: Redis


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def serve_redis(data_directory):
    if shutil.which("redis-server") is None:
        pytest.skip("redis-server is not installed")
    with reserve_server_port() as port:
        url = f"redis://127.0.0.1:{port}"
        arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        with subprocess.Popen(arguments, cwd=data_directory, stdout=subprocess.DEVNULL) as process:
            try:
                wait_until(lambda: is_port_open(port))
                yield RedisServer(url, process, Redis.from_url(url))
            finally:
                process.kill()
