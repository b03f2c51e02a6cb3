-- Sending or hiding a message increments the revision and holds this row's lock until the commit,
-- so the changes of one chat become visible in the order of their revisions.
CREATE TABLE IF NOT EXISTS chat_revisions (
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL PRIMARY KEY,
  revision BIGINT NOT NULL,
  FOREIGN KEY (spot_id) REFERENCES spots (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE IF NOT EXISTS chat_messages (
  id CHAR(36) CHARACTER SET ascii NOT NULL UNIQUE,
  spot_id CHAR(36) CHARACTER SET ascii NOT NULL,
  -- The chat revision that added the message.
  sequence_number BIGINT NOT NULL,
  -- The chat revision that added or hid the message, whichever is later.
  revision BIGINT NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii NULL,
  text VARCHAR(1000) NOT NULL,
  sent_at DATETIME(3) NOT NULL,
  hidden BOOLEAN NOT NULL DEFAULT FALSE,
  PRIMARY KEY (spot_id, sequence_number),
  UNIQUE (spot_id, revision),
  INDEX (user_id, sent_at),
  FOREIGN KEY (spot_id) REFERENCES spots (id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE SET NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE IF NOT EXISTS message_flags (
  message_id CHAR(36) CHARACTER SET ascii NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii NOT NULL,
  PRIMARY KEY (message_id, user_id),
  FOREIGN KEY (message_id) REFERENCES chat_messages (id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE IF NOT EXISTS user_blocks (
  user_id CHAR(36) CHARACTER SET ascii NOT NULL,
  blocked_user_id CHAR(36) CHARACTER SET ascii NOT NULL,
  PRIMARY KEY (user_id, blocked_user_id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (blocked_user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
