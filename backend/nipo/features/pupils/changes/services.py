"""The changes to pupils that also affect other tables.

Each takes a batch, since an import can change every pupil while it holds the school's write lock.
The caller authorizes the change and publishes it.
"""

from collections.abc import Mapping
from datetime import date
from itertools import permutations
from uuid import UUID

from nipo.access.entities import get_entities
from nipo.errors import ConflictError
from nipo.features.aggregates.roll_counts.services import adjust_roll_counts
from nipo.features.aggregates.services import recount_class_days
from nipo.features.members.sms_parents.services import PhoneChange, move_sms_parents
from nipo.features.pupils.enrollments.queries import fetch_latest_enrollments
from nipo.features.pupils.enrollments.services import ClassMove, move_pupils, resolve_change_date
from nipo.integrations.clock import get_today
from nipo.models import ClassGroup, Pupil, School
from nipo.rules.enums import Gender


def change_parent_phones(school_id: UUID, phones: Mapping[Pupil, str | None]) -> None:
    changes = {
        pupil.id: PhoneChange(pupil.parent_phone, phone)
        for pupil, phone in phones.items()
        if pupil.parent_phone and pupil.parent_phone != phone
    }
    for pupil, phone in phones.items():
        pupil.parent_phone = phone
    move_sms_parents(school_id, changes)


def change_genders(school_id: UUID, genders: Mapping[Pupil, Gender]) -> None:
    """Each of genders must differ from its pupil's current one."""
    for old_gender, new_gender in permutations(Gender, 2):
        if pupil_ids := [pupil.id for pupil, gender in genders.items() if gender == new_gender]:
            increments = {old_gender: -1, new_gender: 1}
            recount_class_days(school_id, adjust_roll_counts(school_id, pupil_ids, increments))
    for pupil, gender in genders.items():
        pupil.gender = gender


def change_classes(school: School, class_ids: Mapping[Pupil, UUID], move_date: date) -> None:
    for class_group in get_entities(ClassGroup, set(class_ids.values()), school_id=school.id):
        class_group.require_active()
    today = get_today(school.timezone)
    enrollments = fetch_latest_enrollments([pupil.id for pupil in class_ids])
    moves = []
    for pupil, class_id in class_ids.items():
        if pupil.withdrawn:
            raise ConflictError("pupil_withdrawn", f"pupil_id={pupil.id} is withdrawn")
        enrollment = enrollments[pupil.id]
        start_date = resolve_change_date(
            move_date, enrollment.start_date, today, field="enrollment_start_date"
        )
        moves.append(ClassMove(pupil, enrollment, class_id, start_date))
    move_pupils(moves)
