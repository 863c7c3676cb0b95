import re

import pytest
from sqlalchemy import text

from nipo.models import ServerTimestamp
from nipo.startup import load_settings, require_migrated_database
from nipo_dev.local_settings import build_local_settings
from tests.support.application import application_under_test, create_temporary_app
from tests.support.deployment import WORKER_COMMAND
from tests.support.factories import execute_statement, list_rows
from tests.support.network import reserve_faulty_port
from tests.support.timeouts import wait_until

SERVER_COMMAND = ("gunicorn", "--bind", "127.0.0.1:0")


def test_server_names_each_invalid_variable_without_its_value(deployment):
    exit_status, output = deployment.run_command(*SERVER_COMMAND, SECRET_KEY="", REDIS_URL="host")

    assert (exit_status, output.splitlines()[-1]) == (
        1,
        "Nipo cannot start: SECRET_KEY: Field required; "
        "REDIS_URL: String should match pattern '^rediss?://'",
    )


@pytest.mark.parametrize("command", [SERVER_COMMAND, WORKER_COMMAND], ids=["server", "worker"])
def test_process_refuses_an_unmigrated_database(deployment, tmp_path, command):
    exit_status, output = deployment.run_command(
        *command, DATABASE_URL="", DATA_DIRECTORY=tmp_path / "empty"
    )

    assert exit_status == 1
    assert output.endswith("run `flask db upgrade`\n")


def test_server_refuses_several_workers_without_redis(deployment):
    exit_status, output = deployment.run_command(*SERVER_COMMAND, "--workers", "2")

    assert exit_status == 1
    assert "workers=2 needs REDIS_URL" in output


def test_startup_refuses_the_database_of_a_newer_version(tmp_path):
    with create_temporary_app(tmp_path) as app:
        application_under_test.set(app)
        execute_statement(text("UPDATE alembic_version SET version_num = '9999'"))

        with pytest.raises(SystemExit, match="revision 9999, from a newer version"):
            require_migrated_database(app.extensions["settings"])


def test_startup_reports_an_unreachable_database_without_its_password(tmp_path):
    with reserve_faulty_port("refused") as port:
        url = f"postgresql://nipo:database-password@127.0.0.1:{port}/nipo"
        with pytest.raises(SystemExit, match="the database cannot be read") as exit_info:
            require_migrated_database(build_local_settings(tmp_path, database_url=url))

    assert "database-password" not in str(exit_info.value)


def test_worker_names_a_corrupt_broker_and_the_remedy(deployment):
    deployment.settings.broker_path.write_bytes(b"not a database" * 100)

    _, output = deployment.run_command(*WORKER_COMMAND)

    assert re.search(r"broker\.sqlite3 cannot be read .* delete that file", output)


def test_worker_creates_a_missing_broker(deployment):
    deployment.settings.broker_path.unlink()

    deployment.start_worker("--beat")

    wait_until(lambda: list_rows(ServerTimestamp, ServerTimestamp.event == "worker_heartbeat"))


@pytest.mark.parametrize(
    ("name", "value", "reason"),
    [
        ("NOTIFIER_TOKEN", "clé", "String should match"),
        ("NOTIFIER_TOKEN", "key\r", "String should match"),
        ("MAIL_PORT", "70000", "Input should be less"),
        ("MAIL_PASSWORD", "école", "SMTP login supports only ASCII"),
    ],
)
def test_startup_refuses_a_value_that_would_fail_each_send(monkeypatch, name, value, reason):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"{name}: {reason}"):
        load_settings()
