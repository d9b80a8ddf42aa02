export const MATCH_TYPES = ['Level1', 'Level2', 'Level3', 'Level4', 'Level5', 'Other']
export const STATUSES = ['Marker', 'Pending', 'Fix', 'Active', 'Completed']
export const DAY_ROLES = ['RO', 'Shooter', 'Both', 'None']
export const OFFICER_FUNCTIONS = ['RO', 'CRO', 'RM', 'Other']
export const FINANCE_KINDS = ['Expense', 'Income']
export const FINANCE_CATEGORIES = ['Travel', 'Lodging', 'Food', 'Fee', 'Allowance', 'Other']
export const LANGUAGES = ['en', 'de']
export const THEMES = ['light', 'dark']

/** The tables whose rows belong to one match, and go with it. */
export const MATCH_ROW_TABLES = ['matchDays', 'teamMembers', 'notes', 'financeEntries']
