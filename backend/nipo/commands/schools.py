"""Operator commands for a school that has lost its admins."""

from uuid import UUID

import click
from flask.cli import AppGroup
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import func, select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.database.transactions import lock_school, open_write_transaction
from nipo.errors import ConflictError
from nipo.models import Member, School
from nipo.queries.members import IS_ACTING_ADMIN
from nipo.schemas.fields import Name
from nipo.schemas.sign_in import Email
from nipo.services import members as member_service
from nipo.services.accounts import find_or_create_user

schools_group = AppGroup("schools", help="List schools and appoint their admins.")


def _validate_argument(adapter: TypeAdapter[str], value: str, argument_name: str) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        raise click.BadParameter(error.errors()[0]["msg"], param_hint=argument_name) from error


@schools_group.command("list")
def list_schools() -> None:
    """Print each school's id, name, city and number of admins, separated by tabs."""
    admin_count = select(func.count()).where(Member.school_id == School.id, IS_ACTING_ADMIN)
    statement = select(School.id, School.name, School.city, admin_count.scalar_subquery())
    with bypass_row_policies():
        for row in db.session.execute(statement.order_by(School.name)):
            click.echo("\t".join(map(str, row)))


@schools_group.command("appoint-admin")
@click.argument("school_id", type=click.UUID)
@click.argument("email")
@click.argument("display_name")
def appoint_admin(school_id: UUID, email: str, display_name: str) -> None:
    """Make the user with EMAIL an admin of the school, creating the account if necessary."""
    email = _validate_argument(TypeAdapter(Email), email, "EMAIL")
    display_name = _validate_argument(TypeAdapter(Name), display_name, "DISPLAY_NAME")
    with open_write_transaction(), bypass_row_policies():
        school = db.session.get(School, school_id)
        if school is None:
            raise click.BadParameter(f"no school has id={school_id}", param_hint="SCHOOL_ID")
        lock_school(school_id)
        user = find_or_create_user(email, school.language)
        try:
            member_service.appoint_admin(school_id, user.id, display_name)
        except ConflictError as error:
            raise click.ClickException(error.message) from error
    click.echo(f"{email} is an admin of {school.name}")
