from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.schools import services
from nipo.features.schools.rules import COUNTRY_TIMEZONES
from nipo.features.schools.schemas import (
    CountryTimezonesResponse,
    SchoolCreate,
    SchoolResponse,
    SchoolUpdate,
    TimezoneQuery,
)

blueprint = APIBlueprint("schools", __name__)


@blueprint.post("/schools")
@blueprint.input(SchoolCreate)
@blueprint.output(SchoolResponse, status_code=201)
@open_write_transaction()
def create_school(json_data: SchoolCreate) -> SchoolResponse:
    """Create a school and its first term. The caller becomes its admin."""
    return SchoolResponse.model_validate(services.create_school(get_caller(), json_data))


@blueprint.patch("/schools/<uuid:school_id>")
@blueprint.input(SchoolUpdate)
@blueprint.output(SchoolResponse)
@open_write_transaction()
def update_school(school_id: UUID, json_data: SchoolUpdate) -> SchoolResponse:
    school = services.update_school(get_caller(), school_id, json_data)
    return SchoolResponse.model_validate(school)


@blueprint.get("/timezones")
@blueprint.input(TimezoneQuery, location="query")
@blueprint.output(CountryTimezonesResponse)
def list_timezones(query_data: TimezoneQuery) -> CountryTimezonesResponse:
    """List a country's time zones, its default first."""
    return CountryTimezonesResponse(timezones=COUNTRY_TIMEZONES[query_data.country])
