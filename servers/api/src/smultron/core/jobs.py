"""The Celery application, which the API publishes to and `smultron.worker` runs."""

from typing import Any

import structlog
from celery import Celery
from kombu.exceptions import OperationalError as BrokerError
from kombu.transport import TRANSPORT_ALIASES
from sqlalchemy.exc import SQLAlchemyError

from smultron.core.database import CONNECTION_OPTIONS, get_database_url
from smultron.core.settings import get_settings

BROKER_TIMEOUT_SECONDS = 3
DATABASE_TRANSPORT = "database"

TRANSPORT_ALIASES[DATABASE_TRANSPORT] = "smultron.core.database_broker:Transport"

logger = structlog.get_logger()


def build_celery_config() -> dict[str, Any]:
    broker_url = get_settings().broker_url
    transport_options: dict[str, Any]
    if broker_url:
        transport_options = {
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        }
    else:
        database_url = get_database_url().render_as_string(hide_password=False)
        broker_url = f"{DATABASE_TRANSPORT}+{database_url}"
        transport_options = {
            "pool_pre_ping": True,
            "connect_args": CONNECTION_OPTIONS,
        }

    return {
        "broker_url": broker_url,
        "broker_transport_options": transport_options,
        "broker_connection_max_retries": None,
        # The retry replaces a broken connection. A longer outage is left to the sweeps.
        "task_publish_retry_policy": {"max_retries": 1, "interval_start": 0},
        "task_acks_late": True,
        "task_reject_on_worker_lost": True,
        "task_ignore_result": True,
        "worker_enable_remote_control": False,
    }


celery_app = Celery("smultron")
# A callable defers reading the settings until the broker is used.
celery_app.add_defaults(build_celery_config)


def enqueue_task(task_name: str, *arguments: str | int) -> None:
    """Publish a task. This blocks, so routes pass it to `BackgroundTasks.add_task`.

    A broker outage is only logged: each task's input is a database row that a sweep picks up.
    """
    try:
        celery_app.send_task(task_name, arguments)
    except (BrokerError, SQLAlchemyError) as error:
        logger.warning("task_not_published", task_name=task_name, error=str(error))
