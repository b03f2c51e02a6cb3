CREATE TABLE IF NOT EXISTS jobs (
  name VARCHAR(64) NOT NULL PRIMARY KEY,
  -- Start time of the latest run that completed.
  last_run_at DATETIME(3) NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
