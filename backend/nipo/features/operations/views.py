from apiflask import APIBlueprint

from nipo.features.operations.schemas import HealthResponse
from nipo.features.operations.services import list_health_problems, validate_storage

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Check storage, the clock and the worker.

    A degraded server answers 200, so that a load balancer keeps it. Failed storage answers 503.
    """
    validate_storage()
    problems = list_health_problems()
    return HealthResponse(status="degraded" if problems else "ok", problems=problems)
