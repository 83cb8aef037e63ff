from datetime import date

from portico.schemas.common.base import EditRequest, VersionedResponse
from portico.schemas.common.fields import DateInput, LongText


class CallInstructionsRequest(EditRequest):
    text: LongText
    until_date: DateInput | None = None


class CallInstructionsResponse(VersionedResponse):
    """`text` is null if the member has no instructions that apply today."""

    text: str | None = None
    until_date: date | None = None
