from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters import Adapters
from portico.core import regions
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.database import translate_violation
from portico.core.errors import ConflictError
from portico.models.center import Center
from portico.models.member import Role
from portico.schemas.accounts.center import CenterChoices, CenterResponse, CenterSetup, CenterUpdate
from portico.services.common import events, locks, members
from portico.services.common.actor import Actor
from portico.services.common.center import build_center_response
from portico.services.common.versions import advance_version


class CenterExistsError(ConflictError):
    code = ErrorCode.CENTER_EXISTS


class CurrencyFixedError(ConflictError):
    code = ErrorCode.CURRENCY_FIXED
    field = "currency"


async def create_center(db: AsyncSession, *, setup: CenterSetup, now: datetime) -> None:
    """Create the center and its first staff account."""
    center = Center(
        name=setup.name, time_zone=setup.time_zone, currency=setup.currency, tax_percent=setup.tax_percent
    )
    staff = members.build_member(email=setup.staff_email, name=setup.staff_name, role=Role.STAFF, now=now)
    db.add(center)
    with translate_violation("pk_center", CenterExistsError("the center row already exists")):
        await db.flush()
    db.add(members.start_company(staff, name=setup.name))
    await db.flush()
    db.add(staff)


def list_choices(*, actor: Actor) -> CenterChoices:
    return CenterChoices(
        is_currency_fixed=actor.center.has_invoices,
        time_zones=regions.list_time_zones(),
        currency_names=regions.get_currency_names(),
    )


async def update_center(
    db: AsyncSession, *, actor: Actor, request: CenterUpdate, adapters: Adapters
) -> CenterResponse:
    center = await locks.lock_center(db)
    advance_version(center, request)
    changes = request.model_dump()
    if center.has_invoices and changes.get("currency", center.currency) != center.currency:
        raise CurrencyFixedError(f"currency={center.currency} cannot change once an invoice exists")
    for field_name, value in changes.items():
        setattr(center, field_name, value)
    events.publish_event(db, ChangeEvent.CENTER, channels=[events.CENTER_CHANNEL])
    return build_center_response(actor=actor, adapters=adapters)
