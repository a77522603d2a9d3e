import pytest
from kombu import Connection, Producer, Queue

from smultron.core.jobs import build_celery_config
from tests.support.database import create_temporary_database, generate_database_url


@pytest.fixture
def broker_url(override_settings):
    """kombu creates its own tables, so it gets its own database."""
    database_url = generate_database_url()
    with create_temporary_database(database_url):
        override_settings(broker_url=None, database_url=database_url)
        yield build_celery_config()["broker_url"]


def test_a_producer_publishes_after_a_failed_reconnection(broker_url):
    queue = Queue("reconnection")
    with Connection(broker_url) as connection:
        producer = Producer(connection)
        producer.publish("before", routing_key=queue.name, declare=[queue], retry=True)
        # kombu discards the channel like this before it tries to reconnect.
        connection.collect()

        producer.publish("after", routing_key=queue.name, declare=[queue], retry=True)

        assert queue(connection.default_channel).purge() == 2
