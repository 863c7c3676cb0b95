"""Operator commands that grant permissions to an account."""

from uuid import UUID

import click
from flask.cli import with_appcontext
from pydantic import TypeAdapter, ValidationError

from nipo.database.session import has_row
from nipo.database.transactions import open_system_transaction
from nipo.errors import ConflictError
from nipo.features.accounts.services import find_or_create_user
from nipo.features.accounts.sign_in.schemas import Email
from nipo.features.members import services as member_service
from nipo.features.schools.commands import open_school_transaction
from nipo.models import User
from nipo.schemas.fields import Name


def _validate_argument(adapter: TypeAdapter[str], value: str, argument_name: str) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        raise click.BadParameter(error.errors()[0]["msg"], param_hint=argument_name) from error


@click.command("appoint-admin")
@click.argument("school_id", type=click.UUID)
@click.argument("email")
@click.argument("display_name")
@with_appcontext
def appoint_admin(school_id: UUID, email: str, display_name: str) -> None:
    """Make the user with EMAIL an admin of the school, creating the account if necessary."""
    email = _validate_argument(TypeAdapter(Email), email, "EMAIL")
    display_name = _validate_argument(TypeAdapter(Name), display_name, "DISPLAY_NAME")
    with open_school_transaction(school_id) as school:
        user = find_or_create_user(email, school.language)
        try:
            member_service.appoint_admin(school_id, user.id, display_name)
        except ConflictError as error:
            raise click.ClickException(error.message) from error
    click.echo(f"{email} is an admin of {school.name}")


@click.command("allow-creator")
@click.argument("email")
@click.option("--revoke", is_flag=True, help="Remove the permission instead.")
@with_appcontext
def allow_creator(email: str, revoke: bool) -> None:
    """Let the user with EMAIL create schools, creating the account if necessary."""
    email = _validate_argument(TypeAdapter(Email), email, "EMAIL")
    with open_system_transaction():
        if revoke and not has_row(User.email == email):
            raise click.BadParameter(f"no account has email={email}", param_hint="EMAIL")
        find_or_create_user(email, language=None).is_allowed_school_creator = not revoke
    click.echo(f"{email} {'can no longer' if revoke else 'can'} create schools")
