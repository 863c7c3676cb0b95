"""The rules that the app also applies offline. Its tests read the same offline_rules.json."""

import json
from datetime import date
from pathlib import Path
from uuid import UUID

import pytest
from sqlalchemy import update

from nipo.features.rolls.rules import calculate_pupil_digest, get_teacher_roll_range
from nipo.models import Enrollment
from tests.support.factories import create_closure, create_slot, execute_statement
from tests.support.responses import get_error
from tests.support.rolls import submit_roll

CASES = json.loads(Path(__file__).with_name("offline_rules.json").read_bytes())


def parametrize_cases(rule_name):
    return pytest.mark.parametrize("case", CASES[rule_name], ids=lambda case: case["name"])


def parse_dates(values, *names):
    return {name: values[name] and date.fromisoformat(values[name]) for name in names}


@parametrize_cases("roll_dates")
def test_roll_date_is_validated_as_in_the_app(
    admin_client, school, class_group, teacher, pupil, case
):
    slot = create_slot(
        class_group,
        teacher,
        weekday=case["weekday"],
        **parse_dates(case, "valid_from", "valid_until"),
    )
    if case["closure"]:
        create_closure(school, **parse_dates(case["closure"], "start_date", "end_date"))

    response = submit_roll(admin_client, slot, [pupil], date.fromisoformat(case["date"]))

    assert get_error(response) == (case["expected_code"] and (422, case["expected_code"]))


@parametrize_cases("enrollments")
def test_enrollment_covers_date(admin_client, slot, pupil, case):
    execute_statement(update(Enrollment).values(parse_dates(case, "start_date", "end_date")))

    response = submit_roll(admin_client, slot, [pupil], date.fromisoformat(case["date"]))

    assert (response.json["skipped_pupil_ids"] == []) is case["expected_enrolled"]


@parametrize_cases("roll_ages")
def test_teacher_roll_range_equals_the_apps(case):
    dates = parse_dates(case, "date", "today")

    assert (dates["date"] not in get_teacher_roll_range(dates["today"])) is case["expected_late"]


@parametrize_cases("pupil_digests")
def test_pupil_digest_equals_the_apps(case):
    assert calculate_pupil_digest(set(map(UUID, case["pupil_ids"]))) == case["expected_digest"]
