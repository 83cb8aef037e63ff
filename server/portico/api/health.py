from fastapi import APIRouter
from sqlalchemy import select

from portico.api.dependencies import Database

router = APIRouter(tags=["Center"])


@router.get("/health")
async def check_health(db: Database) -> dict[str, str]:
    await db.execute(select(1))
    return {"status": "ok"}
