/** A primary key that defaults to a version 4 UUID. Part of released migrations: do not edit. */
export const ID_COLUMN = `id TEXT NOT NULL PRIMARY KEY DEFAULT (lower(
  hex(randomblob(4)) || '-' || hex(randomblob(2)) || '-4' || substr(hex(randomblob(2)), 2) || '-' ||
  substr('89ab', 1 + (random() & 3), 1) || substr(hex(randomblob(2)), 2) || '-' || hex(randomblob(6))
))`;
