from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, func, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import OWN_CLASS_IDS
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.aggregates.queries import sum_class_days
from nipo.features.aggregates.rules import GenderCounts
from nipo.features.members.supervisors.queries import fetch_supervisors
from nipo.features.pupils.classes.schemas import (
    ClassGroupPage,
    ClassGroupQuery,
    ClassGroupResponse,
    ClassSummaryPage,
    ClassSummaryResponse,
)
from nipo.features.pupils.queries import IS_AT_RISK
from nipo.models import ClassDay, ClassGroup, Enrollment, Pupil

_SELECT_CLASSES = select(
    ClassGroup.id,
    ClassGroup.school_id,
    ClassGroup.name,
    ClassGroup.level,
    ClassGroup.year,
    ClassGroup.archived,
    ClassGroup.id.in_(OWN_CLASS_IDS).label("is_own_class"),
)


def list_classes(caller: Caller, query: ClassGroupQuery) -> ClassGroupPage:
    statement = _SELECT_CLASSES.where(
        caller.build_school_filter(ClassGroup.school_id, query.school_id, Permission.READ_SCHOOL)
    )
    if query.archived is not None:
        statement = statement.where(ClassGroup.archived == query.archived)

    rows, next_cursor = fetch_page(statement, query, [ClassGroup.sort_key, ClassGroup.id])
    items = [ClassGroupResponse.model_validate(row) for row in rows]
    return ClassGroupPage(items=items, next_cursor=next_cursor)


def list_class_summaries(caller: Caller, query: ClassGroupQuery) -> ClassSummaryPage:
    page = list_classes(caller, query)
    items = _summarize_classes(caller, page.items)
    return ClassSummaryPage(items=items, next_cursor=page.next_cursor)


def get_class_summary(caller: Caller, class_id: UUID) -> ClassSummaryResponse:
    get_entity(ClassGroup, class_id)
    row = db.session.execute(_SELECT_CLASSES.where(ClassGroup.id == class_id)).one()
    [summary] = _summarize_classes(caller, [ClassGroupResponse.model_validate(row)])
    return summary


def _summarize_classes(
    caller: Caller, classes: Sequence[ClassGroupResponse]
) -> list[ClassSummaryResponse]:
    visible_classes = [
        class_group
        for class_group in classes
        if class_group.is_own_class
        or caller.has_school_permission(class_group.school_id, Permission.READ_CLASS_REPORTS)
    ]
    visible_class_ids = {class_group.id for class_group in visible_classes}
    schools = {
        caller.require_member(item.school_id, Permission.READ_SCHOOL).school
        for item in visible_classes
    }
    pupil_counts = _count_pupils(visible_class_ids)
    former_pupil_counts = _count_former_pupils(
        {item.id for item in visible_classes if item.archived}
    )
    term_counts = sum_class_days(
        ClassDay.class_id,
        [
            and_(
                ClassDay.class_id.in_(visible_class_ids),
                ClassDay.school_id == school.id,
                ClassDay.date.between(school.term_start, school.term_end),
            )
            for school in schools
        ],
    )
    supervisors = fetch_supervisors([class_group.id for class_group in classes])

    summaries = []
    for class_group in classes:
        pupil_count, at_risk_count = pupil_counts.get(class_group.id, (None, None))
        rate = term_counts.get(class_group.id, GenderCounts()).attendance_rate
        summaries.append(
            ClassSummaryResponse(
                **class_group.model_dump(),
                supervisors=supervisors[class_group.id],
                pupil_count=former_pupil_counts.get(class_group.id, pupil_count),
                at_risk_count=at_risk_count,
                attendance_rate=rate,
            )
        )
    return summaries


def _count_pupils(class_ids: set[UUID]) -> dict[UUID, tuple[int, int]]:
    """Return the enrolled and at-risk pupil counts of every class in class_ids."""
    rows = db.session.execute(
        select(Pupil.class_id, func.count(), func.count().filter(IS_AT_RISK))
        .where(Pupil.class_id.in_(class_ids), ~Pupil.withdrawn)
        .group_by(Pupil.class_id)
    )
    counts = {class_id: (pupil_count, risk_count) for class_id, pupil_count, risk_count in rows}
    return dict.fromkeys(class_ids, (0, 0)) | counts


def _count_former_pupils(class_ids: set[UUID]) -> dict[UUID, int]:
    statement = (
        select(Enrollment.class_id, func.count(Enrollment.pupil_id.distinct()))
        .where(Enrollment.class_id.in_(class_ids))
        .group_by(Enrollment.class_id)
    )
    return dict(db.session.execute(statement).all())
