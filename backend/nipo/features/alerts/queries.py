"""Alerts, with the fields that the caller's permissions cover."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, func, select, true

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import OWN_CHILD_IDS, build_pupil_scope
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.errors import InaccessibleIdError
from nipo.features.aggregates.pupil_counts.rules import PupilCounts
from nipo.features.alerts.follow_ups.queries import (
    build_due_follow_up_condition,
    build_next_follow_up,
    fetch_next_follow_up_dates,
)
from nipo.features.alerts.priority.schemas import FollowUpPriorityQuery
from nipo.features.alerts.rules import count_unexcused_absences
from nipo.features.alerts.schemas import (
    AlertNoteResponse,
    AlertPage,
    AlertPupilResponse,
    AlertQuery,
    AlertResponse,
    AlertStateFilter,
    CurrentAttendanceResponse,
)
from nipo.models import IS_UNRESOLVED_ALERT, Alert, ClassGroup, Member, Pupil, PupilNote
from nipo.rules.enums import AlertKind, AlertState
from nipo.rules.grouping import group_by_key

_STATE_CONDITIONS: dict[AlertStateFilter, ColumnElement[bool]] = {
    AlertStateFilter.UNRESOLVED: IS_UNRESOLVED_ALERT,
    AlertStateFilter.OPEN: Alert.state == AlertState.OPEN,
    AlertStateFilter.ACKNOWLEDGED: Alert.state == AlertState.ACKNOWLEDGED,
    AlertStateFilter.RESOLVED: Alert.state == AlertState.RESOLVED,
    AlertStateFilter.ALL: true(),
}


def get_alert(caller: Caller, alert_id: UUID) -> AlertResponse:
    rows = db.session.execute(_select_alerts(caller).where(Alert.id == alert_id)).all()
    if not rows:
        raise InaccessibleIdError(Alert.__tablename__, alert_id)
    return _build_responses(caller, rows)[0]


def list_alerts(caller: Caller, query: AlertQuery) -> AlertPage:
    conditions = _build_alert_conditions(caller, query)
    statement = _select_alerts(caller).where(*conditions)
    if query.group_by_pupil:
        pupil_ids, next_cursor = _fetch_pupil_id_page(conditions, query)
        statement = statement.where(Alert.pupil_id.in_(pupil_ids)).order_by(
            Alert.created_at.desc(), Alert.kind.desc()
        )
        indexes = {pupil_id: index for index, pupil_id in enumerate(pupil_ids)}
        items = sorted(
            _build_responses(caller, db.session.execute(statement).all()),
            key=lambda item: indexes[item.pupil_id],
        )
    else:
        rows, next_cursor = fetch_page(
            statement, query, [Alert.created_at, Alert.id], descending=True
        )
        items = _build_responses(caller, rows)
    count_statement = select(func.count()).select_from(Alert).where(*conditions)
    total_count = db.session.execute(count_statement).scalar_one()
    return AlertPage(items=items, next_cursor=next_cursor, total_count=total_count)


def _fetch_pupil_id_page(
    conditions: Sequence[ColumnElement[bool]], query: AlertQuery
) -> tuple[list[UUID], str | None]:
    """Return a page of pupils, ordered by their newest matching alert, and its next cursor."""
    pupil = (
        select(Alert.pupil_id, func.max(Alert.created_at).label("created_at"))
        .where(*conditions)
        .group_by(Alert.pupil_id)
        .subquery()
    )
    sort_columns = [pupil.c.created_at, pupil.c.pupil_id]
    rows, next_cursor = fetch_page(select(pupil.c.pupil_id), query, sort_columns, descending=True)
    return [pupil_id for (pupil_id,) in rows], next_cursor


def fetch_unresolved_alert_kinds(
    pupil_ids: Collection[UUID],
) -> defaultdict[UUID, list[AlertKind]]:
    rows = db.session.execute(
        select(Alert.pupil_id, Alert.kind)
        .where(Alert.pupil_id.in_(pupil_ids), IS_UNRESOLVED_ALERT)
        .order_by(Alert.kind.desc())
    )
    return group_by_key(rows)


def build_alert_pupil(pupil: Pupil, class_name: str, *, can_read_risk: bool) -> AlertPupilResponse:
    risk = pupil.risk if can_read_risk else None
    return AlertPupilResponse.from_entity(pupil, class_name=class_name, risk=risk)


def _select_alerts(caller: Caller) -> Select[Alert, Pupil, str, bool]:
    return (
        select(Alert, Pupil, ClassGroup.name, build_pupil_scope(caller, Permission.READ_PUPIL_RISK))
        .select_from(Alert)
        .join(Pupil, Pupil.id == Alert.pupil_id)
        .join(ClassGroup, ClassGroup.id == Pupil.class_id)
    )


def _build_alert_conditions(caller: Caller, query: AlertQuery) -> list[ColumnElement[bool]]:
    conditions = [
        caller.build_school_filter(Alert.school_id, query.school_id, Permission.READ_PUPILS),
        _STATE_CONDITIONS[query.state],
    ]
    if query.pupil_id:
        get_entity(Pupil, query.pupil_id, school_id=query.school_id)
        conditions.append(Alert.pupil_id == query.pupil_id)
    if query.children_only:
        conditions.append(Alert.pupil_id.in_(OWN_CHILD_IDS))
    if query.due_only:
        conditions.append(
            build_due_follow_up_condition(
                caller.require_schools(query.school_id, Permission.FOLLOW_UP)
            )
        )
    if pupil_conditions := _build_pupil_conditions(caller, query):
        is_in_school = caller.build_school_filter(
            Pupil.school_id, query.school_id, Permission.READ_PUPILS
        )
        conditions.append(
            Alert.pupil_id.in_(select(Pupil.id).where(is_in_school, *pupil_conditions))
        )
    return conditions


def build_pupil_filters(query: AlertQuery | FollowUpPriorityQuery) -> list[ColumnElement[bool]]:
    conditions = []
    if query.class_id:
        get_entity(ClassGroup, query.class_id, school_id=query.school_id)
        conditions.append(Pupil.class_id == query.class_id)
    if query.gender:
        conditions.append(Pupil.gender == query.gender)
    if query.level:
        class_ids = select(ClassGroup.id).where(ClassGroup.level == query.level)
        conditions.append(Pupil.class_id.in_(class_ids))
    return conditions


def _build_pupil_conditions(caller: Caller, query: AlertQuery) -> list[ColumnElement[bool]]:
    conditions = build_pupil_filters(query)
    if query.risk:
        # The filter would otherwise reveal a child's risk level to their parent.
        conditions += [
            Pupil.risk == query.risk,
            build_pupil_scope(caller, Permission.READ_PUPIL_RISK),
        ]
    return conditions


def _build_responses(
    caller: Caller, rows: Sequence[Row[Alert, Pupil, str, bool]]
) -> list[AlertResponse]:
    alert_ids = [alert.id for alert, _, _, _ in rows]
    notes = _fetch_notes(alert_ids)
    next_dates = fetch_next_follow_up_dates(alert_ids)
    responses = []
    for alert, pupil, class_name, can_read_risk in rows:
        admin = caller.find_member(alert.school_id, Permission.FOLLOW_UP)
        responses.append(
            AlertResponse.from_entity(
                alert,
                pupil=build_alert_pupil(pupil, class_name, can_read_risk=can_read_risk),
                current_attendance=_build_current_attendance(caller, pupil),
                resolved_by=alert.resolved_by if admin else None,
                notes=notes[alert.id] if admin else None,
                next_follow_up=(
                    build_next_follow_up(next_dates[alert.id], admin.school) if admin else None
                ),
            )
        )
    return responses


def _fetch_notes(alert_ids: Collection[UUID]) -> defaultdict[UUID, list[AlertNoteResponse]]:
    """Return the notes by alert id, oldest first."""
    author_name = select(Member.display_name).where(Member.id == PupilNote.author_member_id)
    rows = db.session.execute(
        select(*PupilNote.__table__.columns, author_name.label("author_name"))
        .where(PupilNote.alert_id.in_(alert_ids))
        .order_by(PupilNote.created_at)
    )
    return group_by_key((row.alert_id, AlertNoteResponse.model_validate(row)) for row in rows)


def _build_current_attendance(caller: Caller, pupil: Pupil) -> CurrentAttendanceResponse:
    school = caller.require_member(pupil.school_id, Permission.READ_PUPILS).school
    counts = PupilCounts(*(getattr(pupil, name) for name in PupilCounts._fields))
    return CurrentAttendanceResponse(
        count_unit=school.alert_count_unit,
        window_days=school.alert_window_days,
        unexcused_count=count_unexcused_absences(counts, school.alert_count_unit),
        unexcused_lesson_count=counts.window_unexcused_count,
        excused_lesson_count=counts.window_absent_count - counts.window_unexcused_count,
        term_rate=counts.term_rate,
    )
