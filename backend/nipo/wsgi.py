"""The production entry point of the API server."""

from nipo.app import AppDependencies, create_app
from nipo.integrations.clock import read_system_clock
from nipo.integrations.webhook_notifier import WebhookNotifier
from nipo.startup import load_settings

settings = load_settings()
notifier = (
    WebhookNotifier(str(settings.notifier_url), settings.notifier_token)
    if settings.notifier_url
    else None
)
app = create_app(settings, AppDependencies(clock=read_system_clock, notifier=notifier))
