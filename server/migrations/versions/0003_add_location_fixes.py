"""Add location fixes."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "latest_fixes",
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sharing_stopped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspect_fix", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("speed_mps", sa.Double(), nullable=True),
        sa.Column("heading_deg", sa.Double(), nullable=True),
        sa.Column("battery_level", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_latest_fixes_org_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("org_id", "user_id", name=op.f("pk_latest_fixes")),
    )
    op.create_index(op.f("ix_latest_fixes_user_id"), "latest_fixes", ["user_id"], unique=False)
    op.create_table(
        "trail_fixes",
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("speed_mps", sa.Double(), nullable=True),
        sa.Column("heading_deg", sa.Double(), nullable=True),
        sa.Column("battery_level", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_trail_fixes_org_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("org_id", "user_id", "recorded_at", name=op.f("pk_trail_fixes")),
    )
    op.create_index("ix_trail_fixes_recorded_at", "trail_fixes", ["recorded_at"], unique=False)
    op.create_index(op.f("ix_trail_fixes_user_id"), "trail_fixes", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_trail_fixes_user_id"), table_name="trail_fixes")
    op.drop_index("ix_trail_fixes_recorded_at", table_name="trail_fixes")
    op.drop_table("trail_fixes")
    op.drop_index(op.f("ix_latest_fixes_user_id"), table_name="latest_fixes")
    op.drop_table("latest_fixes")
