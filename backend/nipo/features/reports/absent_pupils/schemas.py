import datetime
from uuid import UUID

from nipo.features.members.schemas import ParentContactResponse
from nipo.features.reports.absent_pupils.rules import AbsenceExplanation
from nipo.schemas.base import Page, ResponseModel


class AbsentPupilResponse(ResponseModel):
    """The counts are of the day's lessons that have a roll."""

    pupil_id: UUID
    first_name: str
    last_name: str
    class_name: str
    record_count: int
    absent_count: int
    explanation: AbsenceExplanation
    parent_contacts: list[ParentContactResponse]


class AbsentPupilPage(Page[AbsentPupilResponse]):
    """Every pupil on one page: unexplained absences first, then by class and name."""

    date: datetime.date
