from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.messages import queries, services
from nipo.features.messages.history import queries as history_queries
from nipo.features.messages.recipients import queries as recipient_queries
from nipo.features.messages.schemas import (
    ConversationDetailResponse,
    ConversationPage,
    ConversationQuery,
    MessageCreate,
    MessagePage,
    MessageRecipientPage,
    MessageResponse,
    ReadMarkerUpdate,
)
from nipo.schemas.base import ListQuery

blueprint = APIBlueprint("messages", __name__)


@blueprint.get("/conversations")
@blueprint.input(ConversationQuery, location="query")
@blueprint.output(ConversationPage)
def list_conversations(query_data: ConversationQuery) -> ConversationPage:
    """List conversations by their latest message, newest first."""
    return queries.list_conversations(get_caller(), query_data)


@blueprint.get("/conversations/<uuid:conversation_id>")
@blueprint.output(ConversationDetailResponse)
def get_conversation(conversation_id: UUID) -> ConversationDetailResponse:
    return queries.get_conversation_detail(get_caller(), conversation_id)


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@blueprint.input(ListQuery, location="query")
@blueprint.output(MessagePage)
def list_messages(conversation_id: UUID, query_data: ListQuery) -> MessagePage:
    """List a conversation's messages, newest first."""
    return history_queries.list_messages(conversation_id, query_data)


@blueprint.put("/conversations/<uuid:conversation_id>/read-marker")
@blueprint.input(ReadMarkerUpdate)
@blueprint.output({}, status_code=204)
@open_write_transaction()
def mark_conversation_read(conversation_id: UUID, json_data: ReadMarkerUpdate) -> str:
    services.mark_conversation_read(get_caller(), conversation_id, json_data)
    return ""


@blueprint.post("/messages")
@blueprint.input(MessageCreate)
@blueprint.output(MessageResponse, status_code=201)
@open_write_transaction()
def create_message(json_data: MessageCreate) -> MessageResponse:
    message = services.create_message(get_caller(), json_data)
    return history_queries.fetch_message_details([message.id])[0]


@blueprint.get("/pupils/<uuid:pupil_id>/message-recipients")
@blueprint.output(MessageRecipientPage)
def list_message_recipients(pupil_id: UUID) -> MessageRecipientPage:
    """List the conversations about the pupil that the caller can start or continue."""
    return recipient_queries.list_message_recipients(get_caller(), pupil_id)
