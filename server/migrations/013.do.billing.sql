CREATE TABLE IF NOT EXISTS purchase_claims (
  store ENUM('apple', 'google') NOT NULL,
  -- SHA-256 of the store's purchase id, because Google's tokens have no maximum length.
  purchase_hash CHAR(64) CHARACTER SET ascii NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii NOT NULL,
  claimed_at DATETIME(3) NOT NULL,
  PRIMARY KEY (store, purchase_hash),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
