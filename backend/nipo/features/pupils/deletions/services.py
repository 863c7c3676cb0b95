"""Deletes pupils, with everything about them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, exists, select, update

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.purging import purge_after_commit
from nipo.database.session import db
from nipo.features.aggregates.pupil_counts.services import refresh_pupil_counts
from nipo.features.aggregates.queries import build_pupil_record_condition
from nipo.features.aggregates.roll_counts.services import adjust_roll_counts
from nipo.features.aggregates.services import recount_class_days
from nipo.features.members.phones.services import erase_unused_opt_outs
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import (
    AttendanceDay,
    AttendanceRecord,
    DeletionRequest,
    Excuse,
    Member,
    ParentLink,
    Pupil,
)
from nipo.rules.periods import DateRange

# Each of a pupil's records is on another page, and rolls wait while those pages are written.
DELETION_BATCH_DAY_COUNT = 100


def delete_pupil_batch(caller: Caller, pupil_id: UUID) -> bool:
    """Delete the pupil's oldest records, and the pupil with the last ones.

    Return whether the pupil is deleted. Each call leaves every stored count correct.
    """
    pupil, admin = load_for_write(caller, Pupil, pupil_id, Permission.MANAGE_PUPILS)
    dates = db.session.scalars(
        select(AttendanceDay.date)
        .filter_by(pupil_id=pupil_id)
        .order_by(AttendanceDay.date)
        .limit(DELETION_BATCH_DAY_COUNT)
    ).all()
    if dates:
        _delete_records(pupil, DateRange(dates[0], dates[-1]))
    if len(dates) == DELETION_BATCH_DAY_COUNT:
        refresh_pupil_counts(admin.school, [pupil_id])
        return False
    erase_pupils(admin.school_id, [pupil_id])
    return True


@bypass_row_policies()
def _delete_records(pupil: Pupil, dates: DateRange) -> None:
    class_day_keys = adjust_roll_counts(pupil.school_id, [pupil.id], {pupil.gender: -1}, dates)
    for model, is_of_pupil in (
        (AttendanceRecord, build_pupil_record_condition([pupil.id])),
        (AttendanceDay, AttendanceDay.pupil_id == pupil.id),
    ):
        is_in_dates = model.date.between(dates.start_date, dates.end_date)
        statement = delete(model).where(is_of_pupil, is_in_dates)
        db.session.execute(statement.execution_options(synchronize_session=False))
    recount_class_days(pupil.school_id, class_day_keys)


def erase_pupils(school_id: UUID, pupil_ids: Collection[UUID]) -> None:
    """Foreign keys cascade to every row about the pupils. The caller recounts their rolls."""
    publish_change(school_id, Topic.PUPILS, pupil_ids=pupil_ids)
    publish_change(school_id, Topic.MEMBERS, Permission.READ_OWN_CHILDREN, pupil_ids=pupil_ids)
    phones_to_erase = _list_deletion_request_phones(pupil_ids)
    _delete_orphaned_parents(pupil_ids)
    db.session.execute(delete(Pupil).where(Pupil.id.in_(pupil_ids)))
    erase_unused_opt_outs(school_id, phones_to_erase)
    purge_after_commit()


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
