"""Requests for members, invites and deletion requests."""

from tests.support.responses import list_items, read_json

INVITE_INVALID = (422, "invite_invalid")


def post_parent(client, school_id, **fields):
    return client.post("/members", json={"school_id": school_id, "role": "parent"} | fields)


def patch_member(client, member, **changes):
    return client.patch(f"/members/{member.id}", json=changes)


def post_invite(client, school, role, **fields):
    return client.post("/invites", json={"school_id": school.id, "role": role} | fields)


def redeem_invite(client, code, **overrides):
    payload = {"code": code, "display_name": "Paul Mendy"}
    return client.post("/invites/redeem", json=payload | overrides)


def post_deletion_request(client, member, successor=None):
    payload = {"member_id": member.id, "successor_member_id": successor and successor.id}
    return client.post("/deletion-requests", json=payload)


def finish_deletion_request(client, request_response, **fields):
    path = f"/deletion-requests/{read_json(request_response)['id']}"
    return client.patch(path, json={"state": "done"} | fields)


def erase_member(admin_client, member, **fields):
    request_response = post_deletion_request(admin_client, member)
    return read_json(finish_deletion_request(admin_client, request_response, **fields))


def map_unreachable_reasons(admin_client):
    items = list_items(admin_client, "/unreachable-pupils")
    return {item["first_name"]: item["reason"] for item in items}
