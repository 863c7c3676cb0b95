"""Sends codes by SMS. They bypass the outbox, which would store them.

Whatever depends on the number runs in the queue's thread, so that neither the content nor the
duration of a response reveals whether the server knows it.
"""

import logging
from collections.abc import Callable
from datetime import UTC, date, timedelta
from uuid import uuid4

from flask import current_app
from sqlalchemy import update
from sqlalchemy.exc import SQLAlchemyError

from nipo.database.access import bypass_row_policies
from nipo.database.session import build_upsert, db
from nipo.database.transactions import open_system_transaction
from nipo.errors import InvalidInputError, ServiceUnavailableError
from nipo.features.accounts.codes.rules import build_code_sms
from nipo.features.accounts.codes.services import issue_code
from nipo.integrations.background_queue import BackgroundQueue
from nipo.integrations.clock import get_now
from nipo.integrations.notifier import (
    MessageRejectedError,
    Notifier,
    NotifierError,
    SmsMessage,
    get_notifier,
)
from nipo.models import SmsCodeDay
from nipo.rules.enums import Language, NotificationChannel
from nipo.settings import get_settings

# A failed send is reported to every number for this long, or until a send succeeds.
FAILURE_DURATION = timedelta(minutes=15)

logger = logging.getLogger(__name__)
sms_code_queue = BackgroundQueue("sms-codes", (SQLAlchemyError, OSError))


def send_sms_code(
    subject: str, phone: str, language: Language, is_permitted: Callable[[], bool] = lambda: True
) -> None:
    """Issue a code, and queue an SMS that is sent if is_permitted() returns True."""
    notifier = _get_reachable_notifier()
    with bypass_row_policies():
        day = db.session.get(SmsCodeDay, _get_utc_date()) or SmsCodeDay(sent_count=0)
    if day.sent_count >= get_settings().daily_sms_code_limit:
        message = f"sent_count={day.sent_count} has reached DAILY_SMS_CODE_LIMIT"
        raise ServiceUnavailableError("sms_code_limit_reached", message)

    body = build_code_sms(issue_code(subject, phone), language)
    context = current_app.app_context()

    def send_if_permitted() -> None:
        with context:
            if is_permitted() and _reserve_send():
                _send_message(notifier, SmsMessage(uuid4(), phone, body, is_gsm=True))

    sms_code_queue.submit_call(send_if_permitted)
    # Raised after the submission, since only a send can show that the gateway has recovered.
    if day.failed_at and get_now() - day.failed_at < FAILURE_DURATION:
        raise ServiceUnavailableError("sms_unavailable", "the gateway failed the latest send")


def _get_reachable_notifier() -> Notifier:
    notifier = get_notifier()
    if notifier is None or NotificationChannel.SMS not in notifier.channels:
        message = "this server has no SMS gateway"
        raise InvalidInputError("sms_not_configured", message, field="phone")
    if not notifier.can_reach_sms_gateway():
        raise ServiceUnavailableError("sms_unavailable", "the SMS gateway accepts no connection")
    return notifier


def _get_utc_date() -> date:
    return get_now().astimezone(UTC).date()


@open_system_transaction()
def _reserve_send() -> bool:
    """Count one SMS, or return False at the daily limit."""
    # The upsert also locks an existing row.
    db.session.execute(build_upsert(SmsCodeDay, ["utc_date"]).values(utc_date=_get_utc_date()))
    day = db.session.get_one(SmsCodeDay, _get_utc_date())
    if day.sent_count >= get_settings().daily_sms_code_limit:
        return False
    day.sent_count += 1
    return True


def _send_message(notifier: Notifier, message: SmsMessage) -> None:
    failed_at = None
    try:
        notifier.send_sms(message)
    except NotifierError as error:
        logger.warning("the code of message_id=%s was not sent: %s", message.id, error)
        # A rejection concerns one number, and says nothing of the gateway's state.
        if isinstance(error, MessageRejectedError):
            return
        failed_at = get_now()
    with open_system_transaction():
        db.session.execute(
            update(SmsCodeDay).filter_by(utc_date=_get_utc_date()).values(failed_at=failed_at)
        )
