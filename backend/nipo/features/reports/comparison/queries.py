"""One summary of attendance, risk and roll coverage for each of the caller's schools."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select

from nipo.access.caller import Caller
from nipo.database.session import db
from nipo.features.aggregates.rules import sum_gender_counts
from nipo.features.pupils.queries import IS_AT_RISK
from nipo.features.reports.pupil_totals.queries import count_pupils_by_school
from nipo.features.reports.queries import (
    build_report_scopes,
    count_expected_rolls_by_school,
    get_min_gap_threshold,
    get_report_periods,
    require_compared_schools,
    sum_rolls_by_school,
)
from nipo.features.reports.schemas import (
    GenderRatesResponse,
    PeriodReportQuery,
    SchoolSummaryPage,
    SchoolSummaryResponse,
)
from nipo.models import Pupil
from nipo.rules.enums import RiskLevel
from nipo.rules.rates import calculate_percentage


def compare_schools(caller: Caller, query: PeriodReportQuery) -> SchoolSummaryPage:
    schools = require_compared_schools(caller, query.school_id)
    periods = get_report_periods(schools, query.period, query.date)
    scopes = build_report_scopes(caller, periods.dates_by_school)
    roll_totals = sum_rolls_by_school(scopes)
    expected_counts = count_expected_rolls_by_school(scopes)
    school_ids = [school.id for school in schools]
    pupil_totals = count_pupils_by_school([Pupil.school_id.in_(school_ids) & ~Pupil.withdrawn])
    risk_counts = _count_pupils_at_risk(school_ids)

    items = []
    for school in schools:
        period = periods.by_school.get(school)
        taken_count, gender_counts = roll_totals[school.id]
        expected_count = expected_counts.get(school.id, 0)
        pupils = pupil_totals[school.id]
        at_risk_count, high_risk_count = risk_counts.get(school.id, (0, 0))
        items.append(
            SchoolSummaryResponse.from_counts(
                gender_counts,
                school.gap_flag_pts,
                school_id=school.id,
                name=school.name,
                city=school.city,
                emis_code=school.emis_code,
                start_date=period.dates.start_date if period else None,
                end_date=period.dates.end_date if period else None,
                pupil_count=pupils.girls_count + pupils.boys_count,
                girls_count=pupils.girls_count,
                boys_count=pupils.boys_count,
                at_risk_count=at_risk_count,
                high_risk_count=high_risk_count,
                taken_roll_count=taken_count,
                expected_roll_count=expected_count,
                taken_roll_rate=calculate_percentage(taken_count, expected_count),
            )
        )

    return SchoolSummaryPage.from_period(
        periods.span,
        items=items,
        next_cursor=None,
        overall_rates=GenderRatesResponse.from_counts(
            sum_gender_counts(total.gender_counts for total in roll_totals.values()),
            get_min_gap_threshold(schools),
        ),
        at_risk_count=sum(item.at_risk_count for item in items),
    )


def _count_pupils_at_risk(school_ids: Collection[UUID]) -> dict[UUID, tuple[int, int]]:
    """Return each school's pupils at risk, and those of them at high risk."""
    rows = db.session.execute(
        select(Pupil.school_id, func.count(), func.count().filter(Pupil.risk == RiskLevel.HIGH))
        .where(Pupil.school_id.in_(school_ids), IS_AT_RISK)
        .group_by(Pupil.school_id)
    )
    return {school_id: (count, high_risk_count) for school_id, count, high_risk_count in rows}
