"""A confidential note reaches admins and its author. tests/contract searches every read too."""

import pytest

from tests.support.accounts import put_push_token
from tests.support.cases import list_notes, plan_step, post_case, post_note
from tests.support.dates import TOMORROW
from tests.support.factories import create_client, create_member, create_parent_link
from tests.support.notifications import send_notifications
from tests.support.responses import FORBIDDEN, get_error
from tests.support.supervisors import create_supervisor


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "Private", "is_confidential": True},
        {"cause": "pregnancy_or_marriage", "is_confidential": False},
        {"cause": "safety"},
    ],
)
def test_only_admins_and_the_author_list_a_confidential_note(
    admin_client, supervisor_client, school, class_group, pupil, fields
):
    other_client = create_client(create_supervisor(school, class_group, position=1).user_id)

    post_note(supervisor_client, pupil, **fields)

    clients = (admin_client, supervisor_client, other_client)
    assert [len(list_notes(client, pupil)) for client in clients] == [1, 1, 0]


@pytest.mark.usefixtures("slot")
def test_teacher_reads_only_their_own_concern(teacher_client, supervisor_client, pupil):
    post_note(supervisor_client, pupil, text="Called")

    post_case(teacher_client, pupil, note="Tired")

    assert [note["text"] for note in list_notes(teacher_client, pupil)] == ["Tired"]
    assert [note["text"] for note in list_notes(supervisor_client, pupil)] == ["Called"]


@pytest.mark.usefixtures("slot")
@pytest.mark.parametrize("role", ["teacher", "supervisor"])
def test_response_to_a_write_omits_a_confidential_step(role_client, admin_client, pupil):
    plan_step(admin_client, pupil, TOMORROW, is_confidential=True)

    assert post_case(role_client, pupil).json["next_step"] is None


def test_teacher_reads_no_note_through_their_parent_link(teacher_client, teacher, school, pupil):
    create_parent_link(create_member(school, "parent", user_id=teacher.user_id), pupil)

    assert get_error(teacher_client.get(f"/pupils/{pupil.id}/notes")) == FORBIDDEN


@pytest.mark.usefixtures("parent")
def test_no_push_or_sms_quotes_a_note(
    admin_client, supervisor_client, notifier, roll_submitter, pupil
):
    for index, client in enumerate((admin_client, supervisor_client)):
        put_push_token(client, f"token-{index}")
    post_note(admin_client, pupil, text="Plans to marry", cause="pregnancy_or_marriage")

    roll_submitter.submit_days([pupil], ["A"] * 5)
    send_notifications()

    for messages in (notifier.push_messages, notifier.sms_messages):
        assert messages
        assert "marr" not in str(messages)
