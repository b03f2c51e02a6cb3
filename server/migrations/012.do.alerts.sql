-- Sign-out, expiry and deletion remove the session, and with it the registration.
CREATE TABLE IF NOT EXISTS alert_devices (
  session_id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  token CHAR(36) CHARACTER SET ascii NOT NULL,
  FOREIGN KEY (session_id) REFERENCES sessions (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- A row holds no window, because each delivery reads the current one.
CREATE TABLE IF NOT EXISTS alerts (
  id CHAR(36) CHARACTER SET ascii NOT NULL UNIQUE,
  user_id CHAR(36) CHARACTER SET ascii NOT NULL,
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  local_date DATE NOT NULL,
  -- True from the alertsDue event until the user's next claim, so that the event is not repeated.
  is_announced BOOLEAN NOT NULL DEFAULT TRUE,
  -- The device that has the exclusive right to show the alert until claim_expires_at.
  claim_token CHAR(36) CHARACTER SET ascii NULL,
  claim_expires_at DATETIME(3) NULL,
  -- The highest grade that a device has acknowledged.
  delivered_grade ENUM('fair', 'good', 'great', 'epic') NULL,
  PRIMARY KEY (user_id, spot_id, local_date),
  INDEX (local_date),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (spot_id) REFERENCES spots (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
