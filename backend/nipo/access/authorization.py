"""Permission checks for writes. Each takes the school's write lock, so later reads are current."""

from uuid import UUID

from nipo.access.caller import Caller, reload_memberships
from nipo.access.entities import SchoolEntityT, get_entity
from nipo.access.permissions import Permission
from nipo.database.locks import LockScope, lock_scope
from nipo.database.session import db, is_sqlite
from nipo.database.transactions import lock_school
from nipo.models import Member, TimetableSlot


def lock_school_for_caller(caller: Caller, school_id: UUID) -> None:
    """Take the school's write lock, then read the caller's memberships and schools again."""
    lock_school(school_id)
    reload_memberships(caller)


def authorize_write(caller: Caller, school_id: UUID, permission: Permission) -> Member:
    """Return the caller's member who holds permission in the school, in any scope."""
    # Checked first too, so that another school's user cannot hold the lock.
    caller.require_member(school_id, permission)
    lock_school_for_caller(caller, school_id)
    return caller.require_member(school_id, permission)


def load_for_write(
    caller: Caller, model: type[SchoolEntityT], entity_id: UUID, permission: Permission
) -> tuple[SchoolEntityT, Member]:
    """Return the entity, read under the school's write lock, and the caller's member."""
    entity = get_entity(model, entity_id)
    member = authorize_write(caller, entity.school_id, permission)
    return _reload_entity(entity), member


def load_slot_for_roll(
    caller: Caller, slot_id: UUID, client_id: UUID
) -> tuple[TimetableSlot, Member]:
    """Like load_for_write, but the lock admits the concurrent rolls of other classes."""
    slot = get_entity(TimetableSlot, slot_id)
    caller.require_member(slot.school_id, Permission.TAKE_ROLL)
    lock_scope(slot.school_id, LockScope.SUBMISSION, client_id)
    # Until the first lock, an admin can move the slot to another class.
    slot = _reload_entity(slot)
    lock_scope(slot.school_id, LockScope.CLASS_ROLLS, slot.class_id)
    reload_memberships(caller)
    return slot, caller.require_member(slot.school_id, Permission.TAKE_ROLL)


def _reload_entity(entity: SchoolEntityT) -> SchoolEntityT:
    # On SQLite, the transaction has held the write lock since its start.
    if is_sqlite():
        return entity
    db.session.expunge(entity)
    return get_entity(type(entity), entity.id)
