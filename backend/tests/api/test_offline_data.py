"""The rosters and compact rolls that the app stores."""

from datetime import time, timedelta

import pytest

from tests.support.application import NOW, TODAY
from tests.support.factories import (
    create_class,
    create_member,
    create_pupil,
    create_pupils,
    create_roll,
    create_slot,
)
from tests.support.rolls import (
    LAST_WEEK,
    create_substitute_client,
    create_week_excuse,
    submit_roll,
)


def get_roster(client, class_group):
    return client.get(f"/classes/{class_group.id}/roster")


def list_roster_versions(client, school):
    items = client.get(f"/roster-versions?school_id={school.id}").json["items"]
    return {item["class_id"]: item["version"] for item in items}


def get_recent_rolls(client, school, **filters):
    return client.get("/rolls/recent", query_string={"school_id": school.id, **filters}).json


def test_roster_lists_enrollments_by_name(teacher_client, slot, class_group):
    create_pupil(class_group, "Awa", "Fall")
    create_pupil(class_group, "Awa", "Édou", start_date=TODAY)

    enrollments = get_roster(teacher_client, class_group).json["enrollments"]

    assert [(item["last_name"], item["start_date"]) for item in enrollments] == [
        ("Édou", TODAY.isoformat()),
        ("Fall", None),
    ]


@pytest.mark.parametrize(("days_since_move", "expected_count"), [(6, 1), (7, 0)])
def test_teachers_roster_lists_a_moved_pupil_while_her_rolls_can_be_taken(
    admin_client,
    teacher_client,
    clock,
    school,
    slot,
    class_group,
    pupil,
    days_since_move,
    expected_count,
):
    create_roll(slot, LAST_WEEK)
    admin_client.patch(f"/pupils/{pupil.id}", json={"class_id": create_class(school, "6e B").id})
    clock.now = NOW + timedelta(days=days_since_move)

    assert len(get_roster(teacher_client, class_group).json["enrollments"]) == expected_count


def test_roster_lists_accepted_excuses_without_their_text(teacher_client, slot, class_group, pupil):
    create_week_excuse(pupil, "accepted")
    create_week_excuse(pupil, "pending")

    assert get_roster(teacher_client, class_group).json["excuses"] == [
        {
            "pupil_id": str(pupil.id),
            "start_date": LAST_WEEK.isoformat(),
            "end_date": TODAY.isoformat(),
            "slot_id": None,
        }
    ]


@pytest.mark.parametrize("client_name", ["teacher_client", "official_client", "parent_client"])
def test_roster_returns_403_for_a_member_who_does_not_teach_the_class(
    request, class_group, client_name
):
    assert get_roster(request.getfixturevalue(client_name), class_group).status_code == 403


def test_substitute_reads_the_roster(school, slot, class_group):
    client = create_substitute_client(school, slot, TODAY)

    assert get_roster(client, class_group).status_code == 200


def test_teacher_lists_the_roster_versions_of_own_classes(
    teacher_client, school, slot, class_group, pupil
):
    create_class(school, "6e B")

    version = get_roster(teacher_client, class_group).json["version"]

    assert list_roster_versions(teacher_client, school) == {str(class_group.id): version}


def test_roster_version_changes_with_a_pupils_name(admin_client, school, pupil):
    versions = list_roster_versions(admin_client, school)

    admin_client.patch(f"/pupils/{pupil.id}", json={"first_name": "Fatoumata"})

    assert list_roster_versions(admin_client, school) != versions


def test_recent_roll_lists_absent_and_late_pupils_only(teacher_client, school, slot, class_group):
    pupils = create_pupils(class_group, 3)
    create_roll(slot, TODAY, absent=pupils[:1], late=pupils[1:2])

    (roll,) = get_recent_rolls(teacher_client, school)["items"]

    assert roll["absent_pupil_ids"] == [str(pupils[0].id)]
    assert roll["late_pupil_ids"] == [str(pupils[1].id)]


def test_recent_rolls_hold_a_week_of_own_lessons_and_a_colleagues_of_today(
    teacher_client, school, slot, class_group, pupil
):
    other_slot = create_slot(class_group, create_member(school, "teacher"), start=time(7))
    for roll_date in (LAST_WEEK - timedelta(days=7), LAST_WEEK, TODAY):
        create_roll(slot, roll_date)
        create_roll(other_slot, roll_date)

    rolls = get_recent_rolls(teacher_client, school)["items"]

    assert [(roll["date"], roll["start"]) for roll in rolls] == [
        (LAST_WEEK.isoformat(), "08:00"),
        (TODAY.isoformat(), "07:00"),
        (TODAY.isoformat(), "08:00"),
    ]


def test_recent_rolls_are_incremental_within_a_day(teacher_client, clock, school, slot, pupil):
    submit_roll(teacher_client, slot, [pupil])
    clock.now += timedelta(hours=1)
    synced_at = get_recent_rolls(teacher_client, school)["synced_at"]
    submit_roll(teacher_client, slot, [pupil], LAST_WEEK)

    page = get_recent_rolls(teacher_client, school, synced_at=synced_at)

    assert page["is_incremental"]
    assert [roll["date"] for roll in page["items"]] == [LAST_WEEK.isoformat()]


@pytest.mark.parametrize("synced_at", ["2027-02-24T23:59:00Z", "0001-01-01T00:00:00+14:00"])
def test_first_recent_rolls_of_a_day_are_complete(teacher_client, school, slot, pupil, synced_at):
    create_roll(slot, LAST_WEEK)

    page = get_recent_rolls(teacher_client, school, synced_at=synced_at)

    assert (page["is_incremental"], len(page["items"])) == (False, 1)


def test_class_rolls_start_with_the_last_earlier_roll(
    teacher_client, teacher, slot, class_group, pupil
):
    later_slot = create_slot(class_group, teacher, start=time(9), end=time(10))
    create_roll(slot, LAST_WEEK)
    create_roll(later_slot, LAST_WEEK)
    create_roll(slot, TODAY)

    rolls = teacher_client.get(f"/classes/{class_group.id}/rolls?date={TODAY}").json["items"]

    assert [(roll["date"], roll["start"]) for roll in rolls] == [
        (LAST_WEEK.isoformat(), "09:00"),
        (TODAY.isoformat(), "08:00"),
    ]


def test_future_substitute_reads_the_roster_but_no_rate_or_risk(school, slot, class_group, pupil):
    client = create_substitute_client(school, slot, TODAY + timedelta(weeks=1))

    assert list(list_roster_versions(client, school)) == [str(class_group.id)]
    assert get_roster(client, class_group).status_code == 200
    assert client.get(f"/pupils/{pupil.id}").status_code == 403
