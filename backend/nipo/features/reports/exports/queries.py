"""The attendance CSV file, read in batches of at most one class."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cache

from sqlalchemy import select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.access.scopes import build_class_scope
from nipo.database.session import db
from nipo.database.transactions import end_read_transaction
from nipo.features.aggregates.queries import ABSENT_COUNT, EXCUSED_COUNT, LATE_COUNT, RECORD_COUNT
from nipo.features.reports.exports.rules import (
    BYTE_ORDER_MARK,
    CSV_LOCALES,
    CsvFile,
    CsvLocale,
    escape_text_cell,
)
from nipo.features.reports.exports.schemas import AttendanceExportQuery, ExportGranularity
from nipo.features.reports.queries import (
    fetch_class_records,
    fetch_counts_by_date,
    get_report_periods,
    get_reported_class,
)
from nipo.models import AttendanceRecord, ClassGroup, Pupil, School, TimetableSlot
from nipo.rules.enums import AttendanceStatus
from nipo.rules.periods import DateRange
from nipo.rules.rates import calculate_attendance_rate

DATES_PER_BATCH = 5

_SELECT_CLASSES = (
    select(ClassGroup, School.name)
    .join(School, School.id == ClassGroup.school_id)
    .order_by(School.name, School.id, ClassGroup.sort_key, ClassGroup.id)
)
_SELECT_RECORDS = (
    select(
        Pupil.last_name,
        Pupil.first_name,
        Pupil.gender,
        AttendanceRecord.date,
        TimetableSlot.start,
        TimetableSlot.end,
        TimetableSlot.subject,
        AttendanceRecord.status,
        AttendanceRecord.excused,
        Pupil.registration_number,
    )
    .where(Pupil.id == AttendanceRecord.pupil_id, TimetableSlot.id == AttendanceRecord.slot_id)
    .order_by(AttendanceRecord.date, TimetableSlot.start, Pupil.sort_key, Pupil.id)
)
_SELECT_PUPIL_TOTALS = (
    select(
        Pupil.last_name,
        Pupil.first_name,
        Pupil.gender,
        RECORD_COUNT,
        ABSENT_COUNT,
        EXCUSED_COUNT,
        LATE_COUNT,
        Pupil.registration_number,
    )
    .where(Pupil.id == AttendanceRecord.pupil_id)
    .group_by(Pupil.id)
    .order_by(Pupil.sort_key, Pupil.id)
)

_Batch = list[Sequence[object]]


@dataclass(frozen=True)
class _ExportedClass:
    class_group: ClassGroup
    school_name: str
    dates: DateRange

    def format_cells(self) -> tuple[str, str]:
        return escape_text_cell(self.school_name), escape_text_cell(self.class_group.name)


def export_attendance(caller: Caller, query: AttendanceExportQuery) -> CsvFile:
    """Check access at once. The records are read as the file's chunks are consumed."""
    if query.class_id is None:
        schools = caller.require_schools(query.school_id, Permission.READ_CLASS_REPORTS)
        statement = _SELECT_CLASSES.where(build_class_scope(caller, Permission.READ_CLASS_REPORTS))
    else:
        _, school = get_reported_class(caller, query.class_id, query.school_id)
        schools = [school]
        statement = _SELECT_CLASSES.where(ClassGroup.id == query.class_id)

    periods = get_report_periods(schools, query.period, query.date)
    school_dates = {school.id: dates for school, dates in periods.dates_by_school.items()}
    classes = [
        _ExportedClass(class_group, school_name, school_dates[class_group.school_id])
        for class_group, school_name in db.session.execute(
            statement.where(School.id.in_(school_dates))
        )
    ]
    locale = CSV_LOCALES[query.language or caller.language]
    dates = periods.span.dates
    return CsvFile(
        name=f"{locale.file_name_prefix}_{dates.start_date}_{dates.end_date}.csv",
        chunks=_generate_chunks(classes, query.granularity, locale),
    )


def _generate_chunks(
    classes: Sequence[_ExportedClass], granularity: ExportGranularity, locale: CsvLocale
) -> Iterator[str]:
    headers, generate_batches = {
        ExportGranularity.RECORD: (locale.record_headers, _generate_record_batches),
        ExportGranularity.PUPIL: (locale.total_headers, _generate_pupil_batches),
    }[granularity]
    header_row = [*locale.pupil_headers, *headers, locale.registration_number_header]
    yield BYTE_ORDER_MARK + locale.format_rows([header_row])
    for exported_class in classes:
        for batch in generate_batches(exported_class, locale):
            # A slow client would otherwise hold a pooled connection and block WAL checkpoints.
            end_read_transaction()
            yield locale.format_rows(batch)


def _generate_record_batches(exported_class: _ExportedClass, locale: CsvLocale) -> Iterator[_Batch]:
    class_cells = exported_class.format_cells()
    # Each distinct value occurs in hundreds of rows.
    format_text = cache(escape_text_cell)
    format_date = cache(lambda day: day.strftime(locale.date_format))
    format_time = cache(lambda time: time.isoformat("minutes"))

    roll_dates = sorted(fetch_counts_by_date(exported_class.class_group, exported_class.dates))
    for index in range(0, len(roll_dates), DATES_PER_BATCH):
        batch_dates = roll_dates[index : index + DATES_PER_BATCH]
        records = fetch_class_records(
            _SELECT_RECORDS, exported_class.class_group, DateRange(batch_dates[0], batch_dates[-1])
        )
        yield [
            (
                *class_cells,
                format_text(row.last_name),
                format_text(row.first_name),
                row.gender,
                format_date(row.date),
                format_time(row.start),
                format_time(row.end),
                format_text(row.subject),
                locale.status_labels[row.status],
                locale.boolean_labels[row.excused] if row.status is AttendanceStatus.ABSENT else "",
                format_text(row.registration_number or ""),
            )
            for row in records
        ]


def _generate_pupil_batches(exported_class: _ExportedClass, locale: CsvLocale) -> Iterator[_Batch]:
    class_cells = exported_class.format_cells()
    totals = fetch_class_records(
        _SELECT_PUPIL_TOTALS, exported_class.class_group, exported_class.dates
    )
    yield [
        (
            *class_cells,
            escape_text_cell(row.last_name),
            escape_text_cell(row.first_name),
            row.gender,
            row.record_count,
            row.absent_count,
            row.excused_count,
            row.late_count,
            locale.format_rate(
                calculate_attendance_rate(
                    record_count=row.record_count, absent_count=row.absent_count
                )
            ),
            escape_text_cell(row.registration_number or ""),
        )
        for row in totals
    ]
