import pytest

from tests.support.imports import post_import


@pytest.fixture
def upload_to_school(admin_client, school):
    def upload_as_admin(path, content, **fields):
        content = content if isinstance(content, bytes) else "\n".join(content).encode()
        return post_import(admin_client, path, content, school_id=school.id, **fields).json

    return upload_as_admin
