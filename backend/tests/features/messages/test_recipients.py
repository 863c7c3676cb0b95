"""Whom each role can write to."""

import pytest

from tests.support.factories import (
    create_member,
    create_pupil,
    create_slot,
)
from tests.support.groups import create_group
from tests.support.messages import (
    send_message,
)
from tests.support.responses import (
    list_values,
)


@pytest.fixture
def other_group(class_group):
    return create_group(class_group, [create_pupil(class_group)], "German")


def test_parents_recipients_omit_the_teacher_of_another_group(
    school, class_group, other_group, pupil, teacher, parent_client
):
    create_slot(class_group, teacher, group_id=create_group(class_group, [pupil]).id)
    create_slot(class_group, create_member(school, "teacher"), group_id=other_group.id)
    path = f"/pupils/{pupil.id}/message-recipients"

    assert list_values(parent_client, path, "teacher_name") == [None, "Mariama Ndiaye"]


def test_parents_recipients_include_a_supervisor_who_teaches_another_group(
    class_group, other_group, pupil, supervisor, parent_client
):
    create_slot(class_group, supervisor, group_id=other_group.id)
    path = f"/pupils/{pupil.id}/message-recipients"

    assert list_values(parent_client, path, "teacher_member_id") == [None, str(supervisor.id)]


def test_parents_recipients_include_the_teacher_of_an_empty_group(
    class_group, pupil, teacher, parent_client
):
    create_slot(class_group, teacher, group_id=create_group(class_group).id)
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
