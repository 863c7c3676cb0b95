"""Whom each role can write to."""

import pytest

from tests.support.factories import (
    create_member,
    create_slot,
)
from tests.support.groups import create_group
from tests.support.messages import (
    send_message,
)
from tests.support.responses import (
    list_values,
)


def test_parents_recipients_omit_the_teacher_of_another_group(
    school, class_group, pupil, teacher, parent_client
):
    german_teacher = create_member(school, "teacher", "Omar Kane")
    create_slot(class_group, teacher, group_id=create_group(class_group, [pupil]).id)
    create_slot(class_group, german_teacher, group_id=create_group(class_group, name="German").id)
    path = f"/pupils/{pupil.id}/message-recipients"

    assert list_values(parent_client, path, "teacher_name") == [None, "Mariama Ndiaye"]


def test_parents_recipients_are_the_office_and_the_pupils_teachers(
    slot, pupil, teacher, parent_client
):
    path = f"/pupils/{pupil.id}/message-recipients"

    assert list_values(parent_client, path, "teacher_name") == [None, "Mariama Ndiaye"]


@pytest.mark.usefixtures("parent")
def test_supervisors_only_recipient_is_the_office_conversation(pupil, supervisor_client):
    path = f"/pupils/{pupil.id}/message-recipients"

    assert list_values(supervisor_client, path, "teacher_member_id") == [None]


def test_supervisors_recipients_include_the_conversation_that_a_parent_started(
    pupil, supervisor, parent_client, supervisor_client
):
    path = f"/pupils/{pupil.id}/message-recipients"

    send_message(parent_client, pupil, teacher_member_id=supervisor.id)

    assert list_values(supervisor_client, path, "teacher_member_id") == [None, str(supervisor.id)]
