"""Add class supervisors, keep existing excuse notes from them, and merge level spellings"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_table(
        "class_supervisor",
        sa.Column("class_id", sa.Uuid(), primary_key=True),
        sa.Column("member_id", sa.Uuid(), primary_key=True, index=True),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id", "class_id"],
            ["class_group.school_id", "class_group.id"],
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "member_id"], ["member.school_id", "member.id"], ondelete="CASCADE"
        ),
    )
    op.add_column("excuse", sa.Column("decided_at", sa.DateTime()))
    op.add_column(
        "excuse",
        sa.Column("is_confidential", sa.Boolean(), nullable=False, server_default=sa.true()),
    )
    op.execute("UPDATE excuse SET is_confidential = FALSE WHERE note IS NULL")
    _merge_level_spellings()


def _merge_level_spellings() -> None:
    """Give a school's levels that differ only by letter case their most frequent spelling."""
    connection = op.get_bind()
    classes = sa.table("class_group", sa.column("school_id"), sa.column("level"))
    levels = sa.select(classes).group_by(*classes.c).order_by(sa.func.count().desc(), *classes.c)
    spellings: dict[tuple[object, str], str] = {}
    for school_id, level in connection.execute(levels).all():
        spelling = spellings.setdefault((school_id, level.casefold()), level)
        connection.execute(
            classes.update().filter_by(school_id=school_id, level=level).values(level=spelling)
        )
