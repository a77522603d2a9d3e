"""The entry point of the Celery worker and scheduler: `celery -A smultron.worker`."""

from celery.signals import setup_logging

from smultron.core.jobs import celery_app
from smultron.core.logging import configure_logging


def schedule_task(task_name: str, *, interval_seconds: int) -> dict[str, object]:
    # With an expiry, the runs that pile up during a worker outage are discarded.
    return {
        "task": task_name,
        "schedule": interval_seconds,
        "options": {"expires": interval_seconds},
    }


celery_app.conf.imports = [
    "smultron.models",
    "smultron.cleanup",
    "smultron.mail.tasks",
    "smultron.photos.tasks",
    "smultron.catalogue.tasks",
]

celery_app.conf.beat_schedule = {
    "sweep the outbox": schedule_task("mail.sweep", interval_seconds=10),
    "sweep photo uploads": schedule_task("photos.sweep", interval_seconds=30),
    "sweep import jobs": schedule_task("catalogue.sweep", interval_seconds=30),
    "delete expired rows": schedule_task("cleanup.run", interval_seconds=15 * 60),
}


@setup_logging.connect
def configure_worker_logging(**_signal_arguments: object) -> None:
    configure_logging()
