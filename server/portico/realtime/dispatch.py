"""Runs each client event like a request: one transaction, a session check, then an acknowledgement."""

import logging
from collections.abc import Awaitable, Callable, Mapping

import socketio
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.contract import ErrorCode
from portico.core.errors import NotFoundError, PorticoError
from portico.core.keyed_semaphore import KeyedSemaphore
from portico.schemas.common.fields import response_time_zone
from portico.services.auth import sessions
from portico.services.common.actor import Actor
from portico.services.common.runtime import Runtime

# A failure is `{code, message}`.
Acknowledgement = dict[str, object]
EventHandler = Callable[[AsyncSession, Actor, object], Awaitable[Acknowledgement]]

logger = logging.getLogger(__name__)


def register_event_handlers(
    socket_server: socketio.AsyncServer, runtime: Runtime, handlers: Mapping[str, EventHandler]
) -> None:
    # One member's events would otherwise fill the connection pool while they wait for the member's lock.
    event_slots = KeyedSemaphore(1)

    async def dispatch_event(
        event_name: str, socket_id: str, payload: object = None, *_extra_arguments: object
    ) -> Acknowledgement:
        try:
            handshake = await socket_server.get_session(socket_id)
            async with event_slots.get_semaphore(handshake["member_id"]), runtime.begin_transaction() as db:
                actor = await sessions.authenticate_session(
                    db, session_id=handshake["session_id"], now=runtime.adapters.clock()
                )
                response_time_zone.set(actor.center.zone)
                if event_name not in handlers:
                    raise NotFoundError(f"event name must be one of {', '.join(handlers)}")
                return await handlers[event_name](db, actor, payload)
        except PorticoError as error:
            return {"code": error.code, "message": str(error)}
        except ValidationError as error:
            return {"code": ErrorCode.VALIDATION_FAILED, "message": format_first_error(error)}
        except Exception:
            logger.exception("Socket event failed")
            return {"code": ErrorCode.SERVER_ERROR, "message": "event failed with an internal error"}

    socket_server.on("*", dispatch_event)


def format_first_error(error: ValidationError) -> str:
    detail = error.errors()[0]
    return f"{'.'.join(map(str, detail['loc'])) or 'payload'}: {detail['msg']}"
