"""Requests and data for the tests of class supervisors."""

from nipo.models import ClassSupervisor
from tests.support.factories import create_member, insert_row


def create_supervisor(school, class_group, position=0, **overrides):
    """Return a new teacher who has no lesson and supervises class_group."""
    member = create_member(school, "teacher", "Ibrahima Fall", **overrides)
    insert_row(
        ClassSupervisor(
            school_id=school.id, class_id=class_group.id, member_id=member.id, position=position
        )
    )
    return member


def put_supervisors(client, class_group, members):
    member_ids = [str(member.id) for member in members]
    return client.put(f"/classes/{class_group.id}/supervisors", json={"member_ids": member_ids})
