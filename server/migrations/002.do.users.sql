CREATE TABLE IF NOT EXISTS users (
  id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  email VARCHAR(254) COLLATE utf8mb4_bin NULL UNIQUE,
  display_name VARCHAR(40) NULL,
  sport ENUM('windsurf', 'kitesurf', 'wingfoil') NOT NULL DEFAULT 'windsurf',
  wind_unit ENUM('kt', 'kmh', 'ms', 'bft') NOT NULL DEFAULT 'kt',
  temp_unit ENUM('c', 'f') NOT NULL DEFAULT 'c',
  theme ENUM('system', 'light', 'dark') NOT NULL DEFAULT 'system',
  language ENUM('en', 'de') NOT NULL DEFAULT 'en',
  is_pro BOOLEAN NOT NULL DEFAULT FALSE,
  is_moderator BOOLEAN NOT NULL DEFAULT FALSE,
  created_at DATETIME(3) NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE IF NOT EXISTS sessions (
  id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  user_id CHAR(36) CHARACTER SET ascii NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  INDEX (expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE IF NOT EXISTS platform_identities (
  provider ENUM('apple', 'google') NOT NULL,
  subject VARCHAR(255) COLLATE utf8mb4_bin NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii NOT NULL,
  PRIMARY KEY (provider, subject),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE IF NOT EXISTS sign_in_codes (
  email_hash CHAR(64) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  code_hash CHAR(64) CHARACTER SET ascii NOT NULL,
  attempt_count INT NOT NULL DEFAULT 0,
  expires_at DATETIME(3) NOT NULL,
  INDEX (expires_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE IF NOT EXISTS sign_in_nonces (
  nonce CHAR(64) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  expires_at DATETIME(3) NOT NULL,
  INDEX (expires_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE IF NOT EXISTS rate_limits (
  -- Keyed hash of an e-mail address or of a client's IP address.
  key_hash CHAR(64) CHARACTER SET ascii NOT NULL,
  name VARCHAR(40) CHARACTER SET ascii NOT NULL,
  request_count INT NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  PRIMARY KEY (key_hash, name),
  INDEX (expires_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
