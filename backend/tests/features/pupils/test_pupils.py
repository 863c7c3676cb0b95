from datetime import date
from uuid import uuid4

import pytest

from tests.support.dates import LAST_WEEK, TODAY
from tests.support.factories import (
    create_alert,
    create_class,
    create_member,
    create_parent_link,
    create_pupil,
    create_roll,
    create_slot,
)
from tests.support.pupils import (
    get_roll_counts,
    list_first_names,
    patch_pupil,
    post_pupil,
    withdraw_pupil,
)
from tests.support.responses import FORBIDDEN, get_error, list_items


def get_restricted_fields(pupil_json):
    return tuple(pupil_json[name] for name in ("risk", "birth_date", "age", "parent_phone"))


def test_create_pupil_adds_a_list_item_without_a_rate(admin_client, class_group):
    post_pupil(admin_client, class_group)

    [item] = list_items(admin_client, f"/pupils?class_id={class_group.id}")

    assert (item["class_name"], item["attendance_rate"], item["risk"]) == ("6e A", None, "none")


def test_create_pupil_trims_and_composes_names(admin_client, class_group):
    response = post_pupil(admin_client, class_group, last_name=" Cisse\u0301 ")

    assert response.json["last_name"] == "Ciss\u00e9"


def test_create_pupil_parses_the_phone_with_the_schools_country(admin_client, class_group):
    response = post_pupil(admin_client, class_group, parent_phone="77 123 45 67")

    assert response.json["parent_phone"] == "+221771234567"


def test_create_pupil_returns_422_for_an_invalid_phone(admin_client, class_group):
    response = post_pupil(admin_client, class_group, parent_phone="77 12")

    assert get_error(response) == (422, "phone_invalid")
    assert response.json["fields"] == {"parent_phone": "phone_invalid"}


@pytest.mark.parametrize(
    ("birth_date", "expected_error"),
    [
        ("2018-02-26", (422, "age_out_of_range")),
        ("2018-02-25", None),
        ("2001-02-26", None),
        ("2001-02-25", (422, "age_out_of_range")),
    ],
)
def test_create_pupil_accepts_ages_9_to_25(admin_client, class_group, birth_date, expected_error):
    response = post_pupil(admin_client, class_group, birth_date=birth_date)

    assert get_error(response) == expected_error


def test_create_pupil_has_no_start_date_before_the_first_roll(admin_client, class_group):
    assert post_pupil(admin_client, class_group).json["enrollment_start_date"] is None


def test_create_pupil_starts_today_after_the_first_roll(admin_client, class_group, pupil, slot):
    create_roll(slot, LAST_WEEK)

    assert post_pupil(admin_client, class_group).json["enrollment_start_date"] == "2027-02-25"


def test_create_pupil_returns_409_for_an_archived_class(admin_client, school):
    response = post_pupil(admin_client, create_class(school, archived=True))

    assert get_error(response) == (409, "class_archived")


def test_create_pupil_returns_403_for_a_teacher(teacher_client, class_group, slot):
    assert get_error(post_pupil(teacher_client, class_group)) == FORBIDDEN


def test_update_pupil_accepts_an_unchanged_birth_date_past_25(admin_client, class_group):
    pupil = create_pupil(class_group, birth_date=date(2000, 1, 1))

    response = patch_pupil(admin_client, pupil, birth_date="2000-01-01")

    assert response.status_code == 200


def test_update_pupil_checks_a_changed_birth_date(admin_client, pupil):
    response = patch_pupil(admin_client, pupil, birth_date="2000-01-01")

    assert get_error(response) == (422, "age_out_of_range")
    assert response.json["fields"] == {"birth_date": "age_out_of_range"}


@pytest.mark.parametrize(
    ("payload", "expected_phone"),
    [({"first_name": "Aya"}, "+221771234567"), ({"parent_phone": None}, None)],
)
def test_update_pupil_clears_only_a_null_phone(admin_client, class_group, payload, expected_phone):
    pupil = create_pupil(class_group, parent_phone="+221771234567")

    response = admin_client.patch(f"/pupils/{pupil.id}", json=payload)

    assert response.json["parent_phone"] == expected_phone


def test_update_pupil_makes_the_new_name_searchable(admin_client, pupil):
    patch_pupil(admin_client, pupil, last_name="Sow")

    assert list_first_names(admin_client, search="sow") == ["Fatou"]


def test_update_pupil_recounts_rolls_after_a_gender_correction(admin_client, pupil, slot):
    create_roll(slot, TODAY, absent=[pupil])

    patch_pupil(admin_client, pupil, gender="M")

    assert get_roll_counts() == {"F": (0, 0), "M": (1, 1)}


@pytest.mark.parametrize(
    ("role", "expected_fields"),
    [
        ("admin", ("watch", "2014-04-03", 12, "+221765550102")),
        ("teacher", ("watch", None, None, None)),
        ("official", ("watch", None, None, None)),
        ("parent", (None, "2014-04-03", 12, "+221765550102")),
    ],
)
def test_get_pupil_omits_what_the_role_may_not_see(
    role_client, class_group, slot, parent, expected_fields
):
    child = create_pupil(class_group, parent_phone="+221765550102")
    create_parent_link(parent, child)
    create_alert(child)

    response = role_client.get(f"/pupils/{child.id}")

    assert get_restricted_fields(response.json) == expected_fields


def test_list_pupils_applies_each_role_of_a_teacher_who_is_a_parent(
    teacher_client, school, teacher, pupil, slot
):
    child = create_pupil(create_class(school, "6e B"), "Aya", "Ndiaye")
    create_parent_link(create_member(school, "parent", user_id=teacher.user_id), child)

    items = list_items(teacher_client, "/pupils")

    assert {item["first_name"]: get_restricted_fields(item) for item in items} == {
        "Fatou": ("none", None, None, None),
        "Aya": (None, "2014-04-03", 12, None),
    }


def test_get_pupil_returns_403_to_a_parent_for_a_classmate(parent_client, class_group):
    assert get_error(parent_client.get(f"/pupils/{create_pupil(class_group).id}")) == FORBIDDEN


def test_get_pupil_returns_403_to_a_teacher_outside_own_classes(teacher_client, pupil):
    assert get_error(teacher_client.get(f"/pupils/{pupil.id}")) == FORBIDDEN


def test_list_pupils_returns_403_for_a_missing_class(admin_client):
    assert get_error(admin_client.get(f"/pupils?class_id={uuid4()}")) == FORBIDDEN


def test_list_pupils_sorts_without_case_or_accents(admin_client, class_group):
    for first_name, last_name in [("Third", "FALL"), ("Second", "Élimane"), ("First", "diop")]:
        create_pupil(class_group, first_name, last_name)

    assert list_first_names(admin_client) == ["First", "Second", "Third"]


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("AISSA", ["Aïssatou"]),
        ("ndiaye", ["Aïssatou"]),
        ("aïssatou n’diaye", ["Aïssatou"]),
        ("%", []),
    ],
)
def test_list_pupils_searches_the_school(admin_client, school, pupil, search, expected_names):
    create_pupil(create_class(school, "6e B"), "Aïssatou", "N'Diaye")

    assert list_first_names(admin_client, search=search) == expected_names


def test_list_pupils_filters_by_risk(admin_client, class_group, pupil):
    create_pupil(class_group)
    create_alert(pupil)

    assert list_first_names(admin_client, filter="at_risk") == ["Fatou"]


def test_list_pupils_at_risk_reveals_nothing_to_a_parent(parent_client, pupil):
    create_alert(pupil)

    assert list_first_names(parent_client, filter="at_risk") == []


@pytest.mark.parametrize(("roll_count", "expected_names"), [(10, ["Fatou"]), (11, [])])
def test_list_pupils_is_chronically_absent_from_10_percent(
    admin_client, class_group, teacher, pupil, roll_count, expected_names
):
    for index in range(roll_count):
        create_roll(create_slot(class_group, teacher), TODAY, absent=[pupil] if index == 0 else [])

    assert list_first_names(admin_client, filter="chronically_absent") == expected_names


@pytest.mark.parametrize(
    ("pupil_filter", "expected_names"),
    [
        ("enrolled", ["Fatou"]),
        ("dropouts", ["Awa"]),
        ("withdrawn", ["Awa", "Binta", "Coumba"]),
        ("all", ["Awa", "Binta", "Coumba", "Fatou"]),
    ],
)
def test_list_pupils_filters_withdrawals(
    admin_client, class_group, pupil, pupil_filter, expected_names
):
    withdraw_pupil(admin_client, create_pupil(class_group, "Awa", "Ba"))
    withdraw_pupil(admin_client, create_pupil(class_group, "Binta", "Ba"), reason="transfer")
    withdraw_pupil(admin_client, create_pupil(class_group, "Coumba", "Ba"), date(2026, 12, 1))

    assert list_first_names(admin_client, filter=pupil_filter) == expected_names


def test_approximate_birth_date_is_stored_as_1_july(admin_client, class_group):
    response = post_pupil(admin_client, class_group, is_birth_date_approximate=True)

    assert response.json["birth_date"] == "2014-07-01"


def test_new_birth_date_is_exact(admin_client, class_group):
    pupil_id = post_pupil(admin_client, class_group, is_birth_date_approximate=True).json["id"]

    body = admin_client.patch(f"/pupils/{pupil_id}", json={"birth_date": "2013-02-09"}).json

    assert (body["birth_date"], body["is_birth_date_approximate"]) == ("2013-02-09", False)
