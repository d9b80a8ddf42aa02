import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { DAY_ROLES } from '../../season'

/** Maps each day role to its name in the app's language, for event titles. */
export function useRoleNames() {
  const { t } = useTranslation()
  return useMemo(() => Object.fromEntries(DAY_ROLES.map((role) => [role, t(`roles.${role}`)])), [t])
}
