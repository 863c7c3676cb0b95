from datetime import date

from nipo.rules.enums import FollowUpAction
from nipo.schemas.base import ResponseModel


class NextStepResponse(ResponseModel):
    """The earliest of a leave's review date and the pending steps that the caller may read."""

    date: date
    action: FollowUpAction | None
    is_due: bool
