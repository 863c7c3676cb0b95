from apiflask import APIBlueprint
from sqlalchemy import select

from nipo.database.session import db
from nipo.models import School
from nipo.schemas.base import ResponseModel

blueprint = APIBlueprint("health", __name__)


class HealthResponse(ResponseModel):
    status: str


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Check that the database answers."""
    db.session.execute(select(School.id).limit(1))
    return HealthResponse(status="ok")
