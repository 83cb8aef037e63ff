from fastapi import APIRouter

from portico.api.dependencies import CurrentRuntime
from portico.services import health

router = APIRouter(tags=["Center"])


@router.get("/health")
async def check_health(runtime: CurrentRuntime) -> dict[str, str]:
    await health.check_database(runtime.engine)
    return {"status": "ok"}
