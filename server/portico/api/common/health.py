from fastapi import APIRouter

from portico.api.common.dependencies import Database
from portico.core.database import check_connection

router = APIRouter(tags=["Center"])


@router.get("/health")
async def check_health(db: Database) -> dict[str, str]:
    await check_connection(db)
    return {"status": "ok"}
