export const en = {}

export const de = {}
