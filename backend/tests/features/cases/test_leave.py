from datetime import timedelta

import pytest

from tests.support.cases import (
    RETURN_DATE,
    get_only_case,
    get_timeline,
    list_notes,
    list_ranked_names,
    patch_case,
    plan_step,
    post_case,
    post_leave,
    post_note,
)
from tests.support.dates import LAST_WEEK, NOW, TODAY, TOMORROW, YESTERDAY
from tests.support.excuses import post_excuse
from tests.support.factories import create_case, create_class, create_pupil
from tests.support.groups import create_group, patch_group_pupils, read_group_pupil_ids
from tests.support.pupils import promote_class, reenroll_pupil, withdraw_pupil
from tests.support.responses import VALIDATION_FAILED, get_error, list_items, read_json
from tests.support.rolls import submit_roll


def test_leave_opens_a_case_that_is_due_a_week_before_the_return(admin_client, pupil):
    response = post_leave(admin_client, pupil)

    case = get_only_case(admin_client)
    assert response.json["expected_return_date"] == str(RETURN_DATE)
    assert (case["trigger"], case["next_step"]["date"]) == ("leave", "2027-03-11")


def test_leave_continues_the_open_case(admin_client, pupil):
    case = create_case(pupil, trigger="absence")

    post_leave(admin_client, pupil)

    assert get_only_case(admin_client)["id"] == str(case.id)


def test_excuse_during_a_leave_keeps_the_case_open(admin_client, roll_submitter, pupil):
    roll_submitter.submit_days([pupil], ["A"] * 5)
    post_leave(admin_client, pupil, date=str(TODAY))

    post_excuse(admin_client, pupil, YESTERDAY)

    assert get_only_case(admin_client)["trigger"] == "absence"


def test_pupil_on_leave_is_on_no_roll(admin_client, class_group, slot, pupil):
    post_leave(admin_client, pupil)

    response = submit_roll(admin_client, slot, [pupil, create_pupil(class_group)], absent=[pupil])

    assert response.json["skipped_pupil_ids"] == [str(pupil.id)]


@pytest.mark.parametrize("group", ["cases", "away"])
def test_pupil_on_leave_is_listed_in_the_group(admin_client, pupil, group):
    post_leave(admin_client, pupil)

    assert list_ranked_names(admin_client, group=group) == ["Fatou"]


@pytest.mark.parametrize(("day_count", "expected"), [(13, []), (14, ["Fatou"])])
def test_leave_is_listed_as_due_a_week_before_the_return(
    admin_client, clock, pupil, day_count, expected
):
    post_leave(admin_client, pupil)

    clock.now = NOW + timedelta(days=day_count)

    assert list_ranked_names(admin_client, follow_up="due") == expected


def test_reviewed_leave_is_due_again_on_the_return_date(admin_client, supervisor_client, pupil):
    post_leave(admin_client, pupil, expected_return_date=str(TOMORROW), cause="illness")

    post_note(supervisor_client, pupil, action="call")

    assert get_only_case(admin_client)["next_step"]["date"] == str(TOMORROW)


def test_repeated_leave_saves_its_cause_as_one_confidential_note(admin_client, pupil):
    for _ in range(2):
        post_leave(admin_client, pupil, cause="illness")

    [note] = list_notes(admin_client, pupil)
    assert (note["cause"], note["is_confidential"]) == ("illness", True)


def test_cause_is_saved_for_a_leave_that_is_already_recorded(admin_client, pupil):
    post_leave(admin_client, pupil)

    post_leave(admin_client, pupil, cause="illness")

    assert [note["cause"] for note in list_notes(admin_client, pupil)] == ["illness"]


def test_extended_leave_deletes_no_record_before_its_start(admin_client, slot, pupil):
    submit_roll(admin_client, slot, [pupil], LAST_WEEK)
    post_leave(admin_client, pupil)

    post_leave(
        admin_client,
        pupil,
        date=str(LAST_WEEK),
        expected_return_date="2027-05-10",
        delete_records=True,
    )

    assert [day["date"] for day in get_timeline(admin_client, pupil)["days"]] == [str(LAST_WEEK)]


def test_case_that_opens_during_a_leave_falls_due(admin_client, pupil):
    post_leave(admin_client, pupil)
    patch_case(admin_client, get_only_case(admin_client)["id"], state="closed")

    assert post_case(admin_client, pupil).json["next_step"]["date"] == "2027-03-11"


def test_leave_continues_after_a_promotion(admin_client, class_group, pupil):
    post_leave(admin_client, pupil)

    read_json(promote_class(admin_client, class_group))

    assert list_ranked_names(admin_client, group="away") == ["Fatou"]


@pytest.mark.usefixtures("supervisor")
def test_return_in_the_next_school_year_closes_the_case(admin_client, school, class_group, pupil):
    post_leave(admin_client, pupil)
    read_json(promote_class(admin_client, class_group))

    reenroll_pupil(admin_client, pupil, create_class(school, "5e A"), TODAY)

    assert get_only_case(admin_client, state="closed")["outcome"] == "returned"


def test_extended_leave_keeps_its_start(admin_client, pupil):
    post_leave(admin_client, pupil)

    response = post_leave(admin_client, pupil, date=str(TODAY), expected_return_date="2027-05-10")

    assert response.json["withdrawal_date"] == str(YESTERDAY)
    assert get_only_case(admin_client)["next_step"]["date"] == "2027-05-03"


def test_leave_can_end_in_a_dropout(admin_client, pupil):
    post_leave(admin_client, pupil)

    response = withdraw_pupil(admin_client, pupil)

    assert response.json["expected_return_date"] is None
    assert get_only_case(admin_client, state="closed")["outcome"] == "dropout"


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"expected_return_date": None}, VALIDATION_FAILED),
        ({"reason": "transfer"}, VALIDATION_FAILED),
        ({"expected_return_date": str(YESTERDAY)}, (422, "return_date_invalid")),
    ],
)
def test_invalid_return_date_returns_422(admin_client, pupil, overrides, expected):
    assert get_error(post_leave(admin_client, pupil, **overrides)) == expected


@pytest.mark.parametrize("reason", ["dropout", "transfer", "graduation", "other"])
def test_withdrawal_closes_the_case_and_cancels_the_next_step(admin_client, pupil, reason):
    create_case(pupil)
    plan_step(admin_client, pupil, TOMORROW)

    withdraw_pupil(admin_client, pupil, reason=reason)

    timeline = get_timeline(admin_client, pupil)
    assert (timeline["case"]["outcome"], timeline["next_step"]) == (reason, None)


def test_promotion_closes_the_case_of_a_withdrawn_pupil(admin_client, class_group, pupil):
    create_case(pupil)

    promote_class(admin_client, class_group, withdrawals=[(pupil, "graduation")])

    assert get_only_case(admin_client, state="closed")["outcome"] == "graduation"


def test_promotion_returns_422_for_a_leave(admin_client, class_group, pupil):
    response = promote_class(admin_client, class_group, withdrawals=[(pupil, "leave")])

    assert get_error(response) == VALIDATION_FAILED


@pytest.mark.parametrize("is_absent_again", [False, True])
def test_returned_pupil_is_away_only_after_a_new_absence(
    admin_client, parent_client, class_group, roll_submitter, pupil, is_absent_again
):
    for age_days in range(5, 10):
        roll_submitter.submit_day([pupil], "A", TODAY - timedelta(days=age_days))
    post_leave(admin_client, pupil)

    reenroll_pupil(admin_client, pupil, class_group, TODAY)
    if is_absent_again:
        roll_submitter.submit_day([pupil], "A", TODAY)

    roster = admin_client.get(f"/classes/{class_group.id}/roster").json
    [child] = list_items(parent_client, "/me/children")
    assert bool(roster["away_pupils"]) == bool(child["absent_since_date"]) == is_absent_again


def test_return_from_leave_closes_the_case(admin_client, class_group, pupil):
    post_leave(admin_client, pupil)

    reenroll_pupil(admin_client, pupil, class_group, TODAY)

    assert get_only_case(admin_client, state="closed")["outcome"] == "returned"
    assert list_ranked_names(admin_client, group="away") == []


@pytest.mark.parametrize(("reason", "outcome"), [("dropout", "returned"), ("transfer", "transfer")])
def test_reenrolled_dropout_counts_as_returned(admin_client, class_group, pupil, reason, outcome):
    create_case(pupil)
    withdraw_pupil(admin_client, pupil, YESTERDAY, reason)

    reenroll_pupil(admin_client, pupil, class_group, TODAY)

    assert get_only_case(admin_client, state="closed")["outcome"] == outcome


@pytest.mark.parametrize("overrides", [{}, {"reason": "dropout", "expected_return_date": None}])
def test_cancelled_withdrawal_restores_the_case(admin_client, class_group, pupil, overrides):
    create_case(pupil)
    plan_step(admin_client, pupil, RETURN_DATE)
    expected = get_only_case(admin_client)
    post_leave(admin_client, pupil, **overrides)

    reenroll_pupil(admin_client, pupil, class_group, YESTERDAY)

    assert get_only_case(admin_client) == expected


def test_cancelled_leave_is_not_a_return(admin_client, class_group, pupil):
    post_leave(admin_client, pupil)

    reenroll_pupil(admin_client, pupil, class_group, YESTERDAY)

    assert get_only_case(admin_client, state="closed")["outcome"] == "corrected"


def test_cancelling_a_leave_that_became_a_dropout_leaves_no_open_case(
    admin_client, class_group, pupil
):
    post_leave(admin_client, pupil)
    withdraw_pupil(admin_client, pupil)

    reenroll_pupil(admin_client, pupil, class_group, YESTERDAY)

    assert get_only_case(admin_client, state="closed")["outcome"] == "corrected"


def test_pupil_returns_to_a_group_that_was_edited_during_her_leave(
    admin_client, class_group, pupil
):
    group = create_group(class_group, [pupil])
    new_pupil = create_pupil(class_group)
    post_leave(admin_client, pupil)
    patch_group_pupils(admin_client, group, [new_pupil])

    reenroll_pupil(admin_client, pupil, class_group, TODAY)

    assert read_group_pupil_ids(admin_client, group) == {pupil.id, new_pupil.id}


def test_parent_reads_the_expected_return_date(admin_client, parent_client, pupil):
    post_leave(admin_client, pupil)

    [child] = list_items(parent_client, "/me/children")

    assert child["expected_return_date"] == str(RETURN_DATE)
