import datetime
from uuid import UUID

from pydantic import Field, field_validator

from nipo.features.rolls.schemas import MAX_ROLL_SIZE
from nipo.rules.enums import ExitReason
from nipo.schemas.base import RequestModel, ResponseModel


class PromotionMove(RequestModel):
    pupil_id: UUID
    class_id: UUID


class PromotionWithdrawal(RequestModel):
    pupil_id: UUID
    reason: ExitReason

    @field_validator("reason")
    @classmethod
    def reject_leave(cls, reason: ExitReason) -> ExitReason:
        if reason is ExitReason.LEAVE:
            raise ValueError("reason=leave needs POST /pupils/{pupil_id}/withdrawal")
        return reason


class PromotionCreate(RequestModel):
    """Each enrolled pupil of the class appears exactly once, in one of the two lists."""

    moves: list[PromotionMove] = Field(max_length=MAX_ROLL_SIZE)
    withdrawals: list[PromotionWithdrawal] = Field(max_length=MAX_ROLL_SIZE)


class PromotionStatusResponse(ResponseModel):
    date: datetime.date | None = Field(description="Null unless the class has been promoted.")
    can_undo: bool


class PromotionUndoResponse(ResponseModel):
    skipped_pupil_count: int = Field(description="Those whose enrollment has changed since.")
    skipped_slot_count: int = Field(description="Those whose time another slot has taken since.")
