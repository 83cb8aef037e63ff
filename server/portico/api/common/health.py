from fastapi import APIRouter

from portico.api.common.dependencies import CurrentRuntime, Database
from portico.core.database import check_connection
from portico.services.common import email_health

router = APIRouter(tags=["Center"])


@router.get("/health")
async def check_health(db: Database, runtime: CurrentRuntime) -> dict[str, str]:
    await check_connection(db)
    # Still 200, so that a load balancer keeps a server on which everything else works.
    if email_health.is_email_failing(runtime):
        return {"status": "degraded", "email": "failing"}
    return {"status": "ok"}
