import pytest

from tests.support.factories import create_member, create_parent_link, create_pupil
from tests.support.members import post_invite


@pytest.fixture
def issue_invite(admin_client, school):
    def post_as_admin(role="teacher", member=None):
        return post_invite(admin_client, school, role, member_id=member and member.id)

    return post_as_admin


@pytest.fixture
def sibling_code(issue_invite, school, class_group):
    bound_parent = create_member(school, "parent", user_id=None)
    create_parent_link(bound_parent, create_pupil(class_group, "Omar"))
    return issue_invite("parent", bound_parent).json["code"]
