from uuid import UUID

from sqlalchemy import select, union_all

from nipo.database.access import bypass_row_policies
from nipo.database.session import db, has_row
from nipo.features.members.invites.queries import build_redeemable_condition
from nipo.models import Invite, Member, School, User


@bypass_row_policies()
def list_code_school_ids(phone: str, invite_code: str | None) -> list[UUID | None]:
    """Return the schools that know phone or invite_code, or [None] if only an account has it."""
    # The member index on phone starts with school_id.
    has_phone = Member.school_id.in_(select(School.id)) & (Member.phone == phone)
    has_account_phone = Member.user_id.in_(select(User.id).filter_by(phone=phone))
    statement = union_all(
        select(Member.school_id).where(has_phone, Member.active),
        select(Member.school_id).where(has_account_phone, Member.active),
        select(Invite.school_id).where(Invite.code == invite_code, build_redeemable_condition()),
    )
    if school_ids := db.session.scalars(statement).all():
        return list(school_ids)
    return [None] if has_row(User.phone == phone) else []
