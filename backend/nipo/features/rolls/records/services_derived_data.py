"""Updates what is derived from attendance records, after one or more rolls have changed."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from nipo.database.access import bypass_row_policies
from nipo.features.aggregates.services import recount_attendance_days, recount_rolls
from nipo.features.alerts.evaluation.services import evaluate_attendance_change
from nipo.features.rolls.records.services import LessonChanges
from nipo.models import School
from nipo.rules.enums import AttendanceStatus
from nipo.rules.periods import DateRange


@bypass_row_policies()
def update_derived_data(school: School, lesson_changes: Sequence[LessonChanges]) -> set[UUID]:
    """Update the counts, figures and alerts, and return the ids of the changed pupils."""
    pupil_ids_by_date: defaultdict[date, set[UUID]] = defaultdict(set)
    newly_absent_pupil_ids, corrected_pupil_ids = set(), set()
    for lesson, changes in lesson_changes:
        for pupil_id, previous_status, status in changes:
            pupil_ids_by_date[lesson.date].add(pupil_id)
            if status == AttendanceStatus.ABSENT and pupil_id not in lesson.excused_pupil_ids:
                newly_absent_pupil_ids.add(pupil_id)
            if previous_status == AttendanceStatus.ABSENT:
                corrected_pupil_ids.add(pupil_id)

    for day, day_pupil_ids in pupil_ids_by_date.items():
        slot_ids = [lesson.slot.id for lesson, _ in lesson_changes if lesson.date == day]
        recount_rolls(school.id, slot_ids, day)
        recount_attendance_days(day_pupil_ids, DateRange(day, day))
    pupil_ids: set[UUID] = set().union(*pupil_ids_by_date.values())
    evaluate_attendance_change(
        school,
        pupil_ids,
        newly_absent_pupil_ids=newly_absent_pupil_ids,
        corrected_pupil_ids=corrected_pupil_ids,
    )
    return pupil_ids
