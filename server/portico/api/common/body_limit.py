from http import HTTPStatus

from fastapi import Response
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from portico.api.common.errors import build_error_response
from portico.api.common.photos import PhotoUploadRoute
from portico.core.contract import ErrorCode

BYTES_PER_MEGABYTE = 1024 * 1024
MAX_JSON_BODY_BYTES = BYTES_PER_MEGABYTE


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text 413 replaced by an error that names the limit.

    An upload route raises the limit with its own `max_body_size`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_JSON_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = True
                await build_too_large_response(scope)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_message)


def build_too_large_response(scope: Scope) -> Response:
    is_photo_upload = isinstance(scope.get("route"), PhotoUploadRoute)
    limit_bytes = scope[MAX_BODY_SIZE_SCOPE_KEY]
    return build_error_response(
        HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
        ErrorCode.PHOTO_FILE_TOO_LARGE if is_photo_upload else ErrorCode.BODY_TOO_LARGE,
        f"request body exceeds the limit of {limit_bytes} bytes ({limit_bytes // BYTES_PER_MEGABYTE} MB)",
    )
