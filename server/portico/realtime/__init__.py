import socketio

from portico.realtime.connections import register_connection_handler
from portico.services.runtime import Runtime


def register_socket_handlers(socket_server: socketio.AsyncServer, runtime: Runtime) -> None:
    register_connection_handler(socket_server, runtime)
