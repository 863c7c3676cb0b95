from datetime import UTC, datetime

from tests.support.dates import LAST_WEEK, MONDAY, TODAY
from tests.support.excuses import create_parent_client, post_excuse
from tests.support.factories import (
    create_alert,
    create_class,
    create_pupil,
    create_roll,
    create_school,
    create_slot,
)
from tests.support.responses import FORBIDDEN, get_error, list_items


def list_children(client):
    return list_items(client, "/me/children")


def test_parent_reads_this_weeks_attendance_and_no_risk_level(
    parent_client, class_group, teacher, pupil, slot
):
    create_roll(slot, LAST_WEEK, absent=[pupil])
    create_roll(create_slot(class_group, teacher, weekday=1), MONDAY, late=[pupil])
    create_roll(slot, TODAY, absent=[pupil])
    create_alert(pupil, state="acknowledged")

    assert list_children(parent_client) == [
        {
            "id": str(pupil.id),
            "school_id": str(pupil.school_id),
            "first_name": "Fatou",
            "last_name": "Diallo",
            "gender": "F",
            "class_id": str(class_group.id),
            "class_name": "6e A",
            "withdrawn": False,
            "expected_return_date": None,
            "consecutive_absent_day_count": 1,
            "absent_since_date": str(TODAY),
            "week_start_date": "2027-02-22",
            "week_days": [
                {
                    "date": "2027-02-22",
                    "status": "late",
                    "absent_count": 0,
                    "is_partly_excused": False,
                },
                {
                    "date": "2027-02-25",
                    "status": "absent",
                    "absent_count": 1,
                    "is_partly_excused": False,
                },
            ],
            "week_absent_count": 1,
            "open_alert_kinds": ["repeated_absence"],
            "declined_excuses": [],
            "pending_excuse_count": 0,
        }
    ]


def test_teacher_who_is_a_parent_gets_only_linked_children(
    school, class_group, teacher, pupil, slot
):
    create_pupil(class_group, "Bineta")
    client = create_parent_client(school, pupil, user_id=teacher.user_id)

    assert [child["first_name"] for child in list_children(client)] == ["Fatou"]


def test_admin_who_is_a_parent_counts_only_their_own_pending_notes(
    parent_client, school, admin, pupil
):
    post_excuse(parent_client, pupil)
    admin_parent_client = create_parent_client(school, pupil, user_id=admin.user_id)

    assert list_children(parent_client)[0]["pending_excuse_count"] == 1
    assert list_children(admin_parent_client)[0]["pending_excuse_count"] == 0


def test_each_childs_week_follows_their_schools_time_zone(parent, parent_client, clock):
    nairobi_school = create_school(name="Kilimani Girls", timezone="Africa/Nairobi")
    nairobi_pupil = create_pupil(create_class(nairobi_school), "Wanjiru", "Kamau")
    create_parent_client(nairobi_school, nairobi_pupil, user_id=parent.user_id)
    clock.now = datetime(2027, 2, 28, 22, 30, tzinfo=UTC)

    week_start_dates = [child["week_start_date"] for child in list_children(parent_client)]

    assert week_start_dates == ["2027-02-22", "2027-03-01"]


def test_list_children_returns_403_without_the_parent_role(admin_client):
    assert get_error(admin_client.get("/me/children")) == FORBIDDEN
