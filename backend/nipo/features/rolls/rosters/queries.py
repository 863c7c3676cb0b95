"""Class rosters, from which the app lists the pupils of any roll while offline."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from hashlib import blake2b
from itertools import groupby
from operator import itemgetter
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ColumnElement, String, cast, exists, select, union_all

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission, Scope, find_scope
from nipo.access.scopes import OWN_CLASS_IDS
from nipo.database.access import bypass_row_policies
from nipo.database.scopes import caller_substitution
from nipo.database.session import db
from nipo.errors import ForbiddenError
from nipo.features.aggregates.recent_days.queries import HAS_RETURNED_SINCE_ABSENCE
from nipo.features.rolls.rosters.schemas import (
    ClassRosterResponse,
    RosterGroupResponse,
    RosterVersionPage,
    RosterVersionResponse,
)
from nipo.features.rolls.rules import get_teacher_roll_range
from nipo.features.timetable.groups.queries import fetch_overlapping_group_ids
from nipo.features.timetable.lessons.queries import build_enrolled_condition
from nipo.integrations.clock import get_today
from nipo.models import (
    ClassGroup,
    Enrollment,
    Excuse,
    Member,
    Pupil,
    PupilGroup,
    PupilGroupMember,
    TimetableSlot,
)
from nipo.rules.enums import ExcuseState
from nipo.rules.grouping import group_by_key
from nipo.schemas.base import SchoolQuery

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
        Pupil.registration_number,
    )
    .join(Pupil, Pupil.id == Enrollment.pupil_id)
    .order_by(Enrollment.class_id, Pupil.sort_key, Pupil.id, Enrollment.id)
)
_SELECT_EXCUSES = (
    select(Enrollment.class_id, Excuse.pupil_id, Excuse.start_date, Excuse.end_date, Excuse.slot_id)
    .join(Excuse, Excuse.pupil_id == Enrollment.pupil_id)
    .where(Excuse.state == ExcuseState.ACCEPTED)
    .order_by(Excuse.id)
)

_MIN_AWAY_DAY_COUNT = 5
_SELECT_AWAY_PUPILS = (
    select(Pupil.class_id, Pupil.id.label("pupil_id"), Pupil.last_attended_date)
    .where(Pupil.consecutive_absent_day_count >= _MIN_AWAY_DAY_COUNT, ~Pupil.withdrawn)
    .where(~HAS_RETURNED_SINCE_ABSENCE)
    .order_by(Pupil.id)
)


@dataclass
class Roster:
    class_id: UUID
    enrollments: list[Sequence[object]] = field(default_factory=list)
    excuses: list[Sequence[object]] = field(default_factory=list)
    away_pupils: list[Sequence[object]] = field(default_factory=list)
    groups: list[RosterGroupResponse] = field(default_factory=list)

    @property
    def version(self) -> str:
        rows = self.enrollments + self.excuses + self.away_pupils
        content = to_json([*map(tuple, rows), *self.groups])
        return blake2b(content, digest_size=8).hexdigest()


def require_roll_member(caller: Caller, class_id: UUID) -> Member:
    """Return the caller's member who is an admin of the class's school, or one of its teachers."""
    member = caller.require_member(get_entity(ClassGroup, class_id).school_id, Permission.TAKE_ROLL)
    if not _has_school_roll_scope(member) and class_id not in list_roll_class_ids(member):
        raise ForbiddenError(f"class_id={class_id} is not one of the teacher's classes")
    return member


def get_class_roster(caller: Caller, class_id: UUID) -> ClassRosterResponse:
    member = require_roll_member(caller, class_id)
    [roster] = load_rosters(member, [class_id])
    return ClassRosterResponse.model_validate(roster)


def list_roster_versions(caller: Caller, query: SchoolQuery) -> RosterVersionPage:
    member = caller.require_member(query.school_id, Permission.TAKE_ROLL)
    class_ids = list_roll_class_ids(member)
    items = map(RosterVersionResponse.model_validate, load_rosters(member, class_ids))
    return RosterVersionPage(items=list(items), next_cursor=None)


def _has_school_roll_scope(member: Member) -> bool:
    return find_scope(member.role, Permission.TAKE_ROLL) is Scope.SCHOOL


def get_earliest_roster_date(member: Member) -> date:
    """The member reads the name of no pupil who left a class before this date."""
    if _has_school_roll_scope(member):
        return date.min
    return get_teacher_roll_range(get_today(member.school.timezone)).start_date


def list_roll_class_ids(member: Member) -> Sequence[UUID]:
    statement = select(ClassGroup.id).filter_by(school_id=member.school_id).order_by(ClassGroup.id)
    if _has_school_roll_scope(member):
        return db.session.scalars(statement.where(~ClassGroup.archived)).all()
    # A substitute can be offline on the day, so their phone stores the roster beforehand.
    upcoming_class_ids = (
        select(TimetableSlot.class_id)
        .join(caller_substitution, caller_substitution.c.slot_id == TimetableSlot.id)
        .where(caller_substitution.c.date > member.school.counts_as_of_date)
    )
    class_ids = union_all(OWN_CLASS_IDS, upcoming_class_ids)
    return db.session.scalars(statement.where(ClassGroup.id.in_(class_ids))).all()


# A teacher's policies hide excuses, and a moved pupil who is still on last week's rolls.
@bypass_row_policies()
def load_rosters(member: Member, class_ids: Sequence[UUID]) -> list[Roster]:
    earliest_date = get_teacher_roll_range(get_today(member.school.timezone)).start_date
    is_listed = Enrollment.class_id.in_(class_ids) & build_enrolled_condition(
        get_earliest_roster_date(member), date.max
    )
    rosters = {class_id: Roster(class_id) for class_id in class_ids}
    enrollments = db.session.execute(_SELECT_ENROLLMENTS.where(is_listed)).all()
    for class_id, class_enrollments in groupby(enrollments, key=itemgetter(0)):
        rosters[UUID(class_id)].enrollments.extend(class_enrollments)
    for excuse in db.session.execute(
        _SELECT_EXCUSES.where(is_listed, Excuse.end_date >= earliest_date)
    ):
        rosters[excuse.class_id].excuses.append(excuse)
    for pupil in db.session.execute(_SELECT_AWAY_PUPILS.where(Pupil.class_id.in_(class_ids))):
        rosters[pupil.class_id].away_pupils.append(pupil)
    for class_id, group in _fetch_groups(class_ids, is_listed):
        rosters[class_id].groups.append(group)
    return list(rosters.values())


def _fetch_groups(
    class_ids: Sequence[UUID], is_listed: ColumnElement[bool]
) -> list[tuple[UUID, RosterGroupResponse]]:
    """Return each group after its class_id. is_listed matches the rosters' enrollments."""
    groups = db.session.scalars(
        select(PupilGroup).where(PupilGroup.class_id.in_(class_ids)).order_by(PupilGroup.id)
    ).all()
    if not groups:
        return []
    group_ids = [group.id for group in groups]
    overlapping_group_ids = fetch_overlapping_group_ids(group_ids)
    rows = db.session.execute(
        select(PupilGroupMember.group_id, PupilGroupMember.pupil_id)
        .add_columns(PupilGroupMember.start_date, PupilGroupMember.end_date)
        .where(
            PupilGroupMember.group_id.in_(group_ids),
            exists().where(Enrollment.pupil_id == PupilGroupMember.pupil_id, is_listed),
        )
        .order_by(PupilGroupMember.id)
    )
    members = group_by_key((row.group_id, row) for row in rows)
    return [
        (
            group.class_id,
            RosterGroupResponse.from_entity(
                group,
                overlapping_group_ids=overlapping_group_ids[group.id],
                members=members[group.id],
            ),
        )
        for group in groups
    ]
