"""A school's set-up progress, and the counts of requests that await an admin's decision."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, exists, func, or_, select

from nipo.database.parameters import SCHOOL_IDS
from nipo.database.session import execute_core
from nipo.features.reports.dashboard.schemas import PendingDecisionsResponse, SetupProgressResponse
from nipo.models import (
    ClassGroup,
    DeletionRequest,
    Excuse,
    Invite,
    Member,
    Pupil,
    Roll,
    RollSubmission,
    SchoolEntity,
    TimetableSlot,
)
from nipo.rules.enums import DeletionRequestState, ExcuseState, Role, SubmissionOutcome


def _count_rows(model: type[SchoolEntity], condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(model.school_id.in_(SCHOOL_IDS), condition).scalar_subquery()


_SELECT_PENDING_DECISIONS = select(
    _count_rows(RollSubmission, RollSubmission.outcome == SubmissionOutcome.PENDING_APPROVAL),
    _count_rows(Excuse, Excuse.state == ExcuseState.PENDING),
    _count_rows(DeletionRequest, DeletionRequest.state == DeletionRequestState.PENDING),
)

_SCHOOL_ID = bindparam("school_id", type_=Roll.school_id.type)
_SELECT_SETUP_PROGRESS = select(
    select(ClassGroup.id)
    .where(ClassGroup.school_id == _SCHOOL_ID, ~ClassGroup.archived)
    .order_by(ClassGroup.sort_key, ClassGroup.id)
    .limit(1)
    .label("first_class_id"),
    exists().where(Pupil.school_id == _SCHOOL_ID).label("has_pupils"),
    or_(
        exists().where(Member.school_id == _SCHOOL_ID, Member.role == Role.TEACHER),
        exists().where(Invite.school_id == _SCHOOL_ID, Invite.role == Role.TEACHER),
    ).label("has_teachers"),
    exists()
    .where(TimetableSlot.school_id == _SCHOOL_ID, TimetableSlot.valid_until.is_(None))
    .label("has_slots"),
).where(~exists().where(Roll.school_id == _SCHOOL_ID))


def count_pending_decisions(school_ids: Collection[UUID]) -> PendingDecisionsResponse:
    roll_count, excuse_count, deletion_request_count = execute_core(
        _SELECT_PENDING_DECISIONS, {"school_ids": school_ids}
    ).one()
    return PendingDecisionsResponse(
        roll_count=roll_count,
        excuse_count=excuse_count,
        deletion_request_count=deletion_request_count,
    )


def find_setup_progress(school_id: UUID) -> SetupProgressResponse | None:
    """Return None once the school has a roll."""
    row = execute_core(_SELECT_SETUP_PROGRESS, {"school_id": school_id}).one_or_none()
    return None if row is None else SetupProgressResponse.model_validate(row)
