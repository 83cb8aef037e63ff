import logging

import socketio

from portico.core.errors import AuthenticationError
from portico.services import events, sessions
from portico.services.runtime import Runtime

SERVER_ERROR_CODE = "server_error"

logger = logging.getLogger(__name__)


def create_socket_server() -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        # The handshake carries a token and no cookie, so an origin check would protect nothing.
        cors_allowed_origins=[],
        # One socket's events run one at a time, so its messages are stored in the order sent.
        async_handlers=False,
    )


def register_connection_handler(socket_server: socketio.AsyncServer, runtime: Runtime) -> None:
    async def handle_connect(socket_id: str, _environ: object, auth: object) -> None:
        try:
            session_id = sessions.decode_token(get_token(auth), runtime.settings.secret_key)
            # Joined before the check, so that a concurrent sign-out finds this socket.
            await socket_server.enter_room(socket_id, events.get_session_channel(session_id))
            async with runtime.begin_transaction() as db:
                actor = await sessions.authenticate_session(
                    db, session_id=session_id, now=runtime.adapters.clock()
                )
        except AuthenticationError as error:
            raise socketio.exceptions.ConnectionRefusedError(str(error), {"code": error.code}) from None
        except Exception:
            # Any other exception would leave the handshake unanswered, and the app would never retry.
            logger.exception("Socket handshake failed")
            raise socketio.exceptions.ConnectionRefusedError(
                "handshake failed with an internal error", {"code": SERVER_ERROR_CODE}
            ) from None
        await socket_server.save_session(socket_id, {"session_id": session_id})
        await socket_server.enter_room(socket_id, events.CENTER_CHANNEL)
        await socket_server.enter_room(socket_id, events.get_member_channel(actor.member.id))
        if actor.is_staff:
            await socket_server.enter_room(socket_id, events.STAFF_CHANNEL)

    socket_server.on("connect", handle_connect)


def get_token(auth: object) -> str:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise AuthenticationError("handshake has no auth.token")
    return token
