async def announce_guest(
    member_client, expected_at="2027-01-20T14:30:00-05:00", name="Marcus Webb", **fields
):
    body = {"name": name, "expectedAt": expected_at, **fields}
    return (await member_client.post("/guests", json=body)).json()


def check_in_guest(staff_client, guest, body=None):
    return staff_client.post(f"/desk/guests/{guest['id']}/check-in", json=body)
