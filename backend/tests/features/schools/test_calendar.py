import pytest

from tests.support.dates import LAST_WEEK, TODAY, YESTERDAY
from tests.support.factories import create_closure, create_roll
from tests.support.responses import FORBIDDEN, get_error, list_values


def post_period(client, path, school, start_date="2027-04-12", end_date="2027-06-30"):
    payload = {
        "school_id": school.id,
        "name": "Added",
        "start_date": start_date,
        "end_date": end_date,
    }
    return client.post(path, json=payload)


@pytest.fixture
def term_path(admin_client):
    """The path of the school's only term, 2027-01-04 to 2027-03-27."""
    [term_id] = list_values(admin_client, "/terms", "id")
    return f"/terms/{term_id}"


def test_parent_lists_terms_by_start_date(admin_client, parent_client, school):
    post_period(admin_client, "/terms", school, "2026-10-05", "2027-01-03")

    assert list_values(parent_client, "/terms", "start_date") == ["2026-10-05", "2027-01-04"]


@pytest.mark.parametrize(
    ("start_date", "end_date", "field_name"),
    [
        ("2027-03-27", "2027-06-30", "start_date"),
        ("2026-10-05", "2027-01-04", "end_date"),
        ("2026-10-05", "2027-06-30", "end_date"),
        ("2027-02-01", "2027-02-02", "start_date"),
    ],
)
def test_create_term_refuses_an_overlap(admin_client, school, start_date, end_date, field_name):
    response = post_period(admin_client, "/terms", school, start_date, end_date)

    assert get_error(response) == (422, "term_overlap")
    assert response.json["fields"] == {field_name: "term_overlap"}


def test_update_term_names_the_term_that_it_overlaps(admin_client, school, term_path):
    post_period(admin_client, "/terms", school)

    response = admin_client.patch(term_path, json={"end_date": "2027-04-12"})

    assert get_error(response) == (422, "term_overlap")
    assert response.json["details"]["name"] == "Added"


@pytest.mark.parametrize("path", ["/terms", "/closures"])
def test_period_cannot_end_before_it_starts(admin_client, school, path):
    response = post_period(admin_client, path, school, end_date="2027-04-11")

    assert get_error(response) == (422, "period_dates_invalid")
    assert response.json["fields"] == {"end_date": "period_dates_invalid"}


@pytest.mark.parametrize("path", ["/terms", "/closures"])
def test_official_cannot_create_a_period(official_client, school, path):
    assert get_error(post_period(official_client, path, school)) == FORBIDDEN


def test_only_term_cannot_be_deleted(admin_client, term_path):
    response = admin_client.delete(term_path)

    assert get_error(response) == (409, "last_term")


def test_deleting_the_current_term_makes_the_next_one_current(admin_client, school, term_path):
    post_period(admin_client, "/terms", school)

    admin_client.delete(term_path)

    assert admin_client.get("/me").json["memberships"][0]["school"]["term_start"] == "2027-04-12"


def test_changing_the_current_terms_dates_recomputes_rates(admin_client, term_path, slot, pupil):
    create_roll(slot, LAST_WEEK, absent=[pupil])
    create_roll(slot, TODAY)

    admin_client.patch(term_path, json={"start_date": str(TODAY)})

    assert admin_client.get(f"/pupils/{pupil.id}").json["attendance_rate"] == 100


def test_ending_the_current_term_before_a_roll_recomputes_rates(
    admin_client, term_path, slot, pupil
):
    create_roll(slot, LAST_WEEK, absent=[pupil])
    create_roll(slot, TODAY)

    admin_client.patch(term_path, json={"end_date": str(YESTERDAY)})

    assert admin_client.get(f"/pupils/{pupil.id}").json["attendance_rate"] == 0


def test_closures_can_overlap(admin_client, school):
    post_period(admin_client, "/closures", school)

    assert post_period(admin_client, "/closures", school).status_code == 201


def test_admin_renames_a_closure(admin_client, school):
    closure = create_closure(school, TODAY, TODAY)

    admin_client.patch(f"/closures/{closure.id}", json={"name": "Strike"})

    assert list_values(admin_client, "/closures", "name") == ["Strike"]


def test_admin_deletes_a_closure(admin_client, school):
    admin_client.delete(f"/closures/{create_closure(school, TODAY, TODAY).id}")

    assert list_values(admin_client, "/closures", "id") == []


def test_delete_closure_returns_403_in_another_school(admin_client, other_school):
    closure = create_closure(other_school, TODAY, TODAY)

    assert get_error(admin_client.delete(f"/closures/{closure.id}")) == FORBIDDEN
