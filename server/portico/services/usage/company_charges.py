"""The subscriptions and pending items that staff edit on a company's page."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.database import translate_violation
from portico.core.dates import add_months
from portico.core.errors import ConflictError, RuleError
from portico.core.money import round_money
from portico.models.audit_event import AuditEvent
from portico.models.invoice_line import InvoiceLine
from portico.models.member import Member, Permission
from portico.models.subscription import UNIQUE_SUGGESTION_CONSTRAINT, PendingItem, Subscription
from portico.schemas.common.base import EditRequest
from portico.schemas.usage.charges import (
    ItemRequest,
    ListedPendingItem,
    PendingItemRequest,
    PendingItemResponse,
    PendingItemUpdate,
    SubscriptionRequest,
    SubscriptionResponse,
    SubscriptionUpdate,
)
from portico.services.audit import audit_log
from portico.services.common import events, locks, members
from portico.services.common.actor import Actor
from portico.services.common.versions import advance_version
from portico.services.usage import account_queries, subscriptions


class EndBeforeStartError(RuleError):
    code = ErrorCode.INVALID_PERIOD
    field = "endDate"


class PlanOverlapError(ConflictError):
    code = ErrorCode.PLAN_OVERLAP


class PendingItemInvoicedError(ConflictError):
    code = ErrorCode.PENDING_ITEM_INVOICED


class SuggestionAlreadyAddedError(ConflictError):
    code = ErrorCode.SUGGESTION_ALREADY_ADDED


async def list_subscriptions(
    db: AsyncSession, *, actor: Actor, condition: ColumnElement[bool]
) -> list[SubscriptionResponse]:
    rows = await db.execute(account_queries.select_subscriptions().where(condition))
    return [
        SubscriptionResponse(
            **row._asdict(), amount=round_money(row.quantity * row.unit_price, actor.center.currency)
        )
        for row in rows
    ]


async def list_current_subscriptions(
    db: AsyncSession, *, actor: Actor, company_id: UUID
) -> list[SubscriptionResponse]:
    """List those that cover a day of last month or a later one, so that a recent end can be corrected."""
    end_date = func.coalesce(account_queries.EFFECTIVE_END_DATE, date.max)
    is_current = end_date >= func.greatest(Subscription.start_date, add_months(actor.current_month, -1))
    return await list_subscriptions(
        db, actor=actor, condition=(Subscription.company_id == company_id) & is_current
    )


async def create_monthly_item(
    db: AsyncSession, *, actor: Actor, company_id: UUID, request: SubscriptionRequest
) -> SubscriptionResponse:
    company = await locks.lock_company(db, company_id=company_id)
    subscription = Subscription(company_id=company.id, **dict(request))
    response = await save_subscription(db, actor=actor, subscription=subscription)
    await audit_log.add_event(db, actor, AuditAction.MONTHLY_ITEM_CREATED, subscription)
    return response


async def update_subscription(
    db: AsyncSession, *, actor: Actor, subscription_id: UUID, request: SubscriptionUpdate
) -> SubscriptionResponse:
    subscription = await lock_subscription(db, subscription_id=subscription_id)
    advance_version(subscription, request)
    old_values = audit_log.read_values(subscription)
    for field_name, value in request.model_dump().items():
        setattr(subscription, field_name, value)
    response = await save_subscription(db, actor=actor, subscription=subscription)
    await audit_log.add_event(
        db, actor, AuditAction.SUBSCRIPTION_UPDATED, subscription, old_values=old_values
    )
    return response


async def remove_subscription(db: AsyncSession, *, actor: Actor, subscription_id: UUID) -> None:
    """Make it cover no day, so that whatever it was billed is credited."""
    subscription = await lock_subscription(db, subscription_id=subscription_id)
    advance_version(subscription, EditRequest())
    subscription.end_date = subscription.start_date - subscriptions.ONE_DAY
    await update_member_plan(db, member_id=subscription.member_id, today=actor.today)
    await audit_log.add_event(db, actor, AuditAction.SUBSCRIPTION_REMOVED, subscription)
    events.publish_company_change(db, ChangeEvent.COMPANY, company_id=subscription.company_id)


async def save_subscription(
    db: AsyncSession, *, actor: Actor, subscription: Subscription
) -> SubscriptionResponse:
    if subscription.end_date and subscription.end_date < subscription.start_date:
        raise EndBeforeStartError(
            f"endDate={subscription.end_date} is before startDate={subscription.start_date}"
        )
    db.add(subscription)
    await db.flush()
    if subscription.member_id:
        await check_no_plan_overlap(db, subscription)
    await update_member_plan(db, member_id=subscription.member_id, today=actor.today)
    events.publish_company_change(db, ChangeEvent.COMPANY, company_id=subscription.company_id)
    [response] = await list_subscriptions(db, actor=actor, condition=Subscription.id == subscription.id)
    return response


async def lock_subscription(db: AsyncSession, *, subscription_id: UUID) -> Subscription:
    """Lock the plan's holder, if any, then the company and the subscription."""
    await locks.lock_members(
        db, Member.id.in_(select(Subscription.member_id).where(Subscription.id == subscription_id))
    )
    return await locks.lock_company_record(db, Subscription, subscription_id)


async def update_member_plan(db: AsyncSession, *, member_id: UUID | None, today: date) -> None:
    """Set `Member.plan_id` from the member's last subscription that has not ended."""
    if member_id is None:
        return
    statement = select(Subscription.plan_id).where(
        Subscription.member_id == member_id, subscriptions.match_unended_subscriptions(today)
    )
    member = await members.get_member(db, member_id=member_id)
    member.plan_id = await db.scalar(statement.order_by(Subscription.start_date.desc()).limit(1))


async def check_no_plan_overlap(db: AsyncSession, subscription: Subscription) -> None:
    other_plans = await subscriptions.list_unended_subscriptions(
        db,
        subscription.start_date,
        Subscription.member_id == subscription.member_id,
        Subscription.id != subscription.id,
        Subscription.start_date <= (subscription.end_date or date.max),
    )
    if other_plans:
        raise PlanOverlapError(
            f"subscription_id={other_plans[0].id} of the same member covers some of those days"
        )


async def list_pending_items(db: AsyncSession, *, actor: Actor, company_id: UUID) -> list[ListedPendingItem]:
    """List those that are not invoiced."""
    select_creator_name = (
        select(Member.name)
        .join(AuditEvent, AuditEvent.actor_id == Member.id)
        .where(AuditEvent.record_id == PendingItem.id, AuditEvent.action == AuditAction.PENDING_ITEM_CREATED)
        .limit(1)
    )
    statement = (
        select(PendingItem, select_creator_name.scalar_subquery())
        .where(PendingItem.company_id == company_id, ~match_invoiced_items())
        .order_by(PendingItem.created_at, PendingItem.id)
    )
    return [
        ListedPendingItem(
            **dict(build_item_response(item, actor)), created_at=item.created_at, creator_name=creator_name
        )
        for item, creator_name in await db.execute(statement)
    ]


def match_invoiced_items() -> ColumnElement[bool]:
    lines = account_queries.select_billed_lines(InvoiceLine.id)
    return lines.where(
        InvoiceLine.company_id == PendingItem.company_id, InvoiceLine.source_id == PendingItem.id
    ).exists()


async def create_pending_item(
    db: AsyncSession, *, actor: Actor, company_id: UUID, request: PendingItemRequest
) -> PendingItemResponse:
    company = await locks.lock_company(db, company_id=company_id)
    item = PendingItem(company_id=company.id, created_at=actor.now, suggestion_key=request.suggestion_key)
    duplicate_error = SuggestionAlreadyAddedError(f"suggestionKey={item.suggestion_key} has a pending item")
    with translate_violation(UNIQUE_SUGGESTION_CONSTRAINT, duplicate_error):
        await save_pending_item(db, actor=actor, item=item, request=request)
    await audit_log.add_event(db, actor, AuditAction.PENDING_ITEM_CREATED, item)
    return build_item_response(item, actor)


async def update_pending_item(
    db: AsyncSession, *, actor: Actor, item_id: UUID, request: PendingItemUpdate
) -> PendingItemResponse:
    item = await lock_editable_item(db, actor=actor, item_id=item_id)
    advance_version(item, request)
    old_values = audit_log.read_values(item)
    await save_pending_item(db, actor=actor, item=item, request=request)
    await audit_log.add_event(db, actor, AuditAction.PENDING_ITEM_UPDATED, item, old_values=old_values)
    return build_item_response(item, actor)


async def delete_pending_item(db: AsyncSession, *, actor: Actor, item_id: UUID) -> None:
    item = await lock_editable_item(db, actor=actor, item_id=item_id)
    await db.delete(item)
    await audit_log.add_event(db, actor, AuditAction.PENDING_ITEM_DELETED, item)
    events.publish_company_change(db, ChangeEvent.COMPANY, company_id=item.company_id)


async def lock_editable_item(db: AsyncSession, *, actor: Actor, item_id: UUID) -> PendingItem:
    item = await locks.lock_company_record(db, PendingItem, item_id)
    authorize_price(actor, item.unit_price)
    if await db.scalar(select(PendingItem.id).where(PendingItem.id == item_id, match_invoiced_items())):
        raise PendingItemInvoicedError(f"pending_item_id={item_id} is on a document that is not void")
    return item


def authorize_price(actor: Actor, unit_price: Decimal) -> None:
    if unit_price < 0:
        actor.require_permission(Permission.BILLING)


async def save_pending_item(
    db: AsyncSession, *, actor: Actor, item: PendingItem, request: ItemRequest
) -> None:
    authorize_price(actor, request.unit_price)
    item.description, item.quantity, item.unit_price = (
        request.description,
        request.quantity,
        request.unit_price,
    )
    db.add(item)
    await db.flush()
    events.publish_company_change(db, ChangeEvent.COMPANY, company_id=item.company_id)


def build_item_response(item: PendingItem, actor: Actor) -> PendingItemResponse:
    return PendingItemResponse(
        **vars(item), amount=round_money(item.quantity * item.unit_price, actor.center.currency)
    )
