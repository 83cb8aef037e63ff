"""The effect of each change that staff can make to a company's charges."""

from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from portico.models.subscription import Subscription
from portico.schemas.accounts.companies import CompanyUpdate
from portico.schemas.accounts.members import InvitationRequest, MemberUpdate, PlanStartRequest
from portico.schemas.billing.issuing import ChangePreview
from portico.schemas.usage.charges import SubscriptionRequest, SubscriptionUpdate
from portico.services.accounts import invitations, member_updates
from portico.services.accounts.companies import company_updates
from portico.services.billing.change_previews import preview_change
from portico.services.common import members, records
from portico.services.common.actor import Actor
from portico.services.usage import company_charges

PREVIEW_MEMBER_NAME = "New member"


async def preview_plan_start(db: AsyncSession, *, actor: Actor, request: PlanStartRequest) -> ChangePreview:
    async def make_change() -> list[UUID]:
        invitation = InvitationRequest(
            **dict(request), email=f"{uuid4()}@example.com", name=PREVIEW_MEMBER_NAME
        )
        return [(await invitations.invite_member(db, actor=actor, request=invitation)).company_id]

    return await preview_change(db, actor=actor, make_change=make_change)


async def preview_member_update(
    db: AsyncSession, *, actor: Actor, member_id: UUID, request: MemberUpdate
) -> ChangePreview:
    async def make_change() -> list[UUID]:
        old_company_id = (await members.get_member(db, member_id=member_id)).company_id
        # A change of address redeems its code outside the dry run, and changes no charge.
        changes = request.model_copy(update={"email": None})
        member = await member_updates.update_member(db, actor=actor, member_id=member_id, request=changes)
        return [old_company_id, member.company_id]

    return await preview_change(db, actor=actor, make_change=make_change)


async def preview_company_update(
    db: AsyncSession, *, actor: Actor, company_id: UUID, request: CompanyUpdate
) -> ChangePreview:
    async def make_change() -> list[UUID]:
        await company_updates.update_company(db, actor=actor, company_id=company_id, request=request)
        return [company_id]

    return await preview_change(db, actor=actor, make_change=make_change)


async def preview_monthly_item(
    db: AsyncSession, *, actor: Actor, company_id: UUID, request: SubscriptionRequest
) -> ChangePreview:
    async def make_change() -> list[UUID]:
        await company_charges.create_monthly_item(db, actor=actor, company_id=company_id, request=request)
        return [company_id]

    return await preview_change(db, actor=actor, make_change=make_change)


async def preview_subscription_update(
    db: AsyncSession, *, actor: Actor, subscription_id: UUID, request: SubscriptionUpdate
) -> ChangePreview:
    async def make_change() -> list[UUID]:
        subscription = await company_charges.update_subscription(
            db, actor=actor, subscription_id=subscription_id, request=request
        )
        return [subscription.company_id]

    return await preview_change(db, actor=actor, make_change=make_change)


async def preview_subscription_removal(
    db: AsyncSession, *, actor: Actor, subscription_id: UUID
) -> ChangePreview:
    async def make_change() -> list[UUID]:
        await company_charges.remove_subscription(db, actor=actor, subscription_id=subscription_id)
        return [(await records.get_record(db, Subscription, subscription_id)).company_id]

    return await preview_change(db, actor=actor, make_change=make_change)
