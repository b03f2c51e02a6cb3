-- Append-only: the row with the highest id is the current value of its field.
CREATE TABLE spot_detail_revisions (
  id INT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  field ENUM('height', 'entry', 'showers', 'parking', 'other', 'tide') NOT NULL,
  -- Text, or for the tide field the usable range as JSON.
  value VARCHAR(500) NOT NULL,
  edited_by CHAR(36) CHARACTER SET ascii NULL,
  edited_at DATETIME(3) NOT NULL,
  INDEX (spot_id, field, id),
  FOREIGN KEY (spot_id) REFERENCES spots (id),
  FOREIGN KEY (edited_by) REFERENCES users (id) ON DELETE SET NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
