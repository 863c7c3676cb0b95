from uuid import uuid4

import pytest
from sqlalchemy import select

from nipo.database.session import db
from nipo.database.sql_functions import RandomUuid, bind_ids


@pytest.mark.parametrize("id_count", [0, 1, 5000])
def test_bind_ids_selects_each_id(app, id_count):
    ids = {uuid4() for _ in range(id_count)}

    with app.app_context():
        assert set(db.session.scalars(bind_ids("ids"), {"ids": ids})) == ids


def test_random_uuid_has_version_4(app):
    with app.app_context():
        assert db.session.scalar(select(RandomUuid())).version == 4
