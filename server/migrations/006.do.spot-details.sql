-- Append-only: the row with the highest revision is the current value of its field.
CREATE TABLE IF NOT EXISTS spot_detail_revisions (
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  field ENUM('height', 'entry', 'showers', 'parking', 'other', 'tide') NOT NULL,
  -- Counts per field, so the primary key admits only one of two edits with the same base.
  revision INT NOT NULL DEFAULT 1,
  -- Text, or for the tide field the usable range as JSON. NULL after a revert to revision 0.
  value VARCHAR(500) NULL,
  -- Set by a revert. Revision 0 is the state before the first edit.
  restored_revision INT NULL,
  edited_by CHAR(36) CHARACTER SET ascii NULL,
  edited_at DATETIME(3) NOT NULL,
  PRIMARY KEY (spot_id, field, revision),
  INDEX (edited_by, edited_at),
  FOREIGN KEY (spot_id) REFERENCES spots (id),
  FOREIGN KEY (edited_by) REFERENCES users (id) ON DELETE SET NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
