CREATE TABLE users (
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

CREATE TABLE sessions (
  id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  user_id CHAR(36) CHARACTER SET ascii NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  INDEX (expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
