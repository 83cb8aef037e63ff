from fastapi import APIRouter

from portico.api.dependencies import CurrentActor, Database
from portico.schemas.fields import MonthInput
from portico.schemas.usage import UsageResponse
from portico.services import usage

router = APIRouter(prefix="/usage", tags=["Usage"])


@router.get("")
async def get_usage(db: Database, actor: CurrentActor, month: MonthInput | None = None) -> UsageResponse:
    return await usage.get_usage(db, member_id=actor.member.id, month=month or actor.current_month)
