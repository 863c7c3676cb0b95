"""Who reads a pupil's history and the text of an excuse."""

from uuid import uuid4

import pytest
from sqlalchemy import delete

from nipo.models import ParentLink
from tests.support.dates import TODAY
from tests.support.excuses import create_parent_client, list_absences, patch_excuse, post_excuse
from tests.support.factories import (
    create_alert,
    create_class,
    create_client,
    create_member,
    create_pupil,
    create_roll,
    create_slot,
    execute_statement,
)
from tests.support.responses import FORBIDDEN, get_error, list_items, read_text_or_refusal

PUPIL_PATHS = [
    "/pupils/{}/absences",
    "/pupils/{}/calendar",
    "/pupils/{}/summary",
    "/excuses?pupil_id={}",
]
LIST_PATHS = ["/excuses", "/me/children", "/pupils", "/alerts", f"/rolls?date={TODAY}"]
NOTE = "She is at the maternity clinic."


@pytest.fixture
def classmate(class_group):
    return create_pupil(class_group, "Bineta", "Seck")


def read_response_bodies(client, pupil):
    paths = [*(path.format(pupil.id) for path in PUPIL_PATHS), *LIST_PATHS]
    return "".join(read_text_or_refusal(client.get(path)) for path in paths)


@pytest.mark.parametrize("path", PUPIL_PATHS)
def test_parent_gets_403_for_another_pupil(parent_client, classmate, path):
    assert get_error(parent_client.get(path.format(classmate.id))) == FORBIDDEN


@pytest.mark.parametrize("path", PUPIL_PATHS)
def test_admin_gets_403_for_a_missing_pupil(admin_client, path):
    assert get_error(admin_client.get(path.format(uuid4()))) == FORBIDDEN


@pytest.mark.parametrize("path", PUPIL_PATHS)
def test_teacher_gets_403_for_a_pupil_of_another_class(teacher_client, pupil, path):
    assert get_error(teacher_client.get(path.format(pupil.id))) == FORBIDDEN


@pytest.mark.parametrize("path", PUPIL_PATHS)
def test_admin_gets_403_for_a_pupil_of_another_school(admin_client, other_school, path):
    other_pupil = create_pupil(create_class(other_school))

    assert get_error(admin_client.get(path.format(other_pupil.id))) == FORBIDDEN


def test_parent_never_reads_another_pupils_name(
    admin_client, parent_client, pupil, classmate, slot
):
    create_roll(slot, TODAY, absent=[pupil, classmate])
    create_alert(classmate)
    post_excuse(admin_client, classmate)

    bodies = read_response_bodies(parent_client, pupil)

    assert (pupil.first_name in bodies, classmate.first_name in bodies) == (True, False)


def test_parent_reads_only_their_own_note(admin_client, parent_client, school, pupil, slot):
    create_roll(slot, TODAY, absent=[pupil])
    other_parent_note = post_excuse(create_parent_client(school, pupil), pupil, note=NOTE)
    patch_excuse(admin_client, other_parent_note, "accepted")
    post_excuse(admin_client, pupil, note=NOTE)
    post_excuse(parent_client, pupil, note="She is ill.")

    assert NOTE not in read_response_bodies(parent_client, pupil)
    assert list_absences(parent_client, pupil)[0]["excuse_note"] == "She is ill."


def test_unlinked_parent_no_longer_reads_their_notes(parent_client, pupil):
    post_excuse(parent_client, pupil, note=NOTE)
    execute_statement(delete(ParentLink))

    assert list_items(parent_client, "/excuses") == []


@pytest.mark.parametrize("role", ["teacher", "official"])
def test_staff_read_that_an_absence_is_excused_but_not_the_note(
    role_client, admin_client, pupil, slot
):
    create_roll(slot, TODAY, absent=[pupil])
    post_excuse(admin_client, pupil, note=NOTE)

    assert list_absences(role_client, pupil)[0]["excused"] is True
    assert NOTE not in read_response_bodies(role_client, pupil)


def test_teacher_who_is_a_parent_reads_no_note_about_a_pupil_they_teach(
    parent_client, school, teacher, pupil, classmate, slot
):
    client = create_parent_client(school, classmate, user_id=teacher.user_id)
    create_roll(slot, TODAY, absent=[pupil])
    post_excuse(parent_client, pupil, note=NOTE)

    assert NOTE not in read_response_bodies(client, pupil)


def test_teacher_who_is_a_parent_cannot_excuse_a_pupil_they_teach(
    school, teacher, pupil, classmate, slot
):
    client = create_parent_client(school, classmate, user_id=teacher.user_id)

    assert get_error(post_excuse(client, pupil)) == FORBIDDEN


@pytest.mark.parametrize("role", ["teacher", "official", "parent"])
def test_create_excuse_returns_403_without_the_admin_role_or_a_link(role_client, classmate, slot):
    assert get_error(post_excuse(role_client, classmate)) == FORBIDDEN


def test_create_excuse_returns_403_for_a_slot_of_another_class(
    admin_client, school, teacher, pupil
):
    other_slot = create_slot(create_class(school, "5e B"), teacher)

    assert get_error(post_excuse(admin_client, pupil, slot=other_slot)) == FORBIDDEN


def test_parent_cannot_accept_their_own_note(parent_client, pupil):
    response = patch_excuse(parent_client, post_excuse(parent_client, pupil), "accepted")

    assert get_error(response) == FORBIDDEN


def test_admin_cannot_decide_a_note_of_another_school(parent_client, other_school, pupil):
    other_admin_client = create_client(create_member(other_school, "admin").user_id)

    response = patch_excuse(other_admin_client, post_excuse(parent_client, pupil), "accepted")

    assert get_error(response) == FORBIDDEN
