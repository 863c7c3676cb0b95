"""Builders and readers for the notification outbox."""

from nipo.features.notifications.families.rules import AbsenceReport
from nipo.features.notifications.families.services import notify_families
from nipo.features.notifications.staff.services import notify_staff
from nipo.integrations.task_queue import SEND_NOTIFICATION_TASK
from nipo.models import Notification
from tests.support.application import application_under_test, open_system_session
from tests.support.dates import TODAY
from tests.support.factories import create_alert, list_rows


def open_alerts(pupil, kinds=("repeated_absence",)):
    """Insert an alert of each kind, and the messages for them."""
    alerts = [create_alert(pupil, kind=kind) for kind in kinds]
    with open_system_session():
        report = AbsenceReport(pupil.id, TODAY, [alert.id for alert in alerts], is_reminder=False)
        notify_families(pupil.school_id, [report])
        notify_staff(pupil.school_id, alerts=alerts)
    return alerts


def get_notification(member):
    [notification] = list_rows(Notification, Notification.recipient_member_id == member.id)
    return notification


def count_sent_messages():
    return len(list_rows(Notification, Notification.state == "sent"))


def run_task(name, *arguments):
    """Run a Celery task in this thread."""
    application_under_test.get().extensions["celery"].tasks[name](*arguments)


def send_notifications():
    for notification in list_rows(Notification):
        run_task(SEND_NOTIFICATION_TASK, notification.id)
