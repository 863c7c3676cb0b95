from datetime import date

from pydantic import Field

from nipo.schemas.base import ResponseModel


class SmsUsageResponse(ResponseModel):
    """The limits are in segments. delivered_count and failed_count are in messages."""

    month_start: date
    segment_count: int
    monthly_limit: int
    written_limit: int = Field(description="The segment_count at which written messages stop.")
    is_near_limit: bool
    delivered_count: int
    failed_count: int
    failing_phone_count: int
