"""Submits attendance and reads alerts through the API."""

from datetime import time, timedelta

from tests.support.application import TODAY
from tests.support.factories import create_slot
from tests.support.rolls import submit_roll


def subtract_days(day_count):
    """TODAY is a Thursday, so 4, 11 and 18 give a Sunday, which has no lessons."""
    return TODAY - timedelta(days=day_count)


class RollSubmitter:
    """Submits a class's rolls on any school day, and creates the slots that they need."""

    def __init__(self, client, class_group, teacher):
        self.client = client
        self.class_group = class_group
        self.teacher = teacher
        self.slots = {}

    def get_slot(self, roll_date, lesson_index):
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
            slot = self.get_slot(roll_date, lesson_index)
            absent = pupils if status == "A" else ()
            response = submit_roll(self.client, slot, pupils, roll_date, absent=absent)
            assert response.json["outcome"] == "applied"


def list_alerts(client, **filters):
    return client.get("/alerts", query_string=filters).json["items"]


def patch_alert(client, alert_id, **changes):
    return client.patch(f"/alerts/{alert_id}", json=changes)
