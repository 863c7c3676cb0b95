from datetime import timedelta

import pytest

from nipo.features.notifications.sms.rules import count_sms_segments
from nipo.models import Invite, Member
from tests.support import factories
from tests.support.members import INVITE_INVALID, patch_member, redeem_invite
from tests.support.messages import create_sms_parent, get_sms_usage
from tests.support.notifications import send_notifications
from tests.support.pupils import patch_pupil
from tests.support.responses import get_error
from tests.support.schools import patch_school
from tests.support.sms_codes import OTHER_PHONE, PHONE

SERVER_URL = "https://nipo.example.org"


@pytest.fixture
def new_teacher(school):
    return factories.create_member(school, "teacher", "Awa Sow", user_id=None, phone=PHONE)


def post_batch(client, school, **fields):
    body = {"school_id": school.id, "server_url": SERVER_URL} | fields
    return client.post("/invites/batch", json=body)


def test_sms_goes_only_to_teachers_who_have_not_joined(admin_client, school, new_teacher, notifier):
    factories.create_member(school, "teacher", phone=OTHER_PHONE)
    factories.create_member(school, "teacher", user_id=None, phone=OTHER_PHONE, active=False)
    factories.create_member(school, "teacher", user_id=None)

    [invite] = post_batch(admin_client, school, send_sms=True).json["items"]
    send_notifications()

    [sms] = notifier.sms_messages
    assert (sms.phone, sms.body.split()[-1]) == (PHONE, f"{SERVER_URL}/join#{invite['code']}")
    assert admin_client.get("/invites").json["items"][0]["sms_state"] == "sent"


@pytest.mark.parametrize(("hour_count", "expected_count"), [(0, 1), (23, 1), (24, 2)])
def test_repeat_sends_again_only_after_a_day(
    admin_client, school, new_teacher, notifier, clock, hour_count, expected_count
):
    post_batch(admin_client, school, send_sms=True)
    clock.now += timedelta(hours=hour_count)

    post_batch(admin_client, school, send_sms=True)
    send_notifications()

    assert len(notifier.sms_messages) == expected_count


@pytest.mark.parametrize(("day_count", "is_same_code"), [(4, True), (5, False)])
def test_repeat_returns_the_same_code_until_it_nears_expiry(
    admin_client, school, new_teacher, clock, day_count, is_same_code
):
    [first_invite] = post_batch(admin_client, school).json["items"]
    clock.now += timedelta(days=day_count)

    [invite] = post_batch(admin_client, school).json["items"]

    assert (invite["code"] == first_invite["code"]) is is_same_code


def test_batch_over_the_sms_limit_returns_409_and_creates_nothing(app):
    school = factories.create_school(monthly_sms_limit=0)
    client = factories.create_client(factories.create_member(school, "admin").user_id)
    factories.create_member(school, "teacher", user_id=None, phone=PHONE)

    response = post_batch(client, school, send_sms=True)

    assert (get_error(response), factories.list_rows(Invite)) == ((409, "sms_limit_reached"), [])


def test_sms_that_grows_before_its_send_is_counted_in_full(
    admin_client, school, new_teacher, notifier
):
    post_batch(admin_client, school, send_sms=True)

    patch_school(admin_client, school, name="مدرسة النور " * 5)
    send_notifications()

    [sms] = notifier.sms_messages
    usage = get_sms_usage(admin_client, school)
    assert usage["segment_count"] == count_sms_segments(sms.body) == 3


def test_correcting_a_number_cancels_the_code_sent_to_it(
    admin_client, new_user_client, school, new_teacher
):
    [invite] = post_batch(admin_client, school, send_sms=True).json["items"]

    patch_member(admin_client, new_teacher, phone=OTHER_PHONE)

    assert get_error(redeem_invite(new_user_client, invite["code"])) == INVITE_INVALID
    assert len(post_batch(admin_client, school, send_sms=True).json["items"]) == 1


@pytest.mark.parametrize("corrected_phone", [OTHER_PHONE, None])
def test_correcting_a_pupils_number_cancels_the_code_sent_to_it(
    admin_client, new_user_client, school, class_group, corrected_phone
):
    pupil = factories.create_pupil(class_group, parent_phone=PHONE)
    create_sms_parent(school, pupil, phone=PHONE, is_sms_contact=True)
    [invite] = post_batch(admin_client, school, class_id=class_group.id, send_sms=True).json[
        "items"
    ]

    patch_pupil(admin_client, pupil, parent_phone=corrected_phone)

    assert get_error(redeem_invite(new_user_client, invite["code"])) == INVITE_INVALID


def test_sms_of_a_revoked_invite_is_not_sent(admin_client, school, new_teacher, notifier):
    [invite] = post_batch(admin_client, school, send_sms=True).json["items"]

    admin_client.delete(f"/invites/{invite['id']}")
    send_notifications()

    assert notifier.sms_messages == []


def test_redemption_without_a_name_keeps_the_members(
    admin_client, new_user_client, school, new_teacher
):
    [invite] = post_batch(admin_client, school).json["items"]

    member = redeem_invite(new_user_client, invite["code"], display_name=None).json

    assert (member["id"], member["display_name"]) == (str(new_teacher.id), "Awa Sow")


def test_preview_counts_no_sms_for_an_opted_out_or_unlinked_number(
    admin_client, school, class_group, pupil, parent
):
    create_sms_parent(school, pupil, phone=PHONE)
    create_sms_parent(school, pupil, phone=OTHER_PHONE, sms_enabled=False)
    factories.create_pupil(class_group, parent_phone="+221770000001")

    query = {"school_id": school.id, "class_id": class_group.id}
    preview = admin_client.get("/invites/batch", query_string=query).json

    assert (preview["recipient_count"], preview["sms_recipient_count"]) == (3, 1)
    assert preview["sms_segment_count"] == 1


def test_slip_of_a_pupil_without_a_parent_adds_one_only_at_its_redemption(
    admin_client, new_user_client, school, class_group, pupil
):
    [invite] = post_batch(admin_client, school, class_id=class_group.id).json["items"]
    assert factories.list_rows(Member, Member.role == "parent") == []

    redeem_invite(new_user_client, invite["code"])

    assert invite["pupils"][0]["id"] == str(pupil.id)
    assert new_user_client.get("/me").json["memberships"][0]["child_ids"] == [str(pupil.id)]


def test_siblings_slip_extends_the_parents_membership(
    admin_client, parent_client, school, class_group, pupil
):
    sibling = factories.create_pupil(class_group)
    [invite] = post_batch(admin_client, school, class_id=class_group.id).json["items"]

    redeem_invite(parent_client, invite["code"])

    [membership] = parent_client.get("/me").json["memberships"]
    assert set(membership["child_ids"]) == {str(pupil.id), str(sibling.id)}


def test_revoking_a_parent_ends_the_childs_slips(admin_client, school, class_group, pupil):
    post_batch(admin_client, school, class_id=class_group.id)

    patch_member(admin_client, create_sms_parent(school, pupil), active=False)
    post_batch(admin_client, school, class_id=class_group.id)

    assert factories.list_rows(Invite) == []


def test_deleting_a_pupil_deletes_her_slip(admin_client, school, class_group, pupil):
    post_batch(admin_client, school, class_id=class_group.id)

    admin_client.delete(f"/pupils/{pupil.id}")

    assert factories.list_rows(Invite) == []
