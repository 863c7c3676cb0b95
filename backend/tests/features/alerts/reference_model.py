"""The alert rules for one pupil, written without the server's code, from raw records."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date
from fractions import Fraction
from math import floor


@dataclass
class ModelAlert:
    kind: str
    opened_date: date
    state: str = "open"
    resolution_reason: str = ""
    has_note: bool = False

    def resolve(self, reason):
        self.state, self.resolution_reason = "resolved", reason


@dataclass
class PupilModel:
    """A lesson is a (date, lesson index) pair; a term or an excuse is a (start, end) pair."""

    count_unit: str
    terms: list
    statuses: dict = field(default_factory=dict)
    excuses: dict = field(default_factory=dict)
    alerts: list = field(default_factory=list)

    def set_status(self, lesson, status, today):
        previous_status = self.statuses.get(lesson)
        self.statuses[lesson] = status
        if status != previous_status:
            is_new_absence = lesson in self.list_unexcused_lessons()
            self.evaluate_alerts(today, is_new_absence, is_corrected=previous_status == "absent")

    def set_excuse(self, excuse_id, dates, today):
        """dates is None to undo the excuse."""
        before = self.list_unexcused_lessons()
        self.excuses[excuse_id] = dates
        after = self.list_unexcused_lessons()
        if before != after:
            self.evaluate_alerts(today, after > before, is_corrected=after < before)

    def evaluate_alerts(self, today, is_new_absence, *, is_corrected):
        for kind in ("repeated_absence", "low_rate"):
            alert = self.find_unresolved_alert(kind)
            if self.meets_condition(kind, today):
                is_first = all(earlier.kind != kind for earlier in self.alerts)
                if not alert and (is_first or is_new_absence):
                    self.alerts.append(ModelAlert(kind, today))
            elif alert and is_corrected:
                is_handled = alert.state == "acknowledged" or alert.has_note
                if not is_handled and not self.meets_condition(kind, alert.opened_date):
                    alert.resolve("corrected")

    def find_unresolved_alert(self, kind):
        unresolved = (alert for alert in self.alerts if alert.state != "resolved")
        return next((alert for alert in unresolved if alert.kind == kind), None)

    def meets_condition(self, kind, today):
        if kind == "low_rate":
            units = self.group_lessons(self.list_term_lessons(today))
            return len(units) >= 10 and self.calculate_rate(today) < 85
        unexcused = self.list_unexcused_lessons()
        window = [lesson for lesson in self.statuses if 0 <= (today - lesson[0]).days < 14]
        return (
            sum(2 * len(unit & unexcused) >= len(unit) for unit in self.group_lessons(window)) >= 3
        )

    def group_lessons(self, lessons):
        units = defaultdict(set)
        for lesson in lessons:
            units[lesson[0] if self.count_unit == "day" else lesson].add(lesson)
        return units.values()

    def list_unexcused_lessons(self):
        excuses = [dates for dates in self.excuses.values() if dates]
        return {
            lesson
            for lesson, status in self.statuses.items()
            if status == "absent" and not any(start <= lesson[0] <= end for start, end in excuses)
        }

    def list_term_lessons(self, today):
        start, end = max(term for term in self.terms if term[0] <= today)
        return [lesson for lesson in self.statuses if start <= lesson[0] <= min(end, today)]

    def calculate_rate(self, today):
        lessons = self.list_term_lessons(today)
        if not lessons:
            return None
        attended_count = sum(self.statuses[lesson] != "absent" for lesson in lessons)
        return floor(Fraction(1000 * attended_count, len(lessons)) + Fraction(1, 2)) / 10

    def calculate_risk(self, today):
        if all(alert.state == "resolved" for alert in self.alerts):
            return "none"
        rate = self.calculate_rate(today)
        return "high" if rate is not None and rate < 75 else "watch"
