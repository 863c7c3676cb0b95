from collections.abc import Collection, Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import delete, exists, select, update

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entities, get_entity
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.purging import purge_after_commit
from nipo.database.session import db, insert_entity
from nipo.errors import ConflictError, InvalidInputError
from nipo.features.aggregates.services import adjust_roll_counts, recount_class_days
from nipo.features.members.phones.services import erase_unused_opt_outs
from nipo.features.members.sms_parents.services import move_sms_parents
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
    DeletionRequest,
    Excuse,
    Member,
    ParentLink,
    Pupil,
    RecordedClass,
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
    apply_pupil_changes(admin, pupil, payload)
    publish_change(pupil.school_id, Topic.PUPILS, pupil_ids=[pupil.id])


def apply_pupil_changes(admin: Member, pupil: Pupil, payload: PupilUpdate) -> None:
    today = get_today(admin.school.timezone)

    pupil.first_name = payload.first_name or pupil.first_name
    pupil.last_name = payload.last_name or pupil.last_name
    pupil.sort_key = build_sort_key(pupil.last_name, pupil.first_name)
    _change_birth_date(pupil, payload, today)
    number = payload.registration_number
    if "registration_number" in payload.model_fields_set and number != pupil.registration_number:
        _require_unused_number(pupil.school_id, number)
        pupil.registration_number = number
    siblings = get_entities(Pupil, payload.sibling_ids, school_id=pupil.school_id)
    if "parent_phone" in payload.model_fields_set:
        country = admin.school.country
        phone = validate_optional_phone(payload.parent_phone, country, field="parent_phone")
        _change_parent_phone(pupil, siblings, phone)
    if payload.gender and payload.gender != pupil.gender:
        class_day_keys = adjust_roll_counts(pupil, {pupil.gender: -1, payload.gender: 1})
        pupil.gender = payload.gender
        recount_class_days(pupil.school_id, class_day_keys)

    if payload.class_id and payload.class_id != pupil.class_id:
        move_date = payload.enrollment_start_date or today
        if payload.delete_records:
            delete_records(
                admin, build_conflicting_record_condition(pupil, payload.class_id, move_date)
            )
        _change_class(pupil, payload.class_id, move_date, today)
    elif "enrollment_start_date" in payload.model_fields_set:
        if payload.delete_records and (start_date := payload.enrollment_start_date):
            delete_records(
                admin, build_conflicting_record_condition(pupil, pupil.class_id, start_date)
            )
        enrollment = get_latest_enrollment(pupil.id)
        enrollments.correct_start_date(enrollment, payload.enrollment_start_date, today)


def delete_pupil(caller: Caller, pupil_id: UUID) -> None:
    pupil, admin = load_for_write(caller, Pupil, pupil_id, Permission.MANAGE_PUPILS)
    class_day_keys = adjust_roll_counts(pupil, {pupil.gender: -1})
    # On SQLite, the cascade to the records would otherwise check the row policy of each.
    with bypass_row_policies():
        db.session.execute(delete(RecordedClass).filter_by(pupil_id=pupil_id))
    erase_pupils(admin.school_id, [pupil_id])
    recount_class_days(admin.school_id, class_day_keys)


def erase_pupils(school_id: UUID, pupil_ids: Collection[UUID]) -> None:
    """Foreign keys cascade to every row about the pupils. The caller recounts their rolls."""
    publish_change(school_id, Topic.PUPILS, pupil_ids=pupil_ids)
    publish_change(school_id, Topic.MEMBERS, Permission.READ_OWN_CHILDREN, pupil_ids=pupil_ids)
    phones_to_erase = _list_deletion_request_phones(pupil_ids)
    _delete_orphaned_parents(pupil_ids)
    db.session.execute(delete(Pupil).where(Pupil.id.in_(pupil_ids)))
    erase_unused_opt_outs(school_id, phones_to_erase)
    purge_after_commit()


def _change_parent_phone(pupil: Pupil, siblings: Iterable[Pupil], phone: str | None) -> None:
    previous_phone = pupil.parent_phone
    affected_pupils = [
        child for child in (pupil, *siblings) if child.parent_phone == previous_phone
    ]
    for child in affected_pupils:
        child.parent_phone = phone
    if previous_phone is not None and previous_phone != phone:
        move_sms_parents({child.id for child in affected_pupils}, previous_phone, phone)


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


def _require_enrolled(pupil: Pupil) -> None:
    if pupil.withdrawn:
        raise ConflictError("pupil_withdrawn", f"pupil_id={pupil.id} is withdrawn")


def _change_class(pupil: Pupil, class_id: UUID, move_date: date, today: date) -> None:
    get_entity(ClassGroup, class_id, school_id=pupil.school_id).require_active()
    _require_enrolled(pupil)
    enrollment = get_latest_enrollment(pupil.id)
    move_date = enrollments.resolve_change_date(
        move_date, enrollment.start_date, today, field="enrollment_start_date"
    )
    enrollments.move_pupil(pupil, enrollment, class_id, move_date)


def _list_deletion_request_phones(pupil_ids: Collection[UUID]) -> set[str]:
    """An orphaned parent's request is deleted with them, so no admin will finish it."""
    parents = db.session.scalars(
        select(Member)
        .join(ParentLink, ParentLink.parent_member_id == Member.id)
        .join(DeletionRequest, DeletionRequest.member_id == Member.id)
        .where(ParentLink.pupil_id.in_(pupil_ids))
    )
    return {phone for parent in parents for phone in parent.phones}


def _delete_orphaned_parents(pupil_ids: Collection[UUID]) -> None:
    """Delete parents who have no account and no other child: they hold a pupil's parent_phone."""
    parent_ids = select(ParentLink.parent_member_id).where(ParentLink.pupil_id.in_(pupil_ids))
    has_other_child = exists().where(
        ParentLink.parent_member_id == Member.id, ParentLink.pupil_id.not_in(pupil_ids)
    )
    # With `user_id IS NULL` in the statement, SQLite scans every school's SMS-only parents.
    parents = db.session.execute(
        select(Member.id, Member.user_id).where(Member.id.in_(parent_ids), ~has_other_child)
    )
    member_ids = [member_id for member_id, user_id in parents if user_id is None]
    db.session.execute(
        update(Excuse)
        .where(Excuse.author_member_id.in_(member_ids))
        .values(author_member_id=None, note=None)
    )
    db.session.execute(delete(Member).where(Member.id.in_(member_ids)))
