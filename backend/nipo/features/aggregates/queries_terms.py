from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from nipo.database.parameters import SCHOOL_IDS
from nipo.database.session import execute_core
from nipo.models import Term
from nipo.rules.periods import DateRange

_SELECT_TERMS = select(Term.school_id, Term.start_date, Term.end_date).where(
    Term.school_id.in_(SCHOOL_IDS)
)


def fetch_terms_by_school_id(school_ids: Sequence[UUID]) -> defaultdict[UUID, list[DateRange]]:
    terms = defaultdict(list)
    for school_id, *dates in execute_core(_SELECT_TERMS, {"school_ids": school_ids}):
        terms[school_id].append(DateRange(*dates))
    return terms


def list_term_ranges(school_id: UUID) -> list[DateRange]:
    return fetch_terms_by_school_id([school_id])[school_id]
