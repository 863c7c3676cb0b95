from datetime import date, time, timedelta

import pytest

from tests.support.dates import LAST_WEEK, TODAY, TWO_WEEKS_AGO
from tests.support.excuses import list_absences, post_excuse
from tests.support.factories import create_alert, create_class, create_roll, create_slot
from tests.support.messages import create_sms_parent
from tests.support.pupils import move_pupil, patch_pupil


@pytest.fixture
def second_slot(class_group, teacher):
    return create_slot(class_group, teacher, subject="French", start=time(9), end=time(10))


def test_absence_describes_its_lesson(admin_client, pupil, slot, second_slot):
    create_roll(slot, TODAY, absent=[pupil])
    create_roll(second_slot, TODAY)

    assert list_absences(admin_client, pupil) == [
        {
            "date": "2027-02-25",
            "slot_id": str(slot.id),
            "subject": "Mathematics",
            "start": "08:00",
            "end": "09:00",
            "status": "absent",
            "excused": False,
            "excuse_note": None,
            "excuses": [],
            "day_record_count": 2,
        }
    ]


def test_absences_are_paged_newest_first(admin_client, pupil, slot, second_slot):
    create_roll(second_slot, LAST_WEEK, absent=[pupil])
    create_roll(slot, TODAY, absent=[pupil])
    create_roll(second_slot, TODAY, late=[pupil])
    path = f"/pupils/{pupil.id}/absences"

    first_page = admin_client.get(path, query_string={"limit": 1}).json
    second_page = admin_client.get(path, query_string={"cursor": first_page["next_cursor"]}).json

    absences = first_page["items"] + second_page["items"]
    assert [(absence["date"], absence["status"]) for absence in absences] == [
        ("2027-02-25", "late"),
        ("2027-02-25", "absent"),
        ("2027-02-18", "absent"),
    ]


def test_absences_are_filtered_by_date(admin_client, pupil, slot):
    for roll_date in (TWO_WEEKS_AGO, LAST_WEEK, TODAY):
        create_roll(slot, roll_date, absent=[pupil])

    response = admin_client.get(f"/pupils/{pupil.id}/absences?date={LAST_WEEK}")

    assert [absence["date"] for absence in response.json["items"]] == ["2027-02-18"]


def test_parent_reads_absences_from_the_former_class(
    admin_client, parent_client, school, pupil, slot
):
    create_roll(slot, LAST_WEEK, absent=[pupil])
    move_pupil(admin_client, pupil, create_class(school, "6e B"))

    assert list_absences(parent_client, pupil)[0]["subject"] == "Mathematics"


def test_absence_lists_only_the_excuses_that_cover_it(
    admin_client, parent_client, pupil, slot, second_slot
):
    create_roll(slot, TODAY, absent=[pupil])
    create_roll(second_slot, TODAY, absent=[pupil])
    post_excuse(parent_client, pupil, slot=slot, note="The bus broke down.")

    absences = list_absences(admin_client, pupil)

    author_roles = [[excuse["author_role"] for excuse in item["excuses"]] for item in absences]
    assert author_roles == [[], ["parent"]]


def test_excuse_note_prefers_an_accepted_excuse_to_a_newer_pending_one(
    admin_client, parent_client, pupil, slot, clock
):
    create_roll(slot, TODAY, absent=[pupil])
    post_excuse(admin_client, pupil, note="Medical certificate seen.")
    clock.now += timedelta(minutes=1)
    post_excuse(parent_client, pupil, note="She is ill.")

    assert list_absences(admin_client, pupil)[0]["excuse_note"] == "Medical certificate seen."


def test_calendar_has_the_recorded_days_of_this_month(parent_client, pupil, slot, second_slot):
    create_roll(slot, date(2027, 1, 28), absent=[pupil])
    create_roll(slot, LAST_WEEK, excused=[pupil])
    create_roll(slot, TODAY, absent=[pupil])
    create_roll(second_slot, TODAY)

    assert parent_client.get(f"/pupils/{pupil.id}/calendar").json == {
        "days": [
            {
                "date": "2027-02-18",
                "status": "excused",
                "absent_count": 1,
                "is_partly_excused": False,
            },
            {
                "date": "2027-02-25",
                "status": "partly_absent",
                "absent_count": 1,
                "is_partly_excused": False,
            },
        ],
        "excused_dates": [],
        "last_excused_date": None,
        "first_record_date": "2027-01-28",
    }


def test_calendar_has_the_month_that_holds_the_date(admin_client, pupil, slot):
    create_roll(slot, date(2027, 1, 28))
    create_roll(slot, TODAY)

    response = admin_client.get(f"/pupils/{pupil.id}/calendar?date=2027-01-01")

    assert [day["date"] for day in response.json["days"]] == ["2027-01-28"]


def test_summary_returns_the_counts_that_determine_the_risk(teacher_client, pupil, slot):
    create_roll(slot, TWO_WEEKS_AGO)
    create_roll(slot, LAST_WEEK, absent=[pupil])
    create_roll(slot, TODAY, absent=[pupil])
    create_alert(pupil)
    create_alert(pupil, kind="low_rate", state="resolved")

    assert teacher_client.get(f"/pupils/{pupil.id}/summary").json == {
        "term_record_count": 3,
        "term_absent_count": 2,
        "consecutive_absent_day_count": 2,
        "open_alert_kinds": ["repeated_absence"],
        "high_risk_rate_pct": 75,
        "can_create_excuse": False,
        "parent_contacts": None,
    }


def test_summary_gives_an_admin_the_phone_of_a_pupil_without_an_alert(admin_client, pupil):
    patch_pupil(admin_client, pupil, parent_phone="78 111 22 33")

    summary = admin_client.get(f"/pupils/{pupil.id}/summary").json

    assert summary["parent_contacts"] == [{"name": None, "phone": "+221781112233"}]


def test_summary_orders_parents_without_a_name_by_phone(admin_client, school, pupil):
    phones = ["+221775550001", "+221775550002", "+221775550003"]
    for phone in reversed(phones):
        create_sms_parent(school, pupil, phone)

    contacts = admin_client.get(f"/pupils/{pupil.id}/summary").json["parent_contacts"]

    assert [contact["phone"] for contact in contacts] == phones
