from tests.support.images import build_image, build_photo_upload
from tests.support.requests import build_mail_request, build_phone_message_request

SCAN = {"action": "scan"}
FORWARD = {"action": "forward", "forwardAddress": "48 Juniper Lane"}
DISCARD = {"action": "discard"}


async def fetch_call_context(staff_client, member):
    return (await staff_client.get(f"/desk/members/{member.id}/call-context")).json()


async def log_call(staff_client, member, **overrides):
    """Log a call, and return the path of its phone message."""
    response = await staff_client.post(
        "/desk/phone-messages", json=build_phone_message_request(member, **overrides)
    )
    return f"/phone-messages/{response.json()['id']}"


async def log_mail(staff_client, member, **overrides):
    """Log mail, by default a package from Fenwick Print, and return the path of its notice."""
    response = await staff_client.post("/desk/mail-notices", json=build_mail_request(member, **overrides))
    return f"/mail-notices/{response.json()['id']}"


def create_request(member_client, mail_path, body):
    return member_client.post(f"{mail_path}/request", json=body)


def complete_request(staff_client, mail_path, body):
    return staff_client.post(f"/desk{mail_path}/request/complete", json=body)


def build_page_upload(width):
    return build_photo_upload(build_image(size=(width, 100)))


def add_scan_page(staff_client, mail_path, width=100):
    return staff_client.post(f"/desk{mail_path}/scan-pages", files=build_page_upload(width))


def build_batch_request(member, mail_paths):
    return {"recipientId": str(member.id), "noticeIds": [path.split("/")[-1] for path in mail_paths]}


async def fetch_notice_values(member_client, mail_paths, field_name):
    return [(await member_client.get(path)).json()[field_name] for path in mail_paths]
