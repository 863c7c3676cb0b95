from sqlalchemy import select

from nipo.models import ClassGroup
from nipo.queries.caller import Caller
from nipo.queries.pagination import fetch_page
from nipo.rules.enums import Role
from nipo.schemas.classes import ClassGroupPage, ClassGroupQuery, ClassGroupResponse


def list_classes(caller: Caller, query: ClassGroupQuery) -> ClassGroupPage:
    statement = select(ClassGroup).where(
        caller.build_school_filter(ClassGroup.school_id, query.school_id, *Role)
    )
    if query.archived is not None:
        statement = statement.where(ClassGroup.archived == query.archived)

    rows, next_cursor = fetch_page(statement, query, [ClassGroup.sort_key, ClassGroup.id])
    items = [ClassGroupResponse.model_validate(class_group) for (class_group,) in rows]
    return ClassGroupPage(items=items, next_cursor=next_cursor)
