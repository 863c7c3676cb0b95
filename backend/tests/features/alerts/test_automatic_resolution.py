from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import delete

from nipo.models import Notification
from tests.support.alerts import RollSubmitter, list_alerts, patch_alert
from tests.support.dates import NOW, TWO_WEEKS_AGO, YESTERDAY, subtract_days
from tests.support.excuses import post_excuse
from tests.support.factories import (
    create_class,
    create_parent_link,
    create_pupils,
    create_term,
    execute_statement,
)
from tests.support.notifications import get_notification
from tests.support.pupils import withdraw_pupil
from tests.support.schools import patch_school
from tests.support.statements import record_statements


def list_resolutions(client):
    return [alert["resolution_reason"] for alert in list_alerts(client, state="all")]


def test_correction_resolves_the_alert_that_it_invalidates(admin_client, roll_submitter, pupil):
    roll_submitter.submit_day([pupil], "AAA")

    roll_submitter.submit_day([pupil], "P")

    assert list_resolutions(admin_client) == ["corrected"]


def test_excuse_resolves_the_alert_that_it_invalidates(admin_client, roll_submitter, pupil):
    roll_submitter.submit_day([pupil], "AAA")

    post_excuse(admin_client, pupil)

    assert list_resolutions(admin_client) == ["corrected"]


def test_correction_cancels_the_unsent_message(roll_submitter, pupil, parent):
    roll_submitter.submit_day([pupil], "AAA")

    roll_submitter.submit_day([pupil], "P")

    assert get_notification(parent).state == "cancelled"


@pytest.mark.parametrize("changes", [{"state": "acknowledged"}, {"note": "Called the mother."}])
def test_excuse_resolves_an_alert_that_an_admin_has_handled(
    admin_client, parent_client, roll_submitter, pupil, changes
):
    roll_submitter.submit_day([pupil], "AAA")
    patch_alert(admin_client, list_alerts(admin_client)[0]["id"], **changes)

    post_excuse(admin_client, pupil)

    assert list_resolutions(parent_client) == ["corrected"]


@pytest.mark.parametrize(
    "changes", [{"alert_absences": 10}, {"alert_count_unit": "day"}, {"alert_window_days": 1}]
)
def test_correction_is_evaluated_by_the_thresholds_that_opened_the_alert(
    admin_client, roll_submitter, school, pupil, changes
):
    roll_submitter.submit_day([pupil], "AAAA", YESTERDAY)
    patch_school(admin_client, school, **changes)

    post_excuse(
        admin_client, pupil, YESTERDAY, slot=roll_submitter.get_or_create_slot(YESTERDAY, 0)
    )

    assert list_resolutions(admin_client) == [None]


@pytest.mark.parametrize(
    ("elapsed_day_count", "attended_day_count", "expected"),
    [(12, 5, "recovered"), (12, 4, None), (11, 5, None)],
)
def test_alert_recovers_after_five_attended_days_once_its_condition_has_ended(
    admin_client, roll_submitter, pupil, clock, elapsed_day_count, attended_day_count, expected
):
    roll_submitter.submit_days([pupil], ["A"] * 3)
    clock.now += timedelta(days=elapsed_day_count)

    roll_submitter.submit_days([pupil], ["P"] * attended_day_count, clock.now.date())

    assert list_resolutions(admin_client) == [expected]


def test_alert_from_old_paper_rolls_recovers_with_the_later_ones(
    admin_client, roll_submitter, pupil
):
    roll_submitter.submit_days([pupil], ["AA"] + ["PP"] * 4, date(2027, 1, 15))

    roll_submitter.submit_days([pupil], ["PP"] * 2, TWO_WEEKS_AGO)

    assert list_resolutions(admin_client) == ["recovered"]
    assert admin_client.get(f"/pupils/{pupil.id}").json["risk"] == "none"


def test_holiday_resolves_no_alert(admin_client, roll_submitter, pupil, clock):
    roll_submitter.submit_day([pupil], "AAA")

    clock.now += timedelta(weeks=4)

    assert list_resolutions(admin_client) == [None]


def test_correction_keeps_an_alert_whose_condition_holds_today(
    admin_client, roll_submitter, pupil, clock
):
    clock.now = NOW - timedelta(days=1)
    roll_submitter.submit_day([pupil], "AAA", subtract_days(1))
    clock.now = NOW
    roll_submitter.submit_day([pupil], "A")

    roll_submitter.submit_day([pupil], "P", subtract_days(1))

    assert list_resolutions(admin_client) == [None]


@pytest.mark.parametrize(("correction", "expected"), [("P", None), ("PP", "corrected")])
def test_late_correction_is_evaluated_on_the_opening_date(
    admin_client, roll_submitter, pupil, clock, correction, expected
):
    roll_submitter.submit_day([pupil], "AAAA")
    clock.now = NOW + timedelta(days=21)

    roll_submitter.submit_day([pupil], correction)

    assert list_resolutions(admin_client) == [expected]


def test_correction_in_a_new_term_keeps_the_previous_terms_alert(
    admin_client, roll_submitter, school, pupil, clock
):
    roll_submitter.submit_day([pupil], "AA" + "P" * 8)
    create_term(school, date(2027, 4, 12), date(2027, 7, 3))
    clock.now = datetime(2027, 4, 12, 12, tzinfo=UTC)
    roll_submitter.submit_day([pupil], "A", date(2027, 4, 12))

    roll_submitter.submit_day([pupil], "P", date(2027, 4, 12))

    assert list_resolutions(admin_client) == [None]


def test_alert_stays_open_when_its_absences_leave_the_window(
    admin_client, roll_submitter, pupil, clock
):
    roll_submitter.submit_day([pupil], "AAA")
    clock.now = NOW + timedelta(days=21)

    roll_submitter.submit_day([pupil], "P", clock.now.date())

    assert list_resolutions(admin_client) == [None]


def test_withdrawal_resolves_an_acknowledged_alert(admin_client, pupil, alert):
    patch_alert(admin_client, alert.id, state="acknowledged")

    withdraw_pupil(admin_client, pupil)

    assert list_resolutions(admin_client) == ["withdrawn"]


def test_opening_and_resolving_take_no_more_statements_for_a_larger_class(
    admin_client, teacher_client, school, teacher, parent
):
    def count_statements(pupil_count):
        class_group = create_class(school, f"Class of {pupil_count}")
        pupils = create_pupils(class_group, pupil_count)
        for pupil in pupils:
            create_parent_link(parent, pupil)
        roll_submitter = RollSubmitter(teacher_client, class_group, teacher)
        execute_statement(delete(Notification))
        with record_statements() as statements:
            roll_submitter.submit_days(pupils, ["A"] * 5)
            roll_submitter.submit_days(pupils, ["P"] * 3)
        return len(statements)

    assert count_statements(2) == count_statements(40)
    assert list_resolutions(admin_client) == ["corrected"] * 42
