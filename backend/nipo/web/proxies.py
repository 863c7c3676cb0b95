"""Finds the client's address behind a reverse proxy."""

from collections.abc import Iterable
from ipaddress import IPv4Network, IPv6Network, ip_address
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from werkzeug.middleware.proxy_fix import ProxyFix


class TrustedProxyFix:
    """WSGI middleware that takes the last X-Forwarded-For entry, from a trusted peer only.

    The peer has appended that entry itself; earlier ones can come from the client.
    """

    def __init__(
        self, wsgi_app: WSGIApplication, trusted_network: IPv4Network | IPv6Network
    ) -> None:
        self._direct_app = wsgi_app
        self._proxied_app = ProxyFix(wsgi_app, x_for=1)
        self._trusted_network = trusted_network

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        # A dual-stack listener prefixes IPv4 peers, and a Unix socket's peer has no address.
        peer_address = environ.get("REMOTE_ADDR", "").removeprefix("::ffff:") or "127.0.0.1"
        if ip_address(peer_address) in self._trusted_network:
            return self._proxied_app(environ, start_response)
        return self._direct_app(environ, start_response)
