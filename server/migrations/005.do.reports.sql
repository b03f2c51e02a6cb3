CREATE TABLE IF NOT EXISTS wind_reports (
  id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii NULL,
  time DATETIME(3) NOT NULL,
  wind_kt DOUBLE NOT NULL,
  gust_kt DOUBLE NULL,
  dir_deg SMALLINT NULL,
  note VARCHAR(280) NOT NULL DEFAULT '',
  source ENUM('voluntary', 'prompted') NOT NULL DEFAULT 'voluntary',
  created_at DATETIME(3) NOT NULL,
  INDEX (spot_id, time),
  INDEX (user_id, spot_id, time),
  FOREIGN KEY (spot_id) REFERENCES spots (id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE SET NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE IF NOT EXISTS forecast_ratings (
  id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii NULL,
  sport ENUM('windsurf', 'kitesurf', 'wingfoil') NOT NULL,
  window_start DATETIME(3) NOT NULL,
  stars SMALLINT NOT NULL CHECK (stars BETWEEN 1 AND 5),
  rated_at DATETIME(3) NOT NULL,
  UNIQUE (spot_id, sport, window_start, user_id),
  FOREIGN KEY (spot_id) REFERENCES spots (id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE SET NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
