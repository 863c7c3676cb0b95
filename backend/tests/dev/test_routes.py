import pytest

from nipo_dev.routes import create_dev_routes
from tests.support.messages import list_messages, send_message
from tests.support.notifications import send_notifications


@pytest.mark.parametrize(
    ("client_address", "host", "expected_status"),
    [
        ("127.0.0.1", "localhost", 200),
        ("192.0.2.7", "localhost", 403),
        ("127.0.0.1", "example.org", 400),
    ],
)
def test_messages_are_served_only_on_loopback(app, notifier, client_address, host, expected_status):
    client = create_dev_routes(app, [], notifier).test_client()

    response = client.get(
        "/messages", headers={"Host": host}, environ_base={"REMOTE_ADDR": client_address}
    )

    assert response.status_code == expected_status


def test_report_and_reply_reach_the_conversation(app, notifier, admin_client, pupil, parent):
    client = create_dev_routes(app, [], notifier).test_client()
    message = send_message(admin_client, pupil)
    send_notifications()

    client.post("/sms-reports", json={"phone": parent.phone, "status": "delivered"})
    client.post("/sms-replies", json={"phone": parent.phone, "body": "Oui"})

    reply, invitation = list_messages(admin_client, message)
    assert (invitation["delivery_state"], reply["body"]) == ("delivered", "Oui")
