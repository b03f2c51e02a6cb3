CREATE TABLE IF NOT EXISTS check_ins (
  id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii NOT NULL,
  sport ENUM('windsurf', 'kitesurf', 'wingfoil') NOT NULL,
  started_at DATETIME(3) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  ended_at DATETIME(3) NULL,
  -- NULL values never collide in a unique key, so a user has at most one open check-in.
  is_open BOOLEAN AS (IF(ended_at IS NULL, TRUE, NULL)) STORED,
  UNIQUE (user_id, is_open),
  INDEX (spot_id, is_open, expires_at, sport),
  INDEX (ended_at),
  FOREIGN KEY (spot_id) REFERENCES spots (id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- Numbers the published counts of a spot, so that a client can discard one that arrives late.
CREATE TABLE IF NOT EXISTS occupancy_revisions (
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  revision BIGINT NOT NULL,
  FOREIGN KEY (spot_id) REFERENCES spots (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
