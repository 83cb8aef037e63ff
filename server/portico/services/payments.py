from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.errors import NotFoundError
from portico.models.invoice import Invoice
from portico.models.payment import Payment


async def get_own_payment(db: AsyncSession, *, member_id: UUID, payment_id: UUID) -> Payment:
    statement = select(Payment).join(Invoice).where(Payment.id == payment_id, Invoice.member_id == member_id)
    payment = await db.scalar(statement)
    if payment is None:
        raise NotFoundError(f"payment_id={payment_id} does not exist")
    return payment
