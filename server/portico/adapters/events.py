from collections.abc import Mapping, Sequence
from typing import Protocol

import socketio


class EventPublisher(Protocol):
    async def publish_event(self, name: str, payload: Mapping[str, object], channels: Sequence[str]) -> None:
        """Send the event once to each socket that is in any of `channels`."""

    async def disconnect_channel(self, channel: str) -> None:
        """Close every socket in `channel`."""


class SocketEventPublisher:
    """A channel is a Socket.IO room; in this codebase "room" means a meeting room."""

    def __init__(self, socket_server: socketio.AsyncServer) -> None:
        self._socket_server = socket_server

    async def publish_event(self, name: str, payload: Mapping[str, object], channels: Sequence[str]) -> None:
        await self._socket_server.emit(name, payload, to=list(channels))

    async def disconnect_channel(self, channel: str) -> None:
        for socket_id, _ in list(self._socket_server.manager.get_participants("/", channel)):
            await self._socket_server.disconnect(socket_id)
