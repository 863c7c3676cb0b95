"""The row policy of each table. sqlite.py and postgresql.py install it in the database."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import partial

from sqlalchemy import (
    ColumnElement,
    Dialect,
    Table,
    and_,
    exists,
    false,
    literal_column,
    or_,
    select,
)

from nipo import models
from nipo.database.scopes import (
    caller_child,
    caller_class,
    caller_member,
    caller_pupil,
    caller_slot,
    caller_substitution,
    current_user_id,
    select_caller_school_ids,
)
from nipo.rules.enums import STAFF_ROLES, SUPERVISOR_ROLES, ExcuseState, Role

RowColumns = Mapping[str, ColumnElement[object]]
Predicate = Callable[[RowColumns], ColumnElement[bool]]


@dataclass(frozen=True)
class RowPolicy:
    """A row is readable or writable when any of the respective predicates holds."""

    read: Sequence[Predicate] = ()
    write: Sequence[Predicate] = ()


def _has_role(*roles: Role, column_name: str = "school_id") -> Predicate:
    school_ids = select_caller_school_ids(*roles)
    return lambda row: row[column_name].in_(school_ids)


def _is_in_scope(column_name: str, scope_column: ColumnElement[object]) -> Predicate:
    return lambda row: row[column_name].in_(select(scope_column))


def _is_current_user(column_name: str) -> Predicate:
    return lambda row: row[column_name] == current_user_id


def _is_own_lesson(row: RowColumns, *, recent_only: bool = False) -> ColumnElement[bool]:
    is_own_slot = exists().where(caller_slot.c.id == row["slot_id"])
    is_own_substitution = exists().where(
        caller_substitution.c.slot_id == row["slot_id"], caller_substitution.c.date == row["date"]
    )
    if recent_only:
        is_own_slot = is_own_slot.where(caller_slot.c.is_recent)
        is_own_substitution = is_own_substitution.where(caller_substitution.c.is_recent)
    return or_(is_own_slot, is_own_substitution)


_is_recent_own_lesson = partial(_is_own_lesson, recent_only=True)


def _is_admin_of_row(row: RowColumns) -> ColumnElement[bool]:
    """_is_admin for writes: a SQLite trigger would build its list of schools again for each row."""
    return (
        select_caller_school_ids(Role.ADMIN)
        .where(caller_member.c.school_id == row["school_id"])
        .exists()
    )


def _is_teacher_in_own_school(row: RowColumns) -> ColumnElement[bool]:
    return and_(row["role"] == Role.TEACHER.value, _is_member(row))


_is_member = _has_role(*Role)
_is_staff = _has_role(*STAFF_ROLES)
_is_admin = _has_role(Role.ADMIN)
_is_supervisor = _has_role(*SUPERVISOR_ROLES)
_is_author = _is_in_scope("author_member_id", caller_member.c.id)
_is_own_class = _is_in_scope("class_id", caller_class.c.id)
_is_own_child = _is_in_scope("pupil_id", caller_child.c.id)
_is_own_membership = _is_in_scope("member_id", caller_member.c.id)
_PUPIL_READERS = (_is_supervisor, _is_in_scope("pupil_id", caller_pupil.c.id), _is_own_child)


def _is_own_submission(row: RowColumns) -> ColumnElement[bool]:
    return and_(_is_author(row), _is_own_lesson(row))


def _is_own_pending_excuse(row: RowColumns) -> ColumnElement[bool]:
    return and_(_is_own_excuse(row), row["state"] == ExcuseState.PENDING.value)


def _is_own_excuse(row: RowColumns) -> ColumnElement[bool]:
    return and_(_is_author(row), _is_own_child(row))


ROW_POLICIES: dict[type[models.Base], RowPolicy] = {
    models.ServerTimestamp: RowPolicy(),
    models.SignInCode: RowPolicy(),
    models.User: RowPolicy(read=[_is_current_user("id")], write=[_is_current_user("id")]),
    models.UserSession: RowPolicy(
        read=[_is_current_user("user_id")], write=[_is_current_user("user_id")]
    ),
    models.School: RowPolicy(
        read=[_has_role(*Role, column_name="id")], write=[_has_role(Role.ADMIN, column_name="id")]
    ),
    models.Term: RowPolicy(read=[_is_member], write=[_is_admin_of_row]),
    models.SchoolClosure: RowPolicy(read=[_is_member], write=[_is_admin_of_row]),
    models.Member: RowPolicy(
        read=[_is_admin, _is_in_scope("id", caller_member.c.id), _is_teacher_in_own_school],
        write=[_is_admin_of_row],
    ),
    models.Invite: RowPolicy(read=[_is_admin], write=[_is_admin_of_row]),
    models.ParentLink: RowPolicy(
        read=[_is_admin, _is_in_scope("parent_member_id", caller_member.c.id)],
        write=[_is_admin_of_row],
    ),
    models.DeletionRequest: RowPolicy(
        read=[_is_admin, _is_own_membership], write=[_is_admin_of_row, _is_own_membership]
    ),
    models.ClassGroup: RowPolicy(
        read=[_is_staff, _is_in_scope("id", caller_child.c.class_id)], write=[_is_admin_of_row]
    ),
    models.Pupil: RowPolicy(
        read=[_is_supervisor, _is_own_class, _is_in_scope("id", caller_child.c.id)],
        write=[_is_admin_of_row],
    ),
    models.Enrollment: RowPolicy(read=[*_PUPIL_READERS, _is_own_class], write=[_is_admin_of_row]),
    models.TimetableSlot: RowPolicy(
        read=[_is_staff, _is_in_scope("class_id", caller_child.c.class_id)],
        write=[_is_admin_of_row],
    ),
    models.Substitution: RowPolicy(read=[_is_staff], write=[_is_admin_of_row]),
    models.Roll: RowPolicy(
        read=[_is_supervisor, _is_own_class, _is_recent_own_lesson],
        write=[_is_admin_of_row, _is_recent_own_lesson],
    ),
    models.AttendanceRecord: RowPolicy(
        read=[*_PUPIL_READERS, _is_recent_own_lesson],
        write=[_is_recent_own_lesson, _is_admin_of_row],
    ),
    models.RecordedClass: RowPolicy(read=[_is_admin], write=[_is_admin_of_row]),
    models.AttendanceDay: RowPolicy(read=_PUPIL_READERS, write=[_is_admin_of_row]),
    models.ClassDay: RowPolicy(read=[_is_supervisor, _is_own_class], write=[_is_admin_of_row]),
    models.RollSubmission: RowPolicy(
        read=[_is_admin, _is_author], write=[_is_admin_of_row, _is_own_submission]
    ),
    models.RollChange: RowPolicy(read=[_is_admin], write=[_is_admin_of_row]),
    models.Excuse: RowPolicy(
        read=[_is_admin, _is_own_excuse], write=[_is_admin_of_row, _is_own_pending_excuse]
    ),
    models.Alert: RowPolicy(read=_PUPIL_READERS, write=[_is_admin_of_row]),
    models.AlertNote: RowPolicy(read=[_is_admin], write=[_is_admin_of_row]),
    models.Notification: RowPolicy(read=[_is_admin], write=[_is_admin_of_row]),
    models.SmsOptOut: RowPolicy(read=[_is_admin], write=[_is_admin_of_row]),
    models.SmsUsage: RowPolicy(read=[_is_admin]),
    models.AlertNotification: RowPolicy(read=[_is_admin], write=[_is_admin_of_row]),
}


def list_table_policies() -> list[tuple[Table, RowPolicy]]:
    """Return every table with its policy. A table that has none gets the deny-all policy."""
    policies = {model.__tablename__: policy for model, policy in ROW_POLICIES.items()}
    tables = models.Base.metadata.sorted_tables
    return [(table, policies.get(table.name, RowPolicy())) for table in tables]


def compile_condition(
    predicates: Sequence[Predicate], table: Table, row_name: str, dialect: Dialect
) -> str:
    """Return the disjunction of predicates as SQL over the row of table named row_name."""
    row: RowColumns = {
        column.name: literal_column(f'{row_name}."{column.name}"') for column in table.columns
    }
    condition = or_(false(), *(predicate(row) for predicate in predicates))
    return str(condition.compile(dialect=dialect, compile_kwargs={"literal_binds": True}))
