from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from portico.schemas.common.base import Page, ResponseSchema
from portico.schemas.common.fields import Instant


class TodoKind(StrEnum):
    CERTIFIED_MAIL = auto()
    REPLY = auto()
    CHANGED_REPLY = auto()
    SCAN = auto()
    FORWARD = auto()
    DISCARD = auto()
    TICKET = auto()
    UNREAD_TICKET = auto()
    REPORT = auto()
    STALLED_PAYMENT = auto()
    CONTRADICTED_PAYMENT = auto()
    COMPANY_REVIEW = auto()


class DeskTodo(ResponseSchema):
    kind: TodoKind
    record_id: UUID = Field(description="The record to act on; the oldest, if `recordCount` is above 1.")
    record_count: int
    waiting_since: Instant
    member_id: UUID | None
    name: str = Field(description="The member's name, or without a member the company's.")
    phone: str | None = Field(description="The number to call, if a call settles the to-do.")
    subject: str | None = Field(description="Depends on `kind`: a sender, a caller, a mail type or a reason.")
    text: str | None
    is_standing_request: bool = Field(description="Whether a standing mail instruction opened every request.")


class DeskTodoPage(Page[DeskTodo]):
    todo_count: int
