from datetime import date

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_

from nipo.models import Enrollment


def is_enrolled_on(day: date | SQLColumnExpression[date]) -> ColumnElement[bool]:
    return and_(
        or_(Enrollment.start_date.is_(None), Enrollment.start_date <= day),
        or_(Enrollment.end_date.is_(None), Enrollment.end_date > day),
    )
