"""Class rosters, from which the app lists the pupils of any roll while offline."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from hashlib import blake2b
from itertools import groupby
from operator import itemgetter
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Date, String, and_, bindparam, cast, or_, select

from nipo.access.caller import Caller
from nipo.access.entities import require_entity
from nipo.access.scopes import OWN_CLASS_IDS
from nipo.database.access import bypass_row_policies
from nipo.database.parameters import CLASS_IDS
from nipo.database.scopes import caller_substitution
from nipo.database.session import execute_core
from nipo.errors import ForbiddenError
from nipo.features.rolls.rosters.schemas import (
    ClassRosterResponse,
    RosterVersionPage,
    RosterVersionQuery,
    RosterVersionResponse,
)
from nipo.features.rolls.rules import get_teacher_roll_range
from nipo.integrations.clock import get_today
from nipo.models import ClassGroup, Enrollment, Excuse, Member, Pupil, TimetableSlot
from nipo.rules.enums import ExcuseState, Role

_SELECT_CLASS_IDS = select(ClassGroup.id).where(ClassGroup.school_id == bindparam("school_id"))
# A substitute can be offline on the day, so their phone stores the roster beforehand.
_SELECT_UPCOMING_CLASS_IDS = (
    select(TimetableSlot.class_id)
    .join(caller_substitution, caller_substitution.c.slot_id == TimetableSlot.id)
    .where(caller_substitution.c.date > bindparam("today", type_=Date))
)
_SELECT_ROLL_CLASS_IDS = {
    Role.ADMIN: _SELECT_CLASS_IDS.where(~ClassGroup.archived),
    Role.TEACHER: _SELECT_CLASS_IDS.where(
        ClassGroup.id.in_(_SELECT_UPCOMING_CLASS_IDS.union_all(OWN_CLASS_IDS))
    ),
}

_IS_LISTED_ENROLLMENT = and_(
    Enrollment.class_id.in_(CLASS_IDS),
    or_(Enrollment.end_date.is_(None), Enrollment.end_date > bindparam("enrolled_since")),
)
# The ids are text because parsing those of a whole school would take longer than the query.
_SELECT_ENROLLMENTS = (
    select(
        cast(Enrollment.class_id, String).label("class_id"),
        cast(Enrollment.pupil_id, String).label("pupil_id"),
        Enrollment.start_date,
        Enrollment.end_date,
        Pupil.first_name,
        Pupil.last_name,
        Pupil.gender,
    )
    .join(Pupil, Pupil.id == Enrollment.pupil_id)
    .where(_IS_LISTED_ENROLLMENT)
    .order_by(Enrollment.class_id, Pupil.sort_key, Pupil.id, Enrollment.id)
)
_SELECT_EXCUSES = (
    select(Enrollment.class_id, Excuse.pupil_id, Excuse.start_date, Excuse.end_date, Excuse.slot_id)
    .join(Excuse, Excuse.pupil_id == Enrollment.pupil_id)
    .where(
        _IS_LISTED_ENROLLMENT,
        Excuse.state == ExcuseState.ACCEPTED,
        Excuse.end_date >= bindparam("earliest_date"),
    )
    .order_by(Excuse.id)
)


@dataclass
class Roster:
    class_id: UUID
    enrollments: list[Sequence[object]] = field(default_factory=list)
    excuses: list[Sequence[object]] = field(default_factory=list)

    @property
    def version(self) -> str:
        content = to_json([tuple(row) for row in self.enrollments + self.excuses])
        return blake2b(content, digest_size=8).hexdigest()


def require_roll_member(caller: Caller, class_id: UUID) -> Member:
    """Return the caller's member who is an admin of the class's school, or one of its teachers."""
    member = caller.require_role(require_entity(ClassGroup, class_id), Role.ADMIN, Role.TEACHER)
    if member.role == Role.TEACHER and class_id not in _list_roll_class_ids(member):
        raise ForbiddenError(f"class_id={class_id} is not one of the teacher's classes")
    return member


def get_class_roster(caller: Caller, class_id: UUID) -> ClassRosterResponse:
    member = require_roll_member(caller, class_id)
    [roster] = load_rosters(member, [class_id])
    return ClassRosterResponse.model_validate(roster)


def list_roster_versions(caller: Caller, query: RosterVersionQuery) -> RosterVersionPage:
    member = caller.require_role(query.school_id, Role.ADMIN, Role.TEACHER)
    class_ids = _list_roll_class_ids(member)
    items = map(RosterVersionResponse.model_validate, load_rosters(member, class_ids))
    return RosterVersionPage(items=list(items), next_cursor=None)


def _list_roll_class_ids(member: Member) -> Sequence[UUID]:
    parameters = {"school_id": member.school_id, "today": member.school.figures_date}
    return execute_core(_SELECT_ROLL_CLASS_IDS[member.role], parameters).scalars().all()


# A teacher's policies hide excuses, and a moved pupil who is still on last week's rolls.
@bypass_row_policies()
def load_rosters(member: Member, class_ids: Sequence[UUID]) -> list[Roster]:
    earliest_date = get_teacher_roll_range(get_today(member.school.timezone)).start_date
    parameters = {
        "class_ids": class_ids,
        "earliest_date": earliest_date,
        "enrolled_since": earliest_date if member.role == Role.TEACHER else date.min,
    }
    rosters = {class_id: Roster(class_id) for class_id in class_ids}
    enrollments = execute_core(_SELECT_ENROLLMENTS, parameters).all()
    for class_id, class_enrollments in groupby(enrollments, key=itemgetter(0)):
        rosters[UUID(class_id)].enrollments.extend(class_enrollments)
    for excuse in execute_core(_SELECT_EXCUSES, parameters):
        rosters[excuse.class_id].excuses.append(excuse)
    return list(rosters.values())
