"""Repeats the disconnects that a worker missed, such as those published during a Redis outage."""

import socketio

from portico.realtime.connections import list_socket_ids
from portico.services.auth.sessions import fetch_session_channels
from portico.services.common import events
from portico.services.common.runtime import Runtime

CHECK_INTERVAL_SECONDS = 30


async def disconnect_stale_sockets(socket_server: socketio.AsyncServer, runtime: Runtime) -> None:
    """Close this worker's sockets whose session or rights have changed since the handshake."""
    handshakes = {
        socket_id: await socket_server.get_session(socket_id)
        for socket_id in list_socket_ids(socket_server, events.CENTER_CHANNEL)
    }
    if not handshakes:
        return
    session_ids = [handshake["session_id"] for handshake in handshakes.values()]
    async with runtime.begin_transaction() as db:
        channels = await fetch_session_channels(db, session_ids=session_ids, now=runtime.adapters.clock())
    for socket_id, handshake in handshakes.items():
        if channels.get(handshake["session_id"]) != handshake["channels"]:
            await socket_server.disconnect(socket_id, ignore_queue=True)
