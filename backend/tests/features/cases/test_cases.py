from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.cases import (
    get_only_case,
    get_timeline,
    list_notes,
    patch_case,
    plan_step,
    post_case,
)
from tests.support.dates import TODAY, TOMORROW
from tests.support.factories import create_case, create_class, create_pupil, create_slot
from tests.support.pupils import withdraw_pupil
from tests.support.responses import FORBIDDEN, get_error, list_invalid_fields, list_values


@pytest.mark.usefixtures("slot")
@pytest.mark.parametrize(
    ("role", "trigger"), [("admin", "manual"), ("supervisor", "manual"), ("teacher", "concern")]
)
def test_staff_open_a_case(role_client, admin_client, pupil, trigger):
    case_id = post_case(role_client, pupil).json["id"]

    case = get_only_case(admin_client)
    assert (case["id"], case["state"], case["trigger"]) == (case_id, "open", trigger)


@pytest.mark.usefixtures("slot")
def test_concern_joins_the_open_case(admin_client, teacher_client, pupil):
    case = create_case(pupil)

    post_case(teacher_client, pupil, note="She is often tired")

    assert get_only_case(admin_client)["id"] == str(case.id)
    assert [note["text"] for note in list_notes(admin_client, pupil)] == ["She is often tired"]


@pytest.mark.usefixtures("slot")
def test_repeated_concern_does_not_reopen_a_closed_case(admin_client, teacher_client, pupil):
    request_id = uuid4()
    post_case(teacher_client, pupil, id=request_id, note="Tired")
    patch_case(admin_client, request_id, state="closed")

    response = post_case(teacher_client, pupil, id=request_id, note="Tired")

    assert (response.json["state"], len(list_notes(admin_client, pupil))) == ("closed", 1)


def test_supervisor_only_reports_a_concern_in_a_class_that_they_teach(
    supervisor_client, supervisor, school
):
    taught_class = create_class(school, "5e B")
    create_slot(taught_class, supervisor)

    case = post_case(supervisor_client, create_pupil(taught_class)).json

    assert case["trigger"] == "concern"
    assert get_error(patch_case(supervisor_client, case["id"], state="closed")) == FORBIDDEN


def test_database_refuses_a_second_open_case(pupil):
    create_case(pupil)

    with pytest.raises(IntegrityError):
        create_case(pupil)


def test_supervisor_lists_the_cases_of_their_classes(supervisor_client, school, pupil):
    create_case(pupil)
    create_case(create_pupil(create_class(school, "5e B")))

    assert list_values(supervisor_client, "/cases", "pupil_id") == [str(pupil.id)]


def test_list_filters_by_pupil_class_and_assignee(admin_client, admin, school, pupil):
    create_case(pupil, assignee_member_id=admin.id)
    create_case(create_pupil(create_class(school, "5e B")))
    filters = {"pupil_id": pupil.id, "class_id": pupil.class_id, "assignee_member_id": admin.id}

    for name, value in filters.items():
        assert get_only_case(admin_client, **{name: value})["pupil_id"] == str(pupil.id)


@pytest.mark.parametrize(("outcome", "expected"), [("returned", "returned"), (None, "other")])
def test_supervisor_closes_a_case(supervisor_client, pupil, outcome, expected):
    response = patch_case(supervisor_client, create_case(pupil).id, state="closed", outcome=outcome)

    assert (response.json["outcome"], response.json["closed_date"]) == (expected, str(TODAY))
    assert get_only_case(supervisor_client, state="closed") == response.json


def test_closing_cancels_the_next_step(admin_client, pupil):
    plan_step(admin_client, pupil, TOMORROW)

    patch_case(admin_client, create_case(pupil).id, state="closed")

    assert get_timeline(admin_client, pupil)["next_step"] is None


def test_open_case_takes_no_outcome(admin_client, pupil):
    response = patch_case(admin_client, create_case(pupil).id, outcome="returned")

    assert list_invalid_fields(response) == ["outcome"]


def test_reopening_clears_the_outcome(admin_client, pupil):
    case = create_case(pupil)
    patch_case(admin_client, case.id, state="closed")

    patch_case(admin_client, case.id, state="open")

    assert get_only_case(admin_client)["outcome"] is None


def test_reopening_returns_409_beside_an_open_case(admin_client, pupil):
    closed_case = create_case(pupil, state="closed")
    create_case(pupil)

    response = patch_case(admin_client, closed_case.id, state="open")

    assert get_error(response) == (409, "case_already_open")


@pytest.mark.parametrize(
    ("reason", "expected"), [("dropout", None), ("transfer", (409, "pupil_withdrawn"))]
)
def test_case_opens_only_for_a_pupil_who_may_return(admin_client, pupil, reason, expected):
    withdraw_pupil(admin_client, pupil, reason=reason)

    assert get_error(post_case(admin_client, pupil)) == expected


def test_reopening_returns_409_after_a_graduation(admin_client, pupil):
    case = create_case(pupil)
    withdraw_pupil(admin_client, pupil, reason="graduation")

    assert get_error(patch_case(admin_client, case.id, state="open")) == (409, "pupil_withdrawn")


def test_closing_a_closed_case_keeps_its_outcome(admin_client, supervisor_client, pupil):
    case = create_case(pupil)
    withdraw_pupil(admin_client, pupil, reason="dropout")

    response = patch_case(supervisor_client, case.id, state="closed", outcome="other")

    assert get_error(response) == (409, "case_already_closed")


def test_repeated_closing_succeeds(admin_client, pupil):
    case = create_case(pupil)
    expected = patch_case(admin_client, case.id, state="closed", outcome="returned").json

    assert patch_case(admin_client, case.id, state="closed", outcome="returned").json == expected


def test_outcome_of_a_closed_case_can_be_corrected(admin_client, pupil):
    case = create_case(pupil)
    patch_case(admin_client, case.id, state="closed")

    assert patch_case(admin_client, case.id, outcome="returned").json["outcome"] == "returned"


def test_counts_include_a_due_step_without_a_case(admin_client, school, class_group, pupil):
    create_case(pupil)
    plan_step(admin_client, pupil, TOMORROW)
    plan_step(admin_client, create_pupil(class_group), TODAY)

    response = admin_client.get(f"/cases/counts?school_id={school.id}")

    assert response.json == {"open_count": 1, "due_count": 1}
