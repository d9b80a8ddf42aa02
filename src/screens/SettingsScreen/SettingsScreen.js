import { useTranslation } from 'react-i18next'
import { Screen, ScrollBody, SectionTitle, SettingsRow } from '../../components'
import { AppearanceRows } from './AppearanceRows'
import { DataRows } from './DataRows'
import { DefaultCalendarRow } from './DefaultCalendarRow'
import { OfficerRows } from './OfficerRows'
import { PointsRow } from './PointsRow'
import { SourceRows } from './SourceRows'

export const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation()
  return (
    <Screen title={t('tabs.Settings')}>
      <ScrollBody>
        <SectionTitle title={t('settings.pointsSection')} />
        <PointsRow />
        <OfficerRows />
        <SectionTitle title={t('settings.dataSection')} />
        <DataRows />
        <SectionTitle title={t('settings.calendarSection')} />
        <DefaultCalendarRow />
        <SectionTitle title={t('settings.sourcesSection')} />
        <SourceRows />
        <SectionTitle title={t('settings.appSection')} />
        <AppearanceRows />
        <SettingsRow
          icon="information-outline"
          title={t('settings.about')}
          onPress={() => navigation.navigate('About')}
        />
      </ScrollBody>
    </Screen>
  )
}
