from datetime import date
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from nipo.models.base import SchoolEntity, build_school_foreign_key


class PupilGroup(SchoolEntity):
    """A part of a class that has its own lessons."""

    __tablename__ = "pupil_group"
    __table_args__ = (
        UniqueConstraint("school_id", "id"),
        build_school_foreign_key("class_id", "class_group", cascade=True),
    )

    class_id: Mapped[UUID] = mapped_column(index=True)
    name: Mapped[str]
    # A deleted group keeps its row and its members for its past lessons.
    is_deleted: Mapped[bool] = mapped_column(default=False)


class PupilGroupMember(SchoolEntity):
    """A pupil's time in a group: from start_date, inclusive, to end_date, exclusive.

    A None bound is open. The row has no effect on a date when the pupil is not in the class.
    """

    __tablename__ = "pupil_group_member"
    __table_args__ = (
        build_school_foreign_key("group_id", "pupil_group", cascade=True),
        build_school_foreign_key("pupil_id", "pupil", cascade=True),
        Index(None, "group_id", "pupil_id"),
    )

    group_id: Mapped[UUID]
    pupil_id: Mapped[UUID] = mapped_column(index=True)
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
