import socketio

from portico.realtime.chat import CHAT_HANDLERS
from portico.realtime.connections import register_connection_handler
from portico.realtime.dispatch import register_event_handlers
from portico.services.common.runtime import Runtime


def register_socket_handlers(socket_server: socketio.AsyncServer, runtime: Runtime) -> None:
    register_connection_handler(socket_server, runtime)
    register_event_handlers(socket_server, runtime, CHAT_HANDLERS)
