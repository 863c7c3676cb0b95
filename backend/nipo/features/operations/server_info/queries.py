from sqlalchemy import func, select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.models import School


@bypass_row_policies()
def find_most_common_country() -> str | None:
    return db.session.scalar(
        select(School.country)
        .group_by(School.country)
        .order_by(func.count().desc(), School.country)
        .limit(1)
    )
