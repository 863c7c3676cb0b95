from enum import StrEnum, auto


class AbsenceExplanation(StrEnum):
    """In the order of the list of absent pupils."""

    UNEXPLAINED = auto()
    NOTE_PENDING = auto()
    EXCUSED = auto()


def classify_absence(*, unexcused_count: int, has_pending_note: bool) -> AbsenceExplanation:
    if unexcused_count == 0:
        return AbsenceExplanation.EXCUSED
    return AbsenceExplanation.NOTE_PENDING if has_pending_note else AbsenceExplanation.UNEXPLAINED
