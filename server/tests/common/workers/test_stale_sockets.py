import pytest
import socketio

from portico.models.member import Role
from portico.models.session import MemberSession
from portico.realtime.stale_sockets import disconnect_stale_sockets
from portico.services.auth import sessions
from portico.services.common import events


@pytest.fixture
async def socket(sockets, factory, member):
    return await sockets.connect_member(member)


@pytest.mark.parametrize("values", [{"active": False}, {"role": Role.STAFF}], ids=["deactivation", "role"])
async def test_check_closes_socket_of_changed_member(socket, app, runtime, factory, member, values):
    await factory.update_record(member, **values)

    await disconnect_stale_sockets(app.state.socket_server, runtime)

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_check_closes_socket_of_ended_session(socket, app, runtime, factory):
    [session] = await factory.list_records(MemberSession)
    await factory.update_record(session, expires_at=factory.now)

    await disconnect_stale_sockets(app.state.socket_server, runtime)

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_check_keeps_socket_of_valid_session(socket, app, runtime):
    await disconnect_stale_sockets(app.state.socket_server, runtime)

    await runtime.publisher.publish_event("center:changed", {}, [events.CENTER_CHANNEL])
    assert await socket.wait_for_event("center:changed") == {}


async def test_sign_out_during_handshake_refuses_socket(sockets, runtime, factory, member, monkeypatch):
    authenticate_session = sessions.authenticate_session

    async def authenticate_then_sign_out(db, *, session_id, now):
        actor = await authenticate_session(db, session_id=session_id, now=now)
        async with runtime.begin_transaction() as other_db:
            await sessions.revoke_session(other_db, actor=actor)
        await runtime.tasks.wait_until_idle()
        return actor

    monkeypatch.setattr(sessions, "authenticate_session", authenticate_then_sign_out)

    with pytest.raises(socketio.exceptions.ConnectionError):
        await sockets.connect_member(member)
