from apiflask import APIBlueprint

from nipo.queries import children as child_queries
from nipo.schemas.base import ListQuery
from nipo.schemas.children import ChildPage
from nipo.views.authentication import get_caller

blueprint = APIBlueprint("children", __name__)


@blueprint.get("/me/children")
@blueprint.input(ListQuery, location="query")
@blueprint.output(ChildPage)
def list_children(query_data: ListQuery) -> ChildPage:
    return child_queries.list_children(get_caller(), query_data)
