import datetime
from uuid import UUID

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from nipo.models.base import SchoolEntity, build_school_foreign_key


class Promotion(SchoolEntity):
    """What the end of a class's school year changed, kept so that it can be undone."""

    __tablename__ = "promotion"
    __table_args__ = (build_school_foreign_key("class_id", "class_group", cascade=True),)

    class_id: Mapped[UUID] = mapped_column(unique=True)
    date: Mapped[datetime.date]
    # The enrollments that it started, or ended with a withdrawal.
    enrollment_ids: Mapped[list[str]] = mapped_column(JSON)
    ended_slot_ids: Mapped[list[str]] = mapped_column(JSON)
