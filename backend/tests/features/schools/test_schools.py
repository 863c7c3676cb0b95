from datetime import UTC, datetime, timedelta

import pytest

from nipo.models import Pupil, School, Term
from tests.support.dates import LAST_WEEK, TODAY
from tests.support.factories import (
    create_roll,
    list_rows,
)
from tests.support.responses import FORBIDDEN, get_error, list_invalid_fields
from tests.support.schools import patch_school, post_school


def test_create_school_makes_the_creator_its_admin(new_user_client):
    school = post_school(new_user_client).json

    [membership] = new_user_client.get("/me").json["memberships"]
    assert (membership["role"], membership["school"]) == ("admin", school)


def test_create_school_applies_the_default_thresholds(new_user_client):
    expected_thresholds = {
        "alert_absences": 3,
        "alert_window_days": 14,
        "alert_count_unit": "lesson",
        "risk_rate_pct": 85,
        "gap_flag_pts": 5,
    }

    assert expected_thresholds.items() <= post_school(new_user_client).json.items()


def test_create_school_creates_the_first_term(new_user_client):
    post_school(new_user_client)

    [term] = list_rows(Term)
    assert (term.name, str(term.start_date), str(term.end_date)) == (
        "Trimestre 1",
        "2027-01-04",
        "2027-03-27",
    )


@pytest.mark.parametrize(
    ("country", "expected_timezone", "expected_language"),
    [
        ("SN", "Africa/Dakar", "fr"),
        ("ke", "Africa/Nairobi", "en"),
        ("CD", "Africa/Kinshasa", "fr"),
        ("RW", "Africa/Kigali", "en"),
        ("CA", "America/Toronto", "en"),
        ("AO", "Africa/Luanda", "en"),
    ],
)
def test_create_school_derives_defaults_from_the_country(
    new_user_client, country, expected_timezone, expected_language
):
    school = post_school(new_user_client, country=country).json

    assert (school["timezone"], school["language"]) == (expected_timezone, expected_language)


def test_create_school_accepts_a_timezone_and_language(new_user_client):
    school = post_school(new_user_client, timezone="Africa/Lubumbashi", language="en").json

    assert (school["timezone"], school["language"]) == ("Africa/Lubumbashi", "en")


@pytest.mark.parametrize(
    ("field", "value"),
    [("country", "XX"), ("timezone", "Africa"), ("name", "a" * 61)],
)
def test_create_school_returns_422_for_an_invalid_field(new_user_client, field, value):
    response = post_school(new_user_client, **{field: value})

    assert list_invalid_fields(response) == [field]


def test_create_school_returns_422_for_reversed_term_dates(new_user_client):
    response = post_school(new_user_client, term_end="2027-01-03")

    assert get_error(response) == (422, "period_dates_invalid")
    assert list(response.json["fields"]) == ["term_end"]


def test_list_timezones_starts_with_the_default(new_user_client):
    response = new_user_client.get("/timezones?country=CD")

    assert response.json["timezones"] == ["Africa/Kinshasa", "Africa/Lubumbashi"]


def test_update_school_keeps_omitted_fields(admin_client, school):
    response = patch_school(admin_client, school, alert_absences=5)

    assert (response.json["alert_absences"], response.json["risk_rate_pct"]) == (5, 85)


@pytest.mark.parametrize(
    ("field", "value"),
    [("alert_absences", 0), ("alert_window_days", 91), ("risk_rate_pct", 101), ("gap_flag_pts", 0)],
)
def test_update_school_returns_422_for_a_threshold_out_of_range(admin_client, school, field, value):
    response = admin_client.patch(f"/schools/{school.id}", json={field: value})

    assert list_invalid_fields(response) == [field]


def test_update_school_applies_the_new_countrys_time_zone(admin_client, school, clock):
    clock.now = datetime(2027, 2, 25, 22, 30, tzinfo=UTC)

    patch_school(admin_client, school, country="KE")

    [row] = list_rows(School)
    assert (row.timezone, str(row.counts_as_of_date)) == ("Africa/Nairobi", "2027-02-26")


@pytest.mark.parametrize(
    ("timezone", "expected_minutes", "expected_time"),
    [("Africa/Juba", 120, "10:00"), ("Atlantic/Cape_Verde", -60, "13:00")],
)
def test_membership_has_the_schools_utc_offset(
    admin_client, school, timezone, expected_minutes, expected_time
):
    patch_school(admin_client, school, timezone=timezone)

    [membership] = admin_client.get("/me").json["memberships"]

    expected_instant = f"{TODAY}T{expected_time}:00Z"
    assert membership["utc_offset"] == {"minutes": expected_minutes, "instant": expected_instant}


def test_update_school_recounts_a_wider_alert_window(admin_client, school, slot, pupil):
    create_roll(slot, TODAY - timedelta(days=21), absent=[pupil])

    patch_school(admin_client, school, alert_window_days=30)

    assert [row.window_absent_count for row in list_rows(Pupil)] == [1]


def test_update_school_returns_403_for_an_official(official_client, school):
    assert get_error(patch_school(official_client, school)) == FORBIDDEN


def test_update_school_returns_403_for_another_schools_admin(admin_client, other_school):
    assert get_error(patch_school(admin_client, other_school)) == FORBIDDEN


def test_create_school_accepts_an_alias_of_a_time_zone(new_user_client):
    response = post_school(new_user_client, country="ER", timezone="Africa/Asmera")

    assert response.json["timezone"] == "Africa/Asmera"


def test_update_school_changes_the_current_terms_dates(admin_client, school, slot, pupil):
    create_roll(slot, LAST_WEEK, absent=[pupil])
    create_roll(slot, TODAY)

    response = patch_school(admin_client, school, term_start=str(TODAY))

    assert response.json["term_start"] == str(TODAY)
    assert [term.start_date for term in list_rows(Term)] == [TODAY]
    assert admin_client.get(f"/pupils/{pupil.id}").json["attendance_rate"] == 100


def test_invalid_school_phone_is_refused(admin_client, school):
    assert get_error(patch_school(admin_client, school, phone="12")) == (422, "phone_invalid")
