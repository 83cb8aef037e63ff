from fastapi import APIRouter

from portico.api.dependencies import Database
from portico.schemas.plans import PlanPage
from portico.services import plans

router = APIRouter(prefix="/plans")


@router.get("")
async def list_plans(db: Database) -> PlanPage:
    return await plans.list_plans(db)
