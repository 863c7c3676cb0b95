from datetime import date

from nipo.models import Member
from tests.support.alerts import list_alerts, patch_alert
from tests.support.dates import LAST_WEEK, NEXT_WEEK, TODAY, TWO_WEEKS_AGO
from tests.support.excuses import post_excuse
from tests.support.factories import (
    create_class,
    create_deletion_request,
    create_member,
    create_parent_link,
    create_pupil,
    create_roll,
    list_rows,
)
from tests.support.pupils import get_roll_counts, move_pupil
from tests.support.responses import FORBIDDEN, get_error
from tests.support.rolls import submit_roll
from tests.support.table_search import find_tables_containing

PHONE = "+221765550102"


def create_full_history(client, pupil, slot):
    """Give the pupil three absences, which open an alert, a follow-up note and an excuse."""
    client.patch(f"/schools/{pupil.school_id}", json={"alert_window_days": 21})
    for roll_date in (TWO_WEEKS_AGO, LAST_WEEK, TODAY):
        submit_roll(client, slot, [pupil], roll_date, absent=[pupil])
    [alert] = list_alerts(client)
    patch_alert(client, alert["id"], note="Visited Yacine")
    post_excuse(client, pupil, NEXT_WEEK, note="Yacine is travelling")


def test_delete_pupil_leaves_no_personal_data_in_any_table(admin_client, school, class_group, slot):
    pupil = create_pupil(
        class_group, "Yacine", "Badiane", birth_date=date(2013, 7, 19), parent_phone=PHONE
    )
    sms_parent = create_member(school, "parent", "Famille Badiane", user_id=None, phone=PHONE)
    create_parent_link(sms_parent, pupil)
    create_full_history(admin_client, pupil, slot)
    personal_data = [str(pupil.id), "Yacine", "Badiane", "2013-07-19", PHONE]
    expected_tables = {"roll_change", "pupil_note", "excuse", "notification", "member"}
    assert find_tables_containing(*personal_data) >= expected_tables

    admin_client.delete(f"/pupils/{pupil.id}")

    assert find_tables_containing(*personal_data) == set()


def test_delete_pupil_recounts_the_rolls(admin_client, class_group, pupil, slot):
    create_pupil(class_group)
    create_roll(slot, TODAY, absent=[pupil])

    admin_client.delete(f"/pupils/{pupil.id}")

    assert get_roll_counts() == {"F": (1, 0), "M": (0, 0)}


def test_delete_pupil_recounts_a_class_that_no_enrollment_references(
    admin_client, school, class_group, slot
):
    pupil = create_pupil(class_group, start_date=TODAY)
    submit_roll(admin_client, slot, [pupil], absent=[pupil])
    move_pupil(admin_client, pupil, create_class(school, "6e B"))

    admin_client.delete(f"/pupils/{pupil.id}")

    assert get_roll_counts() == {"F": (0, 0), "M": (0, 0)}


def test_delete_pupil_keeps_the_parent_of_a_sibling(admin_client, school, class_group, pupil):
    sms_parent = create_member(school, "parent", user_id=None, phone=PHONE)
    create_parent_link(sms_parent, pupil)
    create_parent_link(sms_parent, create_pupil(class_group))

    admin_client.delete(f"/pupils/{pupil.id}")

    assert len(list_rows(Member, Member.id == sms_parent.id)) == 1


def test_delete_pupil_removes_an_sms_parent_with_a_deletion_request(admin_client, school, pupil):
    sms_parent = create_member(school, "parent", user_id=None, phone=PHONE)
    create_parent_link(sms_parent, pupil)
    create_deletion_request(sms_parent)

    admin_client.delete(f"/pupils/{pupil.id}")

    assert find_tables_containing(PHONE, str(sms_parent.id)) == set()


def test_delete_pupil_keeps_a_parent_with_an_account(admin_client, pupil, parent):
    admin_client.delete(f"/pupils/{pupil.id}")

    assert len(list_rows(Member, Member.id == parent.id)) == 1


def test_delete_pupil_returns_403_for_a_linked_parent(parent_client, pupil):
    assert get_error(parent_client.delete(f"/pupils/{pupil.id}")) == FORBIDDEN
