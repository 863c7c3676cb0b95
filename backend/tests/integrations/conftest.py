import pytest

from tests.support.network import serve_wsgi_app


@pytest.fixture
def server_url(app):
    with serve_wsgi_app(app) as url:
        yield url
