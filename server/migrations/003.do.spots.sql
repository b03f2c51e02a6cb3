CREATE TABLE IF NOT EXISTS spots (
  id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  slug VARCHAR(80) NOT NULL UNIQUE,
  name VARCHAR(100) NOT NULL,
  country CHAR(2) NOT NULL,
  region VARCHAR(100) NOT NULL,
  region_translations JSON NOT NULL,
  time_zone VARCHAR(64) NOT NULL,
  lat DOUBLE NOT NULL,
  lon DOUBLE NOT NULL,
  seaward_bearing_deg SMALLINT NOT NULL,
  water_type ENUM('sea', 'lake') NOT NULL,
  thermal BOOLEAN NOT NULL,
  is_tidal BOOLEAN NOT NULL,
  status ENUM('catalogue', 'estimating', 'learning', 'ready') NOT NULL,
  model_mix JSON NOT NULL,
  variant_id VARCHAR(32) NOT NULL DEFAULT 'prior',
  created_by CHAR(36) CHARACTER SET ascii NULL,
  added_at DATETIME(3) NULL,
  curated_rank INT NOT NULL DEFAULT 0,
  -- Normalised spellings of the name and the keywords.
  search_terms JSON NOT NULL,
  -- Digest of the catalogue entry, so that a start skips the unchanged ones.
  catalogue_hash CHAR(64) CHARACTER SET ascii NULL,
  -- The cursor by which each instance updates its in-memory replica.
  row_updated_at TIMESTAMP(6) NOT NULL DEFAULT CURRENT_TIMESTAMP(6) ON UPDATE CURRENT_TIMESTAMP(6),
  INDEX (row_updated_at),
  FOREIGN KEY (created_by) REFERENCES users (id) ON DELETE SET NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- A writer of a replicated table locks that table's row until it commits.
CREATE TABLE IF NOT EXISTS write_locks (
  table_name VARCHAR(64) CHARACTER SET ascii NOT NULL PRIMARY KEY
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
