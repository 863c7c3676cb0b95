from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from nipo.access.caller import Caller
from nipo.database.scopes import supervised_class
from nipo.database.session import db, has_row
from nipo.features.members.supervisors.schemas import SupervisorResponse
from nipo.models import ClassGroup, Member
from nipo.rules.grouping import group_by_key


def fetch_supervisors(class_ids: Collection[UUID]) -> defaultdict[UUID, list[SupervisorResponse]]:
    """Return each class's supervisors, in their assigned order, by class id."""
    rows = db.session.execute(
        select(supervised_class, Member.display_name)
        .join(Member, Member.id == supervised_class.c.member_id)
        .where(supervised_class.c.class_id.in_(class_ids))
        .order_by(supervised_class.c.position)
    )
    return group_by_key((row.class_id, SupervisorResponse.model_validate(row)) for row in rows)


def has_supervisor(class_id: UUID) -> bool:
    return has_row(supervised_class.c.class_id == class_id)


def fetch_supervised_class_ids(caller: Caller) -> defaultdict[UUID, list[UUID]]:
    """Return the classes that each of the caller's members supervises, by member id."""
    rows = db.session.execute(
        select(supervised_class.c.member_id, supervised_class.c.class_id)
        .join(ClassGroup, ClassGroup.id == supervised_class.c.class_id)
        .where(supervised_class.c.member_id.in_(caller.supervisor_member_ids))
        .order_by(ClassGroup.sort_key, ClassGroup.id)
    )
    return group_by_key(rows)
