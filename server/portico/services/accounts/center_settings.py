from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.adapters import Adapters
from portico.core import regions
from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, ErrorCode
from portico.core.database import translate_violation
from portico.core.errors import ConflictError
from portico.models.center import Center
from portico.models.member import IS_ACTIVE_ADMIN, Member, Permission, Role
from portico.models.money_movement import MoneyMovement
from portico.schemas.accounts.center import CenterChoices, CenterResponse, CenterSetup, CenterUpdate
from portico.services.audit import audit_log
from portico.services.common import events, locks, members
from portico.services.common.actor import Actor
from portico.services.common.center import build_center_response
from portico.services.common.versions import advance_version
from portico.services.notifications import outbox


class CenterExistsError(ConflictError):
    code = ErrorCode.CENTER_EXISTS


class CurrencyFixedError(ConflictError):
    code = ErrorCode.CURRENCY_FIXED
    field = "currency"


async def create_center(db: AsyncSession, *, setup: CenterSetup, now: datetime) -> None:
    """Create the center and its first admin."""
    center = Center(
        name=setup.name, time_zone=setup.time_zone, currency=setup.currency, tax_percent=setup.tax_percent
    )
    staff = members.build_member(
        email=setup.staff_email,
        name=setup.staff_name,
        role=Role.STAFF,
        permissions=[Permission.ADMIN],
        now=now,
    )
    db.add(center)
    with translate_violation("pk_center", CenterExistsError("the center row already exists")):
        await db.flush()
    db.add(members.start_company(staff, name=setup.name))
    await db.flush()
    db.add(staff)


async def is_currency_fixed(db: AsyncSession, center: Center) -> bool:
    return center.has_invoices or bool(await db.scalar(select(exists(MoneyMovement.id))))


async def list_choices(db: AsyncSession, *, actor: Actor) -> CenterChoices:
    return CenterChoices(
        is_currency_fixed=await is_currency_fixed(db, actor.center),
        time_zones=regions.list_time_zones(),
        currency_names=regions.get_currency_names(),
    )


async def update_center(
    db: AsyncSession, *, actor: Actor, request: CenterUpdate, adapters: Adapters
) -> CenterResponse:
    center = await locks.lock_center(db)
    advance_version(center, request)
    changes = request.model_dump()
    if changes.get("currency", center.currency) != center.currency and await is_currency_fixed(db, center):
        raise CurrencyFixedError(f"currency={center.currency} cannot change after an invoice or a payment")
    old_values = audit_log.read_values(center)
    for field_name, value in changes.items():
        setattr(center, field_name, value)
    if center.transfer_instructions != old_values["transfer_instructions"]:
        await announce_transfer_instructions(db, actor=actor, center=center)
    if audit_log.read_values(center) != old_values:
        await audit_log.add_event(db, actor, AuditAction.CENTER_UPDATED, center, old_values=old_values)
    events.publish_event(db, ChangeEvent.CENTER, channels=[events.CENTER_CHANNEL])
    return build_center_response(actor=actor, adapters=adapters)


async def announce_transfer_instructions(db: AsyncSession, *, actor: Actor, center: Center) -> None:
    body = (
        f"{actor.member.name} has changed the transfer instructions on the invoices of {center.name}. "
        f"They now read:\n\n{center.transfer_instructions or '(none)'}\n\n"
        "If you did not expect this, check Center settings and Activity on the Desk tab now."
    )
    email = outbox.EmailContent(f"Transfer instructions changed at {center.name}", body)
    for admin in await db.scalars(select(Member).where(IS_ACTIVE_ADMIN)):
        outbox.queue_email(db, member=admin, address=admin.email, email=email, now=actor.now)
