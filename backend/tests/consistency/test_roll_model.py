"""Submissions, retries, approvals, deletions, timetable edits and class moves, in any order."""

from operator import itemgetter

import pytest

from nipo.models import AttendanceDay, ClassDay, Pupil, Roll
from tests.consistency.roll_scenario import RollScenario
from tests.support.factories import list_rows
from tests.support.recount import count_records, list_records, recount_groups
from tests.support.responses import list_items
from tests.support.rolls import list_submissions
from tests.support.timetable import list_missing_dates

ACTION_COUNT = 150


def assert_histories_match(scenario):
    for day, model in scenario.models.items():
        submissions = list_submissions(scenario.admin_client, outcome="applied", date=day)
        changes = [
            (submission["author_name"], change["pupil_id"], change["status"])
            for submission in sorted(submissions, key=lambda item: item["revision"] or 0)
            for change in submission["changes"]
            if change["status"] != (change["previous_status"] or "present")
        ]
        # A stable sort by pupil keeps the order of each pupil's changes.
        assert sorted(changes, key=itemgetter(1)) == sorted(model.history, key=itemgetter(1))


def assert_past_lessons_unchanged(scenario, lesson_dates):
    missing_rolls = list_items(scenario.admin_client, "/analysis/missing-rolls")
    lessons = missing_rolls + list_submissions(scenario.admin_client)
    assert {(item["subject"], item["start"]) for item in lessons} == {("Mathematics", "08:00")}
    assert {roll["teacher_name"] for roll in missing_rolls} == {"teacher"}
    submitted_dates = {
        str(day)
        for day, model in scenario.models.items()
        if model.statuses or model.pending_submission
    }
    assert {roll["date"] for roll in missing_rolls} == lesson_dates - submitted_dates


def assert_counts_equal_a_recount(school):
    records = list_records(school)

    def recount_by_key(get_key):
        return recount_groups(
            records, get_key, lambda group: (len(group), count_records(group, status="absent"))
        )

    for model in (Roll, ClassDay):
        assert recount_by_key(lambda record: record.date) == {
            row.date: (row.girls_record_count, row.girls_absent_count) for row in list_rows(model)
        }
    assert recount_by_key(lambda record: (record.pupil_id, record.date)) == {
        (day.pupil_id, day.date): (day.record_count, day.absent_count)
        for day in list_rows(AttendanceDay)
    }
    assert recount_by_key(lambda record: record.pupil_id) == {
        pupil.id: (pupil.term_record_count, pupil.term_absent_count)
        for pupil in list_rows(Pupil, Pupil.term_record_count > 0)
    }


@pytest.mark.parametrize("seed", range(6))
def test_random_actions_match_the_model(app, seed):
    scenario = RollScenario(seed)
    lesson_dates = set(list_missing_dates(scenario.admin_client))

    for _ in range(ACTION_COUNT):
        scenario.run_random_action()
        scenario.assert_records_match()
        assert_counts_equal_a_recount(scenario.school)

    assert_histories_match(scenario)
    assert_past_lessons_unchanged(scenario, lesson_dates)
