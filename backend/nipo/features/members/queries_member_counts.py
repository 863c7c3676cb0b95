from uuid import UUID

from sqlalchemy import func, select

from nipo.access.caller import Caller
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.members.schemas import MemberCountsResponse
from nipo.features.members.sms_parents.queries_unreachable_pupils import build_unreachable_filter
from nipo.models import Member, Pupil
from nipo.rules.enums import Role


def count_members(caller: Caller, school_id: UUID) -> MemberCountsResponse:
    caller.require_role(school_id, Role.ADMIN)
    member_count = select(func.count()).where(Member.school_id == school_id, Member.active)
    unreachable_count = select(func.count(Pupil.id)).where(build_unreachable_filter([school_id]))
    statement = select(
        member_count.where(Member.role != Role.PARENT).label("staff_count"),
        member_count.where(Member.role == Role.PARENT).label("parent_count"),
        unreachable_count.label("unreachable_pupil_count"),
    )
    with bypass_row_policies():
        return MemberCountsResponse.model_validate(db.session.execute(statement).one())
