import httpx
import pytest

from nipo.integrations.clock import read_system_clock
from nipo.rules.periods import get_week_range
from tests.support import factories
from tests.support.accounts import build_headers, create_token
from tests.support.application import create_temporary_app
from tests.support.deployment import create_deployment
from tests.support.load import create_school_in_term
from tests.support.rolls import build_roll_payload
from tests.support.timeouts import TIMEOUT_SECONDS


@pytest.fixture(scope="session")
def deployed_app(tmp_path_factory, smtp_server):
    """Gives factories access to the database of the deployed processes."""
    smtp_port, _ = smtp_server
    with create_temporary_app(tmp_path_factory.mktemp("deployment"), mail_port=smtp_port) as app:
        yield app


@pytest.fixture
def deployment(deployed_app, gateway):
    with create_deployment(deployed_app, notifier_url=gateway.url) as deployment:
        yield deployment


@pytest.fixture(scope="module")
def http_client():
    """A client that threads can share."""
    with httpx.Client(timeout=TIMEOUT_SECONDS, limits=httpx.Limits()) as client:
        yield client


@pytest.fixture(scope="module")
def put_roll(http_client):
    return lambda server_url, lesson, payload: http_client.put(
        f"{server_url}/rolls", json=payload, headers=build_headers(lesson.token)
    )


@pytest.fixture
def school(deployment):
    return create_school_in_term()


@pytest.fixture
def admin_token(admin):
    return create_token(admin.user_id)


@pytest.fixture
def submit_absence(school, class_group, teacher, admin_token, http_client):
    """A function that opens an alert for a new pupil, whose parent gets an SMS."""
    slot = factories.create_slot(class_group, teacher, weekday=1)
    monday = get_week_range(read_system_clock().date()).start_date
    parent = factories.create_member(school, "parent", user_id=None, phone="+221771234567")

    def submit_roll(server_url, **overrides):
        pupil = factories.create_pupil(class_group, "Fatou")
        factories.create_parent_link(parent, pupil)
        http_client.put(
            f"{server_url}/rolls",
            json=build_roll_payload(slot, [pupil], monday, absent=[pupil], **overrides),
            headers=build_headers(admin_token),
        ).raise_for_status()

    return submit_roll
