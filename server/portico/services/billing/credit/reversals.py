"""Reverses a money movement for staff, and previews what that does."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.database import begin_dry_run
from portico.models.invoice import IS_OPEN, Invoice
from portico.models.money_movement import MoneyMovement
from portico.schemas.billing.money_movements import MoneyMovementResponse, ReversalPreview
from portico.services.audit import audit_log
from portico.services.billing.credit import (
    credit_ledger,
    money_movements,
    movement_notifications,
    movement_queries,
)
from portico.services.common import locks
from portico.services.common.actor import Actor


async def reverse_movement(db: AsyncSession, *, actor: Actor, movement_id: UUID) -> MoneyMovementResponse:
    movement = await locks.lock_company_record(db, MoneyMovement, movement_id)
    response, reopened_invoices = await apply_reversal(db, actor=actor, movement=movement)
    await movement_notifications.notify_reversed(
        db, movement=response, reopened_invoices=reopened_invoices, now=actor.now
    )
    await audit_log.add_event(db, actor, AuditAction.MOVEMENT_REVERSED, movement)
    return response


async def preview_reversal(db: AsyncSession, *, actor: Actor, movement_id: UUID) -> ReversalPreview:
    """Raise the error that the reversal itself would."""
    movement = await locks.lock_company_record(db, MoneyMovement, movement_id)
    company_id = movement.company_id
    credit_before = await credit_ledger.get_credit(db, company_id=company_id)
    deposit_before = await movement_queries.get_deposit(db, company_id=company_id)
    async with begin_dry_run(db):
        _, reopened_invoices = await apply_reversal(db, actor=actor, movement=movement)
        return ReversalPreview(
            currency=movement.currency,
            reopened_invoices=reopened_invoices,
            credit_before=credit_before,
            credit_after=await credit_ledger.get_credit(db, company_id=company_id),
            deposit_before=deposit_before,
            deposit_after=await movement_queries.get_deposit(db, company_id=company_id),
        )


async def apply_reversal(
    db: AsyncSession, *, actor: Actor, movement: MoneyMovement
) -> tuple[MoneyMovementResponse, list[Invoice]]:
    """Also return the invoices whose balance rose, including those that the movement's credit had paid."""
    old_balances = await fetch_balances(db, company_id=movement.company_id)
    response = await money_movements.undo_movement(db, actor=actor, movement=movement)
    balances = await fetch_balances(db, company_id=movement.company_id)
    return response, [invoice for invoice in balances if invoice.balance > old_balances.get(invoice, 0)]


async def fetch_balances(db: AsyncSession, *, company_id: UUID) -> dict[Invoice, Decimal]:
    statement = select(Invoice).where(Invoice.company_id == company_id, IS_OPEN)
    invoices = await db.scalars(statement.order_by(Invoice.due_date, Invoice.sequence))
    return {invoice: invoice.balance for invoice in invoices}
