from pydantic import Field

from nipo.schemas.base import RequestModel


class CallbackQuery(RequestModel):
    token: str = Field(default="", description="The value of NOTIFIER_CALLBACK_TOKEN.")
