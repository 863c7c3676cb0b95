"""A school whose history is a seeded random sequence of an admin's HTTP requests."""

from datetime import time, timedelta
from itertools import product
from random import Random

from nipo.models import Pupil
from tests.support import factories
from tests.support.application import application_under_test
from tests.support.dates import NOW
from tests.support.excuses import post_excuse
from tests.support.pupils import patch_pupil, withdraw_pupil
from tests.support.responses import list_values
from tests.support.rolls import submit_roll

# The history starts before the term, so that some rolls fall outside it.
DAY_COUNT = 60
REQUEST_COUNT = 120


class RandomSchool:
    def __init__(self, seed):
        self.random = Random(seed)
        self.clock = application_under_test.get().extensions["clock"]
        self.school = factories.create_school()
        self.client = factories.create_client(factories.create_member(self.school, "admin").user_id)
        self.classes = [factories.create_class(self.school, name) for name in ("6e A", "6e B")]
        teacher = factories.create_member(self.school, "teacher")
        self.teacher_client = factories.create_client(teacher.user_id)
        self.slots = [
            factories.create_slot(group, teacher, weekday=day, start=time(hour), end=time(hour + 1))
            for group, day, hour in product(self.classes, (1, 4), (8, 9))
        ]
        for class_group, gender in product(self.classes, "FM"):
            factories.create_pupils(class_group, 6, gender=gender)
        self.lessons = []

    def send_requests(self):
        """Send each kind of request several times, while the clock advances to NOW."""
        changes = [self.move_pupil, self.correct_gender, self.excuse_absences, self.correct_roll]
        senders = changes * 8 + [self.delete_pupil, self.withdraw_pupil, self.approve_rolls] * 3
        senders += [self.take_roll] * (REQUEST_COUNT - len(senders))
        self.random.shuffle(senders)
        for index, send_request in enumerate([self.take_roll, *senders]):
            age_days = DAY_COUNT * (REQUEST_COUNT - index) // REQUEST_COUNT
            self.clock.now = NOW - timedelta(days=age_days)
            response = send_request()
            assert response.status_code < 300, (send_request.__name__, response.json)
        for slot in self.slots:
            assert self.take_roll(slot).status_code == 200

    def list_enrolled_pupils(self):
        pupils = factories.list_rows(Pupil, Pupil.school_id == self.school.id, ~Pupil.withdrawn)
        return sorted(pupils, key=lambda pupil: pupil.sort_key)

    def choose_pupil(self):
        return self.random.choice(self.list_enrolled_pupils())

    def submit_random_statuses(self, client, slot, roll_date, **options):
        """Submit every pupil of the school: the server skips those of other classes."""
        pupils = self.list_enrolled_pupils()
        absent, late = self.random.sample(pupils, 3), self.random.sample(pupils, 2)
        return submit_roll(client, slot, pupils, roll_date, absent=absent, late=late, **options)

    def take_roll(self, slot=None):
        slot = slot or self.random.choice(self.slots)
        today = self.clock.now.date()
        roll_date = today - timedelta(days=(today.isoweekday() - slot.weekday) % 7)
        self.lessons.append((slot, roll_date))
        return self.submit_random_statuses(self.client, slot, roll_date)

    def correct_roll(self):
        return self.submit_random_statuses(self.client, *self.random.choice(self.lessons))

    def approve_rolls(self):
        """The teacher's submissions conflict with the admin's rolls, so they await approval."""
        for lesson in self.random.choices(self.lessons, k=4):
            self.submit_random_statuses(self.teacher_client, *lesson, base_revision=0)
        submission_ids = list_values(
            self.client, "/roll-submissions", "id", outcome="pending_approval"
        )
        payload = {"school_id": self.school.id, "submission_ids": submission_ids}
        return self.client.patch("/roll-submissions", json=payload | {"outcome": "applied"})

    def move_pupil(self):
        pupil = self.choose_pupil()
        class_id = next(group.id for group in self.classes if group.id != pupil.class_id)
        return patch_pupil(self.client, pupil, class_id=class_id)

    def correct_gender(self):
        pupil = self.choose_pupil()
        gender = "M" if pupil.gender == "F" else "F"
        return patch_pupil(self.client, pupil, gender=gender)

    def excuse_absences(self):
        today = self.clock.now.date()
        return post_excuse(self.client, self.choose_pupil(), today - timedelta(days=7), today)

    def withdraw_pupil(self):
        return withdraw_pupil(self.client, self.choose_pupil(), self.clock.now.date())

    def delete_pupil(self):
        return self.client.delete(f"/pupils/{self.choose_pupil().id}")


def create_random_school(seed):
    random_school = RandomSchool(seed)
    random_school.send_requests()
    return random_school
