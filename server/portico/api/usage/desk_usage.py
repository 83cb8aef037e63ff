from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from portico.api.common.dependencies import CompanyId, CurrentActor, Cursor, Database, MemberId
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.idempotency import Idempotency
from portico.api.usage.usage import RequestedMonth, ServiceCodeQuery
from portico.models.company import Company
from portico.models.member import Member, Permission
from portico.schemas.billing.issuing import NextInvoice
from portico.schemas.usage.usage import PooledUsage, UsageEntryPage, UsageEntryRequest, UsageEntryResponse
from portico.services.billing.invoices import invoice_previews
from portico.services.common import members, records
from portico.services.usage import pooled_usage, usage_entries

router = create_desk_router(permission=None)
billing_router = create_desk_router(permission=Permission.BILLING)


async def get_path_member(db: Database, member_id: MemberId) -> Member:
    return await members.get_member(db, member_id=member_id)


PathMember = Annotated[Member, Depends(get_path_member)]


@router.get("/members/{memberId}/usage")
async def get_member_usage(
    db: Database, actor: CurrentActor, member: PathMember, month: RequestedMonth
) -> PooledUsage:
    return await pooled_usage.get_pooled_usage(db, actor=actor, company_id=member.company_id, month=month)


@router.get("/members/{memberId}/usage/entries")
async def list_member_usage_entries(
    db: Database,
    actor: CurrentActor,
    member: PathMember,
    month: RequestedMonth,
    service_code: ServiceCodeQuery,
    cursor: Cursor = None,
) -> UsageEntryPage:
    return await usage_entries.list_desk_entries(
        db, actor=actor, company_id=member.company_id, month=month, service_code=service_code, cursor=cursor
    )


@billing_router.get("/members/{memberId}/usage/next-invoice")
async def get_member_next_invoice(db: Database, actor: CurrentActor, member: PathMember) -> NextInvoice:
    return await invoice_previews.preview_next_invoice(db, actor=actor, company_id=member.company_id)


@router.get("/companies/{companyId}/usage")
async def get_company_usage(
    db: Database, actor: CurrentActor, company_id: CompanyId, month: RequestedMonth
) -> PooledUsage:
    return await pooled_usage.get_pooled_usage(db, actor=actor, company_id=company_id, month=month)


@router.get("/companies/{companyId}/usage/entries")
async def list_company_usage_entries(
    db: Database,
    actor: CurrentActor,
    company_id: CompanyId,
    month: RequestedMonth,
    service_code: ServiceCodeQuery,
    cursor: Cursor = None,
) -> UsageEntryPage:
    company = await records.get_record(db, Company, company_id)
    return await usage_entries.list_desk_entries(
        db, actor=actor, company_id=company.id, month=month, service_code=service_code, cursor=cursor
    )


@router.post("/usage-entries", status_code=201)
async def record_usage(
    body: UsageEntryRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> UsageEntryResponse:
    entry = await usage_entries.record_entry(db, actor=actor, request=body)
    return idempotency.store_response(entry, subject_member_id=body.member_id)


@router.delete("/usage-entries/{usageEntryId}", status_code=204)
async def delete_usage_entry(
    db: Database, actor: CurrentActor, entry_id: Annotated[UUID, Path(alias="usageEntryId")]
) -> None:
    await usage_entries.delete_recorded_entry(db, actor=actor, entry_id=entry_id)
