import pytest
from hypothesis import given
from hypothesis import strategies as st

from portico.realtime.chat import CHAT_HANDLERS
from tests.common.api.fuzzing import build_fuzz_settings
from tests.support.chat import build_message_request, create_chat_message
from tests.support.responses import list_logged_errors
from tests.support.sockets import EVENT_TIMEOUT_SECONDS, fetch_handshake_refusal

# Unlike the default alphabet, this one has lone surrogates.
TEXTS = st.text(st.characters())
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | TEXTS | st.uuids().map(str),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(TEXTS, values, max_size=3),
    max_leaves=5,
)
EVENT_VALUES = JSON_VALUES | TEXTS | st.integers() | st.binary()
PAYLOAD_BUILDERS = {
    "message:send": build_message_request,
    "message:read": lambda partner: {"senderId": str(partner.id), "sequence": 1},
}


@pytest.fixture
async def member_socket(sockets, factory, member, staff):
    """The socket of a member who has a conversation with `staff`."""
    token = await factory.create_token(member)
    await create_chat_message(factory, staff, member)
    return await sockets.connect_with_token(token)


def build_payload_strategy(valid_payload):
    """A valid payload with one value replaced, any value, or several arguments."""
    overrides = st.dictionaries(st.sampled_from(list(valid_payload)), EVENT_VALUES, max_size=1)
    return overrides.map(lambda values: valid_payload | values) | st.lists(EVENT_VALUES, max_size=3).map(
        tuple
    )


@pytest.mark.parametrize("event_name", CHAT_HANDLERS)
@build_fuzz_settings(seeded_example_count=100)
@given(data=st.data())
async def test_event_is_acknowledged_without_server_error(member_socket, staff, caplog, event_name, data):
    payload = data.draw(build_payload_strategy(PAYLOAD_BUILDERS[event_name](staff)))

    acknowledgement = await member_socket.client.call(event_name, payload, timeout=EVENT_TIMEOUT_SECONDS)

    assert acknowledgement.get("code") != "server_error", ascii(payload)
    assert list_logged_errors(caplog) == []


@build_fuzz_settings(seeded_example_count=25)
@given(event_name=TEXTS.map("unknown:{}".format), payload=EVENT_VALUES)
async def test_unknown_event_is_not_found(member_socket, event_name, payload):
    acknowledgement = await member_socket.client.call(event_name, payload, timeout=EVENT_TIMEOUT_SECONDS)

    assert acknowledgement["code"] == "not_found"


@build_fuzz_settings(seeded_example_count=25)
# The protocol allows only an object here; the library drops a packet that it cannot parse.
@given(
    auth=st.dictionaries(TEXTS, JSON_VALUES, max_size=2)
    | st.fixed_dictionaries({"token": JSON_VALUES | TEXTS})
)
async def test_handshake_without_valid_token_is_unauthenticated(server_url, auth):
    refusal = await fetch_handshake_refusal(server_url, auth)

    assert refusal["data"] == {"code": "unauthenticated"}, ascii(auth)
