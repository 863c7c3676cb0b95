"""The changes to pupils that also affect other tables.

Each takes a batch, since an import can change every pupil while it holds the school's write lock.
The caller authorizes the change and publishes it.
"""

from collections.abc import Mapping
from datetime import date
from uuid import UUID

from sqlalchemy import select

from nipo.access.entities import get_entities
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.errors import ConflictError
from nipo.features.aggregates.services import adjust_roll_counts, recount_class_days
from nipo.features.members.sms_parents.services import PhoneChange, move_sms_parents
from nipo.features.pupils.enrollments.queries import fetch_latest_enrollments
from nipo.features.pupils.enrollments.services import ClassMove, move_pupils, resolve_change_date
from nipo.integrations.clock import get_today
from nipo.models import ClassGroup, Pupil, RecordedClass, School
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
    recorded_pupil_ids = _filter_recorded_pupil_ids([pupil.id for pupil in genders])
    class_day_keys: set[tuple[UUID, date]] = set()
    for pupil, gender in genders.items():
        if pupil.id in recorded_pupil_ids:
            class_day_keys |= adjust_roll_counts(pupil, {pupil.gender: -1, gender: 1})
    # In the loop above, each assignment would be flushed by itself.
    for pupil, gender in genders.items():
        pupil.gender = gender
    recount_class_days(school_id, class_day_keys)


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


@bypass_row_policies()
def _filter_recorded_pupil_ids(pupil_ids: list[UUID]) -> set[UUID]:
    statement = select(RecordedClass.pupil_id).where(RecordedClass.pupil_id.in_(pupil_ids))
    return set(db.session.scalars(statement))
