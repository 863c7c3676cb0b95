"""Deletes pupils, with everything about them."""

from collections.abc import Collection
from datetime import date
from functools import partial
from uuid import UUID

from sqlalchemy import delete, exists, select, update

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.purging import purge_after_commit
from nipo.database.session import db
from nipo.database.transactions import lock_school, open_system_transaction, run_after_commit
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
    School,
)
from nipo.rules.periods import DateRange

# Each of a pupil's records is on another page, and rolls wait while those pages are written.
DELETION_BATCH_DAY_COUNT = 100


def delete_pupil(caller: Caller, pupil_id: UUID) -> None:
    """Commit the decision before any record is deleted, so that no interruption can lose it."""
    pupil, _ = load_for_write(caller, Pupil, pupil_id, Permission.MANAGE_PUPILS)
    pupil.is_deletion_pending = True
    run_after_commit(partial(finish_pupil_deletion, pupil.school_id, pupil_id))


def finish_pupil_deletion(school_id: UUID, pupil_id: UUID) -> None:
    """Several requests and the worker can run it concurrently for one pupil."""
    is_deleted = False
    while not is_deleted:
        with open_system_transaction():
            lock_school(school_id)
            pupil = db.session.get(Pupil, pupil_id)
            is_deleted = pupil is None or _delete_batch(pupil)


def _delete_batch(pupil: Pupil) -> bool:
    """Delete the oldest records, or the pupil once none is left, and return True in that case.

    The last batch is a full one, so that rates and alerts have their recent days until the end.
    """
    dates = db.session.scalars(
        select(AttendanceDay.date).filter_by(pupil_id=pupil.id).order_by(AttendanceDay.date)
    ).all()
    if not dates:
        erase_pupils(pupil.school_id, [pupil.id])
        return True
    earlier_dates = dates[:-DELETION_BATCH_DAY_COUNT]
    _delete_records(pupil, earlier_dates[:DELETION_BATCH_DAY_COUNT] or dates)
    refresh_pupil_counts(db.session.get_one(School, pupil.school_id), [pupil.id])
    return False


def _delete_records(pupil: Pupil, batch_dates: Collection[date]) -> None:
    dates = DateRange(min(batch_dates), max(batch_dates))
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
