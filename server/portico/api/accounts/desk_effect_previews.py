"""Each route takes the body of the write that it previews, and changes nothing."""

from portico.api.common.dependencies import CompanyId, CurrentActor, Database, MemberId
from portico.api.common.desk_routers import create_desk_router
from portico.api.usage.desk_charges import SubscriptionId
from portico.models.member import Permission
from portico.schemas.accounts.companies import CompanyUpdate
from portico.schemas.accounts.members import MemberUpdate
from portico.schemas.billing.issuing import ChangePreview
from portico.schemas.usage.charges import SubscriptionRequest, SubscriptionUpdate
from portico.services.accounts.companies import effect_previews

router = create_desk_router(permission=Permission.BILLING)


@router.post("/members/{memberId}/preview")
async def preview_member_update(
    member_id: MemberId, body: MemberUpdate, db: Database, actor: CurrentActor
) -> ChangePreview:
    return await effect_previews.preview_member_update(db, actor=actor, member_id=member_id, request=body)


@router.post("/companies/{companyId}/preview")
async def preview_company_update(
    company_id: CompanyId, body: CompanyUpdate, db: Database, actor: CurrentActor
) -> ChangePreview:
    return await effect_previews.preview_company_update(db, actor=actor, company_id=company_id, request=body)


@router.post("/companies/{companyId}/subscriptions/preview")
async def preview_monthly_item(
    company_id: CompanyId, body: SubscriptionRequest, db: Database, actor: CurrentActor
) -> ChangePreview:
    return await effect_previews.preview_monthly_item(db, actor=actor, company_id=company_id, request=body)


@router.post("/subscriptions/{subscriptionId}/preview")
async def preview_subscription_update(
    subscription_id: SubscriptionId, body: SubscriptionUpdate, db: Database, actor: CurrentActor
) -> ChangePreview:
    return await effect_previews.preview_subscription_update(
        db, actor=actor, subscription_id=subscription_id, request=body
    )


@router.post("/subscriptions/{subscriptionId}/removal/preview")
async def preview_subscription_removal(
    subscription_id: SubscriptionId, db: Database, actor: CurrentActor
) -> ChangePreview:
    return await effect_previews.preview_subscription_removal(
        db, actor=actor, subscription_id=subscription_id
    )
