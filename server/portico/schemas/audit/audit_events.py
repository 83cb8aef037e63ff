from typing import Any
from uuid import UUID

from pydantic import Field

from portico.core.audit_actions import AuditAction
from portico.models.base import AuditKind
from portico.schemas.common.base import Page, ResponseSchema
from portico.schemas.common.fields import Instant
from portico.schemas.common.member_summary import MemberSummary


class AuditEventResponse(ResponseSchema):
    id: UUID
    occurred_at: Instant
    actor: MemberSummary
    action: AuditAction
    kind: AuditKind
    record_id: UUID | None
    is_record_deleted: bool
    # Whom and what the record belongs to, under their current names.
    member_id: UUID | None
    member_name: str | None
    is_member_deleted: bool
    company_id: UUID | None
    company_name: str | None
    invoice_id: UUID | None
    invoice_number: str | None
    previous_member_name: str | None = Field(description="Set if the action reassigned the record.")
    previous_company_name: str | None = Field(description="Set if the action moved the member.")
    new_values: dict[str, Any] = Field(description="The record as the action left it or deleted it.")
    old_values: dict[str, Any] = Field(description="The earlier value of each field that changed.")


class AuditEventPage(Page[AuditEventResponse]):
    pass


class AuditActorPage(Page[MemberSummary]):
    pass
