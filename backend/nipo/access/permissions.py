"""What each role may do. Code asks for a permission, never for a role."""

from enum import StrEnum, auto

from nipo.rules.enums import Role


class Scope(StrEnum):
    """The part of a school in which a role holds a permission."""

    SCHOOL = auto()
    OWN_CLASSES = auto()
    SUPERVISED_CLASSES = auto()
    OWN_CHILDREN = auto()


class Permission(StrEnum):
    READ_SCHOOL = auto()
    MANAGE_SCHOOL = auto()
    EDIT_OWN_PROFILE = auto()
    MANAGE_MEMBERS = auto()

    READ_PUPILS = auto()
    READ_OWN_CHILDREN = auto()
    READ_PUPIL_RISK = auto()
    # Birth date, parent phone and parent links.
    READ_PUPIL_DETAILS = auto()
    READ_PARENT_CONTACTS = auto()
    MANAGE_PUPILS = auto()

    READ_TIMETABLE = auto()
    READ_SUBSTITUTIONS = auto()
    MANAGE_TIMETABLE = auto()
    TEACH_LESSONS = auto()

    READ_ROLLS = auto()
    READ_MISSING_ROLLS = auto()
    TAKE_ROLL = auto()
    APPROVE_ROLL = auto()
    SUBMIT_EXCUSE = auto()
    EXCUSE_ABSENCE = auto()

    RECEIVE_ALERTS = auto()
    # Act on alerts, and read every note, confidential or not.
    FOLLOW_UP = auto()
    WORK_ON_CASES = auto()
    REPORT_CONCERN = auto()
    READ_DELIVERIES = auto()

    EXCHANGE_MESSAGES = auto()
    WRITE_FOR_OFFICE = auto()
    SEND_ANNOUNCEMENTS = auto()
    READ_ALL_MESSAGES = auto()

    READ_CLASS_REPORTS = auto()
    READ_SCHOOL_REPORTS = auto()
    COMPARE_SCHOOLS = auto()


_ADMIN = {Role.ADMIN: Scope.SCHOOL}
_OFFICIAL = {Role.OFFICIAL: Scope.SCHOOL}
_ANY_TEACHER = {Role.TEACHER: Scope.SCHOOL}
_CLASS_TEACHER = {Role.TEACHER: Scope.OWN_CLASSES}
_SUPERVISOR = {Role.TEACHER: Scope.SUPERVISED_CLASSES}
_ANY_PARENT = {Role.PARENT: Scope.SCHOOL}
_LINKED_PARENT = {Role.PARENT: Scope.OWN_CHILDREN}

# A user who has several of a permission's roles acts in the first.
GRANTS: dict[Permission, dict[Role, Scope]] = {
    Permission.READ_SCHOOL: _ADMIN | _OFFICIAL | _ANY_TEACHER | _ANY_PARENT,
    Permission.MANAGE_SCHOOL: _ADMIN,
    Permission.EDIT_OWN_PROFILE: _ADMIN | _OFFICIAL | _ANY_TEACHER | _ANY_PARENT,
    Permission.MANAGE_MEMBERS: _ADMIN,
    Permission.READ_PUPILS: _ADMIN | _OFFICIAL | _CLASS_TEACHER | _LINKED_PARENT,
    Permission.READ_OWN_CHILDREN: _LINKED_PARENT,
    Permission.READ_PUPIL_RISK: _ADMIN | _OFFICIAL | _CLASS_TEACHER,
    Permission.READ_PUPIL_DETAILS: _ADMIN | _LINKED_PARENT,
    Permission.READ_PARENT_CONTACTS: _ADMIN | _SUPERVISOR,
    Permission.MANAGE_PUPILS: _ADMIN,
    Permission.READ_TIMETABLE: _ADMIN | _OFFICIAL | _ANY_TEACHER | _LINKED_PARENT,
    Permission.READ_SUBSTITUTIONS: _ADMIN | _OFFICIAL | _ANY_TEACHER,
    Permission.MANAGE_TIMETABLE: _ADMIN,
    Permission.TEACH_LESSONS: _ANY_TEACHER,
    Permission.READ_ROLLS: _ADMIN | _OFFICIAL | _CLASS_TEACHER,
    Permission.READ_MISSING_ROLLS: _ADMIN | _OFFICIAL | _SUPERVISOR,
    Permission.TAKE_ROLL: _ADMIN | _CLASS_TEACHER,
    Permission.APPROVE_ROLL: _ADMIN,
    Permission.SUBMIT_EXCUSE: _ADMIN | _SUPERVISOR | _LINKED_PARENT,
    Permission.EXCUSE_ABSENCE: _ADMIN | _SUPERVISOR,
    Permission.RECEIVE_ALERTS: _LINKED_PARENT | _ADMIN | _SUPERVISOR,
    Permission.FOLLOW_UP: _ADMIN,
    Permission.WORK_ON_CASES: _ADMIN | _SUPERVISOR,
    Permission.REPORT_CONCERN: _ADMIN | _CLASS_TEACHER,
    Permission.READ_DELIVERIES: _ADMIN,
    Permission.EXCHANGE_MESSAGES: _ADMIN | _CLASS_TEACHER | _LINKED_PARENT,
    Permission.WRITE_FOR_OFFICE: _ADMIN | _SUPERVISOR,
    Permission.SEND_ANNOUNCEMENTS: _ADMIN | _CLASS_TEACHER,
    Permission.READ_ALL_MESSAGES: _ADMIN,
    Permission.READ_CLASS_REPORTS: _ADMIN | _OFFICIAL | _CLASS_TEACHER,
    Permission.READ_SCHOOL_REPORTS: _ADMIN | _OFFICIAL,
    Permission.COMPARE_SCHOOLS: _OFFICIAL,
}


def find_scope(role: Role, permission: Permission) -> Scope | None:
    return GRANTS[permission].get(role)


def list_roles(permission: Permission, scope: Scope) -> list[Role]:
    return [role for role, role_scope in GRANTS[permission].items() if role_scope is scope]
