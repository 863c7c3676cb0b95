import pytest

from tests.support.responses import FORBIDDEN, VALIDATION_FAILED, get_error

SCHOOL_REPORT_PATHS = ["/analysis/outcomes", "/analysis/schools"]
REPORT_PATHS = [
    "/dashboard",
    "/dashboard/classes",
    "/analysis/gender",
    "/analysis/trend",
    *SCHOOL_REPORT_PATHS,
]


@pytest.mark.parametrize("path", REPORT_PATHS)
def test_report_returns_200_for_an_official_of_an_empty_school(official_client, path):
    assert official_client.get(path).status_code == 200


@pytest.mark.parametrize("path", REPORT_PATHS)
def test_report_returns_403_for_a_parent(parent_client, path):
    assert get_error(parent_client.get(path)) == FORBIDDEN


@pytest.mark.parametrize("path", REPORT_PATHS)
def test_report_returns_403_for_another_school(admin_client, other_school, path):
    assert get_error(admin_client.get(f"{path}?school_id={other_school.id}")) == FORBIDDEN


@pytest.mark.parametrize("path", SCHOOL_REPORT_PATHS)
def test_school_report_returns_403_for_a_teacher(teacher_client, path):
    assert get_error(teacher_client.get(path)) == FORBIDDEN


@pytest.mark.parametrize("query", ["period=year", "date=2027-02-30", "date=9999-12-31"])
def test_report_returns_422_for_an_invalid_period(admin_client, query):
    assert get_error(admin_client.get(f"/analysis/gender?{query}")) == VALIDATION_FAILED
