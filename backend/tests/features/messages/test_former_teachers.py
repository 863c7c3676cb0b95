"""A parent's message to a teacher who has since lost access to the pupil."""

import pytest

from tests.support.factories import create_class
from tests.support.members import patch_member
from tests.support.messages import list_unread_counts, put_read_marker, send_message
from tests.support.pupils import move_pupil


@pytest.fixture
def message(parent_client, pupil, slot, teacher):
    return send_message(parent_client, pupil, teacher_member_id=teacher.id)


def test_message_is_unread_for_admins_after_a_class_move(admin_client, school, pupil, message):
    move_pupil(admin_client, pupil, create_class(school, "6e B"))

    assert list_unread_counts(admin_client, "message_count") == [1]


def test_message_is_unread_for_admins_after_a_revocation(admin_client, teacher, message):
    patch_member(admin_client, teacher, active=False)

    assert list_unread_counts(admin_client, "message_count") == [1]


def test_message_that_the_teacher_read_stays_read(admin_client, teacher_client, teacher, message):
    put_read_marker(teacher_client, message)

    patch_member(admin_client, teacher, active=False)

    assert list_unread_counts(admin_client, "message_count") == []
