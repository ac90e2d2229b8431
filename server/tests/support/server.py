import socket
import ssl
from dataclasses import dataclass
from functools import partialmethod

import httpx2
import uvicorn
from sqlalchemy import select

from walkie.application import create_app
from walkie.models import User
from walkie.server import create_server_config
from walkie.services import sessions

REQUEST_TIMEOUT_S = 60


def create_http_client(base_url=""):
    return httpx2.AsyncClient(
        base_url=base_url,
        timeout=REQUEST_TIMEOUT_S,
        trust_env=False,
        # An empty context skips loading the system's certificates, which plain HTTP does not need.
        verify=ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT),
        # Without keep-alive, no request can race with the server closing an idle connection.
        limits=httpx2.Limits(max_keepalive_connections=0),
    )


def get_error(response):
    return response.status_code, response.json()["code"]


@dataclass
class Account:
    """A signed-in user. Its request methods add the bearer token."""

    id: str
    email: str
    token: str
    client: httpx2.AsyncClient

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    async def request(self, method, path, **options):
        return await self.client.request(method, path, headers=self.headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    async def list_items(self, path):
        return (await self.get(path)).raise_for_status().json()["items"]


class RunningServer:
    """The real application on a loopback port, in the test's event loop."""

    def __init__(self, settings, adapters):
        self._socket = socket.create_server(("127.0.0.1", 0))
        self.port = self._socket.getsockname()[1]
        self.url = f"http://127.0.0.1:{self.port}"
        self.ssl_context = settings.tls_cert_file and ssl.create_default_context(
            cafile=settings.tls_cert_file
        )
        self.ws_url = f"{'wss' if self.ssl_context else 'ws'}://127.0.0.1:{self.port}/ws"
        self.settings = settings.model_copy(update={"public_url": self.url})
        self.adapters = adapters
        self.nodes = [self]
        self.clock = adapters.clock
        self.client = create_http_client(self.url)

    async def start(self):
        self.app = create_app(self.settings, self.adapters)
        self.context = self.app.state.context
        config = create_server_config(self.app, self.settings)
        config.load()
        # Server.serve() would replace pytest's signal handlers, and can only be polled for readiness.
        self._server = uvicorn.Server(config)
        self._server.lifespan = config.lifespan_class(config)
        await self._server.startup(sockets=[self._socket.dup()])

    async def restart(self):
        """Replace the application with a new one on the same port and database."""
        await self.stop()
        await self.start()

    async def stop(self):
        await self._server.shutdown()

    async def close(self):
        await self.stop()
        await self.release_resources()

    async def release_resources(self):
        await self.client.aclose()
        self._socket.close()

    async def wait_until_idle(self):
        """Wait for the background work of the sockets."""
        await self.app.state.realtime.tasks.wait_until_idle()

    def find_protocol(self, client):
        """Return Uvicorn's protocol object for the socket of `client`."""
        connections = self._server.server_state.connections
        return next(protocol for protocol in connections if protocol.client == client.websocket.local_address)

    async def sign_in(self, email, display_name=None):
        """Return a new session for `email`, creating the user on first use."""
        now = self.clock.get_time()
        async with self.context.database.begin() as session:
            user = await session.scalar(select(User).where(User.email == email)) or User(
                email=email, created_at=now
            )
            user.display_name = display_name or user.display_name
            session.add(user)
            await session.flush()
            issued = await sessions.create_session(
                session, user_id=user.id, secret=self.settings.session_secret, now=now
            )
        return Account(user.id, email, issued.token, self.client)

    async def create_account_from_response(self, sign_in_response):
        token = sign_in_response.raise_for_status().json()["token"]
        user = (await self.client.get("/me", headers={"Authorization": f"Bearer {token}"})).json()
        return Account(user["id"], user["email"], token, self.client)

    async def list_rows(self, model):
        async with self.context.database.begin() as session:
            return (await session.scalars(select(model))).all()
