"""Requests and data for the tests of pupil groups."""

from uuid import UUID

from nipo.models import PupilGroup, PupilGroupMember
from tests.support.factories import insert_row
from tests.support.responses import list_items


def create_group(class_group, pupils=(), name="Spanish"):
    school_id = class_group.school_id
    group = insert_row(PupilGroup(school_id=school_id, class_id=class_group.id, name=name))
    for pupil in pupils:
        insert_row(PupilGroupMember(school_id=school_id, group_id=group.id, pupil_id=pupil.id))
    return group


def patch_group_pupils(client, group, pupils):
    pupil_ids = [pupil.id for pupil in pupils]
    return client.patch(f"/pupil-groups/{group.id}", json={"pupil_ids": pupil_ids})


def read_group_pupil_ids(client, group):
    [item] = [item for item in list_items(client, "/pupil-groups") if item["id"] == str(group.id)]
    return {UUID(pupil_id) for pupil_id in item["pupil_ids"]}
