from dev.fake_gateway import FakePaymentGateway


class FakeUnreliableGateway(FakePaymentGateway):
    """Records charge requests, and can lose a request or its response."""

    def __init__(self):
        super().__init__()
        self.charge_requests = []
        self.drops_requests = False
        self.drops_responses = False

    async def create_charge(self, request):
        self.charge_requests.append(request)
        if self.drops_requests:
            raise TimeoutError
        charge = await super().create_charge(request)
        if self.drops_responses:
            raise TimeoutError
        return charge
