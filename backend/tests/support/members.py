"""Requests shared by the member tests."""


def patch_member(client, member, **changes):
    return client.patch(f"/members/{member.id}", json=changes)
