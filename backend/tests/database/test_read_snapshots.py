"""A request that only reads sees one state of the database, whatever commits meanwhile."""

from functools import partial

from nipo.features.messages.recipients import queries as recipient_queries
from tests.support.load import run_simultaneously
from tests.support.responses import list_values


def test_read_completes_when_its_pupil_is_deleted_between_statements(
    monkeypatch, admin_client, parent, pupil
):
    fetch_details = recipient_queries.fetch_party_details

    def delete_pupil_and_fetch_details(*arguments):
        run_simultaneously([partial(admin_client.delete, f"/pupils/{pupil.id}")])
        return fetch_details(*arguments)

    monkeypatch.setattr(recipient_queries, "fetch_party_details", delete_pupil_and_fetch_details)
    path = f"/pupils/{pupil.id}/message-recipients"

    assert list_values(admin_client, path, "parent_member_id") == [str(parent.id)]
