from uuid import uuid4

import pytest

from tests.support import factories
from tests.support.accounts import read_mailed_code
from tests.support.members import erase_member, post_invite, redeem_invite
from tests.support.responses import CODE_INVALID, FORBIDDEN, RATE_LIMITED, UNAUTHORIZED, get_error
from tests.support.sms_codes import (
    OTHER_PHONE,
    PHONE,
    add_account_phone,
    read_sms_code,
    request_sms_code,
)
from tests.support.table_search import find_tables_containing


def request_verification(client, notifier):
    request_sms_code(client, path="/me/address-code")
    return {"phone": PHONE, "code": read_sms_code(notifier)}


def test_verified_phone_is_added_beside_the_email(teacher_client, notifier):
    email = teacher_client.get("/me").json["email"]

    add_account_phone(teacher_client, notifier)

    account = teacher_client.get("/me").json
    assert (account["email"], account["phone"]) == (email, PHONE)


def test_verified_email_replaces_the_previous_one(teacher_client, mail_messages):
    teacher_client.post("/me/address-code", json={"email": "Awa@example.org"})
    code = read_mailed_code(mail_messages)

    teacher_client.put("/me/address", json={"email": "awa@example.org", "code": code})

    assert teacher_client.get("/me").json["email"] == "awa@example.org"


def test_change_can_be_repeated_with_its_id(teacher_client, notifier):
    body = request_verification(teacher_client, notifier) | {"id": uuid4()}
    teacher_client.put("/me/address", json=body)

    assert get_error(teacher_client.put("/me/address", json=body)) is None


def test_code_is_invalid_for_another_number_account_or_purpose(
    teacher_client, admin_client, notifier
):
    body = request_verification(teacher_client, notifier)

    responses = [
        teacher_client.put("/me/address", json=body | {"phone": OTHER_PHONE}),
        admin_client.put("/me/address", json=body),
        teacher_client.post("/auth/session", json=body),
    ]

    assert list(map(get_error, responses)) == [CODE_INVALID] * 3


def test_phone_of_another_member_returns_409(teacher_client, admin_client, notifier):
    add_account_phone(admin_client, notifier)

    assert get_error(add_account_phone(teacher_client, notifier)) == (409, "address_taken")


def test_phone_of_an_account_without_members_is_reassigned(teacher_client, notifier):
    factories.create_user(email=None, phone=PHONE)

    add_account_phone(teacher_client, notifier)

    assert teacher_client.get("/me").json["phone"] == PHONE


def test_account_without_a_membership_cannot_send_an_sms(new_user_client):
    assert get_error(request_sms_code(new_user_client, path="/me/address-code")) == FORBIDDEN


def test_sign_in_and_verification_share_a_numbers_limit(anonymous_client, teacher_client):
    for _ in range(5):
        request_sms_code(anonymous_client)

    response = request_sms_code(teacher_client, path="/me/address-code")

    assert get_error(response) == RATE_LIMITED


@pytest.mark.parametrize(
    ("phones", "expected_error"),
    [([PHONE, PHONE], None), ([PHONE, OTHER_PHONE], UNAUTHORIZED)],
)
def test_only_replacing_a_phone_ends_the_other_sessions(
    teacher, teacher_client, notifier, phones, expected_error
):
    other_client = factories.create_client(teacher.user_id)

    for phone in phones:
        add_account_phone(teacher_client, notifier, phone)

    assert get_error(other_client.get("/me")) == expected_error
    assert get_error(teacher_client.get("/me")) is None


def test_replacing_the_accounts_phone_updates_the_members_phone(parent, parent_client, notifier):
    add_account_phone(parent_client, notifier, parent.phone)

    add_account_phone(parent_client, notifier)

    assert parent_client.get("/me").json["memberships"][0]["phone"] == PHONE


def test_only_an_admin_reads_a_members_addresses(
    teacher, teacher_client, admin_client, official_client, notifier
):
    add_account_phone(teacher_client, notifier)

    assert admin_client.get(f"/members/{teacher.id}").json["account_phone"] == PHONE
    member = official_client.get(f"/members/{teacher.id}").json
    assert (member["account_email"], member["account_phone"]) == (None, None)


def test_erasure_covers_an_added_phone(admin_client, class_group, parent, parent_client, notifier):
    factories.create_parent_link(parent, factories.create_pupil(class_group, parent_phone=PHONE))
    add_account_phone(parent_client, notifier)
    request_sms_code(parent_client)

    erase_member(admin_client, parent)

    assert find_tables_containing(PHONE) == set()


def test_erasure_covers_the_phone_that_joined(admin_client, school, class_group):
    parent = factories.create_member(school, "parent", user_id=None)
    factories.create_parent_link(parent, factories.create_pupil(class_group, parent_phone=PHONE))
    factories.create_member(school, "parent", user_id=None, phone=PHONE)
    code = post_invite(admin_client, school, "parent", member_id=parent.id).json["code"]
    redeem_invite(factories.create_client(factories.create_user(email=None, phone=PHONE).id), code)

    erase_member(admin_client, parent)

    assert find_tables_containing(PHONE) == set()


def test_erasure_covers_the_code_of_a_member_without_an_account(
    admin_client, anonymous_client, school
):
    parent = factories.create_member(school, "parent", user_id=None, phone=PHONE)
    request_sms_code(anonymous_client)

    erase_member(admin_client, parent)

    assert find_tables_containing(PHONE) == set()
