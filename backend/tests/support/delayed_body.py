import json
from contextvars import Context
from io import BytesIO


class DelayedBody(BytesIO):
    """A JSON body that calls on_read, in an empty context, before its first byte is read."""

    def __init__(self, body, on_read):
        super().__init__(json.dumps(body, default=str).encode())
        self._on_read = on_read

    def readinto(self, buffer):
        if self.tell() == 0:
            Context().run(self._on_read)
        return super().readinto(buffer)
