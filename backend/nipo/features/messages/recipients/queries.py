"""The conversations about a pupil in which the caller can write."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, select
from sqlalchemy.orm import aliased

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import has_pupil_permission, require_pupil_member
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.messages.history.queries import HAS_READABLE_MESSAGE
from nipo.features.messages.schemas import (
    ConversationSide,
    MessageRecipientPage,
    MessageRecipientResponse,
    PartyDetailsResponse,
)
from nipo.features.notifications.conversations.queries import (
    list_parents,
    list_supervisors,
    list_teachers,
)
from nipo.features.notifications.queries import SMS_REFUSAL_REASON
from nipo.features.notifications.texts.queries import get_member_language
from nipo.features.timetable.groups.queries import list_other_group_ids
from nipo.features.timetable.lessons.queries import IdOperand
from nipo.models import ClassGroup, Conversation, Member, Pupil, TimetableSlot

_Teacher = aliased(Member)


@dataclass(frozen=True)
class Parties:
    """The two sides of a conversation, and the caller's member who writes in it."""

    author: Member
    parent: Member
    # None for the office.
    teacher: Member | None

    @property
    def teacher_id(self) -> UUID | None:
        return self.teacher.id if self.teacher else None

    @property
    def side(self) -> ConversationSide:
        return (
            ConversationSide.PARENT if self.author.id == self.parent.id else ConversationSide.STAFF
        )


def list_writable_parties(caller: Caller, pupil: Pupil) -> list[Parties]:
    """Return the caller's own conversations as a parent first, and the office before a teacher."""
    with bypass_row_policies():
        parents, teachers = list_parents(pupil), list_teachers(pupil)
    other_parents = [parent for parent in parents if parent.user_id != caller.user.id]
    other_teachers = [teacher for teacher in teachers if teacher.user_id != caller.user.id]
    parties = [
        Parties(parent, parent, teacher)
        for parent in parents
        if parent not in other_parents
        for teacher in (None, *other_teachers)
    ]
    if has_pupil_permission(caller, Permission.WRITE_FOR_OFFICE, pupil.id):
        author = require_pupil_member(caller, Permission.WRITE_FOR_OFFICE, pupil)
        parties += [Parties(author, parent, None) for parent in other_parents]
    return parties + [
        Parties(teacher, parent, teacher)
        for teacher in teachers
        if teacher not in other_teachers
        for parent in other_parents
    ]


def find_writable_parties(
    caller: Caller, pupil: Pupil, conversation: Conversation
) -> Parties | None:
    member_ids = conversation.parent_member_id, conversation.teacher_member_id
    candidates = list_writable_parties(caller, pupil)
    return next(
        (item for item in candidates if (item.parent.id, item.teacher_id) == member_ids), None
    )


def fetch_party_details(
    caller: Caller, pupil: Pupil, parent_member_id: UUID, teacher_member_id: UUID | None
) -> PartyDetailsResponse:
    can_call = has_pupil_permission(caller, Permission.READ_PARENT_CONTACTS, pupil.id)
    with bypass_row_policies():
        parent = db.session.get_one(Member, parent_member_id)
        readers = (
            [db.session.get_one(Member, teacher_member_id)]
            if teacher_member_id
            else list_supervisors(pupil)
        )
        return PartyDetailsResponse(
            staff_reader_names=[reader.display_name for reader in readers if reader.display_name],
            parent_phone=parent.phone if can_call else None,
            parent_language=get_member_language(parent.id),
        )


def select_parties(
    pupil_id: IdOperand,
    parent_member_id: IdOperand,
    teacher_member_id: UUID | SQLColumnExpression[UUID | None] | None,
) -> Select[*tuple[object, ...]]:
    """Select the stored fields of PartiesResponse. A teacher's policies would hide the parent."""
    return (
        select(
            Pupil.school_id,
            Pupil.id.label("pupil_id"),
            Pupil.first_name.label("pupil_first_name"),
            Pupil.last_name.label("pupil_last_name"),
            ClassGroup.name.label("class_name"),
            Member.id.label("parent_member_id"),
            Member.display_name.label("parent_name"),
            Member.user_id.is_not(None).label("parent_has_account"),
            SMS_REFUSAL_REASON.label("sms_refusal_reason"),
            select(_Teacher.display_name)
            .where(_Teacher.id == teacher_member_id)
            .label("teacher_name"),
        )
        .where(Pupil.id == pupil_id, ClassGroup.id == Pupil.class_id)
        .where(Member.id == parent_member_id, Member.school_id == Pupil.school_id)
    )


def list_message_recipients(caller: Caller, pupil_id: UUID) -> MessageRecipientPage:
    """Omit two kinds of teacher conversation until they have a message.

    They are the caller's own when they write for the office, and that of another group's teacher.
    """
    pupil = get_entity(Pupil, pupil_id)
    require_pupil_member(caller, Permission.EXCHANGE_MESSAGES, pupil)
    writes_for_office = has_pupil_permission(caller, Permission.WRITE_FOR_OFFICE, pupil.id)
    other_group_teacher_ids = _fetch_other_group_teacher_ids(pupil)
    items = []
    for parties in list_writable_parties(caller, pupil):
        conversation_id = _find_readable_conversation_id(pupil, parties)
        is_omitted = (
            writes_for_office
            if parties.teacher_id == parties.author.id
            else parties.teacher_id in other_group_teacher_ids
        )
        if is_omitted and not conversation_id:
            continue
        details = fetch_party_details(caller, pupil, parties.parent.id, parties.teacher_id)
        items.append(_build_recipient(pupil, parties, details, conversation_id))
    return MessageRecipientPage(items=items, next_cursor=None)


@bypass_row_policies()
def _fetch_other_group_teacher_ids(pupil: Pupil) -> set[UUID]:
    """Return the teachers, supervisors excepted, whose slots in the class are all other groups'."""
    teacher_ids = select(TimetableSlot.teacher_member_id).where(
        TimetableSlot.class_id == pupil.class_id, TimetableSlot.valid_until.is_(None)
    )
    group_id = TimetableSlot.group_id
    is_pupils_slot = group_id.is_(None) | group_id.not_in(list_other_group_ids(pupil))
    other_ids = db.session.scalars(teacher_ids.except_(teacher_ids.where(is_pupils_slot)))
    return set(filter(None, other_ids)) - {member.id for member in list_supervisors(pupil)}


def _find_readable_conversation_id(pupil: Pupil, parties: Parties) -> UUID | None:
    return db.session.scalar(
        select(Conversation.id)
        .filter_by(
            pupil_id=pupil.id,
            parent_member_id=parties.parent.id,
            teacher_member_id=parties.teacher_id,
        )
        .where(HAS_READABLE_MESSAGE)
    )


@bypass_row_policies()
def _build_recipient(
    pupil: Pupil, parties: Parties, details: PartyDetailsResponse, conversation_id: UUID | None
) -> MessageRecipientResponse:
    row = db.session.execute(select_parties(pupil.id, parties.parent.id, parties.teacher_id)).one()
    return MessageRecipientResponse.from_entity(
        row,
        **dict(details),
        conversation_id=conversation_id,
        side=parties.side,
        teacher_member_id=parties.teacher_id,
    )
