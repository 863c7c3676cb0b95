from apiflask import APIBlueprint
from sqlalchemy import select

from nipo.database.session import db
from nipo.models import School
from nipo.schemas.health import HealthResponse

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Check that the database answers."""
    db.session.execute(select(School.id).limit(1))
    return HealthResponse(status="ok")
