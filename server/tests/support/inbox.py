from tests.support.requests import build_mail_request, build_phone_message_request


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
