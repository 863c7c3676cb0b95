from nipo.features.notifications.services import cancel_notifications
from nipo.models import AlertNotification, Notification
from tests.support.application import open_system_session
from tests.support.factories import (
    create_member,
    create_parent_link,
    create_pupil,
    list_rows,
)
from tests.support.notifications import get_notification, open_alerts

BOTH_KINDS = ("repeated_absence", "low_rate")


def list_recipient_ids():
    return sorted(row.recipient_member_id for row in list_rows(Notification))


def cancel_messages(*alerts):
    with open_system_session():
        cancel_notifications([alert.id for alert in alerts])


def test_alert_addresses_admins_and_linked_parents_only(
    school, other_school, class_group, pupil, admin, parent, teacher, official
):
    create_parent_link(create_member(school, "parent"), create_pupil(class_group))
    create_member(other_school, "admin")

    open_alerts(pupil)

    assert list_recipient_ids() == sorted([admin.id, parent.id])


def test_alert_skips_revoked_members(school, pupil):
    create_member(school, "admin", active=False)
    create_parent_link(create_member(school, "parent", active=False), pupil)

    open_alerts(pupil)

    assert list_recipient_ids() == []


def test_alert_skips_a_parent_phone_that_is_not_linked(class_group):
    open_alerts(create_pupil(class_group, parent_phone="+221771234567"))

    assert list_recipient_ids() == []


def test_alert_addresses_each_parent_without_an_account(school, pupil):
    parents = [create_member(school, "parent", user_id=None) for _ in range(2)]
    for parent in parents:
        create_parent_link(parent, pupil)

    open_alerts(pupil)

    assert list_recipient_ids() == sorted(parent.id for parent in parents)


def test_two_alerts_raised_together_share_one_message(pupil, parent):
    open_alerts(pupil, BOTH_KINDS)

    assert (len(list_rows(Notification)), len(list_rows(AlertNotification))) == (1, 2)


def test_admin_who_is_the_parent_gets_one_message(school, pupil, parent):
    create_member(school, "admin", user_id=parent.user_id)

    open_alerts(pupil)

    assert list_recipient_ids() == [parent.id]


def test_message_is_not_sent_without_a_notifier(app, pupil, parent):
    app.extensions["notifier"] = None

    open_alerts(pupil)

    notification = get_notification(parent)
    assert (notification.state, notification.not_sent_reason) == ("not_sent", "no_notifier")


def test_cancelling_every_alert_of_a_message_cancels_it(pupil, parent):
    cancel_messages(*open_alerts(pupil, BOTH_KINDS))

    assert get_notification(parent).state == "cancelled"


def test_cancelling_one_of_two_alerts_keeps_their_message(pupil, parent):
    first_alert, _ = open_alerts(pupil, BOTH_KINDS)

    cancel_messages(first_alert)

    assert get_notification(parent).state == "pending"
