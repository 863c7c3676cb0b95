from contextlib import ExitStack
from datetime import timedelta

import pytest

from nipo_dev.sockets import (
    open_authenticated_socket,
    open_socket,
    receive_event,
    request_socket_id,
)
from tests.support.accounts import get_client_token
from tests.support.alerts import patch_alert
from tests.support.cases import post_note
from tests.support.dates import TODAY
from tests.support.factories import (
    create_alert,
    create_class,
    create_client,
    create_member,
    create_pupil,
    create_roll,
    create_slot,
)
from tests.support.members import patch_member
from tests.support.messages import put_read_marker, send_message
from tests.support.notifications import open_alerts, send_notifications
from tests.support.rolls import create_substitute_client, submit_roll


@pytest.fixture
def connect_client(app, server_url):
    def open_client_socket(client):
        # An event of an earlier request would otherwise arrive during the handshake or after it.
        app.extensions["event_publisher"].join()
        token = get_client_token(client)
        return exit_stack.enter_context(open_authenticated_socket(server_url, token))

    with ExitStack() as exit_stack:
        yield open_client_socket


@pytest.fixture
def list_events(app):
    def list_connection_events(connection):
        """Read up to a broadcast sentinel, so that an absent event needs no timeout."""
        app.extensions["event_publisher"].join()
        app.extensions["socketio"].emit("sentinel")
        return list(iter(lambda: receive_event(connection), ["sentinel"]))

    return list_connection_events


def build_event(school, topic):
    return ["change", {"school_id": str(school.id), "topic": topic}]


@pytest.mark.parametrize("role", ["admin", "teacher", "official", "parent"])
def test_roll_sends_each_role_only_the_school_and_the_topic(
    role_client, connect_client, list_events, teacher_client, school, slot, pupil
):
    connection = connect_client(role_client)

    submit_roll(teacher_client, slot, [pupil], absent=[pupil])

    assert list_events(connection) == [build_event(school, "rolls")]


@pytest.mark.parametrize(
    ("is_confidential", "expected_roles"), [(True, ["admin"]), (False, ["admin", "supervisor"])]
)
def test_note_sends_an_event_only_to_its_readers(
    request, connect_client, list_events, admin_client, slot, pupil, is_confidential, expected_roles
):
    connections = {
        role: connect_client(request.getfixturevalue(f"{role}_client"))
        for role in ("admin", "supervisor", "teacher", "official", "parent")
    }

    post_note(admin_client, pupil, text="Called", is_confidential=is_confidential)

    assert [role for role in connections if list_events(connections[role])] == expected_roles


def test_roll_skips_only_the_socket_that_it_names(
    server_url, connect_client, list_events, teacher_client, school, slot, pupil
):
    other_connection = connect_client(teacher_client)
    with open_socket(server_url) as connection:
        socket_id = request_socket_id(connection, get_client_token(teacher_client))

        submit_roll(teacher_client, slot, [pupil], socket_id=socket_id)

        assert list_events(connection) == []
    assert list_events(other_connection) == [build_event(school, "rolls")]


@pytest.mark.parametrize("role", ["teacher", "parent"])
def test_roll_of_another_class_sends_nothing(
    role_client, connect_client, list_events, admin_client, school, slot
):
    other_class = create_class(school, "5e B")
    other_slot = create_slot(other_class, create_member(school, "teacher"))
    connection = connect_client(role_client)

    response = submit_roll(admin_client, other_slot, [create_pupil(other_class)])

    assert (response.status_code, list_events(connection)) == (200, [])


@pytest.mark.parametrize(("age_days", "expected_count"), [(7, 1), (14, 0)])
def test_roll_reaches_a_recent_substitute(
    connect_client, list_events, teacher_client, school, slot, pupil, age_days, expected_count
):
    substitute_client = create_substitute_client(school, slot, TODAY - timedelta(days=age_days))
    connection = connect_client(substitute_client)

    submit_roll(teacher_client, slot, [pupil])

    assert len(list_events(connection)) == expected_count


@pytest.mark.parametrize("role", ["admin", "supervisor", "teacher", "official", "parent"])
def test_alert_change_reaches_each_reader_of_the_pupil(
    role_client, connect_client, list_events, admin_client, school, slot, pupil
):
    connection = connect_client(role_client)

    patch_alert(admin_client, create_alert(pupil).id, state="acknowledged")

    assert list_events(connection) == [build_event(school, "alerts")]


def test_alert_change_in_another_class_sends_the_teacher_nothing(
    connect_client, list_events, admin_client, teacher_client, school, slot
):
    alert = create_alert(create_pupil(create_class(school, "5e B")))
    connection = connect_client(teacher_client)

    response = patch_alert(admin_client, alert.id, state="acknowledged")

    assert (response.status_code, list_events(connection)) == (200, [])


def test_roll_sends_nothing_to_another_school(
    connect_client, list_events, teacher_client, other_school, slot, pupil
):
    connection = connect_client(create_client(create_member(other_school, "admin").user_id))

    submit_roll(teacher_client, slot, [pupil])

    assert list_events(connection) == []


def test_revoked_members_open_socket_receives_nothing_further(
    connect_client, list_events, admin_client, official, official_client, slot, pupil
):
    connection = connect_client(official_client)
    patch_member(admin_client, official, active=False)
    list_events(connection)

    submit_roll(admin_client, slot, [pupil])

    assert list_events(connection) == []


def test_socket_of_an_ended_session_receives_nothing(
    connect_client, list_events, admin_client, teacher_client, slot, pupil
):
    connection = connect_client(admin_client)
    admin_client.delete("/auth/session")

    submit_roll(teacher_client, slot, [pupil])

    assert list_events(connection) == []


def test_delivery_is_announced_to_admins(
    connect_client, list_events, admin_client, school, slot, pupil
):
    create_roll(slot, TODAY, absent=[pupil])
    open_alerts(pupil)
    connection = connect_client(admin_client)

    send_notifications()

    assert list_events(connection) == [build_event(school, "deliveries")]


def test_automatic_message_sends_the_supervisor_one_event(
    connect_client, list_events, supervisor_client, school, slot, pupil, parent
):
    create_roll(slot, TODAY, absent=[pupil])
    open_alerts(pupil)
    connection = connect_client(supervisor_client)

    send_notifications()

    assert list_events(connection) == [build_event(school, "messages")]


@pytest.mark.parametrize(
    ("is_to_teacher", "staff_role"), [(True, "teacher"), (False, "supervisor")]
)
def test_message_sends_an_event_only_to_its_readers(
    request, connect_client, list_events, parent_client, slot, pupil, is_to_teacher, staff_role
):
    connections = {
        role: connect_client(request.getfixturevalue(f"{role}_client"))
        for role in ("admin", "supervisor", "teacher", "official", "parent")
    }

    teacher_id = slot.teacher_member_id if is_to_teacher else None
    send_message(parent_client, pupil, teacher_member_id=teacher_id)

    notified_roles = [role for role in connections if list_events(connections[role])]
    assert notified_roles == ["admin", staff_role, "parent"]


def test_delivery_of_an_admins_message_reaches_the_supervisor(
    connect_client, list_events, admin_client, supervisor_client, school, pupil, parent
):
    send_message(admin_client, pupil)
    connection = connect_client(supervisor_client)

    send_notifications()

    assert list_events(connection) == [build_event(school, "deliveries")]


@pytest.mark.parametrize(("role", "topic"), [("admin", "deliveries"), ("parent", "messages")])
def test_message_is_announced_to_its_author_as_a_delivery(
    request, connect_client, list_events, admin_client, school, pupil, parent, role, topic
):
    connection = connect_client(request.getfixturevalue(f"{role}_client"))

    send_message(admin_client, pupil)

    assert list_events(connection) == [build_event(school, topic)]


def test_parents_read_marker_is_announced_to_staff_as_a_delivery(
    connect_client, list_events, admin_client, parent_client, school, pupil
):
    message = send_message(admin_client, pupil)
    connection = connect_client(admin_client)

    put_read_marker(parent_client, message)

    assert list_events(connection) == [build_event(school, "deliveries")]


def test_pushes_to_staff_send_no_event_to_the_parent(
    connect_client, list_events, admin, parent_client, pupil
):
    send_message(parent_client, pupil)
    connection = connect_client(parent_client)

    send_notifications()

    assert list_events(connection) == []
