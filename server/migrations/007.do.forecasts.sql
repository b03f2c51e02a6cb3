-- Every writer of a spot's forecast locks this row first.
CREATE TABLE IF NOT EXISTS forecast_states (
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  -- Changes with every write, and keys the cached responses of all instances.
  version CHAR(36) CHARACTER SET ascii NULL,
  -- Consecutive failed refreshes.
  failure_count INT NOT NULL DEFAULT 0,
  retry_at DATETIME(3) NULL,
  FOREIGN KEY (spot_id) REFERENCES spots (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE IF NOT EXISTS model_runs (
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  source JSON NOT NULL,
  fetched_at DATETIME(3) NOT NULL,
  -- The local midnight after fetched_at, from which the run lacks a seventh day.
  day_ends_at DATETIME(3) NOT NULL,
  -- Each model's hourly values, as gzip-compressed JSON.
  hours MEDIUMBLOB NOT NULL,
  FOREIGN KEY (spot_id) REFERENCES spots (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- The day-ahead values that learning pairs with observations.
CREATE TABLE IF NOT EXISTS archived_model_hours (
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  time DATETIME(3) NOT NULL,
  values_by_model JSON NOT NULL,
  PRIMARY KEY (spot_id, time),
  FOREIGN KEY (spot_id) REFERENCES spots (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE IF NOT EXISTS forecasts (
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  sport ENUM('windsurf', 'kitesurf', 'wingfoil') NOT NULL,
  -- When the weather was fetched.
  updated_at DATETIME(3) NOT NULL,
  -- A copy of the daily overviews, which lists of spots read without the content.
  days JSON NOT NULL,
  -- The computed part of the response, as gzip-compressed JSON.
  content MEDIUMBLOB NOT NULL,
  -- The cursor by which each instance updates its in-memory replica.
  row_updated_at TIMESTAMP(6) NOT NULL DEFAULT CURRENT_TIMESTAMP(6),
  PRIMARY KEY (spot_id, sport),
  INDEX (row_updated_at),
  FOREIGN KEY (spot_id) REFERENCES spots (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- A row is replaced by each forecast until its end_time, and never changes afterwards.
CREATE TABLE IF NOT EXISTS session_windows (
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  sport ENUM('windsurf', 'kitesurf', 'wingfoil') NOT NULL,
  start_time DATETIME(3) NOT NULL,
  end_time DATETIME(3) NOT NULL,
  local_date DATE NOT NULL,
  score SMALLINT NOT NULL CHECK (score BETWEEN 0 AND 100),
  grade ENUM('fair', 'good', 'great', 'epic') NOT NULL,
  is_safe BOOLEAN NOT NULL,
  is_steady BOOLEAN NOT NULL,
  min_wind_kt DOUBLE NOT NULL,
  mean_wind_kt DOUBLE NOT NULL,
  max_wind_kt DOUBLE NOT NULL,
  max_gust_kt DOUBLE NOT NULL,
  dir_deg SMALLINT NULL,
  shore_angle VARCHAR(16) NULL,
  sky VARCHAR(16) NULL,
  tide_fit DOUBLE NULL,
  usable_end_time DATETIME(3) NOT NULL,
  leading_model_id VARCHAR(64) NULL,
  PRIMARY KEY (spot_id, sport, start_time),
  FOREIGN KEY (spot_id) REFERENCES spots (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- A row is replaced, and its AI text discarded, when its facts change.
CREATE TABLE IF NOT EXISTS summaries (
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  sport ENUM('windsurf', 'kitesurf', 'wingfoil') NOT NULL,
  language ENUM('en', 'de') NOT NULL,
  local_date DATE NOT NULL,
  facts JSON NOT NULL,
  facts_hash CHAR(40) CHARACTER SET ascii NOT NULL,
  ai_text VARCHAR(500) NULL,
  generated_at DATETIME(3) NOT NULL,
  -- Answers of the AI service that were invalid.
  rejection_count SMALLINT NOT NULL DEFAULT 0,
  PRIMARY KEY (spot_id, sport, language, local_date),
  FOREIGN KEY (spot_id) REFERENCES spots (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
