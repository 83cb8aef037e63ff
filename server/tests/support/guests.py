async def announce_guest(member_client, expected_at="2027-01-20T14:30:00-05:00", name="Marcus Webb"):
    return (await member_client.post("/guests", json={"name": name, "expectedAt": expected_at})).json()


def check_in_guest(staff_client, guest):
    return staff_client.post(f"/desk/guests/{guest['id']}/check-in")
