import pytest

from tests.support.dates import LAST_WEEK, TODAY
from tests.support.factories import create_alert, create_class, create_pupil, create_roll
from tests.support.pupils import list_enrollments, promote_class, withdraw_pupil
from tests.support.responses import FORBIDDEN, get_error, list_items


def test_promotion_applies_each_pupils_outcome(admin_client, school, class_group, next_class):
    awa, binta, coumba = (create_pupil(class_group, name) for name in ("Awa", "Binta", "Coumba"))
    moves = [(awa, next_class), (binta, create_class(school, "6e B", year=2027))]

    promote_class(admin_client, class_group, moves, [(coumba, "transfer")])

    items = list_items(admin_client, "/pupils?filter=all")
    outcomes = [(item["class_name"], item["withdrawal_reason"]) for item in items]
    assert outcomes == [("5e A", None), ("6e B", None), ("6e A", "transfer")]


def test_promotion_archives_the_class_with_its_rate(
    admin_client, class_group, next_class, pupil, slot
):
    create_roll(slot, LAST_WEEK)

    body = promote_class(admin_client, class_group, [(pupil, next_class)]).json

    assert (body["archived"], body["pupil_count"], body["attendance_rate"]) == (True, 1, 100)


def test_promotion_resolves_the_alerts_of_a_withdrawn_pupil(admin_client, class_group, pupil):
    create_alert(pupil)

    promote_class(admin_client, class_group, withdrawals=[(pupil, "graduation")])

    assert admin_client.get(f"/pupils/{pupil.id}").json["risk"] == "none"


def test_promotion_leaves_an_earlier_dropout_unchanged(
    admin_client, class_group, next_class, pupil
):
    dropout = create_pupil(class_group)
    withdraw_pupil(admin_client, dropout)

    response = promote_class(admin_client, class_group, [(pupil, next_class)])

    assert response.status_code == 200
    assert list_enrollments(dropout) == [(class_group.id, None, TODAY)]


@pytest.mark.parametrize("move_count", [0, 2])
def test_promotion_changes_nothing_unless_each_pupil_is_listed_once(
    admin_client, class_group, next_class, pupil, move_count
):
    response = promote_class(admin_client, class_group, [(pupil, next_class)] * move_count)

    assert get_error(response) == (409, "class_pupils_changed")
    assert admin_client.get(f"/classes/{class_group.id}").json["archived"] is False


def test_promotion_returns_409_for_a_move_into_the_same_class(admin_client, class_group, pupil):
    assert get_error(promote_class(admin_client, class_group, [(pupil, class_group)])) == (
        409,
        "class_archived",
    )


def test_promotion_returns_403_for_another_schools_class(
    admin_client, other_school, class_group, pupil
):
    moves = [(pupil, create_class(other_school))]

    assert get_error(promote_class(admin_client, class_group, moves)) == FORBIDDEN


def test_promotion_returns_403_for_a_teacher(teacher_client, class_group, slot):
    assert get_error(promote_class(teacher_client, class_group)) == FORBIDDEN


def test_repeated_promotion_succeeds(admin_client, class_group, next_class, pupil):
    outcomes = ([(pupil, next_class)], [(create_pupil(class_group), "transfer")])
    body = promote_class(admin_client, class_group, *outcomes).json

    assert promote_class(admin_client, class_group, *outcomes).json == body
