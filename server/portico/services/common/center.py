from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters import Adapters
from portico.documents.branding import Branding
from portico.models.center import CENTER_ID, Center
from portico.models.photo import Photo
from portico.schemas.accounts.center import CenterDetails, CenterResponse
from portico.services.common.actor import Actor


async def get_center(db: AsyncSession) -> Center:
    return await db.get_one(Center, CENTER_ID)


async def get_branding(db: AsyncSession) -> Branding:
    center, logo = (await db.execute(select(Center, Photo.thumbnail).outerjoin_from(Center, Photo))).one()
    return Branding(center, logo)


def build_center_response(*, actor: Actor, adapters: Adapters) -> CenterResponse:
    utc_offset = actor.now.astimezone(actor.center.zone).utcoffset() or timedelta()
    return CenterResponse(
        **dict(CenterDetails.model_validate(actor.center)),
        utc_offset_minutes=utc_offset // timedelta(minutes=1),
        accepts_cards=adapters.payment_gateway is not None,
    )
