"""A school with two classes, each with one row in every table."""

from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

from nipo import models
from tests.support import factories
from tests.support.application import NOW, TODAY


def create_populated_school():
    school = factories.create_school()
    admin = factories.create_member(school, "admin")
    official = factories.create_member(school, "official")
    factories.create_closure(school, TODAY + timedelta(days=1), TODAY + timedelta(days=2))
    factories.insert_row(
        models.Invite(school_id=school.id, code=uuid4().hex[:6], role="teacher", expires_at=NOW)
    )
    factories.insert_row(
        models.DeletionRequest(school_id=school.id, member_id=admin.id, created_at=NOW)
    )
    factories.insert_row(models.SignInCode(email=uuid4().hex, code_hash="hash", expires_at=NOW))
    own_class, other_class = (_create_populated_class(school) for _ in range(2))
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
    pupil = factories.create_pupil(class_group)
    slot = factories.create_slot(class_group, teacher)
    factories.create_parent_link(parent, pupil)
    factories.create_roll(slot, TODAY, absent=[pupil])
    insert_school_row(
        models.Substitution, slot_id=slot.id, date=TODAY, teacher_member_id=teacher.id
    )
    submission = insert_school_row(
        models.RollSubmission,
        client_id=uuid4(),
        slot_id=slot.id,
        date=TODAY,
        author_member_id=teacher.id,
        created_at=NOW,
        outcome="applied",
    )
    insert_school_row(
        models.RollChange, submission_id=submission.id, pupil_id=pupil.id, status="absent"
    )
    insert_school_row(
        models.Excuse,
        pupil_id=pupil.id,
        start_date=TODAY,
        end_date=TODAY,
        author_member_id=parent.id,
        state="pending",
        created_at=NOW,
    )
    alert = factories.create_alert(pupil)
    insert_school_row(models.AlertNote, alert_id=alert.id, created_at=NOW, text="Confidential")
    notification = insert_school_row(
        models.Notification,
        pupil_id=pupil.id,
        recipient_member_id=parent.id,
        created_at=NOW,
        next_attempt_at=NOW,
    )
    insert_school_row(models.AlertNotification, alert_id=alert.id, notification_id=notification.id)
    return SimpleNamespace(
        class_group=class_group, teacher=teacher, parent=parent, pupil=pupil, slot=slot
    )
