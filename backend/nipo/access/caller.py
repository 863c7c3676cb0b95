"""The signed-in user of a request and their memberships."""

from dataclasses import dataclass
from uuid import UUID

from flask import g
from sqlalchemy import ColumnElement, and_, bindparam, exists, select
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from nipo.access.permissions import GRANTS, Permission, Scope, find_scope
from nipo.database.access import bypass_row_policies
from nipo.database.scopes import supervised_class
from nipo.database.session import db
from nipo.errors import ForbiddenError, UnauthorizedError
from nipo.models import Member, School, User, UserSession
from nipo.rules.enums import DEFAULT_LANGUAGE, Language
from nipo.rules.names import build_sort_key


@dataclass(frozen=True)
class Caller:
    """The entities are detached snapshots: changing them writes nothing.

    members holds the active memberships, each with its school loaded.
    """

    user: User
    session: UserSession
    members: list[Member]
    supervisor_member_ids: set[UUID]

    @property
    def language(self) -> Language:
        """The language that the user chose, else that of their first school."""
        school_languages = (member.school.language for member in self.members)
        return self.user.language or next(school_languages, DEFAULT_LANGUAGE)

    @property
    def member_ids(self) -> list[UUID]:
        return [member.id for member in self.members]

    def find_member(self, school_id: UUID, permission: Permission) -> Member | None:
        """Return the caller's member who holds permission in the school, in any scope."""
        return next(iter(self.list_members(school_id, permission)), None)

    def list_members(self, school_id: UUID, permission: Permission) -> list[Member]:
        """Return each such member, in the order of the permission's roles."""
        return [
            member
            for role in GRANTS[permission]
            for member in self.members
            if (member.school_id, member.role) == (school_id, role)
            and self._find_scope(member, permission)
        ]

    def require_member(self, school_id: UUID, permission: Permission) -> Member:
        member = self.find_member(school_id, permission)
        if member is None:
            raise ForbiddenError(f"school_id={school_id} requires permission={permission}")
        return member

    def has_school_permission(self, school_id: UUID, permission: Permission) -> bool:
        """Return whether the caller holds permission for the whole school."""
        return school_id in self.list_school_ids(permission)

    def list_school_ids(self, permission: Permission, scope: Scope = Scope.SCHOOL) -> list[UUID]:
        return [
            member.school_id
            for member in self.members
            if self._find_scope(member, permission) is scope
        ]

    def require_schools(self, school_id: UUID | None, permission: Permission) -> list[School]:
        """Return the schools that a read covers: school_id, or all that grant permission."""
        if school_id is not None:
            return [self.require_member(school_id, permission).school]
        schools = [member.school for member in self.members if self._find_scope(member, permission)]
        if not schools:
            raise ForbiddenError(f"the request requires permission={permission}")
        return list(dict.fromkeys(schools))

    def build_school_filter(
        self, column: InstrumentedAttribute[UUID], school_id: UUID | None, permission: Permission
    ) -> ColumnElement[bool]:
        """Return a condition that confines column to require_schools(school_id, permission)."""
        return column.in_([school.id for school in self.require_schools(school_id, permission)])

    def _find_scope(self, member: Member, permission: Permission) -> Scope | None:
        """A teacher who supervises no class does not hold a supervisor's permissions."""
        scope = find_scope(member.role, permission)
        if scope is Scope.SUPERVISED_CLASSES and member.id not in self.supervisor_member_ids:
            return None
        return scope


def get_caller() -> Caller:
    caller: Caller = g.caller
    return caller


_SELECT_CALLER = (
    select(UserSession, User, Member, exists().where(supervised_class.c.member_id == Member.id))
    .join(User, User.id == UserSession.user_id)
    .outerjoin(Member, and_(Member.user_id == User.id, Member.active))
    .where(UserSession.id == bindparam("session_id"))
    .options(joinedload(Member.school))
    .execution_options(populate_existing=True)
)


def find_caller(session_id: UUID) -> Caller | None:
    with bypass_row_policies():
        rows = db.session.execute(_SELECT_CALLER, {"session_id": session_id}).all()
    if not rows:
        return None
    session, user, _, _ = rows[0]
    members = [member for _, _, member, _ in rows if member is not None]
    members.sort(
        key=lambda member: (build_sort_key(member.school.name), member.school_id, member.role)
    )
    supervisor_member_ids = {member.id for _, _, member, is_supervisor in rows if is_supervisor}
    return Caller(user, session, members, supervisor_member_ids)


def reload_memberships(caller: Caller) -> None:
    """Replace caller.members, which can be outdated once a request has waited for its body."""
    current_caller = find_caller(caller.session.id)
    if current_caller is None:
        raise UnauthorizedError(f"session_id={caller.session.id} has ended")
    caller.members[:] = current_caller.members
    caller.supervisor_member_ids.clear()
    caller.supervisor_member_ids.update(current_caller.supervisor_member_ids)
