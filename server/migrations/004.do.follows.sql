-- A guest's row is locked while the follow limit is checked, as the users row is for an account.
CREATE TABLE IF NOT EXISTS guests (
  device_id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE IF NOT EXISTS follows (
  -- Ascending in the order of following.
  id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  user_id CHAR(36) CHARACTER SET ascii NULL,
  device_id CHAR(36) CHARACTER SET ascii NULL,
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  alert_min_grade ENUM('fair', 'good', 'great', 'epic') NULL,
  UNIQUE (user_id, spot_id),
  UNIQUE (device_id, spot_id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (device_id) REFERENCES guests (device_id) ON DELETE CASCADE,
  FOREIGN KEY (spot_id) REFERENCES spots (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
