import gc

import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from nipo_dev.fake_notifier import FakeNotifier
from nipo_dev.fixed_clock import FixedClock
from nipo_dev.smtp_server import start_smtp_server
from tests.support import factories
from tests.support.alerts import RollSubmitter
from tests.support.application import (
    create_temporary_app,
)
from tests.support.dates import NOW
from tests.support.gateway import serve_gateway
from tests.support.network import serve_wsgi_app
from tests.support.responses import unchecked_errors
from tests.support.snapshots import reset_app
from tests.support.supervisors import create_supervisor

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.function_scoped_fixture],
)
hypothesis_settings.load_profile("seeded")


def pytest_configure():
    # At the default of 700, the collector rescans every loaded module and cached statement.
    gc.set_threshold(100_000)


def pytest_collection_modifyitems(items):
    """Start with the longest tests, so that no worker runs them alone at the end."""
    items.sort(key=lambda item: item.path.parent.name != "production")


def pytest_collection_finish():
    gc.freeze()


@pytest.fixture(autouse=True)
def require_checked_errors():
    """Fail a test whose request returned an error that it did not assert, as in its set-up."""
    yield
    errors = [(item.request.method, item.request.path, item.json) for item in unchecked_errors]
    unchecked_errors.clear()
    assert not errors, f"get_error did not read these responses: {errors}"


@pytest.fixture(scope="session")
def migrated_app(tmp_path_factory, smtp_server):
    smtp_port, _ = smtp_server
    with create_temporary_app(tmp_path_factory.mktemp("data"), mail_port=smtp_port) as app:
        yield app


@pytest.fixture
def clock():
    """The server's clock; assign clock.now to move it."""
    return FixedClock(NOW)


@pytest.fixture
def notifier():
    return FakeNotifier()


@pytest.fixture
def app(migrated_app, clock, notifier):
    """The application, on an empty database."""
    reset_app(migrated_app, clock, notifier)
    return migrated_app


@pytest.fixture(scope="session")
def smtp_server():
    messages = []
    return start_smtp_server(messages.append), messages


@pytest.fixture
def mail_messages(smtp_server):
    _, messages = smtp_server
    messages.clear()
    return messages


@pytest.fixture
def school(app):
    return factories.create_school()


@pytest.fixture
def other_school(app):
    return factories.create_school(name="Lycée du Fleuve")


@pytest.fixture
def class_group(school):
    return factories.create_class(school)


@pytest.fixture
def pupil(class_group):
    return factories.create_pupil(class_group, "Fatou", "Diallo")


@pytest.fixture
def slot(class_group, teacher):
    """The teacher's lesson with class_group today, 08:00-09:00."""
    return factories.create_slot(class_group, teacher)


@pytest.fixture
def admin(school):
    return factories.create_member(school, "admin", "Abdou Sarr")


@pytest.fixture
def teacher(school):
    return factories.create_member(school, "teacher", "Mariama Ndiaye")


@pytest.fixture
def supervisor(school, class_group):
    """A teacher who has no lesson and supervises class_group."""
    return create_supervisor(school, class_group)


@pytest.fixture
def official(school):
    return factories.create_member(school, "official", "Rokhaya Thiam")


@pytest.fixture
def parent(school, pupil):
    """A parent who is linked to pupil."""
    member = factories.create_member(school, "parent", "Khady Sow", phone="+221771234567")
    factories.create_parent_link(member, pupil)
    return member


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def admin_client(admin):
    return factories.create_client(admin.user_id)


@pytest.fixture
def teacher_client(teacher):
    return factories.create_client(teacher.user_id)


@pytest.fixture
def supervisor_client(supervisor):
    return factories.create_client(supervisor.user_id)


@pytest.fixture
def official_client(official):
    return factories.create_client(official.user_id)


@pytest.fixture
def parent_client(parent):
    return factories.create_client(parent.user_id)


@pytest.fixture
def roll_submitter(admin_client, class_group, teacher):
    return RollSubmitter(admin_client, class_group, teacher)


@pytest.fixture
def role_client(request, role):
    """The client of the test's `role` parameter."""
    return request.getfixturevalue(f"{role}_client")


@pytest.fixture
def new_user_client(app):
    """The client of a user who has no membership."""
    return factories.create_client(factories.create_user().id)


@pytest.fixture
def gateway():
    with serve_gateway() as gateway:
        yield gateway


@pytest.fixture
def server_url(app):
    with serve_wsgi_app(app) as url:
        yield url
