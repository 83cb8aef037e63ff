import asyncio
from collections import defaultdict

import socketio

EVENT_TIMEOUT_SECONDS = 10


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

    async def wait_for_event(self, name):
        return await asyncio.wait_for(self._queues[name].get(), EVENT_TIMEOUT_SECONDS)
