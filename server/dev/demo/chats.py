from datetime import timedelta
from uuid import uuid4

from dev.demo.context import MAIN_MEMBER_EMAIL, STAFF_EMAIL, DemoContext
from portico.models.report import ReportReason
from portico.schemas.common.fields import response_time_zone
from portico.schemas.community.chat import ChatMessageRequest, ChatMessageResponse, ReadMarkRequest
from portico.schemas.community.reports import ReportRequest
from portico.services.community import chat_messages, chat_sending, reports

ANA = MAIN_MEMBER_EMAIL
BEN = "ben@tallybooks.example"
GRACE = "grace@evergreenhr.example"
JOSE = "jose@farostudio.example"
MAYA = "maya@fieldnote.example"
QUINN = "quinn@looproad.example"

# Each row is the age in minutes, the sender, the recipient and the text.
READ_MESSAGES = (
    (8700, ANA, BEN, "Ben, could you take on our payroll from next quarter?"),
    (8640, BEN, ANA, "Gladly. Drop last month's summary at my desk and I'll send a quote."),
    (4400, ANA, STAFF_EMAIL, "Is there a spare HDMI adapter at reception?"),
    (4395, STAFF_EMAIL, ANA, "Yes, I'll leave one in the Boardroom for you."),
    (4390, ANA, STAFF_EMAIL, "Thank you, Rosa!"),
    (981, ANA, JOSE, "Hi José, I saw you do packaging. Do you have time for a small project next month?"),
    (37, JOSE, ANA, "Hi Ana! Yes, from the second week."),
    (36, JOSE, ANA, "I'm in the building on Friday if you'd like to talk it through."),
    (3, ANA, JOSE, "Perfect. I'll book the Huddle for 10:00."),
)
UNREAD_MESSAGE = (18, MAYA, ANA, "Could I pick your brain on pricing this week? Coffee is on me.")
REPORTED_MESSAGE = (190, QUINN, GRACE, "LAST CHANCE: 50% off podcast ads! Forward this to all your clients.")


async def seed_chats(context: DemoContext) -> None:
    # Sending serializes the message for its socket event.
    response_time_zone.set(context.center.zone)
    for age_minutes, sender_email, recipient_email, text in READ_MESSAGES:
        message = await create_message(context, age_minutes, sender_email, recipient_email, text)
        reader = context.build_actor(context.members_by_email[recipient_email], context.now)
        read_mark = ReadMarkRequest(sender_id=message.sender_id, sequence=message.sequence)
        await chat_messages.mark_messages_read(context.db, actor=reader, request=read_mark)
    await create_message(context, *UNREAD_MESSAGE)
    message = await create_message(context, *REPORTED_MESSAGE)
    reporter = context.build_actor(context.members_by_email[GRACE], message.sent_at + timedelta(hours=2))
    await reports.report_message(
        context.db, actor=reporter, message_id=message.id, request=ReportRequest(reason=ReportReason.SPAM)
    )


async def create_message(
    context: DemoContext, age_minutes: int, sender_email: str, recipient_email: str, text: str
) -> ChatMessageResponse:
    sent_at = context.now - timedelta(minutes=age_minutes)
    actor = context.build_actor(context.members_by_email[sender_email], sent_at)
    request = ChatMessageRequest(
        to_id=context.members_by_email[recipient_email].id, text=text, client_message_id=str(uuid4())
    )
    return await chat_sending.send_message(context.db, actor=actor, request=request)
