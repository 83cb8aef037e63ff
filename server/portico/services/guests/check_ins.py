from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent, DeepLink, ErrorCode
from portico.core.errors import ConflictError
from portico.models.guest import Guest, GuestStatus
from portico.models.member import Member
from portico.models.plan import ServiceCode
from portico.models.usage import UsageEntry
from portico.schemas.guests.guests import CheckInRequest, GuestResponse, WalkInRequest
from portico.services.audit import audit_log
from portico.services.common import events, locks
from portico.services.common.actor import Actor
from portico.services.guests import guest_prices
from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent, PushContent
from portico.services.usage import added_overage, invoiced_usage, usage_entries


class GuestNotExpectedError(ConflictError):
    code = ErrorCode.GUEST_NOT_EXPECTED


class CheckInNotTodayError(ConflictError):
    code = ErrorCode.CHECK_IN_NOT_TODAY


async def check_in_guest(
    db: AsyncSession, *, actor: Actor, guest_id: UUID, request: CheckInRequest
) -> GuestResponse:
    guest = await locks.lock_record(db, Guest, guest_id)
    if guest.status == GuestStatus.ARRIVED:
        return GuestResponse.model_validate(guest)
    if guest.status == GuestStatus.CANCELLED or actor.center.get_date(guest.expected_at) != actor.today:
        raise GuestNotExpectedError(f"guest_id={guest_id} is not expected on {actor.today}")
    host = await locks.lock_active_member(db, member_id=guest.member_id)
    return await record_arrival(
        db, actor=actor, host=host, guest=guest, expected_amount=request.expected_amount
    )


async def create_walk_in(db: AsyncSession, *, actor: Actor, request: WalkInRequest) -> GuestResponse:
    host = await locks.lock_active_member(db, member_id=request.member_id)
    guest = Guest(member_id=host.id, name=request.name, expected_at=actor.now, is_walk_in=True)
    db.add(guest)
    await db.flush()
    return await record_arrival(
        db, actor=actor, host=host, guest=guest, expected_amount=request.expected_amount
    )


async def record_arrival(
    db: AsyncSession, *, actor: Actor, host: Member, guest: Guest, expected_amount: Decimal | None
) -> GuestResponse:
    """Use a guest pass of `host`, who must be locked, and notify them."""
    changes = [guest_prices.build_pass_change(actor.now)]
    company = await locks.lock_company(db, company_id=host.company_id)
    await added_overage.check_charge(
        db, actor=actor, company=company, changes=changes, expected_amount=expected_amount
    )
    guest.status = GuestStatus.ARRIVED
    guest.checked_in_at = actor.now
    await usage_entries.add_entry(
        db,
        actor=actor,
        member_id=host.id,
        service_code=ServiceCode.GUEST_PASSES,
        quantity=Decimal(1),
        occurred_at=actor.now,
        source_id=guest.id,
        description=guest.name,
    )
    notify_host(db, actor=actor, host=host, guest=guest)
    await audit_log.add_event(db, actor, AuditAction.GUEST_CHECKED_IN, guest)
    events.publish_change(db, ChangeEvent.GUEST, member_id=host.id)
    return GuestResponse.model_validate(guest)


def notify_host(db: AsyncSession, *, actor: Actor, host: Member, guest: Guest) -> None:
    body = f"Your guest {guest.name} has arrived"
    outbox.queue_push(
        db,
        member=host,
        push=PushContent(actor.center.name, body, DeepLink.GUESTS, guest.id),
        fallback_email=EmailContent(subject=body, body=f"{body} at {actor.center.name} and is at reception."),
        now=actor.now,
    )


async def undo_check_in(db: AsyncSession, *, actor: Actor, guest_id: UUID) -> GuestResponse:
    """An announced guest is expected again. A walk-in is deleted, since the host may be the wrong one."""
    guest = await locks.lock_record(db, Guest, guest_id)
    if guest.checked_in_at is None:
        return GuestResponse.model_validate(guest)
    if actor.center.get_date(guest.checked_in_at) != actor.today:
        raise CheckInNotTodayError(f"guest_id={guest_id} checked in before {actor.today}")
    await invoiced_usage.authorize_deletion(db, actor, UsageEntry.source_id == guest.id)
    guest.checked_in_at = None
    if guest.is_walk_in:
        guest.status = GuestStatus.CANCELLED
        await db.delete(guest)
    else:
        guest.status = GuestStatus.EXPECTED
    await usage_entries.delete_entries(db, source_id=guest.id)
    await outbox.withdraw_notifications(db, source_id=guest.id)
    await audit_log.add_event(db, actor, AuditAction.CHECK_IN_UNDONE, guest)
    events.publish_change(db, ChangeEvent.GUEST, member_id=guest.member_id)
    return GuestResponse.model_validate(guest)
