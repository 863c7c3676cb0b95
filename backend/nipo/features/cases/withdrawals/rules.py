from datetime import date, timedelta

from nipo.rules.enums import ExitReason

# A pupil who is withdrawn for one of these reasons is still followed up, and can return.
AWAY_REASONS = (ExitReason.LEAVE, ExitReason.DROPOUT)
LEAVE_REVIEW_LEAD_TIME = timedelta(weeks=1)


def calculate_review_date(expected_return_date: date) -> date:
    return expected_return_date - LEAVE_REVIEW_LEAD_TIME
