from fastapi import APIRouter

from portico.api.common.dependencies import Database
from portico.services.common import health

router = APIRouter(tags=["Center"])


@router.get("/health")
async def check_health(db: Database) -> dict[str, str]:
    await health.check_database(db)
    return {"status": "ok"}
