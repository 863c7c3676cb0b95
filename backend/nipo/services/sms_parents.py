from uuid import uuid4

from nipo.database.session import db
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Member, ParentLink
from nipo.queries.caller import Caller
from nipo.queries.sms_parents import list_phone_groups
from nipo.rules.enums import Role
from nipo.schemas.sms_parents import SmsParentsCreate
from nipo.services.authorization import authorize_write


def create_sms_parents(caller: Caller, request: SmsParentsCreate) -> int:
    """Link each pupil in scope to a parent with their parent_phone. Return the pupil count."""
    school_id = authorize_write(caller, request.school_id, Role.ADMIN).school_id
    confirmed_phones = set(request.confirmed_phones)
    links = []
    for group in list_phone_groups(request):
        parent = group.parent
        for pupil in group.pupils:
            if parent is None or group.phone not in confirmed_phones:
                parent = Member(
                    id=uuid4(),
                    school_id=school_id,
                    role=Role.PARENT,
                    phone=group.phone,
                    # An opt-out holds for the number, whichever pupil a message is about.
                    sms_enabled=all(other_parent.sms_enabled for other_parent in group.parents),
                )
                db.session.add(parent)
            links.append(
                ParentLink(school_id=school_id, parent_member_id=parent.id, pupil_id=pupil.id)
            )
    db.session.flush()
    db.session.add_all(links)

    pupil_ids = [link.pupil_id for link in links]
    publish_change(school_id, Topic.MEMBERS, roles=[Role.ADMIN], pupil_ids=pupil_ids)
    return len(links)
