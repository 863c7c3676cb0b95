from datetime import timedelta

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import NullPool, create_engine

from nipo.database.session import db
from nipo.models import Base, RollChange
from nipo.tasks.maintenance import refresh_stale_schools
from tests.support.application import open_system_session
from tests.support.dates import TODAY
from tests.support.factories import list_rows
from tests.support.random_school import RandomSchool
from tests.support.rolls import submit_roll


def read_all_rows():
    with open_system_session() as session:
        return {
            name: set(session.execute(table.select()))
            for name, table in Base.metadata.tables.items()
        }


def migrate_from_the_first_revision(app):
    with app.app_context():
        db.engine.dispose()
        downgrade(revision="0001")
        upgrade()
        refresh_stale_schools()


def test_migrated_schema_matches_the_models(migrated_app):
    engine = create_engine(migrated_app.config["SQLALCHEMY_DATABASE_URI"], poolclass=NullPool)

    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_upgrade_from_the_first_revision_keeps_every_row_and_figure(app, clock, populated_school):
    RandomSchool(0, clock).send_requests()
    expected_rows = read_all_rows()

    migrate_from_the_first_revision(app)

    assert read_all_rows() == expected_rows


def test_upgrade_keeps_a_pending_status_of_a_pupil_without_records(
    app, teacher_client, slot, pupil
):
    submit_roll(teacher_client, slot, [pupil], TODAY - timedelta(days=14), absent=[pupil])

    migrate_from_the_first_revision(app)

    [change] = list_rows(RollChange)
    assert (change.pupil_id, change.class_id, change.status) == (pupil.id, slot.class_id, "absent")
