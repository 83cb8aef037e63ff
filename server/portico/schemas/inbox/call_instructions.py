from datetime import date

from portico.schemas.common.base import EditRequest, ResponseSchema, VersionedResponse
from portico.schemas.common.fields import DateInput, Instant, LongText


class CallInstructionsRequest(EditRequest):
    text: LongText
    until_date: DateInput | None = None


class CallInstructionsResponse(VersionedResponse):
    """`text` is null if the member has no instructions that apply today."""

    text: str | None = None
    until_date: date | None = None


class MemberLocation(ResponseSchema):
    room_name: str
    until: Instant


class CallContext(ResponseSchema):
    """What reception needs in order to answer a member's call."""

    instructions: CallInstructionsResponse
    location: MemberLocation | None
