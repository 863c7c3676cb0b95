from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import and_, exists, func, select
from sqlalchemy.orm import aliased

from nipo.database.session import db
from nipo.features.cases.withdrawals.schemas import WithdrawalResponse
from nipo.models import Enrollment

_later_enrollment = aliased(Enrollment)

HAS_LATER_ENROLLMENT = exists().where(
    _later_enrollment.pupil_id == Enrollment.pupil_id,
    _later_enrollment.start_date > func.coalesce(Enrollment.start_date, date.min),
)
# An enrollment that ended in a withdrawal from which the pupil has not returned.
IS_CURRENT_WITHDRAWAL = and_(Enrollment.exit_reason.is_not(None), ~HAS_LATER_ENROLLMENT)


def fetch_withdrawals(pupil_ids: Collection[UUID]) -> dict[UUID, WithdrawalResponse]:
    """Return the current withdrawal of each of pupil_ids that is withdrawn."""
    rows = db.session.execute(
        select(
            Enrollment.pupil_id,
            Enrollment.end_date.label("date"),
            Enrollment.exit_reason.label("reason"),
            Enrollment.expected_return_date,
        ).where(Enrollment.pupil_id.in_(pupil_ids), IS_CURRENT_WITHDRAWAL)
    )
    return {row.pupil_id: WithdrawalResponse.model_validate(row) for row in rows}
