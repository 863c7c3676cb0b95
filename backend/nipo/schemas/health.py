from nipo.schemas.base import ResponseModel


class HealthResponse(ResponseModel):
    status: str
