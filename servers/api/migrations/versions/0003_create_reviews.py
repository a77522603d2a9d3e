"""Create reviews, rating counts, reports and blocks."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

# The catalogue lock serialises all review writes, including those that an account deletion
# cascades to, so the counts need no lock of their own.
RATING_TRIGGERS = """
CREATE TRIGGER lock_catalogue_version BEFORE INSERT OR UPDATE OR DELETE ON reviews
FOR EACH STATEMENT EXECUTE FUNCTION lock_catalogue_version();

CREATE FUNCTION update_place_ratings() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    place_ids text[] := '{}';
BEGIN
    IF TG_OP IN ('UPDATE', 'DELETE') THEN
        UPDATE rating_counts SET review_count = rating_counts.review_count - removed.review_count
        FROM (
            SELECT place_id, rating, count(*) AS review_count FROM old_reviews
            WHERE NOT is_hidden GROUP BY place_id, rating
        ) AS removed
        WHERE rating_counts.place_id = removed.place_id AND rating_counts.rating = removed.rating;

        place_ids := ARRAY(SELECT DISTINCT place_id::text FROM old_reviews);
    END IF;

    IF TG_OP IN ('INSERT', 'UPDATE') THEN
        INSERT INTO rating_counts (place_id, rating, review_count)
        SELECT place_id, rating, count(*) FROM new_reviews
        WHERE NOT is_hidden GROUP BY place_id, rating
        ON CONFLICT (place_id, rating)
        DO UPDATE SET review_count = rating_counts.review_count + excluded.review_count;

        place_ids := place_ids || ARRAY(SELECT DISTINCT place_id::text FROM new_reviews);
    END IF;

    IF cardinality(place_ids) = 0 THEN
        RETURN NULL;
    END IF;

    UPDATE places SET average_rating = totals.average_rating, review_count = totals.review_count
    FROM (
        SELECT
            place_id,
            sum(review_count) AS review_count,
            sum(rating * review_count)::float8 / nullif(sum(review_count), 0) AS average_rating
        FROM rating_counts WHERE place_id = ANY (place_ids) GROUP BY place_id
    ) AS totals
    WHERE places.id = totals.place_id
        AND (places.average_rating, places.review_count)
            IS DISTINCT FROM (totals.average_rating, totals.review_count);

    PERFORM pg_notify(
        'smultron_events', json_build_object('type', 'reviewsChanged', 'placeId', place_id)::text
    ) FROM unnest(place_ids) AS place_id;
    RETURN NULL;
END $$;

CREATE TRIGGER update_place_ratings_on_insert AFTER INSERT ON reviews
REFERENCING NEW TABLE AS new_reviews
FOR EACH STATEMENT EXECUTE FUNCTION update_place_ratings();

CREATE TRIGGER update_place_ratings_on_update AFTER UPDATE ON reviews
REFERENCING OLD TABLE AS old_reviews NEW TABLE AS new_reviews
FOR EACH STATEMENT EXECUTE FUNCTION update_place_ratings();

CREATE TRIGGER update_place_ratings_on_delete AFTER DELETE ON reviews
REFERENCING OLD TABLE AS old_reviews
FOR EACH STATEMENT EXECUTE FUNCTION update_place_ratings();
"""


def upgrade() -> None:
    timestamp = sa.DateTime(timezone=True)
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), primary_key=True, server_default=sa.func.gen_random_uuid()),
        sa.Column(
            "place_id",
            sa.String(64),
            sa.ForeignKey("places.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("rating", sa.SmallInteger(), nullable=False),
        sa.Column("text", sa.String(1000), server_default="", nullable=False),
        sa.Column("is_hidden", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("created_at", timestamp, server_default=sa.func.now(), nullable=False),
        sa.Column("updated_at", timestamp, server_default=sa.func.now(), nullable=False),
        sa.UniqueConstraint("user_id", "place_id"),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name="rating"),
        sa.Index("ix_reviews_place_id_created_at_id", "place_id", "created_at", "id"),
    )
    op.create_table(
        "rating_counts",
        sa.Column(
            "place_id",
            sa.String(64),
            sa.ForeignKey("places.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("rating", sa.SmallInteger(), primary_key=True),
        sa.Column("review_count", sa.Integer(), nullable=False),
    )
    op.create_table(
        "review_reports",
        sa.Column(
            "review_id",
            sa.Uuid(),
            sa.ForeignKey("reviews.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "reporter_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", timestamp, server_default=sa.func.now(), nullable=False),
        sa.CheckConstraint(
            "reason IN ('offensive', 'spam', 'off_topic', 'personal_data')", name="reason"
        ),
        sa.Index("ix_review_reports_reporter_id", "reporter_id"),
    )
    op.create_table(
        "author_blocks",
        sa.Column(
            "blocker_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "author_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("created_at", timestamp, server_default=sa.func.now(), nullable=False),
        sa.CheckConstraint("blocker_id <> author_id", name="different_users"),
        sa.Index("ix_author_blocks_author_id", "author_id"),
    )
    op.execute(RATING_TRIGGERS)


def downgrade() -> None:
    for table_name in ["author_blocks", "review_reports", "rating_counts", "reviews"]:
        op.drop_table(table_name)
    op.execute("DROP FUNCTION update_place_ratings")
