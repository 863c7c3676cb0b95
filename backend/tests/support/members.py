"""Requests shared by the member tests."""

from tests.support.responses import read_json


def patch_member(client, member, **changes):
    return client.patch(f"/members/{member.id}", json=changes)


def post_invite(client, school, role, **fields):
    return read_json(client.post("/invites", json={"school_id": school.id, "role": role} | fields))


def request_deletion(client, member):
    return read_json(client.post("/deletion-requests", json={"member_id": member.id}))


def erase_member(admin_client, member, **fields):
    path = f"/deletion-requests/{request_deletion(admin_client, member)['id']}"
    return read_json(admin_client.patch(path, json={"state": "done"} | fields))
