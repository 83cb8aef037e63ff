from tests.support.companies import send_json
from tests.support.images import build_photo_upload

TICKET_TEXT = "The printer is jammed."
ANNOUNCEMENT = {"title": "Elevator out of service", "text": "Please take the stairs."}


def create_announcement(staff_client, **overrides):
    return send_json(staff_client, "POST", "/desk/announcements", ANNOUNCEMENT | overrides)


async def create_ticket(member_client, **overrides):
    """Return the ticket's path on the member's side."""
    ticket = await send_json(member_client, "POST", "/tickets", {"text": TICKET_TEXT} | overrides)
    return f"/tickets/{ticket['id']}"


def send_reply(client, ticket_path, text="On my way."):
    return client.post(f"{ticket_path}/messages", json={"text": text})


def resolve_ticket(staff_client, ticket_path, last_sequence=1):
    return staff_client.post(f"/desk{ticket_path}/resolve", json={"lastSequence": last_sequence})


async def add_ticket_photo(member_client, ticket_path):
    """Return the photo's URL."""
    response = await member_client.post(f"{ticket_path}/photos", files=build_photo_upload())
    return response.raise_for_status().json()["lastMessage"]["photoUrl"]
