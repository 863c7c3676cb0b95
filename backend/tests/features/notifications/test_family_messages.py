from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import update

from nipo.models import Notification
from tests.support.alerts import list_alerts
from tests.support.dates import LAST_WEEK, TODAY, YESTERDAY
from tests.support.excuses import patch_excuse, post_excuse
from tests.support.factories import (
    create_case,
    create_member,
    create_parent_link,
    execute_statement,
)
from tests.support.notifications import run_task, send_notifications
from tests.support.pupils import withdraw_pupil
from tests.support.schools import patch_school

pytestmark = pytest.mark.usefixtures("parent")


def send_and_list_texts(notifier):
    send_notifications()
    return [message.body for message in notifier.sms_messages]


def count_reminders(notifier):
    return sum("keeps missing school" in text for text in send_and_list_texts(notifier))


def test_text_gives_the_schools_phone_as_it_is_dialled(
    admin_client, roll_submitter, school, pupil, notifier
):
    patch_school(admin_client, school, phone="339510000")

    roll_submitter.submit_day([pupil], "AAA")

    assert send_and_list_texts(notifier) == [
        "Collège Baobab: Fatou missed lessons on 25 February. Please call us on 33 951 00 00."
    ]


def test_stay_excused_in_advance_sends_nothing(admin_client, roll_submitter, pupil, notifier):
    post_excuse(admin_client, pupil, YESTERDAY, TODAY)

    roll_submitter.submit_days([pupil], ["PPPP", "AAA", "AAA"])

    [alert] = list_alerts(admin_client)
    assert alert["current_attendance"]["excused_lesson_count"] == 6
    assert send_and_list_texts(notifier) == []


def test_alert_from_old_paper_rolls_sends_nothing(admin_client, roll_submitter, pupil, notifier):
    roll_submitter.submit_days([pupil], ["AA"] + ["PP"] * 4, date(2027, 1, 15))

    assert len(list_alerts(admin_client)) == 1
    assert send_and_list_texts(notifier) == []


def test_one_day_that_opens_both_alerts_sends_one_text(
    admin_client, roll_submitter, pupil, notifier
):
    roll_submitter.submit_days([pupil], ["PPPPPP", "AAA"])
    send_notifications()

    roll_submitter.submit_day([pupil], "AAAA")

    assert len(list_alerts(admin_client)) == 2
    assert len(send_and_list_texts(notifier)) == 1


def test_second_alert_has_its_own_wording(roll_submitter, pupil, notifier, clock):
    roll_submitter.advance_days(clock, [pupil], ["PPPPPP", "AAA", "A"])

    assert send_and_list_texts(notifier)[1:] == [
        "Collège Baobab: Fatou has low attendance this term and was absent on 1 and 2 March. "
        "Please contact the school."
    ]


def test_unsent_messages_merge_into_one_per_number(roll_submitter, school, pupil, parent, notifier):
    create_parent_link(create_member(school, "parent", phone=parent.phone), pupil)

    roll_submitter.submit_days([pupil], ["AA"] * 5)

    assert send_and_list_texts(notifier) == [
        "Collège Baobab: Fatou keeps missing school, most recently on 23, 24 and 25 February. "
        "Please contact the school."
    ]


def test_reminder_follows_a_message_that_was_being_sent(roll_submitter, pupil, parent, notifier):
    roll_submitter.submit_days([pupil], ["A"] * 4, YESTERDAY)
    roll_submitter.submit_day([pupil], "A")

    # The gateway's acceptance overrides a cancellation that came during the attempt.
    execute_statement(
        update(Notification).filter_by(state="cancelled").values(state="sent", phone=parent.phone)
    )

    assert count_reminders(notifier) == 1


def test_merged_message_reports_the_alert_when_its_case_is_corrected(
    admin_client, roll_submitter, pupil, notifier
):
    roll_submitter.submit_days([pupil], ["A"] * 5)

    post_excuse(admin_client, pupil)

    [text] = send_and_list_texts(notifier)
    assert "missed lessons on 19, 22, 23 and 24 February" in text


@pytest.mark.parametrize(("day_count", "expected"), [(4, 0), (5, 1), (9, 1), (10, 2), (15, 3)])
def test_family_is_reminded_weekly_from_the_opening_of_the_case(
    roll_submitter, pupil, notifier, clock, day_count, expected
):
    roll_submitter.advance_days(clock, [pupil], ["A"] * day_count)

    assert count_reminders(notifier) == expected


def test_reminders_stop_when_the_absence_is_excused(
    admin_client, roll_submitter, pupil, notifier, clock
):
    roll_submitter.advance_days(clock, [pupil], ["A"] * 5)
    post_excuse(admin_client, pupil, clock.now.date() + timedelta(days=1), date(2027, 3, 20))

    roll_submitter.advance_days(clock, [pupil], ["A"] * 6)

    assert count_reminders(notifier) == 1


def test_case_that_opens_again_does_not_repeat_its_text(
    admin_client, roll_submitter, pupil, notifier
):
    roll_submitter.submit_days([pupil], ["A"] * 5)
    send_notifications()

    patch_excuse(admin_client, post_excuse(admin_client, pupil), "declined")

    assert len(send_and_list_texts(notifier)) == 1


def test_case_that_staff_opened_sends_nothing_about_earlier_absences(
    roll_submitter, pupil, notifier
):
    roll_submitter.submit_day([pupil], "A", LAST_WEEK)
    create_case(pupil, trigger="concern")
    roll_submitter.schedule_lessons(2)

    roll_submitter.submit_day([pupil], "P")

    assert send_and_list_texts(notifier) == []


@pytest.mark.parametrize(("days", "expected"), [(["PAPP"], 0), (["A"] * 2, 0), (["A"] * 3, 1)])
def test_case_that_staff_opened_sends_a_reminder_from_three_missed_days(
    roll_submitter, pupil, notifier, clock, days, expected
):
    create_case(pupil, trigger="concern")

    roll_submitter.advance_days(clock, [pupil], days)

    assert count_reminders(notifier) == expected


def test_withdrawal_cancels_an_unsent_reminder(admin_client, roll_submitter, pupil, notifier):
    roll_submitter.submit_days([pupil], ["A"] * 5, YESTERDAY)

    withdraw_pupil(admin_client, pupil)

    assert send_and_list_texts(notifier) == []


@pytest.mark.parametrize(("hour", "expected"), [(5, 0), (6, 1)])
def test_message_from_the_end_of_a_day_waits_for_the_morning(
    roll_submitter, pupil, notifier, clock, hour, expected
):
    roll_submitter.schedule_lessons(4)
    roll_submitter.submit_days([pupil], ["A"] * 5)
    clock.now = datetime(2027, 2, 26, 0, 5, tzinfo=UTC)
    run_task("refresh_stale_schools")
    send_notifications()

    clock.now = clock.now.replace(hour=hour)

    assert count_reminders(notifier) == expected
