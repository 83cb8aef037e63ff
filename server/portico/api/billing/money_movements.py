from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Cursor, Database, DetachedActor
from portico.api.common.downloads import PdfResponse, build_download_headers
from portico.schemas.billing.money_movements import MoneyMovementPage, MoneyMovementResponse, MovementGroup
from portico.services.billing import pdf_rendering
from portico.services.billing.credit import movement_queries

router = APIRouter(prefix="/money-movements", tags=["Billing"])

MovementId = Annotated[UUID, Path(alias="movementId")]


@router.get("")
async def list_own_movements(
    db: Database, actor: CurrentActor, group: MovementGroup = "payments", cursor: Cursor = None
) -> MoneyMovementPage:
    return await movement_queries.list_movements(
        db, company_id=actor.billed_company_id, group=group, cursor=cursor
    )


@router.get("/{movementId}")
async def get_movement(movement_id: MovementId, db: Database, actor: CurrentActor) -> MoneyMovementResponse:
    return await movement_queries.get_visible_movement(db, actor=actor, movement_id=movement_id)


@router.get("/{movementId}/pdf", response_class=PdfResponse)
async def get_receipt_pdf(
    movement_id: MovementId, runtime: CurrentRuntime, actor: DetachedActor
) -> PdfResponse:
    pdf = await pdf_rendering.render_visible_receipt(runtime, movement_id=movement_id, actor=actor)
    return PdfResponse(pdf.content, headers=build_download_headers(pdf.file_name))
