from uuid import UUID

from sqlalchemy import delete, select

from nipo.access.authorization import authorize_write, lock_school_for_caller
from nipo.access.caller import Caller
from nipo.access.entities import require_unused_id
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.purging import purge_after_commit
from nipo.database.session import db, insert_entity
from nipo.errors import ForbiddenError, InvalidInputError
from nipo.features.aggregates.pupil_counts.services import (
    has_stale_counts,
    refresh_period_counts,
    refresh_school_counts,
)
from nipo.features.members.erasure.services import delete_user_without_members
from nipo.features.schools.calendar.schemas import CalendarPeriodUpdate
from nipo.features.schools.calendar.services import update_period
from nipo.features.schools.rules import COUNTRY_TIMEZONES, get_default_language
from nipo.features.schools.schemas import SchoolCreate, SchoolUpdate
from nipo.features.timetable.registers.schemas import RollModeUpdate
from nipo.features.timetable.registers.services import change_roll_mode
from nipo.integrations.clock import get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Base, Member, School, Term, User
from nipo.rules.enums import Language, Role
from nipo.rules.phones import validate_optional_phone
from nipo.settings import get_settings

_FIRST_TERM_NAMES = {Language.ENGLISH: "Term 1", Language.FRENCH: "Trimestre 1"}


# No school has this id. Its lock lets only one of two concurrent users create the first school.
_SCHOOL_CREATION_LOCK_ID = UUID(int=0)


@bypass_row_policies()
def can_create_school(user: User) -> bool:
    if get_settings().allow_public_school_creation or user.is_allowed_school_creator:
        return True
    return db.session.scalar(select(School.id).limit(1)) is None


@bypass_row_policies()
def create_school(caller: Caller, payload: SchoolCreate) -> School:
    lock_school_for_caller(caller, _SCHOOL_CREATION_LOCK_ID)
    if admin := caller.find_member(payload.id, Permission.MANAGE_SCHOOL):
        return admin.school
    if not can_create_school(db.session.get_one(User, caller.user.id)):
        message = f"user_id={caller.user.id} needs `flask schools allow-creator` for another school"
        raise ForbiddenError(message, code="school_creation_disabled")
    require_unused_id(School, payload.id)
    if payload.term_end < payload.term_start:
        message = f"term_end={payload.term_end} is before term_start={payload.term_start}"
        raise InvalidInputError("period_dates_invalid", message, field="term_end")

    timezone = payload.timezone or COUNTRY_TIMEZONES[payload.country][0]
    language = payload.language or get_default_language(payload.country, caller.language)
    school = insert_entity(
        School(
            **payload.model_dump(exclude={"display_name", "phone", "timezone", "language"}),
            phone=validate_optional_phone(payload.phone, payload.country, field="phone"),
            timezone=timezone,
            language=language,
            counts_as_of_date=get_today(timezone),
        )
    )
    insert_entity(
        Term(
            school_id=school.id,
            name=_FIRST_TERM_NAMES[language],
            start_date=payload.term_start,
            end_date=payload.term_end,
        )
    )
    insert_entity(
        Member(
            school_id=school.id,
            user_id=caller.user.id,
            role=Role.ADMIN,
            display_name=payload.display_name,
        )
    )
    return school


def update_school(caller: Caller, school_id: UUID, payload: SchoolUpdate) -> School:
    authorize_write(caller, school_id, Permission.MANAGE_SCHOOL)
    school = db.session.get_one(School, school_id)
    previous_window_days = school.alert_window_days
    if payload.country and payload.country != school.country:
        school.timezone = COUNTRY_TIMEZONES[payload.country][0]
    if payload.get_changes().keys() & RollModeUpdate.model_fields:
        change_roll_mode(school, payload)
    payload.apply_changes(
        school, exclude={"phone", "term_start", "term_end", *RollModeUpdate.model_fields}
    )
    if "phone" in payload.model_fields_set:
        school.phone = validate_optional_phone(payload.phone, school.country, field="phone")
    if has_stale_counts(school):
        refresh_school_counts(school)
    elif school.alert_window_days != previous_window_days:
        refresh_period_counts(school)
    if payload.term_start or payload.term_end:
        _update_current_term(caller, school, payload)
    publish_change(school_id, Topic.SCHOOL, Permission.READ_SCHOOL)
    return school


def _update_current_term(caller: Caller, school: School, payload: SchoolUpdate) -> None:
    statement = select(Term.id).filter_by(school_id=school.id, start_date=school.term_start)
    changes = CalendarPeriodUpdate(start_date=payload.term_start, end_date=payload.term_end)
    update_period(caller, Term, db.session.scalars(statement).one(), changes)


@bypass_row_policies()
def erase_school(school: School) -> None:
    """Delete each row of the school, and each account that is a member of no other school."""
    user_ids = db.session.scalars(select(Member.user_id).filter_by(school_id=school.id)).all()
    publish_change(school.id, Topic.MEMBERS, Permission.READ_SCHOOL)
    for table in reversed(Base.metadata.sorted_tables):
        if "school_id" in table.columns:
            db.session.execute(delete(table).filter_by(school_id=school.id))
    db.session.delete(school)
    for user_id in filter(None, user_ids):
        delete_user_without_members(user_id)
    purge_after_commit()
