from datetime import timedelta

from dev.demo.context import DemoContext
from portico.models.member import Member
from portico.models.phone_message import PhoneMessage
from portico.schemas.inbox.call_instructions import CallInstructionsRequest
from portico.schemas.inbox.phone_messages import PhoneMessageRequest, ReplyRequest
from portico.services.inbox import call_instructions, phone_messages

# Each row starts with its age in minutes.
MAIN_MEMBER_PHONE_MESSAGES = (
    (9, "Marcus Webb", "0147", "The contract is signed. Please call before 15:00 to agree on a start date."),
    (54, "Alder Street Bank", "0119", "Your new cards are ready at the branch."),
    (1056, "Priya Raman", "0163", "Asks to move the workshop to next week."),
    (1341, "Fenwick Print", "0182", "The brochure proofs arrive on Thursday."),
    (7080, "Dana Whitfield", "0125", "Would like a quote for a two-day strategy retreat."),
    (8600, "Marcus Webb", "0147", "Has two questions about the draft contract."),
    (10150, "Marcus Webb", "0147", "Liked the proposal and will call again."),
)
OTHER_PHONE_MESSAGES = (
    (21, "Olive & Rye Bakery", "0134", "Loves the second label design and asks about printing costs."),
    (68, "Dr. Helen Marsh", "0171", "Has questions about the pilot. In her office until noon."),
    (83, "City Permits Office", "0108", "The inspection on Water Street is confirmed for Friday."),
    (1120, "Carlos Mendes", "0156", "Checkout is failing on his store. Asks for a call today."),
    (1275, "Judge Alvarez's clerk", "0190", "The hearing has moved to courtroom 4."),
)
REPLIES_BY_CALLER = {
    "Priya Raman": "Tell her that Tuesday at 10:00 works.",
    "Dr. Helen Marsh": "Tell her I'll call at 15:00.",
    "Carlos Mendes": "It's fixed. Please ask him to try again.",
    "Dana Whitfield": "Please ask her to e-mail me the dates.",
}
UNREAD_AGE = timedelta(hours=1)
REPLY_DELAY = timedelta(minutes=25)
OPEN_REPLY_AGE = timedelta(hours=18)


async def seed_phone_messages(context: DemoContext) -> None:
    for call in MAIN_MEMBER_PHONE_MESSAGES:
        await create_phone_message(context, context.main_member, *call)
    for member, call in zip(context.other_members, OTHER_PHONE_MESSAGES, strict=False):
        await create_phone_message(context, member, *call)
    instructions = CallInstructionsRequest(
        text="Take a message; put the bank through.", until_date=context.today + timedelta(days=9)
    )
    actor = context.build_actor(context.main_member, context.now)
    await call_instructions.set_instructions(context.db, actor=actor, request=instructions)


async def create_phone_message(
    context: DemoContext, member: Member, age_minutes: int, caller_name: str, line_number: str, text: str
) -> None:
    age = timedelta(minutes=age_minutes)
    staff_actor = context.build_actor(context.staff_member, context.now - age)
    request = PhoneMessageRequest(
        member_id=member.id, caller_name=caller_name, caller_number=f"+1 202 555 {line_number}", text=text
    )
    response = await phone_messages.create_message(context.db, actor=staff_actor, request=request)
    message = await context.db.get_one(PhoneMessage, response.id)
    message.read = age > UNREAD_AGE
    reply_text = REPLIES_BY_CALLER.get(caller_name)
    if reply_text is None:
        return
    member_actor = context.build_actor(member, staff_actor.now + REPLY_DELAY)
    await phone_messages.set_reply(
        context.db, actor=member_actor, message_id=message.id, request=ReplyRequest(text=reply_text)
    )
    if age > OPEN_REPLY_AGE:
        message.reply_done_at = member_actor.now + REPLY_DELAY
