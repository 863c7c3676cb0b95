"""Submits attendance and reads alerts through the API."""

from datetime import time

from tests.support.dates import TODAY
from tests.support.factories import create_slot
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

    def submit_day(self, pupils, statuses, roll_date=TODAY):
        """statuses has one letter per lesson of the day: A for absent or P for present."""
        for lesson_index, status in enumerate(statuses):
            slot = self.get_or_create_slot(roll_date, lesson_index)
            absent = pupils if status == "A" else ()
            response = submit_roll(self.client, slot, pupils, roll_date, absent=absent)
            assert response.json["outcome"] == "applied"


def list_alerts(client, **filters):
    return list_items(client, "/alerts", **filters)


def patch_alert(client, alert_id, **changes):
    return client.patch(f"/alerts/{alert_id}", json=changes)
