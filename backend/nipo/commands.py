"""Operator commands of the `flask` CLI."""

from flask import Flask

from nipo.features.operations.commands import backup_group, clock_group
from nipo.features.schools.commands import schools_group


def register_commands(app: Flask) -> None:
    app.cli.add_command(backup_group)
    app.cli.add_command(clock_group)
    app.cli.add_command(schools_group)
