from typing import Annotated
from uuid import UUID

from fastapi import Path

from portico.api.common.dependencies import CurrentActor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.idempotency import Idempotency
from portico.models.member import Permission
from portico.schemas.billing.billing_runs import (
    BillingPreview,
    BillingRunRequest,
    BillingRunResponse,
    DismissalRequest,
)
from portico.services.billing.runs import billing_runs, run_previews, suggestions

router = create_desk_router("/billing-runs", permission=Permission.BILLING)


@router.post("/preview")
async def preview_billing_run(body: BillingRunRequest, db: Database, actor: CurrentActor) -> BillingPreview:
    return await run_previews.preview_run(db, actor=actor, request=body)


@router.post("/dismissals", status_code=204)
async def dismiss_suggestion(body: DismissalRequest, db: Database, actor: CurrentActor) -> None:
    await suggestions.dismiss_suggestion(db, actor=actor, key=body.key)


@router.post("", status_code=202)
async def start_billing_run(
    body: BillingRunRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> BillingRunResponse:
    return idempotency.store_response(await billing_runs.start_run(db, actor=actor, request=body))


@router.get("/{billingRunId}")
async def get_billing_run(
    run_id: Annotated[UUID, Path(alias="billingRunId")], db: Database
) -> BillingRunResponse:
    return await billing_runs.get_run(db, run_id=run_id)
