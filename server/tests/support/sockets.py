import asyncio
from collections import defaultdict

import pytest
import socketio

EVENT_TIMEOUT_SECONDS = 30


class SocketClient:
    """A real Socket.IO client that queues the events that it receives."""

    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False)
        self.event_names = []
        self._queues = defaultdict(asyncio.Queue)
        self.client.on("*", self._record_event)
        self.client.on("disconnect", lambda reason: self._record_event("disconnect", reason))

    def _record_event(self, name, payload):
        self.event_names.append(name)
        self._queues[name].put_nowait(payload)

    async def connect(self, server_url, auth):
        await self.client.connect(
            server_url, auth=auth, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )

    async def wait_for_event(self, name):
        return await asyncio.wait_for(self._queues[name].get(), EVENT_TIMEOUT_SECONDS)


async def fetch_handshake_refusal(server_url, auth):
    """Return the payload of the `connect_error` event."""
    socket, refusals = SocketClient(), []
    socket.client.on("connect_error", refusals.append)
    with pytest.raises(socketio.exceptions.ConnectionError):
        await socket.connect(server_url, auth)
    [refusal] = refusals
    return refusal


class SocketPool:
    """Opens the sockets of one test, and closes them after it."""

    def __init__(self, server_url, factory):
        self._server_url = server_url
        self._factory = factory
        self._sockets = []

    async def connect_with_token(self, token):
        socket = SocketClient()
        self._sockets.append(socket)
        await socket.connect(self._server_url, {"token": token})
        return socket

    async def connect_member(self, member):
        return await self.connect_with_token(await self._factory.create_token(member))

    async def disconnect_all(self):
        for socket in self._sockets:
            await socket.client.disconnect()
