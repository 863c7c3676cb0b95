import pytest

from nipo.features.pupils.classes.rules import build_class_sort_key
from tests.support.factories import create_class
from tests.support.pupils import post_class
from tests.support.responses import get_error, list_values


@pytest.mark.parametrize(
    "names",
    [
        ["6e A", "6ème B", "5e A", "3e C", "2de A", "1re L", "Tle S"],
        ["Form 2", "form 3", "Form 10"],
        ["1A", "1E", "2A", "2E"],
    ],
)
def test_classes_sort_by_ascending_level(names):
    keys = [build_class_sort_key(name) for name in names]

    assert keys == sorted(set(keys))


CLASS_NAME_TAKEN = (409, "class_name_taken")


@pytest.mark.parametrize(("year", "expected"), [(2026, CLASS_NAME_TAKEN), (2027, None)])
def test_name_is_unique_in_its_year_whatever_its_case(
    admin_client, school, class_group, year, expected
):
    assert get_error(post_class(admin_client, school, name="6E a", year=year)) == expected


@pytest.mark.parametrize(
    ("stored_values", "changes"),
    [
        ({"name": "6e B"}, {"name": "6e A"}),
        ({"year": 2027}, {"year": 2026}),
        ({"archived": True}, {"archived": False}),
    ],
)
def test_edit_cannot_duplicate_a_name(admin_client, school, class_group, stored_values, changes):
    other_class = create_class(school, **stored_values)

    response = admin_client.patch(f"/classes/{other_class.id}", json=changes)

    assert get_error(response) == CLASS_NAME_TAKEN


@pytest.mark.parametrize("changes", [{"level": "5e"}, {"archived": True}])
def test_class_with_a_stored_duplicate_stays_editable(admin_client, school, class_group, changes):
    duplicate = create_class(school)

    assert get_error(admin_client.patch(f"/classes/{duplicate.id}", json=changes)) is None


def test_new_class_takes_the_existing_spelling_of_its_level(admin_client, school, class_group):
    assert post_class(admin_client, school, level="6E").json["level"] == "6e"


def test_correcting_a_levels_spelling_changes_each_of_its_classes(
    admin_client, school, class_group
):
    create_class(school, "6e B")

    admin_client.patch(f"/classes/{class_group.id}", json={"level": "6è"})

    assert list_values(admin_client, "/classes", "level") == ["6è", "6è"]
