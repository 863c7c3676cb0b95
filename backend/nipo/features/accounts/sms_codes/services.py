"""Sends codes by SMS. They bypass the outbox, which would store them.

Whatever depends on the number runs in the queue's thread, so that neither the content nor the
duration of a response reveals whether the server knows it. Only a known number can cause a failed
send or reach the daily limit, so no later response may depend on either.
"""

import logging
from collections.abc import Callable, Collection
from datetime import UTC
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import func, select
from sqlalchemy.exc import SQLAlchemyError

from nipo.database.session import build_upsert, db
from nipo.database.transactions import open_system_transaction
from nipo.errors import InvalidInputError, ServiceUnavailableError
from nipo.features.accounts.codes.rules import build_code_sms
from nipo.features.accounts.codes.services import issue_code, revoke_code
from nipo.integrations.background_queue import BackgroundQueue
from nipo.integrations.clock import get_now
from nipo.integrations.notifier import Notifier, NotifierError, SmsMessage, get_notifier
from nipo.models import School, SmsCodeDay
from nipo.rules.enums import Language, NotificationChannel
from nipo.settings import get_settings

# The schools that a code can count for. None stands for the accounts that have no school.
SchoolIds = Collection[UUID | None]

logger = logging.getLogger(__name__)
sms_code_queue = BackgroundQueue("sms-codes", (SQLAlchemyError, OSError))


def require_sms_gateway() -> None:
    if not _get_sms_notifier().can_reach_sms_gateway():
        raise ServiceUnavailableError("sms_unavailable", "the SMS gateway failed its health check")


def send_sms_code(
    subject: str, phone: str, language: Language, list_school_ids: Callable[[], SchoolIds]
) -> None:
    """Issue a code, and queue an SMS that is sent unless list_school_ids() is empty."""
    notifier = _get_sms_notifier()
    code = issue_code(subject, phone)
    message = SmsMessage(uuid4(), phone, build_code_sms(code, language), is_gsm=True)
    context = current_app.app_context()

    def send_if_permitted() -> None:
        with context:
            if (school_ids := list_school_ids()) and _reserve_send(school_ids):
                _send_message(notifier, message)
            else:
                # A correct guess would otherwise create an account for phone.
                revoke_code(subject, phone, code)

    sms_code_queue.submit_call(send_if_permitted)


def _get_sms_notifier() -> Notifier:
    notifier = get_notifier()
    if notifier is None or NotificationChannel.SMS not in notifier.channels:
        message = "this server has no SMS gateway"
        raise InvalidInputError("sms_not_configured", message, field="phone")
    return notifier


@open_system_transaction()
def _reserve_send(school_ids: SchoolIds) -> bool:
    """Count one SMS for the school that has sent the fewest, or return False at its limit.

    Beside other schools, one stops once it has sent as many as the server has left.
    """
    utc_date = get_now().astimezone(UTC).date()
    # The upsert also locks an existing row.
    db.session.execute(build_upsert(SmsCodeDay, ["utc_date"]).values(utc_date=utc_date))
    day = db.session.get_one(SmsCodeDay, utc_date)
    sent_count, school_key = min(
        (day.sent_counts_by_school.get(key, 0), key) for key in map(str, school_ids)
    )
    reserved_count = sent_count if _has_several_schools() else 0
    if day.sent_count + reserved_count >= get_settings().daily_sms_code_limit:
        logger.warning("school_id=%s has used its share of DAILY_SMS_CODE_LIMIT", school_key)
        return False
    day.sent_count += 1
    day.sent_counts_by_school = day.sent_counts_by_school | {school_key: sent_count + 1}
    return True


def _has_several_schools() -> bool:
    return db.session.scalars(select(func.count(School.id))).one() > 1


def _send_message(notifier: Notifier, message: SmsMessage) -> None:
    try:
        notifier.send_sms(message)
    except NotifierError as error:
        logger.warning("the code of message_id=%s was not sent: %s", message.id, error)
