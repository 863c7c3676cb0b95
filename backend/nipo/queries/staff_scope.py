from sqlalchemy import or_, select

from nipo.database.scopes import caller_class
from nipo.models import Pupil
from nipo.queries.report_scope import SUPERVISED_SCHOOL_IDS

# False for a Pupil whom the caller sees only as a parent.
IS_PUPIL_IN_STAFF_SCOPE = or_(
    Pupil.school_id.in_(SUPERVISED_SCHOOL_IDS), Pupil.class_id.in_(select(caller_class.c.id))
)
