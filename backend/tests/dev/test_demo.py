import pytest

from nipo.models import User
from nipo_dev.demo.seed import TEST_LOGINS, seed_demo
from tests.support.databases import sqlite_only
from tests.support.factories import create_client, list_rows
from tests.support.responses import list_values


@sqlite_only
def test_official_sees_three_schools_with_realistic_rates(app):
    with app.app_context():
        seed_demo()
    [official] = list_rows(User, User.email == TEST_LOGINS["official"])

    rates = list_values(create_client(official.id), "/analysis/schools", "attendance_rate")

    assert rates == pytest.approx([93] * 3, abs=4)
