"""Operator commands for schools."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import func, select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.database.transactions import end_read_transaction, lock_school, open_system_transaction
from nipo.features.notifications.sms.queries import fetch_sms_quota
from nipo.features.schools.services import erase_school
from nipo.models import Member, School
from nipo.models.members import IS_ACTIVE_ADMIN

schools_group = AppGroup("schools", help="Manage schools, their creators and their admins.")


@bypass_row_policies()
def _get_school(school_id: UUID) -> School:
    school = db.session.get(School, school_id)
    if school is None:
        raise click.BadParameter(f"no school has id={school_id}", param_hint="SCHOOL_ID")
    return school


def lock_existing_school(school_id: UUID) -> School:
    lock_school(school_id)
    return _get_school(school_id)


@contextmanager
def open_school_transaction(school_id: UUID) -> Iterator[School]:
    with open_system_transaction():
        yield lock_existing_school(school_id)


@schools_group.command("list")
def list_schools() -> None:
    """Print each school's id, name, city and number of admins, separated by tabs."""
    admin_count = select(func.count()).where(Member.school_id == School.id, IS_ACTIVE_ADMIN)
    statement = select(School.id, School.name, School.city, admin_count.scalar_subquery())
    with bypass_row_policies():
        for row in db.session.execute(statement.order_by(School.name)):
            click.echo("\t".join(map(str, row)))


@schools_group.command("set-sms-limit")
@click.argument("school_id", type=click.UUID)
@click.argument("segment_count", type=click.IntRange(0, 2**31 - 1), required=False)
def set_sms_limit(school_id: UUID, segment_count: int | None) -> None:
    """Set the school's SMS segments per month. Omit SEGMENT_COUNT to restore the default."""
    with open_school_transaction(school_id) as school:
        school.monthly_sms_limit = segment_count
        limit = fetch_sms_quota(school).monthly_limit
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
    with open_school_transaction(school_id) as school:
        erase_school(school)
    click.echo(f"Deleted {school.name}")
