from kombu import Connection, Producer, Queue

from smultron.core.jobs import build_celery_config


def test_a_producer_publishes_after_a_failed_reconnection(migrated_database, override_settings):
    override_settings(broker_url=None)
    queue = Queue("reconnection")
    with Connection(build_celery_config()["broker_url"]) as connection:
        producer = Producer(connection)
        producer.publish("before", routing_key=queue.name, declare=[queue], retry=True)
        # kombu discards the channel like this before it tries to reconnect.
        connection.collect()

        producer.publish("after", routing_key=queue.name, declare=[queue], retry=True)

        assert queue(connection.default_channel).purge() == 2
