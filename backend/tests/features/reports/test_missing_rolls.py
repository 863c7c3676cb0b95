from datetime import UTC, date, datetime, time, timedelta

import pytest

from nipo.features.timetable.roll_coverage.queries import count_expected_rolls
from nipo.rules.periods import DateRange
from tests.support.application import open_user_session
from tests.support.dates import LAST_WEEK, TERM_END, TERM_START, TODAY, TOMORROW
from tests.support.factories import (
    create_cancellation,
    create_class,
    create_closure,
    create_member,
    create_pupil,
    create_roll,
    create_school,
    create_slot,
    create_submission,
    create_term,
)
from tests.support.responses import FORBIDDEN, get_error, list_items, list_values
from tests.support.timetable import list_missing_dates, patch_slot, post_substitution

PATH = "/analysis/missing-rolls"

pytestmark = pytest.mark.usefixtures("pupil")


def test_class_without_pupils_has_no_missing_roll(admin_client, school, teacher, slot):
    create_slot(create_class(school, "5e B"), teacher, start=time(9), end=time(10))

    assert list_values(admin_client, PATH, "class_name", start_date=TODAY) == ["6e A"]


def test_no_roll_is_missing_before_the_first_pupil_joined(admin_client, school, teacher):
    class_group = create_class(school, "5e B")
    create_slot(class_group, teacher)
    create_pupil(class_group, start_date=LAST_WEEK)

    assert list_missing_dates(admin_client) == [str(TODAY), str(LAST_WEEK)]


@pytest.mark.parametrize(("end", "expected_count"), [(time(10, 4), 1), (time(10, 5), 0)])
def test_roll_is_missing_once_its_lesson_has_ended(
    admin_client, class_group, teacher, end, expected_count
):
    create_slot(class_group, teacher, end=end, created_date=TODAY)

    assert len(list_missing_dates(admin_client)) == expected_count


def test_backdated_roll_hides_no_other_missing_roll(admin_client, class_group, teacher, slot):
    new_slot = create_slot(class_group, teacher, start=time(15), end=time(16), created_date=TODAY)
    create_roll(new_slot, LAST_WEEK)

    assert list_values(admin_client, PATH, "slot_id", start_date=LAST_WEEK) == [str(slot.id)] * 2


def test_no_roll_is_missing_during_a_closure(admin_client, school, slot):
    create_closure(school, TERM_START, LAST_WEEK)

    assert list_missing_dates(admin_client) == [str(TODAY)]


def test_no_roll_is_missing_between_terms(admin_client, clock, school, slot):
    create_term(school, date(2027, 4, 12), date(2027, 6, 30))
    clock.now += timedelta(weeks=7)

    assert list_missing_dates(admin_client, start_date="2027-03-22") == ["2027-04-15", "2027-03-25"]


def test_each_schools_lessons_end_in_its_own_time_zone(official_client, official, clock, slot):
    nairobi_school = create_school(name="Moi Girls", timezone="Africa/Nairobi")
    create_member(nairobi_school, "official", user_id=official.user_id)
    class_group = create_class(nairobi_school, "Form 1")
    create_pupil(class_group)
    create_slot(class_group, create_member(nairobi_school, "teacher"))
    clock.now = datetime(2027, 3, 4, 6, 30, tzinfo=UTC)

    assert list_values(official_client, PATH, "class_name", start_date="2027-03-04") == ["Form 1"]


def test_missing_rolls_are_counted_for_the_lessons_substitute(admin_client, school, slot):
    post_substitution(admin_client, slot, create_member(school, "teacher", "Paul Mendy"))

    items = list_items(admin_client, f"{PATH}/teachers")

    assert [(item["teacher_name"], item["missing_count"]) for item in items] == [
        ("Mariama Ndiaye", 7),
        ("Paul Mendy", 1),
    ]


def test_missing_rolls_filter_by_teacher(admin_client, school, slot):
    substitute = create_member(school, "teacher")
    post_substitution(admin_client, slot, substitute, LAST_WEEK)

    assert list_missing_dates(admin_client, teacher_member_id=substitute.id) == [str(LAST_WEEK)]


def test_missing_rolls_continue_from_the_cursor(admin_client, slot):
    cursor = admin_client.get(f"{PATH}?limit=1").json["next_cursor"]

    assert list_missing_dates(admin_client, limit=1, cursor=cursor) == [str(LAST_WEEK)]


def test_inverted_range_has_no_missing_rolls(admin_client, slot):
    assert list_missing_dates(admin_client, start_date=TODAY, end_date=LAST_WEEK) == []


def test_teacher_cannot_list_missing_rolls(teacher_client):
    assert get_error(teacher_client.get(PATH)) == FORBIDDEN


def test_count_expected_rolls_counts_a_terms_taken_and_missing_rolls(admin, school, slot):
    create_roll(slot, LAST_WEEK)

    with open_user_session(admin.user_id):
        counts = count_expected_rolls([school], DateRange(TERM_START, TERM_END))

    assert counts == {school.id: 8}


def test_count_expected_rolls_omits_the_classes_outside_class_ids(admin, school, slot):
    create_roll(slot, LAST_WEEK)
    class_ids = [create_class(school, "5e B").id]

    with open_user_session(admin.user_id):
        counts = count_expected_rolls([school], DateRange(TERM_START, TERM_END), class_ids)

    assert counts == {school.id: 0}


@pytest.mark.parametrize("client_name", ["admin_client", "official_client", "supervisor_client"])
def test_roll_that_awaits_approval_is_not_listed(request, slot, client_name):
    create_submission(slot, "pending_approval")
    client = request.getfixturevalue(client_name)

    assert list_missing_dates(client, start_date=TODAY) == []
    assert list_values(client, f"{PATH}/teachers", "missing_count") == [7]


def test_officials_count_omits_a_roll_that_awaits_approval(official_client, slot):
    create_submission(slot, "pending_approval")

    assert list_values(
        official_client, "/analysis/district-return", "expected_roll_count", period="term"
    ) == [7]


def test_supervisor_gets_no_missing_roll_of_another_class(supervisor_client, school, teacher):
    class_group = create_class(school, "5e B")
    create_pupil(class_group)
    create_slot(class_group, teacher)

    assert list_missing_dates(supervisor_client) == []
    assert list_items(supervisor_client, f"{PATH}/teachers") == []


def test_cancellation_on_a_former_weekday_hides_no_missing_roll(
    admin_client, clock, class_group, teacher
):
    slot = create_slot(class_group, teacher, weekday=TOMORROW.isoweekday(), created_date=TODAY)
    create_cancellation(slot, TOMORROW)
    patch_slot(admin_client, slot, weekday=1)
    clock.now += timedelta(weeks=1)

    [summary] = list_items(admin_client, "/analysis/district-return?period=term")

    assert summary["expected_roll_count"] == len(list_missing_dates(admin_client)) == 1


def test_missing_rolls_of_two_schools_start_with_each_schools_own_term(official, official_client):
    later_school = create_school(term_start=TODAY)
    create_term(later_school, TERM_START, LAST_WEEK)
    create_member(later_school, "official", user_id=official.user_id)
    class_group = create_class(later_school)
    create_pupil(class_group)
    create_slot(class_group, create_member(later_school, "teacher"))

    assert list_missing_dates(official_client) == [str(TODAY)]
