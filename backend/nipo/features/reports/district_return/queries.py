"""The figures that a district reports for each of its schools, as data and as a CSV file."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select

from nipo.access.caller import Caller
from nipo.database.session import db
from nipo.features.reports.district_return.rules import (
    CSV_HEADERS,
    FILE_NAME_PREFIXES,
    format_disclosed_count,
)
from nipo.features.reports.district_return.schemas import DistrictReturnPage, SchoolReturnResponse
from nipo.features.reports.exports.rules import (
    BYTE_ORDER_MARK,
    CSV_LOCALES,
    CsvFile,
    CsvLocale,
    escape_text_cell,
)
from nipo.features.reports.exports.schemas import ExportQuery
from nipo.features.reports.follow_ups.queries import count_absence_cases
from nipo.features.reports.pupil_totals.queries import (
    build_chronic_absence_condition,
    build_dropout_condition,
    build_enrolled_pupil_condition,
    build_return_condition,
    count_pupils_by_school,
)
from nipo.features.reports.queries import (
    ReportScope,
    build_report_scopes,
    count_expected_rolls_by_school,
    get_report_periods,
    require_compared_schools,
    sum_rolls_by_school,
)
from nipo.features.reports.schemas import PeriodReportQuery
from nipo.models import LessonCancellation
from nipo.rules.enums import Period


def get_district_return(caller: Caller, query: PeriodReportQuery) -> DistrictReturnPage:
    schools = require_compared_schools(caller, query.school_id)
    periods = get_report_periods(schools, query.period, query.date)
    scopes = build_report_scopes(caller, periods.dates_by_school)
    # A withdrawal or a return during a holiday belongs to the term before it.
    exit_scopes = (
        build_report_scopes(caller, periods.extend_to_next_terms())
        if query.period is Period.TERM
        else scopes
    )
    pupil_totals = {
        "enrolled": count_pupils_by_school(map(build_enrolled_pupil_condition, scopes)),
        "chronically_absent": count_pupils_by_school(map(build_chronic_absence_condition, scopes)),
        "dropouts": count_pupils_by_school(map(build_dropout_condition, exit_scopes)),
        "returned": count_pupils_by_school(map(build_return_condition, exit_scopes)),
    }
    case_totals = count_absence_cases(caller, scopes)
    roll_totals = sum_rolls_by_school(scopes)
    expected_counts = count_expected_rolls_by_school(scopes)
    cancellation_counts = _count_cancelled_lessons(scopes)

    items = [
        SchoolReturnResponse.from_entity(
            school,
            school_id=school.id,
            start_date=dates.start_date,
            end_date=dates.end_date,
            girls_rate=roll_totals[school.id].gender_counts.girls_rate,
            boys_rate=roll_totals[school.id].gender_counts.boys_rate,
            cases=case_totals[school.id],
            taken_roll_count=roll_totals[school.id].roll_count,
            expected_roll_count=expected_counts[school.id],
            cancelled_lesson_count=cancellation_counts.get(school.id, 0),
            **{field: totals[school.id] for field, totals in pupil_totals.items()},
        )
        for school, dates in periods.dates_by_school.items()
    ]
    return DistrictReturnPage.from_period(periods.span, items=items, next_cursor=None)


def _count_cancelled_lessons(scopes: Iterable[ReportScope]) -> dict[UUID, int]:
    counts: dict[UUID, int] = {}
    for scope in scopes:
        statement = (
            select(LessonCancellation.school_id, func.count())
            .where(LessonCancellation.school_id.in_(scope.school_ids))
            .where(scope.build_date_condition(LessonCancellation.date))
            .group_by(LessonCancellation.school_id)
        )
        counts.update(db.session.execute(statement).all())
    return counts


def export_district_return(caller: Caller, query: ExportQuery) -> CsvFile:
    page = get_district_return(caller, query)
    language = query.language or caller.language
    locale = CSV_LOCALES[language]
    rows = [CSV_HEADERS[language], *(_format_cells(item, locale) for item in page.items)]
    return CsvFile(
        name=f"{FILE_NAME_PREFIXES[language]}_{page.start_date}_{page.end_date}.csv",
        chunks=iter([BYTE_ORDER_MARK + locale.format_rows(rows)]),
    )


def _format_cells(item: SchoolReturnResponse, locale: CsvLocale) -> list[object]:
    return [
        *map(escape_text_cell, (item.emis_code or "", item.name, item.city)),
        item.start_date.strftime(locale.date_format),
        item.end_date.strftime(locale.date_format),
        item.enrolled.girls_count,
        item.enrolled.boys_count,
        locale.format_rate(item.girls_rate),
        locale.format_rate(item.boys_rate),
        item.chronically_absent.girls_count,
        item.chronically_absent.boys_count,
        format_disclosed_count(item.cases.girls_count),
        format_disclosed_count(item.cases.boys_count),
        item.dropouts.girls_count,
        item.dropouts.boys_count,
        item.returned.girls_count,
        item.returned.boys_count,
        item.taken_roll_count,
        item.expected_roll_count,
        item.cancelled_lesson_count,
    ]
