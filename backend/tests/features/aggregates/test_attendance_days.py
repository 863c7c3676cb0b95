import pytest

from nipo.features.aggregates.rules import classify_attendance_day


@pytest.mark.parametrize(
    ("absent_count", "unexcused_count", "late_count", "expected_status"),
    [
        (0, 0, 0, "present"),
        (0, 0, 1, "late"),
        (1, 1, 1, "partly_absent"),
        (5, 5, 0, "partly_absent"),
        (6, 1, 0, "absent"),
        (1, 0, 0, "excused"),
        (6, 0, 0, "excused"),
    ],
)
def test_classify_attendance_day_with_six_lessons(
    absent_count, unexcused_count, late_count, expected_status
):
    status = classify_attendance_day(
        record_count=6,
        absent_count=absent_count,
        unexcused_count=unexcused_count,
        late_count=late_count,
    )

    assert status == expected_status
