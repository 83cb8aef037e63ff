from typing import Annotated
from uuid import UUID

from fastapi import Query

from portico.api.billing.invoices import InvoiceId
from portico.api.common.dependencies import CompanyId, CurrentActor, Cursor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.models.base import AuditKind
from portico.models.member import Permission
from portico.schemas.audit.audit_events import AuditActorPage, AuditEventPage
from portico.services.audit import audit_queries

router = create_desk_router("/companies", permission=None)
billing_router = create_desk_router("/invoices", permission=Permission.BILLING)
admin_router = create_desk_router("/audit-events", permission=Permission.ADMIN)


@admin_router.get("")
async def list_audit_events(
    db: Database,
    kind: AuditKind | None = None,
    actor_id: Annotated[UUID | None, Query(alias="actorId")] = None,
    cursor: Cursor = None,
) -> AuditEventPage:
    return await audit_queries.list_events(db, kind=kind, actor_id=actor_id, cursor=cursor)


@admin_router.get("/actors")
async def list_audit_actors(db: Database) -> AuditActorPage:
    return await audit_queries.list_actors(db)


@billing_router.get("/{invoiceId}/audit-events")
async def list_invoice_audit_events(
    invoice_id: InvoiceId, db: Database, cursor: Cursor = None
) -> AuditEventPage:
    return await audit_queries.list_invoice_events(db, invoice_id=invoice_id, cursor=cursor)


@router.get("/{companyId}/audit-events")
async def list_company_audit_events(
    company_id: CompanyId, db: Database, actor: CurrentActor, cursor: Cursor = None
) -> AuditEventPage:
    return await audit_queries.list_company_events(db, actor=actor, company_id=company_id, cursor=cursor)
