import pytest

from nipo.models import ClassSupervisor
from tests.support.factories import create_class, create_member, list_rows
from tests.support.members import erase_member, patch_member
from tests.support.responses import FORBIDDEN, get_error, list_values
from tests.support.supervisors import put_supervisors


def list_supervisor_ids(client, class_group):
    supervisors = client.get(f"/classes/{class_group.id}").json["supervisors"]
    return [supervisor["member_id"] for supervisor in supervisors]


def test_put_replaces_the_supervisors_in_the_given_order(
    admin_client, school, class_group, supervisor
):
    first, second = (create_member(school, "teacher", name) for name in ("Zara Sy", "Awa Ba"))

    put_supervisors(admin_client, class_group, [first, second, first])

    assert list_supervisor_ids(admin_client, class_group) == [str(first.id), str(second.id)]


@pytest.mark.parametrize(
    ("role", "active"), [("parent", True), ("admin", True), ("teacher", False)]
)
def test_only_an_active_teacher_can_supervise(admin_client, school, class_group, role, active):
    response = put_supervisors(
        admin_client, class_group, [create_member(school, role, active=active)]
    )

    assert get_error(response) == (422, "teacher_invalid")


def test_account_lists_the_supervised_classes(supervisor_client, class_group):
    [membership] = supervisor_client.get("/me").json["memberships"]

    assert membership["supervised_class_ids"] == [str(class_group.id)]


def test_supervised_class_is_an_own_class(supervisor_client, school):
    create_class(school, "5e B")

    assert list_values(supervisor_client, "/classes", "is_own_class") == [True, False]


def test_removed_supervisor_reads_no_pupil(admin_client, supervisor_client, class_group, pupil):
    put_supervisors(admin_client, class_group, [])

    assert get_error(supervisor_client.get(f"/pupils/{pupil.id}")) == FORBIDDEN


def test_supervisor_of_an_archived_class_reads_no_pupil(
    admin_client, supervisor_client, class_group, pupil
):
    admin_client.patch(f"/classes/{class_group.id}", json={"archived": True})

    assert get_error(supervisor_client.get(f"/pupils/{pupil.id}")) == FORBIDDEN


def test_revoked_supervisor_is_not_listed(admin_client, class_group, supervisor):
    patch_member(admin_client, supervisor, active=False)

    assert list_supervisor_ids(admin_client, class_group) == []


def test_erasure_deletes_the_assignment(admin_client, supervisor):
    erase_member(admin_client, supervisor)

    assert list_rows(ClassSupervisor) == []


def test_class_with_a_supervisor_can_be_deleted(admin_client, class_group, supervisor):
    assert get_error(admin_client.delete(f"/classes/{class_group.id}")) is None
