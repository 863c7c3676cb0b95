from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.features.reports.absent_pupils import queries as absent_pupil_queries
from nipo.features.reports.absent_pupils.schemas import AbsentPupilPage
from nipo.features.reports.dashboard import queries
from nipo.features.reports.dashboard.schemas import (
    ClassDayPage,
    ClassDayQuery,
    DashboardQuery,
    DashboardResponse,
)

blueprint = APIBlueprint("dashboard", __name__)


@blueprint.get("/dashboard")
@blueprint.input(DashboardQuery, location="query")
@blueprint.output(DashboardResponse)
def get_dashboard(query_data: DashboardQuery) -> DashboardResponse:
    return queries.get_dashboard(get_caller(), query_data)


@blueprint.get("/dashboard/classes")
@blueprint.input(ClassDayQuery, location="query")
@blueprint.output(ClassDayPage)
def list_class_days(query_data: ClassDayQuery) -> ClassDayPage:
    return queries.list_class_days(get_caller(), query_data)


@blueprint.get("/dashboard/absences")
@blueprint.input(ClassDayQuery, location="query")
@blueprint.output(AbsentPupilPage)
def list_absent_pupils(query_data: ClassDayQuery) -> AbsentPupilPage:
    return absent_pupil_queries.list_absent_pupils(get_caller(), query_data)
