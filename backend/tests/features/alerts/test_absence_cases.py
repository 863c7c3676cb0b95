import pytest

from nipo.models import Case
from tests.support.alerts import list_alerts, patch_alert
from tests.support.dates import NEXT_WEEK, NOW, TODAY, TWO_WEEKS_AGO, YESTERDAY
from tests.support.excuses import patch_excuse, post_excuse
from tests.support.factories import create_case, list_rows
from tests.support.pupils import withdraw_pupil
from tests.support.schools import patch_school


def list_outcomes():
    return sorted(case.outcome or "open" for case in list_rows(Case))


def add_note(client, **fields):
    patch_alert(client, list_alerts(client)[0]["id"], note="Called the mother.", **fields)


@pytest.fixture
def absence_case(roll_submitter, pupil):
    roll_submitter.submit_days([pupil], ["A"] * 5)


@pytest.mark.parametrize(
    ("days", "expected"),
    [
        (["A"] * 4, []),
        (["A"] * 5, ["open"]),
        (["A"] * 7, ["open"]),
        (["PA"] * 10, ["open"]),
        (["A"] + ["P"] * 6 + ["A"] * 4, []),
    ],
)
def test_case_opens_at_five_missed_days_of_ten(roll_submitter, pupil, days, expected):
    roll_submitter.submit_days([pupil], days)

    assert list_outcomes() == expected


def test_case_opens_whatever_the_alert_thresholds(admin_client, roll_submitter, school, pupil):
    patch_school(admin_client, school, alert_absences=100, alert_window_days=1, risk_rate_pct=1)

    roll_submitter.submit_days([pupil], ["A"] * 5, YESTERDAY)

    assert (list_outcomes(), list_alerts(admin_client)) == (["open"], [])


def test_days_before_a_holiday_count(roll_submitter, pupil):
    roll_submitter.submit_days([pupil], ["A"] * 4, TWO_WEEKS_AGO)

    roll_submitter.submit_day([pupil], "A")

    assert list_outcomes() == ["open"]


def test_old_paper_rolls_open_no_case(roll_submitter, pupil):
    roll_submitter.submit_days([pupil], ["A"] * 5, TWO_WEEKS_AGO)

    assert list_outcomes() == []


def test_late_rolls_open_no_case_for_a_withdrawn_pupil(admin_client, roll_submitter, pupil):
    withdraw_pupil(admin_client, pupil)

    roll_submitter.submit_days([pupil], ["A"] * 5, YESTERDAY)

    assert list_outcomes() == []


@pytest.mark.usefixtures("absence_case")
def test_resolving_alerts_keeps_the_case(admin_client, roll_submitter, pupil, clock):
    for alert in list_alerts(admin_client):
        patch_alert(admin_client, alert["id"], state="resolved")

    roll_submitter.advance_days(clock, [pupil], ["P"])

    assert list_outcomes() == ["open"]


@pytest.mark.usefixtures("absence_case")
@pytest.mark.parametrize(
    ("days", "expected"),
    [(["P"] * 4, "open"), (["P"] * 5, "returned"), (["P", "P", "PA", "P", "P", "P"], "open")],
)
def test_case_closes_after_five_whole_attended_days(roll_submitter, pupil, clock, days, expected):
    roll_submitter.advance_days(clock, [pupil], days)

    assert list_outcomes() == [expected]


@pytest.mark.usefixtures("absence_case")
def test_pending_step_keeps_the_case_of_a_returned_pupil(
    admin_client, roll_submitter, pupil, clock
):
    add_note(admin_client, next_follow_up_date=str(NEXT_WEEK))

    roll_submitter.advance_days(clock, [pupil], ["P"] * 5)

    assert list_outcomes() == ["open"]


def test_attendance_does_not_close_a_reported_concern(roll_submitter, pupil, clock):
    create_case(pupil, trigger="concern")

    roll_submitter.advance_days(clock, [pupil], ["P"] * 5)

    assert list_outcomes() == ["open"]


@pytest.mark.usefixtures("absence_case")
def test_excuse_closes_the_case_that_it_invalidates(admin_client, pupil):
    post_excuse(admin_client, pupil)

    assert list_outcomes() == ["corrected"]


@pytest.mark.usefixtures("absence_case")
def test_excuse_keeps_a_case_that_has_a_note(admin_client, pupil):
    add_note(admin_client)

    post_excuse(admin_client, pupil)

    assert list_outcomes() == ["open"]


def test_excuse_keeps_a_case_whose_cause_held_on_its_opening_date(
    admin_client, roll_submitter, pupil, clock
):
    roll_submitter.submit_days([pupil], list("AAAAPPPPPA"))
    roll_submitter.advance_days(clock, [pupil], list("PPA"))

    post_excuse(admin_client, pupil, clock.now.date())

    assert list_outcomes() == ["open"]


@pytest.mark.usefixtures("absence_case")
def test_undoing_a_mistaken_excuse_opens_a_case_again(admin_client, pupil):
    patch_excuse(admin_client, post_excuse(admin_client, pupil), "declined")

    assert list_outcomes() == ["corrected", "open"]


@pytest.mark.parametrize(("day_count", "expected"), [(4, ["other"]), (5, ["open", "other"])])
def test_only_days_after_a_closing_count(roll_submitter, pupil, clock, day_count, expected):
    create_case(pupil, state="closed", outcome="other", closed_at=NOW, closed_date=TODAY)
    roll_submitter.submit_days([pupil], ["A"] * 5)

    roll_submitter.advance_days(clock, [pupil], ["A"] * day_count)

    assert list_outcomes() == expected
