import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import socketio
from fastapi import Depends, FastAPI
from pydantic import TypeAdapter

from portico import __version__
from portico.adapters import Adapters
from portico.adapters.events import SocketEventPublisher
from portico.api.common.body_admission import BodyAdmissionMiddleware
from portico.api.common.body_limit import BodyLimitMiddleware
from portico.api.common.dependencies import forbid_caching
from portico.api.common.errors import register_error_handlers
from portico.api.routes import register_routes
from portico.core.clock import get_system_time
from portico.core.contract import ChangeEvent, DeepLink
from portico.core.settings import Settings
from portico.jobs import run_scheduler
from portico.notification_delivery import create_outbox_consumers
from portico.realtime import register_socket_handlers
from portico.realtime.connections import create_socket_server
from portico.realtime.stale_sockets import CHECK_INTERVAL_SECONDS, disconnect_stale_sockets
from portico.schemas.common.errors import ErrorResponse
from portico.services.common import email_health
from portico.services.common.runtime import Runtime

# In allocations. At the default of 700, a billing run spends a tenth of its time collecting.
GC_THRESHOLD = 20_000
# Without `content`, FastAPI documents the errors of a file route with the media type of the file.
ERROR_RESPONSE = {
    "model": ErrorResponse,
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime, socket_server = app.state.runtime, app.state.socket_server
    # Modules, routes and schemas live as long as the process, so later collections need not scan them.
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_THRESHOLD)
    async with run_scheduler(runtime) as scheduler:
        # Outside the job lock: each worker checks its own sockets and its own access to the mail server.
        scheduler.add_job(
            disconnect_stale_sockets,
            "interval",
            args=[socket_server, runtime],
            seconds=CHECK_INTERVAL_SECONDS,
        )
        scheduler.add_job(
            email_health.check_mail_server,
            "interval",
            args=[runtime],
            seconds=email_health.CHECK_INTERVAL.total_seconds(),
            next_run_time=get_system_time(),
        )
        yield
    await runtime.close()


class PorticoApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the enums that travel in socket events and pushes, to which no route refers."""
        document = super().openapi()
        for enum_class in (ChangeEvent, DeepLink):
            document["components"]["schemas"][enum_class.__name__] = TypeAdapter(enum_class).json_schema()
        return document


def create_http_app() -> FastAPI:
    """Create the HTTP routes without a runtime, which is enough to generate the OpenAPI document."""
    app = PorticoApi(
        title="Portico",
        version=__version__,
        lifespan=lifespan,
        dependencies=[Depends(forbid_caching)],
        # The interactive pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        responses={"4XX": ERROR_RESPONSE, "503": ERROR_RESPONSE},
        generate_unique_id_function=lambda route: route.name,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(BodyAdmissionMiddleware)
    register_error_handlers(app)
    register_routes(app)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    socket_server = create_socket_server(settings)
    runtime = Runtime(settings, adapters, SocketEventPublisher(socket_server), create_outbox_consumers())
    register_socket_handlers(socket_server, runtime)
    app = create_http_app()
    app.state.runtime = runtime
    app.state.socket_server = socket_server
    app.mount("/socket.io", socketio.ASGIApp(socket_server, socketio_path=None))
    return app
