from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from nipo.models.base import Base
from nipo.rules.enums import ServerEvent


class ServerTimestamp(Base):
    """The last time at which an event of the whole server occurred."""

    __tablename__ = "server_timestamp"

    event: Mapped[ServerEvent] = mapped_column(primary_key=True)
    occurred_at: Mapped[datetime]
