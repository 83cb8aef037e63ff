from pydantic import Field

from portico.models.mail_instruction import StandingAction
from portico.schemas.common.base import EditRequest, VersionedResponse
from portico.schemas.common.fields import OptionalLongText


class MailInstructionRequest(EditRequest):
    action: StandingAction
    forward_address: OptionalLongText = Field(default=None, description="Required to forward.")


class MailInstructionResponse(VersionedResponse):
    action: StandingAction
    forward_address: str | None
