import pytest

from tests.consistency.random_school import create_random_school
from tests.support.dates import TERM_END, TERM_START
from tests.support.recount import filter_by_dates, list_records
from tests.support.snapshots import create_snapshot


@pytest.fixture(scope="session", params=range(3), ids="seed_{}".format)
def random_school_snapshot(request, migrated_app):
    return create_snapshot(migrated_app, lambda: create_random_school(request.param))


@pytest.fixture
def random_school(app, random_school_snapshot):
    return random_school_snapshot.restore()


@pytest.fixture
def admin_client(random_school):
    return random_school.client


@pytest.fixture
def school_records(random_school):
    return list_records(random_school.school)


@pytest.fixture
def term_records(school_records):
    return filter_by_dates(school_records, TERM_START, TERM_END)
