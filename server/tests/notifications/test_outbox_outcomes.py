from uuid import UUID

from sqlalchemy import delete

from portico import outbox_consumer
from portico.models.notification import Medium, Notification
from tests.support.waiting import start_blocked_request


async def test_finished_batch_does_not_deadlock_with_withdrawal(factory, runtime, member):
    first, second = [
        await factory.insert_record(
            Notification(
                member_id=member.id, medium=Medium.EMAIL, next_attempt_at=factory.now, id=UUID(int=index)
            )
        )
        for index in range(2)
    ]

    async with runtime.begin_transaction() as db:
        await db.execute(delete(Notification).filter_by(id=second.id))
        store_task = await start_blocked_request(
            db, outbox_consumer.store_outcomes(runtime, [first, second], ["finished"] * 2)
        )
        await db.execute(delete(Notification).filter_by(id=first.id))
    await store_task

    assert await factory.list_records(Notification) == []
