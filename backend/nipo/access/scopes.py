"""Conditions that hold when a particular role of the caller covers a row.

A row policy admits a row through any of the caller's roles: a teacher who is also a parent reads
their pupils and their children. A field or a figure of one role needs one of these as well.
"""

from sqlalchemy import or_, select

from nipo.database.scopes import caller_child, caller_class, caller_pupil, select_caller_school_ids
from nipo.models import Alert, ClassGroup, Pupil
from nipo.rules.enums import SUPERVISOR_ROLES, Role

OWN_CLASS_IDS = select(caller_class.c.id)
OWN_CHILD_IDS = select(caller_child.c.id)
_SUPERVISED_SCHOOL_IDS = select_caller_school_ids(*SUPERVISOR_ROLES)

IS_CLASS_IN_STAFF_SCOPE = or_(
    ClassGroup.school_id.in_(_SUPERVISED_SCHOOL_IDS), ClassGroup.id.in_(OWN_CLASS_IDS)
)
IS_PUPIL_IN_STAFF_SCOPE = or_(
    Pupil.school_id.in_(_SUPERVISED_SCHOOL_IDS), Pupil.class_id.in_(OWN_CLASS_IDS)
)
IS_ALERT_IN_STAFF_SCOPE = or_(
    Alert.school_id.in_(_SUPERVISED_SCHOOL_IDS), Alert.pupil_id.in_(select(caller_pupil.c.id))
)
IS_PUPIL_IN_ADMIN_OR_PARENT_SCOPE = or_(
    Pupil.school_id.in_(select_caller_school_ids(Role.ADMIN)), Pupil.id.in_(OWN_CHILD_IDS)
)
