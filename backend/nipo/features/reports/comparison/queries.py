"""One summary of attendance, risk and roll coverage for each of the caller's schools."""

from sqlalchemy import func, select

from nipo.access.caller import Caller
from nipo.database.session import db
from nipo.features.aggregates.rules import GenderCounts, sum_gender_counts
from nipo.features.pupils.queries import IS_AT_RISK, PUPIL_COUNTS_BY_GENDER
from nipo.features.reports.queries import (
    build_report_scopes,
    count_reported_rolls,
    get_min_gap_threshold,
    get_report_periods,
    require_compared_schools,
    sum_days_by_school,
)
from nipo.features.reports.schemas import (
    GenderRatesResponse,
    PeriodReportQuery,
    SchoolSummaryPage,
    SchoolSummaryResponse,
)
from nipo.features.timetable.roll_coverage.queries import RollCoverage
from nipo.models import Pupil
from nipo.rules.enums import RiskLevel
from nipo.rules.rates import calculate_percentage

_SELECT_PUPIL_COUNTS = (
    select(
        Pupil.school_id,
        *PUPIL_COUNTS_BY_GENDER,
        func.count().filter(IS_AT_RISK),
        func.count().filter(Pupil.risk == RiskLevel.HIGH),
    )
    .where(~Pupil.withdrawn)
    .group_by(Pupil.school_id)
)


def compare_schools(caller: Caller, query: PeriodReportQuery) -> SchoolSummaryPage:
    schools = require_compared_schools(caller, query.school_id)
    periods = get_report_periods(schools, query.period, query.date)
    scopes = build_report_scopes(caller, periods.dates_by_school)
    gender_counts = sum_days_by_school(scopes)
    roll_coverages = count_reported_rolls(caller, scopes)
    statement = _SELECT_PUPIL_COUNTS.where(Pupil.school_id.in_([school.id for school in schools]))
    pupil_counts = {school_id: counts for school_id, *counts in db.session.execute(statement)}

    items = []
    for school in schools:
        period = periods.by_school.get(school)
        coverage = roll_coverages.get(school.id, RollCoverage(taken_count=0, missing_count=0))
        girls_count, boys_count, at_risk_count, high_risk_count = pupil_counts.get(
            school.id, (0, 0, 0, 0)
        )
        items.append(
            SchoolSummaryResponse.from_counts(
                gender_counts.get(school.id, GenderCounts()),
                school.gap_flag_pts,
                school_id=school.id,
                name=school.name,
                city=school.city,
                emis_code=school.emis_code,
                start_date=period.dates.start_date if period else None,
                end_date=period.dates.end_date if period else None,
                pupil_count=girls_count + boys_count,
                girls_count=girls_count,
                boys_count=boys_count,
                at_risk_count=at_risk_count,
                high_risk_count=high_risk_count,
                taken_roll_count=coverage.taken_count,
                expected_roll_count=coverage.expected_count,
                taken_roll_rate=calculate_percentage(coverage.taken_count, coverage.expected_count),
            )
        )

    return SchoolSummaryPage.from_period(
        periods.span,
        items=items,
        next_cursor=None,
        overall_rates=GenderRatesResponse.from_counts(
            sum_gender_counts(gender_counts.values()), get_min_gap_threshold(schools)
        ),
        at_risk_count=sum(item.at_risk_count for item in items),
    )
