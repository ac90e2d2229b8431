"""Add SOS alerts and push."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("token_digest", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Enum("ios", "android", "web", name="device_platform"), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Text(), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_devices_session_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_digest", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_session_id"), "devices", ["session_id"], unique=False)
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "push_outbox",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("sender_id", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Text(), nullable=False),
        sa.Column("user_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_sos", sa.Boolean(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("priority", sa.Text(), nullable=False),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_push_outbox_org_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_push_outbox_sender_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_outbox")),
    )
    op.create_index(op.f("ix_push_outbox_next_attempt_at"), "push_outbox", ["next_attempt_at"], unique=False)
    op.create_index(op.f("ix_push_outbox_org_id"), "push_outbox", ["org_id"], unique=False)
    op.create_index(op.f("ix_push_outbox_sender_id"), "push_outbox", ["sender_id"], unique=False)
    op.create_index(op.f("ix_push_outbox_subject_id"), "push_outbox", ["subject_id"], unique=False)
    op.create_table(
        "sos_alerts",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("channel_id", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("located_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "acknowledged", "resolved", "cancelled", name="sos_state"),
            nullable=False,
        ),
        sa.Column("ack_by", sa.Text(), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by", sa.Text(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(state IN ('open', 'acknowledged')) = (closed_at IS NULL)",
            name=op.f("ck_sos_alerts_closure_has_time"),
        ),
        sa.CheckConstraint("char_length(note) <= 140", name=op.f("ck_sos_alerts_note_length")),
        sa.ForeignKeyConstraint(
            ["ack_by"], ["users.id"], name=op.f("fk_sos_alerts_ack_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_sos_alerts_channel_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_sos_alerts_org_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by"], ["users.id"], name=op.f("fk_sos_alerts_resolved_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sos_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sos_alerts")),
    )
    op.create_index(op.f("ix_sos_alerts_ack_by"), "sos_alerts", ["ack_by"], unique=False)
    op.create_index(
        "ix_sos_alerts_active",
        "sos_alerts",
        ["org_id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(op.f("ix_sos_alerts_channel_id"), "sos_alerts", ["channel_id"], unique=False)
    op.create_index(
        op.f("ix_sos_alerts_org_id_received_at"), "sos_alerts", ["org_id", "received_at"], unique=False
    )
    op.create_index(op.f("ix_sos_alerts_resolved_by"), "sos_alerts", ["resolved_by"], unique=False)
    op.create_index(op.f("ix_sos_alerts_user_id"), "sos_alerts", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_sos_alerts_user_id"), table_name="sos_alerts")
    op.drop_index(op.f("ix_sos_alerts_resolved_by"), table_name="sos_alerts")
    op.drop_index(op.f("ix_sos_alerts_org_id_received_at"), table_name="sos_alerts")
    op.drop_index(op.f("ix_sos_alerts_channel_id"), table_name="sos_alerts")
    op.drop_index(
        "ix_sos_alerts_active", table_name="sos_alerts", postgresql_where=sa.text("closed_at IS NULL")
    )
    op.drop_index(op.f("ix_sos_alerts_ack_by"), table_name="sos_alerts")
    op.drop_table("sos_alerts")
    op.drop_index(op.f("ix_push_outbox_subject_id"), table_name="push_outbox")
    op.drop_index(op.f("ix_push_outbox_sender_id"), table_name="push_outbox")
    op.drop_index(op.f("ix_push_outbox_org_id"), table_name="push_outbox")
    op.drop_index(op.f("ix_push_outbox_next_attempt_at"), table_name="push_outbox")
    op.drop_table("push_outbox")
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_session_id"), table_name="devices")
    op.drop_table("devices")
    op.execute("DROP TYPE device_platform, sos_state")
