"""Operator commands for the gateway."""

from uuid import uuid4

import click
from flask.cli import AppGroup

from nipo.features.notifications.sms.rules import is_gsm_text
from nipo.integrations.gateway.config import get_gateway_config
from nipo.integrations.gateway.notifier import GatewayNotifier
from nipo.integrations.notifier import NotifierError, SmsMessage
from nipo.rules.phones import can_be_mobile, parse_phone
from nipo.settings import get_settings

notifier_group = AppGroup("notifier", help="Test the SMS gateway.")


@notifier_group.command("send-test")
@click.argument("phone")
@click.option("--text", default="Nipo: test message.", show_default=True)
def send_test_sms(phone: str, text: str) -> None:
    """Send one SMS to PHONE, and print the gateway's response."""
    config = get_gateway_config()
    number = parse_phone(phone, config.inbound.country)
    if number is None or not can_be_mobile(number):
        raise click.BadParameter("expected a mobile number in E.164 format", param_hint="PHONE")
    message = SmsMessage(uuid4(), number, text, is_gsm_text(text))
    try:
        response = GatewayNotifier(config, get_settings()).request_sms(message)
        click.echo(f"status={response.status} result={response.result}\n{response.body}")
        response.require_accepted()
    except NotifierError as error:
        raise click.ClickException(str(error)) from error
