-- Operators write these rows by hand, so the table itself validates them.
CREATE TABLE IF NOT EXISTS ads (
  id INT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  language ENUM('en', 'de') NOT NULL,
  text VARCHAR(80) NOT NULL,
  url VARCHAR(2000) NOT NULL,
  -- In UTC. NULL leaves that end of the schedule open.
  starts_at DATETIME(3) NULL,
  ends_at DATETIME(3) NULL,
  CONSTRAINT text_is_not_blank CHECK (TRIM(text) <> ''),
  CONSTRAINT url_is_https CHECK (url COLLATE utf8mb4_bin REGEXP '^https://[^/[:space:]][^[:space:]]*$'),
  CONSTRAINT ends_at_is_after_starts_at CHECK (ends_at > starts_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
