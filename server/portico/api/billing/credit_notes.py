from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Database, DetachedActor
from portico.api.common.downloads import PdfResponse, build_download_headers
from portico.models.credit import CreditNote
from portico.schemas.billing.credit_notes import CreditNoteResponse
from portico.services.billing import pdf_rendering
from portico.services.billing.credit import credit_notes

router = APIRouter(prefix="/credit-notes", tags=["Billing"])

CreditNoteId = Annotated[UUID, Path(alias="creditNoteId")]


@router.get("/{creditNoteId}")
async def get_credit_note(note_id: CreditNoteId, db: Database, actor: CurrentActor) -> CreditNoteResponse:
    return await credit_notes.get_visible_credit_note(db, actor=actor, note_id=note_id)


@router.get("/{creditNoteId}/pdf", response_class=PdfResponse)
async def get_credit_note_pdf(
    note_id: CreditNoteId, runtime: CurrentRuntime, actor: DetachedActor
) -> PdfResponse:
    pdf = await pdf_rendering.render_visible_document(runtime, CreditNote, note_id, actor=actor)
    return PdfResponse(pdf.content, headers=build_download_headers(pdf.file_name))
