from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core import regions
from portico.core.database import translate_violation
from portico.core.errors import ConflictError
from portico.models.center import Center
from portico.models.member import Role
from portico.schemas.accounts.center import CenterChoices, CenterSetup, CenterUpdate
from portico.services.common import events, members


class CenterExistsError(ConflictError):
    code = "center_exists"


class CurrencyFixedError(ConflictError):
    code = "currency_fixed"
    field = "currency"


async def create_center(db: AsyncSession, *, setup: CenterSetup, now: datetime) -> None:
    """Create the center and its first staff account."""
    center = Center(
        name=setup.name, time_zone=setup.time_zone, currency=setup.currency, tax_percent=setup.tax_percent
    )
    staff = members.build_member(
        email=setup.staff_email, name=setup.staff_name, company=setup.name, role=Role.STAFF, now=now
    )
    db.add(center)
    with translate_violation("pk_center", CenterExistsError("the center row already exists")):
        await db.flush()
    db.add(staff)


def list_choices(center: Center) -> CenterChoices:
    return CenterChoices(
        is_currency_fixed=center.has_invoices,
        time_zones=regions.list_time_zones(),
        currency_names=regions.get_currency_names(),
    )


async def update_center(db: AsyncSession, *, center: Center, request: CenterUpdate) -> None:
    """Locks the center's row, which issuing an invoice also locks."""
    await db.refresh(center, with_for_update=True)
    changes = request.model_dump(exclude_unset=True)
    if center.has_invoices and changes.get("currency", center.currency) != center.currency:
        raise CurrencyFixedError(f"currency={center.currency} cannot change once an invoice exists")
    for field_name, value in changes.items():
        setattr(center, field_name, value)
    events.publish_event(db, "center:changed", {}, channels=[events.CENTER_CHANNEL])
