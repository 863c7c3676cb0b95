from uuid import UUID

from sqlalchemy import select

from nipo.database.session import db
from nipo.models import Term
from nipo.rules.periods import DateRange


def list_term_ranges(school_id: UUID) -> list[DateRange]:
    rows = db.session.execute(
        select(Term.start_date, Term.end_date)
        .where(Term.school_id == school_id)
        .order_by(Term.start_date)
    )
    return [DateRange(start_date, end_date) for start_date, end_date in rows]
