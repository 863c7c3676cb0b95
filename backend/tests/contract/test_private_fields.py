"""Searches the response of every read for values that a role may not see."""

import re

import pytest

from tests.contract import sample_school
from tests.contract.operations import read_every_route
from tests.contract.route_access import ROLES
from tests.support.factories import create_member

READERS_BY_PATTERN = {
    sample_school.CLASSMATE_NAME: {"admin", "teacher", "official"},
    sample_school.OTHER_CLASS_PUPIL_NAME: {"admin", "official"},
    '"risk": ?"': {"admin", "teacher", "official"},
    '"(pupil_)?age": ?[0-9]': {"admin", "parent"},
    str(sample_school.BIRTH_DATE): {"admin", "parent"},
    re.escape(sample_school.PARENT_PHONE): {"admin", "parent"},
    re.escape(sample_school.TEACHER_PHONE): {"admin", "teacher"},
    sample_school.EXCUSE_TEXT: {"admin", "parent"},
    sample_school.FOLLOW_UP_TEXT: {"admin"},
    sample_school.FOLLOW_UP_ACTION: {"admin"},
}


@pytest.mark.parametrize("other_school_roles", [(), ROLES], ids=["one_school", "two_schools"])
@pytest.mark.parametrize("role", ROLES)
def test_role_reads_exactly_the_values_that_it_may_see(
    operations, sample, other_school, role, other_school_roles
):
    for other_role in other_school_roles:
        create_member(other_school, other_role, user_id=sample.members[role].user_id)

    texts = read_every_route(operations, sample.create_client(role), sample.values)

    for pattern, readers in READERS_BY_PATTERN.items():
        routes = [route for route, text in texts.items() if re.search(pattern, text)]
        assert bool(routes) == (role in readers), (pattern, routes)
