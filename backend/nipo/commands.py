"""Operator commands of the `flask` CLI."""

from flask import Flask

from nipo.features.accounts.commands import allow_creator, appoint_admin, officials_group
from nipo.features.notifications.commands import notifier_group
from nipo.features.operations.commands import backup_group, clock_group, database_group
from nipo.features.schools.commands import schools_group


def register_commands(app: Flask) -> None:
    schools_group.add_command(allow_creator)
    schools_group.add_command(appoint_admin)
    app.cli.add_command(backup_group)
    app.cli.add_command(clock_group)
    app.cli.add_command(database_group)
    app.cli.add_command(notifier_group)
    app.cli.add_command(officials_group)
    app.cli.add_command(schools_group)
