from portico.core.contract import ErrorCode
from portico.schemas.common.base import ResponseSchema


class FieldError(ResponseSchema):
    # A dotted path into the request, such as "lines.0.unitPrice".
    field: str
    code: str
    message: str


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str
    field_errors: list[FieldError]
