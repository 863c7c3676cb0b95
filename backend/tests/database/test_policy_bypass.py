"""bypass_row_policies() affects only the statements that start inside its block."""

from contextlib import contextmanager

import pytest
from sqlalchemy import select

from nipo.database.access import bypass_row_policies, set_database_user
from nipo.database.session import db
from nipo.models import Pupil
from tests.support.factories import create_pupil

SELECT_PUPIL_IDS = select(Pupil.id)


@pytest.fixture
def open_parent_context(app, class_group, parent):
    """The parent reads one of the school's two pupils."""
    create_pupil(class_group)

    @contextmanager
    def open_context():
        with app.app_context():
            set_database_user(parent.user_id)
            yield

    return open_context


def count_pupils():
    return len(db.session.scalars(SELECT_PUPIL_IDS).all())


def test_cached_statement_follows_the_identity_of_each_execution(open_parent_context):
    count_all_pupils = bypass_row_policies()(count_pupils)

    with open_parent_context():
        counts = [(count_all_pupils(), count_pupils()) for _ in range(3)]

    assert counts == [(2, 1)] * 3


def test_bypass_lasts_until_its_outermost_block_ends(open_parent_context):
    with open_parent_context():
        with bypass_row_policies():
            with bypass_row_policies():
                count_pupils()
            outer_count = count_pupils()

        assert (outer_count, count_pupils()) == (2, 1)


def test_exception_ends_the_bypass(open_parent_context):
    with open_parent_context():
        with pytest.raises(LookupError), bypass_row_policies():
            raise LookupError(count_pupils())

        assert count_pupils() == 1


def test_callers_result_keeps_its_policy_when_fetched_in_a_bypass(open_parent_context, pupil):
    with open_parent_context():
        pupil_ids = db.session.scalars(SELECT_PUPIL_IDS.union_all(SELECT_PUPIL_IDS))

        with bypass_row_policies():
            assert set(pupil_ids) == {pupil.id}
