"""Create trip lists and their items."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

NOTIFY_LISTS_CHANGED = """
CREATE FUNCTION notify_lists_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify(
        'smultron_events', json_build_object('type', 'listsChanged', 'userId', NEW.user_id)::text
    );
    RETURN NULL;
END $$;

CREATE TRIGGER notify_lists_changed AFTER INSERT OR UPDATE ON trip_lists
FOR EACH ROW EXECUTE FUNCTION notify_lists_changed();
"""


def upgrade() -> None:
    op.create_table(
        "trip_lists",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE")),
        sa.Column("id", sa.Text()),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text()),
        sa.Column("departure_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("departure_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("recent_mutation_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "id"),
        sa.UniqueConstraint("user_id", "name_key", deferrable=True, initially="DEFERRED"),
        sa.CheckConstraint(
            "CASE WHEN deleted_at IS NULL THEN char_length(name) BETWEEN 1 AND 60"
            " AND name_key IS NOT NULL ELSE name = '' AND name_key IS NULL END",
            name="name",
        ),
    )
    op.create_table(
        "list_items",
        sa.Column("user_id", sa.Uuid()),
        sa.Column("list_id", sa.Text()),
        sa.Column("place_id", sa.Text()),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("visit_minutes", sa.Integer()),
        sa.PrimaryKeyConstraint("user_id", "list_id", "place_id"),
        sa.ForeignKeyConstraint(
            ["user_id", "list_id"], ["trip_lists.user_id", "trip_lists.id"], ondelete="CASCADE"
        ),
        sa.UniqueConstraint(
            "user_id", "list_id", "position", deferrable=True, initially="DEFERRED"
        ),
        sa.CheckConstraint("position BETWEEN 0 AND 49", name="position"),
        sa.CheckConstraint("visit_minutes BETWEEN 0 AND 1440", name="visit_minutes"),
    )
    op.execute(NOTIFY_LISTS_CHANGED)


def downgrade() -> None:
    op.drop_table("list_items")
    op.drop_table("trip_lists")
    op.execute("DROP FUNCTION notify_lists_changed()")
