import pytest

from tests.support.cases import get_only_case, list_ranked_names, patch_case, post_case
from tests.support.factories import create_case, create_class
from tests.support.members import erase_member, patch_member
from tests.support.pupils import move_pupil
from tests.support.responses import get_error
from tests.support.supervisors import create_supervisor, put_supervisors


def test_new_case_goes_to_the_first_supervisor(admin_client, school, class_group, pupil):
    create_supervisor(school, class_group, position=1)
    first_supervisor = create_supervisor(school, class_group, position=0)

    assert post_case(admin_client, pupil).json["assignee_member_id"] == str(first_supervisor.id)


def test_new_supervisor_gets_the_unassigned_cases(admin_client, class_group, teacher, pupil):
    create_case(pupil)

    put_supervisors(admin_client, class_group, [teacher])

    assert get_only_case(admin_client)["assignee_member_id"] == str(teacher.id)


def test_supervisor_assigns_a_case_to_an_admin(supervisor_client, admin, pupil):
    response = patch_case(supervisor_client, create_case(pupil).id, assignee_member_id=admin.id)

    assert response.json["assignee_name"] == "Abdou Sarr"


def test_null_removes_the_assignee(admin_client, supervisor, pupil):
    case = create_case(pupil, assignee_member_id=supervisor.id)

    assert patch_case(admin_client, case.id, assignee_member_id=None).json["assignee_name"] is None


@pytest.mark.parametrize("role", ["teacher", "official", "parent"])
def test_assignee_must_be_able_to_work_on_the_case(request, admin_client, pupil, role):
    member = request.getfixturevalue(role)

    response = patch_case(admin_client, create_case(pupil).id, assignee_member_id=member.id)

    assert get_error(response) == (422, "assignee_invalid")


def test_case_follows_the_pupil_to_the_new_supervisor(admin_client, school, supervisor, pupil):
    create_case(pupil, assignee_member_id=supervisor.id)
    new_class = create_class(school, "5e B")
    new_supervisor = create_supervisor(school, new_class)

    move_pupil(admin_client, pupil, new_class)

    assert list_ranked_names(admin_client, assignee_member_id=new_supervisor.id) == ["Fatou"]
    assert list_ranked_names(admin_client, assignee_member_id=supervisor.id) == []


def test_revoked_member_is_no_longer_the_assignee(admin_client, supervisor, pupil):
    create_case(pupil, assignee_member_id=supervisor.id)

    patch_member(admin_client, supervisor, active=False)

    assert get_only_case(admin_client)["assignee_member_id"] is None


def test_erased_members_case_passes_to_the_next_supervisor(
    admin_client, school, class_group, supervisor, pupil
):
    create_case(pupil, assignee_member_id=supervisor.id)
    next_supervisor = create_supervisor(school, class_group, position=1)

    erase_member(admin_client, supervisor)

    assert get_only_case(admin_client)["assignee_member_id"] == str(next_supervisor.id)


def test_closed_case_names_its_last_assignee(admin_client, class_group, supervisor, teacher, pupil):
    case = create_case(pupil, assignee_member_id=supervisor.id)
    put_supervisors(admin_client, class_group, [teacher])

    response = patch_case(admin_client, case.id, state="closed")

    assert response.json["assignee_member_id"] == str(teacher.id)


def test_unassigned_case_goes_to_the_supervisor_of_the_new_class(admin_client, school, pupil):
    create_case(pupil)
    new_class = create_class(school, "6e B")
    new_supervisor = create_supervisor(school, new_class)

    move_pupil(admin_client, pupil, new_class)

    assert get_only_case(admin_client)["assignee_member_id"] == str(new_supervisor.id)
