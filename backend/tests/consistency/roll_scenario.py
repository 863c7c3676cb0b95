"""Runs an admin's and a teacher's random actions through the API and through RollModel."""

from dataclasses import dataclass, field
from random import Random
from uuid import uuid4

from tests.consistency.roll_model import RollModel
from tests.support import factories
from tests.support.dates import TODAY, TWO_WEEKS_AGO
from tests.support.recount import list_records
from tests.support.responses import get_error, list_items, read_json
from tests.support.rolls import (
    cancel_lesson,
    decide_submission,
    delete_roll,
    list_submissions,
    restore_lesson,
)

ROLES = ("admin", "teacher")
STATUSES = ("present", "absent", "late")
# The teacher's submissions for the earlier date always await approval.
DATE_WEIGHTS = {TWO_WEEKS_AGO: 1, TODAY: 2}
MIN_CLASS_SIZE = 2


@dataclass
class Phone:
    """One member's copy of one roll."""

    statuses: dict
    base_revision: int = 0
    queue: list = field(default_factory=list)


class RollScenario:
    def __init__(self, seed):
        self.random = Random(seed)
        self.school = factories.create_school()
        self.members = {role: factories.create_member(self.school, role, role) for role in ROLES}
        self.clients = {role: factories.create_client(self.members[role].user_id) for role in ROLES}
        self.admin_client = self.clients["admin"]
        self.other_teacher = factories.create_member(self.school, "teacher")
        self.other_class = factories.create_class(self.school, "6e B")
        class_group = factories.create_class(self.school)
        self.slot = factories.create_slot(class_group, self.members["teacher"])
        self.current_slot_id = self.slot.id
        self.pupil_ids = [str(pupil.id) for pupil in factories.create_pupils(class_group, 4)]
        self.movable_pupil_ids = self.pupil_ids[MIN_CLASS_SIZE:]
        self.models = {day: RollModel(self.pupil_ids, day != TODAY) for day in DATE_WEIGHTS}
        self.phones = {(role, day): Phone({}) for role in ROLES for day in DATE_WEIGHTS}
        self.sent_uploads = []

    def run_random_action(self):
        weights = {
            self.queue_submission: 9,
            self.send_submission: 13,
            self.refresh_phone: 6,
            self.decide_submission: 3,
            self.retry_upload: 2,
            self.delete_roll: 1,
            self.cancel_and_restore_lesson: 1,
            self.edit_timetable: 1,
            self.move_pupil: 0.5,
        }
        self._choose_key(weights)(self.random.choice(ROLES), self._choose_key(DATE_WEIGHTS))

    def queue_submission(self, role, day):
        phone = self.phones[role, day]
        phone.statuses[self.random.choice(self.pupil_ids)] = self.random.choice(STATUSES)
        phone.queue.append(dict.fromkeys(self.pupil_ids, "present") | phone.statuses)

    def send_submission(self, role, day):
        phone = self.phones[role, day]
        if not phone.queue:
            return
        statuses = phone.queue.pop(0)
        upload = {
            "client_id": uuid4(),
            "slot_id": self.slot.id,
            "date": str(day),
            "base_revision": phone.base_revision,
            "records": [{"pupil_id": key, "status": status} for key, status in statuses.items()],
        }
        self.sent_uploads.append((role, upload))
        assert self._send_upload(role, upload) == self.models[day].submit_statuses(role, statuses)

    def retry_upload(self, _role, _day):
        if self.sent_uploads:
            assert self._send_upload(*self.random.choice(self.sent_uploads)) == "duplicate"

    def refresh_phone(self, role, day):
        """Like the app, the phone keeps its base while it has an unsaved submission."""
        model = self.models[day]
        if self.phones[role, day].queue or (role == "teacher" and model.pending_submission):
            return
        rolls = list_items(self.clients[role], "/rolls", slot_id=self.slot.id, date=day)
        self.phones[role, day] = Phone(dict(model.statuses), rolls[0]["revision"] if rolls else 0)
        model.refresh_view(role)

    def decide_submission(self, _role, day):
        submissions = list_submissions(self.admin_client, outcome="pending_approval", date=day)
        assert len(submissions) == (self.models[day].pending_submission is not None)
        for submission in submissions:
            outcome = self.random.choice(["applied", "applied", "rejected"])
            read_json(decide_submission(self.admin_client, submission, outcome))
            self.models[day].decide_submission(outcome)

    def delete_roll(self, role, day):
        response = delete_roll(self.clients[role], self.slot, day)
        self._apply_lesson_change(role, day, response, self.models[day].delete_roll)

    def cancel_and_restore_lesson(self, role, day):
        response = cancel_lesson(self.clients[role], self.slot, day)
        if get_error(response) is None:
            response = restore_lesson(self.clients[role], response.json)
        self._apply_lesson_change(role, day, response, self.models[day].cancel_and_restore_lesson)

    def edit_timetable(self, _role, _day):
        changes = self.random.choice(
            [
                {"subject": "Physics"},
                {"start": "08:15"},
                {"weekday": 1},
                {"teacher_member_id": self.other_teacher.id},
            ]
        )
        response = self.admin_client.patch(f"/slots/{self.current_slot_id}", json=changes)
        self.current_slot_id = read_json(response)["id"]

    def move_pupil(self, _role, move_date):
        if not self.movable_pupil_ids:
            return
        pupil_id = self.movable_pupil_ids.pop()
        move = {
            "class_id": self.other_class.id,
            "enrollment_start_date": str(move_date),
            "delete_records": True,
        }
        read_json(self.admin_client.patch(f"/pupils/{pupil_id}", json=move))
        for day, model in self.models.items():
            if day >= move_date:
                model.remove_pupil(pupil_id)

    def assert_records_match(self):
        assert {
            (record.date, str(record.pupil_id), record.status, record.taken_by)
            for record in list_records(self.school)
        } == {
            (day, pupil_id, status, self.members[model.authors[pupil_id]].id)
            for day, model in self.models.items()
            for pupil_id, status in model.statuses.items()
        }

    def _apply_lesson_change(self, role, day, response, update_model):
        exceeds_max_roll_age = role == "teacher" and self.models[day].is_late
        assert get_error(response) == ((403, "roll_too_old") if exceeds_max_roll_age else None)
        if not exceeds_max_roll_age:
            update_model(role)
            self.phones[role, day].queue.clear()
            self.refresh_phone(role, day)

    def _send_upload(self, role, upload):
        return read_json(self.clients[role].put("/rolls", json=upload))["outcome"]

    def _choose_key(self, weights):
        return self.random.choices(list(weights), list(weights.values()))[0]
