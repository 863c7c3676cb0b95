"""The production entry point of the API server."""

from nipo.app import AppDependencies, create_app
from nipo.integrations.clock import read_system_clock
from nipo.integrations.gateway.notifier import GatewayNotifier
from nipo.startup import load_gateway_config, load_settings

settings = load_settings()
gateway_config = load_gateway_config(settings)
has_templates = gateway_config.sms or gateway_config.push
notifier = GatewayNotifier(gateway_config, settings) if has_templates else None
app = create_app(settings, AppDependencies(read_system_clock, notifier, gateway_config))
