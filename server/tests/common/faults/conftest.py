import pytest

from tests.common.faults.ledger_gateway import LEDGER_VARIABLE
from tests.support.deployment import create_deployment

GATEWAY_PATH = "tests.common.faults.ledger_gateway:FakeLedgerGateway"


@pytest.fixture
def ledger_path(tmp_path):
    path = tmp_path / "ledger.txt"
    path.touch()
    return path


@pytest.fixture
async def deployment(factory, ledger_path):
    variables = {"PAYMENT_GATEWAY": GATEWAY_PATH, LEDGER_VARIABLE: str(ledger_path)}
    async with create_deployment(factory, **variables) as deployment:
        yield deployment


@pytest.fixture
async def server(deployment):
    return await deployment.start_server()
