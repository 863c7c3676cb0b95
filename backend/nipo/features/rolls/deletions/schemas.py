from uuid import UUID

from pydantic import Field

from nipo.features.rolls.rules import MAX_REVISION
from nipo.schemas.base import RequestModel
from nipo.schemas.fields import IsoDate


class RollDeletion(RequestModel):
    slot_id: UUID
    date: IsoDate
    base_revision: int | None = Field(
        default=None,
        ge=0,
        le=MAX_REVISION,
        description="A later change by another member gives 409 `roll_changed`.",
    )
