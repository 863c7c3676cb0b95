"""The four lists from which the app derives a teacher's lessons, under one version."""

from collections.abc import Callable
from functools import partial
from hashlib import blake2b
from typing import TypeVar

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.features.members.supervisors.queries import fetch_supervised_class_ids
from nipo.features.schools.calendar.queries import list_closures, list_terms
from nipo.features.schools.schedules.schemas import (
    ScheduleQuery,
    ScheduleResponse,
    VersionedScheduleResponse,
)
from nipo.features.timetable.queries import list_slots
from nipo.features.timetable.schemas import TimetableSlotQuery, TimetableSlotResponse
from nipo.features.timetable.substitutions.queries import list_substitutions
from nipo.features.timetable.substitutions.schemas import SubstitutionQuery
from nipo.models import Member
from nipo.schemas.base import ItemT, ListQuery, Page

_ListQueryT = TypeVar("_ListQueryT", bound=ListQuery)


def get_schedule(caller: Caller, query: ScheduleQuery) -> VersionedScheduleResponse:
    schedule = _load_schedule(
        caller, caller.require_member(query.school_id, Permission.TEACH_LESSONS)
    )
    version = blake2b(schedule.model_dump_json().encode(), digest_size=8).hexdigest()
    return VersionedScheduleResponse(
        version=version, schedule=None if version == query.version else schedule
    )


def _load_schedule(caller: Caller, teacher: Member) -> ScheduleResponse:
    period_query = ListQuery(school_id=teacher.school_id)
    slot_query = TimetableSlotQuery(
        school_id=teacher.school_id, teacher_member_id=teacher.id, include_recently_ended=True
    )
    substitution_query = SubstitutionQuery(
        school_id=teacher.school_id, involved_member_id=teacher.id, recent=True
    )
    return ScheduleResponse(
        terms=_fetch_all_items(partial(list_terms, caller), period_query),
        closures=_fetch_all_items(partial(list_closures, caller), period_query),
        slots=_fetch_all_items(partial(list_slots, caller), slot_query),
        substitutions=_fetch_all_items(partial(list_substitutions, caller), substitution_query),
        supervised_slots=_list_supervised_slots(caller, teacher),
    )


def _list_supervised_slots(caller: Caller, teacher: Member) -> list[TimetableSlotResponse]:
    queries = [
        TimetableSlotQuery(class_id=class_id, include_recently_ended=True)
        for class_id in fetch_supervised_class_ids(caller)[teacher.id]
    ]
    return [
        slot for query in queries for slot in _fetch_all_items(partial(list_slots, caller), query)
    ]


def _fetch_all_items(
    fetch_page: Callable[[_ListQueryT], Page[ItemT]], query: _ListQueryT
) -> list[ItemT]:
    pages = [fetch_page(query)]
    while cursor := pages[-1].next_cursor:
        pages.append(fetch_page(query.model_copy(update={"cursor": cursor})))
    return [item for page in pages for item in page.items]
