from pydantic import MISSING, ConfigDict

from portico.core.contract import ErrorCode
from portico.schemas.common.base import ResponseSchema
from portico.schemas.common.fields import Money


class FieldError(ResponseSchema):
    # A dotted path into the request, such as "lines.0.unitPrice".
    field: str
    code: str
    message: str


class ErrorResponse(ResponseSchema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: ErrorCode
    message: str
    field_errors: list[FieldError]
    # Only with the code `amount_changed`.
    amount: Money | MISSING = MISSING
    currency: str | MISSING = MISSING
