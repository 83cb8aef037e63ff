from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.credit import CreditNote
from portico.models.invoice_line import InvoiceLine
from portico.schemas.billing.credit_notes import CreditNoteResponse, CreditNoteSummary
from portico.schemas.billing.invoice_lines import InvoiceLineResponse
from portico.services.common import records
from portico.services.common.actor import Actor


async def list_credit_notes(db: AsyncSession, *, company_id: UUID | None) -> list[CreditNoteSummary]:
    statement = (
        select(CreditNote).where(CreditNote.company_id == company_id).order_by(CreditNote.sequence.desc())
    )
    return [CreditNoteSummary.model_validate(note) for note in await db.scalars(statement)]


async def get_visible_credit_note(db: AsyncSession, *, actor: Actor, note_id: UUID) -> CreditNoteResponse:
    note = await records.get_visible_document(db, CreditNote, note_id, actor=actor)
    return build_response(note, await list_lines(db, note_id=note.id))


async def list_lines(db: AsyncSession, *, note_id: UUID) -> Sequence[InvoiceLine]:
    statement = select(InvoiceLine).where(InvoiceLine.credit_note_id == note_id)
    return (await db.scalars(statement.order_by(InvoiceLine.line_index))).all()


def build_response(note: CreditNote, lines: Sequence[InvoiceLine]) -> CreditNoteResponse:
    return CreditNoteResponse(**vars(note) | {"lines": [negate_line(line) for line in lines]})


def negate_line(line: InvoiceLine) -> InvoiceLineResponse:
    response = InvoiceLineResponse.model_validate(line)
    return response.model_copy(update={"unit_price": -line.unit_price, "amount": -line.amount})
