from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.schools.calendar import queries
from nipo.features.schools.calendar.schemas import (
    CalendarPeriodCreate,
    CalendarPeriodPage,
    CalendarPeriodResponse,
    CalendarPeriodUpdate,
    ClosureCreate,
    ClosurePage,
    ClosureResponse,
    ClosureUpdate,
    CoveredRollCountPage,
    CoveredRollQuery,
)
from nipo.features.schools.calendar.services import create_period, delete_period, update_period
from nipo.models import SchoolClosure, Term
from nipo.schemas.base import ListQuery

blueprint = APIBlueprint("calendar", __name__)


@blueprint.get("/terms")
@blueprint.input(ListQuery, location="query")
@blueprint.output(CalendarPeriodPage)
def list_terms(query_data: ListQuery) -> CalendarPeriodPage:
    return queries.list_terms(get_caller(), query_data)


@blueprint.post("/terms")
@blueprint.input(CalendarPeriodCreate)
@blueprint.output(CalendarPeriodResponse, status_code=201)
@open_write_transaction()
def create_term(json_data: CalendarPeriodCreate) -> CalendarPeriodResponse:
    term = create_period(get_caller(), Term, json_data)
    return CalendarPeriodResponse.model_validate(term)


@blueprint.patch("/terms/<uuid:term_id>")
@blueprint.input(CalendarPeriodUpdate)
@blueprint.output(CalendarPeriodResponse)
@open_write_transaction()
def update_term(term_id: UUID, json_data: CalendarPeriodUpdate) -> CalendarPeriodResponse:
    term = update_period(get_caller(), Term, term_id, json_data)
    return CalendarPeriodResponse.model_validate(term)


@blueprint.delete("/terms/<uuid:term_id>")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def delete_term(term_id: UUID) -> str:
    delete_period(get_caller(), Term, term_id)
    return ""


@blueprint.get("/closures")
@blueprint.input(ListQuery, location="query")
@blueprint.output(ClosurePage)
def list_closures(query_data: ListQuery) -> ClosurePage:
    return queries.list_closures(get_caller(), query_data)


@blueprint.get("/closures/covered-rolls")
@blueprint.input(CoveredRollQuery, location="query")
@blueprint.output(CoveredRollCountPage)
def count_covered_rolls(query_data: CoveredRollQuery) -> CoveredRollCountPage:
    """Count by class the saved rolls that a closure with these dates would cover."""
    return queries.count_covered_rolls(get_caller(), query_data)


@blueprint.post("/closures")
@blueprint.input(ClosureCreate)
@blueprint.output(ClosureResponse, status_code=201)
@open_write_transaction()
def create_closure(json_data: ClosureCreate) -> ClosureResponse:
    closure = create_period(get_caller(), SchoolClosure, json_data)
    return ClosureResponse.model_validate(closure)


@blueprint.patch("/closures/<uuid:closure_id>")
@blueprint.input(ClosureUpdate)
@blueprint.output(ClosureResponse)
@open_write_transaction()
def update_closure(closure_id: UUID, json_data: ClosureUpdate) -> ClosureResponse:
    closure = update_period(get_caller(), SchoolClosure, closure_id, json_data)
    return ClosureResponse.model_validate(closure)


@blueprint.delete("/closures/<uuid:closure_id>")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def delete_closure(closure_id: UUID) -> str:
    delete_period(get_caller(), SchoolClosure, closure_id)
    return ""
