"""Submits attendance and reads alerts through the API."""

from datetime import time, timedelta

from tests.support.dates import TODAY
from tests.support.factories import create_slot
from tests.support.notifications import send_notifications
from tests.support.responses import list_items
from tests.support.rolls import submit_roll


class RollSubmitter:
    """Submits a class's rolls on any school day, and creates the slots that they need."""

    def __init__(self, client, class_group, teacher):
        self.client = client
        self.class_group = class_group
        self.teacher = teacher
        self.slots = {}

    def get_or_create_slot(self, roll_date, lesson_index):
        weekday = roll_date.isoweekday()
        if (weekday, lesson_index) not in self.slots:
            self.slots[weekday, lesson_index] = create_slot(
                self.class_group,
                self.teacher,
                weekday=weekday,
                start=time(lesson_index),
                end=time(lesson_index, 59),
            )
        return self.slots[weekday, lesson_index]

    def schedule_lessons(self, lesson_count, roll_date=TODAY):
        for lesson_index in range(lesson_count):
            self.get_or_create_slot(roll_date, lesson_index)

    def submit_day(self, pupils, statuses, roll_date=TODAY):
        """statuses has one letter per lesson of the day: A for absent or P for present."""
        for lesson_index, status in enumerate(statuses):
            slot = self.get_or_create_slot(roll_date, lesson_index)
            absent = pupils if status == "A" else ()
            response = submit_roll(self.client, slot, pupils, roll_date, absent=absent)
            assert response.json["outcome"] == "applied"

    def submit_days(self, pupils, days, end_date=TODAY):
        """days has the statuses of consecutive school days, the last of which is end_date."""
        for statuses, roll_date in zip(days, list_school_days(len(days), end_date), strict=True):
            self.submit_day(pupils, statuses, roll_date)

    def advance_days(self, clock, pupils, days):
        """Move clock through the next weekdays, with each day's rolls and messages."""
        for statuses in days:
            clock.now += timedelta(days=3 if clock.now.isoweekday() == 5 else 1)
            self.schedule_lessons(len(statuses), clock.now.date())
            self.submit_day(pupils, statuses, clock.now.date())
            send_notifications()


def list_school_days(day_count, end_date=TODAY):
    """Return the last day_count weekdays up to end_date, oldest first."""
    dates = (end_date - timedelta(days=offset) for offset in range(2 * day_count + 2, -1, -1))
    return [day for day in dates if day.isoweekday() <= 5][-day_count:]


def list_alerts(client, **filters):
    return list_items(client, "/alerts", **filters)


def patch_alert(client, alert_id, **changes):
    return client.patch(f"/alerts/{alert_id}", json=changes)
