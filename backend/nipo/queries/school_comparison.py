"""The figures of several schools, side by side."""

from sqlalchemy import func, select

from nipo.models import Pupil
from nipo.queries.caller import Caller
from nipo.queries.pupils import IS_AT_RISK
from nipo.queries.report_scope import (
    SCHOOL_IDS,
    fetch_report_rows,
    get_lowest_gap_threshold,
    get_period_dates,
    get_report_periods,
)
from nipo.queries.roll_coverage import count_reported_rolls
from nipo.queries.roll_sums import SUMS_BY_SCHOOL, sum_roll_counts
from nipo.rules.enums import RiskLevel, Role
from nipo.rules.gender_counts import GenderCounts, sum_gender_counts
from nipo.rules.rates import calculate_percentage
from nipo.rules.report_periods import merge_report_periods
from nipo.schemas.analysis import (
    GenderRatesResponse,
    PeriodReportQuery,
    SchoolSummaryPage,
    SchoolSummaryResponse,
)

_SELECT_PUPIL_COUNTS = (
    select(
        Pupil.school_id,
        func.count(),
        func.count().filter(IS_AT_RISK),
        func.count().filter(Pupil.risk == RiskLevel.HIGH),
    )
    .where(Pupil.school_id.in_(SCHOOL_IDS), ~Pupil.withdrawn)
    .group_by(Pupil.school_id)
)


def compare_schools(caller: Caller, query: PeriodReportQuery) -> SchoolSummaryPage:
    schools = caller.require_schools(query.school_id, Role.ADMIN, Role.OFFICIAL)
    periods = get_report_periods(schools, query.period, query.date)
    dates = get_period_dates(periods)
    gender_counts = sum_roll_counts(SUMS_BY_SCHOOL, dates)
    roll_counts = count_reported_rolls(caller, schools, dates)
    pupil_counts = {
        school_id: counts for school_id, *counts in fetch_report_rows(_SELECT_PUPIL_COUNTS, dates)
    }

    items = []
    for school in schools:
        rolls = roll_counts[school.id]
        pupil_count, at_risk_count, high_risk_count = pupil_counts.get(school.id, (0, 0, 0))
        items.append(
            SchoolSummaryResponse.from_counts(
                gender_counts.get(school.id, GenderCounts()),
                school.gap_flag_pts,
                school_id=school.id,
                name=school.name,
                city=school.city,
                pupil_count=pupil_count,
                at_risk_count=at_risk_count,
                high_risk_count=high_risk_count,
                taken_roll_count=rolls.taken_count,
                expected_roll_count=rolls.expected_count,
                taken_roll_rate=calculate_percentage(rolls.taken_count, rolls.expected_count),
            )
        )

    return SchoolSummaryPage.from_period(
        merge_report_periods(periods.values()),
        items=items,
        next_cursor=None,
        overall_rates=GenderRatesResponse.from_counts(
            sum_gender_counts(gender_counts.values()), get_lowest_gap_threshold(schools)
        ),
        at_risk_count=sum(item.at_risk_count for item in items),
    )
