"""Pupils, with the fields that the caller's roles may see."""

import re
from collections.abc import Sequence
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, bindparam, case, exists, func, select, true

from nipo.access.caller import Caller
from nipo.access.entities import require_entity
from nipo.access.scopes import IS_PUPIL_IN_ADMIN_OR_PARENT_SCOPE, IS_PUPIL_IN_STAFF_SCOPE
from nipo.database.pagination import PagedSelect
from nipo.database.parameters import SCHOOL_IDS
from nipo.database.session import execute_core
from nipo.errors import InaccessibleIdError
from nipo.features.pupils.enrollments.queries import IS_LATEST_ENROLLMENT
from nipo.features.pupils.schemas import PupilFilter, PupilPage, PupilQuery, PupilResponse
from nipo.integrations.clock import get_today
from nipo.models import ClassGroup, Enrollment, Pupil, School
from nipo.rules.ages import calculate_age
from nipo.rules.enums import ExitReason, Gender, RiskLevel, Role
from nipo.rules.names import build_sort_key
from nipo.rules.outcomes import CHRONIC_ABSENCE_MAX_RATE_PCT

IS_AT_RISK = and_(~Pupil.withdrawn, Pupil.risk != RiskLevel.NONE)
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
    # Without the scope, the filter would reveal a child's risk level to their parent.
    PupilFilter.AT_RISK: and_(IS_AT_RISK, IS_PUPIL_IN_STAFF_SCOPE),
    PupilFilter.CHRONICALLY_ABSENT: IS_CHRONICALLY_ABSENT,
    PupilFilter.WITHDRAWN: Pupil.withdrawn.is_(True),
    PupilFilter.DROPOUTS: and_(
        Enrollment.exit_reason == ExitReason.DROPOUT,
        exists().where(School.id == Pupil.school_id, School.term_start <= Enrollment.end_date),
    ),
}

_LIKE_SPECIAL_CHARACTER = re.compile(r"[/%_]")

_SELECT_PUPILS: Select[*tuple[object, ...]] = (
    select(
        Pupil.id,
        Pupil.school_id,
        Pupil.class_id,
        ClassGroup.name.label("class_name"),
        Pupil.first_name,
        Pupil.last_name,
        Pupil.gender,
        Pupil.attendance_rate.label("attendance_rate"),
        Pupil.withdrawn,
        Enrollment.start_date.label("enrollment_start_date"),
        Enrollment.end_date.label("withdrawal_date"),
        Enrollment.exit_reason.label("withdrawal_reason"),
        case((IS_PUPIL_IN_STAFF_SCOPE, Pupil.risk)).label("risk"),
        case((IS_PUPIL_IN_ADMIN_OR_PARENT_SCOPE, Pupil.birth_date)).label("birth_date"),
        case((IS_PUPIL_IN_ADMIN_OR_PARENT_SCOPE, Pupil.parent_phone)).label("parent_phone"),
    )
    .select_from(Pupil)
    .join(Enrollment, IS_LATEST_ENROLLMENT)
    .join(ClassGroup, ClassGroup.id == Pupil.class_id)
)
_SELECT_PUPIL = _SELECT_PUPILS.where(Pupil.id == bindparam("pupil_id"))


def get_pupil(caller: Caller, pupil_id: UUID) -> PupilResponse:
    row = execute_core(_SELECT_PUPIL, {"pupil_id": pupil_id}).one_or_none()
    if row is None:
        raise InaccessibleIdError(Pupil.__tablename__, pupil_id)
    return _build_responses(caller, [row])[0]


def list_pupils(caller: Caller, query: PupilQuery) -> PupilPage:
    search_words = _LIKE_SPECIAL_CHARACTER.sub(r"/\g<0>", build_sort_key(query.search)).split()
    parameters: dict[str, object] = {
        f"word_{index}": word for index, word in enumerate(search_words)
    }
    if query.class_id:
        require_entity(ClassGroup, query.class_id, school_id=query.school_id)
        parameters["class_id"] = query.class_id
    else:
        schools = caller.require_schools(query.school_id, *Role)
        parameters["school_ids"] = [school.id for school in schools]

    statement = _build_list_statement(
        query.filter, query.gender, len(search_words), has_class=query.class_id is not None
    )
    rows, next_cursor = statement.fetch_page(query, parameters)
    return PupilPage(items=_build_responses(caller, rows), next_cursor=next_cursor)


@lru_cache
def _build_list_statement(
    pupil_filter: PupilFilter, gender: Gender | None, word_count: int, *, has_class: bool
) -> PagedSelect[*tuple[object, ...]]:
    statement = _SELECT_PUPILS.where(
        Pupil.class_id == bindparam("class_id") if has_class else Pupil.school_id.in_(SCHOOL_IDS),
        _FILTER_CONDITIONS[pupil_filter],
        *(
            Pupil.sort_key.contains(bindparam(f"word_{index}"), escape="/")
            for index in range(word_count)
        ),
    )
    if gender:
        statement = statement.where(Pupil.gender == gender)
    return PagedSelect(statement, [Pupil.sort_key, Pupil.id])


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
