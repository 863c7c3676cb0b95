"""Members' numbers and SMS opt-outs. An opt-out belongs to a number, in one school."""

from collections.abc import Mapping, Set
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import db, has_row
from nipo.features.members.parent_links.queries import list_linked_pupil_ids
from nipo.models import Invite, Member, Pupil, SmsOptOut, User
from nipo.rules.enums import OptOutReason


def change_phone(member: Member, phone: str | None, *, is_self_declared: bool = False) -> None:
    """Set the member's number, and keep the earlier one unless it was only a typing error."""
    if member.phone and member.phone != phone and _is_confirmed_phone(member):
        member.previous_phones = sorted(member.phones - {phone})
    assign_phone(member, phone, is_self_declared=is_self_declared)


def record_account_phone(member: Member, phone: str) -> None:
    """Make a revocation or an erasure of member cover the number that their account has."""
    if phone not in member.phones:
        member.previous_phones = sorted([*member.previous_phones, phone])


def assign_phone(member: Member, phone: str | None, *, is_self_declared: bool = False) -> None:
    if phone != member.phone:
        assign_new_phones(member.school_id, {member: phone}, is_self_declared=is_self_declared)


@bypass_row_policies()
def assign_new_phones(
    school_id: UUID, phones: Mapping[Member, str | None], *, is_self_declared: bool = False
) -> None:
    """The requested opt-out of an account, or of a parent who had no number, extends to phones."""
    # The earlier number can belong to another person, so the codes sent to it are deleted.
    db.session.execute(
        delete(Invite).where(
            Invite.member_id.in_(member.id for member in phones),
            Invite.used_at.is_(None),
            Invite.sms_link.is_not(None),
        )
    )
    opted_out_members = list(filter(_has_own_opt_out, phones))
    opted_out_phones = list_opted_out_phones(school_id)
    for member, phone in phones.items():
        member.phone = phone
        member.is_phone_self_declared = is_self_declared
        member.sms_enabled = phone not in opted_out_phones
    for member in opted_out_members:
        set_sms_enabled(member, is_enabled=False)


def list_opted_out_phones(school_id: UUID) -> set[str]:
    return set(db.session.scalars(select(SmsOptOut.phone).filter_by(school_id=school_id)))


@bypass_row_policies()
def set_sms_enabled(member: Member, *, is_enabled: bool) -> None:
    member.sms_enabled = is_enabled
    if member.phone is None or not member.is_parent:
        return
    if _is_another_familys_phone(member, member.phone):
        member.sms_enabled &= member.phone not in list_opted_out_phones(member.school_id)
    else:
        set_phone_sms_enabled(member.school_id, member.phone, is_enabled=is_enabled)


def set_phone_sms_enabled(school_id: UUID, phone: str, *, is_enabled: bool) -> None:
    db.session.execute(delete(SmsOptOut).filter_by(school_id=school_id, phone=phone))
    if is_enabled:
        _update_parents(school_id, {phone}, sms_enabled=True)
    else:
        insert_opt_outs(school_id, {phone}, OptOutReason.REQUESTED)


def insert_opt_outs(school_id: UUID, phones: Set[str], reason: OptOutReason) -> None:
    """A number that has an opt-out keeps its reason."""
    db.session.add_all(
        SmsOptOut(school_id=school_id, phone=phone, reason=reason)
        for phone in phones - list_opted_out_phones(school_id)
    )
    _update_parents(school_id, phones, sms_enabled=False)


def resume_sms(school_id: UUID, phones: Set[str]) -> None:
    """Delete the opt-outs that a revocation or a deletion request added."""
    _delete_opt_outs(
        school_id, SmsOptOut.phone.in_(phones), SmsOptOut.reason == OptOutReason.ACCESS_ENDED
    )


def erase_unused_opt_outs(school_id: UUID, phones: Set[str]) -> None:
    """Delete the opt-out of each of phones that no member or pupil of the school has."""
    _delete_opt_outs(
        school_id,
        SmsOptOut.phone.in_(phones),
        ~exists().where(Member.school_id == school_id, Member.phone == SmsOptOut.phone),
        ~exists().where(Pupil.school_id == school_id, Pupil.parent_phone == SmsOptOut.phone),
    )


def filter_active_parent_phones(school_id: UUID, phones: Set[str]) -> set[str]:
    statement = select(Member.phone).where(
        Member.active, _build_parent_condition(school_id, phones)
    )
    return set(filter(None, db.session.scalars(statement)))


def _is_another_familys_phone(parent: Member, phone: str) -> bool:
    """Typing a number gives no control over the SMS of the other parents who have it."""
    return (
        parent.is_phone_self_declared
        and has_row(_build_parent_condition(parent.school_id, {phone}), Member.id != parent.id)
        and not has_row(User.id == parent.user_id, User.phone == parent.phone)
        and not _is_parent_phone_of_child(parent)
    )


def _has_own_opt_out(member: Member) -> bool:
    if member.sms_enabled or member.phone is None or not member.is_parent:
        return not member.sms_enabled
    return member.user_id is not None and not has_row(
        SmsOptOut.school_id == member.school_id,
        SmsOptOut.phone == member.phone,
        SmsOptOut.reason == OptOutReason.ACCESS_ENDED,
    )


def _is_confirmed_phone(member: Member) -> bool:
    return member.user_id is not None or _is_parent_phone_of_child(member)


def _is_parent_phone_of_child(member: Member) -> bool:
    return has_row(Pupil.id.in_(list_linked_pupil_ids(member)), Pupil.parent_phone == member.phone)


def _delete_opt_outs(school_id: UUID, *conditions: ColumnElement[bool]) -> None:
    phones = db.session.scalars(
        delete(SmsOptOut)
        .filter_by(school_id=school_id)
        .where(*conditions)
        .returning(SmsOptOut.phone)
    )
    _update_parents(school_id, set(phones), sms_enabled=True)


def _update_parents(school_id: UUID, phones: Set[str], *, sms_enabled: bool) -> None:
    statement = update(Member).where(_build_parent_condition(school_id, phones))
    db.session.execute(statement.values(sms_enabled=sms_enabled))


def _build_parent_condition(school_id: UUID, phones: Set[str]) -> ColumnElement[bool]:
    return and_(Member.school_id == school_id, Member.is_parent, Member.phone.in_(phones))
