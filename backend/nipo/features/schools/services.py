from uuid import UUID

from sqlalchemy import select

from nipo.access.authorization import authorize_write, lock_school_for_caller
from nipo.access.caller import Caller
from nipo.database.access import bypass_row_policies
from nipo.database.session import db, insert_entity
from nipo.errors import ForbiddenError, InvalidInputError
from nipo.features.aggregates.pupil_counts.services import (
    has_stale_figures,
    refresh_school_figures,
    refresh_window_figures,
)
from nipo.features.schools.calendar.schemas import CalendarPeriodUpdate
from nipo.features.schools.calendar.services import update_period
from nipo.features.schools.rules import COUNTRY_TIMEZONES, select_default_language
from nipo.features.schools.schemas import SchoolCreate, SchoolUpdate
from nipo.integrations.clock import get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Member, School, Term, User
from nipo.rules.enums import Language, Role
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
def create_school(caller: Caller, request: SchoolCreate) -> School:
    lock_school_for_caller(caller, _SCHOOL_CREATION_LOCK_ID)
    if not can_create_school(db.session.get_one(User, caller.user.id)):
        message = f"user_id={caller.user.id} needs `flask schools allow-creator` for another school"
        raise ForbiddenError(message, code="school_creation_disabled")
    if request.term_end < request.term_start:
        message = f"term_end={request.term_end} is before term_start={request.term_start}"
        raise InvalidInputError("period_dates_invalid", message, field="term_end")

    timezone = request.timezone or COUNTRY_TIMEZONES[request.country][0]
    language = request.language or select_default_language(request.country, caller.language)
    school = insert_entity(
        School(
            **request.model_dump(exclude={"display_name", "timezone", "language"}),
            timezone=timezone,
            language=language,
            figures_date=get_today(timezone),
        )
    )
    insert_entity(
        Term(
            school_id=school.id,
            name=_FIRST_TERM_NAMES[language],
            start_date=request.term_start,
            end_date=request.term_end,
        )
    )
    insert_entity(
        Member(
            school_id=school.id,
            user_id=caller.user.id,
            role=Role.ADMIN,
            display_name=request.display_name,
        )
    )
    return school


def update_school(caller: Caller, school_id: UUID, request: SchoolUpdate) -> School:
    authorize_write(caller, school_id, Role.ADMIN)
    school = db.session.get_one(School, school_id)
    previous_window_days = school.alert_window_days
    if request.country and request.country != school.country:
        school.timezone = COUNTRY_TIMEZONES[request.country][0]
    request.apply_changes(school, exclude={"term_start", "term_end"})
    if has_stale_figures(school):
        refresh_school_figures(school)
    elif school.alert_window_days != previous_window_days:
        refresh_window_figures(school, previous_window_days)
    if request.term_start or request.term_end:
        _update_current_term(caller, school, request)
    publish_change(school_id, Topic.SCHOOL, roles=list(Role))
    return school


def _update_current_term(caller: Caller, school: School, request: SchoolUpdate) -> None:
    statement = select(Term.id).filter_by(school_id=school.id, start_date=school.term_start)
    changes = CalendarPeriodUpdate(start_date=request.term_start, end_date=request.term_end)
    update_period(caller, Term, db.session.scalars(statement).one(), changes)
