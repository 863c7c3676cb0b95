"""High risk, chronic absence, and the disclosure limit of follow-up causes."""

# A pupil with an unresolved alert and a rate under this is at high risk.
HIGH_RISK_RATE_PCT = 75

# A pupil who misses 10% or more of their lessons has a rate of at most this.
CHRONIC_ABSENCE_MAX_RATE_PCT = 90

# A smaller group could identify a pupil.
MIN_DISCLOSED_PUPIL_COUNT = 5


def suppress_small_count(pupil_count: int) -> int | None:
    """Return None for a count under the limit. That includes 0: None does not prove a case."""
    return pupil_count if pupil_count >= MIN_DISCLOSED_PUPIL_COUNT else None
