from sqlalchemy import exists, or_, select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.members.invites.queries import build_redeemable_condition
from nipo.models import Invite, Member, School, User


@bypass_row_policies()
def can_receive_sign_in_code(phone: str, invite_code: str | None) -> bool:
    conditions = (
        exists().where(User.phone == phone),
        # The member index on phone starts with school_id.
        exists().where(
            Member.school_id.in_(select(School.id)), Member.phone == phone, Member.active
        ),
        exists().where(Invite.code == invite_code, build_redeemable_condition()),
    )
    return db.session.scalars(select(or_(*conditions))).one()
