from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.schemas.billing.money_movements import MoneyMovementPage, MoneyMovementResponse
from portico.services.billing.credit import movement_queries

router = APIRouter(prefix="/money-movements", tags=["Billing"])

MovementId = Annotated[UUID, Path(alias="movementId")]


@router.get("")
async def list_own_movements(db: Database, actor: CurrentActor, cursor: Cursor = None) -> MoneyMovementPage:
    return await movement_queries.list_movements(db, company_id=actor.billed_company_id, cursor=cursor)


@router.get("/{movementId}")
async def get_movement(movement_id: MovementId, db: Database, actor: CurrentActor) -> MoneyMovementResponse:
    return await movement_queries.get_visible_movement(db, actor=actor, movement_id=movement_id)
