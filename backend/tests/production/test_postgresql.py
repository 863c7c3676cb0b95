"""PostgreSQL as an operator sets it up: the owner has no privilege beyond its database."""

import os
from uuid import uuid4

import pytest
from sqlalchemy import make_url, text

from nipo.database.postgresql import REQUEST_ROLE
from nipo.models import School
from nipo_dev.local_settings import build_local_settings
from nipo_dev.postgresql import connect_postgresql
from tests.support import factories
from tests.support.application import (
    application_under_test,
    create_migrated_app,
    create_temporary_database,
    open_system_session,
    open_user_session,
)
from tests.support.databases import postgresql_only
from tests.support.responses import get_error
from tests.support.rolls import submit_roll

pytestmark = postgresql_only


@pytest.fixture
def superuser(migrated_app):
    """A connection to a cluster that already has REQUEST_ROLE."""
    with connect_postgresql(migrated_app.config["SQLALCHEMY_DATABASE_URI"]) as connection:
        yield connection


@pytest.fixture
def owner_url(superuser):
    name, password = f"nipo_owner_{uuid4().hex}", uuid4().hex
    superuser.exec_driver_sql(f"CREATE ROLE {name} LOGIN PASSWORD '{password}'")
    with create_temporary_database() as database_url:
        url = make_url(database_url)
        superuser.exec_driver_sql(f"ALTER DATABASE {url.database} OWNER TO {name}")
        # Peer authentication on the Unix socket would reject the role.
        host = url.host or os.environ.get("PGHOST", "127.0.0.1")
        yield url.set(username=name, password=password, host=host)
    superuser.exec_driver_sql(f"DROP ROLE {name}")


@pytest.fixture
def school(superuser, owner_url, tmp_path):
    superuser.exec_driver_sql(f"GRANT {REQUEST_ROLE} TO {owner_url.username}")
    database_url = owner_url.render_as_string(hide_password=False)
    app = create_migrated_app(build_local_settings(tmp_path, database_url=database_url))
    application_under_test.set(app)
    return factories.create_school()


def test_teacher_submits_a_roll(teacher_client, slot, pupil):
    assert submit_roll(teacher_client, slot, [pupil]).json["outcome"] == "applied"


def test_row_policies_hide_a_school_from_a_non_member(school):
    with open_user_session(factories.create_user().id) as session:
        assert session.get(School, school.id) is None


@pytest.mark.usefixtures("school")
def test_connections_disable_jit():
    with open_system_session() as session:
        assert session.scalar(text("SHOW jit")) == "off"


def test_upgrade_names_the_missing_grant(deployment, owner_url):
    exit_status, output = deployment.run_command(
        "flask", "db", "upgrade", DATABASE_URL=owner_url.render_as_string(hide_password=False)
    )

    assert exit_status == 1
    assert output.endswith(f"`GRANT {REQUEST_ROLE} TO {owner_url.username}`.\n")


def test_requests_return_503_only_while_the_database_refuses_connections(
    superuser, owner_url, admin_client
):
    superuser.exec_driver_sql(f"ALTER ROLE {owner_url.username} NOLOGIN")
    superuser.execute(
        text("SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE usename = :name"),
        {"name": owner_url.username},
    )
    response = admin_client.get("/me")
    superuser.exec_driver_sql(f"ALTER ROLE {owner_url.username} LOGIN")

    assert get_error(response) == (503, "database_unavailable")
    assert admin_client.get("/me").status_code == 200
