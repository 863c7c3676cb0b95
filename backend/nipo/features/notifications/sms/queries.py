"""A school's SMS usage, and the numbers that its SMS do not reach."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import and_, func, select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.notifications.sms.rules import (
    calculate_default_sms_limit,
    calculate_written_sms_limit,
    is_near_sms_limit,
)
from nipo.features.notifications.sms.schemas import SmsUsageResponse
from nipo.features.notifications.texts.queries import get_member_language
from nipo.features.notifications.texts.rules import NotificationContent
from nipo.integrations.clock import get_today
from nipo.models import Member, Notification, Pupil, School, SmsUsage
from nipo.rules.enums import Language, NotSentReason, ReportStatus
from nipo.rules.periods import get_day_start
from nipo.schemas.base import SchoolQuery

# A number is failing when this many of its latest delivery reports are all failures.
FAILING_REPORT_COUNT = 2

_WARNING_TEMPLATES = {
    Language.ENGLISH: "{used} of this month’s {limit} SMS are used. "
    "From {written_limit}, only absence alerts are sent by SMS.",
    Language.FRENCH: "{used} SMS sur {limit} utilisés ce mois-ci. "
    "À partir de {written_limit}, seules les alertes d’absence partent par SMS.",
}

_SELECT_LATEST_REPORT = (
    select(Notification.report_status)
    .where(
        Notification.phone == Member.phone,
        Notification.school_id == Member.school_id,
        Notification.report_status.is_not(None),
    )
    .order_by(Notification.sent_at.desc())
    .limit(1)
    .correlate(Member)
)
HAS_FAILING_PHONE = and_(
    *(
        _SELECT_LATEST_REPORT.offset(index)
        .scalar_subquery()
        .is_not_distinct_from(ReportStatus.FAILED)
        for index in range(FAILING_REPORT_COUNT)
    )
)


@dataclass(frozen=True)
class SmsQuota:
    month_start: date
    segment_count: int
    monthly_limit: int

    @property
    def written_limit(self) -> int:
        return calculate_written_sms_limit(self.monthly_limit)

    def count_remaining_segments(self, *, is_automatic: bool) -> int:
        limit = self.monthly_limit if is_automatic else self.written_limit
        return max(0, limit - self.segment_count)


@bypass_row_policies()
def fetch_sms_quota(school: School) -> SmsQuota:
    month_start = get_today(school.timezone).replace(day=1)
    usage = db.session.get(SmsUsage, (school.id, month_start))
    limit = school.monthly_sms_limit
    if limit is None:
        statement = select(func.count()).where(Pupil.school_id == school.id, ~Pupil.withdrawn)
        limit = calculate_default_sms_limit(db.session.scalars(statement).one())
    return SmsQuota(month_start, usage.segment_count if usage else 0, limit)


def get_sms_usage(caller: Caller, query: SchoolQuery) -> SmsUsageResponse:
    school = caller.require_member(query.school_id, Permission.READ_DELIVERIES).school
    quota = fetch_sms_quota(school)
    delivered_count, failed_count = db.session.execute(
        select(
            func.count().filter(Notification.report_status == ReportStatus.DELIVERED),
            func.count().filter(Notification.not_sent_reason == NotSentReason.DELIVERY_FAILED),
        ).where(
            Notification.school_id == school.id,
            Notification.created_at >= get_day_start(quota.month_start, school.timezone),
            Notification.phone.is_not(None),
        )
    ).one()
    failing_phone_count = db.session.scalars(
        select(func.count(Member.phone.distinct())).where(
            Member.school_id == school.id, Member.active, HAS_FAILING_PHONE
        )
    ).one()
    return SmsUsageResponse.from_entity(
        quota,
        is_near_limit=is_near_sms_limit(quota.segment_count, quota.monthly_limit),
        delivered_count=delivered_count,
        failed_count=failed_count,
        failing_phone_count=failing_phone_count,
    )


def build_limit_warning(notification: Notification) -> NotificationContent:
    school = db.session.get_one(School, notification.school_id)
    quota = fetch_sms_quota(school)
    body = _WARNING_TEMPLATES[get_member_language(notification.recipient_member_id)].format(
        used=quota.segment_count, limit=quota.monthly_limit, written_limit=quota.written_limit
    )
    return NotificationContent(school.name, body, sms_body=None)
