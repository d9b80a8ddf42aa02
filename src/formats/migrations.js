/** Functions from tables to tables. The first turns version 1 into 2, the next 2 into 3, and so on. */
export const MIGRATIONS = []
