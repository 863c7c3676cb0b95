from uuid import UUID

from sqlalchemy import and_, exists, func, select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.session import db
from nipo.features.imports.undo.schemas import UndoableImportPage, UndoableImportResponse
from nipo.models import AttendanceDay, Case, Conversation, Excuse, Pupil, PupilNote

_LISTED_IMPORT_COUNT = 5

HAS_NO_HISTORY = and_(
    ~exists().where(AttendanceDay.pupil_id == Pupil.id),
    ~exists().where(Excuse.pupil_id == Pupil.id),
    ~exists().where(PupilNote.pupil_id == Pupil.id),
    ~exists().where(Case.pupil_id == Pupil.id),
    ~exists().where(Conversation.pupil_id == Pupil.id),
)


def list_undoable_imports(caller: Caller, school_id: UUID) -> UndoableImportPage:
    caller.require_member(school_id, Permission.MANAGE_PUPILS)
    imported_at = func.max(Pupil.imported_at).label("imported_at")
    deletable_count = func.count().filter(HAS_NO_HISTORY).label("deletable_count")
    rows = db.session.execute(
        select(
            Pupil.import_id.label("id"),
            imported_at,
            func.count().label("pupil_count"),
            deletable_count,
        )
        .where(Pupil.school_id == school_id, Pupil.import_id.is_not(None))
        .group_by(Pupil.import_id)
        .order_by(imported_at.desc(), Pupil.import_id)
        .limit(_LISTED_IMPORT_COUNT)
    )
    items = [UndoableImportResponse.model_validate(row) for row in rows if row.deletable_count]
    return UndoableImportPage(items=items, next_cursor=None)
