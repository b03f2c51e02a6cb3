-- The data behind a spot's factors. A spot without a row has factors of 1.
CREATE TABLE IF NOT EXISTS spot_terrain (
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  -- 'bundled' comes from data/terrain-factors.json and 'computed' from the operator's rasters.
  origin ENUM('bundled', 'computed') NOT NULL,
  has_land_cover BOOLEAN NOT NULL,
  elevation_resolution_m INT NOT NULL,
  FOREIGN KEY (spot_id) REFERENCES spots (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE IF NOT EXISTS terrain_factors (
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  direction_sector SMALLINT NOT NULL CHECK (direction_sector BETWEEN 0 AND 35),
  factor DOUBLE NOT NULL CHECK (factor BETWEEN 0 AND 1),
  PRIMARY KEY (spot_id, direction_sector),
  FOREIGN KEY (spot_id) REFERENCES spot_terrain (spot_id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
