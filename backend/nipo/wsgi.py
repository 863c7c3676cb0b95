"""The production entry point of the API server."""

from nipo.app import Services, create_app
from nipo.integrations.clock import read_system_clock
from nipo.settings import Settings

app = create_app(Settings(), Services(clock=read_system_clock, notifier=None))
