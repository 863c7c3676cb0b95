import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from nipo.models.base import Base, build_school_foreign_key


class ClassDay(Base):
    """A class's counts on one date, derived from its rolls. Reports sum these rows."""

    __tablename__ = "class_day"
    __table_args__ = (
        build_school_foreign_key("class_id", "class_group", cascade=True),
        {"sqlite_with_rowid": False},
    )

    class_id: Mapped[UUID] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    school_id: Mapped[UUID]
    roll_count: Mapped[int]
    # Pupils who were absent from at least one of the rolls.
    absent_pupil_count: Mapped[int]
    girls_record_count: Mapped[int]
    girls_absent_count: Mapped[int]
    boys_record_count: Mapped[int]
    boys_absent_count: Mapped[int]
