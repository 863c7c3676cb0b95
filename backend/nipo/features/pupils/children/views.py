from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.features.pupils.children import queries
from nipo.features.pupils.children.schemas import ChildPage
from nipo.schemas.base import ListQuery

blueprint = APIBlueprint("children", __name__)


@blueprint.get("/me/children")
@blueprint.input(ListQuery, location="query")
@blueprint.output(ChildPage)
def list_children(query_data: ListQuery) -> ChildPage:
    return queries.list_children(get_caller(), query_data)
