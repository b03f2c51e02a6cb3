-- The latest re-fit of a spot. Its model mix and variant are columns of `spots`.
CREATE TABLE IF NOT EXISTS spot_fits (
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  correction JSON NULL,
  -- The terrain that the correction was fitted with.
  terrain JSON NULL,
  -- Cross-validated loss in knots by variant id.
  variant_scores JSON NOT NULL,
  accuracy JSON NULL,
  station_hour_count INT NOT NULL,
  -- Digest of the inputs, so that the nightly job skips the spots without new evidence.
  evidence_hash CHAR(64) CHARACTER SET ascii NOT NULL,
  fitted_at DATETIME(3) NOT NULL,
  FOREIGN KEY (spot_id) REFERENCES spots (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- One row per hour; `time` is the start of the hour.
CREATE TABLE IF NOT EXISTS station_observations (
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  time DATETIME(3) NOT NULL,
  wind_kt DOUBLE NOT NULL,
  gust_kt DOUBLE NULL,
  PRIMARY KEY (spot_id, time),
  FOREIGN KEY (spot_id) REFERENCES spots (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
