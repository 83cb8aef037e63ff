import pytest


async def test_update_changes_only_given_fields(staff_client, member_client):
    previous_center = (await member_client.get("/center")).json()

    await staff_client.patch("/desk/center", json={"name": "Faro", "taxId": "", "taxPercent": "8.875"})

    expected_center = previous_center | {"name": "Faro", "taxId": None, "taxPercent": 8.875, "version": 2}
    assert (await member_client.get("/center")).json() == expected_center


async def test_time_zone_sets_utc_offset(staff_client):
    response = await staff_client.patch("/desk/center", json={"timeZone": "Asia/Kolkata"})

    assert response.json()["utcOffsetMinutes"] == 330


async def test_currency_changes_before_first_invoice(staff_client):
    response = await staff_client.patch("/desk/center", json={"currency": "eur"})

    assert response.json()["currency"] == "EUR"


@pytest.mark.parametrize(("currency", "expected_status"), [("EUR", 409), ("USD", 200)])
async def test_currency_is_fixed_once_invoice_exists(
    staff_client, factory, member, currency, expected_status
):
    await factory.create_invoice(member)

    response = await staff_client.patch("/desk/center", json={"currency": currency})

    assert response.status_code == expected_status
    assert (await staff_client.get("/desk/center/choices")).json()["isCurrencyFixed"]


async def test_choices_list_time_zones_and_currencies(staff_client):
    choices = (await staff_client.get("/desk/center/choices")).json()

    assert "Europe/Madrid" in choices["timeZones"]
    assert choices["currencyNames"]["MXN"] == "Mexican Peso"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", None),
        ("name", " "),
        ("timeZone", "Eastern"),
        ("currency", "DEM"),
        ("taxPercent", "-1"),
        ("taxPercent", "8.8755"),
        ("paymentTermsDays", 366),
        ("contactEmail", "reception"),
    ],
)
async def test_invalid_field_is_named(staff_client, field, value):
    response = await staff_client.patch("/desk/center", json={field: value})

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


async def test_update_is_published_to_members(staff_client, factory, member, sockets):
    socket = await sockets.connect_member(member)

    await staff_client.patch("/desk/center", json={"name": "Faro"})

    assert await socket.wait_for_event("center:changed") == {}
