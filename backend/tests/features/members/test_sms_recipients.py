"""Which numbers an alert's SMS goes to, after each change to a family."""

from functools import partial

import pytest

from nipo.models import Member, ParentLink
from tests.support.accounts import put_push_token
from tests.support.factories import create_client, create_pupil, create_user, list_rows
from tests.support.members import (
    erase_member,
    patch_member,
    post_deletion_request,
    post_invite,
    post_parent,
    redeem_invite,
)
from tests.support.notifications import send_notifications
from tests.support.pupils import patch_pupil
from tests.support.responses import list_values, read_json
from tests.support.table_search import find_tables_containing

PHONE = "+221775550001"
NEW_PHONE = "+221775550002"


@pytest.fixture
def pupil(class_group):
    return create_pupil(class_group, parent_phone=PHONE)


@pytest.fixture
def sibling(class_group):
    return create_pupil(class_group, parent_phone=PHONE)


@pytest.fixture
def link_sms_parents(admin_client, school):
    """A function that links the pupils, and returns the parent of the first."""

    def link_pupils(*pupils, **fields):
        for pupil in pupils:
            admin_client.post(
                "/sms-parents", json={"school_id": school.id, "pupil_id": pupil.id} | fields
            )
        [link] = list_rows(ParentLink, ParentLink.pupil_id == pupils[0].id)
        return list_rows(Member, Member.id == link.parent_member_id)[0]

    return link_pupils


@pytest.fixture
def send_alert(roll_submitter, notifier):
    """A function that opens an alert for a pupil, and returns the numbers that get an SMS."""

    def list_sms_phones(pupil):
        roll_submitter.submit_day([pupil], "AAA")
        send_notifications()
        return [message.phone for message in notifier.sms_messages]

    return list_sms_phones


def add_parent(admin_client, pupil, phone, **fields):
    """Return the member id."""
    fields |= {"phone": phone, "pupil_ids": [pupil.id]}
    return read_json(post_parent(admin_client, pupil.school_id, **fields))["id"]


def join_as_parent(admin_client, school, member_id, **fields):
    code = post_invite(admin_client, school, "parent", member_id=member_id).json["code"]
    client = create_client(create_user().id)
    read_json(redeem_invite(client, code, **fields))
    return client


@pytest.mark.parametrize(("phone", "expected_phones"), [(NEW_PHONE, [NEW_PHONE]), (None, [])])
def test_sms_follows_the_corrected_parent_phone(
    admin_client, pupil, link_sms_parents, send_alert, phone, expected_phones
):
    link_sms_parents(pupil)

    patch_pupil(admin_client, pupil, parent_phone=phone)

    assert send_alert(pupil) == expected_phones


@pytest.mark.parametrize(
    ("child_name", "expected_phone"), [("pupil", NEW_PHONE), ("sibling", PHONE)]
)
def test_correction_splits_a_shared_parent(
    request, admin_client, pupil, sibling, link_sms_parents, send_alert, child_name, expected_phone
):
    link_sms_parents(pupil, sibling, confirmed_phones=[PHONE])

    patch_pupil(admin_client, pupil, parent_phone=NEW_PHONE)

    assert send_alert(request.getfixturevalue(child_name)) == [expected_phone]


def test_correction_includes_the_listed_siblings(
    admin_client, pupil, sibling, link_sms_parents, send_alert
):
    link_sms_parents(pupil, sibling)
    sibling_ids = list_values(admin_client, f"/pupils/{pupil.id}/siblings", "id")

    patch_pupil(admin_client, pupil, parent_phone=NEW_PHONE, sibling_ids=sibling_ids)

    assert send_alert(sibling) == [NEW_PHONE]


SMS_ENDING_ACTIONS = {
    "opt-out": partial(patch_member, sms_enabled=False),
    "revocation": partial(patch_member, active=False),
    "deletion request": post_deletion_request,
    "erasure": erase_member,
}


@pytest.mark.parametrize("end_sms", SMS_ENDING_ACTIONS.values(), ids=SMS_ENDING_ACTIONS)
def test_action_stops_sms_to_a_siblings_parent_record(
    admin_client, pupil, sibling, link_sms_parents, send_alert, end_sms
):
    end_sms(admin_client, link_sms_parents(pupil, sibling))

    assert send_alert(sibling) == []


@pytest.mark.parametrize("end_sms", SMS_ENDING_ACTIONS.values(), ids=SMS_ENDING_ACTIONS)
def test_number_that_is_added_again_gets_no_sms(
    admin_client, pupil, sibling, link_sms_parents, send_alert, end_sms
):
    end_sms(admin_client, link_sms_parents(pupil))

    add_parent(admin_client, sibling, PHONE)

    assert send_alert(sibling) == []


@pytest.mark.parametrize("action_name", ["revocation", "erasure"])
def test_record_marked_as_another_person_keeps_its_sms(
    admin_client, pupil, sibling, link_sms_parents, send_alert, action_name
):
    SMS_ENDING_ACTIONS[action_name](
        admin_client, link_sms_parents(pupil, sibling), related_member_ids=[]
    )

    assert send_alert(sibling) == [PHONE]


@pytest.mark.parametrize(("sms_enabled", "expected_phones"), [(True, [PHONE]), (False, [])])
def test_restored_parent_has_their_earlier_sms_setting(
    admin_client, pupil, link_sms_parents, send_alert, sms_enabled, expected_phones
):
    parent = link_sms_parents(pupil)
    patch_member(admin_client, parent, sms_enabled=sms_enabled, active=False)

    patch_member(admin_client, parent, active=True)

    assert send_alert(pupil) == expected_phones


def test_invited_parent_with_the_sms_number_is_the_same_member(
    admin_client, pupil, link_sms_parents
):
    parent = link_sms_parents(pupil)

    assert add_parent(admin_client, pupil, PHONE, display_name="Awa") == str(parent.id)


def test_two_parents_with_one_number_get_one_sms(admin_client, pupil, send_alert):
    add_parent(admin_client, pupil, PHONE, display_name="Awa")
    add_parent(admin_client, pupil, PHONE, display_name="Omar")

    assert send_alert(pupil) == [PHONE]


def test_number_that_gets_a_push_gets_no_sms(
    admin_client, parent, parent_client, pupil, send_alert
):
    put_push_token(parent_client)

    add_parent(admin_client, pupil, parent.phone)

    assert send_alert(pupil) == []


@pytest.mark.parametrize("invited_phone", [NEW_PHONE, PHONE])
def test_revoked_code_leaves_only_the_sms_contact(
    admin_client, school, pupil, link_sms_parents, send_alert, invited_phone
):
    link_sms_parents(pupil)
    member_id = add_parent(admin_client, pupil, invited_phone)
    invite = post_invite(admin_client, school, "parent", member_id=member_id).json

    admin_client.delete(f"/invites/{invite['id']}")

    assert send_alert(pupil) == [PHONE]


def test_erasure_removes_the_number_that_a_parent_had_before_joining(
    admin_client, school, pupil, link_sms_parents
):
    parent = link_sms_parents(pupil)
    join_as_parent(admin_client, school, parent.id, phone=NEW_PHONE)

    erase_member(admin_client, parent)

    assert find_tables_containing(PHONE, NEW_PHONE) == set()


def test_revocation_covers_the_number_that_a_parent_had_before_joining(
    admin_client, school, pupil, link_sms_parents
):
    parent = link_sms_parents(pupil)
    join_as_parent(admin_client, school, parent.id, phone=NEW_PHONE)

    patch_member(admin_client, parent, active=False)

    assert list_values(admin_client, "/unreachable-pupils", "reason") == ["revoked"]


@pytest.mark.parametrize(
    "phone",
    ["+221339510000", "+449098790000", "+881612345678", "+870773111632"],
    ids=["fixed", "premium", "iridium", "inmarsat"],
)
def test_number_that_is_not_a_mobile_gets_no_sms(admin_client, pupil, send_alert, phone):
    add_parent(admin_client, pupil, phone)

    assert send_alert(pupil) == []


def test_family_with_a_fixed_line_is_unreachable(admin_client, class_group, link_sms_parents):
    link_sms_parents(create_pupil(class_group, parent_phone="+221339510000"))

    assert list_values(admin_client, "/unreachable-pupils", "reason") == ["not_mobile"]
