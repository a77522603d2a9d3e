"""Create places, photos, import jobs, and the triggers that version the catalogue."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

# now() is the start of a transaction, so a late commit would land behind a client's cursor.
# Writers instead take their timestamp from one row that stays locked until they commit.
VERSION_FUNCTIONS = """
INSERT INTO catalogue_version (updated_at, reset_at) VALUES (now(), now());

-- Runs before a statement locks any other row, so that all writers lock in the same order.
CREATE FUNCTION lock_catalogue_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM catalogue_version FOR UPDATE;
    RETURN NULL;
END $$;

-- Advances the version once per transaction and returns it.
CREATE FUNCTION advance_catalogue_version() RETURNS timestamptz LANGUAGE plpgsql AS $$
DECLARE
    version timestamptz := nullif(current_setting('smultron.catalogue_version', true), '');
BEGIN
    IF version IS NULL THEN
        UPDATE catalogue_version
        SET updated_at = greatest(clock_timestamp(), updated_at + interval '1 microsecond')
        RETURNING updated_at INTO version;
        PERFORM set_config('smultron.catalogue_version', to_json(version) #>> '{}', true);
        PERFORM pg_notify('smultron_events', json_build_object('type', 'placesChanged')::text);
    END IF;
    RETURN version;
END $$;

-- Invalidates every cursor issued so far.
CREATE FUNCTION reset_catalogue_version() RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    version timestamptz := advance_catalogue_version();
BEGIN
    UPDATE catalogue_version SET reset_at = version;
END $$;
"""

PLACE_TRIGGERS = """
CREATE FUNCTION record_place_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'DELETE' OR OLD.id <> NEW.id THEN
        INSERT INTO place_tombstones (place_id, deleted_at)
        VALUES (OLD.id, advance_catalogue_version());
    END IF;
    IF TG_OP = 'DELETE' THEN
        RETURN OLD;
    END IF;

    IF TG_OP = 'INSERT' OR OLD.id <> NEW.id THEN
        DELETE FROM place_tombstones WHERE place_id = NEW.id;
    END IF;
    IF TG_OP = 'INSERT' OR OLD IS DISTINCT FROM NEW THEN
        NEW.updated_at := advance_catalogue_version();
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER record_place_change BEFORE INSERT OR UPDATE OR DELETE ON places
FOR EACH ROW EXECUTE FUNCTION record_place_change();

CREATE FUNCTION record_place_photo_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    version timestamptz := advance_catalogue_version();
BEGIN
    UPDATE places SET updated_at = version
    WHERE id IN (OLD.place_id, NEW.place_id) AND updated_at <> version;
    RETURN NULL;
END $$;

CREATE TRIGGER record_place_photo_change AFTER INSERT OR UPDATE OR DELETE ON place_photos
FOR EACH ROW EXECUTE FUNCTION record_place_photo_change();

CREATE FUNCTION record_photo_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    version timestamptz := advance_catalogue_version();
BEGIN
    UPDATE places SET updated_at = version
    WHERE id IN (SELECT place_id FROM place_photos WHERE photo_name = NEW.name);
    RETURN NULL;
END $$;

CREATE TRIGGER record_photo_change AFTER UPDATE ON photos
FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION record_photo_change();

-- TRUNCATE fires no row triggers. Truncating places or photos always includes place_photos.
CREATE FUNCTION record_truncation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM reset_catalogue_version();
    RETURN NULL;
END $$;

CREATE TRIGGER record_truncation AFTER TRUNCATE ON place_photos
FOR EACH STATEMENT EXECUTE FUNCTION record_truncation();
"""

VERSIONED_TABLES = ("places", "photos", "place_photos")
FUNCTIONS = (
    "record_truncation",
    "record_photo_change",
    "record_place_photo_change",
    "record_place_change",
    "reset_catalogue_version",
    "advance_catalogue_version",
    "lock_catalogue_version",
)
TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    _create_place_tables()
    _create_photo_tables()
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("report", postgresql.JSONB()),
        sa.Column("created_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.Column("updated_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
    )

    op.execute(VERSION_FUNCTIONS)
    op.execute(PLACE_TRIGGERS)
    for table in VERSIONED_TABLES:
        op.execute(
            f"CREATE TRIGGER lock_catalogue_version BEFORE INSERT OR UPDATE OR DELETE ON {table} "
            "FOR EACH STATEMENT EXECUTE FUNCTION lock_catalogue_version()"
        )


def downgrade() -> None:
    for table in ("import_jobs", "photo_uploads", "place_photos", "photos", "places"):
        op.drop_table(table)
    op.execute(f"DROP FUNCTION {', '.join(FUNCTIONS)}")
    op.drop_table("place_tombstones")
    op.drop_table("catalogue_version")


def _create_place_tables() -> None:
    op.create_table(
        "catalogue_version",
        sa.Column("id", sa.Boolean(), server_default=sa.true(), primary_key=True),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("reset_at", TIMESTAMP, nullable=False),
        sa.CheckConstraint("id", name="single_row"),
    )
    op.create_table(
        "places",
        sa.Column("id", sa.String(64), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("county", sa.Text()),
        *(
            sa.Column(f"{prefix}_{language}", sa.Text())
            for prefix in ("description", "tip")
            for language in ("en", "nl", "de", "sv", "da")
        ),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("is_gem", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("popularity", sa.Integer(), server_default="0", nullable=False),
        sa.Column("hours", postgresql.JSONB()),
        sa.Column("hours_checked_at", sa.Date()),
        sa.Column("website", sa.Text()),
        sa.Column("parking_lat", sa.Double()),
        sa.Column("parking_lon", sa.Double()),
        sa.Column("source", sa.Text()),
        sa.Column("is_archived", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("average_rating", sa.Double()),
        sa.Column("review_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "updated_at", TIMESTAMP, server_default=sa.func.now(), nullable=False, index=True
        ),
        sa.CheckConstraint(
            "category IN "
            "('farm_shop', 'second_hand', 'fika', 'nature_reserve', 'village', 'other')",
            name="category",
        ),
        sa.CheckConstraint("tags <@ ARRAY['dog', 'kids', 'budget', 'rain']", name="tags"),
        sa.CheckConstraint("lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180", name="position"),
        sa.CheckConstraint("(parking_lat IS NULL) = (parking_lon IS NULL)", name="parking"),
        sa.CheckConstraint("popularity BETWEEN 0 AND 100", name="popularity"),
    )
    op.create_table(
        "place_tombstones",
        sa.Column("place_id", sa.String(64), primary_key=True),
        sa.Column("deleted_at", TIMESTAMP, nullable=False),
    )


def _create_photo_tables() -> None:
    op.create_table(
        "photos",
        sa.Column("name", sa.String(100), primary_key=True),
        sa.Column("content_hash", sa.String(32), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("credit", sa.Text()),
        sa.Column("is_illustration", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "place_photos",
        sa.Column("place_id", sa.String(64), _cascade_from("places.id"), primary_key=True),
        sa.Column(
            "photo_name", sa.String(100), _cascade_from("photos.name"), primary_key=True, index=True
        ),
        sa.Column("position", sa.Integer(), nullable=False),
    )
    op.create_table(
        "photo_uploads",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "place_id", sa.String(64), _cascade_from("places.id"), nullable=False, index=True
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("credit", sa.Text()),
        sa.Column("is_illustration", sa.Boolean(), nullable=False),
        sa.Column("error", sa.Text()),
        sa.Column("created_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
    )


def _cascade_from(column: str) -> sa.ForeignKey:
    return sa.ForeignKey(column, ondelete="CASCADE", onupdate="CASCADE")
