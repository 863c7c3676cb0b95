from datetime import time, timedelta
from uuid import uuid4

import pytest

from tests.support.dates import TODAY
from tests.support.factories import create_class, create_member, create_slot
from tests.support.responses import FORBIDDEN, get_error, list_invalid_fields, list_values
from tests.support.timetable import patch_slot, post_slot


def test_admin_creates_a_slot_that_names_its_class_and_teacher(admin_client, class_group, teacher):
    response = post_slot(admin_client, class_group, teacher)

    assert response.status_code == 201
    assert (response.json["class_name"], response.json["teacher_name"]) == (
        "6e A",
        "Mariama Ndiaye",
    )


def test_create_slot_stores_a_blank_room_as_null(admin_client, class_group, teacher):
    assert post_slot(admin_client, class_group, teacher, room="  ").json["room"] is None


def test_create_slot_describes_the_class_slot_that_it_overlaps(
    admin_client, school, class_group, teacher
):
    post_slot(admin_client, class_group, teacher)
    other_teacher = create_member(school, "teacher")

    response = post_slot(admin_client, class_group, other_teacher, start="08:30", end="09:30")

    assert get_error(response) == (422, "slot_overlap")
    assert response.json["fields"] == {"start": "slot_overlap"}
    assert response.json["details"] == {
        "conflict": "class",
        "class_name": "6e A",
        "teacher_name": "Mariama Ndiaye",
        "subject": "Mathematics",
        "weekday": 1,
        "start": "08:00",
        "end": "09:00",
    }


def test_create_slot_refuses_a_teacher_who_is_in_another_class(admin_client, school, slot, teacher):
    response = post_slot(admin_client, create_class(school, "5e B"), teacher, weekday=slot.weekday)

    assert get_error(response) == (422, "slot_overlap")
    assert response.json["details"]["conflict"] == "teacher"


@pytest.mark.parametrize(
    ("start", "end", "expected_error"),
    [
        ("07:00", "08:00", None),
        ("09:00", "10:00", None),
        ("07:00", "08:01", (422, "slot_overlap")),
        ("08:59", "10:00", (422, "slot_overlap")),
        ("08:15", "08:45", (422, "slot_overlap")),
        ("07:00", "10:00", (422, "slot_overlap")),
    ],
)
def test_slots_are_half_open_intervals(
    admin_client, class_group, teacher, slot, start, end, expected_error
):
    response = post_slot(
        admin_client, class_group, teacher, weekday=slot.weekday, start=start, end=end
    )

    assert get_error(response) == expected_error


@pytest.mark.parametrize(
    ("overrides", "field_name"),
    [
        ({"start": "8h"}, "start"),
        ({"weekday": 7}, "weekday"),
        ({"subject": " "}, "subject"),
        ({"repeat_weekdays": [0]}, "repeat_weekdays.0"),
    ],
)
def test_create_slot_names_the_invalid_field(
    admin_client, class_group, teacher, overrides, field_name
):
    response = post_slot(admin_client, class_group, teacher, **overrides)

    assert list_invalid_fields(response) == [field_name]


@pytest.mark.parametrize("end", ["08:00", "07:00"])
def test_create_slot_requires_an_end_after_its_start(admin_client, class_group, teacher, end):
    response = post_slot(admin_client, class_group, teacher, end=end)

    assert get_error(response) == (422, "slot_times_invalid")
    assert response.json["fields"] == {"end": "slot_times_invalid"}


def test_create_slot_repeats_it_once_on_each_other_weekday(admin_client, class_group, teacher):
    post_slot(admin_client, class_group, teacher, repeat_weekdays=[5, 3, 1, 3])

    assert list_values(admin_client, "/slots", "weekday") == [1, 3, 5]


def test_create_slot_saves_no_weekday_when_one_overlaps(admin_client, class_group, teacher, slot):
    response = post_slot(admin_client, class_group, teacher, repeat_weekdays=[2, slot.weekday])

    assert get_error(response) == (422, "slot_overlap")
    assert list_values(admin_client, "/slots", "id") == [str(slot.id)]


@pytest.mark.parametrize(("role", "active"), [("parent", True), ("teacher", False)])
def test_create_slot_requires_an_active_teacher(admin_client, school, class_group, role, active):
    response = post_slot(admin_client, class_group, create_member(school, role, active=active))

    assert get_error(response) == (422, "teacher_invalid")
    assert response.json["fields"] == {"teacher_member_id": "teacher_invalid"}


def test_create_slot_returns_403_for_a_teacher_of_the_admins_other_school(
    admin_client, admin, other_school, class_group
):
    create_member(other_school, "admin", user_id=admin.user_id)

    response = post_slot(admin_client, class_group, create_member(other_school, "teacher"))

    assert get_error(response) == FORBIDDEN


def test_create_slot_refuses_an_archived_class(admin_client, school, teacher):
    response = post_slot(admin_client, create_class(school, archived=True), teacher)

    assert get_error(response) == (409, "class_archived")


def test_teacher_cannot_change_the_timetable(teacher_client, class_group, teacher, slot):
    responses = [
        post_slot(teacher_client, class_group, teacher),
        patch_slot(teacher_client, slot, room="R4"),
        teacher_client.delete(f"/slots/{slot.id}"),
    ]

    assert list(map(get_error, responses)) == [FORBIDDEN] * 3


def test_list_slots_filters_by_class(admin_client, school, teacher, slot):
    create_slot(create_class(school, "5e B"), teacher, weekday=1)

    assert list_values(admin_client, "/slots", "id", class_id=slot.class_id) == [str(slot.id)]


def test_list_slots_filters_by_teacher(admin_client, school, class_group, teacher, slot):
    create_slot(class_group, create_member(school, "teacher"), weekday=1)

    assert list_values(admin_client, "/slots", "id", teacher_member_id=teacher.id) == [str(slot.id)]


def test_list_slots_continues_from_the_cursor(admin_client, class_group, teacher, slot):
    create_slot(class_group, teacher, start=time(9), end=time(10))

    cursor = admin_client.get("/slots?limit=1").json["next_cursor"]

    assert list_values(admin_client, "/slots", "start", cursor=cursor) == ["09:00"]


def test_list_slots_includes_those_ended_in_the_last_7_days_on_request(
    teacher_client, class_group, teacher
):
    for age_days in (7, 8):
        create_slot(class_group, teacher, valid_until=TODAY - timedelta(days=age_days))

    end_dates = list_values(teacher_client, "/slots", "valid_until", include_recently_ended=True)

    assert end_dates == ["2027-02-18"]


def test_parent_lists_only_the_slots_of_their_childs_class(parent_client, school, teacher, slot):
    create_slot(create_class(school, "5e B"), teacher, weekday=1)

    assert list_values(parent_client, "/slots", "id") == [str(slot.id)]


def test_parent_gets_403_for_the_timetable_of_another_class(parent_client, school):
    response = parent_client.get(f"/slots?class_id={create_class(school, '5e B').id}")

    assert get_error(response) == FORBIDDEN


def test_get_slot_returns_403_for_a_missing_id(admin_client):
    assert get_error(admin_client.get(f"/slots/{uuid4()}")) == FORBIDDEN
