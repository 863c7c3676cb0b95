from datetime import date

from sqlalchemy import ColumnElement, func, select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.access.scopes import build_class_scope
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.rolls.cancellations.schemas import (
    CancellationCountResponse,
    CancelledLessonPage,
    CancelledLessonResponse,
    LessonCancellationQuery,
    LessonCancellationResponse,
)
from nipo.models import ClassGroup, LessonCancellation, TimetableSlot


def list_cancelled_lessons(caller: Caller, query: LessonCancellationQuery) -> CancelledLessonPage:
    conditions = [
        caller.build_school_filter(
            LessonCancellation.school_id, query.school_id, Permission.READ_SUBSTITUTIONS
        ),
        LessonCancellation.date.between(query.start_date or date.min, query.end_date or date.max),
        build_class_scope(caller, Permission.READ_ROLLS),
    ]
    statement = (
        select(
            *LessonCancellation.__table__.columns,
            ClassGroup.name.label("class_name"),
            TimetableSlot.subject,
            TimetableSlot.start,
            TimetableSlot.end,
        )
        .join_from(
            LessonCancellation, TimetableSlot, TimetableSlot.id == LessonCancellation.slot_id
        )
        .join(ClassGroup, ClassGroup.id == TimetableSlot.class_id)
        .where(*conditions)
    )
    order_by = (LessonCancellation.date, TimetableSlot.start, LessonCancellation.id)
    rows, next_cursor = fetch_page(statement, query, order_by, descending=True)
    reason = statement.subquery().c.reason
    lesson_count = func.count().label("lesson_count")
    counts = db.session.execute(
        select(reason, lesson_count).group_by(reason).order_by(lesson_count.desc(), reason)
    )
    return CancelledLessonPage(
        items=[CancelledLessonResponse.model_validate(row) for row in rows],
        next_cursor=next_cursor,
        reason_counts=[CancellationCountResponse.model_validate(row) for row in counts],
    )


def fetch_cancellations(*conditions: ColumnElement[bool]) -> list[LessonCancellationResponse]:
    """conditions can name LessonCancellation and its TimetableSlot."""
    statement = select(LessonCancellation).join(
        TimetableSlot, TimetableSlot.id == LessonCancellation.slot_id
    )
    cancellations = db.session.scalars(statement.where(*conditions))
    return [LessonCancellationResponse.model_validate(item) for item in cancellations]
