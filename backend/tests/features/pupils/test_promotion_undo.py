from datetime import timedelta

import pytest

from tests.support.dates import LAST_WEEK, NEXT_WEEK, TODAY
from tests.support.factories import (
    create_alert,
    create_cancellation,
    create_case,
    create_class,
    create_pupil,
    create_roll,
    create_slot,
    create_substitution,
)
from tests.support.pupils import list_enrollments, promote_class, withdraw_pupil
from tests.support.responses import get_error, list_items, list_values

RESTORED_PATHS = ("/pupils?filter=all", "/slots", "/alerts", "/cases", "/classes/summaries")


@pytest.fixture
def promotion_path(admin_client, class_group, next_class, pupil, slot):
    promote_class(admin_client, class_group, [(pupil, next_class)])
    return f"/classes/{class_group.id}/promotion"


@pytest.mark.parametrize("day_count", [0, 1])
def test_undo_restores_the_pupils_slots_and_alerts(
    admin_client, clock, class_group, next_class, pupil, slot, day_count
):
    withdrawn_pupil, new_pupil = (
        create_pupil(class_group),
        create_pupil(class_group, start_date=TODAY),
    )
    create_alert(withdrawn_pupil)
    create_case(withdrawn_pupil)
    expected = [list_items(admin_client, path) for path in RESTORED_PATHS]
    moves = [(pupil, next_class), (new_pupil, next_class)]
    promote_class(admin_client, class_group, moves, [(withdrawn_pupil, "graduation")])
    clock.now += timedelta(days=day_count)

    response = admin_client.delete(f"/classes/{class_group.id}/promotion")

    assert response.json == {"skipped_pupil_count": 0, "skipped_slot_count": 0}
    assert [list_items(admin_client, path) for path in RESTORED_PATHS] == expected
    assert list_enrollments(pupil) == [(class_group.id, None, None)]


@pytest.mark.parametrize(
    ("roll_date", "expected_error"), [(LAST_WEEK, None), (TODAY, (409, "new_class_has_roll"))]
)
def test_undo_is_refused_once_the_new_class_has_a_roll(
    admin_client, promotion_path, next_class, teacher, roll_date, expected_error
):
    create_pupil(next_class)
    create_roll(create_slot(next_class, teacher), roll_date)

    assert admin_client.get(promotion_path).json["can_undo"] is (expected_error is None)
    assert get_error(admin_client.delete(promotion_path)) == expected_error


def test_undo_keeps_a_later_withdrawal(admin_client, promotion_path, pupil):
    withdraw_pupil(admin_client, pupil)

    assert admin_client.delete(promotion_path).json["skipped_pupil_count"] == 1
    assert admin_client.get(f"/pupils/{pupil.id}").json["withdrawn"] is True


def test_undo_restores_no_overlapping_slot(admin_client, promotion_path, next_class, teacher):
    create_slot(next_class, teacher)

    assert admin_client.delete(promotion_path).json["skipped_slot_count"] == 1
    assert list_values(admin_client, "/slots", "class_name") == ["5e A"]


def test_undo_returns_409_when_another_class_has_the_name(admin_client, promotion_path, school):
    create_class(school, "6e A")

    assert get_error(admin_client.delete(promotion_path)) == (409, "class_name_taken")


def test_repeated_undo_returns_the_first_result(admin_client, promotion_path, pupil):
    withdraw_pupil(admin_client, pupil)
    expected = admin_client.delete(promotion_path).json

    assert admin_client.delete(promotion_path).json == expected


def test_undo_returns_409_for_a_class_archived_after_an_undo(
    admin_client, promotion_path, class_group
):
    admin_client.delete(promotion_path)
    admin_client.patch(f"/classes/{class_group.id}", json={"archived": True})

    assert get_error(admin_client.delete(promotion_path)) == (409, "class_not_promoted")


@pytest.mark.parametrize("path", ["/substitutions", "/lesson-cancellations"])
def test_undo_restores_the_changes_to_future_lessons(
    admin_client, class_group, next_class, pupil, slot, supervisor, path
):
    create_substitution(slot, supervisor, NEXT_WEEK)
    create_cancellation(slot, NEXT_WEEK)
    [expected] = list_items(admin_client, path)
    promote_class(admin_client, class_group, [(pupil, next_class)])

    admin_client.delete(f"/classes/{class_group.id}/promotion")

    assert list_items(admin_client, path) == [expected]
