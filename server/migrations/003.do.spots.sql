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
  -- Digest of the catalogue entry, so that a start skips the unchanged ones.
  catalogue_hash CHAR(64) CHARACTER SET ascii NULL,
  -- The latest value keys the cached search responses of all instances.
  row_updated_at TIMESTAMP(6) NOT NULL DEFAULT CURRENT_TIMESTAMP(6) ON UPDATE CURRENT_TIMESTAMP(6),
  INDEX (row_updated_at),
  INDEX (lat, lon),
  INDEX (curated_rank),
  INDEX (country, curated_rank),
  INDEX (status, curated_rank),
  FOREIGN KEY (created_by) REFERENCES users (id) ON DELETE SET NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- Normalised names and keywords. A search reads only the index range of each word's prefix.
CREATE TABLE IF NOT EXISTS spot_search_terms (
  term VARCHAR(160) COLLATE utf8mb4_bin NOT NULL,
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  priority SMALLINT NOT NULL,
  PRIMARY KEY (term, spot_id),
  FOREIGN KEY (spot_id) REFERENCES spots (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
