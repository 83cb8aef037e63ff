import pytest

from portico.models.call_instructions import CallInstructions
from portico.models.mail_instruction import MailInstruction
from portico.models.mail_notice import MailNotice
from portico.models.phone_message import PhoneMessage
from portico.models.photo import Photo
from portico.models.usage import UsageEntry
from tests.support.images import build_photo_upload

ERASED_MODELS = (PhoneMessage, MailNotice, CallInstructions, MailInstruction, Photo)


@pytest.fixture(autouse=True)
async def create_inbox_records(member_client, staff_client, message_path, mail_path):
    await member_client.put("/call-instructions", json={"text": "Take a message"})
    await member_client.put("/mail-instruction", json={"action": "scan"})
    await member_client.post(f"{mail_path}/request", json={"action": "scan"})
    await staff_client.put(f"/desk{mail_path}/photo", files=build_photo_upload())
    await staff_client.post(f"/desk{mail_path}/scan-pages", files=build_photo_upload())


async def count_records(factory, models):
    return [len(await factory.list_records(model)) for model in models]


async def test_erasure_keeps_only_usage(member_client, factory):
    await member_client.delete("/me")

    assert await count_records(factory, ERASED_MODELS) == [0, 0, 0, 0, 0]
    assert await count_records(factory, [UsageEntry]) == [1]


async def test_erasure_keeps_records_of_other_members(other_client, factory):
    await other_client.delete("/me")

    assert await count_records(factory, ERASED_MODELS) == [1, 1, 1, 1, 2]
