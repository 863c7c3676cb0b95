from datetime import date
from uuid import UUID

from sqlalchemy import select

from nipo.database.session import db
from nipo.models import ClassGroup, LessonReassignment, TimetableSlot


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


def record_class_reassignment(class_group: ClassGroup, former_supervisor_member_id: UUID) -> None:
    slots = db.session.scalars(
        select(TimetableSlot).filter_by(school_id=class_group.school_id, class_id=class_group.id)
    )
    for slot in slots.all():
        record_reassignment(slot, former_supervisor_member_id)
