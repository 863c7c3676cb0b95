from datetime import date
from uuid import uuid4

from nipo.models import DeletionRequest, Member
from tests.support.application import NOW, TODAY
from tests.support.factories import (
    create_member,
    create_parent_link,
    create_pupil,
    create_roll,
    insert_row,
    list_rows,
)
from tests.support.pupils import get_roll_counts
from tests.support.table_search import find_tables_containing

PHONE = "+221765550102"


def create_full_history(client, pupil, slot):
    """Give the pupil three absences, which open an alert, a follow-up note and an excuse."""
    records = [{"pupil_id": pupil.id, "status": "absent"}]
    client.patch(f"/schools/{pupil.school_id}", json={"alert_window_days": 21})
    for roll_date in ("2027-02-11", "2027-02-18", "2027-02-25"):
        lesson = {"slot_id": slot.id, "date": roll_date}
        client.put("/rolls", json={"client_id": uuid4(), **lesson, "records": records})
    [alert] = client.get("/alerts").json["items"]
    client.patch(f"/alerts/{alert['id']}", json={"note": "Visited Yacine"})
    dates = {"start_date": "2027-03-01", "end_date": "2027-03-02"}
    client.post("/excuses", json={"pupil_id": pupil.id, **dates, "note": "Yacine is travelling"})


def test_delete_pupil_leaves_none_of_her_data_in_any_table(admin_client, school, class_group, slot):
    pupil = create_pupil(
        class_group, "Yacine", "Badiane", birth_date=date(2013, 7, 19), parent_phone=PHONE
    )
    sms_parent = create_member(school, "parent", "Famille Badiane", user_id=None, phone=PHONE)
    create_parent_link(sms_parent, pupil)
    create_full_history(admin_client, pupil, slot)
    personal_data = [str(pupil.id), "Yacine", "Badiane", "2013-07-19", PHONE]
    expected_tables = {"roll_change", "alert_note", "excuse", "notification", "member"}
    assert find_tables_containing(*personal_data) >= expected_tables

    admin_client.delete(f"/pupils/{pupil.id}")

    assert find_tables_containing(*personal_data) == set()


def test_delete_pupil_recounts_her_rolls(admin_client, class_group, pupil, slot):
    create_pupil(class_group)
    create_roll(slot, TODAY, absent=[pupil])

    admin_client.delete(f"/pupils/{pupil.id}")

    assert get_roll_counts() == {"F": (1, 0), "M": (0, 0)}


def test_delete_pupil_keeps_the_parent_of_a_sibling(admin_client, school, class_group, pupil):
    sms_parent = create_member(school, "parent", user_id=None, phone=PHONE)
    create_parent_link(sms_parent, pupil)
    create_parent_link(sms_parent, create_pupil(class_group))

    admin_client.delete(f"/pupils/{pupil.id}")

    assert len(list_rows(Member, Member.id == sms_parent.id)) == 1


def test_delete_pupil_removes_an_sms_parent_with_a_deletion_request(admin_client, school, pupil):
    sms_parent = create_member(school, "parent", user_id=None, phone=PHONE)
    create_parent_link(sms_parent, pupil)
    insert_row(DeletionRequest(school_id=school.id, member_id=sms_parent.id, created_at=NOW))

    admin_client.delete(f"/pupils/{pupil.id}")

    assert find_tables_containing(PHONE) == set()


def test_delete_pupil_keeps_a_parent_with_an_account(admin_client, pupil, parent):
    admin_client.delete(f"/pupils/{pupil.id}")

    assert len(list_rows(Member, Member.id == parent.id)) == 1


def test_delete_pupil_returns_403_for_her_parent(parent_client, pupil):
    assert parent_client.delete(f"/pupils/{pupil.id}").status_code == 403
