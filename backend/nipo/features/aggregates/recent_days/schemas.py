from datetime import date

from nipo.schemas.base import ResponseModel


class RecentDayResponse(ResponseModel):
    """lesson_count is the number of records, or for today the number of scheduled lessons."""

    date: date
    lesson_count: int
    absent_count: int
    unexcused_count: int
