"""Celery's PostgreSQL broker, made to survive a database restart."""

from kombu.transport import sqlalchemy
from sqlalchemy.exc import SQLAlchemyError


class Transport(sqlalchemy.Transport):
    # kombu reconnects only after an OperationalError, and the worker exits after any other. But a
    # restart during a query raises PendingRollbackError, and two processes that create the
    # broker's tables at once raise IntegrityError.
    connection_errors = (SQLAlchemyError,)  # type: ignore[assignment]  # The stub is too narrow.
