import asyncio
from collections.abc import Mapping, Sequence
from typing import Protocol

import socketio

from portico.core.settings import Settings

PUBLISH_TIMEOUT_SECONDS = 30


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
        await self._socket_server.close_room(channel)


class DisconnectOnCloseManager(socketio.AsyncManager):  # type: ignore[misc]
    """Makes `close_room` disconnect the channel's sockets; Socket.IO disconnects only by socket id."""

    async def close_room(self, room: str, namespace: str) -> None:
        socket_ids = [socket_id for socket_id, _ in self.get_participants(namespace, room)]
        await super().close_room(room, namespace)
        for socket_id in socket_ids:
            await self.server.disconnect(socket_id, namespace, ignore_queue=True)


class RedisClientManager(socketio.AsyncRedisManager, DisconnectOnCloseManager):  # type: ignore[misc]
    """Relays `emit` and `close_room` to every worker, where the second base class applies them."""

    def __init__(self, redis_url: str, redis_channel: str) -> None:
        super().__init__(redis_url, redis_channel)
        self._publish_lock = asyncio.Lock()

    async def _publish(self, data: object) -> None:
        # Concurrent calls would each open a connection, lose their order and exceed the pool's limit.
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS), self._publish_lock:
            await super()._publish(data)


def create_client_manager(settings: Settings) -> DisconnectOnCloseManager:
    if settings.redis_url is None:
        return DisconnectOnCloseManager()
    # Pub/sub ignores the database number, so the channel name separates installations that share a server.
    return RedisClientManager(str(settings.redis_url), f"portico:{settings.public_url}")
