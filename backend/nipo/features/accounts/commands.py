"""Operator commands that grant permissions to an account."""

from uuid import UUID

import click
from flask.cli import AppGroup, with_appcontext
from pydantic import TypeAdapter, ValidationError

from nipo.database.transactions import open_system_transaction
from nipo.errors import ConflictError
from nipo.features.accounts.codes.rules import is_email
from nipo.features.accounts.codes.schemas import Email, MobilePhone
from nipo.features.accounts.services import find_or_create_user, find_user
from nipo.features.members import services as member_services
from nipo.features.schools.commands import lock_existing_school, open_school_transaction
from nipo.models import School
from nipo.rules.enums import Role
from nipo.schemas.fields import Name

officials_group = AppGroup("officials", help="Manage education officials.")


def _validate_argument(adapter: TypeAdapter[str], value: str, argument_name: str) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        raise click.BadParameter(error.errors()[0]["msg"], param_hint=argument_name) from error


def _appoint_member(school: School, email: str, role: Role, display_name: str) -> None:
    user = find_or_create_user(email, school.language)
    try:
        member_services.appoint_member(school.id, user.id, role, display_name)
    except ConflictError as error:
        raise click.ClickException(error.message) from error


def _validate_address(value: str) -> str:
    """EMAIL also takes the E.164 number of an account."""
    is_phone = value.startswith("+") and not is_email(value)
    return _validate_argument(TypeAdapter(MobilePhone if is_phone else Email), value, "EMAIL")


@click.command("appoint-admin")
@click.argument("school_id", type=click.UUID)
@click.argument("email")
@click.argument("display_name")
@with_appcontext
def appoint_admin(school_id: UUID, email: str, display_name: str) -> None:
    """Make the user with EMAIL an admin of the school, creating the account if necessary."""
    email = _validate_address(email)
    display_name = _validate_argument(TypeAdapter(Name), display_name, "DISPLAY_NAME")
    with open_school_transaction(school_id) as school:
        _appoint_member(school, email, Role.ADMIN, display_name)
    click.echo(f"{email} is an admin of {school.name}")


@officials_group.command("assign")
@click.argument("email")
@click.argument("display_name")
@click.argument("school_ids", metavar="SCHOOL_ID...", type=click.UUID, nargs=-1, required=True)
def assign_official(email: str, display_name: str, school_ids: tuple[UUID, ...]) -> None:
    """Make the user with EMAIL an official of every school, or of none after an error."""
    email = _validate_address(email)
    display_name = _validate_argument(TypeAdapter(Name), display_name, "DISPLAY_NAME")
    with open_system_transaction():
        # A fixed lock order prevents a deadlock with another transaction over several schools.
        schools = [lock_existing_school(school_id) for school_id in sorted(set(school_ids))]
        for school in schools:
            _appoint_member(school, email, Role.OFFICIAL, display_name)
    for school in schools:
        click.echo(f"{email} is an official of {school.name}")


@click.command("allow-creator")
@click.argument("email")
@click.option("--revoke", is_flag=True, help="Remove the permission instead.")
@with_appcontext
def allow_creator(email: str, revoke: bool) -> None:
    """Let the user with EMAIL create schools, creating the account if necessary."""
    email = _validate_address(email)
    with open_system_transaction():
        if revoke and find_user(email) is None:
            raise click.BadParameter(f"no account has email={email}", param_hint="EMAIL")
        find_or_create_user(email, language=None).is_allowed_school_creator = not revoke
    click.echo(f"{email} {'can no longer' if revoke else 'can'} create schools")
