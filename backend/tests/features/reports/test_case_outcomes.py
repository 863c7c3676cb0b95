from datetime import date, timedelta

import pytest

from nipo.models import PupilNote
from tests.support.dates import NOW, TWO_WEEKS_AGO
from tests.support.factories import (
    create_case,
    create_pupil,
    create_pupils,
    create_term,
    insert_row,
)

OPENING_TIME = NOW - timedelta(weeks=2)


def get_case_counts(client, **query):
    cases = client.get("/analysis/outcomes", query_string=query).json["cases"]
    return {field: (row["girls_count"], row["boys_count"]) for field, row in cases.items()}


def test_cases_are_counted_by_outcome_and_gender(admin_client, class_group, pupil):
    for outcome in ("corrected", "returned", "dropout"):
        create_case(pupil, state="closed", outcome=outcome)
    create_case(create_pupil(class_group, gender="M"))

    assert get_case_counts(admin_client) == {
        "opened": (2, 1),
        "followed_up": (0, 0),
        "returned": (1, 0),
        "left": (1, 0),
    }


@pytest.mark.parametrize(
    ("delay_days", "is_concern", "expected_count"),
    [(-1, False, 0), (0, False, 1), (7, False, 1), (8, False, 0), (1, True, 0)],
)
def test_follow_up_is_a_note_within_a_week_of_the_opening(
    admin_client, pupil, delay_days, is_concern, expected_count
):
    create_case(pupil, created_at=OPENING_TIME, opened_date=TWO_WEEKS_AGO)
    values = {"created_at": OPENING_TIME + timedelta(days=delay_days), "is_concern": is_concern}
    insert_row(PupilNote(school_id=pupil.school_id, pupil_id=pupil.id, **values))

    assert get_case_counts(admin_client)["followed_up"] == (expected_count, 0)


def test_case_counts_in_the_term_in_which_it_opened(admin_client, school, pupil):
    create_term(school, date(2026, 10, 5), date(2026, 12, 19))
    create_case(pupil, opened_date=date(2026, 12, 22))

    assert get_case_counts(admin_client)["opened"] == (0, 0)
    assert get_case_counts(admin_client, date="2026-11-01")["opened"] == (1, 0)


def test_official_gets_no_case_count_under_five(official_client, class_group):
    for pupil in create_pupils(class_group, 5) + create_pupils(class_group, 4, gender="M"):
        create_case(pupil)

    counts = get_case_counts(official_client)

    assert (counts["opened"], counts["left"]) == ((5, None), (None, None))


def test_five_cases_of_one_pupil_are_not_disclosed(official_client, pupil):
    for _ in range(5):
        create_case(pupil, state="closed", outcome="returned")

    assert get_case_counts(official_client)["returned"] == (None, None)
