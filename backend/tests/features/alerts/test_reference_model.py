"""Applies seeded random operations to the server and to the reference model, and compares them."""

from datetime import date, timedelta
from random import Random

import pytest

from nipo.models import Case, Pupil
from tests.features.alerts.reference_model import SCHEDULED_LESSON_COUNT, PupilModel
from tests.support.alerts import list_alerts, patch_alert
from tests.support.dates import MONDAY, TERM_END, TERM_START
from tests.support.excuses import patch_excuse, post_excuse
from tests.support.factories import create_pupils, create_term, list_rows
from tests.support.responses import list_items
from tests.support.rolls import build_roll_payload
from tests.support.schools import patch_school

NEXT_TERM = (date(2027, 4, 1), date(2027, 7, 3))
OPERATION_COUNT = 160


class Simulation:
    def __init__(self, seed, roll_submitter, clock, count_unit):
        self.random = Random(seed)
        self.roll_submitter = roll_submitter
        self.client = roll_submitter.client
        self.clock = clock
        self.models = {
            pupil: PupilModel(count_unit, [(TERM_START, TERM_END), NEXT_TERM], self.today)
            for pupil in create_pupils(roll_submitter.class_group, 5)
        }
        self.absent_pupils = set(list(self.models)[:2])
        self.submissions = []
        self.excuses = []

    @property
    def today(self):
        return self.clock.now.date()

    def run_random_operation(self):
        weights = {
            self.submit_roll: 10,
            self.correct_roll: 4,
            self.replay_roll: 1,
            self.accept_excuse: 1,
            self.excuse_latest_cause: 1.5,
            self.undo_excuse: 1,
            self.update_alert: 3,
            self.close_case: 0.5,
            self.toggle_absence: 1,
            self.advance_clock: 4,
        }
        [run_operation] = self.random.choices(list(weights), weights.values())
        # Orders each note relative to the opening of a case.
        self.clock.now += timedelta(seconds=1)
        run_operation()

    def toggle_absence(self):
        self.absent_pupils ^= {self.random.choice(list(self.models))}

    def choose_school_day(self):
        day = self.today - timedelta(days=self.random.choice([0, 0, 0, 1, 2, 5, 13, 14, 20]))
        return day - timedelta(days=1) if day.isoweekday() == 7 else day

    def submit_roll(self, lesson=None):
        lesson = lesson or (self.choose_school_day(), self.random.randrange(SCHEDULED_LESSON_COUNT))
        pupils_by_status = {"present": [], "absent": [], "late": []}
        for pupil, model in self.models.items():
            weights = [5, 14, 1] if pupil in self.absent_pupils else [18, 1, 1]
            [status] = self.random.choices(list(pupils_by_status), weights)
            pupils_by_status[status].append(pupil)
            model.set_status(lesson, status)
        payload = build_roll_payload(
            self.roll_submitter.get_or_create_slot(*lesson),
            self.models,
            lesson[0],
            absent=pupils_by_status["absent"],
            late=pupils_by_status["late"],
        )
        assert self.client.put("/rolls", json=payload).json["outcome"] == "applied"
        self.submissions.append((lesson, payload))

    def correct_roll(self):
        if self.submissions:
            lesson, _ = self.random.choice(self.submissions[-6:])
            self.submit_roll(lesson)

    def replay_roll(self):
        if self.submissions:
            _, payload = self.random.choice(self.submissions)
            assert self.client.put("/rolls", json=payload).json["outcome"] == "duplicate"

    def accept_excuse(self):
        pupil = self.random.choice(list(self.models))
        start_date = self.choose_school_day()
        self.excuse_dates(
            pupil, (start_date, start_date + timedelta(days=self.random.randrange(6)))
        )

    def excuse_latest_cause(self):
        """Excuse the days up to the opening of the newest alert, or of the newest case."""
        attribute = self.random.choice(["alerts", "cases"])
        openings = [
            (item.opened_date, pupil)
            for pupil, model in self.models.items()
            for item in getattr(model, attribute)
        ]
        if openings:
            end_date, pupil = max(openings, key=lambda opening: opening[0])
            self.excuse_dates(
                pupil, (end_date - timedelta(days=self.random.randrange(6)), end_date)
            )

    def excuse_dates(self, pupil, dates):
        response = post_excuse(self.client, pupil, *dates)
        self.models[pupil].set_excuse(response.json["id"], dates)
        self.excuses.append((pupil, response))

    def undo_excuse(self):
        if self.excuses:
            pupil, response = self.random.choice(self.excuses)
            patch_excuse(self.client, response, "declined")
            self.models[pupil].set_excuse(response.json["id"], None)

    def update_alert(self):
        pupil = self.random.choice(list(self.models))
        alerts = sorted(list_alerts(self.client, pupil_id=pupil.id), key=lambda item: item["kind"])
        if not alerts:
            return
        alert = self.random.choice(alerts)
        model_alert = self.models[pupil].find_unresolved_alert(alert["kind"])
        match self.random.choice(["resolve", "resolve", "resolve", "acknowledge", "note"]):
            case "resolve":
                patch_alert(self.client, alert["id"], state="resolved")
                model_alert.resolve("manual")
            case "acknowledge":
                patch_alert(self.client, alert["id"], state="acknowledged")
                model_alert.state = "acknowledged"
            case "note":
                patch_alert(self.client, alert["id"], note="Called the family.")
                if case := self.models[pupil].find_open_case():
                    case.has_note = True

    def close_case(self):
        pupil = self.random.choice(list(self.models))
        for case in list_items(self.client, "/cases", pupil_id=pupil.id):
            self.client.patch(f"/cases/{case['id']}", json={"state": "closed", "outcome": "other"})
            self.models[pupil].find_open_case().close("other", self.today)

    def advance_clock(self):
        self.clock.now += timedelta(days=self.random.randint(1, 3))
        for model in self.models.values():
            model.set_today(self.today)

    def read_server_state(self):
        alerts = [
            (
                item["pupil_id"],
                item["kind"],
                item["opened_date"],
                item["resolution_reason"] or item["state"],
            )
            for item in list_alerts(self.client, state="all")
        ]
        cases = [(case.pupil_id, case.opened_date, case.outcome or "") for case in list_rows(Case)]
        pupils = {
            pupil.id: (
                pupil.attendance_rate and float(pupil.attendance_rate),
                pupil.risk,
                pupil.missed_day_count,
                pupil.consecutive_absent_day_count,
            )
            for pupil in list_rows(Pupil)
        }
        return sorted(alerts), sorted(cases), pupils

    def read_model_state(self):
        alerts = [
            (
                str(pupil.id),
                alert.kind,
                str(alert.opened_date),
                alert.resolution_reason or alert.state,
            )
            for pupil, model in self.models.items()
            for alert in model.alerts
        ]
        cases = [
            (pupil.id, case.opened_date, case.outcome)
            for pupil, model in self.models.items()
            for case in model.cases
        ]
        pupils = {
            pupil.id: (
                model.calculate_rate(self.today),
                model.calculate_risk(),
                round(float(model.count_missed_days()), 2),
                model.count_consecutive_absent_days(),
            )
            for pupil, model in self.models.items()
        }
        return sorted(alerts), sorted(cases), pupils


@pytest.mark.parametrize("seed", [1, 3])
@pytest.mark.parametrize("count_unit", ["lesson", "day"])
def test_server_agrees_with_the_reference_model(
    admin_client, roll_submitter, school, clock, count_unit, seed
):
    create_term(school, *NEXT_TERM)
    patch_school(admin_client, school, alert_count_unit=count_unit)
    for day_offset in range(6):
        roll_submitter.schedule_lessons(SCHEDULED_LESSON_COUNT, MONDAY + timedelta(days=day_offset))
    simulation = Simulation(seed, roll_submitter, clock, count_unit)

    for _ in range(OPERATION_COUNT):
        simulation.run_random_operation()
        assert simulation.read_server_state() == simulation.read_model_state()

    reasons = {alert["resolution_reason"] for alert in list_alerts(admin_client, state="resolved")}
    assert reasons == {"manual", "corrected", "recovered"}, "the seed must reach each reason"
    outcomes = {case.outcome for case in list_rows(Case)}
    assert outcomes >= {"returned", "corrected"}, "the seed must reach each automatic outcome"
