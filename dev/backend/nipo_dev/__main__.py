"""The development entry point of the server."""

import logging
from argparse import ArgumentParser
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory

from werkzeug.serving import make_server

from nipo.integrations.clock import Clock, read_system_clock
from nipo_dev.app import create_dev_app
from nipo_dev.demo.seed import TEST_LOGINS, seed_demo
from nipo_dev.fixed_clock import FixedClock
from nipo_dev.worker import start_worker

DATA_DIRECTORY = Path(__file__).parent.parent / "data"


def main() -> None:
    parser = ArgumentParser(prog="nipo_dev", description="Run the Nipo development server.")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument("--in-memory", action="store_true", help="keep no data after exit")
    parser.add_argument("--data-directory", type=Path, default=DATA_DIRECTORY)
    parser.add_argument("--demo", action="store_true", help="seed an empty database")
    parser.add_argument("--now", type=datetime.fromisoformat, help="fix the clock (ISO 8601)")
    arguments = parser.parse_args()

    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    clock: Clock = FixedClock(arguments.now) if arguments.now else read_system_clock
    with TemporaryDirectory() as temporary_directory:
        data_directory = (
            Path(temporary_directory) if arguments.in_memory else arguments.data_directory.resolve()
        )
        api, wsgi_app = create_dev_app(data_directory, clock, in_memory=arguments.in_memory)
        if arguments.demo:
            with api.app_context():
                seed_demo()
            print(f"Test logins: {', '.join(TEST_LOGINS.values())}")
        start_worker(api.extensions["celery"])
        server = make_server(arguments.host, arguments.port, wsgi_app, threaded=True)
        print(f"API listening on port {server.port}", flush=True)
        server.serve_forever()


if __name__ == "__main__":
    main()
