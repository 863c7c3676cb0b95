"""The database tables. Importing this package registers all of them on Base.metadata."""

from nipo.models.accounts import SignInCode, SmsCodeDay, User, UserSession
from nipo.models.alerts import IS_UNRESOLVED_ALERT, Alert
from nipo.models.attendance import (
    IS_ABSENT_OR_LATE,
    AttendanceDay,
    AttendanceRecord,
    ClassDay,
    Excuse,
    RecordedClass,
    Roll,
)
from nipo.models.base import Base, SchoolEntity
from nipo.models.cases import IS_OPEN_CASE, Case, PupilNote
from nipo.models.groups import PupilGroup, PupilGroupMember
from nipo.models.members import DeletionRequest, Invite, Member, ParentLink
from nipo.models.messages import (
    Announcement,
    AnnouncementRecipient,
    Conversation,
    Message,
    ReadMarker,
)
from nipo.models.notifications import AlertNotification, Notification, SmsOptOut, SmsUsage
from nipo.models.pupils import ClassGroup, ClassSupervisor, Enrollment, Promotion, Pupil
from nipo.models.schools import CalendarPeriod, ClosureClass, School, SchoolClosure, Term
from nipo.models.server_status import ServerTimestamp
from nipo.models.submissions import IS_PENDING_SUBMISSION, RollChange, RollSubmission
from nipo.models.timetable import (
    LessonCancellation,
    LessonReassignment,
    Substitution,
    TimetableSlot,
)

__all__ = [
    "IS_ABSENT_OR_LATE",
    "IS_OPEN_CASE",
    "IS_PENDING_SUBMISSION",
    "IS_UNRESOLVED_ALERT",
    "Alert",
    "AlertNotification",
    "Announcement",
    "AnnouncementRecipient",
    "AttendanceDay",
    "AttendanceRecord",
    "Base",
    "CalendarPeriod",
    "Case",
    "ClassDay",
    "ClassGroup",
    "ClassSupervisor",
    "ClosureClass",
    "Conversation",
    "DeletionRequest",
    "Enrollment",
    "Excuse",
    "Invite",
    "LessonCancellation",
    "LessonReassignment",
    "Member",
    "Message",
    "Notification",
    "ParentLink",
    "Promotion",
    "Pupil",
    "PupilGroup",
    "PupilGroupMember",
    "PupilNote",
    "ReadMarker",
    "RecordedClass",
    "Roll",
    "RollChange",
    "RollSubmission",
    "School",
    "SchoolClosure",
    "SchoolEntity",
    "ServerTimestamp",
    "SignInCode",
    "SmsCodeDay",
    "SmsOptOut",
    "SmsUsage",
    "Substitution",
    "Term",
    "TimetableSlot",
    "User",
    "UserSession",
]
