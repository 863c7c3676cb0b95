from datetime import UTC, datetime

import pytest

from nipo.models import Alert, Invite, Pupil, PupilNote, RollSubmission
from tests.support.accounts import put_push_token
from tests.support.excuses import post_excuse
from tests.support.factories import (
    create_alert,
    create_client,
    create_member,
    create_parent_link,
    create_pupil,
    create_user,
    list_rows,
)
from tests.support.members import (
    erase_member,
    finish_deletion_request,
    patch_member,
    post_deletion_request,
    post_invite,
    redeem_invite,
)
from tests.support.responses import FORBIDDEN, get_error, list_items, read_json
from tests.support.rolls import submit_roll
from tests.support.schools import patch_school
from tests.support.table_search import find_tables_containing

PHONE = "+221771234567"


def list_roles(client):
    return [membership["role"] for membership in client.get("/me").json["memberships"]]


def test_deletion_request_ends_access_immediately(parent_client, parent, pupil):
    response = post_deletion_request(parent_client, parent)

    assert (response.status_code, response.json["state"]) == (201, "pending")
    assert get_error(parent_client.get(f"/pupils/{pupil.id}")) == FORBIDDEN


def test_deletion_request_is_due_30_days_after_its_local_date(admin_client, school, teacher, clock):
    patch_school(admin_client, school, timezone="Africa/Nairobi")
    clock.now = datetime(2027, 2, 28, 22, 30, tzinfo=UTC)
    post_deletion_request(admin_client, teacher)

    [request] = list_items(admin_client, "/deletion-requests?state=pending")

    assert (request["display_name"], request["due_date"]) == ("Mariama Ndiaye", "2027-03-31")


def test_repeated_deletion_request_returns_the_first(teacher_client, teacher):
    first_response = post_deletion_request(teacher_client, teacher)

    assert post_deletion_request(teacher_client, teacher).json == first_response.json


def test_revoked_member_can_request_deletion(school):
    member = create_member(school, "teacher", active=False)

    assert post_deletion_request(create_client(member.user_id), member).status_code == 201


def test_deletion_request_returns_403_for_another_member(parent_client, teacher):
    assert get_error(post_deletion_request(parent_client, teacher)) == FORBIDDEN


def test_deletion_request_returns_403_for_another_schools_admin(admin_client, other_school):
    assert (
        get_error(post_deletion_request(admin_client, create_member(other_school, "teacher")))
        == FORBIDDEN
    )


def test_last_admins_request_is_accepted_without_a_successor(admin_client, admin):
    assert post_deletion_request(admin_client, admin).status_code == 201
    assert list_roles(admin_client) == []


def test_successor_becomes_an_admin_and_stays_a_teacher(
    admin_client, admin, teacher_client, teacher
):
    post_deletion_request(admin_client, admin, successor=teacher)

    assert list_roles(teacher_client) == ["admin", "teacher"]


@pytest.mark.parametrize("overrides", [{"user_id": None}, {"active": False}])
def test_invalid_successor_keeps_the_admin_active(admin_client, admin, school, overrides):
    response = post_deletion_request(
        admin_client, admin, create_member(school, "teacher", **overrides)
    )

    assert get_error(response) == (422, "successor_invalid")
    assert list_roles(admin_client) == ["admin"]


def test_successor_returns_403_for_a_parent(parent_client, parent, teacher):
    assert get_error(post_deletion_request(parent_client, parent, successor=teacher)) == FORBIDDEN


def test_member_with_a_deletion_request_cannot_be_restored(admin_client, teacher_client, teacher):
    post_deletion_request(teacher_client, teacher)

    response = patch_member(admin_client, teacher, active=True)

    assert get_error(response) == (409, "deletion_requested")


def test_list_deletion_requests_returns_403_for_a_teacher(teacher_client):
    assert get_error(teacher_client.get("/deletion-requests")) == FORBIDDEN


def test_finish_deletion_request_returns_403_for_a_teacher(teacher_client, parent_client, parent):
    assert (
        get_error(
            finish_deletion_request(teacher_client, post_deletion_request(parent_client, parent))
        )
        == FORBIDDEN
    )


def test_finish_deletion_request_can_be_repeated(admin_client, teacher):
    request_response = post_deletion_request(admin_client, teacher)
    finish_deletion_request(admin_client, request_response)

    response = finish_deletion_request(admin_client, request_response)

    assert (response.json["state"], response.json["display_name"]) == ("done", None)


def test_erasure_leaves_no_personal_data_in_any_table(admin_client, school, class_group):
    pupil = create_pupil(class_group, parent_phone=PHONE)
    user = create_user(email="sokhna@example.org")
    client = create_client(user.id)
    member = create_member(school, "parent", user_id=None)
    create_parent_link(member, pupil)
    code = post_invite(admin_client, school, "parent", member_id=member.id).json["code"]
    redeem_invite(client, code, display_name="Sokhna", phone=PHONE)
    put_push_token(client, "device-token")
    post_excuse(client, pupil, note="Malaria")
    personal_data = ("sokhna", PHONE, "device-token", "malaria", str(user.id))
    expected_tables = {"user_account", "user_session", "member", "invite", "pupil", "excuse"}
    assert find_tables_containing(*personal_data) == expected_tables

    finish_deletion_request(admin_client, post_deletion_request(client, member))

    assert find_tables_containing(*personal_data) == set()
    assert find_tables_containing(str(member.id)) == {"member", "deletion_request"}


def test_erasure_keeps_unrelated_parent_phones(admin_client, parent, class_group):
    create_pupil(class_group, "Neighbour", parent_phone=PHONE)
    create_parent_link(parent, create_pupil(class_group, "Omar", parent_phone="+221781112233"))

    erase_member(admin_client, parent)

    pupils = list_rows(Pupil, Pupil.parent_phone.is_not(None))
    assert {pupil.first_name for pupil in pupils} == {"Neighbour", "Omar"}


def test_erasure_keeps_an_account_with_another_membership(
    admin_client, teacher_client, teacher, other_school
):
    create_member(other_school, "parent", user_id=teacher.user_id)

    erase_member(admin_client, teacher)

    assert list_roles(teacher_client) == ["parent"]


def test_erasure_keeps_a_roll_without_its_author(
    admin_client, teacher_client, teacher, slot, pupil
):
    submit_roll(teacher_client, slot, [pupil], absent=[pupil])

    erase_member(admin_client, teacher)

    assert len(list_items(admin_client, f"/pupils/{pupil.id}/absences")) == 1
    assert [row.author_member_id for row in list_rows(RollSubmission)] == [None]


def test_erasure_keeps_a_follow_up_note_without_its_author(admin_client, school, pupil):
    author = create_member(school, "admin", "Paul Mendy")
    changes = {"state": "resolved", "note": "Home visit"}
    create_client(author.user_id).patch(f"/alerts/{create_alert(pupil).id}", json=changes)

    erase_member(admin_client, author)

    (note,), (alert,) = list_rows(PupilNote), list_rows(Alert)
    assert (note.text, note.author_member_id, alert.resolved_by) == ("Home visit", None, None)


def test_erased_member_is_not_listed(admin_client, teacher):
    erase_member(admin_client, teacher)

    assert list_items(admin_client, "/members?role=teacher") == []


def test_revoked_parents_request_names_their_child_to_the_admin_only(
    admin_client, parent_client, parent
):
    patch_member(admin_client, parent, active=False)

    response = post_deletion_request(parent_client, parent)

    [request] = list_items(admin_client, "/deletion-requests")
    assert response.json["pupils"] == []
    assert [pupil["first_name"] for pupil in request["pupils"]] == ["Fatou"]


@pytest.mark.parametrize("is_own_request", [True, False])
def test_admins_deletion_request_cancels_unused_codes(admin_client, school, is_own_request):
    other_admin = create_member(school, "admin")
    read_json(post_invite(admin_client, school, "admin"))

    post_deletion_request(
        create_client(other_admin.user_id) if is_own_request else admin_client, other_admin
    )

    assert list_items(admin_client, "/invites") == []


def test_last_admins_deletion_request_keeps_only_admin_codes(admin_client, admin, school):
    read_json(post_invite(admin_client, school, "admin"))
    read_json(post_invite(admin_client, school, "parent"))

    post_deletion_request(admin_client, admin)

    assert [invite.role for invite in list_rows(Invite)] == ["admin"]
