from nipo.features.accounts.sessions.services import SESSION_IDLE_TIMEOUT
from tests.support.accounts import put_push_token
from tests.support.factories import (
    create_client,
    create_member,
    create_parent_link,
    create_pupil,
)
from tests.support.members import map_unreachable_reasons, patch_member

PHONE = "+221771234567"
OTHER_PHONE = "+221781112233"


def test_unreachable_pupils_have_a_reason(admin_client, school, class_group, parent):
    create_pupil(class_group, "Awa", parent_phone=PHONE)
    create_pupil(class_group, "Bineta")
    create_pupil(class_group, "Coumba", withdrawn=True)
    revoked_parent = create_member(school, "parent", phone=OTHER_PHONE)
    create_parent_link(revoked_parent, create_pupil(class_group, "Omar", parent_phone=OTHER_PHONE))
    patch_member(admin_client, revoked_parent, active=False)
    patch_member(admin_client, parent, sms_enabled=False)

    assert map_unreachable_reasons(admin_client) == {
        "Awa": "not_linked",
        "Bineta": "no_phone",
        "Fatou": "opted_out",
        "Omar": "revoked",
    }


def test_parent_with_only_a_push_token_is_reachable(admin_client, parent_client, parent):
    patch_member(parent_client, parent, phone=None)

    put_push_token(parent_client, "device-token")

    assert map_unreachable_reasons(admin_client) == {}


def test_push_token_is_not_reachable_without_a_push_gateway(
    admin_client, parent_client, parent, notifier
):
    patch_member(parent_client, parent, phone=None)
    put_push_token(parent_client)
    notifier.channels = {"sms"}

    assert map_unreachable_reasons(admin_client) == {"Fatou": "no_phone"}


def test_push_token_of_an_expired_session_is_not_reachable(admin, parent_client, parent, clock):
    patch_member(parent_client, parent, phone=None)
    put_push_token(parent_client)

    clock.now += SESSION_IDLE_TIMEOUT

    assert map_unreachable_reasons(create_client(admin.user_id)) == {"Fatou": "no_phone"}
