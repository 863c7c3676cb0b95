"""The supervisor of class_group also teaches other_pupil, whom they read but do not supervise."""

from functools import partial

import pytest

from tests.support.dates import LAST_WEEK, TODAY, TWO_WEEKS_AGO
from tests.support.delayed_body import DelayedBody
from tests.support.excuses import create_parent_client, list_absences, patch_excuse, post_excuse
from tests.support.factories import (
    create_class,
    create_client,
    create_pupil,
    create_roll,
    create_slot,
)
from tests.support.responses import FORBIDDEN, get_error, list_values
from tests.support.rolls import read_statuses, submit_roll
from tests.support.supervisors import create_supervisor, put_supervisors

PHONE = "+221770001122"


@pytest.fixture
def other_class(school, supervisor):
    other_class = create_class(school, "5e B")
    create_slot(other_class, supervisor)
    create_supervisor(school, other_class)
    return other_class


@pytest.fixture
def other_pupil(other_class):
    return create_pupil(other_class, parent_phone=PHONE)


@pytest.mark.parametrize(
    ("roll_date", "expected"), [(LAST_WEEK, "applied"), (TWO_WEEKS_AGO, "pending_approval")]
)
def test_supervisor_takes_another_teachers_roll_for_seven_days(
    supervisor_client, slot, pupil, roll_date, expected
):
    assert submit_roll(supervisor_client, slot, [pupil], roll_date).json["outcome"] == expected


def test_supervisor_corrects_the_teachers_roll(teacher_client, supervisor_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil], absent=[pupil])

    submit_roll(supervisor_client, slot, [pupil], late=[pupil], base_revision=1)

    assert read_statuses(teacher_client, slot, [pupil]) == ["late"]


def test_supervisor_cannot_take_another_teachers_roll_in_another_class(
    supervisor_client, teacher, other_class, other_pupil
):
    response = submit_roll(supervisor_client, create_slot(other_class, teacher), [other_pupil])

    assert get_error(response) == FORBIDDEN


def test_offline_schedule_has_the_supervised_slots_only(
    supervisor_client, school, slot, other_class
):
    schedule = supervisor_client.get(f"/me/schedule?school_id={school.id}").json["schedule"]

    assert [item["id"] for item in schedule["supervised_slots"]] == [str(slot.id)]


def test_recent_rolls_include_the_supervised_classes(supervisor_client, school, slot, pupil):
    create_roll(slot, LAST_WEEK)

    dates = list_values(supervisor_client, "/rolls/recent", "date", school_id=school.id)

    assert dates == [str(LAST_WEEK)]


def test_missing_rolls_are_those_of_the_supervised_classes(
    supervisor_client, slot, pupil, other_pupil
):
    slot_ids = list_values(supervisor_client, "/analysis/missing-rolls", "slot_id")

    assert set(slot_ids) == {str(slot.id)}


def test_supervisor_reads_the_parent_phone_but_not_the_birth_date(supervisor_client, class_group):
    pupil = create_pupil(class_group, parent_phone=PHONE)

    body = supervisor_client.get(f"/pupils/{pupil.id}").json

    assert (body["parent_phone"], body["birth_date"]) == (PHONE, None)


def test_supervisor_reads_the_linked_parents_contact(supervisor_client, pupil, parent):
    contacts = supervisor_client.get(f"/pupils/{pupil.id}/summary").json["parent_contacts"]

    assert contacts == [{"name": parent.display_name, "phone": parent.phone}]


@pytest.mark.parametrize("path", ["/pupils", "/pupils/{}", "/pupils/{}/summary"])
def test_supervisor_reads_no_phone_in_another_class(supervisor_client, other_pupil, path):
    response = supervisor_client.get(path.format(other_pupil.id))

    assert (get_error(response), PHONE in response.text) == (None, False)


def test_supervisor_excuses_an_absence_of_any_date(supervisor_client, slot, pupil):
    create_roll(slot, TWO_WEEKS_AGO, absent=[pupil])

    post_excuse(supervisor_client, pupil, TWO_WEEKS_AGO)

    assert [absence["excused"] for absence in list_absences(supervisor_client, pupil)] == [True]


def test_supervisor_cannot_excuse_in_another_class(supervisor_client, other_pupil):
    assert get_error(post_excuse(supervisor_client, other_pupil)) == FORBIDDEN


def test_supervisor_accepts_a_parents_note(supervisor_client, parent_client, pupil):
    excuse_response = post_excuse(parent_client, pupil, note="Malaria")

    body = patch_excuse(supervisor_client, excuse_response, "accepted").json

    assert (body["state"], body["note"]) == ("accepted", "Malaria")


def test_supervisor_reads_no_note_of_another_class(admin_client, supervisor_client, other_pupil):
    post_excuse(admin_client, other_pupil, note="Malaria")

    assert list_values(supervisor_client, "/excuses", "note") == []


def test_supervisor_writes_as_a_parent_for_their_child_in_another_class(
    school, supervisor, other_pupil
):
    client = create_parent_client(school, other_pupil, user_id=supervisor.user_id)

    body = post_excuse(client, other_pupil, note="Malaria").json

    assert (body["state"], body["author_role"]) == ("pending", "parent")


def test_supervisor_cannot_accept_the_note_for_their_child_in_another_class(
    school, supervisor, other_pupil
):
    client = create_parent_client(school, other_pupil, user_id=supervisor.user_id)

    response = patch_excuse(client, post_excuse(client, other_pupil), "accepted")

    assert get_error(response) == FORBIDDEN


@pytest.mark.parametrize("path", ["/excuses", "/pupils/{}/absences"])
def test_note_written_while_the_class_had_no_supervisor_stays_confidential(
    parent_client, school, class_group, slot, pupil, path
):
    create_roll(slot, TODAY, absent=[pupil])
    post_excuse(parent_client, pupil, note="Malaria")
    client = create_client(create_supervisor(school, class_group).user_id)

    response = client.get(path.format(pupil.id))

    assert (get_error(response), "Malaria" in response.text) == (None, False)


def test_supervisors_undo_keeps_a_day_that_a_confidential_excuse_covers(
    admin_client, school, class_group, slot, pupil
):
    create_roll(slot, TODAY, absent=[pupil])
    post_excuse(admin_client, pupil, note="Malaria")
    client = create_client(create_supervisor(school, class_group).user_id)

    patch_excuse(client, post_excuse(client, pupil), "declined")

    assert [absence["excused"] for absence in list_absences(client, pupil)] == [True]


def test_supervisor_removed_during_a_request_cannot_excuse(
    admin_client, supervisor_client, class_group, supervisor, pupil
):
    create_slot(class_group, supervisor)
    body = {"pupil_id": pupil.id, "start_date": TODAY, "end_date": TODAY}
    stream = DelayedBody(body, partial(put_supervisors, admin_client, class_group, []))

    response = supervisor_client.post(
        "/excuses", content_type="application/json", input_stream=stream
    )

    assert get_error(response) == FORBIDDEN
