import pytest

from dev.fake_gateway import APPROVED_TOKEN, DECLINED_TOKEN, FakePaymentGateway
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
