from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from nipo.database.session import db
from nipo.models import ClassGroup, ParentLink, Pupil
from nipo.schemas.members import LinkedPupilResponse

SELECT_LINKED_PUPILS = select(
    Pupil.id,
    Pupil.first_name,
    Pupil.last_name,
    ClassGroup.name.label("class_name"),
    Pupil.parent_phone,
).join(ClassGroup, ClassGroup.id == Pupil.class_id)


def fetch_linked_pupils(
    member_ids: Collection[UUID],
) -> defaultdict[UUID, list[LinkedPupilResponse]]:
    """Return each member's linked pupils by member id."""
    rows = db.session.execute(
        SELECT_LINKED_PUPILS.add_columns(ParentLink.parent_member_id)
        .join(ParentLink, ParentLink.pupil_id == Pupil.id)
        .where(ParentLink.parent_member_id.in_(member_ids))
        .order_by(Pupil.sort_key)
    )
    pupils = defaultdict(list)
    for row in rows:
        pupils[row.parent_member_id].append(LinkedPupilResponse.model_validate(row))
    return pupils
