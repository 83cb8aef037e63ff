import asyncio
import logging

import socketio

from portico.adapters.events import create_client_manager
from portico.core.contract import ErrorCode
from portico.core.errors import AuthenticationError, PorticoError
from portico.core.settings import Settings
from portico.services.auth import sessions
from portico.services.common import events
from portico.services.common.runtime import Runtime

# Every phone reconnects after a restart. The limit leaves the rest of the database pool to requests.
MAX_CONCURRENT_HANDSHAKES = 4
# Counted on each worker.
MAX_SOCKETS_PER_MEMBER = 10

logger = logging.getLogger(__name__)


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        client_manager=create_client_manager(settings),
        async_mode="asgi",
        transports=["websocket"],
        # The handshake carries a token and no cookie, so an origin check would protect nothing.
        cors_allowed_origins=[],
        # One socket's events run one at a time, so its messages are stored in the order sent.
        async_handlers=False,
    )


def register_connection_handler(socket_server: socketio.AsyncServer, runtime: Runtime) -> None:
    handshake_semaphore = asyncio.Semaphore(MAX_CONCURRENT_HANDSHAKES)

    async def handle_connect(socket_id: str, _environ: object, auth: object) -> None:
        try:
            session_id = sessions.decode_token(get_token(auth), runtime.settings.secret_key)
            session_channel = events.get_session_channel(session_id)
            # Joined before the check, so that a concurrent sign-out finds this socket.
            await socket_server.enter_room(socket_id, session_channel)
            async with handshake_semaphore, runtime.begin_transaction() as db:
                actor = await sessions.authenticate_session(
                    db, session_id=session_id, now=runtime.adapters.clock()
                )
        except PorticoError as error:
            raise socketio.exceptions.ConnectionRefusedError(str(error), {"code": error.code}) from None
        except Exception:
            # Any other exception would send no response to the handshake, and the app would never retry.
            logger.exception("Socket handshake failed")
            raise socketio.exceptions.ConnectionRefusedError(
                "handshake failed with an internal error", {"code": ErrorCode.SERVER_ERROR}
            ) from None
        # Socket.IO ignores a disconnect during the handshake, so only the closed channel shows it.
        was_channel_closed = socket_id not in list_socket_ids(socket_server, session_channel)
        if was_channel_closed:
            raise socketio.exceptions.ConnectionRefusedError(
                "session changed during the handshake", {"code": ErrorCode.SESSION_CHANGED}
            )
        member_channel = events.get_member_channel(actor.member.id)
        if len(list_socket_ids(socket_server, member_channel)) >= MAX_SOCKETS_PER_MEMBER:
            raise socketio.exceptions.ConnectionRefusedError(
                f"member has reached the limit of {MAX_SOCKETS_PER_MEMBER} open sockets",
                {"code": ErrorCode.TOO_MANY_SOCKETS},
            )
        channels = events.list_member_channels(actor.member)
        await socket_server.save_session(
            socket_id, {"session_id": session_id, "member_id": actor.member.id, "channels": channels}
        )
        for channel in channels:
            await socket_server.enter_room(socket_id, channel)

    socket_server.on("connect", handle_connect)


def list_socket_ids(socket_server: socketio.AsyncServer, channel: str) -> list[str]:
    """Return this worker's sockets in `channel`."""
    return [socket_id for socket_id, _ in socket_server.manager.get_participants("/", channel)]


def get_token(auth: object) -> str:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise AuthenticationError("handshake has no auth.token")
    return token
