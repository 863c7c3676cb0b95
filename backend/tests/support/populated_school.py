"""A school with two classes, each with one row in every table."""

from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

from nipo import models
from tests.support import factories
from tests.support.application import open_system_session
from tests.support.dates import LAST_WEEK, NOW, TODAY, TOMORROW
from tests.support.groups import create_group
from tests.support.messages import create_announcement, create_message
from tests.support.supervisors import create_supervisor


def create_populated_school():
    school = factories.create_school()
    admin = factories.create_member(school, "admin")
    official = factories.create_member(school, "official")
    closure = factories.create_closure(school, TOMORROW, TODAY + timedelta(days=2))
    factories.create_invite(school)
    factories.create_deletion_request(admin)
    factories.insert_row(models.SignInCode(subject=uuid4().hex, code_hash="hash", expires_at=NOW))
    with open_system_session() as session:
        session.merge(models.SmsCodeDay(utc_date=NOW.date()))
    factories.insert_row(
        models.SmsOptOut(school_id=school.id, phone="+221770000000", reason="requested")
    )
    factories.insert_row(models.SmsUsage(school_id=school.id, month_start=TODAY, segment_count=1))
    own_class, other_class = (_create_populated_class(school) for _ in range(2))
    for item in (own_class, other_class):
        key = {"closure_id": closure.id, "class_id": item.class_group.id}
        factories.insert_row(models.ClosureClass(school_id=school.id, **key))
    members = {
        "admin": admin,
        "official": official,
        "teacher": own_class.teacher,
        "parent": own_class.parent,
    }
    for member in members.values():
        factories.create_client(member.user_id)
    return SimpleNamespace(
        school=school, members=members, own_class=own_class, other_class=other_class
    )


def _create_populated_class(school):
    def insert_school_row(model, **values):
        return factories.insert_row(model(school_id=school.id, **values))

    class_group = factories.create_class(school)
    teacher = factories.create_member(school, "teacher")
    parent = factories.create_member(school, "parent")
    create_supervisor(school, class_group)
    pupil = factories.create_pupil(class_group)
    slot = factories.create_slot(class_group, teacher)
    factories.create_parent_link(parent, pupil)
    insert_school_row(
        models.Promotion, class_id=class_group.id, date=TODAY, enrollment_ids=[], ended_slot_ids=[]
    )
    factories.create_roll(slot, TODAY, absent=[pupil])
    create_group(class_group, [pupil])
    factories.create_substitution(slot, teacher)
    factories.create_cancellation(slot, LAST_WEEK)
    insert_school_row(models.LessonReassignment, slot_id=slot.id, teacher_member_id=teacher.id)
    submission = factories.create_submission(slot, "applied")
    insert_school_row(
        models.RollChange,
        submission_id=submission.id,
        class_id=class_group.id,
        pupil_id=pupil.id,
        status="absent",
    )
    factories.create_excuse(pupil, "pending", author_member_id=parent.id)
    alert = factories.create_alert(pupil)
    factories.create_alert_note(alert)
    factories.create_case(pupil)
    notification = insert_school_row(
        models.Notification,
        pupil_id=pupil.id,
        recipient_member_id=parent.id,
        created_at=NOW,
        next_attempt_at=NOW,
    )
    insert_school_row(models.AlertNotification, alert_id=alert.id, notification_id=notification.id)
    conversation_id = create_message(pupil, parent).conversation_id
    insert_school_row(
        models.ReadMarker, conversation_id=conversation_id, member_id=parent.id, read_until=NOW
    )
    create_announcement(teacher, parent)
    return SimpleNamespace(
        class_group=class_group, teacher=teacher, parent=parent, pupil=pupil, slot=slot
    )
