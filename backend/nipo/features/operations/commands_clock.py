import click
from flask.cli import AppGroup

from nipo.features.operations.services import record_event
from nipo.integrations.clock import get_now
from nipo.rules.enums import ServerEvent

clock_group = AppGroup("clock", help="Recover from a clock that was ahead.")


@clock_group.command("accept")
def accept_clock() -> None:
    """Accept writes at the current time, although the last write has a later one."""
    record_event(ServerEvent.USER_WRITE)
    click.echo(f"Accepted {get_now():%Y-%m-%d %H:%M} UTC as the current time")
