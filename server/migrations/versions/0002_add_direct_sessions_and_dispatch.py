"""Add direct sessions and dispatch"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "direct_sessions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("user_a", sa.Text(), nullable=False),
        sa.Column("user_b", sa.Text(), nullable=False),
        sa.Column("kind", sa.Enum("direct", "adminCall", name="direct_session_kind"), nullable=False),
        sa.Column(
            "state",
            sa.Enum("ringing", "active", "declined", "missed", "ended", name="direct_session_state"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_seen_by_callee", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(state IN ('ringing', 'active')) = (ended_at IS NULL)",
            name=op.f("ck_direct_sessions_closed_session_has_end"),
        ),
        sa.CheckConstraint("user_a <> user_b", name=op.f("ck_direct_sessions_parties_differ")),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_direct_sessions_org_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_a"], ["users.id"], name=op.f("fk_direct_sessions_user_a"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_b"], ["users.id"], name=op.f("fk_direct_sessions_user_b"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_direct_sessions")),
    )
    op.create_index(
        "ix_direct_sessions_open",
        "direct_sessions",
        ["org_id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(op.f("ix_direct_sessions_org_id"), "direct_sessions", ["org_id"], unique=False)
    op.create_index(
        op.f("ix_direct_sessions_user_a_created_at"),
        "direct_sessions",
        ["user_a", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_direct_sessions_user_b_created_at"),
        "direct_sessions",
        ["user_b", "created_at"],
        unique=False,
    )
    op.create_table(
        "pending_moves",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("channel_id", sa.Text(), nullable=False),
        sa.Column("moved_by", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_pending_moves_channel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["moved_by"], ["users.id"], name=op.f("fk_pending_moves_moved_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_pending_moves_org_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pending_moves_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "org_id", name=op.f("pk_pending_moves")),
    )
    op.create_index(op.f("ix_pending_moves_channel_id"), "pending_moves", ["channel_id"], unique=False)
    op.create_index(op.f("ix_pending_moves_moved_by"), "pending_moves", ["moved_by"], unique=False)
    op.create_table(
        "missed_broadcasts",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("transmission_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["transmission_id"],
            ["transmissions.id"],
            name=op.f("fk_missed_broadcasts_transmission_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_missed_broadcasts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "transmission_id", name=op.f("pk_missed_broadcasts")),
    )
    op.create_index(
        op.f("ix_missed_broadcasts_transmission_id"), "missed_broadcasts", ["transmission_id"], unique=False
    )
    op.add_column("transmissions", sa.Column("direct_id", sa.Text(), nullable=True))
    op.create_index(
        "ix_transmissions_broadcasts",
        "transmissions",
        ["org_id", "started_at"],
        unique=False,
        postgresql_where=sa.text("kind = 'broadcast'"),
    )
    op.create_index(
        op.f("ix_transmissions_direct_id_started_at"),
        "transmissions",
        ["direct_id", "started_at"],
        unique=False,
    )
    op.create_foreign_key(
        op.f("fk_transmissions_direct_id"),
        "transmissions",
        "direct_sessions",
        ["direct_id"],
        ["id"],
        ondelete="SET NULL",
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_transmissions_direct_id"), "transmissions", type_="foreignkey")
    op.drop_index(op.f("ix_transmissions_direct_id_started_at"), table_name="transmissions")
    op.drop_index(
        "ix_transmissions_broadcasts",
        table_name="transmissions",
        postgresql_where=sa.text("kind = 'broadcast'"),
    )
    op.drop_column("transmissions", "direct_id")
    op.drop_index(op.f("ix_missed_broadcasts_transmission_id"), table_name="missed_broadcasts")
    op.drop_table("missed_broadcasts")
    op.drop_index(op.f("ix_pending_moves_moved_by"), table_name="pending_moves")
    op.drop_index(op.f("ix_pending_moves_channel_id"), table_name="pending_moves")
    op.drop_table("pending_moves")
    op.drop_index(op.f("ix_direct_sessions_user_b_created_at"), table_name="direct_sessions")
    op.drop_index(op.f("ix_direct_sessions_user_a_created_at"), table_name="direct_sessions")
    op.drop_index(op.f("ix_direct_sessions_org_id"), table_name="direct_sessions")
    op.drop_index(
        "ix_direct_sessions_open", table_name="direct_sessions", postgresql_where=sa.text("ended_at IS NULL")
    )
    op.drop_table("direct_sessions")
    op.execute("DROP TYPE direct_session_kind, direct_session_state")
