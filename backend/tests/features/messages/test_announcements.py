import pytest

from tests.support.accounts import put_push_token
from tests.support.commands import run_command
from tests.support.factories import create_class, create_member, create_parent_link, create_pupil
from tests.support.members import patch_member
from tests.support.messages import (
    SMS_PHONE,
    create_sms_parent,
    create_sms_parents,
    get_sms_usage,
    list_unread_counts,
    post_announcement,
    post_message,
)
from tests.support.notifications import run_task, send_notifications
from tests.support.responses import FORBIDDEN, get_error, list_items, list_values, read_json
from tests.support.schools import patch_school


def count_recipients(client, school, **fields):
    result = read_json(post_announcement(client, school, dry_run=True, **fields))
    return result["recipient_count"], result["sms_segment_count"]


def test_dry_run_counts_segments_and_stores_nothing(admin_client, school, sms_parent):
    assert count_recipients(admin_client, school, body="a" * 200) == (1, 2)
    assert list_items(admin_client, "/announcements") == []


def test_shared_number_gets_one_sms(admin_client, school, class_group, sms_parent, notifier):
    create_sms_parent(school, create_pupil(class_group))
    post_announcement(admin_client, school)

    run_task("send_announcement_batch")

    assert [(sms.phone, sms.body) for sms in notifier.sms_messages] == [
        (SMS_PHONE, "Collège Baobab: Réunion samedi")
    ]


def test_number_of_a_parent_with_a_push_token_gets_no_sms(
    admin_client, school, pupil, parent, parent_client
):
    put_push_token(parent_client)
    create_sms_parent(school, pupil, parent.phone)

    assert count_recipients(admin_client, school) == (1, 0)


def test_parent_of_a_withdrawn_pupil_is_no_recipient(admin_client, school, class_group):
    create_sms_parent(school, create_pupil(class_group, withdrawn=True))

    assert count_recipients(admin_client, school) == (0, 0)


def test_parent_reads_only_announcements_to_their_classes(
    admin_client, parent_client, school, class_group
):
    post_announcement(admin_client, school, class_ids=[class_group.id])
    post_announcement(admin_client, school, class_ids=[create_class(school, "5e B").id])
    post_announcement(admin_client, school, audience="staff")

    assert list_values(parent_client, "/announcements", "class_names") == [["6e A"]]


def test_segment_count_includes_the_schools_phone(admin_client, school, sms_parent):
    body = "a" * (160 - len(f"{school.name}: "))
    assert count_recipients(admin_client, school, body=body) == (1, 1)

    patch_school(admin_client, school, phone="+221338210000")

    assert count_recipients(admin_client, school, body=body) == (1, 2)


def test_staff_announcement_is_unread_until_it_is_marked(admin_client, teacher_client, school):
    announcement_id = post_announcement(admin_client, school, audience="staff").json["id"]
    assert list_unread_counts(teacher_client, "announcement_count") == [1]

    teacher_client.put(f"/announcements/{announcement_id}/read-marker")

    assert list_values(teacher_client, "/announcements", "is_unread") == [False]


def test_teachers_announcement_reaches_only_the_app(
    teacher_client, school, slot, parent, sms_parent
):
    assert count_recipients(teacher_client, school, class_ids=[slot.class_id]) == (1, 0)


def test_teacher_cannot_announce_to_another_class(teacher_client, school, class_group):
    assert (
        get_error(post_announcement(teacher_client, school, class_ids=[class_group.id]))
        == FORBIDDEN
    )


def test_only_the_sender_gets_delivery_counts(admin_client, parent_client, school):
    post_announcement(admin_client, school)

    run_task("send_announcement_batch")

    assert list_values(admin_client, "/announcements", "delivery")[0]["sent_count"] == 1
    assert list_values(parent_client, "/announcements", "delivery") == [None]


def test_opt_out_before_the_send_releases_the_segments(admin_client, school, sms_parent):
    post_announcement(admin_client, school)
    patch_member(admin_client, sms_parent, sms_enabled=False)

    run_task("send_announcement_batch")

    assert get_sms_usage(admin_client, school)["segment_count"] == 0


@pytest.fixture
def consume_segments(admin_client, school):
    """A function that uses some of the school's 10 monthly segments."""
    run_command("schools", "set-sms-limit", school.id, 10)

    def announce_to_new_class(segment_count):
        class_group = create_class(school, "5e B")
        create_sms_parents(create_pupil(class_group), segment_count)
        return post_announcement(admin_client, school, class_ids=[class_group.id])

    return announce_to_new_class


def test_announcement_above_80_percent_is_refused_whole(consume_segments, admin_client):
    response = consume_segments(9)

    assert get_error(response) == (409, "sms_limit_reached")
    assert response.json["details"] == {"segment_count": 9, "remaining_count": 8}
    assert list_items(admin_client, "/announcements") == []


def test_message_above_80_percent_is_refused(consume_segments, admin_client, pupil, sms_parent):
    consume_segments(8)

    assert get_error(post_message(admin_client, pupil)) == (409, "sms_limit_reached")
    assert list_items(admin_client, "/conversations") == []


def test_alert_is_sent_above_80_percent(
    consume_segments, roll_submitter, pupil, sms_parent, notifier
):
    consume_segments(8)
    roll_submitter.submit_day([pupil], "AAA")

    send_notifications()

    assert SMS_PHONE in [sms.phone for sms in notifier.sms_messages]


@pytest.mark.parametrize(("segment_count", "expected_kinds"), [(6, []), (7, ["sms_limit_warning"])])
def test_admins_are_warned_at_70_percent(
    consume_segments, admin_client, school, notifier, segment_count, expected_kinds
):
    put_push_token(admin_client)
    consume_segments(segment_count)

    send_notifications()

    assert [push.data["kind"] for push in notifier.push_messages] == expected_kinds
    assert get_sms_usage(admin_client, school)["is_near_limit"] is bool(expected_kinds)


@pytest.mark.parametrize(("side", "expected_audience"), [("parent", "parents"), ("staff", "staff")])
def test_side_separates_the_announcements_of_a_teacher_who_is_a_parent(
    admin_client, teacher_client, school, teacher, pupil, side, expected_audience
):
    create_parent_link(create_member(school, "parent", user_id=teacher.user_id), pupil)
    for audience in ("parents", "staff"):
        post_announcement(admin_client, school, audience=audience)

    audiences = list_values(teacher_client, "/announcements", "audience", side=side)
    counts = list_unread_counts(teacher_client, "announcement_count")

    assert (audiences, counts) == ([expected_audience], [1, 1])
