from typing import Literal

from pydantic import Field

from nipo.schemas.base import ResponseModel


class ServerInfoResponse(ResponseModel):
    product: Literal["nipo"]
    api_version: int
    has_sms_gateway: bool
    country: str | None = Field(description="The country of most of its schools.")
