"""A loopback stand-in for the push and SMS gateway."""

from contextlib import contextmanager
from dataclasses import dataclass, field
from queue import Queue
from threading import Event

from werkzeug import Request, Response

from tests.support.network import serve_wsgi_app
from tests.support.timeouts import TIMEOUT_SECONDS


@dataclass
class Gateway:
    """A WSGI application that records each request and responds with status and body."""

    url: str = ""
    status: int = 200
    body: str = ""
    requests: Queue = field(default_factory=Queue)
    can_respond: Event = field(default_factory=Event)

    @Request.application
    def __call__(self, request):
        status = self.status
        request.get_data()
        self.requests.put(request)
        self.can_respond.wait()
        return Response(self.body, status=status)

    def receive_request(self):
        return self.requests.get(timeout=TIMEOUT_SECONDS)

    def list_requests(self):
        """Return the requests that receive_request has not returned."""
        with self.requests.mutex:
            return list(self.requests.queue)


@contextmanager
def serve_gateway():
    gateway = Gateway()
    gateway.can_respond.set()
    with serve_wsgi_app(gateway) as gateway.url:
        try:
            yield gateway
        finally:
            gateway.can_respond.set()
