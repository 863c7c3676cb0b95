from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from nipo.models import Base


def test_migrated_schema_matches_the_models(migrated_app):
    engine = create_engine(migrated_app.config["SQLALCHEMY_DATABASE_URI"], poolclass=NullPool)

    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []
