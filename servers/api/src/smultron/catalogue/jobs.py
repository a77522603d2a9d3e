"""Runs the console's imports on the worker, and records their progress and report."""

import uuid
from datetime import timedelta

import structlog
from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.catalogue.importer import import_sheet
from smultron.catalogue.models import ImportJob, ImportStatus
from smultron.catalogue.report import ImportReport, Problem
from smultron.catalogue.sheets import read_sheet
from smultron.core.errors import DATABASE_OUTAGE_ERRORS

RUN_IMPORT_TASK = "catalogue.run_import"
# A pending job without progress for this long has lost its task.
SWEEP_DELAY = timedelta(seconds=20)
JOB_RETENTION = timedelta(days=7)
IS_PENDING = ImportJob.status.in_([ImportStatus.CHECKING, ImportStatus.APPLYING])

logger = structlog.get_logger()


async def create_job(db_session: AsyncSession, file_name: str, content: bytes) -> ImportJob:
    job = ImportJob(file_name=file_name, content=content, status=ImportStatus.CHECKING)
    db_session.add(job)
    await db_session.flush()
    return job


async def confirm_job(db_session: AsyncSession, job_id: uuid.UUID) -> None:
    """Mark a job whose dry run passed to be applied. Any other job is left as it is."""
    await db_session.execute(
        update(ImportJob)
        .where(ImportJob.id == job_id, ImportJob.status == ImportStatus.CHECKED)
        .values(status=ImportStatus.APPLYING, progress_percent=0)
    )


async def list_jobs(db_session: AsyncSession) -> list[ImportJob]:
    return list(await db_session.scalars(select(ImportJob).order_by(ImportJob.created_at.desc())))


async def run_job(db_session: AsyncSession, job_id: uuid.UUID) -> None:
    """Run a pending job. Its outcome commits with its changes, so it is safe to run twice."""
    lock_key = func.hashtextextended(str(job_id), 0)
    if not await db_session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return
    result = await db_session.execute(
        select(ImportJob.file_name, ImportJob.content, ImportJob.status).where(
            ImportJob.id == job_id, IS_PENDING
        )
    )
    job = result.one_or_none()
    if job is None:
        return

    update_job = update(ImportJob).where(ImportJob.id == job_id)

    async def save_progress(percent: int) -> None:
        # The import's own transaction is invisible to the console until it commits.
        async with AsyncSession(db_session.bind) as progress_session, progress_session.begin():
            await progress_session.execute(update_job.values(progress_percent=percent))

    is_dry_run = job.status == ImportStatus.CHECKING
    try:
        async with db_session.begin_nested():
            sheet = read_sheet(job.file_name, job.content)
            report = await import_sheet(
                db_session, sheet, is_dry_run=is_dry_run, report_progress=save_progress
            )
    except DATABASE_OUTAGE_ERRORS:
        raise
    except Exception:
        # Left pending, the job would fail again at every sweep.
        logger.exception("import_job_failed", job_id=str(job_id))
        message = "The file could not be read. Save a new copy and try again."
        report = ImportReport(errors=[Problem(file_name=job.file_name, message=message)])

    passed_status = ImportStatus.CHECKED if is_dry_run else ImportStatus.APPLIED
    status = ImportStatus.REJECTED if report.errors else passed_status
    await db_session.execute(update_job.values(status=status, report=report.model_dump()))


async def sweep_jobs(db_session: AsyncSession) -> None:
    """Delete old jobs, and run those whose task was lost."""
    await db_session.execute(
        delete(ImportJob).where(ImportJob.created_at < func.now() - JOB_RETENTION)
    )
    job_ids = await db_session.scalars(
        select(ImportJob.id).where(IS_PENDING, ImportJob.updated_at < func.now() - SWEEP_DELAY)
    )
    for job_id in job_ids.all():
        await run_job(db_session, job_id)
        await db_session.commit()
