from sqlalchemy import select

from nipo.access.caller import Caller
from nipo.database.session import db
from nipo.features.alerts.schemas import ParentContactResponse
from nipo.models import Member, ParentLink, Pupil
from nipo.rules.enums import Role


def list_parent_contacts(caller: Caller, pupil: Pupil) -> list[ParentContactResponse] | None:
    """Return the family's distinct phone numbers, or None unless caller is an admin."""
    if not caller.has_role(pupil.school_id, Role.ADMIN):
        return None
    rows = db.session.execute(
        select(Member.phone, Member.display_name)
        .join(ParentLink, ParentLink.parent_member_id == Member.id)
        .where(ParentLink.pupil_id == pupil.id, Member.active)
        .order_by(Member.sort_key)
    )
    names_by_phone = {phone: name for phone, name in rows if phone}
    if pupil.parent_phone:
        names_by_phone.setdefault(pupil.parent_phone, None)
    return [ParentContactResponse(name=name, phone=phone) for phone, name in names_by_phone.items()]
