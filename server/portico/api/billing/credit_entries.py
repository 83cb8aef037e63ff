from fastapi import APIRouter

from portico.api.common.dependencies import CurrentActor, Cursor, Database
from portico.schemas.billing.credit_entries import CreditEntryPage
from portico.services.billing.credit import credit_entries

router = APIRouter(prefix="/credit-entries", tags=["Billing"])


@router.get("")
async def list_own_credit_entries(
    db: Database, actor: CurrentActor, cursor: Cursor = None
) -> CreditEntryPage:
    return await credit_entries.list_entries(db, company_id=actor.billed_company_id, cursor=cursor)
