from pydantic import Field

from portico.models.session import SignOutReason
from portico.schemas.accounts.profile import ProfileResponse
from portico.schemas.common.base import RequestSchema, ResponseSchema
from portico.schemas.common.fields import EmailAddress, EmailCode, LongText


class CodeRequest(RequestSchema):
    email: EmailAddress


class CodeResponse(ResponseSchema):
    resend_delay_seconds: int


class VerifyRequest(RequestSchema):
    email: EmailAddress
    code: EmailCode


class GoogleSignInRequest(RequestSchema):
    id_token: LongText


class SessionResponse(ResponseSchema):
    token: str
    member: ProfileResponse


class SignOutReasonRequest(RequestSchema):
    token: LongText


class SignOutReasonResponse(ResponseSchema):
    reason: SignOutReason | None = Field(description="Null unless the session was revoked and is unexpired.")
