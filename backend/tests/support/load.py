"""Teachers who submit rolls concurrently over HTTP, and checks of what the database then holds."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import date, time, timedelta
from threading import Barrier

from nipo.integrations.clock import read_system_clock
from nipo.models import Pupil, RollSubmission, TimetableSlot
from tests.support import factories
from tests.support.accounts import create_token
from tests.support.application import open_system_session
from tests.support.recount import list_records, recount_groups, recount_rate
from tests.support.rolls import build_roll_payload
from tests.support.timeouts import TIMEOUT_SECONDS

TEACHERS_PER_CLASS = 10
PUPILS_PER_GENDER = 15


@dataclass
class Lesson:
    """pupils lists the girls first; token is the teacher's."""

    slot: TimetableSlot
    date: date
    pupils: list[Pupil]
    token: str

    def build_payload(self, absent_index=0):
        absent_girl = self.pupils[absent_index % PUPILS_PER_GENDER]
        return build_roll_payload(self.slot, self.pupils, self.date, absent=[absent_girl])


def create_school_in_term():
    """A school in term, before its first request of the day, where one absence opens an alert."""
    today = read_system_clock().date()
    return factories.create_school(
        term_start=today - timedelta(days=30),
        term_end=today + timedelta(days=30),
        counts_as_of_date=today - timedelta(days=1),
        alert_absences=1,
    )


@open_system_session()
def create_timetables(school, teacher_count, day_count):
    """Return each teacher's lessons: one on each of the latest day_count (1-6) school days."""
    week = [read_system_clock().date() - timedelta(days=offset) for offset in range(7)]
    dates = [day for day in week if day.isoweekday() != 7][:day_count]
    timetables = []
    for class_index in range(teacher_count // TEACHERS_PER_CLASS):
        class_group = factories.create_class(school, f"6e {class_index}")
        girls = factories.create_pupils(class_group, PUPILS_PER_GENDER, gender="F")
        boys = factories.create_pupils(class_group, PUPILS_PER_GENDER, gender="M")
        timetables += [
            _create_timetable(school, class_group, girls + boys, dates, hour)
            for hour in range(7, 7 + TEACHERS_PER_CLASS)
        ]
    return timetables


def _create_timetable(school, class_group, pupils, dates, hour):
    teacher = factories.create_member(school, "teacher")
    token = create_token(teacher.user_id)

    def create_slot(day):
        return factories.create_slot(
            class_group, teacher, weekday=day.isoweekday(), start=time(hour), end=time(hour + 1)
        )

    return [Lesson(create_slot(day), day, pupils, token) for day in dates]


def run_simultaneously(calls):
    """Release every call at the same moment, each on a thread, and return their results."""
    barrier = Barrier(len(calls), timeout=TIMEOUT_SECONDS)

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))


def list_stored_client_ids():
    return sorted(str(row.client_id) for row in factories.list_rows(RollSubmission))


def assert_rolls_match_payloads(school, payloads):
    """Each roll holds the payload of its last stored submission, and each rate is current."""
    payloads_by_client_id = {payload["client_id"]: payload for payload in payloads}
    submissions = sorted(factories.list_rows(RollSubmission), key=lambda row: row.sequence_number)
    expected_statuses = {
        (row.slot_id, row.date, record["pupil_id"]): record["status"]
        for row in submissions
        for record in payloads_by_client_id[str(row.client_id)]["records"]
    }
    records = list_records(school)
    statuses = {(row.slot_id, row.date, str(row.pupil_id)): row.status for row in records}
    rates = {pupil.id: float(pupil.attendance_rate) for pupil in factories.list_rows(Pupil)}

    assert statuses == expected_statuses
    assert rates == recount_groups(records, lambda record: record.pupil_id, recount_rate)
