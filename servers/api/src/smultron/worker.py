"""The entry point of the Celery worker and scheduler: `celery -A smultron.worker`."""

from celery.signals import setup_logging

from smultron.core.jobs import celery_app
from smultron.core.logging import configure_logging

celery_app.conf.imports = [
    "smultron.models",
]

celery_app.conf.beat_schedule = {}


@setup_logging.connect
def configure_worker_logging(**_signal_arguments: object) -> None:
    configure_logging()
