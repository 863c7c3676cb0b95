"""A school's monthly SMS limit. Callers hold the school's lock and bypass row policies."""

from sqlalchemy import func, select

from nipo.database.session import db, insert_entity
from nipo.features.notifications.sms.rules import calculate_default_sms_limit
from nipo.integrations.clock import get_today
from nipo.models import Pupil, School, SmsUsage


def get_monthly_sms_limit(school: School) -> int:
    if school.monthly_sms_limit is not None:
        return school.monthly_sms_limit
    statement = select(func.count()).where(Pupil.school_id == school.id, ~Pupil.withdrawn)
    return calculate_default_sms_limit(db.session.scalars(statement).one())


def reserve_sms_segments(school: School, segment_count: int) -> bool:
    """Add segment_count to this month's usage, or return False if that would exceed the limit."""
    month_start = get_today(school.timezone).replace(day=1)
    usage = db.session.get(SmsUsage, (school.id, month_start)) or insert_entity(
        SmsUsage(school_id=school.id, month_start=month_start, segment_count=0)
    )
    if usage.segment_count + segment_count > get_monthly_sms_limit(school):
        return False
    usage.segment_count += segment_count
    return True
