from datetime import datetime, timedelta

from nipo.rules.enums import CaseOutcome

MAX_FOLLOW_UP_DELAY = timedelta(weeks=1)
LEAVING_OUTCOMES = (CaseOutcome.DROPOUT, CaseOutcome.TRANSFER)


def is_followed_up_in_time(opened_at: datetime, followed_up_at: datetime | None) -> bool:
    return followed_up_at is not None and followed_up_at - opened_at <= MAX_FOLLOW_UP_DELAY
