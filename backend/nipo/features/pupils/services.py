from datetime import date
from uuid import UUID

from sqlalchemy import select

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entities
from nipo.access.permissions import Permission
from nipo.database.session import db, insert_entity
from nipo.errors import ConflictError, InvalidInputError
from nipo.features.pupils.changes.services import (
    change_classes,
    change_genders,
    change_parent_phones,
)
from nipo.features.pupils.enrollments import services as enrollments
from nipo.features.pupils.enrollments.queries import (
    build_conflicting_record_condition,
    get_latest_enrollment,
)
from nipo.features.pupils.schemas import (
    PupilCreate,
    PupilUpdate,
)
from nipo.features.rolls.deletions.services import delete_records
from nipo.integrations.clock import get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import (
    ClassGroup,
    Member,
    Pupil,
)
from nipo.rules.ages import MAX_PUPIL_AGE, MIN_PUPIL_AGE, build_approximate_birth_date, is_pupil_age
from nipo.rules.names import build_sort_key
from nipo.rules.phones import validate_optional_phone


def create_pupil(caller: Caller, payload: PupilCreate) -> Pupil:
    class_group, admin = load_for_write(
        caller, ClassGroup, payload.class_id, Permission.MANAGE_PUPILS
    )
    if pupil := find_created_entity(Pupil, payload.id, school_id=admin.school_id):
        return pupil
    class_group.require_active()
    school = admin.school
    today = get_today(school.timezone)
    birth_date = _resolve_birth_date(payload.birth_date, payload.is_birth_date_approximate)
    _validate_birth_date(birth_date, today)
    _require_unused_number(school.id, payload.registration_number)
    phone = validate_optional_phone(payload.parent_phone, school.country, field="parent_phone")

    pupil = insert_entity(
        Pupil(
            **payload.model_dump(exclude={"birth_date", "parent_phone", "enrollment_start_date"}),
            school_id=school.id,
            sort_key=build_sort_key(payload.last_name, payload.first_name),
            birth_date=birth_date,
            parent_phone=phone,
        )
    )
    default_start_date = enrollments.get_default_start_date(class_group, today)
    start_date = payload.enrollment_start_date or default_start_date
    enrollments.start_enrollment(pupil, class_group.id, start_date)
    publish_change(school.id, Topic.PUPILS)
    return pupil


def update_pupil(caller: Caller, pupil_id: UUID, payload: PupilUpdate) -> None:
    pupil, admin = load_for_write(caller, Pupil, pupil_id, Permission.MANAGE_PUPILS)
    school = admin.school

    pupil.first_name = payload.first_name or pupil.first_name
    pupil.last_name = payload.last_name or pupil.last_name
    pupil.sort_key = build_sort_key(pupil.last_name, pupil.first_name)
    _change_birth_date(pupil, payload, get_today(school.timezone))
    number = payload.registration_number
    if "registration_number" in payload.model_fields_set and number != pupil.registration_number:
        _require_unused_number(school.id, number)
        pupil.registration_number = number
    siblings = get_entities(Pupil, payload.sibling_ids, school_id=school.id)
    if "parent_phone" in payload.model_fields_set:
        phone = validate_optional_phone(payload.parent_phone, school.country, field="parent_phone")
        children = [item for item in (pupil, *siblings) if item.parent_phone == pupil.parent_phone]
        change_parent_phones(school.id, dict.fromkeys(children, phone))
    if payload.gender and payload.gender != pupil.gender:
        change_genders(school.id, {pupil: payload.gender})
    _change_enrollment(admin, pupil, payload)
    publish_change(school.id, Topic.PUPILS, pupil_ids=[pupil.id])


def _change_enrollment(admin: Member, pupil: Pupil, payload: PupilUpdate) -> None:
    today = get_today(admin.school.timezone)
    if payload.class_id and payload.class_id != pupil.class_id:
        move_date = payload.enrollment_start_date or today
        if payload.delete_records:
            delete_records(
                admin, build_conflicting_record_condition(pupil, payload.class_id, move_date)
            )
        change_classes(admin.school, {pupil: payload.class_id}, move_date)
    elif "enrollment_start_date" in payload.model_fields_set:
        if payload.delete_records and (start_date := payload.enrollment_start_date):
            delete_records(
                admin, build_conflicting_record_condition(pupil, pupil.class_id, start_date)
            )
        enrollment = get_latest_enrollment(pupil.id)
        enrollments.correct_start_date(enrollment, payload.enrollment_start_date, today)


def _change_birth_date(pupil: Pupil, payload: PupilUpdate, today: date) -> None:
    birth_date = payload.birth_date or pupil.birth_date
    if payload.is_birth_date_approximate is not None or birth_date != pupil.birth_date:
        pupil.is_birth_date_approximate = bool(payload.is_birth_date_approximate)
    birth_date = _resolve_birth_date(birth_date, pupil.is_birth_date_approximate)
    if birth_date != pupil.birth_date:
        _validate_birth_date(birth_date, today)
        pupil.birth_date = birth_date


def _resolve_birth_date(birth_date: date, is_approximate: bool) -> date:
    return build_approximate_birth_date(birth_date.year) if is_approximate else birth_date


def _require_unused_number(school_id: UUID, number: str | None) -> None:
    statement = select(Pupil).filter_by(school_id=school_id, registration_number=number)
    if number and (other_pupil := db.session.scalar(statement)):
        raise ConflictError(
            "registration_number_taken",
            f"registration_number belongs to pupil_id={other_pupil.id}",
            field="registration_number",
            details={"pupil_name": f"{other_pupil.first_name} {other_pupil.last_name}"},
        )


def _validate_birth_date(birth_date: date, today: date) -> None:
    if not is_pupil_age(birth_date, today):
        message = f"birth_date={birth_date} gives no age from {MIN_PUPIL_AGE} to {MAX_PUPIL_AGE}"
        raise InvalidInputError("age_out_of_range", message, field="birth_date")
