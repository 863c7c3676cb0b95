"""A pupil's absent and late records, with the excuses that the caller may read."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import asdict
from datetime import date
from uuid import UUID

from sqlalchemy import and_, bindparam, select

from nipo.access.entities import require_entity
from nipo.database.access import bypass_row_policies
from nipo.database.pagination import PagedSelect
from nipo.database.parameters import END_DATE, START_DATE
from nipo.database.session import execute_core
from nipo.features.excuses.queries import covers_lesson
from nipo.features.excuses.schemas import ExcuseSummaryResponse
from nipo.features.pupils.history.schemas import (
    PupilAbsencePage,
    PupilAbsenceQuery,
    PupilAbsenceResponse,
)
from nipo.models import (
    IS_ABSENT_OR_LATE,
    AttendanceDay,
    AttendanceRecord,
    Excuse,
    Member,
    Pupil,
    TimetableSlot,
)
from nipo.rules.enums import ExcuseState
from nipo.rules.periods import DateRange

_IS_IN_DATES = AttendanceRecord.date.between(START_DATE, END_DATE)
_NOTE_PRECEDENCE = (ExcuseState.ACCEPTED, ExcuseState.PENDING, ExcuseState.DECLINED)

_SELECT_ABSENCES = (
    select(
        AttendanceRecord.date,
        AttendanceRecord.slot_id,
        AttendanceRecord.status,
        AttendanceRecord.excused,
        TimetableSlot.subject,
        TimetableSlot.start,
        TimetableSlot.end,
        AttendanceDay.record_count.label("day_record_count"),
    )
    .join(TimetableSlot, TimetableSlot.id == AttendanceRecord.slot_id)
    .join(
        AttendanceDay,
        and_(
            AttendanceDay.pupil_id == AttendanceRecord.pupil_id,
            AttendanceDay.date == AttendanceRecord.date,
        ),
    )
    .where(AttendanceRecord.pupil_id == bindparam("pupil_id"), IS_ABSENT_OR_LATE, _IS_IN_DATES)
)
_PAGED_ABSENCES = PagedSelect(
    _SELECT_ABSENCES,
    [AttendanceRecord.date, TimetableSlot.start, AttendanceRecord.slot_id],
    descending=True,
)

_SELECT_COVERING_EXCUSES = (
    select(
        AttendanceRecord.date.label("record_date"),
        AttendanceRecord.slot_id.label("record_slot_id"),
        Member.role.label("author_role"),
        *Excuse.__table__.columns["id", "start_date", "end_date", "slot_id", "note", "state"],
    )
    .select_from(Excuse)
    .join(
        AttendanceRecord,
        covers_lesson(AttendanceRecord.pupil_id, AttendanceRecord.date, AttendanceRecord.slot_id),
    )
    .outerjoin(Member, Member.id == Excuse.author_member_id)
    .where(Excuse.pupil_id == bindparam("pupil_id"), IS_ABSENT_OR_LATE, _IS_IN_DATES)
    .order_by(Excuse.created_at.desc(), Excuse.id)
)


def list_pupil_absences(pupil_id: UUID, query: PupilAbsenceQuery) -> PupilAbsencePage:
    require_entity(Pupil, pupil_id, school_id=query.school_id)
    parameters = {
        "pupil_id": pupil_id,
        "start_date": query.date or date.min,
        "end_date": query.date or date.max,
    }
    # Whoever reads a pupil reads all their records, but a parent cannot read the slots of their
    # child's former class, and the join would drop those absences.
    with bypass_row_policies():
        rows, next_cursor = _PAGED_ABSENCES.fetch_page(query, parameters)
    if not rows:
        return PupilAbsencePage(items=[], next_cursor=None)

    excuses_by_lesson = _fetch_excuses_by_lesson(pupil_id, DateRange(rows[-1].date, rows[0].date))
    items = []
    for row in rows:
        excuses = excuses_by_lesson[row.date, row.slot_id]
        note = _select_note(excuses)
        items.append(PupilAbsenceResponse(**row._asdict(), excuses=excuses, excuse_note=note))
    return PupilAbsencePage(items=items, next_cursor=next_cursor)


def _fetch_excuses_by_lesson(
    pupil_id: UUID, dates: DateRange
) -> defaultdict[tuple[date, UUID], list[ExcuseSummaryResponse]]:
    parameters = {"pupil_id": pupil_id} | asdict(dates)
    excuses_by_lesson = defaultdict(list)
    for row in execute_core(_SELECT_COVERING_EXCUSES, parameters):
        excuse = ExcuseSummaryResponse.model_validate(row)
        excuses_by_lesson[row.record_date, row.record_slot_id].append(excuse)
    return excuses_by_lesson


def _select_note(excuses: Sequence[ExcuseSummaryResponse]) -> str | None:
    ranked_excuses = sorted(excuses, key=lambda excuse: _NOTE_PRECEDENCE.index(excuse.state))
    return next((excuse.note for excuse in ranked_excuses if excuse.note), None)
