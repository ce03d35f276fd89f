/** SQLite has no boolean type: 0 is false and 1 is true. */
export type BooleanColumn = number;

/** An ISO 8601 instant in UTC. */
export type Timestamp = string;
