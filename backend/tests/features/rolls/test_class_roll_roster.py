from tests.support.dates import TODAY
from tests.support.factories import create_pupil
from tests.support.responses import read_json


def read_roster(client, class_group, **query):
    path = f"/classes/{class_group.id}/rolls"
    return read_json(client.get(path, query_string={"date": TODAY, **query}))["roster"]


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
