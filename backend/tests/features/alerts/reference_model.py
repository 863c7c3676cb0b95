"""The alert and case rules for one pupil, written without the server's code, from raw records."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date, timedelta
from fractions import Fraction
from itertools import takewhile
from math import floor
from typing import NamedTuple

SCHEDULED_LESSON_COUNT = 3


@dataclass
class ModelAlert:
    kind: str
    opened_date: date
    state: str = "open"
    resolution_reason: str = ""

    def resolve(self, reason):
        self.state, self.resolution_reason = "resolved", reason


@dataclass
class ModelCase:
    opened_date: date
    has_note: bool = False
    outcome: str = ""
    closed_date: date | None = None

    def close(self, outcome, today):
        self.outcome, self.closed_date = outcome, today


class ModelDay(NamedTuple):
    date: date
    lesson_count: int
    record_count: int
    attended_count: int
    unexcused_count: int

    @property
    def is_absent(self):
        return 2 * self.unexcused_count >= self.lesson_count


@dataclass
class PupilModel:
    """A lesson is a (date, lesson index) pair; a term or an excuse is a (start, end) pair."""

    count_unit: str
    terms: list
    today: date
    statuses: dict = field(default_factory=dict)
    excuses: dict = field(default_factory=dict)
    alerts: list = field(default_factory=list)
    cases: list = field(default_factory=list)

    def set_status(self, lesson, status):
        previous_status = self.statuses.get(lesson)
        self.statuses[lesson] = status
        if status != previous_status:
            is_new_absence = lesson in self.list_unexcused_lessons()
            self.evaluate_rules(is_new_absence, is_corrected=previous_status == "absent")

    def set_excuse(self, excuse_id, dates):
        """dates is None to undo the excuse."""
        before = self.list_unexcused_lessons()
        self.excuses[excuse_id] = dates
        after = self.list_unexcused_lessons()
        if before != after:
            self.evaluate_rules(after > before, is_corrected=after < before)

    def set_today(self, today):
        unfinished_days = self.list_days(self.today, self.today)
        self.today = today
        for day in unfinished_days:
            is_new_absent_day = self.list_days()[0].is_absent and not day.is_absent
            self.evaluate_rules(is_new_absent_day and self.count_unit == "day", is_corrected=False)

    def evaluate_rules(self, is_new_absence, *, is_corrected):
        for kind in ("repeated_absence", "low_rate"):
            self.evaluate_alert(kind, is_new_absence, is_corrected)
        self.evaluate_case(is_new_absence, is_corrected)

    def evaluate_alert(self, kind, is_new_absence, is_corrected):
        alert = self.find_unresolved_alert(kind)
        if self.meets_condition(kind, self.today):
            is_first = all(earlier.kind != kind for earlier in self.alerts)
            if not alert and (is_first or is_new_absence):
                self.alerts.append(ModelAlert(kind, self.today))
        elif alert and is_corrected and not self.meets_condition(kind, alert.opened_date):
            alert.resolve("corrected")
        elif alert and self.has_returned():
            alert.resolve("recovered")

    def evaluate_case(self, is_new_absence, is_corrected):
        case = self.find_open_case()
        if not case:
            is_recent = any(day.unexcused_count for day in self.list_window_days(self.today))
            has_cause = self.has_case_cause(self.today, skips_corrected_cases=is_new_absence)
            if has_cause and is_recent and not self.has_returned():
                self.cases.append(ModelCase(self.today))
        elif (
            is_corrected
            and not case.has_note
            and not any(map(self.has_case_cause, (self.today, case.opened_date)))
        ):
            case.close("corrected", self.today)
        elif self.has_returned():
            case.close("returned", self.today)

    def find_unresolved_alert(self, kind):
        unresolved = (alert for alert in self.alerts if alert.state != "resolved")
        return next((alert for alert in unresolved if alert.kind == kind), None)

    def find_open_case(self):
        return next((case for case in self.cases if not case.outcome), None)

    def meets_condition(self, kind, end_date):
        counts_days = self.count_unit == "day"
        if kind == "low_rate":
            days = self.list_term_days(end_date)
            sample_size = sum(1 if counts_days else day.record_count for day in days)
            return sample_size >= 10 and self.calculate_rate(end_date) < 85
        days = self.list_window_days(end_date)
        return sum(day.is_absent if counts_days else day.unexcused_count for day in days) >= 3

    def has_case_cause(self, end_date, *, skips_corrected_cases=True):
        closed_dates = [
            case.closed_date
            for case in self.cases
            if case.outcome and not (skips_corrected_cases and case.outcome == "corrected")
        ]
        start_date = max(closed_dates, default=date.min) + timedelta(days=1)
        return self.count_missed_days(start_date, end_date) >= 5

    def has_returned(self):
        days = takewhile(lambda day: day.unexcused_count == 0, self.list_days())
        return sum(day.attended_count == day.lesson_count for day in days) >= 5

    def count_missed_days(self, start_date=date.min, end_date=date.max):
        days = [
            day
            for day in self.list_days(start_date, end_date)
            if day.attended_count or day.unexcused_count
        ]
        return sum(Fraction(day.unexcused_count, day.lesson_count) for day in days[:10])

    def count_consecutive_absent_days(self):
        days = takewhile(lambda day: day.attended_count == 0, self.list_days())
        return sum(day.unexcused_count > 0 and day.record_count == day.lesson_count for day in days)

    def list_days(self, start_date=date.min, end_date=date.max):
        """Return the recorded days, newest first."""
        unexcused = self.list_unexcused_lessons()
        lessons_by_date = defaultdict(set)
        for lesson in self.statuses:
            if start_date <= lesson[0] <= end_date:
                lessons_by_date[lesson[0]].add(lesson)
        return [
            ModelDay(
                day,
                lesson_count=SCHEDULED_LESSON_COUNT if day == self.today else len(lessons),
                record_count=len(lessons),
                attended_count=sum(self.statuses[lesson] != "absent" for lesson in lessons),
                unexcused_count=len(lessons & unexcused),
            )
            for day, lessons in sorted(lessons_by_date.items(), reverse=True)
        ]

    def list_unexcused_lessons(self):
        excuses = [dates for dates in self.excuses.values() if dates]
        return {
            lesson
            for lesson, status in self.statuses.items()
            if status == "absent" and not any(start <= lesson[0] <= end for start, end in excuses)
        }

    def list_window_days(self, end_date):
        return self.list_days(end_date - timedelta(days=13), end_date)

    def list_term_days(self, end_date):
        start, end = max(term for term in self.terms if term[0] <= end_date)
        return self.list_days(start, min(end, end_date))

    def calculate_rate(self, end_date):
        days = self.list_term_days(end_date)
        if not days:
            return None
        ratio = Fraction(
            sum(day.attended_count for day in days), sum(day.record_count for day in days)
        )
        return floor(1000 * ratio + Fraction(1, 2)) / 10

    def calculate_risk(self):
        if all(alert.state == "resolved" for alert in self.alerts):
            return "none"
        rate = self.calculate_rate(self.today)
        return "high" if rate is not None and rate < 75 else "watch"
