"""Operator commands of the `flask` CLI."""

from flask import Flask

from nipo.commands.backups import backup_group
from nipo.commands.clock import clock_group
from nipo.commands.schools import schools_group


def register_commands(app: Flask) -> None:
    app.cli.add_command(backup_group)
    app.cli.add_command(clock_group)
    app.cli.add_command(schools_group)
