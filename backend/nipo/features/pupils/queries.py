"""Pupils, with the fields that the caller's permissions cover."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, case, exists, func, select, true

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import build_pupil_scope
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.errors import InaccessibleIdError
from nipo.features.pupils.enrollments.queries import IS_LATEST_ENROLLMENT
from nipo.features.pupils.schemas import PupilFilter, PupilPage, PupilQuery, PupilResponse
from nipo.integrations.clock import get_today
from nipo.models import ClassGroup, Enrollment, Pupil, School
from nipo.rules.ages import calculate_age
from nipo.rules.enums import ExitReason, Gender
from nipo.rules.names import build_sort_key
from nipo.rules.outcomes import CHRONIC_ABSENCE_MAX_RATE_PCT

IS_AT_RISK = and_(~Pupil.withdrawn, Pupil.has_unresolved_alert)
IS_CHRONICALLY_ABSENT = and_(
    ~Pupil.withdrawn, Pupil.attendance_rate <= CHRONIC_ABSENCE_MAX_RATE_PCT
)
PUPIL_COUNTS_BY_GENDER = (
    func.count().filter(Pupil.gender == Gender.FEMALE),
    func.count().filter(Pupil.gender == Gender.MALE),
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


def get_pupil(caller: Caller, pupil_id: UUID) -> PupilResponse:
    row = db.session.execute(_select_pupils(caller).where(Pupil.id == pupil_id)).one_or_none()
    if row is None:
        raise InaccessibleIdError(Pupil.__tablename__, pupil_id)
    return _build_responses(caller, [row])[0]


def list_pupils(caller: Caller, query: PupilQuery) -> PupilPage:
    conditions = [_FILTER_CONDITIONS[query.filter]]
    if query.class_id:
        get_entity(ClassGroup, query.class_id, school_id=query.school_id)
        conditions.append(Pupil.class_id == query.class_id)
    else:
        conditions.append(
            caller.build_school_filter(Pupil.school_id, query.school_id, Permission.READ_PUPILS)
        )
    if query.filter is PupilFilter.AT_RISK:
        # The filter would otherwise reveal a child's risk level to their parent.
        conditions.append(build_pupil_scope(caller, Permission.READ_PUPIL_RISK))
    if query.gender:
        conditions.append(Pupil.gender == query.gender)
    if words := build_sort_key(query.search).split():
        has_name = and_(*(Pupil.sort_key.contains(word, autoescape=True) for word in words))
        has_number = Pupil.registration_number.contains(query.search.upper(), autoescape=True)
        conditions.append(has_name | has_number)

    statement = _select_pupils(caller).where(*conditions)
    rows, next_cursor = fetch_page(statement, query, [Pupil.sort_key, Pupil.id])
    return PupilPage(items=_build_responses(caller, rows), next_cursor=next_cursor)


def _select_pupils(caller: Caller) -> Select[*tuple[object, ...]]:
    can_read_risk = build_pupil_scope(caller, Permission.READ_PUPIL_RISK)
    can_read_details = build_pupil_scope(caller, Permission.READ_PUPIL_DETAILS)
    can_read_phone = can_read_details | build_pupil_scope(caller, Permission.READ_PARENT_CONTACTS)
    return (
        select(
            Pupil.id,
            Pupil.school_id,
            Pupil.class_id,
            ClassGroup.name.label("class_name"),
            Pupil.first_name,
            Pupil.last_name,
            Pupil.gender,
            Pupil.registration_number,
            Pupil.attendance_rate.label("attendance_rate"),
            Pupil.withdrawn,
            Enrollment.start_date.label("enrollment_start_date"),
            Enrollment.end_date.label("withdrawal_date"),
            Enrollment.exit_reason.label("withdrawal_reason"),
            Enrollment.expected_return_date,
            can_read_risk.label("can_read_risk"),
            case((can_read_risk, Pupil.risk)).label("risk"),
            case((can_read_details, Pupil.birth_date)).label("birth_date"),
            and_(can_read_details, Pupil.is_birth_date_approximate).label(
                "is_birth_date_approximate"
            ),
            case((can_read_phone, Pupil.parent_phone)).label("parent_phone"),
        )
        .select_from(Pupil)
        .join(Enrollment, IS_LATEST_ENROLLMENT)
        .join(ClassGroup, ClassGroup.id == Pupil.class_id)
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
