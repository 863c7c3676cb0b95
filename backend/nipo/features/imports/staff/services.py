"""Imports teachers without an account, whom an invite later claims."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from nipo.access.authorization import authorize_write
from nipo.access.caller import Caller, reload_memberships
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.session import db
from nipo.features.imports.queries import list_teachers
from nipo.features.imports.rules.columns import ImportField
from nipo.features.imports.rules.teacher_names import TeacherIndex
from nipo.features.imports.rules.values import ImportErrorCode, ImportRowStatus
from nipo.features.imports.schemas import ImportTableResponse
from nipo.features.imports.services import read_file
from nipo.features.imports.staff.rules import STAFF_LAYOUT, StaffRow, parse_staff_row
from nipo.features.imports.staff.schemas import (
    StaffImportCreate,
    StaffImportResponse,
    StaffRowResponse,
)
from nipo.features.members.phones.services import change_phone
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Member
from nipo.rules.enums import Role


@dataclass(frozen=True)
class StaffList:
    school_id: UUID
    table: ImportTableResponse
    rows: list[StaffRow]


def read_staff_list(caller: Caller, payload: StaffImportCreate) -> StaffList:
    reload_memberships(caller)
    school = caller.require_member(payload.school_id, Permission.MANAGE_MEMBERS).school
    file = read_file(payload, STAFF_LAYOUT)
    rows = [parse_staff_row(row, school.country) for row in file.rows]
    return StaffList(school.id, file.table, rows)


def preview_import(staff_list: StaffList) -> StaffImportResponse:
    matcher = _StaffMatcher(list_teachers(staff_list.school_id), staff_list.rows)
    rows = [_build_row_response(row, *matcher.match_row(row)) for row in staff_list.rows]
    return StaffImportResponse(created_count=0, updated_count=0, table=staff_list.table, rows=rows)


def save_import(
    caller: Caller, payload: StaffImportCreate, staff_list: StaffList
) -> StaffImportResponse:
    school_id = authorize_write(caller, payload.school_id, Permission.MANAGE_MEMBERS).school_id
    response = preview_import(staff_list)
    for row in response.rows:
        if row.status is ImportRowStatus.VALID:
            teacher = Member(
                school_id=school_id, role=Role.TEACHER, display_name=row.full_name, phone=row.phone
            )
            db.session.add(teacher)
            response.created_count += 1
        elif row.status is ImportRowStatus.UPDATE and row.member_id and not payload.skip_updates:
            change_phone(get_entity(Member, row.member_id), row.phone)
            response.updated_count += 1
    publish_change(school_id, Topic.MEMBERS)
    return response


def _build_row_response(
    row: StaffRow, status: ImportRowStatus, teacher: Member | None
) -> StaffRowResponse:
    response = StaffRowResponse(
        **vars(row),
        status=status,
        member_id=teacher.id if teacher else None,
        previous_phone=teacher.phone if teacher else None,
    )
    if status is ImportRowStatus.INVALID and not row.errors:
        response.errors = {ImportField.FULL_NAME: ImportErrorCode.TEACHER_AMBIGUOUS}
        response.invalid_values = {ImportField.FULL_NAME: row.full_name}
    return response


class _StaffMatcher:
    """Matches rows by name. Two rows with one name and different phones are two teachers."""

    def __init__(self, teachers: Sequence[Member], rows: Sequence[StaffRow]) -> None:
        self._teachers = TeacherIndex((teacher.display_name or "", teacher) for teacher in teachers)
        self._rows = TeacherIndex((row.full_name, row) for row in rows if not row.errors)
        # A teacher whom a row names with their own phone is no other row's namesake.
        self._matched_teachers = {
            teacher
            for teacher in teachers
            for row in self._rows.find_teachers(teacher.display_name or "")
            if row.phone and row.phone == teacher.phone
        }

    def match_row(self, row: StaffRow) -> tuple[ImportRowStatus, Member | None]:
        """A row without errors is invalid when its phone could be that of several teachers."""
        if row.errors:
            return ImportRowStatus.INVALID, None
        if self._is_repeated(row):
            return ImportRowStatus.DUPLICATE, None
        namesakes = self._teachers.find_teachers(row.full_name)
        for teacher in namesakes:
            if row.phone in (None, teacher.phone):
                return ImportRowStatus.DUPLICATE, teacher

        match [teacher for teacher in namesakes if teacher not in self._matched_teachers]:
            case []:
                return ImportRowStatus.VALID, None
            case [teacher]:
                self._matched_teachers.add(teacher)
                # A teacher who has joined maintains their own number.
                is_editable = teacher.active and not (teacher.user_id and teacher.phone)
                return ImportRowStatus.UPDATE if is_editable else ImportRowStatus.DUPLICATE, teacher
        return ImportRowStatus.INVALID, None

    def _is_repeated(self, row: StaffRow) -> bool:
        rows = self._rows.find_teachers(row.full_name)
        if row.phone is None and any(other.phone for other in rows):
            return True
        return next(other for other in rows if other.phone == row.phone) is not row
