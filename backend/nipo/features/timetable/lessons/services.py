from datetime import date
from uuid import UUID

from nipo.database.session import db
from nipo.models import LessonReassignment, TimetableSlot


def record_reassignment(
    slot: TimetableSlot, former_teacher_member_id: UUID, lesson_date: date | None = None
) -> None:
    """Let the former teacher's queued roll await approval. No lesson_date covers the whole slot."""
    db.session.add(
        LessonReassignment(
            school_id=slot.school_id,
            slot_id=slot.id,
            date=lesson_date,
            teacher_member_id=former_teacher_member_id,
        )
    )
