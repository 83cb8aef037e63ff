from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, Database
from portico.schemas.billing.credit_notes import CreditNoteResponse
from portico.services.billing.credit import credit_notes

router = APIRouter(prefix="/credit-notes", tags=["Billing"])

CreditNoteId = Annotated[UUID, Path(alias="creditNoteId")]


@router.get("/{creditNoteId}")
async def get_credit_note(note_id: CreditNoteId, db: Database, actor: CurrentActor) -> CreditNoteResponse:
    return await credit_notes.get_visible_credit_note(db, actor=actor, note_id=note_id)
