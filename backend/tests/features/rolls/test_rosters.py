"""The rosters that the app stores for offline use."""

from datetime import timedelta

import pytest

from tests.support.dates import LAST_WEEK, NEXT_WEEK, NOW, TODAY
from tests.support.factories import create_class, create_excuse, create_pupil, create_roll
from tests.support.pupils import move_pupil, patch_pupil
from tests.support.responses import FORBIDDEN, get_error, list_items, read_json
from tests.support.rolls import create_substitute_client


def get_roster(client, class_group):
    return client.get(f"/classes/{class_group.id}/roster")


def list_roster_versions(client, school):
    items = list_items(client, f"/roster-versions?school_id={school.id}")
    return {item["class_id"]: item["version"] for item in items}


def read_roster(client, class_group, **query):
    path = f"/classes/{class_group.id}/rolls"
    return read_json(client.get(path, query_string={"date": TODAY, **query}))["roster"]


def test_roster_lists_enrollments_by_name(teacher_client, slot, class_group):
    create_pupil(class_group, "Awa", "Fall")
    create_pupil(class_group, "Awa", "Édou", start_date=TODAY)

    enrollments = get_roster(teacher_client, class_group).json["enrollments"]

    assert [(item["last_name"], item["start_date"]) for item in enrollments] == [
        ("Édou", TODAY.isoformat()),
        ("Fall", None),
    ]


@pytest.mark.parametrize(("days_since_move", "expected_count"), [(6, 1), (7, 0)])
def test_teachers_roster_lists_a_moved_pupil_for_seven_days(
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
    move_pupil(admin_client, pupil, create_class(school, "6e B"))
    clock.now = NOW + timedelta(days=days_since_move)

    assert len(get_roster(teacher_client, class_group).json["enrollments"]) == expected_count


def test_roster_lists_accepted_excuses_without_their_text(teacher_client, slot, class_group, pupil):
    create_excuse(pupil, "accepted", start_date=LAST_WEEK, note="Malaria")
    create_excuse(pupil, "pending", start_date=LAST_WEEK, note="Malaria")

    assert get_roster(teacher_client, class_group).json["excuses"] == [
        {
            "pupil_id": str(pupil.id),
            "start_date": LAST_WEEK.isoformat(),
            "end_date": TODAY.isoformat(),
            "slot_id": None,
        }
    ]


@pytest.mark.parametrize("role", ["teacher", "official", "parent"])
def test_roster_returns_403_for_a_member_who_does_not_teach_the_class(role_client, class_group):
    assert get_error(get_roster(role_client, class_group)) == FORBIDDEN


@pytest.mark.parametrize("lesson_date", [TODAY, NEXT_WEEK])
def test_substitute_reads_the_roster(school, slot, class_group, pupil, lesson_date):
    client = create_substitute_client(school, slot, lesson_date)

    assert get_roster(client, class_group).status_code == 200


def test_teacher_lists_the_roster_versions_of_own_classes(
    teacher_client, school, slot, class_group, pupil
):
    create_class(school, "6e B")

    version = get_roster(teacher_client, class_group).json["version"]

    assert list_roster_versions(teacher_client, school) == {str(class_group.id): version}


def test_roster_version_changes_with_a_pupils_name(admin_client, school, pupil):
    versions = list_roster_versions(admin_client, school)

    patch_pupil(admin_client, pupil, first_name="Fatoumata")

    assert list_roster_versions(admin_client, school) != versions


def test_future_substitute_lists_the_roster_version(school, slot, class_group, pupil):
    client = create_substitute_client(school, slot, NEXT_WEEK)

    assert list(list_roster_versions(client, school)) == [str(class_group.id)]


def test_future_substitute_gets_403_for_a_pupil(school, slot, pupil):
    client = create_substitute_client(school, slot, NEXT_WEEK)

    assert get_error(client.get(f"/pupils/{pupil.id}")) == FORBIDDEN


def test_class_rolls_include_the_roster_when_no_version_is_sent(
    teacher_client, class_group, slot, pupil
):
    expected_roster = read_json(teacher_client.get(f"/classes/{class_group.id}/roster"))

    assert read_roster(teacher_client, class_group) == expected_roster


def test_class_rolls_omit_a_current_roster(teacher_client, class_group, slot, pupil):
    version = read_roster(teacher_client, class_group)["version"]

    assert read_roster(teacher_client, class_group, roster_version=version) is None


def test_class_rolls_include_a_changed_roster(teacher_client, class_group, slot, pupil):
    version = read_roster(teacher_client, class_group)["version"]
    create_pupil(class_group, "Binta")

    roster = read_roster(teacher_client, class_group, roster_version=version)

    assert len(roster["enrollments"]) == 2
