"""What a parent's reply gives the office: an excuse, and news on the pupil's case."""

from datetime import timedelta

import pytest

from tests.support.cases import PRIORITY_PATH, get_timeline, post_case
from tests.support.dates import LAST_WEEK, TODAY, TWO_WEEKS_AGO
from tests.support.factories import create_pupil, create_roll
from tests.support.messages import excuse_from_reply, get_conversation_detail, send_message
from tests.support.responses import FORBIDDEN, get_error, list_values, read_json


def get_excusable_dates(client, message):
    return get_conversation_detail(client, message).json["excusable_dates"]


def test_excusable_dates_are_the_latest_run_of_absences(admin_client, parent_client, slot, pupil):
    create_roll(slot, TWO_WEEKS_AGO, absent=[pupil])
    create_roll(slot, LAST_WEEK, absent=[pupil])
    create_roll(slot, TODAY)

    reply = send_message(parent_client, pupil)

    assert get_excusable_dates(admin_client, reply) == {
        "message_id": reply["id"],
        "start_date": str(TWO_WEEKS_AGO),
        "end_date": str(LAST_WEEK),
    }


def test_reply_does_not_explain_later_absences(admin_client, parent_client, slot, pupil, clock):
    reply = send_message(parent_client, pupil)

    clock.now += timedelta(weeks=1)
    create_roll(slot, TODAY + timedelta(weeks=1), absent=[pupil])

    assert get_excusable_dates(admin_client, reply) is None


def test_excusing_a_run_does_not_offer_the_previous_one(admin_client, parent_client, slot, pupil):
    create_roll(slot, TWO_WEEKS_AGO, absent=[pupil])
    create_roll(slot, LAST_WEEK)
    create_roll(slot, TODAY, absent=[pupil])
    reply = send_message(parent_client, pupil)

    read_json(excuse_from_reply(admin_client, pupil, reply))

    assert get_excusable_dates(admin_client, reply) is None


def test_supervisor_turns_a_reply_into_the_parents_accepted_note(
    supervisor_client, parent_client, pupil
):
    reply = send_message(parent_client, pupil, "a" * 301)

    excuse = read_json(excuse_from_reply(supervisor_client, pupil, reply))

    assert (excuse["state"], excuse["author_role"], excuse["note"]) == (
        "accepted",
        "parent",
        "a" * 300,
    )


def test_reply_cannot_excuse_another_pupil(admin_client, parent_client, class_group, pupil):
    reply = send_message(parent_client, pupil)

    response = excuse_from_reply(admin_client, create_pupil(class_group), reply)

    assert get_error(response) == FORBIDDEN


def test_timeline_lists_only_the_messages_that_the_caller_reads(
    slot, pupil, teacher, parent_client, supervisor_client
):
    office_reply = send_message(parent_client, pupil)
    send_message(parent_client, pupil, teacher_member_id=teacher.id)

    [event] = get_timeline(supervisor_client, pupil)["events"]

    assert (event["is_reply"], event["conversation_id"]) == (True, office_reply["conversation_id"])


@pytest.mark.parametrize(("age_days", "expected"), [(6, True), (7, False)])
def test_follow_up_list_marks_a_recent_reply(
    admin_client, parent_client, pupil, clock, age_days, expected
):
    post_case(admin_client, pupil)
    send_message(parent_client, pupil)

    clock.now += timedelta(days=age_days)

    assert list_values(admin_client, PRIORITY_PATH, "has_recent_reply") == [expected]
