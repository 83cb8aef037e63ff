from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.credit import CreditNote
from portico.models.invoice import Invoice
from portico.models.invoice_line import InvoiceLine
from portico.schemas.billing.credit_notes import CreditNoteHeader, CreditNoteResponse, CreditNoteSummary
from portico.schemas.billing.invoice_lines import InvoiceLineResponse
from portico.services.common import records
from portico.services.common.actor import Actor


async def list_credit_notes(db: AsyncSession, *, company_id: UUID | None) -> list[CreditNoteSummary]:
    return await fetch_summaries(db, CreditNote.company_id == company_id)


async def list_invoice_credit_notes(db: AsyncSession, *, invoice_id: UUID) -> list[CreditNoteSummary]:
    return await fetch_summaries(db, CreditNote.invoice_id == invoice_id)


async def fetch_summaries(db: AsyncSession, condition: ColumnElement[bool]) -> list[CreditNoteSummary]:
    statement = select(CreditNote).where(condition).order_by(CreditNote.sequence.desc())
    return [CreditNoteSummary.model_validate(note) for note in await db.scalars(statement)]


async def get_visible_credit_note(db: AsyncSession, *, actor: Actor, note_id: UUID) -> CreditNoteResponse:
    note = await records.get_visible_document(db, CreditNote, note_id, actor=actor)
    return await load_response(db, note)


async def list_lines(db: AsyncSession, *, note_id: UUID) -> Sequence[InvoiceLine]:
    statement = select(InvoiceLine).where(InvoiceLine.credit_note_id == note_id)
    return (await db.scalars(statement.order_by(InvoiceLine.line_index))).all()


async def load_response(db: AsyncSession, note: CreditNote) -> CreditNoteResponse:
    invoice = await db.get_one(Invoice, note.invoice_id) if note.invoice_id else None
    return CreditNoteResponse(
        **dict(CreditNoteHeader.model_validate(note)),
        invoice_number=invoice.number if invoice else None,
        lines=[negate_line(line) for line in await list_lines(db, note_id=note.id)],
    )


async def has_credit_note(db: AsyncSession, *, invoice_id: UUID) -> bool:
    return bool(await db.scalar(select(exists().where(CreditNote.invoice_id == invoice_id))))


def negate_line(line: InvoiceLine) -> InvoiceLineResponse:
    response = InvoiceLineResponse.model_validate(line)
    return response.model_copy(update={"unit_price": -line.unit_price, "amount": -line.amount})
