from datetime import UTC, date, datetime, time

from tests.support.dates import LAST_WEEK, TERM_START, TODAY, TWO_WEEKS_AGO
from tests.support.factories import (
    create_alert,
    create_class,
    create_client,
    create_deletion_request,
    create_excuse,
    create_member,
    create_parent_link,
    create_pupil,
    create_pupils,
    create_roll,
    create_school,
    create_slot,
    create_submission,
    create_taught_class,
)
from tests.support.pupils import move_pupil
from tests.support.responses import list_items


def test_dashboard_returns_todays_rate_for_two_absences_of_thirty(admin_client, class_group, slot):
    create_roll(slot, TODAY, absent=create_pupils(class_group, 30)[:2])

    dashboard = admin_client.get("/dashboard").json

    assert (dashboard["attendance_rate"], dashboard["absent_pupil_count"]) == (93.3, 2)


def test_dashboard_counts_excused_but_not_late_as_absent(admin_client, class_group, slot):
    pupils = create_pupils(class_group, 16)
    create_roll(slot, TODAY, absent=pupils[:2], excused=pupils[2:3], late=pupils[3:5])

    assert admin_client.get("/dashboard").json["attendance_rate"] == 81.3


def test_dashboard_has_no_rate_before_the_days_first_roll(admin_client, pupil, slot):
    create_roll(slot, LAST_WEEK, absent=[pupil])

    assert admin_client.get("/dashboard").json["attendance_rate"] is None


def test_dashboard_returns_the_last_date_with_a_roll(admin_client, pupil, slot):
    create_roll(slot, TWO_WEEKS_AGO)
    create_roll(slot, LAST_WEEK, absent=[pupil])

    last_roll_date = admin_client.get("/dashboard").json["last_roll_date"]
    page = admin_client.get(f"/dashboard/classes?date={last_roll_date}").json

    assert (page["date"], page["items"][0]["absent_pupil_count"]) == (str(LAST_WEEK), 1)


def test_dashboard_counts_a_pupil_absent_from_two_lessons_once(
    admin_client, class_group, teacher, pupil, slot
):
    create_roll(slot, TODAY, absent=[pupil])
    create_roll(create_slot(class_group, teacher, start=time(9), end=time(10)), TODAY, [pupil])

    assert admin_client.get("/dashboard").json["absent_pupil_count"] == 1


def test_dashboard_counts_a_pupil_who_changed_class_today_once(admin_client, school, pupil, slot):
    new_class, new_slot = create_taught_class(school, "6e B")
    create_roll(slot, TODAY, absent=[pupil])
    move_pupil(admin_client, pupil, new_class)
    create_roll(new_slot, TODAY, absent=[pupil])

    assert admin_client.get("/dashboard").json["absent_pupil_count"] == 1


def test_dashboard_uses_the_schools_time_zone(app, clock):
    clock.now = datetime(2027, 3, 1, 22, 30, tzinfo=UTC)
    admin = create_member(create_school(timezone="Africa/Nairobi"), "admin")

    assert create_client(admin.user_id).get("/dashboard").json["date"] == "2027-03-02"


def test_dashboard_expects_no_roll_from_an_empty_class(admin_client, school, teacher, pupil, slot):
    create_slot(create_class(school, "6e B"), teacher, start=time(9), end=time(10))

    dashboard = admin_client.get("/dashboard").json

    assert (dashboard["taken_roll_count"], dashboard["expected_roll_count"]) == (0, 1)


def test_dashboard_counts_unresolved_alerts_and_their_pupils(admin_client, class_group, pupil):
    create_alert(pupil)
    create_alert(pupil, kind="low_rate", state="acknowledged")
    create_alert(create_pupil(class_group), state="resolved")

    dashboard = admin_client.get("/dashboard").json

    assert (dashboard["open_alert_count"], dashboard["at_risk_count"]) == (2, 1)


def test_dashboard_gap_ignores_a_roll_outside_the_term(admin_client, class_group, pupil, slot):
    boy = create_pupil(class_group, gender="M")
    create_roll(slot, date(2026, 12, 31), absent=[boy])
    create_roll(slot, TERM_START, absent=[pupil])
    create_roll(slot, TODAY)

    dashboard = admin_client.get("/dashboard").json

    assert (dashboard["gender_gap"], dashboard["is_gap_flagged"]) == (-50, True)


def test_dashboard_pools_the_records_of_an_officials_schools(
    official_client, official, other_school, pupil, slot
):
    create_member(other_school, "official", user_id=official.user_id)
    other_class, other_slot = create_taught_class(other_school)
    create_pupils(other_class, 3)
    create_roll(other_slot, TODAY)
    create_roll(slot, TODAY, absent=[pupil])

    assert official_client.get("/dashboard").json["attendance_rate"] == 75


def test_dashboard_of_a_teacher_omits_their_own_childs_class(teacher_client, school, teacher, slot):
    other_class, other_slot = create_taught_class(school, "6e B")
    child = create_pupil(other_class)
    create_parent_link(create_member(school, "parent", user_id=teacher.user_id), child)
    create_roll(other_slot, TODAY, absent=[child])
    create_alert(child)

    dashboard = teacher_client.get("/dashboard").json

    counts = {name: value for name, value in dashboard.items() if name.endswith("_count")}
    assert (dashboard["attendance_rate"], set(counts.values())) == (None, {0})


def test_dashboard_of_a_teacher_covers_their_class(teacher_client, pupil, slot):
    create_roll(slot, TODAY)

    assert teacher_client.get("/dashboard").json["attendance_rate"] == 100


def test_dashboard_gives_an_admin_the_setup_progress(admin_client, class_group, pupil):
    assert admin_client.get("/dashboard").json["setup"] == {
        "first_class_id": str(class_group.id),
        "has_pupils": True,
        "has_teachers": False,
        "has_invited_teachers": False,
        "has_slots": False,
        "has_supervisors": False,
        "has_parents": False,
        "missing_roll_count": 0,
    }


def test_dashboard_counts_missing_rolls_before_the_first_roll(admin_client, pupil, slot):
    assert admin_client.get("/dashboard").json["setup"]["missing_roll_count"] == 8


def test_dashboard_ends_the_setup_at_the_first_roll(admin_client, pupil, slot):
    create_roll(slot, TODAY)

    assert admin_client.get("/dashboard").json["setup"] is None


def test_dashboard_counts_an_admins_pending_decisions(admin_client, teacher, parent, pupil, slot):
    for outcome in ("pending_approval", "pending_approval", "pending_approval", "rejected"):
        create_submission(slot, outcome)
    for state in ("pending", "pending", "declined"):
        create_excuse(pupil, state)
    create_deletion_request(parent, "pending")
    create_deletion_request(teacher, "done")

    assert admin_client.get("/dashboard").json["pending_decisions"] == {
        "roll_count": 3,
        "excuse_count": 2,
        "deletion_request_count": 1,
    }


def test_dashboard_gives_an_official_no_admin_tasks(official_client):
    dashboard = official_client.get("/dashboard").json

    assert (dashboard["setup"], dashboard["pending_decisions"]) == (None, None)


def test_class_days_put_the_lowest_rate_first_and_classes_without_a_roll_last(
    admin_client, school, pupil, slot
):
    create_class(school, "3e A")
    create_class(school, "Last year", archived=True)
    other_class, other_slot = create_taught_class(school, "6e B")
    create_roll(other_slot, TODAY, absent=create_pupils(other_class, 2))
    create_roll(slot, TODAY)

    items = list_items(admin_client, "/dashboard/classes")

    assert [
        (item["class_name"], item["attendance_rate"], item["absent_pupil_count"]) for item in items
    ] == [("6e B", 0, 2), ("6e A", 100, 0), ("3e A", None, 0)]
