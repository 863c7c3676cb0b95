"""Operator commands for schools."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import click
from flask.cli import AppGroup
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import func, select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.database.transactions import (
    end_read_transaction,
    lock_school,
    open_system_transaction,
)
from nipo.errors import ConflictError
from nipo.features.accounts.services import find_or_create_user
from nipo.features.accounts.sign_in.schemas import Email
from nipo.features.members import services as member_service
from nipo.features.members.deletion_requests.services import erase_school
from nipo.features.members.queries import IS_ACTING_ADMIN
from nipo.features.notifications.sms.services import get_monthly_sms_limit
from nipo.models import Member, School
from nipo.schemas.fields import Name

schools_group = AppGroup("schools", help="Manage schools, their creators and their admins.")


def _validate_argument(adapter: TypeAdapter[str], value: str, argument_name: str) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        raise click.BadParameter(error.errors()[0]["msg"], param_hint=argument_name) from error


@bypass_row_policies()
def _get_school(school_id: UUID) -> School:
    school = db.session.get(School, school_id)
    if school is None:
        raise click.BadParameter(f"no school has id={school_id}", param_hint="SCHOOL_ID")
    return school


@contextmanager
def _edit_school(school_id: UUID) -> Iterator[School]:
    with open_system_transaction():
        lock_school(school_id)
        yield _get_school(school_id)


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
    with _edit_school(school_id) as school:
        user = find_or_create_user(email, school.language)
        try:
            member_service.appoint_admin(school_id, user.id, display_name)
        except ConflictError as error:
            raise click.ClickException(error.message) from error
    click.echo(f"{email} is an admin of {school.name}")


@schools_group.command("allow-creator")
@click.argument("email")
@click.option("--revoke", is_flag=True, help="Remove the permission instead.")
def allow_creator(email: str, revoke: bool) -> None:
    """Let the user with EMAIL create schools, creating the account if necessary."""
    email = _validate_argument(TypeAdapter(Email), email, "EMAIL")
    with open_system_transaction():
        find_or_create_user(email, language=None).is_allowed_school_creator = not revoke
    click.echo(f"{email} {'can no longer' if revoke else 'can'} create schools")


@schools_group.command("set-sms-limit")
@click.argument("school_id", type=click.UUID)
@click.argument("segment_count", type=click.IntRange(0, 2**31 - 1), required=False)
def set_sms_limit(school_id: UUID, segment_count: int | None) -> None:
    """Set the school's SMS segments per month. Omit SEGMENT_COUNT to restore the default."""
    with _edit_school(school_id) as school:
        school.monthly_sms_limit = segment_count
        limit = get_monthly_sms_limit(school)
    click.echo(f"{school.name} can send {limit} SMS segments per month")


@schools_group.command("delete")
@click.argument("school_id", type=click.UUID)
@click.option("--yes", "is_confirmed", is_flag=True, help="Do not ask for confirmation.")
def delete_school(school_id: UUID, is_confirmed: bool) -> None:
    """Delete the school with all its data, and the accounts that have no other school."""
    if not is_confirmed:
        school_name = _get_school(school_id).name
        end_read_transaction()
        click.confirm(f"Delete {school_name} and all its data?", abort=True)
    with _edit_school(school_id) as school:
        erase_school(school)
    click.echo(f"Deleted {school.name}")
