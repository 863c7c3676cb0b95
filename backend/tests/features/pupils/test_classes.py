from datetime import date
from uuid import uuid4

from nipo.models import TimetableSlot
from tests.support.dates import TODAY
from tests.support.factories import (
    create_alert,
    create_class,
    create_pupil,
    create_pupils,
    create_roll,
    list_rows,
)
from tests.support.pupils import move_pupil, post_class
from tests.support.responses import FORBIDDEN, VALIDATION_FAILED, get_error, list_items


def list_names(response):
    return [item["name"] for item in response.json["items"]]


def get_statistics(summary):
    return summary["pupil_count"], summary["at_risk_count"], summary["attendance_rate"]


def test_create_class_trims_the_name(admin_client, school):
    response = post_class(admin_client, school, name="  6e A ")

    assert (response.status_code, response.json["name"]) == (201, "6e A")


def test_create_class_returns_422_for_a_blank_name(admin_client, school):
    response = post_class(admin_client, school, name="  ")

    assert get_error(response) == VALIDATION_FAILED
    assert response.json["fields"] == {"name": "string_too_short"}


def test_create_class_returns_403_for_a_teacher(teacher_client, school):
    response = post_class(teacher_client, school)

    assert get_error(response) == FORBIDDEN


def test_update_class_keeps_omitted_fields(admin_client, class_group):
    response = admin_client.patch(f"/classes/{class_group.id}", json={"name": "6e B"})

    assert (response.json["name"], response.json["level"]) == ("6e B", "6e")


def test_update_class_returns_403_for_a_missing_id(admin_client):
    response = admin_client.patch(f"/classes/{uuid4()}", json={"name": "6e B"})

    assert get_error(response) == FORBIDDEN


def test_list_classes_continues_from_the_cursor(admin_client, school):
    for name in ("Form C", "form a", "Fórm B"):
        create_class(school, name)

    first_page = admin_client.get("/classes?limit=2")
    cursor = first_page.json["next_cursor"]
    second_page = admin_client.get("/classes", query_string={"limit": 2, "cursor": cursor})

    assert (list_names(first_page), list_names(second_page)) == (["form a", "Fórm B"], ["Form C"])


def test_list_classes_orders_numbers_by_value(admin_client, school):
    for name in ("Form 10", "Form 2"):
        post_class(admin_client, school, name=name)

    assert list_names(admin_client.get("/classes")) == ["Form 2", "Form 10"]


def test_list_classes_marks_a_teachers_own_classes(teacher_client, school, slot):
    create_class(school, "6e B")

    items = list_items(teacher_client, "/classes")

    assert {item["name"]: item["is_own_class"] for item in items} == {"6e A": True, "6e B": False}


def test_get_class_gives_an_official_the_statistics(official_client, class_group, pupil, slot):
    create_pupils(class_group, 2)
    create_roll(slot, TODAY, absent=[pupil])
    create_alert(pupil)

    assert get_statistics(official_client.get(f"/classes/{class_group.id}").json) == (3, 1, 66.7)


def test_get_class_counts_no_withdrawn_pupil(admin_client, class_group):
    create_pupil(class_group, withdrawn=True)

    assert get_statistics(admin_client.get(f"/classes/{class_group.id}").json) == (0, 0, None)


def test_get_class_counts_no_roll_outside_the_term(admin_client, class_group, pupil, slot):
    create_roll(slot, date(2026, 12, 17), absent=[pupil])
    create_roll(slot, TODAY)

    assert admin_client.get(f"/classes/{class_group.id}").json["attendance_rate"] == 100


def test_get_class_hides_the_statistics_from_a_parent(parent_client, class_group, slot):
    create_roll(slot, TODAY)

    assert get_statistics(parent_client.get(f"/classes/{class_group.id}").json) == (
        None,
        None,
        None,
    )


def test_get_class_returns_403_for_another_school(admin_client, other_school):
    assert get_error(admin_client.get(f"/classes/{create_class(other_school).id}")) == FORBIDDEN


def test_list_summaries_gives_a_teacher_only_own_statistics(teacher_client, school, pupil, slot):
    create_pupil(create_class(school, "6e B"))

    items = list_items(teacher_client, "/classes/summaries")

    assert [get_statistics(item) for item in items] == [(1, 0, None), (None, None, None)]


def test_archive_class_ends_its_slots(admin_client, class_group, pupil, slot):
    create_roll(slot, TODAY)

    admin_client.patch(f"/classes/{class_group.id}", json={"archived": True})

    assert [row.valid_until for row in list_rows(TimetableSlot)] == [TODAY]


def test_archive_class_keeps_its_statistics(admin_client, class_group, pupil, slot):
    create_roll(slot, TODAY)

    response = admin_client.patch(f"/classes/{class_group.id}", json={"archived": True})

    assert get_statistics(response.json) == (1, 0, 100)


def test_restore_class_lists_it_as_active(admin_client, school):
    class_group = create_class(school, archived=True)

    admin_client.patch(f"/classes/{class_group.id}", json={"archived": False})

    assert list_names(admin_client.get("/classes?archived=false")) == ["6e A"]


def test_delete_class_removes_an_empty_class_with_slots(admin_client, class_group, slot):
    response = admin_client.delete(f"/classes/{class_group.id}")

    assert (response.status_code, list_names(admin_client.get("/classes"))) == (204, [])


def test_delete_class_returns_409_when_it_has_pupils(admin_client, class_group, pupil):
    response = admin_client.delete(f"/classes/{class_group.id}")

    assert get_error(response) == (409, "class_has_pupils")


def test_delete_class_returns_409_when_it_has_records(admin_client, school, pupil, slot):
    create_roll(slot, TODAY)
    move_pupil(admin_client, pupil, create_class(school, "6e B"))

    response = admin_client.delete(f"/classes/{slot.class_id}")

    assert get_error(response) == (409, "class_has_records")
