from uuid import uuid4

from portico.core.contract import DeepLink
from portico.notification_delivery import deliver_due_notifications
from portico.services.notifications import outbox
from portico.services.notifications.outbox import EmailContent, PushContent

PUSH = PushContent("Harbor Point", "New phone message from Marcus", DeepLink.PHONE_MESSAGE, uuid4())
FALLBACK_EMAIL = EmailContent("Marcus called", "Please call back.")


async def queue_push(runtime, member, fallback_email=FALLBACK_EMAIL):
    async with runtime.begin_transaction() as db:
        outbox.queue_push(
            db, member=member, push=PUSH, fallback_email=fallback_email, now=runtime.adapters.clock()
        )


async def deliver_push(runtime, member, **options):
    await queue_push(runtime, member, **options)
    await runtime.tasks.wait_until_idle()


async def queue_emails(runtime, member, subjects):
    async with runtime.begin_transaction() as db:
        for subject in subjects:
            outbox.queue_email(
                db, member=member, email=EmailContent(subject, "Text"), now=runtime.adapters.clock()
            )


async def run_job_after(runtime, **duration):
    runtime.adapters.clock.advance_time(**duration)
    await deliver_due_notifications(runtime)
    await runtime.tasks.wait_until_idle()
