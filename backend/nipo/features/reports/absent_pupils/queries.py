"""The pupils who missed a lesson on one day, for those who call families and excuse absences."""

from sqlalchemy import and_, exists, or_, select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.access.scopes import build_pupil_scope
from nipo.database.session import db
from nipo.features.members.parent_links.queries import fetch_parent_contacts
from nipo.features.reports.absent_pupils.rules import AbsenceExplanation, classify_absence
from nipo.features.reports.absent_pupils.schemas import AbsentPupilPage, AbsentPupilResponse
from nipo.features.reports.dashboard.schemas import ClassDayQuery
from nipo.integrations.clock import get_today
from nipo.models import AttendanceDay, ClassGroup, Excuse, Pupil
from nipo.rules.enums import ExcuseState

_HAS_PENDING_NOTE = exists().where(
    Excuse.pupil_id == Pupil.id,
    Excuse.state == ExcuseState.PENDING,
    AttendanceDay.date.between(Excuse.start_date, Excuse.end_date),
)


def list_absent_pupils(caller: Caller, query: ClassDayQuery) -> AbsentPupilPage:
    schools = caller.require_schools(query.school_id, Permission.READ_PARENT_CONTACTS)
    dates = {school.id: query.date or get_today(school.timezone) for school in schools}
    is_on_date = or_(
        *(
            and_(Pupil.school_id == school_id, AttendanceDay.date == day)
            for school_id, day in dates.items()
        )
    )
    rows = db.session.execute(
        select(Pupil, AttendanceDay, ClassGroup.name, _HAS_PENDING_NOTE)
        .join(AttendanceDay, AttendanceDay.pupil_id == Pupil.id)
        .join(ClassGroup, ClassGroup.id == Pupil.class_id)
        .where(build_pupil_scope(caller, Permission.READ_PARENT_CONTACTS))
        .where(is_on_date, AttendanceDay.absent_count > 0)
        .order_by(ClassGroup.sort_key, ClassGroup.id, Pupil.sort_key, Pupil.id)
    ).all()
    contacts = fetch_parent_contacts([pupil for pupil, *_ in rows])
    items = [
        AbsentPupilResponse(
            pupil_id=pupil.id,
            first_name=pupil.first_name,
            last_name=pupil.last_name,
            class_name=class_name,
            record_count=day.record_count,
            absent_count=day.absent_count,
            explanation=classify_absence(
                unexcused_count=day.unexcused_count, has_pending_note=has_pending_note
            ),
            parent_contacts=contacts[pupil.id],
        )
        for pupil, day, class_name, has_pending_note in rows
    ]
    items.sort(key=lambda item: list(AbsenceExplanation).index(item.explanation))
    return AbsentPupilPage(date=max(dates.values()), items=items, next_cursor=None)
