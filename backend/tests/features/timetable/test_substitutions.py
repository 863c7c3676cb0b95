import pytest

from tests.support.dates import LAST_WEEK, NEXT_WEEK, TODAY, TOMORROW
from tests.support.factories import create_closure, create_member, create_roll
from tests.support.responses import FORBIDDEN, get_error, list_values
from tests.support.timetable import patch_slot, post_substitution


@pytest.fixture
def substitute(school):
    return create_member(school, "teacher", "Paul Mendy")


def test_admin_assigns_a_substitute_to_a_future_lesson(admin_client, slot, substitute):
    response = post_substitution(admin_client, slot, substitute, NEXT_WEEK)

    assert (response.status_code, response.json["teacher_name"]) == (201, "Paul Mendy")
    assert response.json["slot"]["teacher_name"] == "Mariama Ndiaye"


def test_second_substitute_replaces_the_first(admin_client, school, slot, substitute):
    post_substitution(admin_client, slot, create_member(school, "teacher"))

    post_substitution(admin_client, slot, substitute)

    assert list_values(admin_client, "/substitutions", "teacher_name") == ["Paul Mendy"]


@pytest.mark.parametrize(
    ("lesson_date", "expected_code"),
    [(TOMORROW, "roll_weekday_mismatch"), (NEXT_WEEK, "roll_date_closed")],
)
def test_create_substitution_refuses_a_date_without_the_lesson(
    admin_client, school, slot, substitute, lesson_date, expected_code
):
    create_closure(school, NEXT_WEEK, NEXT_WEEK)

    response = post_substitution(admin_client, slot, substitute, lesson_date)

    assert get_error(response) == (422, expected_code)
    assert response.json["fields"] == {"date": expected_code}


def test_create_substitution_refuses_the_slots_own_teacher(admin_client, slot, teacher):
    assert get_error(post_substitution(admin_client, slot, teacher)) == (
        422,
        "substitute_is_teacher",
    )


def test_teacher_cannot_assign_a_substitute(teacher_client, slot, substitute):
    assert get_error(post_substitution(teacher_client, slot, substitute)) == FORBIDDEN


def test_parent_cannot_list_substitutions(parent_client):
    assert get_error(parent_client.get("/substitutions")) == FORBIDDEN


def test_admin_removes_a_substitute(admin_client, slot, substitute):
    substitution_id = post_substitution(admin_client, slot, substitute).json["id"]

    admin_client.delete(f"/substitutions/{substitution_id}")

    assert list_values(admin_client, "/substitutions", "id") == []


def test_recent_substitutions_start_7_days_ago(admin_client, slot, substitute):
    for lesson_date in ("2027-02-11", LAST_WEEK, NEXT_WEEK):
        post_substitution(admin_client, slot, substitute, lesson_date)

    dates = list_values(admin_client, "/substitutions", "date", recent=True)

    assert dates == [str(LAST_WEEK), str(NEXT_WEEK)]


def test_list_substitutions_filters_by_substitute(admin_client, school, slot, substitute):
    post_substitution(admin_client, slot, substitute)
    post_substitution(admin_client, slot, create_member(school, "teacher"), NEXT_WEEK)

    dates = list_values(admin_client, "/substitutions", "date", teacher_member_id=substitute.id)

    assert dates == [str(TODAY)]


def test_list_substitutions_involves_the_substitute_and_the_slots_teacher(
    admin_client, school, slot, teacher, substitute
):
    post_substitution(admin_client, slot, substitute)

    dates_by_member = [
        list_values(admin_client, "/substitutions", "date", involved_member_id=member.id)
        for member in (teacher, substitute, create_member(school, "teacher"))
    ]

    assert dates_by_member == [[str(TODAY)], [str(TODAY)], []]


@pytest.fixture
def substituted_slot(pupil, admin_client, slot, substitute):
    """A slot with a roll, and with substitute assigned today and next week."""
    create_roll(slot, LAST_WEEK)
    for lesson_date in (TODAY, NEXT_WEEK):
        post_substitution(admin_client, slot, substitute, lesson_date)
    return slot


def test_future_substitutions_follow_a_change_of_time(admin_client, substituted_slot):
    successor = patch_slot(admin_client, substituted_slot, end="10:00").json

    slot_ids = list_values(admin_client, "/substitutions", "slot_id")

    assert slot_ids == [str(substituted_slot.id), successor["id"]]


def test_change_of_weekday_removes_future_substitutions(admin_client, substituted_slot):
    patch_slot(admin_client, substituted_slot, weekday=1)

    assert list_values(admin_client, "/substitutions", "date") == [str(TODAY)]


def test_assigning_the_slot_to_its_substitute_removes_future_substitutions(
    admin_client, substituted_slot, substitute
):
    patch_slot(admin_client, substituted_slot, teacher_member_id=substitute.id)

    assert list_values(admin_client, "/substitutions", "date") == [str(TODAY)]


def test_deleting_a_slot_removes_future_substitutions(admin_client, substituted_slot):
    admin_client.delete(f"/slots/{substituted_slot.id}")

    assert list_values(admin_client, "/substitutions", "date") == [str(TODAY)]
