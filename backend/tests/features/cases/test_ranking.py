import pytest

from tests.support.cases import (
    PRIORITY_PATH,
    list_ranked_names,
    plan_step,
    post_case,
    post_leave,
    post_note,
)
from tests.support.dates import MONDAY, TODAY, TOMORROW, YESTERDAY
from tests.support.excuses import post_excuse
from tests.support.factories import create_case, create_class, create_pupil
from tests.support.pupils import withdraw_pupil
from tests.support.responses import list_items


def create_absent_pupil(class_group, name, day_count):
    counts = {"missed_day_count": min(day_count, 10), "consecutive_absent_day_count": day_count}
    return create_pupil(class_group, name, **counts)


def test_whole_days_rank_above_half_days(admin_client, roll_submitter, class_group):
    days_by_name = {"Half": ["AP"] * 6, "Five": ["A"] * 5, "Sixteen": ["A"] * 16}
    pupils = {name: create_pupil(class_group, name) for name in days_by_name}
    for name, days in days_by_name.items():
        roll_submitter.submit_days([pupils[name]], [*days[:-1], days[-1].ljust(2, "A")])
    post_excuse(admin_client, pupils["Sixteen"], YESTERDAY)

    items = list_items(admin_client, PRIORITY_PATH)

    ranking = [(item["pupil"]["first_name"], item["missed_day_count"]) for item in items]
    assert ranking == [("Sixteen", 10), ("Five", 5), ("Half", 3)]


def test_cases_rank_first_and_the_run_breaks_a_tie(admin_client, class_group):
    create_absent_pupil(class_group, "No case", 20)
    for name, day_count in (("Concern", 0), ("Long run", 16), ("Short run", 11)):
        create_case(create_absent_pupil(class_group, name, day_count))

    assert list_ranked_names(admin_client) == ["Long run", "Short run", "Concern", "No case"]


@pytest.mark.usefixtures("slot")
@pytest.mark.parametrize("role", ["teacher", "official"])
def test_ranking_reveals_no_case_to_other_staff(role_client, class_group):
    create_absent_pupil(class_group, "No case", 6)
    create_case(create_absent_pupil(class_group, "Absent", 3))
    create_case(create_pupil(class_group, "Concern"))

    assert list_ranked_names(role_client) == ["No case", "Absent"]


@pytest.mark.parametrize(
    ("group", "expected"),
    [
        ("cases", ["Case", "Leave", "Step"]),
        ("watch", ["Four days", "Three days"]),
        ("away", ["Leave", "Dropout", "Earlier"]),
    ],
)
def test_group_selects_its_pupils_across_pages(admin_client, class_group, group, expected):
    create_absent_pupil(class_group, "Three days", 3)
    create_absent_pupil(class_group, "Four days", 4)
    create_case(create_absent_pupil(class_group, "Case", 5))
    plan_step(admin_client, create_pupil(class_group, "Step"), TOMORROW)
    post_leave(admin_client, create_pupil(class_group, "Leave"))
    withdraw_pupil(admin_client, create_pupil(class_group, "Earlier"), MONDAY)
    withdraw_pupil(admin_client, create_pupil(class_group, "Dropout"))
    withdraw_pupil(admin_client, create_pupil(class_group, "Transfer"), reason="transfer")

    cursor = admin_client.get(f"{PRIORITY_PATH}?group={group}&limit=1").json["next_cursor"]

    assert list_ranked_names(admin_client, group=group) == expected
    assert list_ranked_names(admin_client, group=group, cursor=cursor) == expected[1:]


@pytest.mark.parametrize("filters", [{}, {"group": "cases"}])
def test_due_filter_finds_a_pupil_above_the_rate_threshold(
    admin_client, roll_submitter, pupil, filters
):
    roll_submitter.submit_day([pupil], "PP")

    plan_step(admin_client, pupil, TODAY)

    assert list_ranked_names(admin_client, follow_up="due", **filters) == ["Fatou"]


def test_list_filters_by_class_and_level(admin_client, school, pupil):
    other_class = create_class(school, "5e B", level="5e")
    create_case(pupil)
    create_case(create_pupil(other_class, "Binta"))

    assert list_ranked_names(admin_client, class_id=other_class.id) == ["Binta"]
    assert list_ranked_names(admin_client, level="5e") == ["Binta"]


@pytest.mark.parametrize(
    ("days", "expected"),
    [
        (["A", "P", "A", "A"], {"code": "missed_days", "day_count": 3}),
        (["AP"] * 6, {"code": "partial_days", "day_count": 6}),
    ],
)
def test_main_reason_describes_the_recent_days(admin_client, roll_submitter, pupil, days, expected):
    roll_submitter.submit_days([pupil], days)

    assert list_items(admin_client, PRIORITY_PATH)[0]["reasons"][0] == expected


@pytest.mark.usefixtures("slot")
def test_concern_is_a_reason_and_not_a_follow_up(admin_client, teacher_client, pupil):
    post_case(teacher_client, pupil, note="Tired")

    [item] = list_items(admin_client, PRIORITY_PATH, follow_up="none")

    assert item["reasons"] == [{"code": "open_case", "trigger": "concern"}]


@pytest.mark.usefixtures("slot")
@pytest.mark.parametrize(("role", "trigger"), [("admin", "concern"), ("supervisor", "manual")])
def test_concern_that_joins_a_case_is_a_reason_for_its_readers(
    role_client, teacher_client, pupil, trigger
):
    create_case(pupil, trigger="manual")
    post_case(teacher_client, pupil, note="Tired")

    [item] = list_items(role_client, PRIORITY_PATH)

    assert item["reasons"] == [{"code": "open_case", "trigger": trigger}]


@pytest.mark.usefixtures("slot")
def test_concern_is_no_longer_new_after_a_note(admin_client, teacher_client, pupil):
    create_case(pupil)
    post_case(teacher_client, pupil, note="Tired")

    post_note(admin_client, pupil, action="meeting")

    [item] = list_items(admin_client, PRIORITY_PATH)
    assert item["case"]["has_new_concern"] is False
