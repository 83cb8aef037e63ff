from tests.support.deployment import create_deployment


async def test_access_log_omits_search_text(factory, member, capfd):
    async with create_deployment(factory) as deployment:
        client = await deployment.create_client(await deployment.start_server(), member)
        await client.get("/me", params={"query": "divorce"})

    output = "".join(capfd.readouterr())
    assert '"GET /me HTTP/1.1"' in output
    assert "divorce" not in output
