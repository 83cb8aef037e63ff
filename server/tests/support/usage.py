async def fetch_service_usage(client, service_code, month="2027-01"):
    services = (await client.get("/usage", params={"month": month})).json()["services"]
    return next(service for service in services if service["serviceCode"] == service_code)
