"""Maps every error to a `{code, message, fieldErrors}` response."""

from collections.abc import Sequence
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from portico.api.common.idempotency import DuplicateRequestError, replay_response
from portico.core import errors
from portico.core.contract import ErrorCode
from portico.schemas.common.errors import ErrorResponse, FieldError

MAX_FIELD_ERROR_COUNT = 100
STATUS_BY_CATEGORY = {
    errors.AuthenticationError: HTTPStatus.UNAUTHORIZED,
    errors.ForbiddenError: HTTPStatus.FORBIDDEN,
    errors.NotFoundError: HTTPStatus.NOT_FOUND,
    errors.ConflictError: HTTPStatus.CONFLICT,
    errors.RuleError: HTTPStatus.UNPROCESSABLE_ENTITY,
    errors.RateLimitError: HTTPStatus.TOO_MANY_REQUESTS,
    errors.UnavailableError: HTTPStatus.SERVICE_UNAVAILABLE,
}
# For the errors that the framework raises before a route runs.
CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
}


def build_error_response(
    status: int, code: ErrorCode, message: str, field_errors: Sequence[FieldError] = ()
) -> Response:
    return JSONResponse(
        ErrorResponse(code=code, message=message, field_errors=field_errors).model_dump(), status
    )


async def handle_named_error(_request: Request, error: errors.PorticoError) -> Response:
    status = next(status for category, status in STATUS_BY_CATEGORY.items() if isinstance(error, category))
    field_errors = [FieldError(field=error.field, code=error.code, message=str(error))] if error.field else []
    return build_error_response(status, error.code, str(error), field_errors)


async def handle_amount_change(_request: Request, error: errors.AmountChangedError) -> Response:
    body = ErrorResponse(
        code=error.code, message=str(error), field_errors=[], amount=error.amount, currency=error.currency
    )
    return JSONResponse(body.model_dump(), HTTPStatus.CONFLICT)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    # The rejected input is left out: it can be a code or a token.
    field_errors = [
        FieldError(field=".".join(map(str, detail["loc"][1:])), code=detail["type"], message=detail["msg"])
        for detail in error.errors()[:MAX_FIELD_ERROR_COUNT]
    ]
    message = f"{field_errors[0].field or 'body'}: {field_errors[0].message}"
    return build_error_response(
        HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.VALIDATION_FAILED, message, field_errors
    )


async def handle_http_error(_request: Request, error: HTTPException) -> Response:
    code = CODES_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    response = build_error_response(error.status_code, code, error.detail)
    response.headers.update(error.headers or {})
    return response


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(errors.PorticoError)(handle_named_error)
    app.exception_handler(errors.AmountChangedError)(handle_amount_change)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(DuplicateRequestError)(replay_response)
