"""One builder for each id that a request can hold. A builder creates the record and returns its id."""

from dataclasses import dataclass, field

import httpx

from dev.fake_gateway import CHALLENGE_TOKEN
from portico.models.mail_notice import MailNotice
from portico.models.member import Member
from portico.models.payment import Payment
from portico.models.photo import Photo
from portico.models.room import Room
from portico.services.billing.payments.stalled_payments import STALL_TIMEOUT
from tests.common.api.operations import Operation
from tests.support.chat import create_chat_message
from tests.support.factory import Factory
from tests.support.guests import announce_guest, check_in_guest
from tests.support.help import ANNOUNCEMENT, add_ticket_photo, resolve_ticket
from tests.support.images import build_image
from tests.support.inbox import FORWARD, SCAN, add_scan_page, complete_request, create_request
from tests.support.requests import build_invoice_request, build_mail_request, build_phone_message_request
from tests.support.times import TOMORROW

REPLY_TEXT = "I will call back."
DISCOUNT_ITEM = {"description": "Discount", "quantity": 1, "unitPrice": "-5.00"}
FUNDING_PATHS = {"deposit-releases": "deposits", "refunds": "payments"}
PHOTO_PARENT_MODELS = {"memberId": Member, "roomId": Room, "mailNoticeId": MailNotice}


@dataclass
class RecordContext:
    operation: Operation
    factory: Factory
    owner: Member
    owner_client: httpx.AsyncClient
    staff_client: httpx.AsyncClient
    ids: dict = field(default_factory=dict)

    async def get_or_create_record_id(self, name):
        if name not in self.ids:
            assert name in RECORD_BUILDERS, f"RECORD_BUILDERS has no entry for {name} of {self.operation}"
            self.ids[name] = str(await RECORD_BUILDERS[name](self))
        return self.ids[name]


async def post_record(client, path, body):
    return (await client.post(path, json=body)).raise_for_status().json()["id"]


async def create_partner(context):
    """Create an unlisted member, whom the owner can see because they have a conversation."""
    partner = await context.factory.create_member(listed=False, plan=await context.factory.create_plan())
    await create_chat_message(context.factory, partner, context.owner)
    return partner.id


async def create_message(context):
    """Only the sender can delete a message, and only the recipient can report it."""
    partner = await context.factory.create_member()
    if context.operation.method == "DELETE":
        return (await create_chat_message(context.factory, context.owner, partner)).id
    return (await create_chat_message(context.factory, partner, context.owner)).id


async def create_report(context):
    path = f"/chat-messages/{await context.get_or_create_record_id('chatMessageId')}/reports"
    report_id = await post_record(context.owner_client, path, {"reason": "spam"})
    if context.operation.path.endswith("/reopen"):
        await context.staff_client.post(f"/desk/reports/{report_id}/resolve")
    return report_id


async def create_plan(context):
    return (await context.factory.create_plan(name="Hot Desk")).id


async def create_company(context):
    """Create a company, with the deposit, credit or overdue invoice that the operation needs."""
    member = await context.factory.create_member(plan=await context.factory.create_plan())
    company_id = member.company_id
    if context.operation.path.endswith("/remind"):
        invoice = await context.factory.create_invoice(member)
        await context.factory.update_record(invoice, due_date=invoice.period_start)
    if funding_path := FUNDING_PATHS.get(context.operation.path.rpartition("/")[2]):
        body = {"amount": "940.00", "method": "cash"}
        await post_record(context.staff_client, f"/desk/companies/{company_id}/{funding_path}", body)
    return company_id


async def create_subscription(context):
    path = f"/desk/companies/{context.owner.company_id}/subscriptions"
    return await post_record(context.staff_client, path, DISCOUNT_ITEM | {"startDate": TOMORROW})


async def create_pending_item(context, unit_price="5.00"):
    path = f"/desk/companies/{context.owner.company_id}/pending-items"
    return await post_record(context.staff_client, path, DISCOUNT_ITEM | {"unitPrice": unit_price})


async def create_credit_note(context):
    await create_pending_item(context, "-5.00")
    return await post_record(
        context.staff_client, "/desk/invoices", build_invoice_request(context.owner, lines=[])
    )


async def create_invoice(context):
    return (await context.factory.create_invoice(context.owner)).id


async def create_line(context):
    path = f"/desk/invoices/{await context.get_or_create_record_id('invoiceId')}"
    return (await context.staff_client.get(path)).json()["lines"][0]["id"]


async def create_card_payment(context):
    """Create a payment whose challenge has been open for long enough that staff can resolve it."""
    path = f"/invoices/{await context.get_or_create_record_id('invoiceId')}/payments"
    body = {"amount": "150.80", "cardToken": CHALLENGE_TOKEN}
    payment_id = await post_record(context.owner_client, path, body)
    await context.factory.update_record(
        Payment(id=payment_id), created_at=context.factory.now - STALL_TIMEOUT
    )
    return payment_id


async def create_payment(context):
    if context.operation.path.endswith(("/cancel", "/refresh", "/resolve")):
        return await create_card_payment(context)
    path = f"/desk/invoices/{await context.get_or_create_record_id('invoiceId')}/payments"
    return await post_record(context.staff_client, path, {"amount": "10.00", "method": "cash"})


async def create_movement(context):
    path = f"/desk/companies/{context.owner.company_id}/payments"
    return await post_record(context.staff_client, path, {"amount": "10.00", "method": "cash"})


async def create_billing_run(context):
    return await post_record(context.staff_client, "/desk/billing-runs", {"month": "2027-01"})


async def create_usage_entry(context):
    return (await context.factory.create_usage_entry(context.owner, "copies", 5)).id


async def create_room(context):
    return (await context.factory.create_room()).id


async def create_booking(context):
    """Create a booking, which is running if the operation is the one that ends it."""
    booking = await context.factory.create_booking(member=context.owner)
    if context.operation.path.endswith("/end"):
        now = context.factory.now
        await context.factory.update_record(booking, start=now, end=now + (booking.end - booking.start))
    return booking.id


async def create_room_block(context):
    room_id = await context.get_or_create_record_id("roomId")
    body = {"roomId": room_id, "reason": "Painting", "startDate": TOMORROW, "endDate": TOMORROW}
    response = await context.staff_client.post("/desk/room-blocks", json=body)
    return response.raise_for_status().json()["items"][0]["id"]


async def create_guest(context):
    guest = await announce_guest(context.owner_client)
    if context.operation.label == "DELETE /desk/guests/{guestId}/check-in":
        await check_in_guest(context.staff_client, guest)
    return guest["id"]


async def create_phone_message(context):
    """Create a message with a reply."""
    body = build_phone_message_request(context.owner)
    message_id = await post_record(context.staff_client, "/desk/phone-messages", body)
    await context.owner_client.put(f"/phone-messages/{message_id}/reply", json={"text": REPLY_TEXT})
    if context.operation.path.endswith("/reopen"):
        await context.staff_client.post(
            f"/desk/phone-messages/{message_id}/reply/done", json={"text": REPLY_TEXT}
        )
    return message_id


async def create_mail_notice(context):
    """Create a letter, in the state that the operation needs. The default is an open scan request."""
    body = build_mail_request(context.owner, type="letter")
    notice_id = await post_record(context.staff_client, "/desk/mail-notices", body)
    if context.operation.label == "POST /mail-notices/{mailNoticeId}/request":
        return notice_id
    mail_path = f"/mail-notices/{notice_id}"
    if context.operation.path.endswith("/reopen"):
        await context.staff_client.post(f"/desk{mail_path}/collect")
        return notice_id
    if context.operation.path.endswith("/forward"):
        await create_request(context.owner_client, mail_path, FORWARD)
        return notice_id
    if context.operation.path.endswith("/tracking-number"):
        await create_request(context.owner_client, mail_path, FORWARD)
        await complete_request(context.staff_client, mail_path, FORWARD)
        return notice_id
    await create_request(context.owner_client, mail_path, SCAN)
    if context.operation.path.endswith("/complete"):
        await add_scan_page(context.staff_client, mail_path)
    return notice_id


async def get_owner_id(context):
    return context.owner.id


async def create_announcement(context):
    return await post_record(context.staff_client, "/desk/announcements", ANNOUNCEMENT)


async def create_ticket(context):
    ticket_id = await post_record(context.owner_client, "/tickets", {"text": "Faro"})
    if context.operation.path.endswith("/reopen"):
        await resolve_ticket(context.staff_client, f"/tickets/{ticket_id}")
    return ticket_id


async def create_photo(context):
    """Create the photo of the record that the path names first, or else the center's logo."""
    if "ticketId" in context.ids:
        photo_url = await add_ticket_photo(context.owner_client, f"/tickets/{context.ids['ticketId']}")
        return photo_url.rpartition("/")[2]
    parent, parent_name = context.factory.center, context.operation.path_parameter_names[0]
    if parent_name in PHOTO_PARENT_MODELS:
        parent = PHOTO_PARENT_MODELS[parent_name](id=await context.get_or_create_record_id(parent_name))
    photo = await context.factory.insert_record(Photo(content=build_image(), thumbnail=build_image()))
    if context.operation.label == "PUT /desk/mail-notices/{mailNoticeId}/photos/{photoId}":
        await context.factory.update_record(parent, scan_photo_ids=[photo.id])
    else:
        await context.factory.update_record(parent, photo_id=photo.id)
    return photo.id


RECORD_BUILDERS = {
    "announcementId": create_announcement,
    "billingRunId": create_billing_run,
    "blockId": create_room_block,
    "bookingId": create_booking,
    "chatMessageId": create_message,
    "companyId": create_company,
    "creditNoteId": create_credit_note,
    "guestId": create_guest,
    "invoiceId": create_invoice,
    "lineId": create_line,
    "mailNoticeId": create_mail_notice,
    "memberId": create_partner,
    "movementId": create_movement,
    "paymentId": create_payment,
    "pendingItemId": create_pending_item,
    "phoneMessageId": create_phone_message,
    "photoId": create_photo,
    "planId": create_plan,
    "recipientId": get_owner_id,
    "reportId": create_report,
    "roomId": create_room,
    "subscriptionId": create_subscription,
    "ticketId": create_ticket,
    "usageEntryId": create_usage_entry,
}
