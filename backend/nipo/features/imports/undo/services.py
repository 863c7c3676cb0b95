from uuid import UUID

from sqlalchemy import delete, exists, select

from nipo.access.authorization import authorize_write
from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.session import db
from nipo.errors import InaccessibleIdError
from nipo.features.imports.undo.queries import HAS_NO_HISTORY
from nipo.features.imports.undo.schemas import ImportUndoResponse
from nipo.features.pupils.deletions.services import erase_pupils
from nipo.features.timetable.lessons.queries import IS_REGISTER
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import ClassGroup, Enrollment, Pupil, TimetableSlot


def undo_import(caller: Caller, school_id: UUID, import_id: UUID) -> ImportUndoResponse:
    """Delete the import's pupils who have no history, and its classes that are then unused."""
    authorize_write(caller, school_id, Permission.MANAGE_PUPILS)
    pupils = db.session.execute(
        select(Pupil.id, HAS_NO_HISTORY).where(
            Pupil.school_id == school_id, Pupil.import_id == import_id
        )
    ).all()
    if not pupils:
        raise InaccessibleIdError("import", import_id)
    pupil_ids = [pupil_id for pupil_id, is_deletable in pupils if is_deletable]
    erase_pupils(school_id, pupil_ids)
    db.session.execute(
        delete(ClassGroup).where(
            ClassGroup.school_id == school_id,
            ClassGroup.import_id == import_id,
            ~exists().where(Enrollment.class_id == ClassGroup.id),
            ~exists().where(TimetableSlot.class_id == ClassGroup.id, ~IS_REGISTER),
        )
    )
    publish_change(school_id, Topic.CLASSES)
    return ImportUndoResponse(deleted_count=len(pupil_ids), kept_count=len(pupils) - len(pupil_ids))
