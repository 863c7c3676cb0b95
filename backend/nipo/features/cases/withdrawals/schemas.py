import datetime

from nipo.rules.enums import ExitReason
from nipo.schemas.base import ResponseModel


class WithdrawalResponse(ResponseModel):
    """expected_return_date is set for a leave only."""

    date: datetime.date
    reason: ExitReason
    expected_return_date: datetime.date | None
