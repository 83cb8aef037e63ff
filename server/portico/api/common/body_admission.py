"""Decides whether and when a request body is read. FastAPI reads it before it runs any dependency."""

import asyncio
from contextlib import AsyncExitStack
from functools import partial
from http import HTTPStatus

from fastapi import HTTPException, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from portico.api.common import dependencies
from portico.api.common.errors import handle_named_error
from portico.core.errors import PorticoError
from portico.core.keyed_semaphore import KeyedSemaphore

PUBLIC_BODY_PATHS = {"/auth/code", "/auth/verify", "/auth/google", "/auth/sign-out-reason"}
MAX_UPLOADS_PER_MEMBER = 2
# Uvicorn buffers this much of a body whether or not the application reads it.
MAX_SMALL_BODY_BYTES = 64 * 1024
# An upload from a phone that lost its network would otherwise count against the member's limit indefinitely.
RECEIVE_TIMEOUT_SECONDS = 30


class BodyAdmissionMiddleware:
    """Checks the token's signature before any body. An upload also needs a live session and a free slot."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._upload_slots = KeyedSemaphore(MAX_UPLOADS_PER_MEMBER)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or not has_private_body(request := Request(scope)):
            await self._app(scope, receive, send)
            return
        async with AsyncExitStack() as exit_stack:
            try:
                await self._admit_request(request, exit_stack)
            except PorticoError as error:
                response = await handle_named_error(request, error)
                await response(scope, receive, send)
            else:
                await self._app(scope, partial(receive_with_timeout, receive), send)

    async def _admit_request(self, request: Request, exit_stack: AsyncExitStack) -> None:
        credentials = await dependencies.bearer_scheme(request)
        if is_upload(request):
            actor = await dependencies.authenticate_in_own_transaction(request, credentials)
            await exit_stack.enter_async_context(self._upload_slots.get_semaphore(actor.member.id))
        else:
            dependencies.decode_credentials(await dependencies.get_runtime(request), credentials)


def has_private_body(request: Request) -> bool:
    return get_body_size(request) != 0 and request.scope["path"] not in PUBLIC_BODY_PATHS


def is_upload(request: Request) -> bool:
    body_size = get_body_size(request)
    has_file = request.headers.get("content-type", "").lower().startswith("multipart/")
    return has_file or body_size is None or body_size > MAX_SMALL_BODY_BYTES


def get_body_size(request: Request) -> int | None:
    """Return the size in bytes, or None for a chunked body."""
    return None if "transfer-encoding" in request.headers else int(request.headers.get("content-length", 0))


async def receive_with_timeout(receive: Receive) -> Message:
    try:
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            return await receive()
    except TimeoutError:
        message = f"request body sent no data for {RECEIVE_TIMEOUT_SECONDS} seconds"
        raise HTTPException(HTTPStatus.REQUEST_TIMEOUT, message, {"Connection": "close"}) from None
