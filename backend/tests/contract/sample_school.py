"""A school with one resource of each kind, and a valid value for each request field."""

from dataclasses import dataclass
from datetime import date
from uuid import uuid4

from nipo import models
from nipo_dev.local_settings import CALLBACK_TOKEN
from tests.support import factories
from tests.support.dates import NOW, TODAY
from tests.support.groups import create_group
from tests.support.messages import create_announcement, create_message, get_conversation

BIRTH_DATE = date(2013, 11, 17)
PARENT_PHONE = "+221771234567"
TEACHER_PHONE = "+221781112233"
CLASSMATE_NAME = "Coumba"
OTHER_CLASS_PUPIL_NAME = "Ndeye"
EXCUSE_TEXT = "Malaria"
FOLLOW_UP_TEXT = "Plans to marry"
FOLLOW_UP_ACTION = "home_visit"


@dataclass(frozen=True)
class SampleSchool:
    """values names the teacher's own class and slot, and the parent's own child."""

    school: models.School
    members: dict[str, models.Member]
    ids: dict[str, str]
    values: dict[str, object]

    def create_client(self, role):
        return factories.create_client(self.members[role].user_id)


def create_sample_school():
    school = factories.create_school()
    members = {
        "admin": factories.create_member(school, "admin"),
        "teacher": factories.create_member(school, "teacher", phone=TEACHER_PHONE),
        "official": factories.create_member(
            school, "official", user_id=factories.create_user(is_allowed_school_creator=True).id
        ),
        "parent": factories.create_member(school, "parent", phone=PARENT_PHONE),
    }
    resources = _create_resources(school, members["teacher"], members["parent"])
    ids = {f"{name}_id": str(resource.id) for name, resource in resources.items()}
    ids["import_id"] = str(resources["classmate"].import_id)
    return SampleSchool(
        school, members, ids, _build_values(ids) | {"code": resources["invite"].code}
    )


def _create_resources(school, teacher, parent):
    other_teacher = factories.create_member(school, "teacher", user_id=None)
    former_member = factories.create_member(school, "teacher", user_id=None, active=False)
    class_group = factories.create_class(school)
    other_class = factories.create_class(school, "5e B")
    pupil = factories.create_pupil(class_group, birth_date=BIRTH_DATE, parent_phone=PARENT_PHONE)
    classmate = factories.create_pupil(
        class_group, CLASSMATE_NAME, import_id=uuid4(), imported_at=NOW
    )
    other_pupil = factories.create_pupil(other_class, OTHER_CLASS_PUPIL_NAME)
    factories.create_parent_link(parent, pupil)

    slot = factories.create_slot(class_group, teacher)
    factories.create_roll(slot, TODAY, absent=[pupil, classmate])
    factories.create_roll(
        factories.create_slot(other_class, other_teacher), TODAY, absent=[other_pupil]
    )
    alert, _, _ = map(factories.create_alert, [pupil, classmate, other_pupil])
    note = factories.create_alert_note(alert, text=FOLLOW_UP_TEXT, action=FOLLOW_UP_ACTION)

    message = create_message(pupil, parent)
    return {
        "school": school,
        "class": class_group,
        "pupil": pupil,
        "classmate": classmate,
        "slot": slot,
        "group": create_group(class_group, [pupil, classmate]),
        "alert": alert,
        "note": note,
        "case": factories.create_case(classmate),
        "member": parent,
        "parent_member": parent,
        "conversation": get_conversation(message),
        "message": message,
        "announcement": create_announcement(other_teacher, parent),
        "related_member": factories.create_member(
            school, "parent", user_id=None, phone=PARENT_PHONE
        ),
        "teacher_member": other_teacher,
        "successor_member": teacher,
        "involved_member": teacher,
        "assignee_member": teacher,
        "term": factories.create_term(school, date(2027, 4, 12), date(2027, 6, 30)),
        "closure": factories.create_closure(school, date(2027, 3, 8), date(2027, 3, 9)),
        "invite": factories.create_invite(school),
        "request": factories.create_deletion_request(former_member),
        "substitution": factories.create_substitution(slot, other_teacher),
        "cancellation": factories.create_cancellation(slot, date(2027, 3, 4)),
        "submission": factories.create_submission(slot, "pending_approval"),
        "excuse": factories.create_excuse(
            pupil, "pending", note=EXCUSE_TEXT, author_member_id=parent.id
        ),
    }


def _build_values(ids):
    return ids | {
        "alert_ids": [ids["alert_id"]],
        "pupil_ids": [ids["pupil_id"]],
        "class_ids": [ids["class_id"]],
        "member_ids": [ids["teacher_member_id"]],
        "sibling_ids": [ids["classmate_id"]],
        "related_member_ids": [ids["related_member_id"]],
        "submission_ids": [ids["submission_id"]],
        "records": [{"pupil_id": ids["pupil_id"], "status": "late"}],
        "moves": [],
        "withdrawals": [
            {"pupil_id": ids[name], "reason": "graduation"} for name in ("pupil_id", "classmate_id")
        ],
        "client_id": str(uuid4()),
        "email": "awa@example.org",
        "token": CALLBACK_TOKEN,
        "audience": "parents",
        "body": "Text",
        "push_token": "device-token",
        "country": "SN",
        "timezone": "Africa/Nairobi",
        "role": "teacher",
        "gender": "F",
        "reason": "dropout",
        "action": "call",
        "outcome": "applied",
        "dry_run": False,
        "year": 2026,
        "weekday": 1,
        "start": "10:00",
        "end": "11:00",
        "date": str(TODAY),
        "birth_date": "2014-04-03",
        **dict.fromkeys(["start_date", "term_start"], "2027-10-04"),
        **dict.fromkeys(["end_date", "term_end"], "2027-12-18"),
        **dict.fromkeys(["phone", "parent_phone"], "77 000 11 22"),
        **dict.fromkeys(["name", "first_name", "last_name", "display_name"], "Awa"),
        **dict.fromkeys(["city", "level", "subject", "new_name"], "Text"),
    }
