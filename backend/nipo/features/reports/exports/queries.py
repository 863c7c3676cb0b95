"""The attendance CSV file, read in batches of at most one class."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, String, bindparam, cast, func, select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.access.scopes import build_class_scope
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.database.transactions import end_read_transaction
from nipo.features.aggregates.queries import (
    ABSENT_COUNT,
    EXCUSED_COUNT,
    IS_ABSENT,
    LATE_COUNT,
    RECORD_COUNT,
)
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
from nipo.integrations.roll_priority import interleave_with_rolls
from nipo.models import AttendanceRecord, ClassGroup, Pupil, RecordedClass, School, TimetableSlot
from nipo.rules.enums import AttendanceStatus
from nipo.rules.periods import DateRange
from nipo.rules.rates import calculate_attendance_rate

DATES_PER_BATCH = 5

_SELECT_CLASSES = (
    select(ClassGroup, School.name)
    .join(School, School.id == ClassGroup.school_id)
    .order_by(School.name, School.id, ClassGroup.sort_key, ClassGroup.id)
)
_RECORD_CONDITIONS: dict[tuple[AttendanceStatus, bool | None], ColumnElement[bool]] = {
    (AttendanceStatus.PRESENT, None): AttendanceRecord.status == AttendanceStatus.PRESENT,
    (AttendanceStatus.LATE, None): AttendanceRecord.status == AttendanceStatus.LATE,
    (AttendanceStatus.ABSENT, True): IS_ABSENT & AttendanceRecord.excused,
    (AttendanceStatus.ABSENT, False): IS_ABSENT & ~AttendanceRecord.excused,
}
# A lesson is one row, with a list of pupil ids for each status and value of `excused`. A row for
# each record would spend most of the export's time on Python objects.
_lesson = (
    select(
        AttendanceRecord.date,
        AttendanceRecord.slot_id,
        *(
            func.aggregate_strings(cast(AttendanceRecord.pupil_id, String), " ").filter(condition)
            for condition in _RECORD_CONDITIONS.values()
        ),
    )
    .where(
        AttendanceRecord.class_id == bindparam("class_id"),
        AttendanceRecord.date.between(bindparam("start_date"), bindparam("end_date")),
    )
    .group_by(AttendanceRecord.date, AttendanceRecord.slot_id)
    .subquery()
)
_SELECT_LESSONS = (
    select(TimetableSlot.start, TimetableSlot.end, TimetableSlot.subject, _lesson)
    .join_from(_lesson, TimetableSlot, TimetableSlot.id == _lesson.c.slot_id)
    .order_by(_lesson.c.date, TimetableSlot.start, TimetableSlot.subject, TimetableSlot.id)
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
    batches = (batch for item in classes for batch in generate_batches(item, locale))
    for batch in interleave_with_rolls(batches):
        # A slow client would otherwise hold a pooled connection and block WAL checkpoints.
        end_read_transaction()
        yield batch


def _generate_record_batches(exported_class: _ExportedClass, locale: CsvLocale) -> Iterator[str]:
    """A line is joined from its pupil's, lesson's and status's cells, each formatted once."""
    class_group = exported_class.class_group
    pupils = _format_pupils(exported_class, locale)
    status_texts = [
        locale.format_cells([locale.status_labels[status], locale.boolean_labels.get(excused, "")])
        for status, excused in _RECORD_CONDITIONS
    ]
    roll_dates = sorted(fetch_counts_by_date(class_group, exported_class.dates))
    for index in range(0, len(roll_dates), DATES_PER_BATCH):
        dates = roll_dates[index : index + DATES_PER_BATCH]
        parameters = {"class_id": class_group.id, "start_date": dates[0], "end_date": dates[-1]}
        lines = []
        for start, end, subject, day, _, *id_lists in db.session.execute(
            _SELECT_LESSONS, parameters
        ):
            times = (time.isoformat("minutes") for time in (start, end))
            lesson_text = locale.format_cells(
                [day.strftime(locale.date_format), *times, escape_text_cell(subject)]
            )
            record_texts: dict[str, str] = {}
            for pupil_ids, status_text in zip(id_lists, status_texts, strict=True):
                record_texts |= dict.fromkeys((pupil_ids or "").split(), lesson_text + status_text)
            lines += [
                f"{line_start}{record_texts[pupil_id]}{line_end}"
                for pupil_id, line_start, line_end in pupils
                if pupil_id in record_texts
            ]
        yield "".join(lines)


def _format_pupils(exported_class: _ExportedClass, locale: CsvLocale) -> list[tuple[str, str, str]]:
    """Return the id, and the start and the end of the lines, of each pupil with records."""
    # A teacher or an official cannot read RecordedClass. The policy of Pupil applies below.
    with bypass_row_policies():
        pupil_ids = db.session.scalars(
            select(RecordedClass.pupil_id).filter_by(class_id=exported_class.class_group.id)
        ).all()
    pupils = db.session.execute(
        select(cast(Pupil.id, String).label("id_text"), Pupil.registration_number)
        .add_columns(Pupil.last_name, Pupil.first_name, Pupil.gender)
        .where(Pupil.id.in_(pupil_ids))
        .order_by(Pupil.sort_key, Pupil.id)
    )
    class_cells = exported_class.format_cells()
    return [
        (
            pupil_id,
            locale.format_cells([*class_cells, *map(escape_text_cell, cells)]),
            locale.format_last_cell(escape_text_cell(registration_number or "")),
        )
        for pupil_id, registration_number, *cells in pupils
    ]


def _generate_pupil_batches(exported_class: _ExportedClass, locale: CsvLocale) -> Iterator[str]:
    class_cells = exported_class.format_cells()
    totals = fetch_class_records(
        _SELECT_PUPIL_TOTALS, exported_class.class_group, exported_class.dates
    )
    yield locale.format_rows(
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
    )
