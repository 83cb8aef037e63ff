from uuid import UUID

from portico.models.money_movement import MovementKind
from portico.schemas.common.base import Page, ResponseSchema
from portico.schemas.common.fields import Instant, Money


class CreditEntryResponse(ResponseSchema):
    """A change of credit. Its cause is a credit note, a money movement or an invoice; the rest is null."""

    id: UUID
    amount: Money
    created_at: Instant
    credit_note_id: UUID | None
    credit_note_number: str | None
    movement_id: UUID | None
    movement_kind: MovementKind | None
    invoice_id: UUID | None
    invoice_number: str | None


class CreditEntryPage(Page[CreditEntryResponse]):
    item_count: int
    # The company's credit.
    total: Money
