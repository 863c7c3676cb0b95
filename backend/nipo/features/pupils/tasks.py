from sqlalchemy import select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.pupils.deletions.services import finish_pupil_deletion
from nipo.models import Pupil


def finish_pupil_deletions() -> None:
    """Finish each deletion whose request was interrupted."""
    statement = select(Pupil.school_id, Pupil.id).where(Pupil.is_deletion_pending)
    with bypass_row_policies():
        rows = db.session.execute(statement).all()
    for school_id, pupil_id in rows:
        finish_pupil_deletion(school_id, pupil_id)
