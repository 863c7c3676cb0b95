import pytest

from tests.contract.operations import map_operations
from tests.contract.sample_school import create_sample_school
from tests.support.snapshots import create_snapshot


@pytest.fixture(scope="session")
def openapi_document(migrated_app):
    return migrated_app.spec


@pytest.fixture(scope="session")
def operations(openapi_document):
    return map_operations(openapi_document)


@pytest.fixture(scope="session")
def sample_snapshot(migrated_app):
    return create_snapshot(migrated_app, create_sample_school)


@pytest.fixture
def sample(app, sample_snapshot):
    return sample_snapshot.restore()
