import pytest

from dev.fake_gateway import APPROVED_TOKEN, CHALLENGE_TOKEN, DECLINED_TOKEN, FakePaymentGateway
from tests.billing.gateway_contract import PaymentGatewayContract


class TestFakePaymentGateway(PaymentGatewayContract):
    @pytest.fixture
    def gateway(self):
        return FakePaymentGateway()

    @pytest.fixture
    def approved_token(self):
        return APPROVED_TOKEN

    @pytest.fixture
    def declined_token(self):
        return DECLINED_TOKEN

    @pytest.fixture
    def challenge_token(self):
        return CHALLENGE_TOKEN

    async def test_open_challenge_survives_restart(self, tmp_path):
        storage_path, request = tmp_path / "charges.jsonl", self.build_request(CHALLENGE_TOKEN)
        charge = await FakePaymentGateway(storage_path).create_charge(request)

        assert await FakePaymentGateway(storage_path).get_charge(request.payment_id) == charge
