"""Looks records up by id. Another member's record raises the same error as a missing one."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import NotFoundError
from portico.models.base import Record
from portico.models.billing_document import BillingDocument
from portico.models.booking import Booking
from portico.models.guest import Guest
from portico.models.invoice import Invoice
from portico.models.mail_notice import MailNotice
from portico.models.member import Permission
from portico.models.money_movement import MoneyMovement
from portico.models.phone_message import PhoneMessage
from portico.models.subscription import PendingItem, Subscription
from portico.models.usage import UsageEntry
from portico.services.common.actor import Actor

RecordT = TypeVar("RecordT", bound=Record)
OwnedRecordT = TypeVar("OwnedRecordT", Booking, Guest, MailNotice, PhoneMessage, UsageEntry)
CompanyRecordT = TypeVar("CompanyRecordT", Invoice, MoneyMovement, PendingItem, Subscription)
DocumentT = TypeVar("DocumentT", bound=BillingDocument | MoneyMovement)


async def get_record(db: AsyncSession, model: type[RecordT], record_id: UUID) -> RecordT:
    record = await db.get(model, record_id)
    if record is None:
        raise build_not_found_error(model, record_id)
    return record


async def get_own_record(
    db: AsyncSession, model: type[OwnedRecordT], record_id: UUID, *, actor: Actor
) -> OwnedRecordT:
    record = await get_record(db, model, record_id)
    if record.member_id != actor.member.id:
        raise build_not_found_error(model, record_id)
    return record


async def get_own_document(
    db: AsyncSession, model: type[DocumentT], document_id: UUID, *, actor: Actor
) -> DocumentT:
    """Return a record of the company whose billing contact the actor is."""
    document = await get_record(db, model, document_id)
    if document.company_id != actor.billed_company_id:
        raise build_not_found_error(model, document_id)
    return document


async def get_visible_document(
    db: AsyncSession, model: type[DocumentT], document_id: UUID, *, actor: Actor
) -> DocumentT:
    """Like get_own_document, but staff with `billing` get any company's."""
    if actor.has_permission(Permission.BILLING):
        return await get_record(db, model, document_id)
    return await get_own_document(db, model, document_id, actor=actor)


def build_not_found_error(model: type[Record], record_id: UUID) -> NotFoundError:
    return NotFoundError(f"{model.__name__} with id={record_id} does not exist")
