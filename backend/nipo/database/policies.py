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
from nipo.access.permissions import Permission
from nipo.database.scopes import (
    caller_child,
    caller_class,
    caller_member,
    caller_pupil,
    caller_slot,
    caller_substitution,
    caller_supervised_pupil,
    current_user_id,
    select_caller_school_ids,
)
from nipo.rules.enums import ExcuseState, Role

RowColumns = Mapping[str, ColumnElement[object]]
Predicate = Callable[[RowColumns], ColumnElement[bool]]


@dataclass(frozen=True)
class RowPolicy:
    """A row is readable or writable when any of the respective predicates holds."""

    read: Sequence[Predicate] = ()
    write: Sequence[Predicate] = ()


def _build_read_grant(permission: Permission, column_name: str = "school_id") -> Predicate:
    return lambda row: row[column_name].in_(select_caller_school_ids(permission))


def _build_write_grant(permission: Permission, column_name: str = "school_id") -> Predicate:
    """Uses EXISTS: a SQLite trigger would build an IN list of schools again for each row."""
    school_ids = select_caller_school_ids(permission)
    return lambda row: school_ids.where(caller_member.c.school_id == row[column_name]).exists()


def _build_scope_predicate(column_name: str, scope_column: ColumnElement[object]) -> Predicate:
    return lambda row: row[column_name].in_(select(scope_column))


def _build_user_predicate(column_name: str) -> Predicate:
    return lambda row: row[column_name] == current_user_id


def _match_own_lesson(row: RowColumns, *, recent_only: bool = False) -> ColumnElement[bool]:
    is_own_slot = exists().where(caller_slot.c.id == row["slot_id"])
    is_own_substitution = exists().where(
        caller_substitution.c.slot_id == row["slot_id"], caller_substitution.c.date == row["date"]
    )
    if recent_only:
        is_own_slot = is_own_slot.where(caller_slot.c.is_recent)
        is_own_substitution = is_own_substitution.where(caller_substitution.c.is_recent)
    return or_(is_own_slot, is_own_substitution)


_match_recent_own_lesson = partial(_match_own_lesson, recent_only=True)


def _match_teacher_of_own_school(row: RowColumns) -> ColumnElement[bool]:
    return and_(row["role"] == Role.TEACHER.value, _build_read_grant(Permission.READ_SCHOOL)(row))


_match_author = _build_scope_predicate("author_member_id", caller_member.c.id)
_match_own_class = _build_scope_predicate("class_id", caller_class.c.id)
_match_own_child = _build_scope_predicate("pupil_id", caller_child.c.id)
_match_supervised_pupil = _build_scope_predicate("pupil_id", caller_supervised_pupil.c.id)
_match_own_membership = _build_scope_predicate("member_id", caller_member.c.id)
_OWN_PUPILS = (_build_scope_predicate("pupil_id", caller_pupil.c.id), _match_own_child)


def _match_own_submission(row: RowColumns) -> ColumnElement[bool]:
    return and_(_match_author(row), _match_own_lesson(row))


def _match_own_note(row: RowColumns) -> ColumnElement[bool]:
    return and_(_match_author(row), row["pupil_id"].in_(select(caller_pupil.c.id)))


def _match_own_pending_excuse(row: RowColumns) -> ColumnElement[bool]:
    return and_(_match_own_excuse(row), row["state"] == ExcuseState.PENDING.value)


def _match_own_excuse(row: RowColumns) -> ColumnElement[bool]:
    return and_(_match_author(row), _match_own_child(row))


def _match_supervised_unless_confidential(row: RowColumns) -> ColumnElement[bool]:
    return and_(_match_supervised_pupil(row), row["is_confidential"] == false())


def _match_own_conversation(row: RowColumns) -> ColumnElement[bool]:
    member_ids = select(caller_member.c.id)
    return or_(
        and_(row["parent_member_id"].in_(member_ids), _match_own_child(row)),
        and_(
            row["teacher_member_id"].in_(member_ids), row["pupil_id"].in_(select(caller_pupil.c.id))
        ),
        and_(row["teacher_member_id"].is_(None), _match_supervised_pupil(row)),
    )


def _match_readable_message(row: RowColumns) -> ColumnElement[bool]:
    """The subquery is subject to the conversation's own policy."""
    is_parent = models.Conversation.parent_member_id.in_(select(caller_member.c.id))
    return exists().where(
        models.Conversation.id == row["conversation_id"],
        or_(row["is_confidential"] == false(), is_parent, _match_author(row)),
    )


def _match_received_announcement(row: RowColumns) -> ColumnElement[bool]:
    """The subquery is subject to the recipient's own policy."""
    return exists().where(models.AnnouncementRecipient.announcement_id == row["id"])


def _build_policy(
    read_permission: Permission,
    write_permission: Permission | None = None,
    *,
    read: Sequence[Predicate] = (),
    write: Sequence[Predicate] = (),
) -> RowPolicy:
    """Admit those who hold a permission for the whole school, and the rows of read and write."""
    write_grants = [_build_write_grant(write_permission)] if write_permission else []
    return RowPolicy([_build_read_grant(read_permission), *read], [*write, *write_grants])


def _build_message_policy(*read: Predicate) -> RowPolicy:
    """Services insert these rows without policies; only a deletion's cascade needs a grant."""
    return _build_policy(Permission.READ_ALL_MESSAGES, Permission.MANAGE_MEMBERS, read=read)


ROW_POLICIES: dict[type[models.Base], RowPolicy] = {
    models.ServerTimestamp: RowPolicy(),
    models.SignInCode: RowPolicy(),
    models.SmsCodeDay: RowPolicy(),
    models.User: RowPolicy([_build_user_predicate("id")], [_build_user_predicate("id")]),
    models.UserSession: RowPolicy(
        [_build_user_predicate("user_id")], [_build_user_predicate("user_id")]
    ),
    models.School: RowPolicy(
        [_build_read_grant(Permission.READ_SCHOOL, "id")],
        [_build_write_grant(Permission.MANAGE_SCHOOL, "id")],
    ),
    models.Term: _build_policy(Permission.READ_SCHOOL, Permission.MANAGE_SCHOOL),
    models.SchoolClosure: _build_policy(Permission.READ_SCHOOL, Permission.MANAGE_SCHOOL),
    models.ClosureClass: _build_policy(Permission.READ_SCHOOL, Permission.MANAGE_SCHOOL),
    models.Member: _build_policy(
        Permission.MANAGE_MEMBERS,
        Permission.MANAGE_MEMBERS,
        read=[_build_scope_predicate("id", caller_member.c.id), _match_teacher_of_own_school],
    ),
    models.Invite: _build_policy(Permission.MANAGE_MEMBERS, Permission.MANAGE_MEMBERS),
    models.ParentLink: _build_policy(
        Permission.MANAGE_MEMBERS,
        Permission.MANAGE_MEMBERS,
        read=[_build_scope_predicate("parent_member_id", caller_member.c.id)],
    ),
    models.DeletionRequest: _build_policy(
        Permission.MANAGE_MEMBERS,
        Permission.MANAGE_MEMBERS,
        read=[_match_own_membership],
        write=[_match_own_membership],
    ),
    models.SmsOptOut: _build_policy(Permission.MANAGE_MEMBERS, Permission.MANAGE_MEMBERS),
    models.ClassGroup: _build_policy(
        Permission.READ_TIMETABLE,
        Permission.MANAGE_PUPILS,
        read=[_build_scope_predicate("id", caller_child.c.class_id)],
    ),
    models.ClassSupervisor: _build_policy(
        Permission.READ_TIMETABLE,
        Permission.MANAGE_MEMBERS,
        read=[_build_scope_predicate("class_id", caller_child.c.class_id)],
    ),
    models.Pupil: _build_policy(
        Permission.READ_PUPILS,
        Permission.MANAGE_PUPILS,
        read=[_match_own_class, _build_scope_predicate("id", caller_child.c.id)],
    ),
    models.Enrollment: _build_policy(
        Permission.READ_PUPILS, Permission.MANAGE_PUPILS, read=[*_OWN_PUPILS, _match_own_class]
    ),
    models.Promotion: _build_policy(Permission.MANAGE_PUPILS, Permission.MANAGE_PUPILS),
    models.PupilGroup: _build_policy(
        Permission.READ_TIMETABLE,
        Permission.MANAGE_TIMETABLE,
        read=[_build_scope_predicate("class_id", caller_child.c.class_id)],
    ),
    models.PupilGroupMember: _build_policy(
        Permission.READ_PUPILS, Permission.MANAGE_TIMETABLE, read=_OWN_PUPILS
    ),
    models.TimetableSlot: _build_policy(
        Permission.READ_TIMETABLE,
        Permission.MANAGE_TIMETABLE,
        read=[_build_scope_predicate("class_id", caller_child.c.class_id)],
    ),
    models.Substitution: _build_policy(Permission.READ_SUBSTITUTIONS, Permission.MANAGE_TIMETABLE),
    models.LessonCancellation: _build_policy(
        Permission.READ_SUBSTITUTIONS, Permission.TAKE_ROLL, write=[_match_recent_own_lesson]
    ),
    models.LessonReassignment: _build_policy(
        Permission.MANAGE_TIMETABLE, Permission.MANAGE_TIMETABLE
    ),
    models.Roll: _build_policy(
        Permission.READ_ROLLS,
        Permission.TAKE_ROLL,
        read=[_match_own_class, _match_recent_own_lesson],
        write=[_match_recent_own_lesson],
    ),
    models.AttendanceRecord: _build_policy(
        Permission.READ_PUPILS,
        Permission.TAKE_ROLL,
        read=[*_OWN_PUPILS, _match_recent_own_lesson],
        write=[_match_recent_own_lesson],
    ),
    models.RollSubmission: _build_policy(
        Permission.APPROVE_ROLL,
        Permission.APPROVE_ROLL,
        read=[_match_author, _match_recent_own_lesson],
        write=[_match_own_submission],
    ),
    models.RollChange: _build_policy(
        Permission.APPROVE_ROLL, Permission.APPROVE_ROLL, read=[_match_own_class]
    ),
    # On SQLite, the cascade from a deleted pupil or class is subject to the write policy too.
    models.RecordedClass: _build_policy(Permission.TAKE_ROLL, Permission.MANAGE_PUPILS),
    models.AttendanceDay: _build_policy(
        Permission.READ_PUPILS, Permission.MANAGE_PUPILS, read=_OWN_PUPILS
    ),
    models.ClassDay: _build_policy(
        Permission.READ_CLASS_REPORTS, Permission.MANAGE_PUPILS, read=[_match_own_class]
    ),
    models.Excuse: _build_policy(
        Permission.EXCUSE_ABSENCE,
        Permission.EXCUSE_ABSENCE,
        read=[_match_own_excuse, _match_supervised_unless_confidential],
        write=[_match_own_pending_excuse, _match_supervised_unless_confidential],
    ),
    models.Alert: _build_policy(Permission.READ_PUPILS, Permission.FOLLOW_UP, read=_OWN_PUPILS),
    models.Case: _build_policy(
        Permission.WORK_ON_CASES,
        Permission.WORK_ON_CASES,
        read=[_match_supervised_pupil],
        write=[_match_supervised_pupil],
    ),
    models.PupilNote: _build_policy(
        Permission.FOLLOW_UP,
        Permission.FOLLOW_UP,
        read=[_match_author, _match_supervised_unless_confidential],
        write=[_match_own_note],
    ),
    models.Notification: _build_policy(Permission.READ_DELIVERIES, Permission.MANAGE_MEMBERS),
    models.AlertNotification: _build_policy(Permission.READ_DELIVERIES, Permission.MANAGE_MEMBERS),
    models.SmsUsage: _build_policy(Permission.READ_DELIVERIES),
    models.Conversation: _build_message_policy(_match_own_conversation),
    models.Message: _build_message_policy(_match_readable_message),
    models.ReadMarker: _build_message_policy(_match_own_membership),
    models.Announcement: _build_message_policy(_match_author, _match_received_announcement),
    models.AnnouncementRecipient: _build_message_policy(_match_own_membership),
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
