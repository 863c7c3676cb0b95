from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.features.reports.class_absences import queries as class_absence_queries
from nipo.features.reports.class_absences.schemas import ClassAbsencesQuery, ClassAbsencesResponse
from nipo.features.reports.comparison import queries as comparison_queries
from nipo.features.reports.district_return import queries as district_return_queries
from nipo.features.reports.district_return.schemas import DistrictReturnPage
from nipo.features.reports.gender import queries as gender_queries
from nipo.features.reports.outcomes import queries as outcome_queries
from nipo.features.reports.schemas import (
    AttendanceTrendResponse,
    GenderAnalysisResponse,
    GenderOutcomesResponse,
    PeriodReportQuery,
    SchoolSummaryPage,
    TermReportQuery,
)

blueprint = APIBlueprint("analysis", __name__)


@blueprint.get("/analysis/gender")
@blueprint.input(PeriodReportQuery, location="query")
@blueprint.output(GenderAnalysisResponse)
def get_gender_analysis(query_data: PeriodReportQuery) -> GenderAnalysisResponse:
    return gender_queries.get_gender_analysis(get_caller(), query_data)


@blueprint.get("/analysis/trend")
@blueprint.input(TermReportQuery, location="query")
@blueprint.output(AttendanceTrendResponse)
def get_attendance_trend(query_data: TermReportQuery) -> AttendanceTrendResponse:
    return gender_queries.get_attendance_trend(get_caller(), query_data)


@blueprint.get("/analysis/outcomes")
@blueprint.input(TermReportQuery, location="query")
@blueprint.output(GenderOutcomesResponse)
def get_gender_outcomes(query_data: TermReportQuery) -> GenderOutcomesResponse:
    return outcome_queries.get_gender_outcomes(get_caller(), query_data)


@blueprint.get("/analysis/schools")
@blueprint.input(PeriodReportQuery, location="query")
@blueprint.output(SchoolSummaryPage)
def compare_schools(query_data: PeriodReportQuery) -> SchoolSummaryPage:
    return comparison_queries.compare_schools(get_caller(), query_data)


@blueprint.get("/analysis/district-return")
@blueprint.input(PeriodReportQuery, location="query")
@blueprint.output(DistrictReturnPage)
def get_district_return(query_data: PeriodReportQuery) -> DistrictReturnPage:
    return district_return_queries.get_district_return(get_caller(), query_data)


@blueprint.get("/classes/<uuid:class_id>/absences")
@blueprint.input(ClassAbsencesQuery, location="query")
@blueprint.output(ClassAbsencesResponse)
def get_class_absences(class_id: UUID, query_data: ClassAbsencesQuery) -> ClassAbsencesResponse:
    return class_absence_queries.get_class_absences(get_caller(), class_id, query_data)
