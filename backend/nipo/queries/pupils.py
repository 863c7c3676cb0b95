"""Pupils, with the fields that the caller's roles may see."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, case, exists, select, true

from nipo.database.scopes import caller_child
from nipo.database.session import db
from nipo.errors import ForbiddenError
from nipo.integrations.clock import get_today
from nipo.models import ClassGroup, Enrollment, Pupil, School
from nipo.queries.caller import Caller
from nipo.queries.enrollments import IS_LATEST_ENROLLMENT
from nipo.queries.entities import get_entity
from nipo.queries.pagination import fetch_page
from nipo.queries.staff_scope import is_pupil_in_staff_scope
from nipo.rules.ages import calculate_age
from nipo.rules.enums import ExitReason, RiskLevel, Role
from nipo.rules.names import build_sort_key
from nipo.rules.outcomes import CHRONIC_ABSENCE_MAX_RATE_PCT
from nipo.schemas.pupils import PupilFilter, PupilPage, PupilQuery, PupilResponse

IS_AT_RISK = and_(~Pupil.withdrawn, Pupil.risk != RiskLevel.NONE)
IS_CHRONICALLY_ABSENT = and_(
    ~Pupil.withdrawn, Pupil.attendance_rate <= CHRONIC_ABSENCE_MAX_RATE_PCT
)

_FILTER_CONDITIONS: dict[PupilFilter, ColumnElement[bool]] = {
    PupilFilter.ALL: true(),
    PupilFilter.ENROLLED: ~Pupil.withdrawn,
    PupilFilter.AT_RISK: IS_AT_RISK,
    PupilFilter.CHRONICALLY_ABSENT: IS_CHRONICALLY_ABSENT,
    PupilFilter.WITHDRAWN: Pupil.withdrawn.is_(True),
    PupilFilter.DROPOUTS: and_(
        Enrollment.exit_reason == ExitReason.DROPOUT,
        exists().where(School.id == Pupil.school_id, School.term_start <= Enrollment.end_date),
    ),
}

_SELECT_COMMON_FIELDS = (
    select(
        Pupil.id,
        Pupil.school_id,
        Pupil.class_id,
        ClassGroup.name.label("class_name"),
        Pupil.first_name,
        Pupil.last_name,
        Pupil.gender,
        Pupil.attendance_rate,
        Pupil.withdrawn,
        Enrollment.start_date.label("enrollment_start_date"),
        Enrollment.end_date.label("withdrawal_date"),
        Enrollment.exit_reason.label("withdrawal_reason"),
    )
    .select_from(Pupil)
    .join(Enrollment, IS_LATEST_ENROLLMENT)
    .join(ClassGroup, ClassGroup.id == Pupil.class_id)
)


def get_pupil(caller: Caller, pupil_id: UUID) -> PupilResponse:
    row = db.session.execute(_select_pupils(caller).where(Pupil.id == pupil_id)).one_or_none()
    if row is None:
        raise ForbiddenError(f"pupil id={pupil_id} is missing or not accessible")
    return _build_responses(caller, [row])[0]


def list_pupils(caller: Caller, query: PupilQuery) -> PupilPage:
    search_words = build_sort_key(query.search).split()
    statement = _select_pupils(caller).where(
        _FILTER_CONDITIONS[query.filter],
        *(Pupil.sort_key.contains(word, autoescape=True) for word in search_words),
    )
    if query.class_id:
        get_entity(ClassGroup, query.class_id, school_id=query.school_id)
        statement = statement.where(Pupil.class_id == query.class_id)
    else:
        statement = statement.where(
            caller.build_school_filter(Pupil.school_id, query.school_id, *Role)
        )
    if query.gender:
        statement = statement.where(Pupil.gender == query.gender)
    if query.filter is PupilFilter.AT_RISK:
        # The filter would otherwise reveal a child's risk level to their parent.
        statement = statement.where(is_pupil_in_staff_scope(caller))

    rows, next_cursor = fetch_page(statement, query, [Pupil.sort_key, Pupil.id])
    return PupilPage(items=_build_responses(caller, rows), next_cursor=next_cursor)


def _has_school_role(caller: Caller, *roles: Role) -> ColumnElement[bool]:
    return Pupil.school_id.in_(
        [member.school_id for member in caller.members if member.role in roles]
    )


def _select_pupils(caller: Caller) -> Select[*tuple[object, ...]]:
    is_own_child = Pupil.id.in_(select(caller_child.c.id))
    is_personal_data_visible = _has_school_role(caller, Role.ADMIN) | is_own_child
    return _SELECT_COMMON_FIELDS.add_columns(
        case((is_pupil_in_staff_scope(caller), Pupil.risk)).label("risk"),
        case((is_personal_data_visible, Pupil.birth_date)).label("birth_date"),
        case((is_personal_data_visible, Pupil.parent_phone)).label("parent_phone"),
    )


def _build_responses(
    caller: Caller, rows: Sequence[Row[*tuple[object, ...]]]
) -> list[PupilResponse]:
    today_by_school_id = {
        member.school_id: get_today(member.school.timezone) for member in caller.members
    }
    return [
        PupilResponse(
            **row._asdict(),
            age=row.birth_date and calculate_age(row.birth_date, today_by_school_id[row.school_id]),
        )
        for row in rows
    ]
