"""Celery's PostgreSQL broker, made to survive a database restart."""

from kombu.transport import sqlalchemy, virtual
from sqlalchemy.exc import SQLAlchemyError


class Transport(sqlalchemy.Transport):
    # kombu's transport reconnects only after an OperationalError. But a restart during a query
    # raises PendingRollbackError, and two processes that create the broker's tables at once raise
    # IntegrityError. After a failed reconnection, the scheduler's closed channel raises one of the
    # base transport's errors on every publish. The type stub allows only OperationalError.
    connection_errors = (SQLAlchemyError, *virtual.Transport.connection_errors)  # type: ignore[arg-type]
