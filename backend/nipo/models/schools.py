from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import JSON, Dialect, Index, TypeDecorator
from sqlalchemy.orm import Mapped, mapped_column, relationship

from nipo.models.base import Base, PrimaryId, SchoolEntity, build_school_foreign_key
from nipo.rules.enums import AlertCountUnit, Language
from nipo.rules.periods import DateRange
from nipo.rules.phones import format_local_phone
from nipo.rules.roll_modes import RollMode, RollModePeriod

_PERIODS_ADAPTER = TypeAdapter(list[RollModePeriod])


class RollModePeriods(TypeDecorator[list[RollModePeriod]]):
    impl = JSON
    cache_ok = True

    def process_bind_param(self, value: list[RollModePeriod] | None, dialect: Dialect) -> object:
        return _PERIODS_ADAPTER.dump_python(value or [], mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> list[RollModePeriod]:
        return _PERIODS_ADAPTER.validate_python(value or [])


class School(Base):
    __tablename__ = "school"

    id: Mapped[PrimaryId]
    name: Mapped[str]
    country: Mapped[str]
    city: Mapped[str]
    phone: Mapped[str | None]
    # The school's id in the ministry's education management information system.
    emis_code: Mapped[str | None]
    timezone: Mapped[str]
    language: Mapped[Language]

    alert_absences: Mapped[int] = mapped_column(default=3)
    alert_window_days: Mapped[int] = mapped_column(default=14)
    alert_count_unit: Mapped[AlertCountUnit] = mapped_column(default=AlertCountUnit.LESSON)
    risk_rate_pct: Mapped[int] = mapped_column(default=85)
    gap_flag_pts: Mapped[int] = mapped_column(default=5)
    # In segments, set by the operator. None selects the default for the school's size.
    monthly_sms_limit: Mapped[int | None]
    # Oldest first. Until an admin chooses a mode, it is empty and rolls are taken by lesson.
    roll_mode_periods: Mapped[list[RollModePeriod]] = mapped_column(RollModePeriods, default=list)

    # The local date for which term_start, term_end and the pupils' counts were derived.
    counts_as_of_date: Mapped[date]
    term_start: Mapped[date]
    term_end: Mapped[date]

    @property
    def local_phone(self) -> str | None:
        return self.phone and format_local_phone(self.phone, self.country)

    @property
    def term_dates(self) -> DateRange:
        return DateRange(self.term_start, self.term_end)

    @property
    def roll_mode(self) -> RollMode:
        """The latest choice, which can start on a future date."""
        return self.latest_roll_mode_period.roll_mode

    @property
    def latest_roll_mode_period(self) -> RollModePeriod:
        return self.roll_mode_periods[-1] if self.roll_mode_periods else RollModePeriod()

    @property
    def current_roll_mode_period(self) -> RollModePeriod:
        return self.get_roll_mode_period(self.counts_as_of_date)

    def get_roll_mode_period(self, day: date) -> RollModePeriod:
        periods = (period for period in self.roll_mode_periods if day in period.dates)
        return next(periods, RollModePeriod())

    def update_alert_count_unit(self, previous_period: RollModePeriod) -> None:
        """Count days from the start of registers, and lessons again from their end."""
        has_registers = self.current_roll_mode_period.has_registers
        if has_registers != previous_period.has_registers:
            self.alert_count_unit = AlertCountUnit.DAY if has_registers else AlertCountUnit.LESSON


class CalendarPeriod(SchoolEntity):
    __abstract__ = True

    name: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date]


class Term(CalendarPeriod):
    __tablename__ = "term"
    __table_args__ = (Index(None, "school_id", "start_date"),)


class ClosureClass(Base):
    __tablename__ = "closure_class"
    __table_args__ = (
        build_school_foreign_key("closure_id", "school_closure", cascade=True),
        build_school_foreign_key("class_id", "class_group", cascade=True),
    )

    closure_id: Mapped[UUID] = mapped_column(primary_key=True)
    class_id: Mapped[UUID] = mapped_column(primary_key=True)
    school_id: Mapped[UUID]


class SchoolClosure(CalendarPeriod):
    __tablename__ = "school_closure"
    __table_args__ = (
        Index(None, "school_id", "start_date"),
        Index(None, "school_id", "id", unique=True),
    )

    # Stored, so that deleting a closure's only class does not extend it to the whole school.
    is_school_wide: Mapped[bool] = mapped_column(default=True)
    classes: Mapped[list[ClosureClass]] = relationship(
        viewonly=True, order_by=ClosureClass.class_id
    )

    @property
    def class_ids(self) -> list[UUID] | None:
        return None if self.is_school_wide else [item.class_id for item in self.classes]
