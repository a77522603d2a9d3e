import json

import pytest

from smultron.realtime.hub import MAX_PENDING_MESSAGES, Hub


@pytest.fixture
def hub():
    listening_hub = Hub()
    listening_hub.is_listening = True
    return listening_hub


async def test_merges_duplicate_events_for_a_slow_client(hub):
    with hub.subscribe("user", "session") as subscription:
        for _ in range(3):
            hub.dispatch_event('{"type": "placesChanged"}')

        assert await subscription.wait_for_messages() == ['{"type": "placesChanged"}']


def test_closes_a_client_that_falls_too_far_behind(hub):
    with hub.subscribe("user", "session") as subscription:
        for index in range(MAX_PENDING_MESSAGES + 1):
            hub.dispatch_event(json.dumps({"type": "reviewsChanged", "placeId": str(index)}))

        assert subscription.close_code == 1013


def test_refuses_a_client_while_events_would_be_missed(hub):
    hub.suspend()

    with hub.subscribe("user", "session") as subscription:
        assert subscription.close_code == 1013
